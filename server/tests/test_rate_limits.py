from functools import partial
from unittest.mock import Mock

import pytest
import redis
from limits import RateLimitItemPerHour

from coincide.errors import RateLimitError, ServiceUnavailableError
from coincide.rate_limits import enforce_rate_limit


@pytest.fixture
def enforce_limit(context):
    limit = RateLimitItemPerHour(10)
    return partial(enforce_rate_limit, context, name="lookups", limit=limit, subject="ana", fail_open=False)


@pytest.fixture
def redis_outage(context, monkeypatch):
    monkeypatch.setattr(
        context.redis.connection_pool, "get_connection", Mock(side_effect=redis.ConnectionError)
    )


def test_refusal_names_limit_and_retry_delay(enforce_limit):
    enforce_limit(cost=10)

    with pytest.raises(RateLimitError, match="10 per 1 hour") as error:
        enforce_limit()

    assert 1 < int(error.value.headers["Retry-After"]) <= 3600


def test_refused_cost_is_not_counted(enforce_limit):
    enforce_limit(cost=6)
    with pytest.raises(RateLimitError):
        enforce_limit(cost=5)

    assert enforce_limit(cost=4) is None


@pytest.mark.parametrize("overrides", [{"subject": "ben"}, {"name": "uploads"}])
def test_counters_are_independent(enforce_limit, overrides):
    enforce_limit(cost=10)

    assert enforce_limit(**overrides) is None


def test_counter_is_stored_under_key_prefix(context, enforce_limit):
    enforce_limit()

    assert len(context.redis.keys(f"{context.settings.redis_key_prefix}rate_limits:*")) == 1


@pytest.mark.usefixtures("redis_outage")
def test_fail_open_limit_allows_call_during_redis_outage(enforce_limit):
    assert enforce_limit(fail_open=True) is None


@pytest.mark.usefixtures("redis_outage")
def test_fail_closed_limit_refuses_call_during_redis_outage(enforce_limit):
    with pytest.raises(ServiceUnavailableError):
        enforce_limit()
