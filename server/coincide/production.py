"""The adapters of the production entry points."""

from coincide.adapters import Adapters
from coincide.auth.google_verifier import GoogleAuthTokenVerifier
from coincide.config import Settings, load_settings
from coincide.documents.storage import FileStorage
from coincide.emails.smtp import SmtpEmailSender, SmtpSettings
from coincide.notifications.gorush import GorushPushSender
from coincide.weather.open_meteo import OpenMeteoForecastProvider


def create_production_adapters(settings: Settings) -> Adapters:
    client_ids = settings.google_client_ids
    forecast_url = settings.forecast_api_url
    return Adapters(
        email_sender=SmtpEmailSender(load_settings(SmtpSettings)),
        file_storage=FileStorage(settings.storage_url),
        google_token_verifier=GoogleAuthTokenVerifier(client_ids) if client_ids else None,
        push_sender=GorushPushSender(settings) if settings.push_gateway_url else None,
        forecast_provider=OpenMeteoForecastProvider(forecast_url) if forecast_url else None,
    )
