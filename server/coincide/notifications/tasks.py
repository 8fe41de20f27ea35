from datetime import timedelta

from coincide.outbox.runner import JobHandler, PeriodicTask

JOB_HANDLERS: dict[str, JobHandler] = {}
PERIODIC_TASKS: dict[PeriodicTask, timedelta] = {}
