"""Sliding-window sign-in limits. PostgreSQL holds the counters, so they apply while Redis is down."""

from dataclasses import dataclass
from datetime import timedelta
from math import ceil
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from coincide.advisory_locks import acquire_advisory_lock
from coincide.auth.models import AttemptKind, SignInAttempt
from coincide.errors import RateLimitError

ATTEMPT_WINDOW = timedelta(hours=1)
ERROR_CODES: dict[AttemptKind, str] = {"send": "too_many_codes", "failure": "too_many_attempts"}


@dataclass(frozen=True, kw_only=True)
class AttemptLimit:
    kind: AttemptKind
    max_count: int
    subject_name: str


SENDS_PER_EMAIL = AttemptLimit(kind="send", max_count=5, subject_name="e-mail address")
SENDS_PER_IP = AttemptLimit(kind="send", max_count=300, subject_name="IP address")
FAILURES_PER_EMAIL = AttemptLimit(kind="failure", max_count=10, subject_name="e-mail address")
FAILURES_PER_IP = AttemptLimit(kind="failure", max_count=300, subject_name="IP address")


def enforce_attempt_limit(session: Session, *, limit: AttemptLimit, subject_hmac: str) -> None:
    """Raise RateLimitError if the subject has reached `limit`.

    The subject stays locked until the transaction ends, which makes a following `record_attempt` exact.
    Callers check the IP address before the e-mail address, so the lock order prevents deadlocks.
    """
    acquire_advisory_lock(session, subject_hmac)
    # The limit applies until the attempt that is max_count-th from the newest leaves the window.
    blocking_attempt_age = session.scalar(
        select(func.extract("epoch", func.clock_timestamp() - SignInAttempt.created_at))
        .where(
            SignInAttempt.subject_hmac == subject_hmac,
            SignInAttempt.kind == limit.kind,
            SignInAttempt.created_at > func.now() - ATTEMPT_WINDOW,
        )
        .order_by(SignInAttempt.created_at.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    if blocking_attempt_age is not None:
        raise RateLimitError(
            ERROR_CODES[limit.kind],
            f"The limit is {limit.max_count} sign-in code {limit.kind}s per {limit.subject_name} per hour",
            retry_after_seconds=max(1, ceil(ATTEMPT_WINDOW.total_seconds() - float(blocking_attempt_age))),
        )


def record_attempt(session: Session, *, kind: AttemptKind, subject_hmac: str) -> UUID:
    attempt = SignInAttempt(id=uuid4(), kind=kind, subject_hmac=subject_hmac)
    session.add(attempt)
    return attempt.id


def delete_attempt(session: Session, *, attempt_id: UUID) -> None:
    session.execute(delete(SignInAttempt).filter_by(id=attempt_id))
