"""Splitting of a calendar event's location into address segments."""

import re
from dataclasses import dataclass

from coincide.cities.names import split_words

# An address ends with its city, region and country, so earlier segments of a long text are ignored.
MAX_SEGMENT_COUNT = 8
URL_OR_EMAIL_PATTERN = re.compile(r"://|\w@\w|\w\.[a-z]{2,}(/|$)")
SEPARATOR_PATTERN = re.compile(r"[,;|()\n•·@]| [-–—] ")
TOKEN_PATTERN = re.compile(r"[^\s,;]+")
POSTAL_CODE_PATTERN = re.compile(r"\b(\d{5,6}|\d{4}-\d{3}|[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2})\b")
# The letters of a Dutch postal code ("1071 XX Amsterdam") and an Italian province ("20121 Milano MI").
DUTCH_POSTAL_CODE_PATTERN = re.compile(r"^\d{4} [A-Z]{2} ")
PROVINCE_CODE_PATTERN = re.compile(r"^(\d{5} .+) [A-Z]{2}$")


@dataclass(frozen=True, kw_only=True)
class Segment:
    """`words` omits house numbers and postal codes."""

    text: str
    words: list[str]

    @property
    def has_postal_code(self) -> bool:
        return POSTAL_CODE_PATTERN.search(self.text) is not None


def parse_segment(text: str) -> Segment:
    tokens = PROVINCE_CODE_PATTERN.sub(r"\1", DUTCH_POSTAL_CODE_PATTERN.sub("", text)).split()
    name_tokens = [token for token in tokens if not any(map(str.isdigit, token))]
    return Segment(text=text, words=split_words(" ".join(name_tokens)))


def split_segments(location: str) -> list[Segment]:
    text = TOKEN_PATTERN.sub(
        lambda token: "" if URL_OR_EMAIL_PATTERN.search(token[0]) else token[0], location
    )
    segments = [parse_segment(part.strip()) for part in SEPARATOR_PATTERN.split(text)[-MAX_SEGMENT_COUNT:]]
    return [segment for segment in segments if segment.words]
