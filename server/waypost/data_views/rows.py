"""Pages through the filtered submissions in the order of any table column."""

from typing import Annotated, Any

from pydantic import FiniteFloat, StringConstraints, TypeAdapter
from sqlalchemy import ColumnElement, Text, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.paging import CreationKey, Page, decode_cursor, encode_cursor
from waypost.data_views.filters import build_view_conditions
from waypost.data_views.schemas import RowQuery
from waypost.data_views.sort_keys import build_sort_key
from waypost.submissions.reading import (
    NEWEST_FIRST,
    SELECT_SUBMISSIONS,
    build_submission_reads,
    creation_order,
    list_by_creation,
    users,
)
from waypost.submissions.schemas import SubmissionRead
from waypost.submissions.visibility import submissions
from waypost.templates.models import Template
from waypost.templates.version_cache import load_versions
from waypost.users.rights import Principal

# Sanitizing would strip a truncated key's trailing space, so U+0000 is rejected instead.
TextKey = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
TEXT_CURSOR = TypeAdapter[tuple[Any, CreationKey]](tuple[TextKey | None, CreationKey])
NUMBER_CURSOR = TypeAdapter[tuple[Any, CreationKey]](tuple[FiniteFloat | None, CreationKey])


def build_cursor_condition(
    sort_key: ColumnElement[Any], *, cursor: str, is_descending: bool
) -> ColumnElement[bool]:
    cursor_type = TEXT_CURSOR if isinstance(sort_key.type, Text) else NUMBER_CURSOR
    value, creation_key = decode_cursor(cursor, cursor_type)
    is_older = creation_order < creation_key
    if value is None:
        return sort_key.is_(None) & is_older

    follows_value = sort_key < value if is_descending else sort_key > value
    return or_(sort_key.is_(None), follows_value, is_older & (sort_key == value))


async def list_by_sort_key(
    session: AsyncSession, *, principal: Principal, query: RowQuery, sort_key: ColumnElement[Any]
) -> Page[SubmissionRead]:
    """Empty cells come last in both directions, and equal cells are newest first."""
    conditions = build_view_conditions(principal, query)
    if query.cursor:
        conditions.append(
            build_cursor_condition(sort_key, cursor=query.cursor, is_descending=query.is_descending)
        )
    direction = sort_key.desc() if query.is_descending else sort_key.asc()
    order = [direction.nulls_last(), *NEWEST_FIRST]

    # Sorting ids avoids copying every submission's answers. The planner drops an unused outer join.
    page_ids = (
        select(submissions.c.id)
        .outerjoin(users, users.c.id == submissions.c.author_id)
        .where(*conditions)
        .order_by(*order)
        .limit(query.limit + 1)
        .correlate(None)
    )
    result = await session.execute(
        SELECT_SUBMISSIONS.add_columns(sort_key.label("sort_key"))
        .where(submissions.c.id.in_(page_ids))
        .order_by(*order)
    )
    rows = result.all()

    items = await build_submission_reads(session, principal=principal, rows=rows[: query.limit])
    if len(rows) <= query.limit:
        return Page(items=items)
    last_row = rows[query.limit - 1]
    cursor = encode_cursor((last_row.sort_key, (last_row.created_at, last_row.id)))
    return Page(items=items, next_cursor=cursor)


async def list_rows(
    session: AsyncSession, *, principal: Principal, template: Template, query: RowQuery
) -> Page[SubmissionRead]:
    if query.sort_by == "$createdAt":
        return await list_by_creation(
            session,
            principal=principal,
            conditions=build_view_conditions(principal, query),
            paging=query,
        )

    keys = [(template.id, number) for number in range(1, template.version + 1)]
    versions = await load_versions(session, keys=keys)
    layouts = {number: version.layout for (_, number), version in versions.items()}
    sort_key = build_sort_key(query.sort_by, principal=principal, layouts_by_version=layouts)
    return await list_by_sort_key(session, principal=principal, query=query, sort_key=sort_key)
