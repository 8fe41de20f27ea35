"""Delivers the events of one Redis subscription to the WebSockets of this API process."""

import asyncio
import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from redis.asyncio import Redis
from sqlalchemy import select

from coincide.auth.models import AuthSession
from coincide.auth.sessions import Principal
from coincide.context import AppContext
from coincide.outbox.broker import REDIS_TIMEOUT_SECONDS
from coincide.realtime.events import ChangeEvent, get_event_channel
from coincide.realtime.subscriber import Subscriber

RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class EventDispatcher:
    def __init__(self, context: AppContext) -> None:
        # Set once the first attempt to subscribe has succeeded or failed.
        self.has_started = asyncio.Event()
        self._context = context
        self._subscribers_by_user_id: dict[UUID, set[Subscriber]] = {}

    @contextmanager
    def register_subscriber(self, principal: Principal) -> Iterator[Subscriber]:
        subscriber = Subscriber(principal)
        user_subscribers = self._subscribers_by_user_id.setdefault(principal.user_id, set())
        user_subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            user_subscribers.remove(subscriber)
            if not user_subscribers:
                del self._subscribers_by_user_id[principal.user_id]

    async def maintain_subscription(self) -> None:
        """Dispatch events until cancelled, and subscribe again after any failure."""
        while True:
            try:
                await self._consume_events()
            except Exception as error:
                logger.warning("The event subscription failed: %r", error)
            self.has_started.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def synchronize_subscribers(self, subscribers: list[Subscriber]) -> None:
        """Compensate for missed events: close the revoked sockets and make the others refetch."""
        await self._recheck_sessions(subscribers)
        for subscriber in subscribers:
            subscriber.enqueue_message({"type": "ready"})

    async def _consume_events(self) -> None:
        settings = self._context.settings
        # TCP keepalive detects a Redis host that becomes unreachable without closing the connection.
        redis = Redis.from_url(
            settings.redis_url, socket_connect_timeout=REDIS_TIMEOUT_SECONDS, socket_keepalive=True
        )
        async with redis, redis.pubsub() as pubsub:
            await pubsub.subscribe(get_event_channel(settings))
            async for message in pubsub.listen():
                if message["type"] == "subscribe":
                    await self.synchronize_subscribers(self._list_subscribers(self._subscribers_by_user_id))
                    self.has_started.set()
                elif message["type"] == "message":
                    await self._dispatch_event(ChangeEvent.model_validate_json(message["data"]))

    async def _dispatch_event(self, event: ChangeEvent) -> None:
        subscribers = self._list_subscribers(event.user_ids)
        if event.resource == "session":
            await self._recheck_sessions(subscribers)
            return
        for subscriber in subscribers:
            subscriber.enqueue_message({"type": "change", "resource": event.resource})

    async def _recheck_sessions(self, subscribers: list[Subscriber]) -> None:
        if not subscribers:
            return
        auth_session_ids = {subscriber.principal.auth_session_id for subscriber in subscribers}
        existing_ids = await run_in_threadpool(self._filter_existing_session_ids, auth_session_ids)
        for subscriber in subscribers:
            if subscriber.principal.auth_session_id not in existing_ids:
                subscriber.mark_revoked()

    def _filter_existing_session_ids(self, auth_session_ids: set[UUID]) -> set[UUID]:
        with self._context.open_read_session() as session:
            return set(session.scalars(select(AuthSession.id).where(AuthSession.id.in_(auth_session_ids))))

    def _list_subscribers(self, user_ids: Iterable[UUID]) -> list[Subscriber]:
        return [
            subscriber for user_id in user_ids for subscriber in self._subscribers_by_user_id.get(user_id, ())
        ]
