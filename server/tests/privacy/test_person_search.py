import pytest

from tests.builders import build_edit, create_submission


async def find_ids(client, contact):
    response = await client.post("/privacy/search", json={"contact": contact})
    return [item["id"] for item in response.raise_for_status().json()["items"]]


@pytest.mark.parametrize(
    "contact", [" SAM@example.com ", "+441174960123", "0117 496 0123", "0044 (117) 496-0123"]
)
async def test_contact_matches_however_it_is_typed(tenant, write, contact):
    assert await find_ids(tenant.admin, contact) == [write["id"]]


@pytest.mark.parametrize(
    "contact", ["am@example.com", "%@example.com", "+44 113 496 0123", "496 0123"]
)
async def test_similar_contact_does_not_match(tenant, write, contact):
    assert await find_ids(tenant.admin, contact) == []


async def test_address_matches_in_another_case_beyond_ascii(tenant, template):
    write = await create_submission(tenant.manager, template, {"email": "Émile@example.com"})

    assert await find_ids(tenant.admin, "émile@example.com") == [write["id"]]


async def test_contact_in_an_earlier_revision_matches(tenant, write):
    await tenant.manager.post("/submissions", json=build_edit(write, {"store": "Mill Lane"}))

    assert await find_ids(tenant.admin, "sam@example.com") == [write["id"]]


async def test_deleted_submission_matches(tenant, write):
    await tenant.manager.delete(f"/submissions/{write['id']}")

    assert await find_ids(tenant.admin, "sam@example.com") == [write["id"]]


async def test_submission_of_another_organisation_does_not_match(other_tenant, write):
    assert await find_ids(other_tenant.admin, "sam@example.com") == []


async def test_name_is_refused_as_a_contact(tenant):
    response = await tenant.admin.post("/privacy/search", json={"contact": "Sam Doe"})

    assert response.json()["code"] == "invalid_contact"
