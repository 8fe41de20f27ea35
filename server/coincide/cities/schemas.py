from typing import Annotated

from pydantic import ConfigDict, Field

from coincide.schemas import RequestSchema, Schema

MAX_QUERY_LENGTH = 200
MAX_LOCATION_COUNT = 1000

CityId = Annotated[str, Field(max_length=16)]


class City(Schema):
    model_config = ConfigDict(frozen=True)

    id: str
    name: str
    region: str
    country_code: str
    country_name: str
    lat: float
    lng: float
    timezone: str


class LocationBatch(RequestSchema):
    locations: Annotated[list[str], Field(max_length=MAX_LOCATION_COUNT)]
