"""Qualifiers are the region and country names that follow a city name, as in "Paris, TX, USA"."""

from functools import cache

from coincide.cities.catalog import load_cities, read_data_table
from coincide.cities.names import create_name_key, split_list

MAX_QUALIFIER_WORD_COUNT = 5


@cache
def load_country_keys() -> dict[str, set[str]]:
    """Return the keys of each country's names by country code."""
    return {
        row["code"]: {create_name_key(name) for name in [row["name"], *split_list(row["alternate_names"])]}
        for row in read_data_table("countries.csv")
    }


@cache
def load_region_codes() -> dict[tuple[str, str], str]:
    """Return the postal abbreviations by country code and region name."""
    return {(row["country_code"], row["name"]): row["code"] for row in read_data_table("regions.csv")}


@cache
def get_qualifier_keys(country_code: str, region: str) -> frozenset[str]:
    names = [country_code, region, load_region_codes().get((country_code, region), "")]
    return frozenset(load_country_keys()[country_code] | {create_name_key(name) for name in names if name})


@cache
def load_all_qualifier_keys() -> frozenset[str]:
    regions = {(city.country_code, city.region) for city in load_cities().values()}
    return frozenset(
        key for country_code, region in regions for key in get_qualifier_keys(country_code, region)
    )


def strip_qualifiers(words: list[str], qualifier_keys: frozenset[str]) -> list[str]:
    """Return the words that remain after every leading qualifier."""
    for word_count in range(min(len(words), MAX_QUALIFIER_WORD_COUNT), 0, -1):
        if "".join(words[:word_count]) in qualifier_keys:
            return strip_qualifiers(words[word_count:], qualifier_keys)
    return words
