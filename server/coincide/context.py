"""The per-process resources that routers and job handlers share."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy.orm import Session, sessionmaker

from coincide.adapters import Adapters
from coincide.config import Settings
from coincide.database import create_database_engine
from coincide.outbox.broker import REDIS_TIMEOUT_SECONDS, create_celery, dispatch_jobs
from coincide.outbox.service import get_enqueued_job_ids
from coincide.realtime.events import publish_events


class AppContext:
    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = create_database_engine(settings.database_url)
        self.celery = create_celery(settings)
        self.redis = Redis.from_url(
            settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=1),
        )
        self.autocommit_engine = create_database_engine(settings.database_url, is_autocommit=True)
        self._session_factory = sessionmaker(self.engine, expire_on_commit=False)

    def open_read_session(self) -> Session:
        """Return a session that commits each statement by itself, which saves BEGIN and COMMIT.

        Under READ COMMITTED a transaction gives reads no further guarantee. Locks, events and outbox
        jobs need `begin_transaction`.
        """
        return Session(self.autocommit_engine)

    @contextmanager
    def begin_transaction(self) -> Iterator[Session]:
        """Commit on exit, then publish the transaction's events and dispatch its outbox jobs."""
        with self._session_factory.begin() as session:
            yield session
        publish_events(session, redis=self.redis, settings=self.settings)
        dispatch_jobs(self.celery, get_enqueued_job_ids(session))

    def close(self) -> None:
        self.engine.dispose()
        self.autocommit_engine.dispose()
        self.celery.close()
        self.redis.close()


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
