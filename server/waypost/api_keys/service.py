import secrets
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.api_keys.schemas import ApiKeyCreate, ApiKeyCreated, ApiKeyRead
from waypost.auth.tokens import API_KEY_PREFIX, hash_token
from waypost.core.lookups import get_organisation_row
from waypost.users.models import ApiKey, User
from waypost.users.rights import Principal


def build_api_key_read(api_key: ApiKey, creator: User) -> ApiKeyRead:
    return ApiKeyRead(
        id=api_key.id,
        org_id=api_key.org_id,
        label=api_key.label,
        last_characters=api_key.last_characters,
        rights=api_key.rights,
        effective_rights=[right for right in api_key.rights if right in creator.rights],
        created_by=creator.id,
        creator_name=creator.display_name,
        is_creator_active=creator.active,
        created_at=api_key.created_at,
        last_used_at=api_key.last_used_at,
        revoked=api_key.revoked,
    )


async def create_service_account(session: AsyncSession, *, org_id: UUID, label: str) -> UUID:
    account_id = uuid4()
    session.add(
        User(
            id=account_id,
            org_id=org_id,
            email=f"{account_id}@api-key.invalid",
            display_name=label,
            active=False,
            is_service_account=True,
        )
    )
    await session.flush()
    return account_id


async def create_api_key(
    session: AsyncSession, *, principal: Principal, body: ApiKeyCreate
) -> ApiKeyCreated:
    # A key created by a key would outlive the revocation of a leaked one.
    principal.require_user_session()
    principal.require_rights(body.rights)

    key = API_KEY_PREFIX + secrets.token_hex(24)
    api_key = ApiKey(
        id=await create_service_account(session, org_id=principal.org_id, label=body.label),
        org_id=principal.org_id,
        created_by=principal.user_id,
        label=body.label,
        key_hash=hash_token(key),
        last_characters=key[-4:],
        rights=body.rights,
    )
    session.add(api_key)
    await session.flush()

    creator = await session.get_one(User, principal.user_id)
    return ApiKeyCreated(**dict(build_api_key_read(api_key, creator)), key=key)


async def list_api_keys(session: AsyncSession, *, org_id: UUID) -> list[ApiKeyRead]:
    rows = await session.execute(
        select(ApiKey, User)
        .join(User, User.id == ApiKey.created_by)
        .where(ApiKey.org_id == org_id)
        .order_by(ApiKey.revoked, ApiKey.created_at.desc())
    )
    return [build_api_key_read(api_key, creator) for api_key, creator in rows]


async def revoke_api_key(session: AsyncSession, *, org_id: UUID, api_key_id: UUID) -> None:
    api_key = await get_organisation_row(session, ApiKey, org_id=org_id, row_id=api_key_id)
    api_key.revoked = True
