from waypost.core.schemas import ApiModel, ShortText
from waypost.organisations.schemas import OrganisationRead
from waypost.users.schemas import EmailAddress, UserRead


class SignInStart(ApiModel):
    email: EmailAddress


class SignInStarted(ApiModel):
    expires_in_seconds: int


class SignInVerify(ApiModel):
    email: EmailAddress
    code: ShortText


class SessionRead(ApiModel):
    user: UserRead
    organisation: OrganisationRead


class SessionCreated(SessionRead):
    token: str
