"""Decides which submissions and which answers a principal may read. Every read path uses it."""

from uuid import UUID

from sqlalchemy import ColumnElement

from waypost.forms.layout import FormLayout, Values
from waypost.submissions.models import Submission
from waypost.users.rights import Principal, Right

submissions = Submission.__table__


def build_visibility_filter(principal: Principal) -> ColumnElement[bool]:
    """viewAll sees the whole organisation, deleted submissions included. Others see their own."""
    in_organisation = submissions.c.org_id == principal.org_id
    if Right.VIEW_ALL in principal.rights:
        return in_organisation
    is_own = submissions.c.author_id == principal.user_id
    return in_organisation & is_own & submissions.c.deleted_at.is_(None)


def can_read_personal_values(principal: Principal, author_id: UUID) -> bool:
    return Right.VIEW_PERSONAL_DATA in principal.rights or author_id == principal.user_id


def remove_personal_values(layout: FormLayout, values: Values) -> list[str]:
    """Delete the personal answers from `values` in place, and return their field ids."""
    answers = [answer for answer in layout.iterate_answers(values) if answer.field.is_personal]
    for answer in answers:
        del answer.container[answer.field.id]
    return sorted({answer.field.id for answer in answers})


def withhold_personal_values(
    values: Values, *, principal: Principal, author_id: UUID, layout: FormLayout
) -> list[str]:
    """Delete in place what `principal` may not read, and return the withheld field ids."""
    if can_read_personal_values(principal, author_id):
        return []
    return remove_personal_values(layout, values)
