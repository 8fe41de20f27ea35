"""Check PostgreSQL and Redis, then create, migrate and seed the development database."""

import sys
from urllib.parse import urlsplit

import psycopg
from redis import Redis, RedisError

from coincide.config import Settings, load_settings
from coincide.context import AppContext
from coincide.migrations.runner import migrate_database
from dev.adapters import create_dev_adapters
from dev.databases import create_database_if_missing
from dev.message_log import RedisMessageLog
from dev.seed import seed_database


def format_connection_error(service_name: str, setting_name: str, url: str, error: Exception) -> str:
    credentials = urlsplit(url).netloc.rpartition("@")[0]
    address = url.replace(f"{credentials}@", "", 1)
    reason = str(error).splitlines()[0]
    return f"Cannot reach {service_name} at {setting_name}={address} (set it in server/.env): {reason}"


def prepare_services(settings: Settings) -> None:
    try:
        create_database_if_missing(settings.database_url)
    except psycopg.Error as error:
        sys.exit(format_connection_error("PostgreSQL", "DATABASE_URL", settings.database_url, error))
    try:
        Redis.from_url(settings.redis_url, socket_connect_timeout=3).ping()
    except RedisError as error:
        sys.exit(format_connection_error("Redis", "REDIS_URL", settings.redis_url, error))
    migrate_database(settings.database_url)
    context = AppContext(settings, create_dev_adapters(settings, RedisMessageLog(settings)))
    seed_database(context)
    context.close()


if __name__ == "__main__":
    prepare_services(load_settings(Settings))
