"""Reads tasks with their places."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Executable, Text, Uuid, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import NotFoundError
from waypost.core.paging import decode_cursor, encode_cursor
from waypost.places.models import Place
from waypost.tasks.access import build_visibility_filter
from waypost.tasks.models import OPEN_STATUSES, Task
from waypost.tasks.recurrence import list_periods
from waypost.tasks.schemas import MAX_DURATION, OverlapQuery, TaskListQuery, TaskRead, Timestamp
from waypost.users.rights import Principal

MAX_OVERLAP_COUNT = 100

tasks = Task.__table__
places = Place.__table__

SORT_KEY = TypeAdapter(tuple[Timestamp, UUID])
COLUMNS = {
    **dict(tasks.c.items()),
    "place_name": places.c.name,
    "place_address": places.c.address,
    "lat": places.c.lat,
    "lng": places.c.lng,
}

# A TaskRead as a dict with the API's attribute names. Validating and serialising 5,000 models
# with UUID objects takes longer than the query.
TaskJson = dict[str, Any]


def build_json_column(name: str) -> ColumnElement[Any]:
    column = COLUMNS[name]
    expression = column.cast(Text) if isinstance(column.type, Uuid) else column
    return expression.label(to_camel(name))


SELECT_TASKS = select(*map(build_json_column, TaskRead.model_fields)).select_from(
    tasks.outerjoin(places)
)


async def load_tasks(session: AsyncSession, statement: Executable) -> list[TaskJson]:
    result = await session.execute(statement)
    names = list(map(str, result.keys()))
    return [dict(zip(names, row, strict=True)) for row in result.all()]


def build_conditions(query: TaskListQuery) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if query.ends_after:
        # The bound on start limits the index scan. A clock change can lengthen an occurrence.
        earliest_start = query.ends_after - 2 * MAX_DURATION
        is_recent = (tasks.c.end > query.ends_after) & (tasks.c.start > earliest_start)
        is_open = tasks.c.status.in_(OPEN_STATUSES)
        conditions.append(is_recent | is_open if query.include_overdue else is_recent)
    if query.starts_before:
        conditions.append(tasks.c.start < query.starts_before)
    if query.assignee_id:
        conditions.append(tasks.c.assignee_ids.overlap(query.assignee_id))
    if query.status:
        conditions.append(tasks.c.status.in_(query.status))
    return conditions


async def render_task_page(
    session: AsyncSession, *, principal: Principal, query: TaskListQuery
) -> bytes:
    """Return a Page[TaskRead] as JSON."""
    is_ascending = query.order == "asc"
    sort_columns = (tasks.c.start, tasks.c.id)
    statement = (
        SELECT_TASKS.where(build_visibility_filter(principal), *build_conditions(query))
        .order_by(*(column.asc() if is_ascending else column.desc() for column in sort_columns))
        .limit(query.limit + 1)
    )
    if query.cursor:
        row_key, cursor_key = tuple_(*sort_columns), decode_cursor(query.cursor, SORT_KEY)
        statement = statement.where(row_key > cursor_key if is_ascending else row_key < cursor_key)

    items = await load_tasks(session, statement)
    next_cursor = None
    if len(items) > query.limit:
        items.pop()
        next_cursor = encode_cursor((items[-1]["start"], items[-1]["id"]))
    return to_json({"items": items, "nextCursor": next_cursor})


async def get_task(session: AsyncSession, *, principal: Principal, task_id: UUID) -> TaskRead:
    statement = SELECT_TASKS.where(build_visibility_filter(principal), tasks.c.id == task_id)
    items = await load_tasks(session, statement)
    if not items:
        raise NotFoundError("task", task_id)
    return TaskRead.model_validate(items[0])


async def list_overlapping_tasks(
    session: AsyncSession, *, principal: Principal, query: OverlapQuery
) -> list[TaskRead]:
    periods = list_periods(query, default_time_zone=principal.time_zone)
    statement = (
        SELECT_TASKS.where(
            build_visibility_filter(principal),
            tasks.c.id != query.excluded_task_id,
            tasks.c.status.in_(OPEN_STATUSES),
            tasks.c.assignee_ids.overlap(query.assignee_ids),
            or_(*((tasks.c.start < end) & (tasks.c.end > start) for start, end in periods)),
        )
        .order_by(tasks.c.start, tasks.c.id)
        .limit(MAX_OVERLAP_COUNT)
    )
    return [TaskRead.model_validate(item) for item in await load_tasks(session, statement)]
