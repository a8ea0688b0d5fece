"""Signs a user in with a passkey."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn import generate_authentication_options, verify_authentication_response
from webauthn.helpers import (
    options_to_json_dict,
    parse_authentication_credential_json,
    parse_client_data_json,
)
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import UserVerificationRequirement

from waypost.auth.models import Passkey
from waypost.auth.schemas import SessionCreated
from waypost.auth.service import create_session
from waypost.core.clock import get_now
from waypost.core.errors import ApiError
from waypost.core.settings import Settings
from waypost.passkeys.challenges import CHALLENGE_LIFETIME_MS, issue_challenge, redeem_challenge
from waypost.passkeys.relying_party import get_relying_party_id, list_allowed_origins
from waypost.passkeys.schemas import PasskeyOptions, PasskeySignIn
from waypost.users.models import User


def start_sign_in(session: AsyncSession, *, settings: Settings) -> PasskeyOptions:
    """Passkeys are discoverable, so the options name no account and reveal none."""
    options = generate_authentication_options(
        rp_id=get_relying_party_id(settings),
        challenge=issue_challenge(session, user_id=None),
        timeout=CHALLENGE_LIFETIME_MS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return PasskeyOptions(public_key=options_to_json_dict(options))


async def verify_assertion(
    session: AsyncSession, *, body: PasskeySignIn, settings: Settings
) -> UUID:
    """Return the id of the authenticated user."""
    credential = parse_authentication_credential_json(body.credential)
    client_data = parse_client_data_json(credential.response.client_data_json)
    await redeem_challenge(session, challenge=client_data.challenge, user_id=None)

    passkey = await session.scalar(
        select(Passkey)
        .join(User)
        .where(Passkey.credential_id == credential.raw_id, User.email == body.email, User.active)
        .with_for_update(key_share=True)
    )
    if passkey is None:
        raise WebAuthnException("credential id is not a passkey of an active user with this email")

    verified = verify_authentication_response(
        credential=credential,
        expected_challenge=client_data.challenge,
        expected_rp_id=get_relying_party_id(settings),
        expected_origin=list_allowed_origins(settings, client_origin=client_data.origin),
        credential_public_key=passkey.public_key,
        credential_current_sign_count=passkey.sign_count,
        require_user_verification=True,
    )
    passkey.sign_count = verified.new_sign_count
    passkey.last_used_at = get_now()
    return passkey.user_id


async def sign_in_with_passkey(
    session: AsyncSession, *, body: PasskeySignIn, settings: Settings
) -> SessionCreated:
    try:
        user_id = await verify_assertion(session, body=body, settings=settings)
    except (WebAuthnException, ValueError) as error:
        # One response for every cause, so that it does not reveal whether the account exists.
        raise ApiError(401, "invalid_passkey", "credential failed verification") from error

    return await create_session(session, user_id=user_id)
