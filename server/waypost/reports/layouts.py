"""Saved layouts, which everyone with runReports in the organisation shares."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import ApiError, NotFoundError
from waypost.reports.models import ReportLayout, ReportSchedule
from waypost.reports.schemas import ReportLayoutUpdate
from waypost.reports.source import load_published_template
from waypost.reports.tables.columns import list_columns


async def list_layouts(session: AsyncSession, *, org_id: UUID) -> Sequence[ReportLayout]:
    statement = select(ReportLayout).where(ReportLayout.org_id == org_id)
    return (await session.scalars(statement.order_by(func.lower(ReportLayout.name)))).all()


async def lock_layout(session: AsyncSession, *, org_id: UUID, layout_id: UUID) -> ReportLayout:
    layout = await session.get(ReportLayout, layout_id, with_for_update=True)
    if layout is None or layout.org_id != org_id:
        raise NotFoundError("report layout", layout_id)
    return layout


async def get_optional_layout(
    session: AsyncSession, *, template_id: UUID, layout_id: UUID | None
) -> ReportLayout | None:
    """The caller checks the template's organisation. The lock defers a concurrent deletion."""
    if layout_id is None:
        return None
    layout = await session.get(ReportLayout, layout_id, with_for_update={"read": True})
    if layout is None or layout.template_id != template_id:
        raise NotFoundError("report layout", layout_id)
    return layout


async def save_layout(
    session: AsyncSession, *, layout: ReportLayout, body: ReportLayoutUpdate
) -> None:
    template = await load_published_template(
        session, org_id=layout.org_id, template_id=layout.template_id
    )
    unused_keys = {column.key for column in list_columns(template)}
    for index, column in enumerate(body.columns):
        if column.key not in unused_keys:
            message = f"key={column.key} is repeated or is not a column of the template"
            raise ApiError(
                422, "invalid_request", message, {f"columns.{index}.key": "invalid_value"}
            )
        unused_keys.remove(column.key)

    layout.name = body.name
    layout.columns = [column.model_dump() for column in body.columns]
    session.add(layout)
    await session.flush()


async def delete_layout(session: AsyncSession, *, org_id: UUID, layout_id: UUID) -> None:
    layout = await lock_layout(session, org_id=org_id, layout_id=layout_id)
    if await session.scalar(select(exists().where(ReportSchedule.layout_id == layout_id))):
        raise ApiError(409, "report_layout_in_use", f"a schedule uses layout_id={layout_id}")
    await session.delete(layout)
