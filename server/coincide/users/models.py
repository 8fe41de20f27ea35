from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, true
from sqlalchemy.orm import Mapped, mapped_column, validates

from coincide.cities.catalog import get_city
from coincide.cities.models import CityRecord
from coincide.cities.schemas import City
from coincide.database import Base, CreatedAt
from coincide.users.contact_hash import hash_contact

Units = Literal["metric", "imperial"]


class User(Base):
    __tablename__ = "users"
    __table_args__ = (Index(None, "id", postgresql_include=["display_name"]),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    email_hash: Mapped[str] = mapped_column(index=True)
    phone_number: Mapped[str | None]
    phone_hash: Mapped[str | None] = mapped_column(index=True)
    google_subject: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str]
    home_city_id: Mapped[str | None] = mapped_column(ForeignKey(CityRecord.id))
    invited_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    units: Mapped[Units] = mapped_column(server_default="metric")
    is_discoverable: Mapped[bool] = mapped_column(server_default=true())
    notify_overlaps: Mapped[bool] = mapped_column(server_default=true())
    notify_visits: Mapped[bool] = mapped_column(server_default=true())
    notify_friendships: Mapped[bool] = mapped_column(server_default=true())
    calendar_feed_token: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]

    @property
    def home_city(self) -> City | None:
        return get_city(self.home_city_id) if self.home_city_id else None

    @validates("home_city_id")
    def validate_home_city_id(self, _key: str, city_id: str | None) -> str | None:
        return None if city_id is None else get_city(city_id).id

    @validates("email")
    def update_email_hash(self, _key: str, email: str) -> str:
        self.email_hash = hash_contact(email)
        return email

    @validates("phone_number")
    def update_phone_hash(self, _key: str, phone_number: str | None) -> str | None:
        self.phone_hash = hash_contact(phone_number) if phone_number else None
        return phone_number
