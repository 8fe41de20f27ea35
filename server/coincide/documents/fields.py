"""The card fields of each document type. Dates and times are local wall-clock values."""

from typing import Annotated

from fastapi.exceptions import RequestValidationError
from pydantic import Field, ValidationError
from pydantic_core import from_json

from coincide.documents.models import DocumentType
from coincide.errors import InvalidInputError
from coincide.schemas import MULTILINE, SINGLE_LINE, LocalDate, RequestSchema

MAX_SEGMENTS_PER_FLIGHT = 50

ShortText = Annotated[str, Field(max_length=200), SINGLE_LINE]
Address = Annotated[str, Field(max_length=500), MULTILINE]
LocalTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class FlightSegment(RequestSchema):
    flight_no: ShortText | None = None
    dep_airport: ShortText | None = None
    arr_airport: ShortText | None = None
    dep_date: LocalDate | None = None
    dep_time: LocalTime | None = None
    arr_date: LocalDate | None = None
    arr_time: LocalTime | None = None
    boarding_time: LocalTime | None = None


class FlightFields(RequestSchema):
    confirmation: ShortText | None = None
    segments: list[FlightSegment] = Field(default=[], max_length=MAX_SEGMENTS_PER_FLIGHT)


class HotelFields(RequestSchema):
    name: ShortText | None = None
    address: Address | None = None
    lat: Annotated[float, Field(ge=-90, le=90)] | None = None
    lng: Annotated[float, Field(ge=-180, le=180)] | None = None
    check_in_date: LocalDate | None = None
    check_in_time: LocalTime | None = None
    check_out_date: LocalDate | None = None
    check_out_time: LocalTime | None = None
    confirmation: ShortText | None = None


class VisaFields(RequestSchema):
    country: ShortText | None = None
    valid_from: LocalDate | None = None
    valid_to: LocalDate | None = None
    number: ShortText | None = None


class ReservationFields(RequestSchema):
    venue: ShortText | None = None
    date: LocalDate | None = None
    time: LocalTime | None = None
    confirmation: ShortText | None = None


FIELD_SCHEMAS: dict[DocumentType, type[RequestSchema]] = {
    "flight": FlightFields,
    "hotel": HotelFields,
    "visa": VisaFields,
    "reservation": ReservationFields,
}


def validate_fields(document_type: DocumentType, fields: dict[str, object]) -> dict[str, object]:
    """Return the stored form of `fields`, without the keys that it omits."""
    try:
        return FIELD_SCHEMAS[document_type].model_validate(fields).model_dump(mode="json", exclude_unset=True)
    except ValidationError as error:
        errors = [{**item, "loc": ("body", "fields", *item["loc"])} for item in error.errors()]
        raise RequestValidationError(errors) from error


def parse_json_object(text: str, *, part_name: str) -> dict[str, object]:
    try:
        value = from_json(text, allow_inf_nan=False)
    except ValueError as error:
        raise InvalidInputError("invalid_input", f"body.{part_name}: invalid JSON: {error}") from error
    if not isinstance(value, dict):
        raise InvalidInputError("invalid_input", f"body.{part_name}: expected a JSON object")
    return value
