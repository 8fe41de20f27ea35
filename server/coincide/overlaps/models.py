from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from coincide.cities.models import CityRecord
from coincide.database import Base, CreatedAt, UserId
from coincide.trips.models import Trip


class OverlapRecord(Base):
    """The city and dates of a match when its recipient was last notified of it.

    The row outlives the match, so that hiding and re-sharing a trip does not notify again.
    """

    __tablename__ = "overlaps"
    __table_args__ = (
        UniqueConstraint("friend_trip_id", "recipient_id", "own_trip_id", postgresql_nulls_not_distinct=True),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    recipient_id: Mapped[UserId] = mapped_column(index=True)
    # NULL for a visit to the recipient's home city.
    own_trip_id: Mapped[UUID | None] = mapped_column(ForeignKey(Trip.id, ondelete="CASCADE"), index=True)
    friend_trip_id: Mapped[UUID] = mapped_column(ForeignKey(Trip.id, ondelete="CASCADE"))
    city_id: Mapped[str] = mapped_column(ForeignKey(CityRecord.id))
    from_date: Mapped[date]
    to_date: Mapped[date]
    notified_at: Mapped[CreatedAt]
