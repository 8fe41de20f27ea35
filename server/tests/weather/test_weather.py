from datetime import date, datetime
from zoneinfo import ZoneInfo

import pytest

from coincide.outbox.runner import list_due_job_ids


def list_day_offsets(response):
    today = datetime.now(ZoneInfo("Europe/Lisbon")).date()
    return [(date.fromisoformat(day["date"]) - today).days for day in response.json()["forecast"]]


@pytest.mark.parametrize(
    ("arrival_offset", "end_offset", "expected_offsets"),
    [
        pytest.param(2, None, [2, 3, 4, 5], id="four days from arrival"),
        pytest.param(-5, 20, [0, 1, 2, 3], id="ongoing trip starts today"),
        pytest.param(2, 3, [2, 3], id="stops at end date"),
        pytest.param(-3, 0, [0], id="last day of trip"),
        pytest.param(-3, -1, [], id="finished trip"),
        pytest.param(10, None, [10, 11, 12, 13], id="arrival in 10 days"),
        pytest.param(11, None, [], id="arrival in 11 days"),
    ],
)
def test_forecast_covers_remaining_trip_days(
    request_weather, run_jobs, arrival_offset, end_offset, expected_offsets
):
    request_weather()
    run_jobs()

    response = request_weather(arrival_offset=arrival_offset, end_offset=end_offset)

    assert list_day_offsets(response) == expected_offsets


# Kiritimati and Pago Pago are 25 hours apart, so at least one always differs from the server's date.
@pytest.mark.parametrize("city_id", ["CXI", "PPG"])
@pytest.mark.parametrize(("arrival_offset", "expected"), [(10, False), (11, True)])
def test_forecast_range_uses_date_at_destination(request_weather, city_id, arrival_offset, expected):
    response = request_weather(city_id=city_id, arrival_offset=arrival_offset)

    assert response.json()["isBeyondForecastRange"] is expected


@pytest.mark.parametrize(("arrival_offset", "end_offset"), [(11, 12), (-3, -1)])
def test_trip_outside_forecast_range_enqueues_no_refresh(
    context, request_weather, arrival_offset, end_offset
):
    request_weather(arrival_offset=arrival_offset, end_offset=end_offset)

    assert list_due_job_ids(context) == []


def test_seasonal_values_describe_arrival_month(client, factory, user):
    response = client.get("/weather?cityId=LIS&date=2099-07-14", headers=factory.create_auth_headers(user))

    seasonal = response.json()["seasonal"]
    assert seasonal["month"] == 7
    assert seasonal["meanC"] == seasonal["monthlyMeansC"][6] == pytest.approx(22, abs=2)
    assert seasonal["precipitationMm"] < 10


def test_unknown_city_is_refused(client, factory, user):
    response = client.get("/weather?cityId=%00&date=2099-07-14", headers=factory.create_auth_headers(user))

    assert (response.status_code, response.json()["code"]) == (422, "city_unknown")


def test_end_date_before_arrival_is_refused(request_weather):
    response = request_weather(arrival_offset=3, end_offset=2)

    assert (response.status_code, response.json()["code"]) == (422, "end_before_start")


def test_weather_requires_token(client):
    assert client.get("/weather?cityId=LIS&date=2099-07-14").status_code == 401
