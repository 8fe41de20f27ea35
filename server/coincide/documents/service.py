"""Document writes. The caller holds the owner's row lock. Events go to the owner only."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from coincide.documents.fields import validate_fields
from coincide.documents.models import Document
from coincide.errors import ConflictError
from coincide.outbox.service import enqueue_job
from coincide.realtime.events import emit_change
from coincide.trips.models import Trip

MAX_DOCUMENTS_PER_TRIP = 100
MAX_GIGABYTES_PER_USER = 2
DELETE_FILES_TASK = "documents.delete_files"
DELETE_USER_FILES_TASK = "documents.delete_user_files"


def create_document(session: Session, *, document: Document) -> None:
    validate_new_document(session, document=document)
    session.add(document)
    session.flush()
    emit_change(session, resource="documents", user_ids=[document.owner_id])


def update_document(session: Session, *, document: Document, changed_fields: dict[str, object]) -> None:
    document.fields = document.fields | validate_fields(document.type, changed_fields)
    emit_change(session, resource="documents", user_ids=[document.owner_id])


def delete_document(session: Session, *, document: Document) -> None:
    session.delete(document)
    enqueue_file_deletion(session, owner_id=document.owner_id, file_keys=[document.file_key])


def delete_trip_files(session: Session, *, trip: Trip) -> None:
    """Call before deleting `trip`, whose foreign key cascade deletes the document rows."""
    if file_keys := list(session.scalars(select(Document.file_key).filter_by(trip_id=trip.id))):
        enqueue_file_deletion(session, owner_id=trip.owner_id, file_keys=file_keys)


def validate_new_document(session: Session, *, document: Document) -> None:
    if session.get(Document, (document.owner_id, document.id)):
        raise ConflictError("document_id_conflict", f"id={document.id} is already in use")
    trip_document_count, stored_byte_count = session.execute(
        select(
            func.count().filter(Document.trip_id == document.trip_id),
            func.coalesce(func.sum(Document.byte_count), 0),
        ).where(Document.owner_id == document.owner_id)
    ).one()
    if trip_document_count >= MAX_DOCUMENTS_PER_TRIP:
        raise ConflictError(
            "document_limit_reached", f"A trip may have at most {MAX_DOCUMENTS_PER_TRIP} files"
        )
    if stored_byte_count + document.byte_count > MAX_GIGABYTES_PER_USER * 1024**3:
        raise ConflictError("storage_limit_reached", f"A user may store at most {MAX_GIGABYTES_PER_USER} GB")


def enqueue_file_deletion(session: Session, *, owner_id: UUID, file_keys: list[str]) -> None:
    enqueue_job(session, task_name=DELETE_FILES_TASK, payload={"file_keys": ",".join(file_keys)})
    emit_change(session, resource="documents", user_ids=[owner_id])
