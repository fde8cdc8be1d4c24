import unicodedata


def remove_accents(text: str) -> str:
    characters = unicodedata.normalize("NFKD", text)
    return "".join(character for character in characters if not unicodedata.combining(character))
