import asyncio

import pytest

from tests.stand_ins import find_code
from tests.tenants import generate_email


def invite_user(client, **attributes):
    body = {"email": generate_email(), "displayName": "Inês Duarte"} | attributes
    return client.post("/users", json=body)


def update_user(client, user, **changes):
    return client.patch(f"/users/{user.user_id}", json=changes)


async def list_names(client, **params):
    response = await client.get("/users", params=params)
    return [user["displayName"] for user in response.json()["items"]]


async def get_session_status(client):
    return (await client.get("/auth/session")).status_code


async def test_invited_user_signs_in_with_the_default_rights(anonymous, mailer, tenant):
    email = generate_email()
    await invite_user(tenant.admin, email=f" {email.upper()} ")

    await anonymous.post("/auth/start", json={"email": email})
    code = find_code(mailer.get_messages(email)[-1])
    response = await anonymous.post("/auth/verify", json={"email": email, "code": code})

    assert response.json()["user"]["rights"] == ["editOwnSynced", "fillForms"]


async def test_concurrent_invitations_of_one_address_create_one_user(tenant, other_tenant):
    email = generate_email()

    responses = await asyncio.gather(
        invite_user(tenant.admin, email=email), invite_user(other_tenant.admin, email=email)
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_group_of_another_organisation_is_refused(tenant, other_tenant):
    response = await invite_user(tenant.admin, groupIds=[str(other_tenant.group_ids["Admins"])])

    assert response.json()["fieldErrors"] == {"groupIds": "unknown_group"}


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({"q": "DUARTE ines"}, ["Inês Duarte"]),
        ({"q": "@example.org"}, ["Inês Duarte"]),
        ({"q": "%"}, []),
        ({"q": "tom\x00"}, ["Tom Becker"]),
        ({"status": "invited"}, ["Inês Duarte"]),
        ({"status": "deactivated"}, ["Tom Becker"]),
        ({"status": "active"}, ["Ana Silva", "Priya Nair"]),
    ],
    ids=repr,
)
async def test_list_is_filtered(tenant, params, expected_names):
    await invite_user(tenant.admin, email=generate_email().replace(".com", ".org"))
    await update_user(tenant.admin, tenant.manager, active=False)

    assert await list_names(tenant.admin, **params) == expected_names


async def test_cursor_continues_between_equal_names(tenant):
    await invite_user(tenant.admin, displayName="Ana Silva")
    first_page = (await tenant.admin.get("/users", params={"limit": 1})).json()

    names = await list_names(tenant.admin, cursor=first_page["nextCursor"])

    assert names == ["Ana Silva", "Priya Nair", "Tom Becker"]


async def test_group_change_applies_to_the_next_request(tenant):
    await update_user(tenant.admin, tenant.field_user, groupIds=[str(tenant.group_ids["Admins"])])

    assert (await tenant.field_user.get("/users")).status_code == 200


async def test_deactivation_deletes_the_tokens(tenant):
    response = await update_user(tenant.admin, tenant.field_user, active=False)

    assert response.json()["deviceCount"] == 0


async def test_reactivation_does_not_restore_a_session(tenant):
    await update_user(tenant.admin, tenant.field_user, active=False)

    response = await update_user(tenant.admin, tenant.field_user, active=True)

    assert response.json()["active"]
    assert await get_session_status(tenant.field_user) == 401


async def test_sign_out_of_all_devices_affects_only_that_user(tenant):
    await tenant.admin.delete(f"/users/{tenant.field_user.user_id}/sessions")

    assert await get_session_status(tenant.field_user) == 401
    assert await get_session_status(tenant.manager) == 200


async def test_email_change_invalidates_the_session_and_the_code(anonymous, mailer, tenant):
    await anonymous.post("/auth/start", json={"email": tenant.field_user.email})
    code = find_code(mailer.get_messages(tenant.field_user.email)[-1])
    email = generate_email()

    await update_user(tenant.admin, tenant.field_user, email=email)

    response = await anonymous.post("/auth/verify", json={"email": email, "code": code})
    assert response.status_code == 401
    assert await get_session_status(tenant.field_user) == 401


async def test_email_change_to_a_used_address_is_refused(tenant):
    response = await update_user(tenant.admin, tenant.field_user, email=tenant.manager.email)

    assert response.json()["code"] == "email_taken"


async def test_admin_cannot_change_their_own_email(tenant):
    response = await update_user(tenant.admin, tenant.admin, email=generate_email())

    assert response.json()["code"] == "own_email"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/users/{user_id}"),
        ("PATCH", "/users/{user_id}"),
        ("POST", "/users/{user_id}/invitation"),
        ("DELETE", "/users/{user_id}/sessions"),
        ("GET", "/groups/{group_id}"),
        ("PATCH", "/groups/{group_id}"),
        ("DELETE", "/groups/{group_id}"),
    ],
)
async def test_route_requires_an_admin_of_the_same_organisation(tenant, other_tenant, method, path):
    url = path.format(user_id=tenant.field_user.user_id, group_id=tenant.group_ids["Managers"])

    assert (await tenant.manager.request(method, url, json={})).status_code == 403
    assert (await other_tenant.admin.request(method, url, json={})).status_code == 404


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Łukasz", "lukasz"),
        ("Søren", "soren"),
        ("Weiß", "weiss"),
        ("O'Neill", "o’neill"),
        ("Ольга", "ольга"),
    ],
)
async def test_user_search_folds_letters_as_submission_search_does(tenant, name, query):
    await tenant.field_user.patch("/profile", json={"displayName": name})

    response = await tenant.admin.get("/users", params={"q": query})

    assert [user["displayName"] for user in response.json()["items"]] == [name]
