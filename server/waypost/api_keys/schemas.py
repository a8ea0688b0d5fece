from datetime import datetime
from uuid import UUID

from pydantic import Field

from waypost.core.schemas import ApiModel, Name
from waypost.users.rights import Right
from waypost.users.schemas import RightList


class ApiKeyCreate(ApiModel):
    label: Name
    rights: RightList


class ApiKeyRead(ApiModel):
    id: UUID
    org_id: UUID
    label: str
    last_characters: str
    rights: list[Right]
    effective_rights: list[Right] = Field(description="The rights that its creator still has.")
    created_by: UUID
    creator_name: str
    is_creator_active: bool
    created_at: datetime
    last_used_at: datetime | None
    revoked: bool


class ApiKeyCreated(ApiKeyRead):
    key: str = Field(description="The bearer token. No later response contains it.")
