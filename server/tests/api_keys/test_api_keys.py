import pytest
from sqlalchemy import select

from tests.builders import build_field, create_submission
from tests.tenants import generate_email
from waypost.users.models import ApiKey
from waypost.users.principals import get_principal
from waypost.users.rights import FIELD_USER_RIGHTS, Right


async def list_api_keys(tenant):
    return (await tenant.admin.get("/api-keys")).json()["items"]


async def test_secret_is_neither_stored_nor_listed(tenant):
    response = await tenant.admin.post("/api-keys", json={"label": "ERP", "rights": ["viewAll"]})
    secret = response.json()["key"].removeprefix("wpk_")

    async with tenant.session_factory() as session:
        rows = await session.execute(select(ApiKey.__table__).filter_by(org_id=tenant.org_id))

    assert secret not in repr(tuple(rows.one()))
    assert secret not in repr(await list_api_keys(tenant))


async def test_key_has_only_its_chosen_rights(tenant):
    key = await tenant.add_api_key(["buildForms"])

    assert (await key.get("/groups")).status_code == 200
    assert (await key.get("/users")).status_code == 403


async def test_use_is_recorded(tenant):
    key = await tenant.add_api_key(["viewAll"])
    assert (await list_api_keys(tenant))[0]["lastUsedAt"] is None

    await key.get("/submissions")

    assert (await list_api_keys(tenant))[0]["lastUsedAt"] is not None


async def test_revoked_key_is_refused(tenant):
    key = await tenant.add_api_key(["viewAll"])

    await tenant.admin.delete(f"/api-keys/{key.user_id}")

    assert (await key.get("/submissions")).status_code == 401


async def test_another_organisation_cannot_revoke_a_key(tenant, other_tenant):
    key = await tenant.add_api_key(["viewAll"])

    assert (await other_tenant.admin.delete(f"/api-keys/{key.user_id}")).status_code == 404


async def test_key_cannot_be_created_with_a_right_that_the_creator_lacks(tenant):
    creator = await tenant.add_user(rights=["manageApi"])

    response = await creator.post("/api-keys", json={"label": "ERP", "rights": ["viewAll"]})

    assert response.json()["code"] == "missing_right"


async def test_key_loses_a_right_with_its_creator(tenant):
    key = await tenant.add_api_key(["viewAll", "planTasks"])
    rights = ["manageGroups", "manageApi", "planTasks"]

    await tenant.admin.patch(f"/groups/{tenant.group_ids['Admins']}", json={"rights": rights})

    assert (await key.get("/auth/session")).json()["user"]["rights"] == ["planTasks"]
    assert (await list_api_keys(tenant))[0]["effectiveRights"] == ["planTasks"]


async def test_key_of_a_deactivated_creator_is_refused(tenant):
    creator = await tenant.add_user(group_name="Admins")
    key = await tenant.add_api_key(["viewAll"], creator=creator)

    await tenant.admin.patch(f"/users/{creator.user_id}", json={"active": False})

    assert (await key.get("/submissions")).status_code == 401


async def test_key_does_not_read_personal_values_that_its_creator_wrote(tenant):
    template = await tenant.publish_template([build_field("contact", "email")])
    write = await create_submission(tenant.admin, template, {"contact": "jo@example.com"})
    key = await tenant.add_api_key(["viewAll"])

    submission = (await key.get(f"/submissions/{write['id']}")).json()

    assert (submission["values"], submission["withheldFieldIds"]) == ({}, ["contact"])


async def test_submission_by_a_key_is_attributed_to_its_label(tenant):
    key = await tenant.add_api_key(["fillForms"])

    write = await create_submission(key, await tenant.publish_template())

    submission = (await tenant.admin.get(f"/submissions/{write['id']}")).json()
    assert submission["authorName"] == "Warehouse system"


async def test_background_job_for_a_key_has_only_its_rights(tenant):
    key = await tenant.add_api_key(["runReports"])

    async with tenant.session_factory() as session:
        principal = await get_principal(session, user_id=key.user_id)

    assert principal.rights == {Right.RUN_REPORTS}


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/api-keys"),
        ("GET", "/passkeys"),
        ("POST", "/passkeys/start"),
        ("POST", "/passkeys"),
        ("PATCH", "/profile"),
        ("PUT", "/profile/photo"),
        ("DELETE", "/profile/photo"),
        ("POST", "/users/import"),
    ],
)
async def test_route_for_users_refuses_a_key_with_every_right(tenant, method, path):
    key = await tenant.add_api_key(list(Right))

    response = await key.request(method, path, json={"label": "ERP", "rights": []})

    assert response.json()["code"] == "user_session_required"


async def test_key_cannot_change_an_email_address(tenant):
    key = await tenant.add_api_key(list(Right))

    response = await key.patch(f"/users/{tenant.admin.user_id}", json={"email": generate_email()})

    assert response.json()["code"] == "user_session_required"


@pytest.mark.parametrize(("group_name", "expected_status"), [("Field users", 201), ("Admins", 403)])
async def test_key_invites_only_into_groups_whose_rights_it_has(
    tenant, group_name, expected_status
):
    key = await tenant.add_api_key([Right.MANAGE_GROUPS, *FIELD_USER_RIGHTS])
    group_ids = [str(tenant.group_ids[group_name])]

    body = {"email": generate_email(), "displayName": "Kofi", "groupIds": group_ids}
    response = await key.post("/users", json=body)

    assert response.status_code == expected_status


async def test_key_cannot_grant_or_remove_rights_that_it_lacks(tenant):
    key = await tenant.add_api_key(["manageGroups"])
    managers_path = f"/groups/{tenant.group_ids['Managers']}"

    responses = [
        await key.post("/groups", json={"name": "North", "rights": ["viewAll"]}),
        await key.patch(f"/groups/{await tenant.add_group([])}", json={"rights": ["viewAll"]}),
        await key.patch(managers_path, json={"addedMemberIds": [str(tenant.admin.user_id)]}),
        await key.delete(managers_path),
        await key.patch(f"/users/{tenant.manager.user_id}", json={"active": False}),
    ]

    assert {response.json()["code"] for response in responses} == {"missing_right"}


async def test_key_cannot_gain_a_group_by_adding_its_creator(tenant):
    key = await tenant.add_api_key(["manageGroups", "fillForms"])
    changes = {"addedMemberIds": [str(tenant.admin.user_id)]}

    response = await key.patch(f"/groups/{await tenant.add_group([])}", json=changes)

    assert response.json()["code"] == "missing_right"


async def test_service_account_cannot_be_activated(tenant):
    key = await tenant.add_api_key(list(Right))

    assert (await key.patch(f"/users/{key.user_id}", json={"active": True})).status_code == 404
