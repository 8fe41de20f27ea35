"""The bundled monthly climate normals, loaded once per process."""

from collections import defaultdict
from dataclasses import dataclass, field
from functools import cache

from coincide.cities.catalog import read_data_table
from coincide.weather.schemas import SeasonalWeather


@dataclass(frozen=True, slots=True)
class ClimateNormals:
    means_c: list[float] = field(default_factory=list)
    precipitations_mm: list[int] = field(default_factory=list)


@cache
def load_climate_normals() -> dict[str, ClimateNormals]:
    """Return the normals by city id. The table lists each city's months in order."""
    normals: dict[str, ClimateNormals] = defaultdict(ClimateNormals)
    for row in read_data_table("climate_normals.csv"):
        normals[row["city_id"]].means_c.append(float(row["mean_c"]))
        normals[row["city_id"]].precipitations_mm.append(int(row["precipitation_mm"]))
    return dict(normals)


def find_seasonal_weather(city_id: str, *, month: int) -> SeasonalWeather | None:
    normals = load_climate_normals().get(city_id)
    if normals is None:
        return None
    return SeasonalWeather(
        month=month,
        mean_c=normals.means_c[month - 1],
        precipitation_mm=normals.precipitations_mm[month - 1],
        monthly_means_c=normals.means_c,
    )
