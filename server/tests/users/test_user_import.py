import asyncio
from io import BytesIO

import pytest
from openpyxl import Workbook

from tests.tenants import generate_email


@pytest.fixture
def email():
    return generate_email()


async def preview_import(tenant, content):
    return (await tenant.admin.post("/users/import/preview", content=content)).json()


async def find_users(tenant, email):
    return (await tenant.admin.get("/users", params={"q": email})).json()["items"]


async def test_csv_with_title_row_and_semicolons_is_imported(tenant, email):
    content = (
        "\ufeffStaff list;;;\r\n\r\nNAME;E-Mail;Mobile;Group\r\n"
        f'Inês Duarte;{email.upper()};07700 900123;"managers; Field users"\r\n'
    )

    await tenant.admin.post("/users/import", content=content)

    [user] = await find_users(tenant, email)
    assert (user["displayName"], user["phone"]) == ("Inês Duarte", "07700 900123")
    assert user["groupIds"] == [str(tenant.group_ids[name]) for name in ("Field users", "Managers")]


async def test_xlsx_without_groups_assigns_the_default_group(tenant, email):
    workbook, content = Workbook(), BytesIO()
    workbook.active.append(["Name", "Email"])
    workbook.active.append(["Kofi Mensah", email])
    workbook.save(content)

    await tenant.admin.post("/users/import", content=content.getvalue())

    [user] = await find_users(tenant, email)
    assert user["groupIds"] == [str(tenant.group_ids["Field users"])]


@pytest.mark.parametrize(
    ("headings", "cells"),
    [
        ("First name,Last name", "Kofi,Mensah"),
        ("Name,Surname", "Kofi,Mensah"),
        ("Name,First name", "Mensah,Kofi"),
        ("Full name,Surname", "Kofi Mensah,Mensah"),
    ],
)
async def test_name_columns_are_combined(tenant, email, headings, cells):
    preview = await preview_import(tenant, f"Email,{headings}\n{email},{cells}")

    assert preview["rows"][0]["title"] == "Kofi Mensah"


async def test_preview_changes_nothing(tenant, email):
    preview = await preview_import(tenant, f"Name,Email\nKofi,{email}")

    assert preview["actionCounts"]["create"] == 1
    assert await find_users(tenant, email) == []


async def test_repeated_import_creates_and_invites_once(mailer, tenant, email):
    content = f"Name,Email\nKofi,{email}"

    responses = await asyncio.gather(
        *(tenant.admin.post("/users/import", content=content) for _ in range(2))
    )

    assert sorted(response.json()["actionCounts"]["create"] for response in responses) == [0, 1]
    assert len(mailer.get_messages(email)) == 1


async def test_existing_user_keeps_their_name_and_groups(mailer, tenant):
    content = f"Name,Email,Phone,Groups\n,{tenant.admin.email},+44 20 7946 0000,Managers"

    await tenant.admin.post("/users/import", content=content)

    [user] = await find_users(tenant, tenant.admin.email)
    assert (user["displayName"], user["phone"]) == ("Priya Nair", "+44 20 7946 0000")
    assert user["groupIds"] == [str(tenant.group_ids[name]) for name in ("Admins", "Managers")]
    assert mailer.get_messages(tenant.admin.email) == []


async def test_import_does_not_reactivate_a_user(tenant):
    await tenant.admin.patch(f"/users/{tenant.manager.user_id}", json={"active": False})

    await tenant.admin.post("/users/import", content=f"Name,Email\nTom,{tenant.manager.email}")

    [user] = await find_users(tenant, tenant.manager.email)
    assert (user["displayName"], user["active"]) == ("Tom", False)


async def test_preview_reports_each_error_by_row(tenant, other_tenant, email):
    lines = [
        "Name,Email,Phone,Groups",
        f"Kofi,{email},,",
        f"Kofi,{email.upper()},,",
        "Kofi,kofi.example.com,,",
        "Kofi,,,",
        f",{generate_email()},,",
        f"Kofi,{generate_email()},4.47701E+11,",
        f"Kofi,{generate_email()},,Drivers",
        f"Kofi,{other_tenant.admin.email},,",
    ]

    preview = await preview_import(tenant, "\n".join(lines))

    errors = [(error["rowNumber"], error["column"], error["code"]) for error in preview["errors"]]
    assert errors == [
        (3, "email", "duplicate"),
        (4, "email", "invalid_user_email"),
        (5, "email", "required"),
        (6, "name", "required"),
        (7, "phone", "invalid_user_phone"),
        (8, "groups", "unknown_group_name"),
        (9, "email", "email_in_other_organisation"),
    ]


async def test_one_invalid_row_prevents_the_whole_import(tenant, email):
    content = f"Name,Email\nKofi,{email}\nAna,not-an-address"

    response = await tenant.admin.post("/users/import", content=content)

    assert response.json()["code"] == "import_has_errors"
    assert await find_users(tenant, email) == []
