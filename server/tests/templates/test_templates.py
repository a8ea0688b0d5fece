from tests.builders import build_field


async def list_names(client):
    return [item["name"] for item in (await client.get("/templates")).json()["items"]]


async def test_first_publication_is_version_1(tenant):
    template = await tenant.publish_template()

    assert (template["version"], template["status"]) == (1, "published")


async def test_new_version_leaves_the_previous_one_unchanged(tenant):
    template = await tenant.publish_template()

    await tenant.publish_next_version(template, fields=[build_field("notes", "longText")])

    response = await tenant.field_user.get(f"/templates/{template['id']}/versions/1")
    assert response.json()["fields"] == template["fields"]


async def test_publishing_without_changes_creates_no_version(tenant):
    template = await tenant.publish_template()

    republished = await tenant.publish_next_version(template)

    assert republished["version"] == 1


async def test_field_user_does_not_see_an_unpublished_name(tenant):
    template = await tenant.publish_template()

    await tenant.admin.put(f"/templates/{template['id']}", json=template | {"name": "Renamed"})

    assert await list_names(tenant.field_user) == ["Store visit"]


async def test_field_user_does_not_see_drafts(tenant):
    await tenant.admin.post("/templates", json={"name": "Draft"})

    assert await list_names(tenant.field_user) == []


async def test_field_user_does_not_see_templates_of_other_groups(tenant):
    await tenant.publish_template(allowedGroupIds=[str(tenant.group_ids["Managers"])])

    assert await list_names(tenant.field_user) == []


async def test_publishing_names_each_faulty_field(tenant):
    fields = [build_field("share", "number", min=5, max=1), build_field("stock", "singleChoice")]
    draft = (await tenant.admin.post("/templates", json={"name": "Audit", "fields": fields})).json()

    response = await tenant.admin.post(f"/templates/{draft['id']}/publish")

    assert response.json()["fieldErrors"] == {"share": "min_above_max", "stock": "no_options"}


async def test_stale_update_is_refused(tenant):
    template = await tenant.publish_template()
    body = template | {"baseUpdatedAt": template["updatedAt"]}
    (await tenant.admin.put(f"/templates/{template['id']}", json=body)).raise_for_status()

    response = await tenant.admin.put(f"/templates/{template['id']}", json=body)

    assert (response.status_code, response.json()["code"]) == (409, "edit_conflict")


async def test_creating_a_template_requires_build_forms(tenant):
    response = await tenant.manager.post("/templates", json={"name": "Audit"})

    assert (response.status_code, response.json()["code"]) == (403, "missing_right")


async def test_version_of_another_organisation_is_not_found(tenant, other_tenant):
    template = await tenant.publish_template()

    response = await other_tenant.admin.get(f"/templates/{template['id']}/versions/1")

    assert response.status_code == 404


async def test_group_of_another_organisation_is_refused(tenant, other_tenant):
    body = {"name": "Audit", "allowedGroupIds": [str(other_tenant.group_ids["Admins"])]}

    response = await tenant.admin.post("/templates", json=body)

    assert response.json()["fieldErrors"] == {"allowedGroupIds": "unknown_group"}
