"""The base class and field types of request and response bodies."""

import re
from datetime import date
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

# Every C0 control character except tab, line feed and carriage return.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")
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


# Use after the length constraints: Annotated[str, Field(max_length=80), SINGLE_LINE].
SINGLE_LINE = AfterValidator(normalize_single_line)
MULTILINE = AfterValidator(reject_control_characters)

MIN_DATE = date(1900, 1, 1)
MAX_DATE = date(2199, 12, 31)
LocalDate = Annotated[date, Field(ge=MIN_DATE, le=MAX_DATE)]
