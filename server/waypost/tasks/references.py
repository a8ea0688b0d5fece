"""Checks the users, template and place that a task refers to."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import ApiError
from waypost.places.models import Place
from waypost.templates.access import is_in_allowed_groups
from waypost.templates.models import Template, TemplateStatus
from waypost.users.models import User
from waypost.users.principals import SELECT_ACTIVE_PRINCIPALS, build_principal
from waypost.users.rights import Right


class InvalidReferenceError(ApiError):
    def __init__(self, attribute: str, code: str, message: str) -> None:
        super().__init__(422, code, message, {attribute: code})


async def validate_place(session: AsyncSession, *, org_id: UUID, place_id: UUID | None) -> None:
    statement = select(Place.id).where(
        Place.org_id == org_id, Place.id == place_id, ~Place.is_archived
    )
    if place_id and not await session.scalar(statement):
        message = f"no active place with id={place_id}"
        raise InvalidReferenceError("placeId", "place_unavailable", message)


async def validate_assignment(
    session: AsyncSession, *, org_id: UUID, assignee_ids: Collection[UUID], template_id: UUID | None
) -> None:
    """Require active assignees who are all able to submit the template."""
    rows = await session.execute(
        SELECT_ACTIVE_PRINCIPALS.where(User.org_id == org_id, User.id.in_(assignee_ids))
    )
    assignees = [build_principal(row) for row in rows]
    if missing_ids := set(assignee_ids) - {assignee.user_id for assignee in assignees}:
        message = f"no active user with id={min(missing_ids)}"
        raise InvalidReferenceError("assigneeIds", "assignee_unavailable", message)
    if template_id is None:
        return

    template = await session.get(Template, template_id)
    if not template or template.org_id != org_id or template.status != TemplateStatus.PUBLISHED:
        message = f"no published template with id={template_id}"
        raise InvalidReferenceError("templateId", "template_unavailable", message)

    for assignee in assignees:
        is_allowed = is_in_allowed_groups(assignee, template.allowed_group_ids)
        if not is_allowed or Right.FILL_FORMS not in assignee.rights:
            message = f"user_id={assignee.user_id} may not submit template_id={template_id}"
            raise InvalidReferenceError("templateId", "assignee_lacks_template", message)
