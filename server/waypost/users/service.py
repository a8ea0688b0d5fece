from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import ApiError
from waypost.users.models import Group, User
from waypost.users.schemas import UserSummary


async def find_user_by_email(session: AsyncSession, *, email: str) -> User | None:
    return (await session.scalars(select(User).where(User.email == email))).one_or_none()


async def create_user(
    session: AsyncSession, *, org_id: UUID, email: str, display_name: str, groups: list[Group]
) -> User:
    if await find_user_by_email(session, email=email):
        raise ApiError(409, "email_taken", "email already belongs to a user", {"email": "taken"})

    user = User(org_id=org_id, email=email, display_name=display_name, groups=groups)
    session.add(user)
    await session.flush()
    return user


async def list_user_summaries(session: AsyncSession, *, org_id: UUID) -> list[UserSummary]:
    rows = await session.execute(
        select(User.id, User.display_name, User.active)
        .where(User.org_id == org_id)
        .order_by(User.display_name, User.id)
    )
    return [UserSummary.model_validate(row) for row in rows]


async def list_groups(session: AsyncSession, *, org_id: UUID) -> Sequence[Group]:
    statement = select(Group).where(Group.org_id == org_id).order_by(Group.name)
    return (await session.scalars(statement)).all()
