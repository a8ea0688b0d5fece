from io import BytesIO
from zipfile import ZipFile

import pytest
from openpyxl import load_workbook

from tests.builders import create_submission

BODY = {"contact": "sam@example.com"}


async def download_export(client):
    entry = (await client.post("/privacy/exports", json=BODY)).json()
    response = await client.get(f"/privacy/exports/{entry['id']}/file")
    return ZipFile(BytesIO(response.raise_for_status().content))


def read_answers(archive):
    sheet = load_workbook(BytesIO(archive.read("answers.xlsx")), data_only=True).active
    return [row[-1] for row in sheet.iter_rows(min_row=2, values_only=True)]


async def test_export_lists_the_answers(tenant, write):
    archive = await download_export(tenant.admin)

    assert read_answers(archive) == ["Mill Lane", "Sam@example.com", "+44 117 496 0123", "1 photo"]


async def test_export_contains_personal_media(tenant, write):
    archive = await download_export(tenant.admin)

    assert archive.namelist()[1].startswith(f"{write['id']}/photo-")


async def test_export_omits_the_rows_of_other_people(tenant, guest_list):
    archive = await download_export(tenant.admin)

    assert read_answers(archive) == ["sam@example.com"]


async def test_top_level_export_omits_rows_with_another_contact(tenant, booking):
    archive = await download_export(tenant.admin)

    assert read_answers(archive) == ["sam@example.com", "Vegan"]


@pytest.mark.parametrize("text", ["=1+1", "#N/A", "00123", "<r>a & b</r>"])
async def test_export_keeps_an_answer_as_text(tenant, template, text):
    await create_submission(tenant.manager, template, {"store": text, "email": BODY["contact"]})

    archive = await download_export(tenant.admin)

    assert read_answers(archive)[0] == text


async def test_export_requires_view_personal_data(tenant):
    client = await tenant.add_user(rights=["erasePersonalData", "viewAll"])

    response = await client.post("/privacy/exports", json=BODY)

    assert response.json()["code"] == "missing_right"
