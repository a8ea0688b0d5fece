"""Reads tasks with their places."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Executable, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import NotFoundError
from waypost.core.paging import Page, decode_cursor, encode_cursor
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
TASK_READS = TypeAdapter(list[TaskRead])
SELECT_TASKS = select(
    *(column for column in tasks.c if column.name in TaskRead.model_fields),
    places.c.name.label("place_name"),
    places.c.address.label("place_address"),
    places.c.lat,
    places.c.lng,
).select_from(tasks.outerjoin(places))


async def load_tasks(session: AsyncSession, statement: Executable) -> list[TaskRead]:
    result = await session.execute(statement)
    names = list(result.keys())
    return TASK_READS.validate_python([dict(zip(names, row, strict=True)) for row in result.all()])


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


async def list_tasks(
    session: AsyncSession, *, principal: Principal, query: TaskListQuery
) -> Page[TaskRead]:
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
    if len(items) <= query.limit:
        return Page(items=items)
    items.pop()
    return Page(items=items, next_cursor=encode_cursor((items[-1].start, items[-1].id)))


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
