"""Requests reports, runs the worker's jobs, and reads the files."""

import csv
from io import BytesIO, StringIO
from uuid import uuid4

import docx
from openpyxl import load_workbook
from pypdf import PdfReader
from sqlalchemy import delete

from tests.builders import build_field, create_submission
from tests.media_uploads import upload_media
from waypost.reports.models import ReportJob, ReportSchedule
from waypost.reports.queue import run_next_report


def build_options(**labels):
    return [{"id": option_id, "label": label} for option_id, label in labels.items()]


async def clear_report_queue(resources):
    """The queue spans organisations, so a test would otherwise run an earlier test's jobs."""
    async with resources.session_factory.begin() as session:
        await session.execute(delete(ReportJob))
        await session.execute(delete(ReportSchedule))


async def post_report(client, template, file_format="xlsx", **attributes):
    body = {
        "templateId": template["id"],
        "format": file_format,
        "from": "2000-01-01",
        "to": "2100-01-01",
    }
    return await client.post("/reports", json=body | attributes)


async def request_report(client, template, file_format="xlsx", **attributes):
    return (
        (await post_report(client, template, file_format, **attributes)).raise_for_status().json()
    )


async def get_report(client, report):
    return (await client.get(f"/reports/{report['id']}")).raise_for_status().json()


async def download_report(client, report):
    return await client.get(f"/reports/{report['id']}/file")


async def generate_report(tenant, template, file_format="xlsx", *, client=None, **attributes):
    report = await request_report(client or tenant.manager, template, file_format, **attributes)
    await run_next_report(tenant.app.state.resources)
    return report


async def generate_file(tenant, template, file_format="xlsx", *, client=None, **attributes):
    report = await generate_report(tenant, template, file_format, client=client, **attributes)
    return (await download_report(client or tenant.manager, report)).raise_for_status().content


async def create_layout(client, template, labels_by_key):
    columns = [{"key": key, "label": label} for key, label in labels_by_key.items()]
    body = {"templateId": template["id"], "name": "Head office", "columns": columns}
    return (await client.post("/report-layouts", json=body)).raise_for_status().json()


async def create_photo_submission(tenant, jpeg, **field_attributes):
    """Return the template and the request body of its one submission."""
    template = await tenant.publish_template([build_field("shelf", "photo", **field_attributes)])
    submission_id = str(uuid4())
    media = await upload_media(tenant.field_user, jpeg, submissionId=submission_id)
    values = {"shelf": [{"mediaId": media["id"], "caption": "Empty top shelf"}]}
    return template, await create_submission(tenant.field_user, template, values, id=submission_id)


async def export_csv(client, template, **params):
    response = await client.get(f"/templates/{template['id']}/submissions.csv", params=params)
    text = response.raise_for_status().content.decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))


def read_cells(content, sheet_index=0):
    """Return a dict of cells by header for each row."""
    header, *rows = load_workbook(BytesIO(content)).worksheets[sheet_index].iter_rows()
    return [dict(zip((cell.value for cell in header), row, strict=True)) for row in rows]


def read_pdf_text(content):
    return "\n".join(page.extract_text() for page in PdfReader(BytesIO(content)).pages)


def read_docx_text(content):
    paragraphs = docx.Document(BytesIO(content)).element.xpath("//w:p")
    return "\n".join(paragraph.text for paragraph in paragraphs)


TEXT_READERS = {"pdf": read_pdf_text, "docx": read_docx_text}


async def generate_text(tenant, template, file_format, **attributes):
    """Return the text of a new document, with its whitespace collapsed."""
    content = await generate_file(tenant, template, file_format, **attributes)
    return " ".join(TEXT_READERS[file_format](content).split())
