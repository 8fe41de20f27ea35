"""The rules that make a locality a city, a district of a city, or neither."""

from collections import defaultdict
from dataclasses import dataclass
from itertools import product
from math import floor, sqrt

from coincide.cities.distance import compute_distance_km
from coincide.cities.names import create_name_key
from scripts.reference_data.models import Locality

MIN_CITY_POPULATION = 150_000
MIN_MAIN_MARKET_CITY_POPULATION = 50_000
MAIN_MARKETS_OUTSIDE_EUROPE = {"AU", "CA", "NZ", "US"}
MIN_REGIONAL_CENTRE_POPULATION = 20_000
MIN_DISTRICT_POPULATION = 20_000
MIN_PARENT_POPULATION = 200_000
MIN_PARENT_POPULATION_RATIO = 3
MIN_RADIUS_KM = 8
MAX_RADIUS_KM = 40
RADIUS_KM_AT_ONE_MILLION = 10

GridCell = tuple[int, int]


@dataclass(frozen=True, kw_only=True)
class Selection:
    cities: list[Locality]
    parents_by_district: dict[Locality, Locality]


def is_large_town(locality: Locality) -> bool:
    if not locality.is_town or locality.feature_code == "PPLX":
        return False
    if locality.feature_code == "PPLC":
        return True
    if locality.iata_codes or locality.feature_code == "PPLA":
        return locality.population >= MIN_REGIONAL_CENTRE_POPULATION
    is_main_market = (
        locality.timezone.startswith("Europe/") or locality.country_code in MAIN_MARKETS_OUTSIDE_EUROPE
    )
    return locality.population >= (MIN_MAIN_MARKET_CITY_POPULATION if is_main_market else MIN_CITY_POPULATION)


def compute_radius_km(city: Locality) -> float:
    return max(MIN_RADIUS_KM, RADIUS_KM_AT_ONE_MILLION * sqrt(city.population / 1_000_000))


def is_district_of(locality: Locality, city: Locality) -> bool:
    distance_km = compute_distance_km(locality, city)
    if locality.country_code != city.country_code or distance_km > MAX_RADIUS_KM:
        return False
    if create_name_key(locality.name) == create_name_key(city.name):
        return True
    min_population = max(MIN_PARENT_POPULATION, MIN_PARENT_POPULATION_RATIO * locality.population)
    return city.is_town and city.population >= min_population and distance_km <= compute_radius_km(city)


def list_surrounding_cells(locality: Locality) -> list[GridCell]:
    """Return the one-degree grid cell of `locality` and its eight neighbours."""
    lat, lng = floor(locality.lat), floor(locality.lng)
    return list(product(range(lat - 1, lat + 2), range(lng - 1, lng + 2)))


def select_cities(
    localities: list[Locality], *, required_cities: set[Locality], airport_localities: set[Locality]
) -> Selection:
    """`localities` must be sorted largest first, so that a city precedes its districts."""
    selection = Selection(cities=[], parents_by_district={})
    nearby_cities: dict[GridCell, list[Locality]] = defaultdict(list)

    def add_city(city: Locality) -> None:
        selection.cities.append(city)
        for cell in list_surrounding_cells(city):
            nearby_cities[cell].append(city)

    for city in required_cities:
        add_city(city)
    for locality in localities:
        is_eligible = locality in airport_localities or is_large_town(locality)
        is_populous = locality.is_town and locality.population >= MIN_DISTRICT_POPULATION
        if locality in required_cities or not (is_eligible or is_populous):
            continue
        cell = (floor(locality.lat), floor(locality.lng))
        if parents := [city for city in nearby_cities[cell] if is_district_of(locality, city)]:
            selection.parents_by_district[locality] = min(
                parents, key=lambda city: compute_distance_km(locality, city) / compute_radius_km(city)
            )
        elif is_eligible:
            add_city(locality)
    return selection
