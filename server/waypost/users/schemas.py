from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr

from waypost.core.schemas import ApiModel, Sanitized
from waypost.users.rights import Right


def lowercase_email(email: str) -> str:
    return email.lower()


EmailAddress = Annotated[EmailStr, Sanitized, AfterValidator(lowercase_email)]


class UserRead(ApiModel):
    id: UUID
    org_id: UUID
    email: str
    display_name: str
    group_ids: list[UUID]
    rights: list[Right]
    active: bool


class UserSummary(ApiModel):
    """What every member of an organisation may know about a colleague."""

    id: UUID
    display_name: str
    active: bool


class GroupRead(ApiModel):
    id: UUID
    org_id: UUID
    name: str
    rights: list[Right]
