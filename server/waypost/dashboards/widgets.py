"""Creates, changes and orders an organisation's widgets."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import ApiError
from waypost.core.locks import acquire_lock
from waypost.core.lookups import get_organisation_row
from waypost.dashboards.models import Widget
from waypost.dashboards.schemas import MAX_WIDGET_COUNT, WidgetWrite
from waypost.dashboards.validation import validate_definition


async def list_widgets(session: AsyncSession, *, org_id: UUID) -> Sequence[Widget]:
    statement = select(Widget).where(Widget.org_id == org_id).order_by(Widget.order)
    return (await session.scalars(statement)).all()


async def get_widget(session: AsyncSession, *, org_id: UUID, widget_id: UUID) -> Widget:
    return await get_organisation_row(session, Widget, org_id=org_id, row_id=widget_id)


async def lock_dashboard(session: AsyncSession, *, org_id: UUID) -> None:
    """Serialise the changes to one organisation's widgets."""
    await acquire_lock(session, f"dashboard/{org_id}")


async def create_widget(session: AsyncSession, *, org_id: UUID, body: WidgetWrite) -> Widget:
    await validate_definition(session, org_id=org_id, definition=body)

    await lock_dashboard(session, org_id=org_id)
    widgets = await list_widgets(session, org_id=org_id)
    if len(widgets) >= MAX_WIDGET_COUNT:
        message = f"org_id={org_id} already has max_widget_count={MAX_WIDGET_COUNT}"
        raise ApiError(422, "too_many_widgets", message)

    order = widgets[-1].order + 1 if widgets else 0
    widget = Widget(org_id=org_id, order=order, **dict(body))
    session.add(widget)
    await session.flush()
    return widget


async def update_widget(
    session: AsyncSession, *, org_id: UUID, widget_id: UUID, body: WidgetWrite
) -> Widget:
    await lock_dashboard(session, org_id=org_id)
    widget = await get_widget(session, org_id=org_id, widget_id=widget_id)
    await validate_definition(session, org_id=org_id, definition=body)

    for name, value in body:
        setattr(widget, name, value)
    return widget


async def delete_widget(session: AsyncSession, *, org_id: UUID, widget_id: UUID) -> None:
    await lock_dashboard(session, org_id=org_id)
    await session.delete(await get_widget(session, org_id=org_id, widget_id=widget_id))


async def reorder_widgets(session: AsyncSession, *, org_id: UUID, ids: Sequence[UUID]) -> None:
    await lock_dashboard(session, org_id=org_id)
    indexes = {widget_id: index for index, widget_id in enumerate(ids)}
    widgets = sorted(
        await list_widgets(session, org_id=org_id),
        key=lambda widget: indexes.get(widget.id, len(ids)),
    )
    for order, widget in enumerate(widgets):
        widget.order = order
