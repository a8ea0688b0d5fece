import pytest

from tests.builders import build_edit, build_write, create_submission
from waypost.submissions.schemas import SubmissionWrite
from waypost.submissions.writing import save_submission
from waypost.users.principals import get_principal


@pytest.fixture
async def template(tenant):
    return await tenant.publish_template()


async def poll_feed(tenant, previous_page=None, **params):
    if previous_page:
        params["cursor"] = previous_page["nextCursor"]
    return (await tenant.manager.get("/changes", params=params)).raise_for_status().json()


def get_ids(page):
    return [item["id"] for item in page["items"]]


async def test_pages_contain_each_submission_once(tenant, template):
    writes = [await create_submission(tenant.field_user, template) for _ in range(3)]

    first_page = await poll_feed(tenant, limit=2)
    second_page = await poll_feed(tenant, first_page, limit=2)

    assert sorted(get_ids(first_page) + get_ids(second_page)) == sorted(
        write["id"] for write in writes
    )


async def test_edit_appears_after_the_cursor(tenant, template):
    write = await create_submission(tenant.manager, template)
    page = await poll_feed(tenant)

    await tenant.manager.post("/submissions", json=build_edit(write, {"store": "Edited"}))

    assert [item["title"] for item in (await poll_feed(tenant, page))["items"]] == ["Edited"]


async def test_deletion_appears_after_the_cursor(tenant, template):
    write = await create_submission(tenant.manager, template)
    page = await poll_feed(tenant)

    await tenant.manager.delete(f"/submissions/{write['id']}")

    assert (await poll_feed(tenant, page))["items"][0]["deletedAt"] is not None


async def test_transaction_that_commits_late_is_not_missed(tenant, template):
    late_write = build_write(template)
    async with tenant.session_factory.begin() as session:
        principal = await get_principal(session, user_id=tenant.field_user.user_id)
        await save_submission(session, principal=principal, write=SubmissionWrite(**late_write))
        await create_submission(tenant.manager, template)
        page = await poll_feed(tenant)

    assert get_ids(await poll_feed(tenant, page)) == [late_write["id"]]
