"""Settings for tests and benchmarks, which share the development servers but none of their data."""

import os
import secrets
from pathlib import Path
from urllib.parse import urlsplit

from dotenv import dotenv_values
from pydantic import SecretStr

from coincide.config import Settings
from dev.databases import replace_database_name

SERVER_DIRECTORY = Path(__file__).parents[1]
ISOLATED_REDIS_INDEX = 1


def read_development_setting(name: str) -> str:
    file_values = dotenv_values(SERVER_DIRECTORY / ".env.example") | dotenv_values(SERVER_DIRECTORY / ".env")
    return os.environ.get(name) or file_values[name] or ""


def create_isolated_settings(*, name: str, public_url: str, storage_directory: Path) -> Settings:
    """Return settings whose database name and Redis key prefix are `name`."""
    redis_url = urlsplit(read_development_setting("REDIS_URL"))._replace(path=f"/{ISOLATED_REDIS_INDEX}")
    return Settings(
        _env_file=None,
        database_url=replace_database_name(read_development_setting("DATABASE_URL"), name),
        redis_url=redis_url.geturl(),
        redis_key_prefix=f"{name}:",
        secret_key=SecretStr(secrets.token_hex(32)),
        public_url=public_url,
        storage_url=str(storage_directory),
    )


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the environment variables that give a child process the same settings."""
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "STORAGE_URL": settings.storage_url,
        "PUBLIC_URL": settings.public_url,
    }
