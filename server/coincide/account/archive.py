"""A data export as a ZIP stream, which holds one chunk of one file in memory at a time."""

import io
import time
from collections.abc import Iterator
from typing import TYPE_CHECKING
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from pydantic_core import to_json

from coincide.account.export import AccountExport
from coincide.documents.storage import FileStorage

if TYPE_CHECKING:
    from _typeshed import ReadableBuffer


class OutputBuffer(io.RawIOBase):
    """Not seekable, which makes ZipFile write each entry's size after its data."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, data: "ReadableBuffer") -> int:
        self._chunks.append(bytes(data))
        return len(self._chunks[-1])

    def pop_bytes(self) -> bytes:
        data = b"".join(self._chunks)
        self._chunks.clear()
        return data


def stream_archive(export: AccountExport, file_storage: FileStorage) -> Iterator[bytes]:
    """A storage failure aborts the stream before the ZIP directory, so no partial export looks complete."""
    output = OutputBuffer()
    with ZipFile(output, "w") as archive:
        for path, records in export.records.items():
            archive.writestr(path, to_json(records, indent=2, by_alias=True), ZIP_DEFLATED)
        for path, file_key in export.file_keys.items():
            with archive.open(ZipInfo(path, time.localtime()[:6]), "w") as entry:
                for chunk in file_storage.read_file(file_key):
                    entry.write(chunk)
                    yield output.pop_bytes()
    yield output.pop_bytes()
