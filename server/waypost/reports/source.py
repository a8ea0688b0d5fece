"""Reads the submissions of a report or export, as far as the principal may see them."""

from collections.abc import AsyncIterator, Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

import orjson
from sqlalchemy import ColumnElement, Text, cast, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from waypost.core.errors import ApiError
from waypost.forms.layout import FormLayout, Values
from waypost.submissions.filters import SubmissionFilters, build_conditions
from waypost.submissions.visibility import submissions, withhold_personal_values
from waypost.templates.service import get_template
from waypost.templates.version_cache import load_versions
from waypost.users.models import User
from waypost.users.rights import Principal

BATCH_SIZE = 600

users = User.__table__

SELECT_BATCH = (
    select(
        submissions.c.id,
        submissions.c.template_version,
        submissions.c.author_id,
        users.c.display_name,
        submissions.c.title,
        submissions.c.score,
        submissions.c.created_at,
        submissions.c.updated_at,
        # orjson parses JSON faster than the driver's json module.
        cast(submissions.c.answers, Text),
    )
    .join(users, users.c.id == submissions.c.author_id)
    .order_by(submissions.c.created_at, submissions.c.id)
    .limit(BATCH_SIZE)
)


class ReportSubmission(NamedTuple):
    """The timestamps are in the organisation's time zone."""

    id: UUID
    template_version: int
    author_id: UUID
    author_name: str
    title: str
    score: float | None
    created_at: datetime
    updated_at: datetime
    values: Values


@dataclass(frozen=True)
class PublishedTemplate:
    """`versions` maps each version number to its fields, newest first."""

    name: str
    versions: Mapping[int, FormLayout]


async def load_published_template(
    session: AsyncSession, *, org_id: UUID, template_id: UUID
) -> PublishedTemplate:
    template = await get_template(session, org_id=org_id, template_id=template_id)
    if template.version == 0:
        message = f"template_id={template_id} has no published version"
        raise ApiError(422, "report_template_unpublished", message)

    keys = [(template_id, number) for number in range(template.version, 0, -1)]
    versions = await load_versions(session, keys=keys)
    return PublishedTemplate(versions[keys[0]].name, {key[1]: versions[key].layout for key in keys})


def build_report_conditions(
    principal: Principal, filters: SubmissionFilters
) -> list[ColumnElement[bool]]:
    return build_conditions(principal, filters.model_copy(update={"status": "synced"}))


async def iterate_batches(
    session_factory: async_sessionmaker[AsyncSession],
    *,
    principal: Principal,
    filters: SubmissionFilters,
    template: PublishedTemplate,
) -> AsyncIterator[list[ReportSubmission]]:
    """Oldest first. Each batch has its own transaction, so a slow reader holds no connection."""
    time_zone = ZoneInfo(principal.time_zone)
    first_statement = statement = SELECT_BATCH.where(
        *build_report_conditions(principal, filters),
        # A version that is published during the export has no columns in it.
        submissions.c.template_version <= max(template.versions),
    )

    while True:
        async with session_factory() as session:
            rows = (await session.execute(statement)).all()
        if not rows:
            return

        batch = []
        for *attributes, created_at, updated_at, answers in rows:
            timestamps = [created_at.astimezone(time_zone), updated_at.astimezone(time_zone)]
            submission = ReportSubmission._make([*attributes, *timestamps, orjson.loads(answers)])
            withhold_personal_values(
                submission.values,
                principal=principal,
                author_id=submission.author_id,
                layout=template.versions[submission.template_version],
            )
            batch.append(submission)
        yield batch

        sort_key = tuple_(submissions.c.created_at, submissions.c.id)
        statement = first_statement.where(sort_key > (rows[-1].created_at, rows[-1].id))
