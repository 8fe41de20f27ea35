"""Each socket is held by a uvicorn subprocess, and each write is handled by the API in the test process."""

import json
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosedError
from websockets.sync.client import connect

from dev.processes import TIMEOUT_SECONDS, reserve_port, run_api, run_redis
from tests.api_user import create_api_friends


def receive_message(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))


@contextmanager
def connect_user(api, user):
    with connect(f"{api.url.replace('http', 'ws')}/ws", proxy=None) as socket:
        socket.send(json.dumps({"token": user.token}))
        assert receive_message(socket) == {"type": "ready"}
        yield socket


@pytest.fixture(scope="module")
def second_api(session_settings):
    with run_api(session_settings) as api:
        yield api


def test_event_reaches_socket_of_other_process(client, factory, second_api):
    ana, ben = create_api_friends(client, factory)
    with connect_user(second_api, ana) as socket:
        ben.create_trip()

        assert receive_message(socket) == {"type": "change", "resource": "trips"}


def test_sign_out_closes_socket_of_other_process(client, factory, second_api):
    ana, _ben = create_api_friends(client, factory)
    with connect_user(second_api, ana) as socket:
        ana.send_request("DELETE", "/auth/session")

        with pytest.raises(ConnectionClosedError, match="4401"):
            receive_message(socket)


def test_redis_restart_resynchronizes_every_socket(client, factory, settings):
    ana, ben = create_api_friends(client, factory)
    redis_port = reserve_port()
    with (
        run_redis(redis_port) as redis,
        run_api(settings.model_copy(update={"redis_url": redis.url})) as api,
        connect_user(api, ana) as valid_socket,
        connect_user(api, ben) as revoked_socket,
    ):
        redis.process.kill()
        redis.process.wait()
        ben.send_request("DELETE", "/auth/session")

        with run_redis(redis_port):
            assert receive_message(valid_socket) == {"type": "ready"}
            with pytest.raises(ConnectionClosedError, match="4401"):
                receive_message(revoked_socket)
