from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from coincide.auth.dependencies import Caller
from coincide.context import Context
from coincide.documents import queries, service
from coincide.documents.downloads import build_download_headers, describe_download
from coincide.documents.file_types import FILE_EXTENSIONS, build_file_name
from coincide.documents.schemas import Document, DocumentUpdate
from coincide.documents.upload_router import router as upload_router
from coincide.idempotency.service import IdempotencyKeyHeader, claim_idempotency_key
from coincide.trips.queries import get_own_trip
from coincide.users.locks import lock_user

router = APIRouter(tags=["documents"])
router.include_router(upload_router)


@router.get("/documents")
def list_documents(context: Context, caller: Caller) -> list[Document]:
    """List the documents of all of the caller's trips."""
    with context.open_read_session() as session:
        documents = session.scalars(queries.select_own_documents(caller.user_id))
        return [Document.model_validate(document) for document in documents]


@router.get("/trips/{trip_id}/documents")
def list_trip_documents(context: Context, caller: Caller, trip_id: UUID) -> list[Document]:
    with context.open_read_session() as session:
        get_own_trip(session, owner_id=caller.user_id, trip_id=trip_id)
        documents = session.scalars(queries.select_own_documents(caller.user_id).filter_by(trip_id=trip_id))
        return [Document.model_validate(document) for document in documents]


@router.patch("/documents/{document_id}")
def update_document(
    context: Context,
    caller: Caller,
    document_id: UUID,
    body: DocumentUpdate,
    idempotency_key: IdempotencyKeyHeader = None,
) -> Document:
    """Change the given fields. A replay changes nothing and returns the document's current state."""
    with context.begin_transaction() as session:
        lock_user(session, caller.user_id)
        document = queries.get_own_document(session, owner_id=caller.user_id, document_id=document_id)
        if claim_idempotency_key(session, user_id=caller.user_id, key=idempotency_key):
            service.update_document(session, document=document, changed_fields=body.fields)
        return Document.model_validate(document)


@router.delete("/documents/{document_id}", status_code=204)
def delete_document(
    context: Context, caller: Caller, document_id: UUID, idempotency_key: IdempotencyKeyHeader = None
) -> None:
    with context.begin_transaction() as session:
        lock_user(session, caller.user_id)
        if claim_idempotency_key(session, user_id=caller.user_id, key=idempotency_key):
            document = queries.get_own_document(session, owner_id=caller.user_id, document_id=document_id)
            service.delete_document(session, document=document)


@router.get(
    "/documents/{document_id}/file",
    response_class=StreamingResponse,
    responses={200: describe_download(FILE_EXTENSIONS.keys())},
)
def download_document_file(context: Context, caller: Caller, document_id: UUID) -> StreamingResponse:
    with context.open_read_session() as session:
        document = queries.get_own_document(session, owner_id=caller.user_id, document_id=document_id)
    return StreamingResponse(
        context.adapters.file_storage.read_file(document.file_key),
        media_type=document.mime_type,
        headers=build_download_headers(build_file_name(document))
        | {"Content-Length": str(document.byte_count)},
    )
