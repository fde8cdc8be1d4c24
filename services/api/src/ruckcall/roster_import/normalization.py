import re
import unicodedata

from ruckcall.localization.accents import remove_accents

# Non-whitespace controls, soft hyphens, zero-width spaces, direction marks and lone surrogates.
INVISIBLE_PATTERN = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2060\ud800-\udfff\ufeff]"
)
WORD_PATTERN = re.compile(r"[^\W\d_]+|\d+")


def clean_cell(text: str) -> str:
    """Return NFC text without invisible characters, repeated spaces or blank lines."""
    visible_text = INVISIBLE_PATTERN.sub("", unicodedata.normalize("NFC", text))
    lines = (" ".join(line.split()) for line in visible_text.splitlines())
    return "\n".join(line for line in lines if line)


def split_words(text: str) -> list[str]:
    """Return the runs of letters and of digits, in lower case and without accents."""
    return WORD_PATTERN.findall(remove_accents(text).casefold())


def build_match_key(text: str) -> str:
    """Return a key that ignores case, accents, spaces and punctuation."""
    return "".join(split_words(text))
