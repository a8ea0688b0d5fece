"""Stored files, in a directory or an S3 bucket.

The methods block, so async code calls them through `asyncio.to_thread`.
"""

import os
import shutil
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import IO, Protocol
from urllib.request import url2pathname

from waypost.core.settings import Settings

# Each write waits for the GIL again, so a photo is copied in one.
COPY_BUFFER_BYTES = 1024 * 1024


class FileStore(Protocol):
    def write_file(self, key: str, source: IO[bytes]) -> None:
        """Store the seekable `source` durably. A reader sees the whole file or none of it."""

    def open_file(self, key: str, *, offset: int = 0) -> IO[bytes]:
        """Open a sequential stream at `offset`. Raises FileNotFoundError for an unknown key."""

    def delete_file(self, key: str) -> None:
        """Delete a file. An unknown key is not an error."""

    def delete_directory(self, key: str) -> None:
        """Delete every file whose key starts with `key` and a slash."""


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class DirectoryFileStore:
    def __init__(self, root: Path) -> None:
        self.root = root

    def write_file(self, key: str, source: IO[bytes]) -> None:
        path = self.root / key
        path.parent.mkdir(parents=True, exist_ok=True)
        with NamedTemporaryFile(dir=path.parent, delete=False) as temporary_file:
            try:
                shutil.copyfileobj(source, temporary_file, COPY_BUFFER_BYTES)
                temporary_file.flush()
                os.fsync(temporary_file.fileno())
                os.replace(temporary_file.name, path)
            finally:
                Path(temporary_file.name).unlink(missing_ok=True)
        # Without this, a power failure can undo the rename after the upload was acknowledged.
        sync_directory(path.parent)

    def open_file(self, key: str, *, offset: int = 0) -> IO[bytes]:
        stream = (self.root / key).open("rb")
        stream.seek(offset)
        return stream

    def delete_file(self, key: str) -> None:
        (self.root / key).unlink(missing_ok=True)

    def delete_directory(self, key: str) -> None:
        if (self.root / key).exists():
            shutil.rmtree(self.root / key)


def create_file_store(settings: Settings) -> FileStore:
    url = settings.storage_url
    if url.scheme == "file":
        return DirectoryFileStore(Path(url2pathname(url.path or "")))

    # Imported here, because boto3 costs each process about 9 MB.
    from waypost.core.s3_file_store import S3FileStore

    return S3FileStore(bucket=url.host or "", prefix=(url.path or "").strip("/"))
