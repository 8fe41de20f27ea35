from collections.abc import Mapping
from typing import Protocol
from uuid import UUID


class PushSender(Protocol):
    def send(self, user_id: UUID, title: str, body: str, data: Mapping[str, str]) -> None:
        """Push to every device of `user_id`. An exception makes the outbox retry the job."""
