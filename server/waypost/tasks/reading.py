"""Reads tasks with their places."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import ColumnElement, DateTime, Executable, Text, func, or_, select, true, tuple_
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


def build_json_value(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Format a timestamp as Pydantic does, whatever the connection's time zone."""
    if not isinstance(column.type, DateTime):
        return column
    iso_text = func.to_char(func.timezone("UTC", column), 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')
    return func.replace(iso_text, ".000000", "")


# PostgreSQL renders each TaskRead. For a month of 5,000 tasks, creating the Python objects and
# collecting them takes several times as long as the query.
TASK_READ = (
    select(
        *(build_json_value(COLUMNS[name]).label(to_camel(name)) for name in TaskRead.model_fields)
    )
    .correlate(tasks, places)
    .lateral()
)
SELECT_TASKS = select(func.row_to_json(TASK_READ.table_valued()).cast(Text)).select_from(
    tasks.outerjoin(places).join(TASK_READ, true())
)


async def load_tasks(session: AsyncSession, statement: Executable) -> list[TaskRead]:
    return [TaskRead.model_validate_json(item) for item in await session.scalars(statement)]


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
) -> str:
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

    items = list(await session.scalars(statement))
    next_cursor = None
    if len(items) > query.limit:
        items.pop()
        last_task = TaskRead.model_validate_json(items[-1])
        next_cursor = encode_cursor((last_task.start, last_task.id))
    return f'{{"items":[{",".join(items)}],"nextCursor":{to_json(next_cursor).decode()}}}'


async def get_task(session: AsyncSession, *, principal: Principal, task_id: UUID) -> TaskRead:
    statement = SELECT_TASKS.where(build_visibility_filter(principal), tasks.c.id == task_id)
    items = await load_tasks(session, statement)
    if not items:
        raise NotFoundError("task", task_id)
    return items[0]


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
    return await load_tasks(session, statement)
