import asyncio

from tests.builders import build_write


async def create_group(tenant, name="North", **attributes):
    body = {"name": name, "rights": []} | attributes
    return (await tenant.admin.post("/groups", json=body)).json()


async def get_allowed_group_ids(tenant, template):
    return (await tenant.admin.get(f"/templates/{template['id']}")).json()["allowedGroupIds"]


async def test_members_of_a_new_group_get_its_rights(tenant):
    await create_group(tenant, rights=["manageApi"], memberIds=[str(tenant.field_user.user_id)])

    assert (await tenant.field_user.get("/api-keys")).status_code == 200


async def test_list_has_the_new_name_and_member_counts(tenant):
    group = await create_group(tenant)
    await tenant.admin.patch(f"/groups/{group['id']}", json={"name": "east"})

    groups = (await tenant.admin.get("/groups")).json()["items"]

    counts = [(group["name"], group["memberCount"]) for group in groups]
    assert counts == [("Admins", 1), ("east", 0), ("Field users", 1), ("Managers", 1)]


async def test_name_that_differs_only_in_case_is_refused(tenant):
    assert (await create_group(tenant, "field  USERS"))["code"] == "group_name_taken"


async def test_member_of_another_organisation_is_refused(tenant, other_tenant):
    error = await create_group(tenant, memberIds=[str(other_tenant.admin.user_id)])

    assert error["code"] == "unknown_user"


async def test_member_changes_keep_the_other_members(tenant):
    kept_id, removed_id = str(tenant.admin.user_id), str(tenant.manager.user_id)
    added_id = str(tenant.field_user.user_id)
    group = await create_group(tenant, memberIds=[kept_id, removed_id])

    changes = {"addedMemberIds": [added_id], "removedMemberIds": [removed_id]}
    response = await tenant.admin.patch(f"/groups/{group['id']}", json=changes)

    assert set(response.json()["memberIds"]) == {kept_id, added_id}


async def test_only_allowed_group_of_a_template_cannot_be_deleted(tenant):
    group = await create_group(tenant)
    template = await tenant.publish_template(allowedGroupIds=[group["id"]])

    deletion = await tenant.admin.delete(f"/groups/{group['id']}")

    assert deletion.json()["code"] == "group_in_use"
    submission = await tenant.field_user.post("/submissions", json=build_write(template))
    assert submission.json()["code"] == "template_not_allowed"


async def test_group_names_the_templates_that_prevent_its_deletion(tenant):
    group_id, other_id = (await create_group(tenant))["id"], str(tenant.group_ids["Managers"])
    await tenant.publish_template(name="Exclusive", allowedGroupIds=[group_id])
    await tenant.publish_template(name="Shared", allowedGroupIds=[group_id, other_id])

    response = await tenant.admin.get(f"/groups/{group_id}")

    assert response.json()["exclusiveTemplateNames"] == ["Exclusive"]


async def test_concurrent_deletions_leave_a_template_one_allowed_group(tenant):
    group_ids = [(await create_group(tenant, name))["id"] for name in ("North", "South")]
    template = await tenant.publish_template(allowedGroupIds=group_ids)

    await asyncio.gather(*(tenant.admin.delete(f"/groups/{group_id}") for group_id in group_ids))

    [remaining_id] = await get_allowed_group_ids(tenant, template)
    assert (await tenant.admin.get(f"/groups/{remaining_id}")).status_code == 200
