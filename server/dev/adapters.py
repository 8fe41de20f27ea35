from coincide.adapters import Adapters
from coincide.config import Settings
from coincide.documents.storage import FileStorage
from dev.fake_email_sender import FakeEmailSender
from dev.fake_forecast_provider import FakeForecastProvider
from dev.fake_google_verifier import FakeGoogleTokenVerifier
from dev.fake_push_sender import FakePushSender
from dev.message_log import MessageLog


def create_dev_adapters(settings: Settings, message_log: MessageLog) -> Adapters:
    return Adapters(
        email_sender=FakeEmailSender(message_log),
        file_storage=FileStorage(settings.storage_url),
        google_token_verifier=FakeGoogleTokenVerifier(),
        push_sender=FakePushSender(message_log),
        forecast_provider=FakeForecastProvider(),
    )
