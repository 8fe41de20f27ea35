from dataclasses import replace
from datetime import timedelta
from unittest.mock import Mock

import pytest

from coincide.cities.catalog import get_city, get_local_date


@pytest.fixture
def adapters(adapters):
    return replace(adapters, forecast_provider=Mock(wraps=adapters.forecast_provider))


@pytest.fixture
def fetch_forecast(adapters):
    return adapters.forecast_provider.fetch_forecast


@pytest.fixture
def user(factory):
    return factory.create_user()


@pytest.fixture
def request_weather(client, factory, user):
    """Return a function that calls GET /weather with dates as day offsets from the city's current date."""

    def send_request(*, arrival_offset=0, end_offset=None, city_id="LIS", caller=user):
        today = get_local_date(get_city(city_id))
        params = {"cityId": city_id, "date": str(today + timedelta(arrival_offset))}
        if end_offset is not None:
            params["endDate"] = str(today + timedelta(end_offset))
        return client.get("/weather", params=params, headers=factory.create_auth_headers(caller))

    return send_request
