"""The object store for document files. Every key starts with its owner's id."""

import logging
import mmap
import os
import shutil
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from obstore.exceptions import BaseError as ObjectStoreError
from obstore.store import LocalStore, S3Store
from pydantic import SecretStr

from coincide.config import BaseUrl, EnvironmentSettings, load_settings
from coincide.errors import ServiceUnavailableError

READ_CHUNK_BYTES = 256 * 1024

logger = logging.getLogger(__name__)


class S3Settings(EnvironmentSettings):
    """Required, because without static credentials obstore queries the instance metadata address."""

    storage_endpoint_url: BaseUrl
    storage_access_key_id: str
    storage_secret_access_key: SecretStr
    storage_region: str = "us-east-1"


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
        """Store `file` from memory in one request, because an aborted multipart upload leaves parts."""
        # A mapping returns to the OS when it is freed. malloc keeps a freed 15 MB block for each thread.
        buffer = mmap.mmap(-1, file.seek(0, os.SEEK_END))
        file.seek(0)
        shutil.copyfileobj(file, buffer)
        with translate_storage_errors():
            self._store.put(file_key, memoryview(buffer), use_multipart=False)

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


def create_s3_store(storage_url: str, settings: S3Settings) -> S3Store:
    return S3Store.from_url(
        storage_url,
        endpoint=settings.storage_endpoint_url,
        region=settings.storage_region,
        access_key_id=settings.storage_access_key_id,
        secret_access_key=settings.storage_secret_access_key.get_secret_value(),
        client_options={
            "allow_http": settings.storage_endpoint_url.startswith("http://"),
            "connect_timeout": timedelta(seconds=3),
            "read_timeout": timedelta(seconds=30),
            # This covers a whole download, which proceeds at the speed of the phone's connection.
            "timeout": timedelta(minutes=15),
        },
        retry_config={"max_retries": 2, "retry_timeout": timedelta(seconds=10)},
    )


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except (ObjectStoreError, OSError) as error:
        logger.error("File storage operation failed: %s", error)
        raise ServiceUnavailableError("service_unavailable", "The file storage is unavailable") from error
