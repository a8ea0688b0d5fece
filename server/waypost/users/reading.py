"""Reads users for the admin screens."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Text, func, literal, literal_column, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.auth.models import AccessToken
from waypost.core.errors import NotFoundError
from waypost.core.paging import Page, decode_cursor, encode_cursor
from waypost.core.schemas import ShortText
from waypost.forms.search_text import IGNORED_MARKS, REPLACEMENTS
from waypost.users.models import ApiKey, User
from waypost.users.schemas import UserDetail, UserListItem, UserListQuery

SORT_KEY = TypeAdapter(tuple[ShortText, UUID])
# Unlike str.casefold, PostgreSQL's lower() keeps these letters.
CASE_FOLDINGS = {ord(letter): letter.casefold() for letter in "ßς"}
STATUS_FILTERS = {
    "active": User.active & User.last_signed_in_at.is_not(None),
    "invited": User.active & User.last_signed_in_at.is_(None),
    "deactivated": ~User.active,
}


def build_member_filter(org_id: UUID) -> ColumnElement[bool]:
    return (User.org_id == org_id) & ~User.is_service_account


def fold_text(text: ColumnElement[str]) -> ColumnElement[str]:
    """The SQL counterpart of normalize_for_search: remove case and accents."""
    decomposed = func.normalize(text, literal_column("NFKD"))
    unmarked = func.regexp_replace(decomposed, IGNORED_MARKS.pattern, "", "g", type_=Text)
    folded = func.lower(unmarked.collate("und-x-icu"), type_=Text)
    for code_point, replacement in (REPLACEMENTS | CASE_FOLDINGS).items():
        folded = func.replace(folded, chr(code_point), replacement, type_=Text)
    return folded


async def list_users(
    session: AsyncSession, *, org_id: UUID, query: UserListQuery
) -> Page[UserListItem]:
    sort_name = fold_text(User.display_name.expression)
    searched_text = fold_text(User.display_name + " " + User.email)
    statement = select(User).where(build_member_filter(org_id)).order_by(sort_name, User.id)
    for word in query.q.split():
        statement = statement.where(func.strpos(searched_text, fold_text(literal(word))) > 0)
    if query.status:
        statement = statement.where(STATUS_FILTERS[query.status])
    if query.cursor:
        display_name, user_id = decode_cursor(query.cursor, SORT_KEY)
        last_key = tuple_(fold_text(literal(display_name)), literal(user_id))
        statement = statement.where(tuple_(sort_name, User.id) > last_key)

    users = (await session.scalars(statement.limit(query.limit + 1))).all()
    items = [UserListItem.model_validate(user) for user in users[: query.limit]]
    if len(users) <= query.limit:
        return Page(items=items)
    return Page(items=items, next_cursor=encode_cursor((items[-1].display_name, items[-1].id)))


async def get_user(session: AsyncSession, *, org_id: UUID, user_id: UUID) -> User:
    user = await session.scalar(select(User).where(build_member_filter(org_id), User.id == user_id))
    if user is None:
        raise NotFoundError("user", user_id)
    return user


async def build_user_detail(session: AsyncSession, *, user: User) -> UserDetail:
    devices = await session.execute(select(func.count()).where(AccessToken.user_id == user.id))
    api_keys = await session.execute(
        select(func.count()).where(ApiKey.created_by == user.id, ~ApiKey.revoked)
    )
    return UserDetail(
        **dict(UserListItem.model_validate(user)),
        device_count=devices.scalar_one(),
        api_key_count=api_keys.scalar_one(),
    )
