"""The headers and OpenAPI description of a private file download."""

from collections.abc import Iterable


def build_download_headers(file_name: str) -> dict[str, str]:
    """`file_name` must hold no user text."""
    return {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "X-Content-Type-Options": "nosniff",
    }


def describe_download(mime_types: Iterable[str]) -> dict[str, object]:
    """Return the OpenAPI response object of a binary body."""
    return {
        "content": {mime_type: {"schema": {"type": "string", "format": "binary"}} for mime_type in mime_types}
    }
