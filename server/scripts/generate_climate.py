"""Generate the monthly temperature and precipitation normals of every city. See docs/data.md."""

from itertools import product

import numpy as np
from itur.models.itu1144 import bilinear_2D_interpolator
from itur.models.itu1510 import surface_month_mean_temperature
from itur.models.itu1511 import topographic_altitude
from itur.utils import load_data_interpolator

from scripts.reference_data.tables import DATA_DIRECTORY, read_table, write_table

MONTHS = range(1, 13)
ZERO_CELSIUS_IN_KELVIN = 273.15
# The lapse rate of the International Standard Atmosphere.
LAPSE_RATE_C_PER_M = 0.0065
# The temperature grid has no terrain of its own, so it is estimated over 1.5 grid cells.
TERRAIN_SMOOTHING_RADIUS_DEGREES = 1.125
TERRAIN_SAMPLE_OFFSETS_DEGREES = [step / 8 for step in range(-8, 9)]


def compute_grid_elevations_m(lats: list[float], lngs: list[float]) -> list[float]:
    """Return the mean terrain elevation that the temperature grid represents at each position."""
    offsets = list(product(TERRAIN_SAMPLE_OFFSETS_DEGREES, repeat=2))
    samples = [
        topographic_altitude(np.add(lats, lat_offset), np.add(lngs, lng_offset)).to_value("m")
        for lat_offset, lng_offset in offsets
    ]
    triangular_weights = np.prod(1 - np.abs(offsets) / TERRAIN_SMOOTHING_RADIUS_DEGREES, axis=1)
    return list(np.average(samples, axis=0, weights=triangular_weights))


def interpolate_temperatures_c(lats: list[float], lngs: list[float], month: int) -> list[float]:
    return list(surface_month_mean_temperature(lats, lngs, month).value - ZERO_CELSIUS_IN_KELVIN)


def interpolate_precipitations_mm(lats: list[float], lngs: list[float], month: int) -> list[float]:
    interpolate = load_data_interpolator(
        "837/v7_lat_mt.npz", "837/v7_lon_mt.npz", f"837/v7_mt_month{month:02d}.npz", bilinear_2D_interpolator
    )
    return list(interpolate(np.column_stack([lats, lngs])))


def generate_climate() -> None:
    cities = read_table(DATA_DIRECTORY / "cities.csv")
    lats = [float(city["lat"]) for city in cities]
    lngs = [float(city["lng"]) for city in cities]
    grid_elevations_m = compute_grid_elevations_m(lats, lngs)
    temperatures_c = {month: interpolate_temperatures_c(lats, lngs, month) for month in MONTHS}
    precipitations_mm = {month: interpolate_precipitations_mm(lats, lngs, month) for month in MONTHS}

    rows = []
    for index, city in enumerate(cities):
        correction_c = (grid_elevations_m[index] - int(city["elevation_m"])) * LAPSE_RATE_C_PER_M
        rows += [
            {
                "city_id": city["id"],
                "month": month,
                "mean_c": f"{temperatures_c[month][index] + correction_c:z.1f}",
                "precipitation_mm": round(precipitations_mm[month][index]),
            }
            for month in MONTHS
        ]
    write_table(DATA_DIRECTORY / "climate_normals.csv", rows)


if __name__ == "__main__":
    generate_climate()
