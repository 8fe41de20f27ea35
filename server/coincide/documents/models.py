from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from coincide.database import Base, CreatedAt, UserId
from coincide.trips.models import Trip

DocumentType = Literal["flight", "hotel", "visa", "reservation"]


class Document(Base):
    """Ids are unique per owner, so an id conflict never reveals another user's document."""

    __tablename__ = "documents"

    owner_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    trip_id: Mapped[UUID] = mapped_column(ForeignKey(Trip.id, ondelete="CASCADE"), index=True)
    type: Mapped[DocumentType]
    fields: Mapped[dict[str, object]] = mapped_column(JSONB)
    # The JSON object that the app's parser produced, verbatim. Only the data export reads it.
    extracted: Mapped[str | None] = mapped_column(deferred=True)
    file_key: Mapped[str]
    mime_type: Mapped[str]
    byte_count: Mapped[int]
    created_at: Mapped[CreatedAt]
