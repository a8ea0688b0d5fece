from typing import IO, cast

import boto3
from botocore.config import Config

S3_CONFIG = Config(
    # The defaults of 60 s and five attempts would block a thread for minutes during an outage.
    connect_timeout=5,
    read_timeout=20,
    retries={"mode": "standard"},
    # The largest size of asyncio's default thread pool.
    max_pool_connections=32,
)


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
