"""Checks writes against their template versions and derives the columns to store."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.client_time import correct_timestamp
from waypost.core.clock import get_now
from waypost.core.driver_statements import DriverRow, DriverStatement
from waypost.core.errors import ApiError, NotFoundError
from waypost.forms.evaluation import FormEvaluation
from waypost.forms.layout import Answer
from waypost.forms.media_items import list_media_ids
from waypost.forms.scoring import calculate_score
from waypost.forms.search_text import build_search_text
from waypost.forms.titles import find_location, find_title
from waypost.submissions.schemas import SubmissionWrite
from waypost.templates.access import is_in_allowed_groups
from waypost.templates.models import Template
from waypost.templates.version_cache import ParsedVersion, VersionKey, load_versions_as_of
from waypost.users.rights import Principal, Right

MAX_AGE_BEFORE_TEMPLATE = timedelta(days=365)

templates = Template.__table__

SELECT_TEMPLATES = DriverStatement(
    select(
        templates.c.id, templates.c.version, templates.c.allowed_group_ids, templates.c.created_at
    ).where(templates.c.org_id == bindparam("org_id"), templates.c.id == any_(bindparam("ids")))
)


@dataclass(frozen=True)
class WriteContext:
    """Everything that validating a batch reads from the database, loaded once."""

    principal: Principal
    received_at: datetime
    templates: dict[UUID, DriverRow]
    versions: dict[VersionKey, ParsedVersion]


@dataclass(frozen=True)
class ValidWrite:
    """`fixed_columns` are set once, at creation. Each revision replaces `revision_columns`."""

    write: SubmissionWrite
    answers: list[Answer]
    fixed_columns: dict[str, Any]
    revision_columns: dict[str, Any]


async def load_write_context(
    session: AsyncSession, *, principal: Principal, writes: Sequence[SubmissionWrite]
) -> WriteContext:
    template_ids = list({write.template_id for write in writes})
    rows = await SELECT_TEMPLATES.fetch_rows(session, org_id=principal.org_id, ids=template_ids)
    versions = await load_versions_as_of(
        session,
        keys=[(write.template_id, write.template_version) for write in writes],
        latest_numbers={row.id: row.version for row in rows},
    )
    return WriteContext(
        principal=principal,
        received_at=get_now(),
        templates={row.id: row for row in rows},
        versions=versions,
    )


def get_permitted_version(write: SubmissionWrite, context: WriteContext) -> ParsedVersion:
    context.principal.require_right(Right.FILL_FORMS)

    version = context.versions.get((write.template_id, write.template_version))
    if version is None:
        raise NotFoundError("template version", f"{write.template_id}/{write.template_version}")

    allowed_group_ids = context.templates[write.template_id].allowed_group_ids
    if not is_in_allowed_groups(context.principal, allowed_group_ids):
        message = f"template_id={write.template_id} allows none of the user's groups"
        raise ApiError(403, "template_not_allowed", message)
    return version


def derive_columns(answers: list[Answer], version: ParsedVersion) -> dict[str, Any]:
    location = find_location(answers) or {}
    return {
        "title": find_title(answers) or version.name,
        "score": calculate_score(answers),
        "media_ids": list_media_ids(answers),
        "lat": location.get("lat"),
        "lng": location.get("lng"),
        "place_id": UUID(location["placeId"]) if "placeId" in location else None,
        "place_name": location.get("placeName"),
        "search_text": build_search_text(answers),
        "has_personal_values": any(answer.field.is_personal for answer in answers),
    }


def requires_consent(answers: list[Answer], version: ParsedVersion) -> bool:
    field_ids = version.consent_field_ids
    return bool(field_ids) and any(answer.field.id in field_ids for answer in answers)


def validate_write(write: SubmissionWrite, context: WriteContext) -> ValidWrite:
    version = get_permitted_version(write, context)

    evaluation = FormEvaluation(version.layout, write.values)
    if evaluation.errors:
        message = f"submission_id={write.id} has {len(evaluation.errors)} invalid answer(s)"
        raise ApiError(422, "invalid_answers", message, evaluation.errors)

    if not write.consented_at and requires_consent(evaluation.answers, version):
        message = f"submission_id={write.id} has personal answers but no consentedAt"
        raise ApiError(422, "consent_required", message)

    correct_time = partial(
        correct_timestamp,
        sent_at=write.sent_at,
        received_at=context.received_at,
        earliest=context.templates[write.template_id].created_at - MAX_AGE_BEFORE_TEMPLATE,
    )
    return ValidWrite(
        write=write,
        answers=evaluation.answers,
        fixed_columns={
            "id": write.id,
            "org_id": context.principal.org_id,
            "author_id": context.principal.user_id,
            "template_id": write.template_id,
            "template_version": write.template_version,
            "task_id": write.task_id,
            "created_at": correct_time(write.created_at),
        },
        revision_columns={
            "revision_id": write.revision_id,
            "answers": evaluation.values,
            **derive_columns(evaluation.answers, version),
            "consented_at": write.consented_at and correct_time(write.consented_at),
            "updated_at": correct_time(write.updated_at),
            "received_at": context.received_at,
        },
    )
