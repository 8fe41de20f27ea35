"""A replacement for `pool_pre_ping`, whose round trip on every checkout costs a tenth of a short request."""

from time import monotonic

import psycopg
from sqlalchemy import Engine, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.pool import ConnectionPoolEntry

# Shorter than a restart of PostgreSQL, so that the first request after one always pings.
MAX_UNCHECKED_IDLE_SECONDS = 0.05


def ping_idle_connections(engine: Engine) -> None:
    """Make the pool replace a connection that closed while it was idle."""

    @event.listens_for(engine, "checkin")
    def record_checkin_time(_connection: DBAPIConnection | None, entry: ConnectionPoolEntry) -> None:
        entry.info["checkin_time"] = monotonic()

    @event.listens_for(engine, "checkout")
    def ping_if_idle(connection: DBAPIConnection, entry: ConnectionPoolEntry, _proxy: object) -> None:
        checkin_time = entry.info.get("checkin_time")
        if checkin_time is None or monotonic() - checkin_time < MAX_UNCHECKED_IDLE_SECONDS:
            return
        try:
            engine.dialect.do_ping(connection)
        except psycopg.OperationalError as error:
            raise DisconnectionError("The idle connection is closed") from error
