"""Upright JPEG thumbnails. The functions block, so async code uses `asyncio.to_thread`."""

from contextlib import closing
from io import BytesIO

from waypost.core.errors import ApiError
from waypost.core.file_store import FileStore
from waypost.core.images import InvalidImageError, decode_image, encode_jpeg
from waypost.media.models import Media
from waypost.media.verification import IMAGE_KINDS

THUMBNAIL_DIMENSION = 480


def read_file(file_store: FileStore, key: str) -> bytes:
    with closing(file_store.open_file(key)) as stream:
        return stream.read()


def store_thumbnail(file_store: FileStore, media: Media, image: bytes) -> bytes:
    thumbnail = encode_jpeg(decode_image(BytesIO(image), max_dimension=THUMBNAIL_DIMENSION))
    file_store.write_file(media.thumbnail_key, BytesIO(thumbnail))
    return thumbnail


def store_poster(file_store: FileStore, media: Media, image: bytes) -> None:
    """The server decodes no video, so a video's thumbnail is a frame that the phone supplies."""
    if media.kind != "video" or media.claimed_at is not None:
        message = f"media_id={media.id} is not a video that awaits its submission"
        raise ApiError(409, "media_conflict", message)
    try:
        store_thumbnail(file_store, media, image)
    except InvalidImageError as error:
        raise ApiError(422, "media_type_invalid", f"media_id={media.id}: {error}") from error


def load_thumbnail(file_store: FileStore, media: Media) -> bytes | None:
    """An image's thumbnail is created on first use, which keeps decoding out of the upload."""
    try:
        return read_file(file_store, media.thumbnail_key)
    except FileNotFoundError:
        if media.kind not in IMAGE_KINDS:
            return None

    try:
        return store_thumbnail(file_store, media, read_file(file_store, media.content_key))
    except (FileNotFoundError, InvalidImageError):
        return None
