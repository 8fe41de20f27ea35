"""Stability of released city ids, which stored trips and profiles reference."""

from scripts.reference_data.models import Locality
from scripts.reference_data.tables import OutputRow, SourceRow


def apply_released_ids(localities: list[Locality], released_rows: list[SourceRow]) -> None:
    """Keep each released id on its locality when the sources add, change or reassign an IATA code."""
    ids_by_geoname_id = {row["geoname_id"]: row["id"] for row in released_rows if row["geoname_id"]}
    reserved_ids = set(ids_by_geoname_id.values())
    for locality in localities:
        if locality.geoname_id in ids_by_geoname_id:
            locality.id = ids_by_geoname_id[locality.geoname_id]
        elif locality.id in reserved_ids:
            locality.id = f"G{locality.geoname_id}"


def merge_released_rows(generated_rows: list[OutputRow], released_rows: list[SourceRow]) -> list[OutputRow]:
    """Return `generated_rows` plus every released row that the sources no longer contain, sorted by id."""
    rows: list[OutputRow] = [*released_rows, *generated_rows]
    rows_by_id = {str(row["id"]): row for row in rows}
    return [rows_by_id[city_id] for city_id in sorted(rows_by_id)]
