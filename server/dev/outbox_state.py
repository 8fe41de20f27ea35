from sqlalchemy import func, select

from coincide.context import AppContext
from coincide.outbox.models import OutboxJob
from dev.processes import wait_until


def count_jobs(context: AppContext) -> int:
    with context.open_read_session() as session:
        return session.execute(select(func.count(OutboxJob.id))).scalar_one()


def wait_for_empty_outbox(context: AppContext) -> None:
    wait_until(lambda: count_jobs(context) == 0)
