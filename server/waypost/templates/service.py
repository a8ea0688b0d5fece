"""Reads templates."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from waypost.core.errors import NotFoundError
from waypost.core.lookups import get_organisation_row
from waypost.templates.access import is_in_allowed_groups
from waypost.templates.models import Template, TemplateVersion
from waypost.templates.schemas import TemplateSummary
from waypost.users.rights import Principal, Right

# These rights work with every published template, whichever groups may fill it in.
ORGANISATION_WIDE_RIGHTS = frozenset(
    {Right.VIEW_ALL, Right.PLAN_TASKS, Right.VIEW_DASHBOARDS, Right.RUN_REPORTS}
)


async def list_templates(session: AsyncSession, *, principal: Principal) -> list[TemplateSummary]:
    """Form builders see working copies. Everyone else sees published names."""
    rows = await session.execute(
        select(Template, TemplateVersion.name)
        .options(defer(Template.fields))
        .outerjoin(
            TemplateVersion,
            (TemplateVersion.template_id == Template.id)
            & (TemplateVersion.version == Template.version),
        )
        .where(Template.org_id == principal.org_id)
        .order_by(Template.name, Template.id)
    )
    if Right.BUILD_FORMS in principal.rights:
        return [TemplateSummary.model_validate(template) for template, _ in rows]

    sees_all_groups = not principal.rights.isdisjoint(ORGANISATION_WIDE_RIGHTS)
    return [
        TemplateSummary.model_validate(template).model_copy(update={"name": published_name})
        for template, published_name in rows
        if published_name is not None
        and (sees_all_groups or is_in_allowed_groups(principal, template.allowed_group_ids))
    ]


async def get_template(session: AsyncSession, *, org_id: UUID, template_id: UUID) -> Template:
    return await get_organisation_row(session, Template, org_id=org_id, row_id=template_id)


async def get_template_version(
    session: AsyncSession, *, org_id: UUID, template_id: UUID, version: int
) -> TemplateVersion:
    """Any member may read a version: a user who lost access still has submissions on it."""
    template_version = await session.scalar(
        select(TemplateVersion)
        .join(Template)
        .where(
            Template.org_id == org_id,
            Template.id == template_id,
            TemplateVersion.version == version,
        )
    )
    if template_version is None:
        raise NotFoundError("template version", f"{template_id}/{version}")
    return template_version
