from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True, kw_only=True)
class Email:
    recipient: str
    subject: str
    text: str
    html: str


class EmailSender(Protocol):
    def send_email(self, email: Email) -> None:
        """Deliver `email`, or raise ServiceUnavailableError."""
