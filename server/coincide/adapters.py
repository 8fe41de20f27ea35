"""The external systems that an entry point injects into the API and the worker."""

from dataclasses import dataclass

from coincide.auth.google_identity import GoogleTokenVerifier
from coincide.documents.storage import FileStorage
from coincide.emails.sender import EmailSender
from coincide.notifications.push_sender import PushSender
from coincide.weather.forecast_provider import ForecastProvider


@dataclass(frozen=True, kw_only=True)
class Adapters:
    """An adapter is None when its optional setting is absent."""

    email_sender: EmailSender
    file_storage: FileStorage
    google_token_verifier: GoogleTokenVerifier | None
    push_sender: PushSender | None
    forecast_provider: ForecastProvider | None
