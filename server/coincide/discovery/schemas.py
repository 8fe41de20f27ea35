from typing import Literal

from pydantic import Field

from coincide.schemas import Schema
from coincide.trips.schemas import SharedTrip

NearbyKind = Literal["leaves_before", "arrives_after", "nearby_city"]


class NearbyTrip(Schema):
    trip: SharedTrip
    kind: NearbyKind
    day_gap: int = Field(description="1 for the day before or after the caller's trip; 0 for nearby_city.")
    distance_km: int = Field(description="0 unless kind is nearby_city.")
