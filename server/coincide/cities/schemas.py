from pydantic import ConfigDict

from coincide.schemas import Schema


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
