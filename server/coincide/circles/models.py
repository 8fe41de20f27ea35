from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from coincide.database import Base, CreatedAt, UserId


class Circle(Base):
    __tablename__ = "circles"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UserId] = mapped_column(index=True)
    name: Mapped[str]
    created_at: Mapped[CreatedAt]


class CircleMember(Base):
    __tablename__ = "circle_members"
    __table_args__ = (Index(None, "user_id", "circle_id"),)

    circle_id: Mapped[UUID] = mapped_column(ForeignKey(Circle.id, ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True)
