"""The Celery client. Messages carry only job ids, because PostgreSQL holds the jobs."""

import logging
from collections.abc import Iterable
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError

from coincide.config import Settings

RUN_JOB_TASK = "outbox.run_job"
REDIS_TIMEOUT_SECONDS = 1

logger = logging.getLogger(__name__)


def create_celery(settings: Settings) -> Celery:
    celery = Celery("coincide", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        task_ignore_result=True,
        task_publish_retry=False,
    )
    return celery


def dispatch_jobs(celery: Celery, job_ids: Iterable[UUID]) -> None:
    """Send `job_ids` to the workers. If Redis is down, the periodic outbox poll sends them later."""
    try:
        for job_id in job_ids:
            celery.send_task(RUN_JOB_TASK, args=(str(job_id),))
    except OperationalError as error:
        logger.warning("Dispatching outbox jobs failed: %s", error)
