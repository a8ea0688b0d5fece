from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import BaseModel, Field

from waypost.core.schemas import ApiModel, Name
from waypost.users.schemas import EmailAddress


class PasskeyOptions(ApiModel):
    public_key: dict[str, Any] = Field(description="WebAuthn options in their JSON form.")


class PasskeyCreate(ApiModel):
    label: Name
    credential: dict[str, Any] = Field(description="A WebAuthn RegistrationResponseJSON.")


class PasskeySignIn(ApiModel):
    email: EmailAddress
    credential: dict[str, Any] = Field(description="A WebAuthn AuthenticationResponseJSON.")


class PasskeyRead(ApiModel):
    id: UUID
    label: str
    created_at: datetime
    last_used_at: datetime | None


class AppleWebCredentials(BaseModel):
    apps: list[str]


class AppleAppSiteAssociation(BaseModel):
    webcredentials: AppleWebCredentials


class AndroidAssetTarget(BaseModel):
    namespace: str = "android_app"
    package_name: str
    sha256_cert_fingerprints: list[str]


class AndroidAssetLink(BaseModel):
    relation: list[str] = [
        "delegate_permission/common.handle_all_urls",
        "delegate_permission/common.get_login_creds",
    ]
    target: AndroidAssetTarget
