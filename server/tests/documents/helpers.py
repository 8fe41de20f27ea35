import json
from contextlib import contextmanager
from io import BytesIO
from pathlib import Path
from uuid import uuid4

from coincide.documents.models import Document
from coincide.documents.storage import create_file_key

PDF_CONTENT = b"%PDF-1.7\nhotel booking"
PNG_CONTENT = b"\x89PNG\r\n\x1a\nimage data"
JPEG_CONTENT = b"\xff\xd8\xff\xe0image data"
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
MULTIPART_FILE_START = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'


def upload_document(client, trip, *, content=PDF_CONTENT, fields=None, parts=None, headers=None):
    """Upload a hotel document. `parts` overrides the form's text parts."""
    return client.post(
        f"/trips/{trip.id}/documents",
        data={"id": str(uuid4()), "type": "hotel", "fields": json.dumps(fields or {}), **(parts or {})},
        files={"file": ("../booking.pdf", content, "application/pdf")},
        headers=headers,
    )


def insert_document(factory, trip, **overrides):
    """Store a file and its row directly, without events or outbox jobs."""
    defaults = {
        "id": uuid4(),
        "type": "hotel",
        "fields": {},
        "file_key": create_file_key(trip.owner_id),
        "mime_type": "application/pdf",
        "byte_count": len(PDF_CONTENT),
    }
    document = Document(owner_id=trip.owner_id, trip_id=trip.id, **defaults | overrides)
    factory.context.adapters.file_storage.write_file(document.file_key, BytesIO(PDF_CONTENT))
    factory.insert_rows(document)
    return document


def list_stored_files(settings):
    directory = Path(settings.storage_url)
    return [str(path.relative_to(directory)) for path in directory.rglob("*") if path.is_file()]


@contextmanager
def disable_storage(settings):
    """Replace the storage directory with a regular file, so that every operation in the block fails."""
    directory = Path(settings.storage_url)
    moved_directory = directory.rename(directory.with_suffix(".moved"))
    directory.touch()
    try:
        yield
    finally:
        directory.unlink()
        moved_directory.rename(directory)
