"""The worker's Celery application: every domain's job handlers and periodic tasks."""

from datetime import timedelta
from uuid import UUID

from celery import Celery

from coincide.adapters import Adapters
from coincide.auth import tasks as auth_tasks
from coincide.config import Settings
from coincide.context import AppContext
from coincide.documents import tasks as document_tasks
from coincide.invites import tasks as invite_tasks
from coincide.notifications import tasks as notification_tasks
from coincide.outbox.broker import RUN_JOB_TASK, dispatch_jobs
from coincide.outbox.runner import JobHandler, PeriodicTask, list_due_job_ids, run_job
from coincide.overlaps import tasks as overlap_tasks
from coincide.weather import tasks as weather_tasks


def dispatch_due_jobs(context: AppContext) -> None:
    dispatch_jobs(context.celery, list_due_job_ids(context))


JOB_HANDLERS: dict[str, JobHandler] = {}
PERIODIC_TASKS: dict[PeriodicTask, timedelta] = {dispatch_due_jobs: timedelta(seconds=3)}
for module in (auth_tasks, document_tasks, invite_tasks, notification_tasks, overlap_tasks, weather_tasks):
    JOB_HANDLERS.update(module.JOB_HANDLERS)
    PERIODIC_TASKS.update(module.PERIODIC_TASKS)


def create_worker(settings: Settings, adapters: Adapters) -> Celery:
    context = AppContext(settings, adapters)
    celery = context.celery
    periodic_tasks_by_name = {task.__name__: task for task in PERIODIC_TASKS}

    @celery.task(name=RUN_JOB_TASK, shared=False)
    def run_outbox_job(job_id: str) -> None:
        run_job(context, job_id=UUID(job_id), handlers=JOB_HANDLERS)

    @celery.task(name="run_periodic_task", shared=False)
    def run_periodic_task(task_name: str) -> None:
        periodic_tasks_by_name[task_name](context)

    for task, interval in PERIODIC_TASKS.items():
        seconds = interval.total_seconds()
        celery.add_periodic_task(seconds, run_periodic_task.s(task.__name__), expires=seconds)
    return celery
