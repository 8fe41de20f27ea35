"""The base class and field types of request and response bodies."""

import re
import unicodedata
from datetime import date
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

# Every C0 control character except tab, line feed and carriage return.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")
# Control and format characters, combining marks and separators.
INVISIBLE_CATEGORIES = ("Cc", "Cf", "M", "Z")
# The Hangul fillers and the empty Braille pattern are letters and a symbol, but have blank glyphs.
BLANK_CHARACTERS = "\u115f\u1160\u2800\u3164\uffa0"
DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")
MAX_KEYS_PER_OBJECT = 50


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(Schema):
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True, from_attributes=False)

    @model_validator(mode="before")
    @classmethod
    def limit_key_count(cls, value: object) -> object:
        """Pydantic reports each unknown key, which turns a 1 MB body into 100,000 errors in memory."""
        if isinstance(value, dict) and len(value) > MAX_KEYS_PER_OBJECT:
            raise ValueError(f"an object may have at most {MAX_KEYS_PER_OBJECT} keys")
        return value


def reject_control_characters(text: str) -> str:
    if match := CONTROL_CHARACTER_PATTERN.search(text):
        raise ValueError(f"control character U+{ord(match.group()):04X} is not allowed")
    return text


def normalize_single_line(text: str) -> str:
    return re.sub(r"\s*[\t\r\n\x85\u2028\u2029]\s*", " ", reject_control_characters(text))


def is_invisible(character: str) -> bool:
    return unicodedata.category(character).startswith(INVISIBLE_CATEGORIES) or character in BLANK_CHARACTERS


def require_visible_character(text: str) -> str:
    if all(map(is_invisible, text)):
        raise ValueError("at least 1 visible character is required")
    return text


def require_date_format(value: object) -> object:
    """Pydantic would also convert a Unix time or a midnight timestamp, whose date depends on a time zone."""
    if isinstance(value, date) or (isinstance(value, str) and DATE_PATTERN.fullmatch(value)):
        return value
    raise ValueError("a date must have the format YYYY-MM-DD")


# Use after the length constraints: Annotated[str, Field(max_length=80), SINGLE_LINE].
SINGLE_LINE = AfterValidator(normalize_single_line)
MULTILINE = AfterValidator(reject_control_characters)
NOT_BLANK = AfterValidator(require_visible_character)

MIN_DATE = date(1900, 1, 1)
MAX_DATE = date(2199, 12, 31)
LocalDate = Annotated[date, Field(ge=MIN_DATE, le=MAX_DATE), BeforeValidator(require_date_format)]
