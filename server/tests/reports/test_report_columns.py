from datetime import datetime
from uuid import UUID

import pytest

from tests.builders import build_field, create_submission
from tests.reports.builders import build_options, create_layout, export_csv
from tests.tenants import create_tenant
from waypost.reports import source
from waypost.submissions.models import Submission


async def test_keeps_old_values_under_their_header_after_a_field_and_option_are_removed(tenant):
    stock = build_field("stock", "singleChoice", options=build_options(low="Low", full="Full"))
    store = build_field("store", "text")
    template = await tenant.publish_template([build_field("note", "text"), stock, store])
    await create_submission(
        tenant.field_user, template, {"note": "Damp", "stock": "low", "store": "A"}
    )
    fields = [store, stock | {"options": build_options(full="Full")}]
    template = await tenant.publish_next_version(template, fields=fields)
    await create_submission(tenant.field_user, template, {"stock": "full", "store": "B"})

    rows = await export_csv(tenant.manager, template)

    assert [(row["Store"], row["Stock"], row["Note"]) for row in rows] == [
        ("A", "Low", "Damp"),
        ("B", "Full", ""),
    ]


async def test_adds_a_unit_column_when_versions_differ_in_unit(tenant):
    template = await tenant.publish_template([build_field("mass", "number")])
    await create_submission(tenant.field_user, template, {"mass": 2})
    template = await tenant.publish_next_version(
        template, fields=[build_field("mass", "number", unit="g")]
    )
    await create_submission(tenant.field_user, template, {"mass": 0})

    rows = await export_csv(tenant.manager, template)

    assert [(row["Mass"], row["Mass (unit)"]) for row in rows] == [("2", ""), ("0", "g")]


async def test_numbers_equal_headers(tenant):
    template = await tenant.publish_template(
        [build_field(name, "text", label="Note") for name in "ab"]
    )
    await create_submission(tenant.field_user, template, {"a": "First", "b": "Second"})

    [row] = await export_csv(tenant.manager, template)

    assert (row["Note"], row["Note (2)"]) == ("First", "Second")


@pytest.mark.parametrize(
    ("text", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+33123", "'+33123"),
        ("@A1", "'@A1"),
        ("00123", "00123"),
        ('a,"b"\nc', 'a,"b"\nc'),
    ],
)
async def test_csv_keeps_text_as_text(tenant, text, expected_cell):
    template = await tenant.publish_template([build_field("note", "longText", label="=Note")])
    await create_submission(tenant.field_user, template, {"note": text})

    [row] = await export_csv(tenant.manager, template)

    assert row["'=Note"] == expected_cell


@pytest.mark.parametrize(
    ("field_type", "value", "expected_cell"),
    [
        ("number", 0, "0"),
        ("number", None, ""),
        ("decimal", -1234.5, "-1234.5"),
        ("date", "2027-03-01", "2027-03-01"),
        ("time", "06:00", "06:00"),
        ("dateTime", "2027-03-01T06:00:30.5+13:00", "2027-03-01T06:00:30+13:00"),
    ],
)
async def test_csv_formats_numbers_and_dates(tenant, field_type, value, expected_cell):
    template = await tenant.publish_template([build_field("answer", field_type)])
    await create_submission(tenant.field_user, template, {"answer": value})

    [row] = await export_csv(tenant.manager, template)

    assert row["Answer"] == expected_cell


async def test_csv_streams_every_batch_in_order(tenant, template, monkeypatch):
    monkeypatch.setattr(source, "BATCH_SIZE", 1)
    monkeypatch.setattr(source, "SELECT_ROWS", source.SELECT_ROWS.limit(2))
    for share in range(-2, 3):
        await create_submission(tenant.field_user, template, {"share": share})

    rows = await export_csv(await tenant.add_api_key(["runReports", "viewAll"]), template)

    assert [row["Share"] for row in rows] == ["-2", "-1", "0", "1", "2"]


async def test_omits_deleted_submissions(tenant, template):
    write = await create_submission(tenant.manager, template)
    (await tenant.manager.delete(f"/submissions/{write['id']}")).raise_for_status()

    assert await export_csv(tenant.manager, template) == []


async def test_exports_only_own_submissions_without_view_all(tenant, template):
    client = await tenant.add_user(rights=["fillForms", "runReports"])
    await create_submission(tenant.field_user, template, {"store": "Other"})
    await create_submission(client, template, {"store": "Own"})

    assert [row["Store"] for row in await export_csv(client, template)] == ["Own"]


async def test_withholds_personal_values_of_other_authors(tenant, template):
    client = await tenant.add_user(rights=["fillForms", "runReports", "viewAll"])
    await create_submission(tenant.field_user, template, {"email": "other@example.com"})
    await create_submission(client, template, {"email": "own@example.com"})

    assert [row["Email"] for row in await export_csv(client, template)] == ["", "own@example.com"]


async def test_selects_days_in_the_time_zone_of_the_organisation(app):
    tenant = await create_tenant(app, time_zone="Pacific/Auckland")
    template = await tenant.publish_template()
    for instant in ["02-28T10:59", "02-28T11:00", "03-01T10:59", "03-01T11:00"]:
        write = await create_submission(tenant.field_user, template)
        created_at = datetime.fromisoformat(f"2025-{instant}Z")
        await tenant.update_row(Submission, UUID(write["id"]), created_at=created_at)

    rows = await export_csv(tenant.manager, template, **{"from": "2025-03-01", "to": "2025-03-01"})

    assert [row["Filled in"] for row in rows] == [
        "2025-03-01T00:00:00+13:00",
        "2025-03-01T23:59:00+13:00",
    ]


async def test_layout_selects_orders_and_renames_columns(tenant, template):
    await create_submission(tenant.field_user, template, {"store": "Quayside", "share": 40})
    layout = await create_layout(tenant.manager, template, {"share": "SHELF_PCT", "store": ""})

    [row] = await export_csv(tenant.manager, template, layoutId=layout["id"])

    assert list(row.items()) == [("SHELF_PCT", "40"), ("Store", "Quayside")]


@pytest.mark.parametrize("keys", [[], ["unknown"], ["store", "store"]])
async def test_refuses_a_layout_with_invalid_keys(tenant, template, keys):
    body = {"templateId": template["id"], "name": "A", "columns": [{"key": key} for key in keys]}

    assert (await tenant.manager.post("/report-layouts", json=body)).status_code == 422


async def test_hides_columns_and_layouts_from_another_organisation(tenant, other_tenant, template):
    layout = await create_layout(tenant.manager, template, {"store": ""})
    client = other_tenant.manager

    responses = [
        await client.get(f"/templates/{template['id']}/columns"),
        await client.get(f"/templates/{template['id']}/submissions.csv"),
        await client.post("/report-layouts", json=layout),
        await client.put(f"/report-layouts/{layout['id']}", json=layout),
        await client.delete(f"/report-layouts/{layout['id']}"),
    ]

    assert {response.status_code for response in responses} == {404}
