"""The messages that one WebSocket has yet to send."""

import asyncio
from typing import Literal, NotRequired, TypedDict

from coincide.auth.sessions import Principal
from coincide.realtime.events import Resource

PING_INTERVAL_SECONDS = 25


class ServerMessage(TypedDict):
    """After "ready" the client refetches every resource, and after "change" only `resource`."""

    type: Literal["ready", "change", "ping"]
    resource: NotRequired[Resource]


class Subscriber:
    """Equal pending messages are merged, so a client that stops reading uses bounded memory."""

    def __init__(self, principal: Principal) -> None:
        self.principal = principal
        self._pending_messages: list[ServerMessage] = []
        self._is_revoked = False
        self._has_update = asyncio.Event()

    def enqueue_message(self, message: ServerMessage) -> None:
        if message not in self._pending_messages:
            self._pending_messages.append(message)
            self._has_update.set()

    def mark_revoked(self) -> None:
        self._is_revoked = True
        self._has_update.set()

    async def get_next_message(self) -> ServerMessage | None:
        """Return the next message, a ping after PING_INTERVAL_SECONDS without one, or None once revoked."""
        if not (self._pending_messages or self._is_revoked):
            self._has_update.clear()
            try:
                async with asyncio.timeout(PING_INTERVAL_SECONDS):
                    await self._has_update.wait()
            except TimeoutError:
                return {"type": "ping"}
        return None if self._is_revoked else self._pending_messages.pop(0)
