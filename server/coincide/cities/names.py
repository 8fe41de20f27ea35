"""Name normalization that ignores case, accents, punctuation and common abbreviations."""

import re
import unicodedata

# Letters that have no Unicode decomposition, and apostrophes, which do not separate words.
CHARACTER_REPLACEMENTS = str.maketrans(
    {"æ": "ae", "ð": "d", "đ": "d", "ħ": "h", "\u0131": "i", "ł": "l", "ø": "o", "œ": "oe", "þ": "th"}
    | dict.fromkeys("'\u2018\u2019\u02bb\u02bc", "")
)
ABBREVIATIONS = {"ft": "fort", "koh": "ko", "mt": "mount", "sankt": "saint", "st": "saint", "ste": "sainte"}
WORD_PATTERN = re.compile(r"[^\W_]+")


def split_words(text: str) -> list[str]:
    decomposed_text = unicodedata.normalize("NFKD", text).casefold().translate(CHARACTER_REPLACEMENTS)
    words = WORD_PATTERN.findall(
        "".join(character for character in decomposed_text if unicodedata.category(character)[0] != "M")
    )
    # The last word is not expanded, because it may be incomplete: "st" is a prefix of Stockholm.
    return [ABBREVIATIONS.get(word, word) for word in words[:-1]] + words[-1:]


def create_name_key(name: str) -> str:
    """Return a key without spaces, so that "Da Nang" equals "Danang"."""
    return "".join(split_words(name))


def split_list(cell: str) -> list[str]:
    """Return the items of a "|"-separated table cell."""
    return cell.split("|") if cell else []
