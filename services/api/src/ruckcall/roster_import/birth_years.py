import re
from datetime import UTC, datetime

from babel.dates import get_day_names, get_month_names
from dateutil.parser import parse as parse_date
from openpyxl.utils.datetime import from_excel
from pydantic import TypeAdapter

from ruckcall.clock import get_current_time
from ruckcall.localization.accents import remove_accents
from ruckcall.players.schemas import BirthYear

MAX_DATE_LENGTH = 60
BIRTH_YEAR_ADAPTER: TypeAdapter[int] = TypeAdapter(BirthYear)
# Supplies the year of a date that has none, so that it fails validation.
DEFAULT_DATE = datetime(1904, 1, 1, tzinfo=UTC)

# dateutil reads only English.
ENGLISH_BY_SPANISH_WORD = {
    **{
        spelling: get_month_names(locale="en")[month]
        for month, name in get_month_names(locale="es").items()
        for spelling in (name, name[:3])
    },
    **{remove_accents(name): "" for name in get_day_names(locale="es").values()},
    "setiembre": "September",
    "set": "September",
    "de": "",
    "del": "",
}


def extract_year(text: str) -> int:
    """Return the year of a year, a spreadsheet date serial or a date. A two-digit year is last."""
    if match := re.fullmatch(r"(\d)[., ]?(\d{3})([.,]0+)?", text):
        return int(match[1] + match[2])
    if match := re.fullmatch(r"(\d{5})([.,]\d+)?", text):
        return int(from_excel(int(match[1])).year)
    if match := re.fullmatch(r"[0-3]?\d[0-3]\d((19|20)\d\d)", text):
        return int(match[1])
    if re.fullmatch(r"\d{4} ?[/-] ?(\d{4}|1[3-9]|[2-9]\d)", text):
        raise ValueError("text is a range of years")
    english_text = re.sub(
        "[a-z]+",
        lambda word: ENGLISH_BY_SPANISH_WORD.get(word[0], word[0]),
        remove_accents(text).lower(),
    )
    try:
        return int(parse_date(english_text.upper(), default=DEFAULT_DATE, ignoretz=True).year)
    except ArithmeticError as error:
        raise ValueError("text has a number that is out of range") from error


def parse_birth_year(text: str) -> int:
    if len(text) > MAX_DATE_LENGTH:
        raise ValueError(f"text has more than {MAX_DATE_LENGTH} characters")
    year = extract_year(text)
    if year > get_current_time().year:
        raise ValueError(f"year {year} is in the future")
    return BIRTH_YEAR_ADAPTER.validate_python(year)
