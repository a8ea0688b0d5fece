"""Profile photos, stored as square JPEG files without metadata."""

import asyncio
from io import BytesIO
from uuid import UUID, uuid4

from PIL import ImageOps
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import ApiError, NotFoundError
from waypost.core.file_store import FileStore
from waypost.core.images import InvalidImageError, decode_image, encode_jpeg
from waypost.users.models import User

MAX_PHOTO_BYTES = 10 * 1024 * 1024
PHOTO_DIMENSION = 384
# Leaves a short side of PHOTO_DIMENSION for aspect ratios up to 3:1.
DECODED_DIMENSION = 3 * PHOTO_DIMENSION


def build_photo_key(*, user_id: UUID, photo_id: UUID) -> str:
    return f"profile-photos/{user_id}/{photo_id}.jpg"


def write_photo(file_store: FileStore, *, user_id: UUID, content: bytes) -> UUID:
    try:
        image = decode_image(BytesIO(content), max_dimension=DECODED_DIMENSION)
    except InvalidImageError as error:
        raise ApiError(422, "invalid_photo", str(error)) from error

    photo_id = uuid4()
    jpeg = encode_jpeg(ImageOps.fit(image, (PHOTO_DIMENSION, PHOTO_DIMENSION)))
    file_store.write_file(build_photo_key(user_id=user_id, photo_id=photo_id), BytesIO(jpeg))
    return photo_id


def read_photo(file_store: FileStore, *, user_id: UUID, photo_id: UUID) -> bytes:
    try:
        with file_store.open_file(build_photo_key(user_id=user_id, photo_id=photo_id)) as stream:
            return stream.read()
    except FileNotFoundError as error:
        raise NotFoundError("photo", photo_id) from error


async def replace_photo(
    session: AsyncSession, file_store: FileStore, *, user_id: UUID, photo_id: UUID | None
) -> User:
    """Commits before deleting the previous file, so that no user refers to a missing one."""
    user = await session.get_one(User, user_id, with_for_update={"key_share": True})
    previous_photo_id, user.photo_id = user.photo_id, photo_id
    await session.commit()

    if previous_photo_id:
        key = build_photo_key(user_id=user_id, photo_id=previous_photo_id)
        await asyncio.to_thread(file_store.delete_file, key)
    return user
