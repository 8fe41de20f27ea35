from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import Index, func
from sqlalchemy.orm import Mapped, mapped_column

from coincide.database import Base, CreatedAt, UserId

AttemptKind = Literal["send", "failure"]


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(index=True)
    last_used_at: Mapped[datetime] = mapped_column(server_default=func.now())
    created_at: Mapped[CreatedAt]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email_hmac: Mapped[str] = mapped_column(primary_key=True)
    code_hmac: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    expires_at: Mapped[datetime]


class SignInAttempt(Base):
    """One counted event. `subject_hmac` is the HMAC of an e-mail address or a client IP address."""

    __tablename__ = "sign_in_attempts"
    __table_args__ = (Index(None, "subject_hmac", "kind", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    subject_hmac: Mapped[str]
    kind: Mapped[AttemptKind]
    created_at: Mapped[CreatedAt]
