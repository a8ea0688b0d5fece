"""Changes a template's working copy and status."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.clock import get_now
from waypost.core.errors import ApiError, NotFoundError
from waypost.forms.definition import find_compatibility_errors, find_definition_errors
from waypost.forms.fields.registry import FIELD_LIST, FieldDef
from waypost.templates.models import Template, TemplateStatus, TemplateVersion
from waypost.templates.schemas import TemplateCreate, TemplateUpdate
from waypost.templates.version_cache import ParsedVersion, load_versions
from waypost.users.service import list_groups

# Writes that were validated before the publication have committed by then.
RECLASSIFICATION_DELAY = timedelta(seconds=30)


async def lock_template(session: AsyncSession, *, org_id: UUID, template_id: UUID) -> Template:
    template = await session.scalar(
        select(Template)
        .where(Template.org_id == org_id, Template.id == template_id)
        .with_for_update(key_share=True)
    )
    if template is None:
        raise NotFoundError("template", template_id)
    return template


async def apply_changes(session: AsyncSession, *, template: Template, body: TemplateCreate) -> None:
    group_ids = {group.id for group in await list_groups(session, org_id=template.org_id)}
    if unknown_ids := set(body.allowed_group_ids) - group_ids:
        message = f"allowedGroupIds has unknown group_id={unknown_ids.pop()}"
        raise ApiError(422, "invalid_request", message, {"allowedGroupIds": "unknown_group"})

    template.name = body.name
    template.fields = FIELD_LIST.dump_python(body.fields, mode="json")
    template.consent_notice = body.consent_notice
    template.allowed_group_ids = body.allowed_group_ids
    template.retention_days = body.retention_days
    template.updated_at = get_now()


async def create_template(session: AsyncSession, *, org_id: UUID, body: TemplateCreate) -> Template:
    template = Template(org_id=org_id)
    await apply_changes(session, template=template, body=body)
    session.add(template)
    await session.flush()
    return template


def require_current_base(template: Template, base_updated_at: datetime | None) -> None:
    if base_updated_at not in (None, template.updated_at):
        message = f"baseUpdatedAt={base_updated_at} is not updatedAt={template.updated_at}"
        raise ApiError(409, "edit_conflict", message)


async def update_template(
    session: AsyncSession, *, template: Template, body: TemplateUpdate
) -> None:
    require_current_base(template, body.base_updated_at)
    await apply_changes(session, template=template, body=body)

    published = await session.get(TemplateVersion, (template.id, template.version))
    template.has_unpublished_changes = (
        published is None
        or published.name != template.name
        or published.fields != template.fields
        or published.consent_notice != template.consent_notice
    )


async def load_published_versions(
    session: AsyncSession, *, template: Template
) -> list[ParsedVersion]:
    """Oldest first."""
    keys = [(template.id, version) for version in range(1, template.version + 1)]
    versions = await load_versions(session, keys=keys)
    return [versions[key] for key in keys]


def find_publishing_errors(
    fields: Sequence[FieldDef], published_versions: Sequence[ParsedVersion]
) -> dict[str, str]:
    """Every version counts, because a field that the latest one lacks still has answers."""
    errors: dict[str, str] = {}
    for version in published_versions:
        errors |= find_compatibility_errors(fields, version.layout.fields)
    return errors | find_definition_errors(fields)


def changes_personal_mark(field: FieldDef, version: ParsedVersion) -> bool:
    """Whether publishing `field` changes which answers of the earlier `version` are personal."""
    if not field.is_personal:
        return field.id in version.later_marked_field_ids

    published_field = version.layout.fields_by_id.get(field.id)
    return published_field is not None and not published_field.is_personal


async def publish_template(session: AsyncSession, *, template: Template) -> None:
    """Publishing an unchanged template creates no version, so the operation is idempotent."""
    fields = FIELD_LIST.validate_python(template.fields)
    if not fields:
        raise ApiError(422, "template_empty", f"template_id={template.id} has no fields")
    versions = await load_published_versions(session, template=template)
    if errors := find_publishing_errors(fields, versions):
        raise ApiError(422, "template_invalid", f"{len(errors)} field(s) have errors", errors)

    if any(changes_personal_mark(field, version) for field in fields for version in versions):
        template.reclassification_due_at = get_now() + RECLASSIFICATION_DELAY
    if template.has_unpublished_changes:
        template.version += 1
        session.add(
            TemplateVersion(
                template_id=template.id,
                version=template.version,
                name=template.name,
                fields=template.fields,
                consent_notice=template.consent_notice,
            )
        )
    template.has_unpublished_changes = False
    set_status(template, TemplateStatus.PUBLISHED)


def set_status(template: Template, status: TemplateStatus) -> None:
    template.status = status
    template.updated_at = get_now()


def restore_template(template: Template) -> None:
    """Make the latest published version available again. The working copy stays unpublished."""
    set_status(template, TemplateStatus.PUBLISHED if template.version else TemplateStatus.DRAFT)


async def delete_template(session: AsyncSession, *, template: Template) -> None:
    template_id = template.id
    if template.version:
        message = f"template_id={template_id} has version={template.version}; archive it instead"
        raise ApiError(409, "template_published", message)

    await session.delete(template)
    try:
        await session.flush()
    except IntegrityError as error:
        message = f"template_id={template_id} is referenced by another row"
        raise ApiError(409, "template_in_use", message) from error
