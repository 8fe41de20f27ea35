from pathlib import Path

from obstore.store import LocalStore, from_url


class FileStorage:
    """The object store at STORAGE_URL: a directory path or an `s3://` URL."""

    def __init__(self, storage_url: str) -> None:
        is_url = "://" in storage_url
        self._store = from_url(storage_url) if is_url else LocalStore(Path(storage_url), mkdir=True)
