import datetime

from coincide.schemas import Schema
from coincide.weather.forecast_provider import WeatherCondition


class ForecastDay(Schema):
    date: datetime.date
    high_c: float
    low_c: float
    condition: WeatherCondition


class SeasonalWeather(Schema):
    """Long-term averages of `month` (1 to 12). `monthly_means_c` runs from January to December."""

    month: int
    mean_c: float
    precipitation_mm: int
    monthly_means_c: list[float]


class Weather(Schema):
    forecast: list[ForecastDay]
    is_beyond_forecast_range: bool
    seasonal: SeasonalWeather | None
