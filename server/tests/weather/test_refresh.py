from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from unittest.mock import DEFAULT

import pytest
from sqlalchemy import delete, select

from coincide.outbox.models import OutboxJob
from coincide.realtime.events import ChangeEvent, get_event_channel
from coincide.users.models import User
from coincide.weather.models import ForecastRequest, WeatherSnapshot
from coincide.weather.tasks import delete_expired_snapshots
from dev.outbox_state import count_jobs
from tests.database import backdate_column

TIMEOUT_SECONDS = 10


def test_request_never_calls_provider(request_weather, fetch_forecast):
    assert request_weather().json()["forecast"] == []
    fetch_forecast.assert_not_called()


@pytest.mark.parametrize(
    ("age_minutes", "expected_day_count", "expected_job_count"), [(179, 4, 0), (181, 0, 1)]
)
def test_cache_lasts_three_hours(
    context, request_weather, run_jobs, age_minutes, expected_day_count, expected_job_count
):
    request_weather()
    run_jobs()
    backdate_column(context, WeatherSnapshot.fetched_at, minutes=age_minutes)

    assert len(request_weather().json()["forecast"]) == expected_day_count
    assert count_jobs(context) == expected_job_count


def test_refresh_replaces_expired_snapshots(context, request_weather, run_jobs):
    request_weather()
    run_jobs()
    backdate_column(context, WeatherSnapshot.fetched_at, hours=4)

    request_weather()
    run_jobs()

    assert len(request_weather().json()["forecast"]) == 4


def test_concurrent_requests_enqueue_one_job(context, factory, request_weather):
    callers = [factory.create_user() for _ in range(6)]

    with ThreadPoolExecutor(len(callers)) as executor:
        list(executor.map(lambda caller: request_weather(caller=caller), callers))

    assert count_jobs(context) == 1


def test_request_concurrent_with_account_deletion_is_not_found(context, user, request_weather, monkeypatch):
    def delete_user_and_miss_cache(_session, city_id):
        with context.begin_transaction() as session:
            session.execute(delete(User).filter_by(id=user.id))
        return []

    monkeypatch.setattr("coincide.weather.service.list_fresh_snapshots", delete_user_and_miss_cache)

    assert request_weather().status_code == 404


def test_refresh_notifies_every_requester(context, factory, user, request_weather, run_jobs):
    other_user = factory.create_user()
    request_weather(caller=user)
    request_weather(caller=other_user)

    with context.redis.pubsub() as subscription:
        subscription.subscribe(get_event_channel(context.settings))
        assert subscription.get_message(timeout=TIMEOUT_SECONDS)["type"] == "subscribe"
        run_jobs()
        event = ChangeEvent.model_validate_json(subscription.get_message(timeout=TIMEOUT_SECONDS)["data"])

    assert event == ChangeEvent(resource="weather", user_ids={user.id, other_user.id})


def test_request_completes_during_provider_call(request_weather, run_jobs, fetch_forecast):
    status_codes = []
    request_weather()

    with ThreadPoolExecutor(1) as executor:

        def request_during_fetch(city):
            status_codes.append(executor.submit(request_weather).result(TIMEOUT_SECONDS).status_code)
            return DEFAULT

        fetch_forecast.side_effect = request_during_fetch
        run_jobs()

    assert status_codes == [200]


@pytest.mark.parametrize("failure", [TimeoutError, lambda city: []], ids=["error", "empty forecast"])
def test_failing_provider_leaves_seasonal_values_and_one_job(
    context, request_weather, run_jobs, fetch_forecast, failure
):
    fetch_forecast.side_effect = failure
    request_weather()
    run_jobs()

    weather = request_weather().json()

    assert weather["forecast"] == []
    assert weather["seasonal"] is not None
    assert count_jobs(context) == 1


def test_retry_stores_forecast_after_provider_recovers(context, request_weather, run_jobs, fetch_forecast):
    fetch_forecast.side_effect = [TimeoutError, DEFAULT]
    request_weather()
    run_jobs()

    backdate_column(context, OutboxJob.run_after, minutes=1)
    run_jobs()

    assert len(request_weather().json()["forecast"]) == 4


def test_job_is_dropped_once_its_requests_expire(context, request_weather, run_jobs, fetch_forecast):
    request_weather()
    backdate_column(context, ForecastRequest.requested_at, minutes=31)

    run_jobs()

    fetch_forecast.assert_not_called()
    assert count_jobs(context) == 0


def test_absent_provider_leaves_seasonal_values_and_no_job(context, request_weather):
    context.adapters = replace(context.adapters, forecast_provider=None)

    assert request_weather().json()["seasonal"] is not None
    assert count_jobs(context) == 0


def test_cleanup_deletes_only_expired_snapshots(context, request_weather, run_jobs):
    request_weather(city_id="LIS")
    run_jobs()
    backdate_column(context, WeatherSnapshot.fetched_at, hours=4)
    request_weather(city_id="PAR")
    run_jobs()

    delete_expired_snapshots(context)

    with context.begin_transaction() as session:
        assert set(session.scalars(select(WeatherSnapshot.city_id))) == {"PAR"}
