from uuid import UUID

from fastapi import APIRouter

from waypost.core.paging import Page
from waypost.core.resources import DatabaseSession
from waypost.reports import layouts
from waypost.reports.dependencies import ReportRunner
from waypost.reports.models import ReportLayout
from waypost.reports.schemas import (
    ReportColumnRead,
    ReportLayoutCreate,
    ReportLayoutRead,
    ReportLayoutUpdate,
)
from waypost.reports.source import load_published_template
from waypost.reports.tables.columns import list_columns

router = APIRouter()


@router.get("/templates/{template_id}/columns")
async def list_report_columns(
    template_id: UUID, session: DatabaseSession, principal: ReportRunner
) -> Page[ReportColumnRead]:
    """The columns that a layout can select, across all versions of the template."""
    template = await load_published_template(
        session, org_id=principal.org_id, template_id=template_id
    )
    return Page(items=[ReportColumnRead.model_validate(item) for item in list_columns(template)])


@router.get("/report-layouts")
async def list_report_layouts(
    session: DatabaseSession, principal: ReportRunner
) -> Page[ReportLayoutRead]:
    items = await layouts.list_layouts(session, org_id=principal.org_id)
    return Page(items=[ReportLayoutRead.model_validate(item) for item in items])


@router.post("/report-layouts", status_code=201)
async def create_report_layout(
    body: ReportLayoutCreate, session: DatabaseSession, principal: ReportRunner
) -> ReportLayoutRead:
    layout = ReportLayout(org_id=principal.org_id, template_id=body.template_id)
    await layouts.save_layout(session, layout=layout, body=body)
    return ReportLayoutRead.model_validate(layout)


@router.put("/report-layouts/{layout_id}")
async def update_report_layout(
    layout_id: UUID, body: ReportLayoutUpdate, session: DatabaseSession, principal: ReportRunner
) -> ReportLayoutRead:
    layout = await layouts.lock_layout(session, org_id=principal.org_id, layout_id=layout_id)
    await layouts.save_layout(session, layout=layout, body=body)
    return ReportLayoutRead.model_validate(layout)


@router.delete("/report-layouts/{layout_id}", status_code=204)
async def delete_report_layout(
    layout_id: UUID, session: DatabaseSession, principal: ReportRunner
) -> None:
    await layouts.delete_layout(session, org_id=principal.org_id, layout_id=layout_id)
