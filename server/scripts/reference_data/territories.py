"""Country and region names, which qualify a city name in a query or an address."""

from collections import Counter, defaultdict
from functools import cache

from babel import Locale, localedata

from coincide.cities.names import split_list
from scripts.reference_data.alternate_names import LANGUAGES, get_local_languages, join_alternate_names
from scripts.reference_data.models import Locality
from scripts.reference_data.sources import load_geonames_towns, load_iata_locations
from scripts.reference_data.tables import OVERRIDE_DIRECTORY, OutputRow, read_table

# Postal addresses in these countries abbreviate the region to its ISO 3166-2 code.
REGION_CODE_COUNTRIES = {"AU", "BR", "CA", "US"}


@cache
def load_country_names() -> dict[str, str]:
    """Prefer the shorter OpenTravelData names. CLDR supplies the countries that have no IATA location."""
    codes = {row["country_code"] for row in load_geonames_towns()}
    cldr_names = {code: Locale("en").territories[code] for code in codes}
    return cldr_names | {
        row["country_code"]: row["country_name"].strip().removeprefix("The ") for row in load_iata_locations()
    }


@cache
def load_region_values(column: str) -> dict[tuple[str, str], str]:
    """Return the most frequent value of `column` per country code and GeoNames region code."""
    counters: dict[tuple[str, str], Counter[str]] = defaultdict(Counter)
    for row in load_iata_locations():
        if row["adm1_code"] and row["adm1_name_utf"] and row[column]:
            counters[row["country_code"], row["adm1_code"]][row[column]] += 1
    return {region: counter.most_common(1)[0][0] for region, counter in counters.items()}


def get_region_name(locality: Locality) -> str:
    return load_region_values("adm1_name_utf").get((locality.country_code, locality.region_code), "")


def create_region_rows() -> list[OutputRow]:
    names = load_region_values("adm1_name_utf")
    return [
        {"country_code": country_code, "name": names[country_code, region_code], "code": iso_code}
        for (country_code, region_code), iso_code in sorted(load_region_values("iso31662").items())
        if country_code in REGION_CODE_COUNTRIES
    ]


def list_country_translations(country_code: str) -> list[str]:
    languages = filter(localedata.exists, [*LANGUAGES, *sorted(get_local_languages(country_code))])
    return [name for language in languages if (name := Locale(language).territories.get(country_code))]


def create_country_rows() -> list[OutputRow]:
    overrides = {
        row["code"]: row["alternate_names"] for row in read_table(OVERRIDE_DIRECTORY / "countries.csv")
    }
    return [
        {
            "code": code,
            "name": name,
            "alternate_names": join_alternate_names(
                split_list(overrides.get(code, "")) + list_country_translations(code), primary_name=name
            ),
        }
        for code, name in sorted(load_country_names().items())
    ]
