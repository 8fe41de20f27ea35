"""The routes that receive a file."""

from functools import partial
from typing import Annotated
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Depends, File
from limits import RateLimitItemPerMinute

from coincide.auth.dependencies import Caller
from coincide.context import Context
from coincide.documents.pdf_text import extract_pdf_text
from coincide.documents.schemas import Document, DocumentUpload, PdfText, PdfUpload
from coincide.documents.upload_route import UploadRoute
from coincide.documents.uploads import store_upload
from coincide.idempotency.service import IdempotencyKeyHeader
from coincide.rate_limits import enforce_rate_limit

# These bound a process's memory use. A request that waits for one occupies no thread.
WRITE_LIMITER = CapacityLimiter(4)
PDF_PROCESS_LIMITER = CapacityLimiter(2)
PDF_TEXT_LIMIT = RateLimitItemPerMinute(30)

router = APIRouter(route_class=UploadRoute)


@router.post("/trips/{trip_id}/documents", status_code=201)
async def create_document(
    context: Context,
    caller: Caller,
    trip_id: UUID,
    body: Annotated[DocumentUpload, File()],
    idempotency_key: IdempotencyKeyHeader = None,
) -> Document:
    """Add a document. A replay changes nothing and returns the document's current state."""
    store_document = partial(
        store_upload,
        context,
        owner_id=caller.user_id,
        trip_id=trip_id,
        upload=body,
        idempotency_key=idempotency_key,
    )
    return Document.model_validate(await to_thread.run_sync(store_document, limiter=WRITE_LIMITER))


def enforce_pdf_text_limit(context: Context, caller: Caller) -> None:
    enforce_rate_limit(
        context, name="pdf_text", limit=PDF_TEXT_LIMIT, subject=str(caller.user_id), fail_open=True
    )


@router.post("/documents/text", dependencies=[Depends(enforce_pdf_text_limit)])
async def extract_document_text(body: Annotated[PdfUpload, File()]) -> PdfText:
    """Return at most 100,000 characters from the first 20 pages of a PDF, without storing it.

    Each visual row is one line, with two spaces between its cells. The 422 codes are `pdf_no_text`,
    `pdf_encrypted`, `pdf_damaged` and `pdf_timeout`.
    """
    return PdfText(
        text=await to_thread.run_sync(extract_pdf_text, body.file.file, limiter=PDF_PROCESS_LIMITER)
    )
