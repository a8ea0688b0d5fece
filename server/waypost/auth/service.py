from uuid import UUID

from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.auth.codes import issue_code, redeem_code
from waypost.auth.emails import build_code_email
from waypost.auth.schemas import SessionCreated, SessionRead
from waypost.auth.tokens import issue_token
from waypost.core.errors import ApiError
from waypost.core.resources import Resources
from waypost.organisations.licence import require_active_licence
from waypost.organisations.logos import read_logo_bytes
from waypost.organisations.schemas import OrganisationRead
from waypost.organisations.service import get_organisation
from waypost.users.models import User
from waypost.users.schemas import UserRead
from waypost.users.service import find_user_by_email


async def send_sign_in_code(resources: Resources, *, email: str) -> None:
    """Runs after the response, so that response time does not reveal whether `email` is known."""
    async with resources.session_factory.begin() as session:
        user = await find_user_by_email(session, email=email)
        if user is None or not user.active:
            return
        organisation = await get_organisation(session, org_id=user.org_id)
        code = await issue_code(session, user_id=user.id, secret_key=resources.settings.secret_key)

    logo = await read_logo_bytes(resources.file_store, organisation=organisation)
    message = build_code_email(recipient=email, code=code, organisation=organisation, logo=logo)
    await resources.mailer.send_message(message)


async def sign_in_with_code(
    session: AsyncSession, *, email: str, code: str, secret_key: SecretStr
) -> SessionCreated:
    user = await find_user_by_email(session, email=email)
    if (
        user is None
        or not user.active
        or not await redeem_code(session, user_id=user.id, code=code, secret_key=secret_key)
    ):
        raise ApiError(401, "invalid_code", "code is wrong, expired or already used")

    return await create_session(session, user_id=user.id)


async def create_session(session: AsyncSession, *, user_id: UUID) -> SessionCreated:
    """Issue a token to an authenticated user. Raises 403 for an expired licence."""
    details = await get_session_details(session, user_id=user_id)
    organisation = details.organisation
    require_active_licence(
        status=organisation.licence_status,
        ends=organisation.licence_ends,
        time_zone=organisation.time_zone,
    )

    token = await issue_token(session, user_id=user_id)
    return SessionCreated(token=token, user=details.user, organisation=organisation)


async def get_session_details(session: AsyncSession, *, user_id: UUID) -> SessionRead:
    user = await session.get_one(User, user_id)
    organisation = await get_organisation(session, org_id=user.org_id)
    return SessionRead(
        user=UserRead.model_validate(user),
        organisation=OrganisationRead.model_validate(organisation),
    )
