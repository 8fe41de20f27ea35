"""The airports with scheduled service, and the locality that each one serves."""

from dataclasses import dataclass

from scripts.reference_data.alternate_names import join_alternate_names, select_tagged_names
from scripts.reference_data.localities import parse_elevation
from scripts.reference_data.models import Locality
from scripts.reference_data.sources import get_page_rank, load_iata_locations, load_ourairports
from scripts.reference_data.tables import OutputRow, SourceRow

SIZES = ("large", "medium", "small")


@dataclass(kw_only=True)
class Airport:
    source_row: SourceRow
    locality: Locality


def has_scheduled_service(row: SourceRow) -> bool:
    is_scheduled = load_ourairports().get(row["iata_code"], {}).get("scheduled_service") == "yes"
    # Both schedule snapshots predate the newest airports, which only their name identifies.
    return get_page_rank(row) > 0 or is_scheduled or "International" in row["name"]


def get_size(row: SourceRow) -> str:
    return load_ourairports().get(row["iata_code"], {}).get("type", "small").removesuffix("_airport")


def load_airports(localities: list[Locality]) -> dict[str, Airport]:
    """Return the airports by IATA code, busiest first."""
    localities_by_code = {code: locality for locality in localities for code in locality.iata_codes}
    rows = [
        row for row in load_iata_locations() if "A" in row["location_type"] and has_scheduled_service(row)
    ]
    airports: dict[str, Airport] = {}
    # PageRank alone overrates the hubs of bush networks, such as Bethel in Alaska.
    for row in sorted(rows, key=lambda row: (SIZES.index(get_size(row)), -get_page_rank(row))):
        city_codes = row["city_code_list"].split(",")
        if served := [localities_by_code[code] for code in city_codes if code in localities_by_code]:
            locality = next((item for item in served if item.feature_code != "AIRP"), served[0])
            airports.setdefault(row["iata_code"], Airport(source_row=row, locality=locality))
    return airports


def apply_airport_elevations(airports: dict[str, Airport]) -> None:
    """Give each island or region its busiest airport's elevation, because its centre may be a summit."""
    for airport in reversed(airports.values()):
        if not airport.locality.is_town:
            airport.locality.elevation_m = parse_elevation(airport.source_row)


def create_airport_rows(airports: dict[str, Airport], parents: dict[Locality, Locality]) -> list[OutputRow]:
    traffic_ranks = {code: rank for rank, code in enumerate(airports, start=1)}
    return [
        {
            "iata_code": code,
            "city_id": parents.get(airport.locality, airport.locality).id,
            "name": airport.source_row["name"],
            "timezone": airport.source_row["timezone"],
            "size": get_size(airport.source_row),
            "traffic_rank": traffic_ranks[code],
            "alternate_names": join_alternate_names(
                select_tagged_names(airport.source_row),
                primary_name=airport.source_row["name"],
            ),
        }
        for code, airport in sorted(airports.items())
    ]
