"""The forecast cache."""

from dataclasses import asdict
from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from coincide.weather.forecast_provider import DailyForecast
from coincide.weather.models import WeatherSnapshot

CACHE_TTL = timedelta(hours=3)
IS_FRESH = WeatherSnapshot.fetched_at > func.now() - CACHE_TTL


def list_fresh_snapshots(session: Session, *, city_id: str) -> list[WeatherSnapshot]:
    statement = select(WeatherSnapshot).where(WeatherSnapshot.city_id == city_id, IS_FRESH)
    return list(session.scalars(statement.order_by(WeatherSnapshot.date)))


def replace_snapshots(session: Session, *, city_id: str, forecasts: list[DailyForecast]) -> None:
    session.execute(delete(WeatherSnapshot).where(WeatherSnapshot.city_id == city_id))
    session.add_all(WeatherSnapshot(city_id=city_id, **asdict(forecast)) for forecast in forecasts)
