"""The message stores of the fake e-mail and push senders."""

import json
from collections import defaultdict
from typing import Protocol

from redis import Redis

from coincide.config import Settings

Message = dict[str, object]
MESSAGE_TTL_SECONDS = 24 * 60 * 60


class MessageLog(Protocol):
    def add_message(self, key: str, message: Message) -> None: ...

    def list_messages(self, key: str) -> list[Message]:
        """Return the messages under `key`, newest first."""


class MemoryMessageLog:
    def __init__(self) -> None:
        self._messages: defaultdict[str, list[Message]] = defaultdict(list)

    def add_message(self, key: str, message: Message) -> None:
        self._messages[key].insert(0, message)

    def list_messages(self, key: str) -> list[Message]:
        return list(self._messages[key])


class RedisMessageLog:
    """Shares messages between the API and worker processes."""

    def __init__(self, settings: Settings) -> None:
        self._redis = Redis.from_url(settings.redis_url)
        self._key_prefix = f"{settings.redis_key_prefix}dev:"

    def add_message(self, key: str, message: Message) -> None:
        self._redis.lpush(self._key_prefix + key, json.dumps(message))
        self._redis.expire(self._key_prefix + key, MESSAGE_TTL_SECONDS)

    def list_messages(self, key: str) -> list[Message]:
        return [json.loads(item) for item in self._redis.lrange(self._key_prefix + key, 0, -1)]
