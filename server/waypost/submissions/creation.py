"""Inserts new submissions and their first revisions in one statement."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import TextClause, text
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.submissions.validation import ValidWrite


@cache
def build_insert_statement(column_names: tuple[str, ...]) -> TextClause:
    """The rows are one JSON parameter, so every batch size shares one prepared statement.

    ORDER BY makes concurrent batches lock their ids in the same order, which prevents deadlocks.
    """
    columns = ", ".join(column_names)
    return text(f"""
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


async def insert_new_submissions(
    session: AsyncSession, *, valid_writes: Sequence[ValidWrite]
) -> set[tuple[UUID, UUID]]:
    """Skip the ids that exist, and return the (id, revision_id) of each inserted submission."""
    rows_by_id: dict[UUID, dict[str, object]] = {}
    for valid in valid_writes:
        rows_by_id.setdefault(valid.write.id, valid.fixed_columns | valid.revision_columns)
    if not rows_by_id:
        return set()

    rows = list(rows_by_id.values())
    statement = build_insert_statement(tuple(rows[0]))
    result = await session.execute(statement, {"rows": to_json(rows).decode()})
    return {(row.submission_id, row.id) for row in result}
