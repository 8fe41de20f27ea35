"""Compare the bundled mean temperatures with CHELSA, a climatology that the generator does not read."""

from statistics import median, quantiles
from types import SimpleNamespace

import world_temperature_data

from coincide.cities.catalog import load_cities
from coincide.cities.distance import compute_distance_km
from coincide.weather.climate import load_climate_normals

MAX_DISTANCE_KM = 10


def measure_climate_accuracy() -> None:
    errors_c: list[float] = []
    for reference in world_temperature_data.cities():
        position = SimpleNamespace(lat=reference["lat"], lng=reference["lon"])
        distance_km, city_id = min(
            (compute_distance_km(city, position), city.id) for city in load_cities().values()
        )
        if distance_km <= MAX_DISTANCE_KM:
            pairs = zip(load_climate_normals()[city_id].means_c, reference["monthly"].values(), strict=True)
            errors_c += [abs(actual - expected) for actual, expected in pairs]
    print(
        f"city_count={len(errors_c) // 12} median_error_c={median(errors_c):.1f}",
        f"p95_error_c={quantiles(errors_c, n=20)[-1]:.1f}",
    )


if __name__ == "__main__":
    measure_climate_accuracy()
