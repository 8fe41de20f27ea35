from math import asin, cos, radians, sin, sqrt
from typing import Protocol

EARTH_RADIUS_KM = 6371


class Position(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


def compute_distance_km(origin: Position, target: Position) -> float:
    """Return the great-circle distance by the haversine formula."""
    haversine = (
        sin(radians(target.lat - origin.lat) / 2) ** 2
        + cos(radians(origin.lat)) * cos(radians(target.lat)) * sin(radians(target.lng - origin.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * asin(min(1, sqrt(haversine)))
