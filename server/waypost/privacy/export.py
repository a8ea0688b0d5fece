"""Builds a person's export: a ZIP file with a spreadsheet of answers, and their personal media."""

import asyncio
import shutil
from collections.abc import Sequence
from io import BytesIO
from mimetypes import guess_extension
from typing import IO
from uuid import UUID
from zipfile import ZipFile
from zoneinfo import ZoneInfo

from openpyxl import Workbook
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.file_store import FileStore
from waypost.forms.layout import Answer, FormLayout, Values
from waypost.forms.media_items import iterate_media_items
from waypost.media.models import Media
from waypost.privacy.models import PrivacyLogEntry
from waypost.privacy.personal_answers import RowIds, load_revisions, load_version
from waypost.submissions.models import Submission

HEADER = ["Record", "Form", "Saved", "Question", "Answer"]
COLUMN_WIDTH = 38


def list_exported_answers(layout: FormLayout, values: Values, row_ids: RowIds) -> list[Answer]:
    """For a person in a row, the other rows and other people's personal answers are left out."""
    return [
        answer
        for answer in layout.iterate_answers(values)
        if row_ids is None
        or answer.row_id in row_ids
        or (answer.row_id is None and not answer.field.is_personal)
    ]


def build_spreadsheet(rows: list[list[str]]) -> bytes:
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = "Answers"
    sheet.freeze_panes = "A2"
    for row_number, row in enumerate([HEADER, *rows], start=1):
        for column_number, text in enumerate(row, start=1):
            # openpyxl infers a formula from a leading "=".
            sheet.cell(row_number, column_number, text).data_type = "s"
    for column_number in range(1, len(HEADER) + 1):
        sheet.cell(1, column_number).font = Font(name="Calibri", size=11, bold=True)
        sheet.column_dimensions[get_column_letter(column_number)].width = COLUMN_WIDTH

    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def write_archive(
    output: IO[bytes], *, rows: list[list[str]], media_files: Sequence[Media], file_store: FileStore
) -> None:
    with ZipFile(output, "w") as archive:
        archive.writestr("answers.xlsx", build_spreadsheet(rows))
        for media in media_files:
            extension = guess_extension(media.content_type) or ""
            name = f"{media.submission_id}/{media.kind}-{media.id}{extension}"
            with (
                file_store.open_file(media.content_key) as source,
                archive.open(name, "w") as target,
            ):
                shutil.copyfileobj(source, target)


async def write_export(
    session: AsyncSession,
    output: IO[bytes],
    *,
    entry: PrivacyLogEntry,
    file_store: FileStore,
    time_zone: str,
) -> None:
    rows = []
    media_ids: set[UUID] = set()
    for submission_id, row_ids in entry.row_ids_by_submission_id.items():
        version = await load_version(
            session, await session.get_one(Submission, UUID(submission_id))
        )
        for revision in await load_revisions(session, UUID(submission_id)):
            answers = list_exported_answers(version.layout, revision.answers, row_ids)
            saved_at = f"{revision.updated_at.astimezone(ZoneInfo(time_zone)):%Y-%m-%d %H:%M}"
            for answer in answers:
                text = answer.field.format_value(answer.value)
                rows.append([submission_id, version.name, saved_at, answer.field.label, text])
            media_ids.update(
                UUID(item["mediaId"])
                for answer, item in iterate_media_items(answers)
                if answer.field.is_personal
            )

    statement = select(Media).where(Media.id == any_(bindparam("ids")))
    media_files = (await session.scalars(statement, {"ids": list(media_ids)})).all()
    await asyncio.to_thread(
        write_archive, output, rows=rows, media_files=media_files, file_store=file_store
    )
