"""Development entry point of the worker: `celery --app dev.worker worker --beat`."""

from coincide.celery_app import create_worker
from coincide.config import Settings, load_settings
from dev.adapters import create_dev_adapters
from dev.message_log import RedisMessageLog

settings = load_settings(Settings)
app = create_worker(settings, create_dev_adapters(settings, RedisMessageLog(settings)))
