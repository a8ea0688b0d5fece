"""Imports users from a spreadsheet. Users are matched by e-mail address."""

from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Text, any_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.clock import get_now
from waypost.imports.schemas import ImportResult
from waypost.imports.spreadsheets import Spreadsheet
from waypost.users.guards import guard_access_change
from waypost.users.import_plan import ImportPlan, UserRow, parse_rows, plan_import
from waypost.users.models import GroupMembership, User
from waypost.users.principals import SELECT_GROUP_IDS
from waypost.users.service import EmailTakenError, list_groups

BATCH_SIZE = 1000


async def find_users_by_email(session: AsyncSession, *, emails: list[str]) -> dict[str, UserRow]:
    group_ids = func.array(SELECT_GROUP_IDS.scalar_subquery()).label("group_ids")
    rows = await session.execute(
        select(User.__table__, group_ids).where(User.email == any_(literal(emails, ARRAY(Text))))
    )
    return {
        row.email: UserRow(
            row.id, row.org_id, row.email, row.display_name, row.phone, set(row.group_ids)
        )
        for row in rows
    }


async def prepare_import(
    session: AsyncSession, *, org_id: UUID, spreadsheet: Spreadsheet
) -> ImportPlan:
    result = ImportResult.from_spreadsheet(spreadsheet)
    groups = await list_groups(session, org_id=org_id)
    rows = await run_in_threadpool(parse_rows, spreadsheet.rows, groups=groups, result=result)

    users = await find_users_by_email(session, emails=[row.contact.email for row in rows])
    return await run_in_threadpool(
        plan_import, rows, org_id=org_id, groups=groups, users_by_email=users, result=result
    )


async def upsert_users(session: AsyncSession, *, users: list[UserRow]) -> None:
    """Only an inserted user gets an invitation."""
    statement = insert(User).values(invitation_due_at=get_now())
    changes = {name: statement.excluded[name] for name in ("display_name", "phone")}
    column_names = ["id", "org_id", "email", *changes]
    try:
        await session.execute(
            statement.on_conflict_do_update(index_elements=[User.id], set_=changes),
            [{name: getattr(user, name) for name in column_names} for user in users],
        )
    except IntegrityError as error:
        raise EmailTakenError from error

    memberships = [
        {"user_id": user.id, "group_id": group_id} for user in users for group_id in user.group_ids
    ]
    if memberships:
        await session.execute(insert(GroupMembership).on_conflict_do_nothing(), memberships)


async def import_users(
    session: AsyncSession, *, org_id: UUID, spreadsheet: Spreadsheet
) -> ImportResult:
    async with guard_access_change(session, org_id=org_id):
        plan = await prepare_import(session, org_id=org_id, spreadsheet=spreadsheet)
        plan.result.require_no_errors()

        for start in range(0, len(plan.changed_users), BATCH_SIZE):
            await upsert_users(session, users=plan.changed_users[start : start + BATCH_SIZE])
    return plan.result
