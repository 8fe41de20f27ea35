"""The production EmailSender."""

import logging
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Literal

import aiosmtplib
from pydantic import EmailStr, Field, SecretStr

from coincide.config import EnvironmentSettings
from coincide.emails.sender import Email
from coincide.errors import ServiceUnavailableError

SENDER_NAME = "Coincide"
SMTP_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    # None selects the standard port of smtp_security: 587, 465 or 25.
    smtp_port: int | None = Field(default=None, ge=1, le=65535)
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    email_from: EmailStr


class SmtpEmailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_email(self, email: Email) -> None:
        try:
            aiosmtplib.send_sync(
                build_message(email, sender=self._settings.email_from),
                recipients=[email.recipient],
                hostname=self._settings.smtp_host,
                port=self._settings.smtp_port,
                username=self._settings.smtp_username,
                password=self._settings.smtp_password.get_secret_value(),
                use_tls=self._settings.smtp_security == "tls",
                start_tls=self._settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # An SMTP reply can quote the recipient, so neither its text nor its traceback is logged.
            logger.error("Sending an e-mail failed: %s", type(error).__name__)
            raise ServiceUnavailableError(
                "email_unavailable", "The SMTP server did not accept the message"
            ) from None


def build_message(email: Email, *, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = formataddr((SENDER_NAME, sender))
    message["To"] = email.recipient
    message["Subject"] = email.subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(email.text)
    message.add_alternative(email.html, subtype="html")
    return message
