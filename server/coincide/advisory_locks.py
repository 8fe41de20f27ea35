from sqlalchemy import func, select
from sqlalchemy.orm import Session


def acquire_advisory_lock(session: Session, key: str) -> None:
    """Lock `key` until the transaction ends. Unlike a row lock, this needs no existing row."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
