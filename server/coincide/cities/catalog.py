"""The bundled city table, loaded once per process."""

import csv
from collections.abc import Iterator
from datetime import date, datetime
from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter

from coincide.cities.schemas import City
from coincide.errors import InvalidInputError


def read_data_table(file_name: str) -> Iterator[dict[str, str]]:
    with (files("coincide") / "data" / file_name).open(encoding="utf-8") as table_file:
        yield from csv.DictReader(table_file)


@cache
def load_cities() -> dict[str, City]:
    adapter = TypeAdapter(City)
    return {row["id"]: adapter.validate_python(row) for row in read_data_table("cities.csv")}


def get_city(city_id: str) -> City:
    city = load_cities().get(city_id)
    if city is None:
        raise InvalidInputError("city_unknown", f"city_id={city_id!r} is not in the city table")
    return city


def get_local_date(city: City) -> date:
    return datetime.now(ZoneInfo(city.timezone)).date()
