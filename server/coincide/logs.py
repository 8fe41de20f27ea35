"""Production logging: one JSON object per line on stderr."""

import logging
import traceback

import psycopg
import structlog
from structlog.typing import EventDict, WrappedLogger

from coincide.errors import ServiceUnavailableError
from coincide.notifications.gorush import PushDeliveryError

# Any other exception message can quote user data, as PostgreSQL, SMTP servers and pydantic do.
EXCEPTIONS_WITH_SAFE_MESSAGE = (psycopg.OperationalError, PushDeliveryError, ServiceUnavailableError)
EXTRA_FIELD_NAMES = ("method", "route", "status", "duration_ms", "task_name", "job_id")
LOGGER_LEVELS = {
    "coincide": logging.INFO,
    "celery.apps.worker": logging.INFO,
    # This logger puts the repr of a task's exception in its message. coincide.worker logs it instead.
    "celery.app.trace": logging.CRITICAL,
}


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(create_json_formatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(True)
    for name, level in LOGGER_LEVELS.items():
        logging.getLogger(name).setLevel(level)


def create_json_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.ExtraAdder(allow=EXTRA_FIELD_NAMES),
            replace_exc_info,
        ],
        processor=structlog.processors.JSONRenderer(),
    )


def replace_exc_info(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    _error_class, error, _traceback = event.pop("exc_info", (None, None, None))
    if error is not None:
        event["exceptions"] = [describe_exception(item) for item in list_related_exceptions(error)]
    return event


def list_related_exceptions(error: BaseException) -> list[BaseException]:
    """Return `error`, followed by its causes and the members of its exception groups."""
    errors = [error]
    for current in errors:
        members = current.exceptions if isinstance(current, BaseExceptionGroup) else ()
        for related in (current.__cause__ or current.__context__, *members):
            if related is not None and related not in errors:
                errors.append(related)
    return errors


def describe_exception(error: BaseException) -> dict[str, object]:
    description: dict[str, object] = {"type": f"{type(error).__module__}.{type(error).__qualname__}"}
    if isinstance(error, EXCEPTIONS_WITH_SAFE_MESSAGE):
        # PostgreSQL's DETAIL and CONTEXT follow the first line.
        description["message"] = str(error).partition("\n")[0]
    if isinstance(error, psycopg.IntegrityError):
        description["constraint"] = error.diag.constraint_name
    description["frames"] = [
        f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
        for frame, line_number in traceback.walk_tb(error.__traceback__)
    ]
    return description
