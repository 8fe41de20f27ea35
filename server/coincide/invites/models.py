from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from coincide.database import Base, CreatedAt


class Invite(Base):
    """`inviter_id` is NULL for an operator's invite. `used_at` outlives the account in `used_by`."""

    __tablename__ = "invites"

    code: Mapped[str] = mapped_column(primary_key=True)
    inviter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]
    used_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    created_at: Mapped[CreatedAt]


class WaitlistEntry(Base):
    __tablename__ = "waitlist_entries"

    email: Mapped[str] = mapped_column(primary_key=True)
    status: Mapped[Literal["waiting", "invited"]] = mapped_column(server_default="waiting")
    created_at: Mapped[CreatedAt]
