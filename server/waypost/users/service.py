from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import ApiError
from waypost.users.models import Group, User, build_photo_url
from waypost.users.schemas import UserSummary


class EmailTakenError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "email_taken", "email already belongs to a user", {"email": "taken"})


async def flush_user(session: AsyncSession) -> None:
    """Write a new or changed address. The unique constraint also covers concurrent requests."""
    try:
        await session.flush()
    except IntegrityError as error:
        raise EmailTakenError from error


async def find_user_by_email(session: AsyncSession, *, email: str) -> User | None:
    return (await session.scalars(select(User).where(User.email == email))).one_or_none()


async def create_user(
    session: AsyncSession, *, org_id: UUID, email: str, display_name: str, groups: list[Group]
) -> User:
    user = User(org_id=org_id, email=email, display_name=display_name, groups=groups)
    session.add(user)
    await flush_user(session)
    return user


async def list_user_summaries(session: AsyncSession, *, org_id: UUID) -> list[UserSummary]:
    rows = await session.execute(
        select(User.id, User.display_name, User.active, User.photo_id)
        .where(User.org_id == org_id)
        .order_by(User.display_name.collate("und-x-icu"), User.id)
    )
    return [
        UserSummary(
            id=row.id,
            display_name=row.display_name,
            active=row.active,
            photo_url=build_photo_url(user_id=row.id, photo_id=row.photo_id),
        )
        for row in rows
    ]


async def list_groups(session: AsyncSession, *, org_id: UUID) -> Sequence[Group]:
    statement = select(Group).where(Group.org_id == org_id).order_by(Group.name)
    return (await session.scalars(statement)).all()
