"""The object store for document files. Every key starts with its owner's id."""

import logging
import os
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from functools import partial
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

import httpx2
from obstore.exceptions import BaseError as ObjectStoreError
from obstore.store import LocalStore, S3Store

from coincide.config import load_settings
from coincide.documents.s3 import S3Settings, create_s3_store, stream_object
from coincide.errors import ServiceUnavailableError

READ_CHUNK_BYTES = 256 * 1024
# Each thread's heap retains freed chunks, so larger ones raise the peak memory of concurrent uploads.
WRITE_CHUNK_BYTES = 64 * 1024

logger = logging.getLogger(__name__)


class FileStorage:
    """The object store at STORAGE_URL: a directory path or an `s3://` URL."""

    def __init__(self, storage_url: str) -> None:
        self._store: LocalStore | S3Store
        if storage_url.startswith("s3://"):
            self._store = create_s3_store(storage_url, load_settings(S3Settings))
        elif "://" in storage_url:
            raise ValueError("STORAGE_URL must be a directory path or an s3:// URL")
        else:
            self._store = LocalStore(Path(storage_url).resolve(), mkdir=True, automatic_cleanup=True)

    def write_file(self, file_key: str, file: BinaryIO) -> None:
        """Store `file` atomically, holding one chunk in memory at a time."""
        byte_count = file.seek(0, os.SEEK_END)
        file.seek(0)
        chunks = iter(partial(file.read, WRITE_CHUNK_BYTES), b"")
        with translate_storage_errors():
            if isinstance(self._store, S3Store):
                stream_object(self._store, key=file_key, chunks=chunks, byte_count=byte_count)
            else:
                self._store.put(file_key, chunks, chunk_size=WRITE_CHUNK_BYTES, max_concurrency=1)

    def read_file(self, file_key: str) -> Iterator[bytes]:
        """Open the file at once, so that a failure precedes the response, and return its chunks."""
        with translate_storage_errors():
            return map(bytes, self._store.get(file_key).stream(min_chunk_size=READ_CHUNK_BYTES))

    def delete_files(self, file_keys: Iterable[str]) -> None:
        """Delete the files that exist, and whatever an interrupted write left of the others."""
        with translate_storage_errors():
            for file_key in file_keys:
                self._delete_staging_files(file_key)
                with suppress(FileNotFoundError):
                    self._store.delete(file_key)

    def list_file_keys(self, owner_id: UUID) -> list[str]:
        with translate_storage_errors():
            return [item["path"] for item in self._store.list(str(owner_id)).collect()]

    def _delete_staging_files(self, file_key: str) -> None:
        # LocalStore writes to "<key>#<number>" and renames it. It can neither list nor delete such a file.
        if isinstance(self._store, LocalStore) and self._store.prefix:
            for staging_path in self._store.prefix.glob(f"{file_key}#*"):
                staging_path.unlink(missing_ok=True)


def create_file_key(owner_id: UUID) -> str:
    """Return a new key for each upload, so that a retry or a late deletion never touches another file."""
    return f"{owner_id}/{uuid4()}"


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except (ObjectStoreError, httpx2.RequestError, OSError) as error:
        logger.error("File storage operation failed: %s", error)
        raise ServiceUnavailableError("service_unavailable", "The file storage is unavailable") from error
