"""Recognizes English and Spanish column headers."""

import re

from ruckcall.roster_import.normalization import split_words
from ruckcall.roster_import.schemas import ImportField

MAX_HEADER_LENGTH = 120
# A hint such as "(dd/mm/yyyy)" or "[optional]".
HINT_PATTERN = re.compile(r"\(.*?\)|\[.*?\]")
STOP_WORDS = {"and", "de", "del", "la", "of", "s", "the", "y"}
PLAYER = "(players?|childs?|athlete|member|participant|jugador(a|es|as)?|nin[oa]a?|hij[oa]a?)"
NUMBER = "(number|numero|num|nro|no|n|id)"
COVERAGE = (
    "(medical|health)?(coverage|cover|insurance|insurer)(provider|company|plan)?|healthplan"
    "|obrasocial(o?prepaga)?|prepaga|cobertura(medica)?|seguro(medico)?|mutual?"
)
POLICY = f"({COVERAGE}|(insurance)?policy|nhs|afiliad[oa]a?|afiliacion|poliza|credencial)"

# Each pattern is searched in the header's key, and the first match wins.
PATTERN_BY_FIELD = {
    ImportField.NAME: (
        f"^{PLAYER}?((full)?names?|namesurname|surnamename|nombres?(completo|apellidos?)?"
        f"|apellidos?nombres?|firstlastname|lastname(first)?name|{PLAYER}){PLAYER}?$"
    ),
    ImportField.FIRST_NAME: f"^{PLAYER}?((first|given|fore)names?|first|primernombre|nombrepila)$",
    ImportField.LAST_NAME: f"^{PLAYER}?((last|family|sur)name|last|apellidos?){PLAYER}?$",
    ImportField.BIRTH_YEAR: (
        f"^{PLAYER}?((date|year)birth|birth(date|day|year)?|dob|yob|(year)?born|year"
        f"|(fecha|fec|f|ano|anio)?nac(imiento)?|ano|anio|cumpleanos|clase|camada){PLAYER}?$"
    ),
    ImportField.LEVEL: f"^{PLAYER}?((skill|ability)(level)?|level|rating|nivel(juego)?)$",
    ImportField.POSITION: f"^({PLAYER}|playing|preferred)?(positions?|pos|puesto|posicion)$",
    ImportField.NON_PLAYER: "^(nonplayer(n)?|nojugador|noesjugador|role?|membertype)$",
    ImportField.BLOOD_TYPE: "^blood$|blood(type|group)|sanguineo|sangre|^grupofactor$",
    ImportField.ALLERGIES: "allerg|alergi",
    ImportField.MEDICATIONS: "medication|medicine|^meds$|medicacion|medicamento",
    ImportField.COVERAGE_NUMBER: f"^({NUMBER}{POLICY}|{POLICY}{NUMBER}|afiliado|poliza|policy)$",
    ImportField.COVERAGE: f"^({COVERAGE})$",
}
CONTACT_PATTERN_BY_FIELD = {
    ImportField.EMAIL_1: "mail(?!ing)|correo",
    ImportField.PHONE_1: "phone|mobile|contactn(umber|o$)|^[tc]el|cell$|telefono|movil|whatsapp",
}
# Columns that describe a contact, or whose contact is not the player's family.
EXCLUDED_CONTACT_PATTERN = re.compile(
    "label|type|status|consent|optin|etiqueta|tipo|emergenc|doctor|^gp|medic|pediatra|insur"
    "|school|escuela|colegio|coach|entrenador"
)
# "Player 12" is a value, although its key equals that of the header "Player".
NUMBERED_PLAYER_PATTERN = re.compile(rf"{PLAYER} ?\d+", re.IGNORECASE)
# These mean the first name when the table also has a last name column.
GENERIC_NAME_PATTERN = re.compile(f"{PLAYER}?(names?|nombres?){PLAYER}?")
# These mean the school year or the season when the table also has a birth date column.
GENERIC_YEAR_KEYS = {"year", "ano", "anio", "clase"}


def build_header_key(header: str) -> str:
    """Return the header's words without hints, numbers and stop words: "fechanacimiento"."""
    words = split_words(HINT_PATTERN.sub("", header).replace("#", " number "))
    return "".join(word for word in words if word not in STOP_WORDS and not word.isdigit())


def recognize_header(header: str) -> ImportField | None:
    """Return the header's field. Every email is EMAIL_1 and every phone is PHONE_1."""
    if not header or "@" in header or len(header) > MAX_HEADER_LENGTH:
        return None
    if NUMBERED_PLAYER_PATTERN.fullmatch(header):
        return None
    key = build_header_key(header)
    patterns = PATTERN_BY_FIELD
    if not EXCLUDED_CONTACT_PATTERN.search(key):
        patterns = patterns | CONTACT_PATTERN_BY_FIELD
    return next((field for field, pattern in patterns.items() if re.search(pattern, key)), None)


def recognize_headers(headers: list[str]) -> list[ImportField | None]:
    """Return a field per header, with generic headers interpreted by the other columns."""
    fields = [recognize_header(header) for header in headers]
    lacks_first_name = ImportField.LAST_NAME in fields and ImportField.FIRST_NAME not in fields
    for index, header in enumerate(headers):
        key = build_header_key(header) if fields[index] else ""
        if lacks_first_name and GENERIC_NAME_PATTERN.fullmatch(key):
            fields[index] = ImportField.FIRST_NAME
        elif key in GENERIC_YEAR_KEYS and fields.count(ImportField.BIRTH_YEAR) > 1:
            fields[index] = None
    return fields
