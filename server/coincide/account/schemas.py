"""The records of a data export that no other route returns."""

from datetime import datetime
from uuid import UUID

from pydantic import Json

from coincide.documents.schemas import Document
from coincide.schemas import Schema


class ExportedDocument(Schema):
    document: Document
    extracted: Json[dict[str, object]] | None
    file_path: str


class ExportedInvite(Schema):
    code: str
    created_at: datetime
    expires_at: datetime
    used_at: datetime | None


class SentFriendRequest(Schema):
    """Has no status, because a decline is silent."""

    recipient_id: UUID
    created_at: datetime
