from time import sleep

import pytest
from sqlalchemy import func, select

from coincide import connection_ping
from coincide.database import create_database_engine


@pytest.fixture
def pinging_engine(settings):
    engine = create_database_engine(settings.database_url)
    yield engine
    engine.dispose()


def get_backend_pid(engine):
    with engine.connect() as connection:
        return connection.scalar(select(func.pg_backend_pid()))


def test_connection_closed_while_idle_is_replaced(pinging_engine, context):
    closed_pid = get_backend_pid(pinging_engine)
    with context.engine.connect() as connection:
        connection.execute(select(func.pg_terminate_backend(closed_pid, 5000)))
    sleep(connection_ping.MAX_UNCHECKED_IDLE_SECONDS)

    assert get_backend_pid(pinging_engine) != closed_pid


def test_open_idle_connection_is_reused(pinging_engine):
    first_pid = get_backend_pid(pinging_engine)
    sleep(connection_ping.MAX_UNCHECKED_IDLE_SECONDS)

    assert get_backend_pid(pinging_engine) == first_pid
