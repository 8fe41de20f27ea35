from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from coincide.context import AppContext
from coincide.documents.service import DELETE_FILES_TASK, DELETE_USER_FILES_TASK
from coincide.outbox.models import JobPayload
from coincide.outbox.runner import JobHandler, PeriodicTask


def delete_files(context: AppContext, _session: Session, payload: JobPayload) -> None:
    context.adapters.file_storage.delete_files(payload["file_keys"].split(","))


def delete_user_files(context: AppContext, _session: Session, payload: JobPayload) -> None:
    file_storage = context.adapters.file_storage
    file_storage.delete_files(file_storage.list_file_keys(UUID(payload["user_id"])))


JOB_HANDLERS: dict[str, JobHandler] = {
    DELETE_FILES_TASK: delete_files,
    DELETE_USER_FILES_TASK: delete_user_files,
}
PERIODIC_TASKS: dict[PeriodicTask, timedelta] = {}
