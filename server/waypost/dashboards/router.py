"""Dashboard routes. An organisation has one dashboard, and its items are widgets."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from waypost.auth.dependencies import require_right
from waypost.core.paging import Page
from waypost.core.resources import DatabaseSession
from waypost.dashboards import widgets
from waypost.dashboards.periods import Period
from waypost.dashboards.schemas import (
    WidgetDefinition,
    WidgetOrder,
    WidgetRead,
    WidgetValues,
    WidgetWithValues,
    WidgetWrite,
)
from waypost.dashboards.validation import validate_definition
from waypost.dashboards.values import calculate_values
from waypost.users.rights import Principal, Right

DEFAULT_PERIOD: Period = "last30Days"

Viewer = Annotated[Principal, Depends(require_right(Right.VIEW_DASHBOARDS))]


async def get_editor(principal: Viewer) -> Principal:
    """A freely defined widget can single out another user's answers, so it needs viewAll."""
    principal.require_right(Right.VIEW_ALL)
    return principal


Editor = Annotated[Principal, Depends(get_editor)]

router = APIRouter(prefix="/dashboards", tags=["dashboards"])


@router.get("")
async def list_widgets(session: DatabaseSession, principal: Viewer) -> Page[WidgetRead]:
    rows = await widgets.list_widgets(session, org_id=principal.org_id)
    return Page(items=[WidgetRead.model_validate(row) for row in rows])


@router.post("", status_code=201)
async def create_widget(
    body: WidgetWrite, session: DatabaseSession, principal: Editor
) -> WidgetRead:
    widget = await widgets.create_widget(session, org_id=principal.org_id, body=body)
    return WidgetRead.model_validate(widget)


@router.get("/values")
async def list_widget_values(
    session: DatabaseSession, principal: Viewer, period: Period = DEFAULT_PERIOD
) -> Page[WidgetWithValues]:
    """Every widget with its values, in order."""
    items = []
    for widget in (await list_widgets(session, principal)).items:
        values = await calculate_values(
            session, principal=principal, definition=widget, period=period
        )
        items.append(WidgetWithValues(widget=widget, values=values))
    return Page(items=items)


@router.post("/preview")
async def preview_widget(
    body: WidgetDefinition,
    session: DatabaseSession,
    principal: Editor,
    period: Period = DEFAULT_PERIOD,
) -> WidgetValues:
    """The values of a widget that is not saved."""
    await validate_definition(session, org_id=principal.org_id, definition=body)
    return await calculate_values(session, principal=principal, definition=body, period=period)


@router.put("/order", status_code=204)
async def reorder_widgets(body: WidgetOrder, session: DatabaseSession, principal: Editor) -> None:
    """Unknown ids are ignored, and unlisted widgets go last."""
    await widgets.reorder_widgets(session, org_id=principal.org_id, ids=body.ids)


@router.get("/{widget_id}")
async def get_widget(widget_id: UUID, session: DatabaseSession, principal: Viewer) -> WidgetRead:
    widget = await widgets.get_widget(session, org_id=principal.org_id, widget_id=widget_id)
    return WidgetRead.model_validate(widget)


@router.put("/{widget_id}")
async def update_widget(
    widget_id: UUID, body: WidgetWrite, session: DatabaseSession, principal: Editor
) -> WidgetRead:
    widget = await widgets.update_widget(
        session, org_id=principal.org_id, widget_id=widget_id, body=body
    )
    return WidgetRead.model_validate(widget)


@router.delete("/{widget_id}", status_code=204)
async def delete_widget(widget_id: UUID, session: DatabaseSession, principal: Editor) -> None:
    await widgets.delete_widget(session, org_id=principal.org_id, widget_id=widget_id)


@router.get("/{widget_id}/values")
async def get_widget_values(
    widget_id: UUID, session: DatabaseSession, principal: Viewer, period: Period = DEFAULT_PERIOD
) -> WidgetValues:
    widget = await get_widget(widget_id, session, principal)
    return await calculate_values(session, principal=principal, definition=widget, period=period)
