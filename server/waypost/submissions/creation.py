"""Stores new submissions with their first revisions, media claims and task completions."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

import orjson
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.driver_statements import DriverStatement
from waypost.submissions.media_claims import claim_media
from waypost.submissions.validation import ValidWrite
from waypost.tasks.completion import complete_linked_tasks, lock_permitted_tasks
from waypost.users.rights import Principal

# (submission id, revision id)
WriteKey = tuple[UUID, UUID]


@cache
def build_insert_statement(column_names: tuple[str, ...]) -> DriverStatement:
    """The rows are one JSON parameter, so every batch size shares one prepared statement.

    ORDER BY makes concurrent batches lock their ids in the same order, which prevents deadlocks.
    """
    columns = ", ".join(column_names)
    statement = text(f"""
        WITH created AS (
            INSERT INTO submissions ({columns})
            SELECT {columns}
            FROM jsonb_populate_recordset(NULL::submissions, CAST(CAST(:rows AS text) AS jsonb))
            ORDER BY id
            ON CONFLICT (id) DO NOTHING
            RETURNING id, org_id, revision_id, answers, updated_at, received_at
        ), changes AS (
            INSERT INTO submission_changes (submission_id, org_id) SELECT id, org_id FROM created
        )
        INSERT INTO submission_revisions (submission_id, id, answers, updated_at, received_at)
        SELECT id, revision_id, answers, updated_at, received_at FROM created
        RETURNING submission_id, id
    """)
    return DriverStatement(statement)


async def insert_new_submissions(
    session: AsyncSession, *, valid_writes: Sequence[ValidWrite]
) -> set[WriteKey]:
    rows_by_id: dict[UUID, dict[str, object]] = {}
    for valid in valid_writes:
        rows_by_id.setdefault(valid.write.id, valid.fixed_columns | valid.revision_columns)
    if not rows_by_id:
        return set()

    rows = list(rows_by_id.values())
    statement = build_insert_statement(tuple(rows[0]))
    # orjson passes asyncpg's UUID subclass to `default`.
    result = await statement.fetch_rows(session, rows=orjson.dumps(rows, default=str).decode())
    return {(row.submission_id, row.id) for row in result}


async def create_submissions(
    session: AsyncSession, *, principal: Principal, valid_writes: Sequence[ValidWrite]
) -> set[WriteKey]:
    """Skip the ids that exist, and return the keys of the others. Their media must be locked.

    Locking media or tasks begins the transaction, so the insert commits together with their
    changes. Without either, the insert is the only change and commits by itself.
    """
    task_ids = [valid.write.task_id for valid in valid_writes if valid.write.task_id]
    locked_tasks = await lock_permitted_tasks(session, principal=principal, task_ids=task_ids)

    created_keys = await insert_new_submissions(session, valid_writes=valid_writes)
    created_writes = [
        valid for valid in valid_writes if (valid.write.id, valid.write.revision_id) in created_keys
    ]

    await claim_media(session, valid_writes=created_writes)
    await complete_linked_tasks(
        session,
        principal=principal,
        locked_tasks=locked_tasks,
        submission_ids_by_task_id={valid.write.task_id: valid.write.id for valid in created_writes},
    )
    return created_keys
