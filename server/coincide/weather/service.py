from datetime import date, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from coincide.cities.catalog import get_local_date
from coincide.cities.schemas import City
from coincide.weather.climate import find_seasonal_weather
from coincide.weather.refresh import request_refresh
from coincide.weather.schemas import ForecastDay, Weather
from coincide.weather.snapshots import list_fresh_snapshots

FORECAST_RANGE = timedelta(days=10)
MAX_FORECAST_DAY_COUNT = 4


def get_weather(
    session: Session, *, user_id: UUID, city: City, arrival_date: date, end_date: date, can_refresh: bool
) -> Weather:
    """Return the cached weather, and request a refresh if a forecast is due but not cached."""
    today = get_local_date(city)
    is_beyond_forecast_range = arrival_date - today > FORECAST_RANGE
    forecast = []
    if not is_beyond_forecast_range and end_date >= today:
        snapshots = list_fresh_snapshots(session, city_id=city.id)
        if not snapshots and can_refresh:
            request_refresh(session, city_id=city.id, user_id=user_id)
        first_date = max(arrival_date, today)
        last_date = min(end_date, first_date + timedelta(days=MAX_FORECAST_DAY_COUNT - 1))
        forecast = [
            ForecastDay.model_validate(day) for day in snapshots if first_date <= day.date <= last_date
        ]
    return Weather(
        forecast=forecast,
        is_beyond_forecast_range=is_beyond_forecast_range,
        seasonal=find_seasonal_weather(city.id, month=arrival_date.month),
    )
