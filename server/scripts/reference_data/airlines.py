import re

from scripts.reference_data.sources import load_openflights_airlines
from scripts.reference_data.tables import OVERRIDE_DIRECTORY, OutputRow, read_table

IATA_CODE_PATTERN = re.compile(r"[A-Z][A-Z0-9]|[0-9][A-Z]")
ICAO_CODE_PATTERN = re.compile(r"[A-Z]{3}")


def create_airline_rows() -> list[OutputRow]:
    """Return one airline per IATA code. The overrides hold codes reassigned since the source's snapshot."""
    airlines = {row["iata_code"]: row for row in read_table(OVERRIDE_DIRECTORY / "airlines.csv")}
    for row in sorted(load_openflights_airlines(), key=lambda row: ("Cargo" in row["name"], int(row["id"]))):
        has_codes = IATA_CODE_PATTERN.fullmatch(row["iata"]) and ICAO_CODE_PATTERN.fullmatch(row["icao"])
        if has_codes and row["active"] == "Y":
            airlines.setdefault(
                row["iata"], {"iata_code": row["iata"], "icao_code": row["icao"], "name": row["name"].strip()}
            )
    return [airlines[code] for code in sorted(airlines)]
