"""The accepted file types, recognised by their leading bytes and never by a name or a header."""

from typing import BinaryIO

from coincide.documents.models import Document
from coincide.errors import UnsupportedMediaTypeError

PDF_MIME_TYPE = "application/pdf"
FILE_EXTENSIONS = {"image/jpeg": "jpg", "image/png": "png", PDF_MIME_TYPE: "pdf"}
HEADER_BYTE_COUNT = 1024


def detect_mime_type(file: BinaryIO) -> str:
    header = file.read(HEADER_BYTE_COUNT)
    file.seek(0)
    if header.startswith(b"\xff\xd8\xff"):
        return "image/jpeg"
    if header.startswith(b"\x89PNG\r\n\x1a\n"):
        return "image/png"
    # PDF readers accept a byte order mark or blank lines before the signature.
    if header.removeprefix(b"\xef\xbb\xbf").lstrip().startswith(b"%PDF-"):
        return PDF_MIME_TYPE
    raise UnsupportedMediaTypeError("unsupported_file_type", "The content of file is not JPEG, PNG or PDF")


def build_file_name(document: Document) -> str:
    """Return a name without user text, which is safe in a header and in an archive."""
    return f"{document.type}-{document.id}.{FILE_EXTENSIONS[document.mime_type]}"
