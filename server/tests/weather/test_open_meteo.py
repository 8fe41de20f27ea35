import json
import socket
from datetime import date
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import parse_qsl, urlsplit

import httpx2
import pytest
from pydantic import ValidationError

from coincide.cities.catalog import get_city
from coincide.weather.forecast_provider import DailyForecast
from coincide.weather.open_meteo import OpenMeteoForecastProvider

LISBON = get_city("LIS")
DAILY_SERIES = {
    "time": ["2027-06-03", "2027-06-04"],
    "temperature_2m_max": [24.3, 19],
    "temperature_2m_min": [15.1, 0],
    "weather_code": [0, 81],
}


class ForecastHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_url = urlsplit(self.path)
        self.send_response(self.server.status_code)
        self.end_headers()
        self.wfile.write(json.dumps(self.server.response_body).encode())


@pytest.fixture
def server():
    with HTTPServer(("127.0.0.1", 0), ForecastHandler) as server:
        server.status_code = 200
        server.response_body = {"utc_offset_seconds": 3600, "daily": DAILY_SERIES}
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def provider(server):
    return OpenMeteoForecastProvider(f"http://127.0.0.1:{server.server_port}")


def test_request_names_position_timezone_and_daily_variables(server, provider):
    provider.fetch_forecast(LISBON)

    assert server.request_url.path == "/v1/forecast"
    assert dict(parse_qsl(server.request_url.query)) == {
        "latitude": str(LISBON.lat),
        "longitude": str(LISBON.lng),
        "daily": "temperature_2m_max,temperature_2m_min,weather_code",
        "timezone": "Europe/Lisbon",
        "forecast_days": "16",
    }


def test_daily_series_become_forecasts(provider):
    assert provider.fetch_forecast(LISBON) == [
        DailyForecast(date=date(2027, 6, 3), high_c=24.3, low_c=15.1, condition="clear"),
        DailyForecast(date=date(2027, 6, 4), high_c=19, low_c=0, condition="rain"),
    ]


@pytest.mark.parametrize(
    "overrides",
    [{"temperature_2m_max": [24.3, None]}, {"weather_code": [0, None]}, {"weather_code": [0, 42]}],
)
def test_day_with_missing_or_unknown_value_is_omitted(server, provider, overrides):
    server.response_body = {"daily": DAILY_SERIES | overrides}

    assert [day.date for day in provider.fetch_forecast(LISBON)] == [date(2027, 6, 3)]


def test_error_status_raises(server, provider):
    server.status_code = 400
    server.response_body = {"error": True, "reason": "Invalid timezone"}

    with pytest.raises(httpx2.HTTPStatusError):
        provider.fetch_forecast(LISBON)


def test_malformed_body_raises(server, provider):
    server.response_body = {"hourly": {}}

    with pytest.raises(ValidationError):
        provider.fetch_forecast(LISBON)


def test_unresponsive_server_times_out():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        provider = OpenMeteoForecastProvider(
            f"http://127.0.0.1:{listener.getsockname()[1]}", timeout_seconds=0.05
        )

        with pytest.raises(httpx2.TimeoutException):
            provider.fetch_forecast(LISBON)
