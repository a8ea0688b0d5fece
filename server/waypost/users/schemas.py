from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field
from pydantic_core import PydanticCustomError

from waypost.core.schemas import ApiModel, Name, Sanitized, ShortText
from waypost.forms.fields.base import AnswerError
from waypost.forms.fields.text import PhoneField
from waypost.users.rights import Right

PHONE_FIELD = PhoneField(id="phone", type="phone", label="Phone")


def lowercase_email(email: str) -> str:
    return email.lower()


def parse_phone(phone: str) -> str:
    """Apply the rule of a form's phone field. An empty string means no number."""
    try:
        return phone and PHONE_FIELD.parse_value(phone)
    except AnswerError as error:
        raise PydanticCustomError("invalid_phone", "value is not a phone number") from error


def normalize_rights(rights: list[Right]) -> list[Right]:
    return [right for right in Right if right in rights]


EmailAddress = Annotated[EmailStr, Sanitized, AfterValidator(lowercase_email)]
PhoneNumber = Annotated[ShortText, AfterValidator(parse_phone)]
RightList = Annotated[list[Right], AfterValidator(normalize_rights)]
IdSet = Annotated[set[UUID], Field(max_length=10_000)]


class UserRead(ApiModel):
    id: UUID
    org_id: UUID
    email: str
    display_name: str
    phone: str
    photo_url: str | None
    group_ids: list[UUID]
    rights: list[Right]
    active: bool


class UserListItem(UserRead):
    last_signed_in_at: datetime | None


class UserDetail(UserListItem):
    device_count: int
    api_key_count: int


class UserSummary(ApiModel):
    """What every member of an organisation may know about a colleague."""

    id: UUID
    display_name: str
    photo_url: str | None = None
    active: bool


class UserCreate(ApiModel):
    email: EmailAddress
    display_name: Name
    phone: PhoneNumber = ""
    group_ids: IdSet | None = Field(default=None, description="Omit it for the default groups.")


class UserUpdate(ApiModel):
    """An omitted attribute is unchanged."""

    email: EmailAddress | None = None
    display_name: Name | None = None
    phone: PhoneNumber | None = None
    group_ids: IdSet | None = None
    active: bool | None = None


class UserListQuery(ApiModel):
    q: ShortText = ""
    status: Literal["active", "invited", "deactivated"] | None = None
    limit: int = Field(default=50, ge=1, le=500)
    cursor: str | None = None


class GroupRead(ApiModel):
    id: UUID
    org_id: UUID
    name: str
    rights: list[Right]
    is_default: bool = False
    member_count: int = 0


class GroupDetail(GroupRead):
    member_ids: list[UUID]
    exclusive_template_names: list[str] = Field(
        description="Templates restricted to this group alone. They prevent its deletion."
    )


class GroupCreate(ApiModel):
    name: Name
    rights: RightList
    is_default: bool = False
    member_ids: IdSet = Field(default_factory=set)


class GroupUpdate(ApiModel):
    """Members are sent as changes, so that a concurrent admin's additions are kept."""

    name: Name | None = None
    rights: RightList | None = None
    is_default: bool | None = None
    added_member_ids: IdSet = Field(default_factory=set)
    removed_member_ids: IdSet = Field(default_factory=set)
