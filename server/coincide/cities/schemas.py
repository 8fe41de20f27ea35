from dataclasses import dataclass
from typing import Annotated

from pydantic import Field, with_config

from coincide.schemas import RequestSchema, Schema

MAX_QUERY_LENGTH = 200
MAX_LOCATION_COUNT = 1000

CityId = Annotated[str, Field(max_length=16)]


# Each process holds 9,000 cities, and a model takes about 1 kB more than a dataclass with slots.
@with_config(Schema.model_config)
@dataclass(frozen=True, slots=True)
class City:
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
