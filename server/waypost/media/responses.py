"""Streams stored media, whole or as one byte range."""

import asyncio
import re
from collections.abc import Iterator
from contextlib import closing
from typing import IO

from fastapi.responses import StreamingResponse

from waypost.core.errors import ApiError, NotFoundError
from waypost.core.file_store import FileStore
from waypost.media.models import Media

CHUNK_BYTES = 256 * 1024
RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,20})-([0-9]{0,20})")


def parse_range(header: str, *, total_bytes: int) -> range | None:
    """Return None for a header that is not a single byte range, which HTTP allows to ignore."""
    match = RANGE_PATTERN.fullmatch(header)
    if match is None or not any(match.groups()):
        return None

    first, last = match.groups()
    if first:
        offsets = range(int(first), min(int(last) + 1, total_bytes) if last else total_bytes)
    else:
        offsets = range(max(total_bytes - int(last), 0), total_bytes)

    if not offsets:
        error = ApiError(416, "range_not_satisfiable", f"{header} is outside {total_bytes=}")
        error.headers = {"Content-Range": f"bytes */{total_bytes}"}
        raise error
    return offsets


def iterate_chunks(stream: IO[bytes], byte_count: int) -> Iterator[bytes]:
    with closing(stream):
        while byte_count > 0 and (chunk := stream.read(min(CHUNK_BYTES, byte_count))):
            byte_count -= len(chunk)
            yield chunk


async def build_content_response(
    file_store: FileStore, media: Media, *, range_header: str
) -> StreamingResponse:
    requested_offsets = parse_range(range_header, total_bytes=media.bytes)
    offsets = requested_offsets or range(media.bytes)
    try:
        stream = await asyncio.to_thread(
            file_store.open_file, media.content_key, offset=offsets.start
        )
    except FileNotFoundError as error:
        raise NotFoundError("media", media.id) from error

    headers = {
        "Accept-Ranges": "bytes",
        "Content-Length": str(len(offsets)),
        "Content-Disposition": "attachment" if media.kind == "file" else "inline",
        "Content-Security-Policy": "default-src 'none'; sandbox",
    }
    if requested_offsets:
        headers["Content-Range"] = f"bytes {offsets[0]}-{offsets[-1]}/{media.bytes}"
    return StreamingResponse(
        iterate_chunks(stream, len(offsets)),
        status_code=206 if requested_offsets else 200,
        headers=headers,
        media_type=media.content_type,
    )
