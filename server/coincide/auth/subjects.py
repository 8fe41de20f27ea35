"""A subject is an e-mail address or a client IP address. The sign-in tables store only its HMAC."""

import hmac

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from coincide.config import Settings


def compute_hmac(settings: Settings, message: str) -> str:
    return hmac.new(settings.secret_key.get_secret_value().encode(), message.encode(), "sha256").hexdigest()


def lock_subject(session: Session, subject_hmac: str) -> None:
    """Serialize the transactions of one subject, which may have no row to lock yet."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(subject_hmac, 0))))
