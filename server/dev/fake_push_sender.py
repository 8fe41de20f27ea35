from collections.abc import Mapping
from uuid import UUID

from dev.message_log import Message, MessageLog


class FakePushSender:
    def __init__(self, message_log: MessageLog) -> None:
        self._message_log = message_log

    def send(self, user_id: UUID, title: str, body: str, data: Mapping[str, str]) -> None:
        self._message_log.add_message(f"pushes:{user_id}", {"title": title, "body": body, "data": dict(data)})

    def list_pushes(self, user_id: UUID) -> list[Message]:
        return self._message_log.list_messages(f"pushes:{user_id}")
