"""Stored files, in a directory or an S3 bucket.

The methods block, so async code calls them through `asyncio.to_thread`.
"""

import os
import shutil
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import IO, Protocol, cast
from urllib.request import url2pathname

import boto3
from botocore.config import Config

from waypost.core.settings import Settings

S3_CONFIG = Config(
    # The defaults of 60 s and five attempts would block a thread for minutes during an outage.
    connect_timeout=5,
    read_timeout=20,
    retries={"mode": "standard"},
    # The largest size of asyncio's default thread pool.
    max_pool_connections=32,
)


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
                shutil.copyfileobj(source, temporary_file)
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


class S3FileStore:
    """Credentials and endpoint come from boto3's standard AWS_* environment variables."""

    def __init__(self, *, bucket: str, prefix: str) -> None:
        self.client = boto3.client("s3", config=S3_CONFIG)
        self.bucket = bucket
        self.prefix = f"{prefix}/" if prefix else ""

    def write_file(self, key: str, source: IO[bytes]) -> None:
        # put_object streams `source`, whereas upload_fileobj buffers up to 80 MiB of it.
        self.client.put_object(Bucket=self.bucket, Key=self.prefix + key, Body=source)

    def open_file(self, key: str, *, offset: int = 0) -> IO[bytes]:
        byte_range = {"Range": f"bytes={offset}-"} if offset else {}
        try:
            stored = self.client.get_object(Bucket=self.bucket, Key=self.prefix + key, **byte_range)
        except self.client.exceptions.NoSuchKey as error:
            raise FileNotFoundError(f"no object with key={key} in bucket={self.bucket}") from error
        return cast(IO[bytes], stored["Body"])

    def delete_file(self, key: str) -> None:
        self.client.delete_object(Bucket=self.bucket, Key=self.prefix + key)

    def delete_directory(self, key: str) -> None:
        paginator = self.client.get_paginator("list_objects_v2")
        for page in paginator.paginate(Bucket=self.bucket, Prefix=f"{self.prefix}{key}/"):
            for stored in page.get("Contents", []):
                self.client.delete_object(Bucket=self.bucket, Key=stored["Key"])


def create_file_store(settings: Settings) -> FileStore:
    url = settings.storage_url
    if url.scheme == "file":
        return DirectoryFileStore(Path(url2pathname(url.path or "")))
    return S3FileStore(bucket=url.host or "", prefix=(url.path or "").strip("/"))
