"""The city and district tables."""

from collections import defaultdict

from coincide.cities.names import create_name_key, split_list
from scripts.reference_data.airports import Airport
from scripts.reference_data.alternate_names import is_plain_name, join_alternate_names
from scripts.reference_data.models import Locality
from scripts.reference_data.selection import Selection
from scripts.reference_data.tables import OVERRIDE_DIRECTORY, OutputRow, read_table
from scripts.reference_data.territories import get_region_name, load_country_names


def apply_overrides(localities: list[Locality], airports: dict[str, Airport]) -> None:
    localities_by_id = {locality.id: locality for locality in localities}
    for override in read_table(OVERRIDE_DIRECTORY / "destinations.csv"):
        locality = localities_by_id[override["id"]]
        locality.is_destination = True
        locality.set_primary_name(override["name"])
        locality.alternate_names += split_list(override["alternate_names"])
        for code in split_list(override["airport_codes"]):
            airports[code].locality = locality


def get_name_keys(city: Locality) -> set[str]:
    return {create_name_key(name) for name in [city.name, *city.alternate_names]}


def group_districts(selection: Selection) -> dict[Locality, list[Locality]]:
    """Return each city's districts, omitting those named like the city itself or like a country."""
    country_keys = {create_name_key(name) for name in load_country_names().values()}
    districts_by_city = defaultdict(list)
    for district, city in selection.parents_by_district.items():
        if (
            is_plain_name(district.name)
            and create_name_key(district.name) not in get_name_keys(city) | country_keys
        ):
            districts_by_city[city].append(district)
    return districts_by_city


def create_district_rows(selection: Selection) -> list[OutputRow]:
    return [
        {
            "city_id": city.id,
            "name": district.name,
            "region": get_region_name(district),
            "population": district.population,
        }
        for city, districts in sorted(group_districts(selection).items(), key=lambda item: item[0].id)
        for district in districts
    ]


def is_most_prominent(district: Locality, *, namesakes: list[Locality]) -> bool:
    """Return False for Venice in Los Angeles, which must not compete with the Italian city."""
    return not any(city.is_destination or city.population >= district.population for city in namesakes)


def create_city_row(city: Locality, district_names: list[str]) -> OutputRow:
    alternate_names = [*city.alternate_names, *district_names]
    return {
        "id": city.id,
        "name": city.name,
        "region": get_region_name(city),
        "country_code": city.country_code,
        "country_name": load_country_names()[city.country_code],
        "lat": city.lat,
        "lng": city.lng,
        "timezone": city.timezone,
        "population": city.population,
        "alternate_names": join_alternate_names(alternate_names, primary_name=city.name),
        "is_destination": int(city.is_destination),
        "elevation_m": city.elevation_m,
        "geoname_id": city.geoname_id,
    }


def create_city_rows(selection: Selection) -> list[OutputRow]:
    rows = []
    cities_by_name_key = defaultdict(list)
    for city in selection.cities:
        for key in get_name_keys(city):
            cities_by_name_key[key].append(city)
    districts_by_city = group_districts(selection)
    for city in selection.cities:
        district_names = [
            district.name
            for district in districts_by_city.get(city, [])
            if is_most_prominent(district, namesakes=cities_by_name_key[create_name_key(district.name)])
        ]
        rows.append(create_city_row(city, district_names))
    return rows
