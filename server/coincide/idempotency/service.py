from typing import Annotated
from uuid import UUID

from fastapi import Header
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from coincide.idempotency.models import IdempotencyKey

IdempotencyKeyHeader = Annotated[
    str | None, Header(alias="Idempotency-Key", pattern=r"^[A-Za-z0-9_.:-]{1,100}$")
]


def claim_idempotency_key(session: Session, *, user_id: UUID, key: str | None) -> bool:
    """Store `key` in the write's transaction. Return False if the request is a replay."""
    if key is None:
        return True
    statement = insert(IdempotencyKey).values(user_id=user_id, key=key).on_conflict_do_nothing()
    return session.scalar(statement.returning(IdempotencyKey.key)) is not None
