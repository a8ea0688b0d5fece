from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.imports.schemas import ImportResult
from waypost.imports.spreadsheets import Spreadsheet
from waypost.places.import_plan import ImportPlan, PlaceRow, plan_import
from waypost.places.models import Place
from waypost.places.service import lock_places

ROW_COLUMNS = [Place.__table__.c[name] for name in PlaceRow._fields]


async def prepare_import(
    session: AsyncSession, *, org_id: UUID, spreadsheet: Spreadsheet
) -> ImportPlan:
    rows = await session.execute(select(*ROW_COLUMNS).where(Place.org_id == org_id))
    return await run_in_threadpool(plan_import, spreadsheet, [PlaceRow(*row) for row in rows])


async def upsert_places(session: AsyncSession, *, org_id: UUID, places: list[PlaceRow]) -> None:
    """Write all of `places` in one statement, with an array parameter per column."""
    unnested_columns = [
        func.unnest(literal([getattr(place, column.name) for place in places], ARRAY(column.type)))
        for column in ROW_COLUMNS
    ]
    statement = insert(Place).from_select(
        ["org_id", *PlaceRow._fields], select(literal(org_id), *unnested_columns)
    )
    changes = {name: statement.excluded[name] for name in ("name", "address", "lat", "lng")}
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[Place.id], set_={**changes, "revision": Place.revision + 1}
        )
    )


async def import_places(
    session: AsyncSession, *, org_id: UUID, spreadsheet: Spreadsheet
) -> ImportResult:
    await lock_places(session, org_id=org_id)
    plan = await prepare_import(session, org_id=org_id, spreadsheet=spreadsheet)
    plan.result.require_no_errors()

    await upsert_places(session, org_id=org_id, places=plan.changed_places)
    return plan.result
