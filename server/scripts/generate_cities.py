"""Generate the city, district, airport, airline, country and region tables. See docs/data.md."""

from pathlib import Path

import typer

from scripts.reference_data.airlines import create_airline_rows
from scripts.reference_data.airports import apply_airport_elevations, create_airport_rows, load_airports
from scripts.reference_data.cities import apply_overrides, create_city_rows, create_district_rows
from scripts.reference_data.localities import list_localities
from scripts.reference_data.released_ids import apply_released_ids, merge_released_rows
from scripts.reference_data.selection import select_cities
from scripts.reference_data.tables import DATA_DIRECTORY, read_table, write_table
from scripts.reference_data.territories import create_country_rows, create_region_rows


def generate_cities(output_directory: Path = DATA_DIRECTORY) -> None:
    """Write the tables. Every city id that output_directory already holds is kept."""
    cities_path = output_directory / "cities.csv"
    released_rows = read_table(cities_path) if cities_path.exists() else []
    released_ids = {row["id"] for row in released_rows}

    localities = list_localities()
    apply_released_ids(localities, released_rows)
    airports = load_airports(localities)
    apply_overrides(localities, airports)
    apply_airport_elevations(airports)
    selection = select_cities(
        localities,
        required_cities={item for item in localities if item.is_destination or item.id in released_ids},
        airport_localities={airport.locality for airport in airports.values()},
    )

    write_table(cities_path, merge_released_rows(create_city_rows(selection), released_rows))
    write_table(output_directory / "districts.csv", create_district_rows(selection))
    write_table(
        output_directory / "airports.csv", create_airport_rows(airports, selection.parents_by_district)
    )
    write_table(output_directory / "airlines.csv", create_airline_rows())
    write_table(output_directory / "countries.csv", create_country_rows())
    write_table(output_directory / "regions.csv", create_region_rows())


if __name__ == "__main__":
    typer.run(generate_cities)
