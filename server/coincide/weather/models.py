import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from coincide.cities.models import CityRecord
from coincide.database import Base, CreatedAt, UserId
from coincide.weather.forecast_provider import WeatherCondition


class WeatherSnapshot(Base):
    """The cached forecast of one city and local date."""

    __tablename__ = "weather_snapshots"

    city_id: Mapped[str] = mapped_column(ForeignKey(CityRecord.id), primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    high_c: Mapped[float]
    low_c: Mapped[float]
    condition: Mapped[WeatherCondition]
    fetched_at: Mapped[CreatedAt]


class ForecastRequest(Base):
    """A user who awaits a forecast. A city has one refresh job for as long as it has requests."""

    __tablename__ = "forecast_requests"

    city_id: Mapped[str] = mapped_column(ForeignKey(CityRecord.id), primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    requested_at: Mapped[CreatedAt]
