"""Change events, collected during a transaction and published to Redis after its commit."""

import logging
from collections.abc import Iterable
from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from redis import Redis, RedisError
from sqlalchemy.orm import Session

from coincide.config import Settings

# "session" makes the API recheck the auth session of each WebSocket of the user.
Resource = Literal[
    "trips", "friends", "circles", "invites", "documents", "notifications", "profile", "weather", "session"
]

logger = logging.getLogger(__name__)


class ChangeEvent(BaseModel):
    resource: Resource
    user_ids: set[UUID]


def get_event_channel(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}events"


def emit_change(session: Session, *, resource: Resource, user_ids: Iterable[UUID]) -> None:
    """Make the connected devices of `user_ids` refetch `resource` once `session` commits."""
    session.info.setdefault("events", []).append(ChangeEvent(resource=resource, user_ids=set(user_ids)))


def publish_events(session: Session, *, redis: Redis, settings: Settings) -> None:
    """Publish at most once. Clients refetch every resource after a Redis outage."""
    events: list[ChangeEvent] = session.info.get("events", [])
    try:
        for event in events:
            redis.publish(get_event_channel(settings), event.model_dump_json())
    except RedisError as error:
        logger.warning("Publishing change events failed: %s", error)
