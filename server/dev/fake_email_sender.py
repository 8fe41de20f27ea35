from coincide.emails.sender import Email
from dev.message_log import Message, MessageLog


class FakeEmailSender:
    """Prints each e-mail's subject, which holds the sign-in code, and records the e-mail."""

    def __init__(self, message_log: MessageLog) -> None:
        self._message_log = message_log

    def send_email(self, email: Email) -> None:
        print(f"E-mail to {email.recipient}: {email.subject}", flush=True)
        self._message_log.add_message(
            f"emails:{email.recipient}", {"subject": email.subject, "text": email.text}
        )

    def list_emails(self, recipient: str) -> list[Message]:
        return self._message_log.list_messages(f"emails:{recipient}")
