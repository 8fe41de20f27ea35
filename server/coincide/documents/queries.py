"""Document reads. Every statement is filtered by the owner."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from coincide.documents.models import Document
from coincide.errors import NotFoundError


def select_own_documents(owner_id: UUID) -> Select[Document]:
    return select(Document).filter_by(owner_id=owner_id).order_by(Document.created_at, Document.id)


def get_own_document(session: Session, *, owner_id: UUID, document_id: UUID) -> Document:
    document = session.get(Document, (owner_id, document_id))
    if document is None:
        raise NotFoundError("document_not_found", f"document_id={document_id} does not exist for the caller")
    return document
