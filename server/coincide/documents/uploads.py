"""Storing an uploaded file together with its row, although the two share no transaction."""

from datetime import timedelta
from uuid import UUID

from coincide.context import AppContext
from coincide.documents.fields import parse_json_object, validate_fields
from coincide.documents.file_types import detect_mime_type
from coincide.documents.models import Document
from coincide.documents.queries import get_own_document
from coincide.documents.schemas import DocumentUpload
from coincide.documents.service import DELETE_FILES_TASK, create_document, validate_new_document
from coincide.documents.storage import create_file_key
from coincide.errors import ServiceUnavailableError
from coincide.idempotency.models import IdempotencyKey
from coincide.idempotency.service import claim_idempotency_key
from coincide.outbox.service import cancel_job, schedule_job
from coincide.trips.queries import get_own_trip
from coincide.users.locks import lock_user

# Longer than the storage timeout, so the cleanup job never precedes the write.
CLEANUP_DELAY = timedelta(hours=1)


def store_upload(
    context: AppContext, *, owner_id: UUID, trip_id: UUID, upload: DocumentUpload, idempotency_key: str | None
) -> Document:
    """Schedule the file's deletion, write the file, then insert the row and cancel the deletion.

    Wherever the process stops, the file has either a row or a pending deletion. No database
    connection is held during the write.
    """
    with context.begin_transaction() as session:
        lock_user(session, owner_id)
        get_own_trip(session, owner_id=owner_id, trip_id=trip_id)
        if idempotency_key and session.get(IdempotencyKey, (owner_id, idempotency_key)):
            return get_own_document(session, owner_id=owner_id, document_id=upload.id)
        document = build_document(owner_id=owner_id, trip_id=trip_id, upload=upload)
        validate_new_document(session, document=document)
        cleanup_job_id = schedule_job(
            session,
            task_name=DELETE_FILES_TASK,
            payload={"file_keys": document.file_key},
            delay=CLEANUP_DELAY,
        )

    context.adapters.file_storage.write_file(document.file_key, upload.file.file)

    with context.begin_transaction() as session:
        lock_user(session, owner_id)
        get_own_trip(session, owner_id=owner_id, trip_id=trip_id)
        if claim_idempotency_key(session, user_id=owner_id, key=idempotency_key):
            if not cancel_job(session, job_id=cleanup_job_id):
                raise ServiceUnavailableError("service_unavailable", "Storing the file timed out")
            create_document(session, document=document)
        return get_own_document(session, owner_id=owner_id, document_id=upload.id)


def build_document(*, owner_id: UUID, trip_id: UUID, upload: DocumentUpload) -> Document:
    if upload.extracted:
        parse_json_object(upload.extracted, part_name="extracted")
    return Document(
        owner_id=owner_id,
        id=upload.id,
        trip_id=trip_id,
        type=upload.type,
        fields=validate_fields(upload.type, parse_json_object(upload.fields, part_name="fields")),
        extracted=upload.extracted or None,
        file_key=create_file_key(owner_id),
        mime_type=detect_mime_type(upload.file.file),
        byte_count=upload.file.size,
    )
