"""Fixed-window rate limits, counted in Redis so that all API processes share them."""

import logging
import math
import time

from limits import RateLimitItem
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from coincide.context import AppContext
from coincide.errors import RateLimitError, ServiceUnavailableError

logger = logging.getLogger(__name__)


def enforce_rate_limit(
    context: AppContext, *, name: str, limit: RateLimitItem, subject: str, fail_open: bool, cost: int = 1
) -> None:
    """Add `cost` to the counter `name` of `subject`, or raise RateLimitError if that exceeds `limit`.

    While Redis is down, the call succeeds if `fail_open` is true and raises a 503 otherwise.
    """
    storage = RedisStorage(
        context.settings.redis_url,
        connection_pool=context.redis.connection_pool,
        key_prefix=f"{context.settings.redis_key_prefix}rate_limits",
    )
    limiter = FixedWindowRateLimiter(storage)
    try:
        # hit() counts even when it refuses, so test() keeps a refused cost from consuming the quota.
        if limiter.test(limit, name, subject, cost=cost) and limiter.hit(limit, name, subject, cost=cost):
            return
        reset_time = limiter.get_window_stats(limit, name, subject).reset_time
    except RedisError as error:
        logger.warning("Checking the rate limit failed: name=%s: %s", name, error)
        if fail_open:
            return
        raise ServiceUnavailableError("service_unavailable", "Redis is unavailable") from error
    raise RateLimitError(
        "rate_limited",
        f"The limit for {name} is {limit}",
        retry_after_seconds=max(1, math.ceil(reset_time - time.time())),
    )
