from dataclasses import dataclass
from datetime import date
from typing import Literal, Protocol

from coincide.cities.schemas import City

WeatherCondition = Literal["clear", "partly_cloudy", "cloudy", "fog", "rain", "snow", "thunderstorm"]


@dataclass(frozen=True, kw_only=True)
class DailyForecast:
    date: date
    high_c: float
    low_c: float
    condition: WeatherCondition


class ForecastProvider(Protocol):
    def fetch_forecast(self, city: City) -> list[DailyForecast]:
        """Return one forecast per local date, starting with the current date in `city`."""
