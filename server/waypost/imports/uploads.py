from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.body_limit import stream_body
from waypost.imports.spreadsheets import Spreadsheet, SpreadsheetColumn, read_spreadsheet

MAX_FILE_BYTES = 25 * 1024 * 1024


async def receive_spreadsheet(
    request: Request, session: AsyncSession, *, columns: list[SpreadsheetColumn]
) -> Spreadsheet:
    """Read the request's body as a CSV or XLSX file. Call it before the route writes anything."""
    # Releases the connection of the token look-up, so that a slow upload holds none.
    await session.commit()
    content = b"".join([chunk async for chunk in stream_body(request, max_bytes=MAX_FILE_BYTES)])
    return await run_in_threadpool(read_spreadsheet, content, columns)
