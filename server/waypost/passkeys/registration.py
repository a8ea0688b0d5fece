"""Registers, lists and removes a user's passkeys."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn import generate_registration_options, verify_registration_response
from webauthn.helpers import (
    options_to_json_dict,
    parse_client_data_json,
    parse_registration_credential_json,
)
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)
from webauthn.registration.verify_registration_response import VerifiedRegistration

from waypost.auth.models import Passkey
from waypost.core.errors import ApiError, NotFoundError
from waypost.core.settings import Settings
from waypost.organisations.service import get_organisation
from waypost.passkeys.challenges import CHALLENGE_LIFETIME_MS, issue_challenge, redeem_challenge
from waypost.passkeys.relying_party import get_relying_party_id, list_allowed_origins
from waypost.passkeys.schemas import PasskeyCreate, PasskeyOptions
from waypost.users.models import User

MAX_PASSKEY_COUNT = 20
# The limit of the WebAuthn specification.
MAX_CREDENTIAL_ID_BYTES = 1023


async def list_passkeys(session: AsyncSession, *, user_id: UUID) -> Sequence[Passkey]:
    statement = select(Passkey).where(Passkey.user_id == user_id)
    return (await session.scalars(statement.order_by(Passkey.created_at.desc()))).all()


async def start_registration(
    session: AsyncSession, *, user_id: UUID, settings: Settings
) -> PasskeyOptions:
    passkeys = await list_passkeys(session, user_id=user_id)
    if len(passkeys) >= MAX_PASSKEY_COUNT:
        message = f"user_id={user_id} has reached max_passkey_count={MAX_PASSKEY_COUNT}"
        raise ApiError(409, "too_many_passkeys", message)

    user = await session.get_one(User, user_id)
    organisation = await get_organisation(session, org_id=user.org_id)
    options = generate_registration_options(
        rp_id=get_relying_party_id(settings),
        rp_name=organisation.name,
        user_id=user.id.bytes,
        user_name=user.email,
        user_display_name=user.display_name,
        challenge=issue_challenge(session, user_id=user_id),
        timeout=CHALLENGE_LIFETIME_MS,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(id=passkey.credential_id) for passkey in passkeys
        ],
    )
    return PasskeyOptions(public_key=options_to_json_dict(options))


async def verify_attestation(
    session: AsyncSession, *, user_id: UUID, body: PasskeyCreate, settings: Settings
) -> VerifiedRegistration:
    credential = parse_registration_credential_json(body.credential)
    client_data = parse_client_data_json(credential.response.client_data_json)
    await redeem_challenge(session, challenge=client_data.challenge, user_id=user_id)

    verified = verify_registration_response(
        credential=credential,
        expected_challenge=client_data.challenge,
        expected_rp_id=get_relying_party_id(settings),
        expected_origin=list_allowed_origins(settings, client_origin=client_data.origin),
        require_user_verification=True,
    )
    if len(verified.credential_id) > MAX_CREDENTIAL_ID_BYTES:
        raise WebAuthnException(f"credential id exceeds max_bytes={MAX_CREDENTIAL_ID_BYTES}")
    return verified


async def create_passkey(
    session: AsyncSession, *, user_id: UUID, body: PasskeyCreate, settings: Settings
) -> Passkey:
    try:
        verified = await verify_attestation(session, user_id=user_id, body=body, settings=settings)
    except (WebAuthnException, ValueError) as error:
        raise ApiError(422, "passkey_rejected", f"credential is invalid: {error}") from error

    passkey = Passkey(
        user_id=user_id,
        credential_id=verified.credential_id,
        public_key=verified.credential_public_key,
        sign_count=verified.sign_count,
        label=body.label,
    )
    session.add(passkey)
    try:
        await session.flush()
    except IntegrityError as error:
        raise ApiError(409, "passkey_exists", "credential id is already registered") from error
    return passkey


async def delete_passkey(session: AsyncSession, *, user_id: UUID, passkey_id: UUID) -> None:
    passkey = await session.get(Passkey, passkey_id, with_for_update=True)
    if passkey is None or passkey.user_id != user_id:
        raise NotFoundError("passkey", passkey_id)
    await session.delete(passkey)
