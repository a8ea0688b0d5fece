"""The media of a whole submission."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from typing import Any
from uuid import UUID

from waypost.forms.fields.media import MEDIA_FIELD_TYPES
from waypost.forms.layout import Answer

MAX_COUNTS_PER_SUBMISSION = {"photo": 10, "video": 1}


def iterate_media_items(answers: Iterable[Answer]) -> Iterator[tuple[Answer, dict[str, Any]]]:
    for answer in answers:
        if answer.field.type in MEDIA_FIELD_TYPES:
            yield from ((answer, item) for item in answer.value)


def list_media_ids(answers: Iterable[Answer]) -> list[UUID]:
    return [UUID(item["mediaId"]) for _, item in iterate_media_items(answers)]


def find_media_limit_errors(answers: Iterable[Answer]) -> dict[str, str]:
    counts: defaultdict[str, int] = defaultdict(int)
    errors = {}
    for answer, _ in iterate_media_items(answers):
        kind = answer.field.type
        counts[kind] += 1
        if kind in MAX_COUNTS_PER_SUBMISSION and counts[kind] > MAX_COUNTS_PER_SUBMISSION[kind]:
            errors[answer.path] = f"too_many_{kind}s"
    return errors
