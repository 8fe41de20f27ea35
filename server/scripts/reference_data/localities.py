"""Every town, island and district of the sources: the candidates for the city table."""

import re
from collections import defaultdict
from statistics import mode

from scripts.reference_data.alternate_names import select_local_script_names, select_tagged_names
from scripts.reference_data.models import Locality
from scripts.reference_data.sources import get_page_rank, load_geonames_towns, load_iata_locations
from scripts.reference_data.tables import SourceRow

MISSING_ELEVATIONS = {"", "-9999"}
ISLAND_FEATURE_CODES = {"ATOL", "ISL", "ISLS"}
FORMAL_AFFIX_PATTERN = re.compile(
    r"^(City of|Kingdom of|Republic of|Thành [Pp]hố|Thị [Xx]ã) "
    r"|-(shi|si|ku|ch[oō]|machi)$"
    r"| ?[(,].*"
    r"|( International| Municipal| Regional)? (Airport|Airfield|Airstrip|Heliport|Seaplane Base)$"
)


def parse_elevation(row: SourceRow) -> int:
    """Prefer the surveyed elevation to the terrain model, which has no value on the coastline."""
    values = (row["elevation"], row["gtopo30"])
    return next((int(value) for value in values if value not in MISSING_ELEVATIONS), 0)


def create_locality(row: SourceRow, *, locality_id: str, alternate_names: list[str]) -> Locality:
    return Locality(
        id=locality_id,
        geoname_id=row["geoname_id"] if row["geoname_id"] != "0" else "",
        name=FORMAL_AFFIX_PATTERN.sub("", row["name"]) or row["name"],
        alternate_names=alternate_names,
        feature_code=row["fcode"],
        country_code=row["country_code"],
        region_code=row["adm1_code"],
        lat=round(float(row["latitude"]), 5),
        lng=round(float(row["longitude"]), 5),
        elevation_m=parse_elevation(row),
        timezone=row["timezone"],
        population=int(row["population"] or 0),
    )


def list_iata_localities() -> list[Locality]:
    """Return the localities that IATA city codes name. One with several codes takes the busiest as id."""
    candidates_by_code: dict[str, list[Locality]] = defaultdict(list)
    for row in sorted(load_iata_locations(), key=get_page_rank, reverse=True):
        if "C" in row["location_type"]:
            candidates_by_code[row["iata_code"]].append(
                create_locality(row, locality_id=row["iata_code"], alternate_names=select_tagged_names(row))
            )
    localities: dict[str, Locality] = {}
    for code, candidates in candidates_by_code.items():
        locality = merge_code_candidates(candidates)
        localities.setdefault(locality.geoname_id or code, locality).iata_codes.append(code)
    return list(localities.values())


def merge_code_candidates(candidates: list[Locality]) -> Locality:
    """Return the largest town that shares a city code, named after its island if that shares it too."""
    locality = max(candidates, key=lambda candidate: (candidate.is_town, candidate.population))
    island = next((item for item in candidates if item.feature_code in ISLAND_FEATURE_CODES), None)
    if island and locality.is_town:
        locality.set_primary_name(island.name)
        locality.alternate_names += island.alternate_names
    return locality


def map_region_codes(iata_rows: dict[str, SourceRow]) -> dict[tuple[str, str], str]:
    """Map the region codes of the older GeoNames dump to current ones, since Vietnam's were reassigned."""
    current_codes = defaultdict(list)
    for row in load_geonames_towns():
        if iata_row := iata_rows.get(row["geoname_id"]):
            current_codes[row["country_code"], row["adm1_code"]].append(iata_row["adm1_code"])
    return {region: mode(codes) for region, codes in current_codes.items()}


def list_localities() -> list[Locality]:
    """Return the localities of both sources, largest first."""
    localities = {locality.geoname_id or locality.id: locality for locality in list_iata_localities()}
    iata_rows = {row["geoname_id"]: row for row in load_iata_locations()}
    region_codes = map_region_codes(iata_rows)
    for row in load_geonames_towns():
        geoname_id = row["geoname_id"]
        if geoname_id not in localities:
            names = select_tagged_names(iata_rows[geoname_id]) if geoname_id in iata_rows else []
            localities[geoname_id] = create_locality(row, locality_id=f"G{geoname_id}", alternate_names=names)
            localities[geoname_id].region_code = region_codes.get((row["country_code"], row["adm1_code"]), "")
        locality = localities[geoname_id]
        locality.alternate_names += select_local_script_names(row)
        # OpenTravelData gives some towns the position of their airport or of a distant station.
        locality.lat, locality.lng = float(row["latitude"]), float(row["longitude"])
    return sorted(localities.values(), key=lambda locality: (-locality.population, locality.id))
