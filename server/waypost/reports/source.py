"""Reads the submissions of a report or export, as far as the principal may see them."""

import asyncio
from collections.abc import AsyncIterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from operator import methodcaller
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

import orjson
from sqlalchemy import ColumnElement, Row, Text, bindparam, cast, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from waypost.core.errors import ApiError
from waypost.forms.layout import FormLayout, Values
from waypost.submissions.filters import SubmissionFilters, build_conditions
from waypost.submissions.visibility import submissions, withhold_personal_values
from waypost.templates.service import get_template
from waypost.templates.version_cache import load_versions
from waypost.users.models import User
from waypost.users.rights import Principal

FETCH_SIZE = 1200
# The parsed answers of a batch fit in the CPU's cache.
BATCH_SIZE = 150
# Other requests wait while a batch is processed, so a wide form gets smaller batches.
MAX_ANSWERS_PER_BATCH = 15_000

users = User.__table__

SELECT_ROWS = (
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
    .limit(FETCH_SIZE)
)
IS_AFTER_CURSOR = tuple_(submissions.c.created_at, submissions.c.id) > tuple_(
    bindparam("last_created_at", type_=submissions.c.created_at.type),
    bindparam("last_id", type_=submissions.c.id.type),
)
# Without a BEGIN before it, a query is sent as soon as its task starts.
AUTOCOMMIT = {"isolation_level": "AUTOCOMMIT"}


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


def build_submissions(
    rows: Sequence[Sequence[Any]], principal: Principal, template: PublishedTemplate
) -> list[ReportSubmission]:
    *attributes, created_ats, updated_ats, answers = zip(*rows, strict=True)
    convert_timestamp = methodcaller("astimezone", ZoneInfo(principal.time_zone))
    converted_rows = zip(
        *attributes,
        map(convert_timestamp, created_ats),
        map(convert_timestamp, updated_ats),
        map(orjson.loads, answers),
        strict=True,
    )

    batch = list(map(ReportSubmission._make, converted_rows))
    for submission in batch:
        withhold_personal_values(
            submission.values,
            principal=principal,
            author_id=submission.author_id,
            layout=template.versions[submission.template_version],
        )
    return batch


async def iterate_batches(
    session_factory: async_sessionmaker[AsyncSession],
    *,
    principal: Principal,
    filters: SubmissionFilters,
    template: PublishedTemplate,
) -> AsyncIterator[list[ReportSubmission]]:
    """Oldest first. Each query has its own session, so a slow reader holds no connection."""
    first_statement = SELECT_ROWS.where(
        *build_report_conditions(principal, filters),
        # A version that is published during the export has no columns in it.
        submissions.c.template_version <= max(template.versions),
    )
    next_statement = first_statement.where(IS_AFTER_CURSOR)

    field_count = max(len(layout.fields) for layout in template.versions.values())
    batch_size = min(BATCH_SIZE, MAX_ANSWERS_PER_BATCH // field_count)

    async def fetch_rows(cursor: dict[str, Any]) -> Sequence[Row[*tuple[Any, ...]]]:
        async with session_factory() as session:
            connection = await session.connection(execution_options=AUTOCOMMIT)
            statement = next_statement if cursor else first_statement
            return (await connection.execute(statement, cursor)).all()

    rows = await fetch_rows({})
    while rows:
        # PostgreSQL reads the next rows while these are processed.
        cursor = {"last_created_at": rows[-1].created_at, "last_id": rows[-1].id}
        next_rows = asyncio.create_task(fetch_rows(cursor))

        for start in range(0, len(rows), batch_size):
            # Lets that query, and other requests, run between batches.
            await asyncio.sleep(0)
            yield build_submissions(rows[start : start + batch_size], principal, template)
        rows = await next_rows
