import re

from ruckcall.roster_import.normalization import build_match_key

LOWERCASE_PARTICLES = {"da", "de", "del", "der", "la", "las", "los", "van", "von", "y"}
SUFFIXES = {"jr", "sr", "ii", "iii", "iv"}
MAX_INITIALS_LENGTH = 2
# The number or bullet of a list that was pasted from a message.
LIST_MARKER_PATTERN = re.compile(r"^(\d+ ?[.)-]+|[-*•] )")
# An email address, a spreadsheet error such as #REF!, or an undecodable character.
INVALID_NAME_PATTERN = re.compile(r"\w@\w|^#|\ufffd")


def normalize_case(name: str) -> str:
    """Capitalize a name typed in one case, or its upper-case words. "JJ McKay" is unchanged."""
    has_single_case = name.isupper() or name.islower()
    words = name.split()
    for index, word in enumerate(words):
        if has_single_case and index > 0 and word.lower() in LOWERCASE_PARTICLES:
            words[index] = word.lower()
        elif word.isupper() and word.lower() in SUFFIXES:
            continue
        elif has_single_case or (word.isupper() and len(word) > MAX_INITIALS_LENGTH):
            words[index] = word.title() if word[0].isalpha() else word
    return " ".join(words)


def parse_name(text: str) -> str:
    """Return "Tomás Núñez" for that text and for "NÚÑEZ, Tomás"."""
    parts = LIST_MARKER_PATTERN.sub("", text).replace("\u2019", "'").strip(", ").split(",")
    if INVALID_NAME_PATTERN.search(text) or not all(any(map(str.isalpha, part)) for part in parts):
        raise ValueError("text is not a name")
    suffixes = [parts.pop()] if build_match_key(parts[-1]) in SUFFIXES else []
    if len(parts) > 2:
        raise ValueError("text has more than one comma")
    return normalize_case(" ".join([*reversed(parts), *suffixes]))
