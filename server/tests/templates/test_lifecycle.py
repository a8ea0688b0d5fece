import pytest

from tests.builders import build_field

LIFECYCLE_ROUTES = [("POST", "/restore"), ("DELETE", "")]


async def create_draft(tenant):
    body = {"name": "Audit", "fields": [build_field("site", "text")]}
    return (await tenant.admin.post("/templates", json=body)).raise_for_status().json()


async def save_changes(tenant, template, **attributes):
    response = await tenant.admin.put(f"/templates/{template['id']}", json=template | attributes)
    response.raise_for_status()


async def post_action(tenant, template, action, **options):
    return await tenant.admin.post(f"/templates/{template['id']}/{action}", **options)


async def test_published_field_keeps_its_type(tenant):
    template = await tenant.publish_template()
    await save_changes(tenant, template, fields=[build_field("share", "text")])

    response = await post_action(tenant, template, "publish")

    assert response.json()["fieldErrors"] == {"share": "type_changed"}


async def test_field_removed_in_the_latest_version_keeps_its_type(tenant):
    template = await tenant.publish_template()
    await tenant.publish_next_version(template, fields=[build_field("store", "text")])
    await save_changes(tenant, template, fields=[build_field("share", "text")])

    response = await post_action(tenant, template, "publish")

    assert response.json()["fieldErrors"] == {"share": "type_changed"}


async def test_unpublished_field_may_change_its_type(tenant):
    draft = await create_draft(tenant)

    template = await tenant.publish_next_version(draft, fields=[build_field("site", "number")])

    assert template["fields"][0]["type"] == "number"


async def test_publishing_is_refused_after_another_save(tenant):
    draft = await create_draft(tenant)
    await save_changes(tenant, draft, name="Renamed")

    response = await post_action(
        tenant, draft, "publish", json={"baseUpdatedAt": draft["updatedAt"]}
    )

    assert (response.status_code, response.json()["code"]) == (409, "edit_conflict")


async def test_restoring_does_not_publish_the_working_copy(tenant):
    template = await tenant.publish_template()
    await post_action(tenant, template, "archive")
    await save_changes(tenant, template, name="Renamed")

    restored = (await post_action(tenant, template, "restore")).json()

    assert (restored["status"], restored["version"]) == ("published", 1)
    assert restored["hasUnpublishedChanges"]


async def test_restoring_an_unpublished_template_makes_it_a_draft(tenant):
    draft = await create_draft(tenant)
    await post_action(tenant, draft, "archive")

    response = await post_action(tenant, draft, "restore")

    assert response.json()["status"] == "draft"


async def test_unpublished_template_is_deleted(tenant):
    draft = await create_draft(tenant)

    response = await tenant.admin.delete(f"/templates/{draft['id']}")

    assert response.status_code == 204
    assert (await tenant.admin.get("/templates")).json()["items"] == []


async def test_archived_template_with_a_version_is_not_deleted(tenant):
    template = await tenant.publish_template()
    await post_action(tenant, template, "archive")

    response = await tenant.admin.delete(f"/templates/{template['id']}")

    assert (response.status_code, response.json()["code"]) == (409, "template_published")


@pytest.mark.parametrize(("method", "suffix"), LIFECYCLE_ROUTES)
async def test_route_requires_build_forms(tenant, method, suffix):
    draft = await create_draft(tenant)

    response = await tenant.manager.request(method, f"/templates/{draft['id']}{suffix}")

    assert response.status_code == 403


@pytest.mark.parametrize(("method", "suffix"), LIFECYCLE_ROUTES)
async def test_template_of_another_organisation_is_not_found(tenant, other_tenant, method, suffix):
    draft = await create_draft(tenant)

    response = await other_tenant.admin.request(method, f"/templates/{draft['id']}{suffix}")

    assert response.status_code == 404
