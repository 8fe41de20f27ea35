from datetime import date, timedelta
from random import Random

from coincide.cities.catalog import get_local_date
from coincide.cities.schemas import City
from coincide.weather.climate import load_climate_normals
from coincide.weather.forecast_provider import DailyForecast, WeatherCondition

FORECAST_DAY_COUNT = 16
CONDITIONS: list[WeatherCondition] = ["clear", "partly_cloudy", "cloudy", "rain"]


class FakeForecastProvider:
    """Returns sample values near the seasonal mean that are stable per city and date."""

    def fetch_forecast(self, city: City) -> list[DailyForecast]:
        today = get_local_date(city)
        return [
            create_sample_forecast(city, today + timedelta(offset)) for offset in range(FORECAST_DAY_COUNT)
        ]


def create_sample_forecast(city: City, forecast_date: date) -> DailyForecast:
    random = Random(f"{city.id}:{forecast_date}")
    mean_c = load_climate_normals()[city.id].means_c[forecast_date.month - 1]
    high_c = round(mean_c) + random.randint(2, 6)
    return DailyForecast(
        date=forecast_date, high_c=high_c, low_c=high_c - 8, condition=random.choice(CONDITIONS)
    )
