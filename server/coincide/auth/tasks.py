from datetime import timedelta

from sqlalchemy import delete, func

from coincide.auth.attempts import ATTEMPT_WINDOW
from coincide.auth.models import AuthSession, SignInAttempt, SignInCode
from coincide.auth.sessions import IDLE_TIMEOUT
from coincide.context import AppContext
from coincide.outbox.runner import JobHandler, PeriodicTask


def delete_expired_auth_rows(context: AppContext) -> None:
    with context.begin_transaction() as session:
        session.execute(delete(AuthSession).where(AuthSession.last_used_at < func.now() - IDLE_TIMEOUT))
        session.execute(delete(SignInAttempt).where(SignInAttempt.created_at < func.now() - ATTEMPT_WINDOW))
        session.execute(delete(SignInCode).where(SignInCode.expires_at < func.now()))


JOB_HANDLERS: dict[str, JobHandler] = {}
PERIODIC_TASKS: dict[PeriodicTask, timedelta] = {delete_expired_auth_rows: timedelta(hours=1)}
