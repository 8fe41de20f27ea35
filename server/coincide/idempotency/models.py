from sqlalchemy.orm import Mapped, mapped_column

from coincide.database import Base, CreatedAt, UserId


class IdempotencyKey(Base):
    """A committed write. Rows never expire, because a device can stay offline for any time."""

    __tablename__ = "idempotency_keys"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[CreatedAt]
