from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from coincide.circles.models import Circle
from coincide.cities.catalog import get_city
from coincide.cities.models import CityRecord
from coincide.cities.schemas import City
from coincide.database import Base, CreatedAt, UserId
from coincide.users.models import User

Visibility = Literal["everyone", "circle", "private"]
TripSource = Literal["manual", "screenshot", "calendar"]


class Trip(Base):
    __tablename__ = "trips"
    __table_args__ = (
        # The included columns let GET /map read only the index.
        Index(
            None,
            "owner_id",
            "end_date",
            "start_date",
            postgresql_include=["id", "title", "city_id", "visibility", "circle_id"],
        ),
        CheckConstraint("end_date >= start_date", name="date_order"),
        CheckConstraint("(visibility = 'circle') = (circle_id IS NOT NULL)", name="circle_visibility"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UserId]
    title: Mapped[str]
    city_id: Mapped[str] = mapped_column(ForeignKey(CityRecord.id))
    start_date: Mapped[date]
    end_date: Mapped[date]
    notes: Mapped[str | None]
    visibility: Mapped[Visibility]
    circle_id: Mapped[UUID | None] = mapped_column(ForeignKey(Circle.id), index=True)
    source: Mapped[TripSource] = mapped_column(server_default="manual")
    calendar_event_id: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now(), onupdate=func.now())

    owner: Mapped[User] = relationship()

    @property
    def owner_name(self) -> str:
        return self.owner.display_name

    @property
    def city(self) -> City:
        return get_city(self.city_id)


class DeletedTrip(Base):
    """Keeps the id in use, so that a former viewer cannot tell a deleted trip from a hidden one."""

    __tablename__ = "deleted_trips"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UserId] = mapped_column(index=True)
