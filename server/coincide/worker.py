"""Production entry point of the worker and of beat: `celery --app coincide.worker`."""

import logging

from celery import signals

from coincide.celery_app import create_worker
from coincide.config import Settings, load_settings
from coincide.logs import configure_logging
from coincide.production import create_production_adapters

logger = logging.getLogger(__name__)


@signals.setup_logging.connect
def configure_worker_logging(**_arguments: object) -> None:
    """Celery installs its own handlers unless this signal has a receiver."""
    configure_logging()


@signals.task_failure.connect
def log_task_failure(exception: BaseException, **_arguments: object) -> None:
    logger.error("Celery task failed", exc_info=exception)


settings = load_settings(Settings)
app = create_worker(settings, create_production_adapters(settings))
