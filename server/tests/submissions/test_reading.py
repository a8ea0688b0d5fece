from datetime import UTC, datetime

import pytest
import time_machine

from tests.builders import build_field, create_submission
from tests.tenants import create_tenant


async def list_items(client, params=None):
    return (await client.get("/submissions", params=params)).json()["items"]


async def test_field_user_sees_only_own_submissions(tenant, template):
    own = await create_submission(tenant.field_user, template)
    await create_submission(tenant.manager, template)

    assert [item["id"] for item in await list_items(tenant.field_user)] == [own["id"]]


async def test_submission_of_another_organisation_is_not_found(tenant, other_tenant, template):
    write = await create_submission(tenant.field_user, template)

    response = await other_tenant.admin.get(f"/submissions/{write['id']}")

    assert response.status_code == 404


async def test_view_all_sees_a_deleted_submission_flagged(tenant, template):
    write = await create_submission(tenant.manager, template)

    await tenant.manager.delete(f"/submissions/{write['id']}")

    assert (await list_items(tenant.admin))[0]["deletedAt"] is not None


async def test_author_without_view_all_does_not_see_a_deleted_submission(tenant, template):
    author = await tenant.add_user(rights=["fillForms", "deleteOwnSynced"])
    write = await create_submission(author, template)

    await author.delete(f"/submissions/{write['id']}")

    assert await list_items(author) == []


async def test_cursor_continues_after_the_previous_page(tenant, template):
    writes = [await create_submission(tenant.field_user, template) for _ in range(3)]
    first_page = (await tenant.manager.get("/submissions", params={"limit": 2})).json()

    items = await list_items(tenant.manager, {"cursor": first_page["nextCursor"]})

    assert [item["id"] for item in items] == [writes[0]["id"]]


async def test_malformed_cursor_is_refused(tenant):
    response = await tenant.manager.get("/submissions", params={"cursor": "é"})

    assert response.json()["code"] == "invalid_cursor"


async def test_date_filter_uses_the_time_zone_of_the_organisation(app):
    with time_machine.travel(datetime(2030, 2, 28, 17, tzinfo=UTC)):
        tenant = await create_tenant(app, time_zone="Pacific/Auckland")
        await create_submission(tenant.field_user, await tenant.publish_template())

        february = await list_items(tenant.manager, {"to": "2030-02-28"})
        march = await list_items(tenant.manager, {"from": "2030-03-01", "to": "2030-03-01"})

    assert (len(february), len(march)) == (0, 1)


@pytest.mark.parametrize("path", ["/submissions", "/submissions/{}", "/submissions/{}/revisions"])
async def test_personal_values_need_view_personal_data(tenant, path):
    template = await tenant.publish_template([build_field("contact", "email")])
    write = await create_submission(tenant.field_user, template, {"contact": "sam@example.com"})
    reviewer = await tenant.add_user(rights=["viewAll"])

    withheld = (await reviewer.get(path.format(write["id"]))).raise_for_status()
    permitted = await tenant.manager.get(path.format(write["id"]))

    assert "sam@example.com" not in withheld.text
    assert "sam@example.com" in permitted.text
