"""The client of a self-hosted Open-Meteo server's forecast API."""

from datetime import date

import httpx2
from pydantic import BaseModel, FiniteFloat

from coincide.cities.schemas import City
from coincide.weather.forecast_provider import DailyForecast, WeatherCondition

TIMEOUT_SECONDS = 5
# The API's maximum. An arrival in 10 days needs 14 days, and 15 if the cache outlives local midnight.
FORECAST_DAY_COUNT = 16
WMO_CODES_BY_CONDITION: dict[WeatherCondition, tuple[int, ...]] = {
    "clear": (0, 1),
    "partly_cloudy": (2,),
    "cloudy": (3,),
    "fog": (45, 48),
    "rain": (51, 53, 55, 56, 57, 61, 63, 65, 66, 67, 80, 81, 82),
    "snow": (71, 73, 75, 77, 85, 86),
    "thunderstorm": (95, 96, 99),
}
CONDITIONS_BY_WMO_CODE = {
    code: condition for condition, codes in WMO_CODES_BY_CONDITION.items() for code in codes
}


class DailySeries(BaseModel):
    """Parallel arrays. A value is null where the server's weather models do not cover the date."""

    time: list[date]
    temperature_2m_max: list[FiniteFloat | None]
    temperature_2m_min: list[FiniteFloat | None]
    weather_code: list[int | None]


class ForecastResponse(BaseModel):
    daily: DailySeries


class OpenMeteoForecastProvider:
    def __init__(self, base_url: str, *, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
        self._forecast_url = f"{base_url}/v1/forecast"
        self._timeout_seconds = timeout_seconds

    def fetch_forecast(self, city: City) -> list[DailyForecast]:
        response = httpx2.get(
            self._forecast_url,
            params={
                "latitude": city.lat,
                "longitude": city.lng,
                "daily": "temperature_2m_max,temperature_2m_min,weather_code",
                "timezone": city.timezone,
                "forecast_days": FORECAST_DAY_COUNT,
            },
            timeout=self._timeout_seconds,
        )
        response.raise_for_status()
        series = ForecastResponse.model_validate_json(response.content).daily
        days = zip(
            series.time,
            series.temperature_2m_max,
            series.temperature_2m_min,
            series.weather_code,
            strict=True,
        )
        return [
            DailyForecast(date=local_date, high_c=high_c, low_c=low_c, condition=CONDITIONS_BY_WMO_CODE[code])
            for local_date, high_c, low_c, code in days
            if high_c is not None and low_c is not None and code in CONDITIONS_BY_WMO_CODE
        ]
