from sqlalchemy.orm import Mapped, mapped_column

from coincide.database import Base


class CityRecord(Base):
    """The foreign key target for city ids. Requests read the same rows from the in-memory catalog."""

    __tablename__ = "cities"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    region: Mapped[str]
    country_code: Mapped[str]
    country_name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    timezone: Mapped[str]
