from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from coincide.database import Base, CreatedAt

JobPayload = dict[str, str]


class OutboxJob(Base):
    """Background work, inserted in the transaction that causes it and deleted when it succeeds."""

    __tablename__ = "outbox_jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    task_name: Mapped[str]
    payload: Mapped[JobPayload] = mapped_column(JSONB)
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    run_after: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
    created_at: Mapped[CreatedAt]
