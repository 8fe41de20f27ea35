import csv
from collections.abc import Mapping, Sequence
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parents[2] / "coincide" / "data"
OVERRIDE_DIRECTORY = Path(__file__).parent / "overrides"

SourceRow = dict[str, str]
OutputRow = Mapping[str, object]


def read_table(path: Path) -> list[SourceRow]:
    with path.open(encoding="utf-8", newline="") as table_file:
        return list(csv.DictReader(table_file))


def write_table(path: Path, rows: Sequence[OutputRow]) -> None:
    """Replace `path` atomically, so that a running server never reads a partial table."""
    temporary_path = path.with_suffix(".tmp")
    with temporary_path.open("w", encoding="utf-8", newline="") as table_file:
        writer = csv.DictWriter(table_file, fieldnames=list(rows[0]), lineterminator="\n")
        writer.writeheader()
        writer.writerows(rows)
    temporary_path.replace(path)
    print(f"{path.name}: {len(rows)} rows")
