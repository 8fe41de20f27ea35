"""Settings read from the environment and from `.env` in the working directory."""

import sys
from typing import Annotated, TypeVar

from pydantic import AfterValidator, Field, IPvAnyNetwork, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError

BaseUrl = Annotated[str, Field(pattern=r"^https?://[^/]"), AfterValidator(lambda url: url.rstrip("/"))]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")


class Settings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "coincide:"
    secret_key: SecretStr = Field(min_length=32)
    storage_url: str
    public_url: BaseUrl
    cors_origins: list[str] = []
    trusted_proxies: list[IPvAnyNetwork] = []
    google_client_ids: list[str] = []
    push_gateway_url: BaseUrl | None = None
    forecast_api_url: BaseUrl | None = None
    app_bundle_id: str = "app.coincide"
    apple_team_id: str | None = None
    android_certificate_fingerprints: list[str] = []
    app_store_url: BaseUrl | None = None
    play_store_url: BaseUrl | None = None


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Return the settings, or exit with one line per missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        sys.exit("\n".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()))
    except SettingsError as error:
        sys.exit(f'{error}: expected a JSON array such as ["a", "b"]')
