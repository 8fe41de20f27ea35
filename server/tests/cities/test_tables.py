from zoneinfo import available_timezones

import pytest

from coincide.cities.catalog import get_city, load_cities, read_data_table
from coincide.cities.distance import compute_distance_km


@pytest.mark.parametrize(
    ("file_name", "column"),
    [("cities.csv", "id"), ("airports.csv", "iata_code"), ("airlines.csv", "iata_code")],
)
def test_table_keys_are_unique(file_name, column):
    keys = [row[column] for row in read_data_table(file_name)]

    assert len(keys) == len(set(keys))


@pytest.mark.parametrize("file_name", ["airports.csv", "districts.csv"])
def test_rows_refer_to_existing_cities(file_name):
    assert {row["city_id"] for row in read_data_table(file_name)} - set(load_cities()) == set()


@pytest.mark.parametrize("file_name", ["cities.csv", "airports.csv"])
def test_timezones_are_iana_names(file_name):
    assert {row["timezone"] for row in read_data_table(file_name)} - available_timezones() == set()


def test_climate_table_lists_twelve_ordered_months_per_city():
    keys = [(row["city_id"], int(row["month"])) for row in read_data_table("climate_normals.csv")]

    assert keys == [(city_id, month) for city_id in load_cities() for month in range(1, 13)]


def test_distance_is_measured_between_city_centres():
    assert compute_distance_km(get_city("LON"), get_city("PAR")) == pytest.approx(344, abs=2)
