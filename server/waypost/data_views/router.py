"""Data view routes. None changes data.

Queries are request bodies, so that no proxy logs a position, or the answer in a table's cursor.
"""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.auth.dependencies import CurrentPrincipal
from waypost.core.paging import Page
from waypost.core.resources import DatabaseSession
from waypost.data_views import counts, rows
from waypost.data_views.filters import ViewFilters
from waypost.data_views.schemas import (
    Cluster,
    ClusterQuery,
    DayCount,
    DayCountQuery,
    RowQuery,
    SubmissionCount,
)
from waypost.submissions.reading import force_custom_plans
from waypost.submissions.schemas import SubmissionRead
from waypost.templates.models import Template, TemplateVersion
from waypost.templates.schemas import TemplateVersionRead
from waypost.templates.service import get_template
from waypost.users.rights import Principal

router = APIRouter(prefix="/data-views", tags=["data_views"])


async def prepare_view(
    session: AsyncSession, principal: Principal, filters: ViewFilters
) -> Template:
    await force_custom_plans(session)
    return await get_template(session, org_id=principal.org_id, template_id=filters.template_id)


@router.post("/rows")
async def list_view_rows(
    body: RowQuery, session: DatabaseSession, principal: CurrentPrincipal
) -> Page[SubmissionRead]:
    """With viewAll, sorting by a field that is personal in any version needs viewPersonalData."""
    template = await prepare_view(session, principal, body)
    return await rows.list_rows(session, principal=principal, template=template, query=body)


@router.post("/count")
async def count_view_rows(
    body: ViewFilters, session: DatabaseSession, principal: CurrentPrincipal
) -> SubmissionCount:
    await prepare_view(session, principal, body)
    count = await counts.count_submissions(session, principal=principal, filters=body)
    return SubmissionCount(count=count)


@router.post("/days")
async def list_day_counts(
    body: DayCountQuery, session: DatabaseSession, principal: CurrentPrincipal
) -> Page[DayCount]:
    """Counts one month's submissions per day in the organisation's time zone."""
    await prepare_view(session, principal, body)
    return Page(items=await counts.count_by_day(session, principal=principal, query=body))


@router.post("/clusters")
async def list_map_clusters(
    body: ClusterQuery, session: DatabaseSession, principal: CurrentPrincipal
) -> Page[Cluster]:
    """Groups the positions in `viewport` on a grid, largest cluster first."""
    await prepare_view(session, principal, body)
    return Page(items=await counts.list_clusters(session, principal=principal, query=body))


@router.get("/versions")
async def list_view_versions(
    template_id: Annotated[UUID, Query(alias="templateId")],
    session: DatabaseSession,
    principal: CurrentPrincipal,
) -> Page[TemplateVersionRead]:
    """Every published version, newest first. Their fields are the table's columns."""
    await get_template(session, org_id=principal.org_id, template_id=template_id)
    versions = await session.scalars(
        select(TemplateVersion)
        .where(TemplateVersion.template_id == template_id)
        .order_by(TemplateVersion.version.desc())
    )
    return Page(items=[TemplateVersionRead.model_validate(version) for version in versions])
