from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from waypost.auth.dependencies import CurrentPrincipal, require_right
from waypost.core.paging import Page
from waypost.core.resources import DatabaseSession
from waypost.templates import editing, service
from waypost.templates.models import Template, TemplateStatus
from waypost.templates.schemas import (
    MAX_VERSION,
    TemplateCreate,
    TemplatePrecondition,
    TemplateRead,
    TemplateSummary,
    TemplateUpdate,
    TemplateVersionRead,
)
from waypost.users.rights import Principal, Right

FormBuilder = Annotated[Principal, Depends(require_right(Right.BUILD_FORMS))]

router = APIRouter(prefix="/templates", tags=["templates"])


async def lock_template(
    template_id: UUID, session: DatabaseSession, principal: FormBuilder
) -> Template:
    return await editing.lock_template(session, org_id=principal.org_id, template_id=template_id)


LockedTemplate = Annotated[Template, Depends(lock_template)]


@router.get("")
async def list_templates(
    session: DatabaseSession, principal: CurrentPrincipal
) -> Page[TemplateSummary]:
    """Lists templates without their fields, which are read per version."""
    return Page(items=await service.list_templates(session, principal=principal))


@router.post("", status_code=201)
async def create_template(
    body: TemplateCreate, session: DatabaseSession, principal: FormBuilder
) -> TemplateRead:
    template = await editing.create_template(session, org_id=principal.org_id, body=body)
    return TemplateRead.model_validate(template)


@router.get("/{template_id}")
async def get_template(
    template_id: UUID, session: DatabaseSession, principal: FormBuilder
) -> TemplateRead:
    """Returns the working copy."""
    template = await service.get_template(session, org_id=principal.org_id, template_id=template_id)
    return TemplateRead.model_validate(template)


@router.put("/{template_id}")
async def update_template(
    body: TemplateUpdate, session: DatabaseSession, template: LockedTemplate
) -> TemplateRead:
    await editing.update_template(session, template=template, body=body)
    return TemplateRead.model_validate(template)


@router.post("/{template_id}/publish")
async def publish_template(
    session: DatabaseSession, template: LockedTemplate, body: TemplatePrecondition | None = None
) -> TemplateRead:
    editing.require_current_base(template, body.base_updated_at if body else None)
    await editing.publish_template(session, template=template)
    return TemplateRead.model_validate(template)


@router.post("/{template_id}/archive")
async def archive_template(template: LockedTemplate) -> TemplateRead:
    editing.set_status(template, TemplateStatus.ARCHIVED)
    return TemplateRead.model_validate(template)


@router.post("/{template_id}/restore")
async def restore_template(template: LockedTemplate) -> TemplateRead:
    editing.restore_template(template)
    return TemplateRead.model_validate(template)


@router.delete("/{template_id}", status_code=204)
async def delete_template(session: DatabaseSession, template: LockedTemplate) -> None:
    """Deletes a template that was never published."""
    await editing.delete_template(session, template=template)


@router.get("/{template_id}/versions/{version}")
async def get_template_version(
    template_id: UUID,
    version: Annotated[int, Path(ge=1, le=MAX_VERSION)],
    session: DatabaseSession,
    principal: CurrentPrincipal,
) -> TemplateVersionRead:
    template_version = await service.get_template_version(
        session, org_id=principal.org_id, template_id=template_id, version=version
    )
    return TemplateVersionRead.model_validate(template_version)
