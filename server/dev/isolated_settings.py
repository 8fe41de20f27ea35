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
    # Settings() would read the optional fields from the developer's environment and `.env` file.
    return Settings.model_construct(
        database_url=replace_database_name(read_development_setting("DATABASE_URL"), name),
        redis_url=redis_url.geturl(),
        redis_key_prefix=f"{name}:",
        secret_key=SecretStr(secrets.token_hex(32)),
        public_url=public_url,
        storage_url=str(storage_directory),
    )
