from collections.abc import Mapping
from uuid import UUID

from dev.message_log import Message, MessageLog


class FakePushSender:
    def __init__(self, message_log: MessageLog) -> None:
        self._message_log = message_log

    def send(self, user_id: UUID, title: str, body: str, data: Mapping[str, str]) -> None:
        push: Message = {"title": title, "body": body, "data": dict(data)}
        scheduled_failures = self._message_log.list_messages(f"scheduled_push_failures:{user_id}")
        if len(scheduled_failures) > len(self.list_failed_pushes(user_id)):
            self._message_log.add_message(f"failed_pushes:{user_id}", push)
            raise ConnectionError(f"Scheduled push failure for user_id={user_id}")
        self._message_log.add_message(f"pushes:{user_id}", push)

    def schedule_failure(self, user_id: UUID) -> None:
        """Make one more send to `user_id` raise, in every process that shares the message log."""
        self._message_log.add_message(f"scheduled_push_failures:{user_id}", {})

    def list_pushes(self, user_id: UUID) -> list[Message]:
        return self._message_log.list_messages(f"pushes:{user_id}")

    def list_failed_pushes(self, user_id: UUID) -> list[Message]:
        return self._message_log.list_messages(f"failed_pushes:{user_id}")
