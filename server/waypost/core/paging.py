"""Keyset paging: the list envelope and its opaque cursor."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Generic, TypeVar

from pydantic import TypeAdapter
from pydantic_core import to_json

from waypost.core.errors import ApiError
from waypost.core.schemas import ApiModel

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


def encode_cursor(sort_key: tuple[object, ...]) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, key_type: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ApiError(422, "invalid_cursor", "cursor is not a nextCursor of this list") from error
