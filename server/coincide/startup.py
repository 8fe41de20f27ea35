import gc

from coincide.cities.index import load_terms
from coincide.weather.climate import load_climate_normals


def preload_and_freeze_heap() -> None:
    """Load the bundled tables, then exclude every existing object from later garbage collections."""
    load_terms()
    load_climate_normals()
    gc.freeze()
