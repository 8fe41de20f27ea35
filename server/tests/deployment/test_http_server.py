from ipaddress import ip_network

import pytest
from websockets.exceptions import ConnectionClosedError
from websockets.sync.client import connect

from coincide.http_server import MAX_WEBSOCKET_MESSAGE_BYTES
from coincide.invites.rate_limits import WAITLIST_REQUESTS_PER_IP
from dev.processes import HOST, TIMEOUT_SECONDS, run_api
from tests.auth.helpers import EMAIL
from tests.services.deployment import create_http_client


def join_waitlist(client, forwarded_for):
    return client.post("/waitlist", json={"email": EMAIL}, headers={"X-Forwarded-For": forwarded_for})


def exhaust_waitlist_limit(client, forwarded_for):
    for _ in range(WAITLIST_REQUESTS_PER_IP.amount):
        join_waitlist(client, forwarded_for).raise_for_status()


def test_forwarded_address_is_ignored_by_default(deployment):
    exhaust_waitlist_limit(deployment.client, "127.0.1.1")

    assert join_waitlist(deployment.client, "127.0.1.2").status_code == 429


def test_limit_applies_to_address_that_trusted_proxy_appended(deployment):
    settings = deployment.settings.model_copy(update={"trusted_proxies": [ip_network(HOST)]})
    with (
        run_api(settings, deployment.launch_options, worker_count=2) as api,
        create_http_client(api.url) as proxy,
    ):
        exhaust_waitlist_limit(proxy, "127.0.1.1")

        assert join_waitlist(proxy, "127.0.1.2, 127.0.1.1").status_code == 429
        assert join_waitlist(proxy, "127.0.1.1, 127.0.1.2").status_code == 204


def test_oversized_websocket_message_closes_socket(deployment):
    with connect(deployment.websocket_url, proxy=None) as socket:
        socket.send("x" * (MAX_WEBSOCKET_MESSAGE_BYTES + 1))

        with pytest.raises(ConnectionClosedError, match="1009"):
            socket.recv(TIMEOUT_SECONDS)
