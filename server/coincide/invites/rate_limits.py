"""Per-IP limits of the public routes. They fail open, so people can join while Redis is down."""

from limits import RateLimitItemPerHour

from coincide.auth.client_ip import ClientIp
from coincide.context import Context
from coincide.rate_limits import enforce_rate_limit

LOOKUPS_PER_IP = RateLimitItemPerHour(600)
WAITLIST_REQUESTS_PER_IP = RateLimitItemPerHour(60)


def limit_invite_lookups(context: Context, client_ip: ClientIp) -> None:
    enforce_rate_limit(
        context, name="invite_lookups", limit=LOOKUPS_PER_IP, subject=client_ip, fail_open=True
    )


def limit_waitlist_requests(context: Context, client_ip: ClientIp) -> None:
    enforce_rate_limit(
        context, name="waitlist_requests", limit=WAITLIST_REQUESTS_PER_IP, subject=client_ip, fail_open=True
    )
