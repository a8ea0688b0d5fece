from datetime import timedelta

from tests.builders import build_edit, create_submission
from waypost.core.clock import get_now
from waypost.privacy.retention import erase_expired_personal_values


async def erase_contact(tenant):
    (
        await tenant.admin.post("/privacy/erasures", json={"contact": "sam@example.com"})
    ).raise_for_status()


async def get_values(tenant, write):
    return (await tenant.admin.get(f"/submissions/{write['id']}")).json()["values"]


async def test_erasure_keeps_only_the_other_answers(tenant, write):
    await erase_contact(tenant)

    assert await get_values(tenant, write) == {"store": "Mill Lane"}


async def test_erasure_covers_every_revision(tenant, write):
    await tenant.manager.post("/submissions", json=build_edit(write, write["values"]))

    await erase_contact(tenant)

    revisions = (await tenant.admin.get(f"/submissions/{write['id']}/revisions")).json()["items"]
    assert [revision["values"] for revision in revisions] == [{"store": "Mill Lane"}] * 2


async def test_erasure_deletes_personal_media_files(resources, tenant, write):
    media_id = write["values"]["portrait"][0]["mediaId"]
    assert list(resources.file_store.root.rglob(media_id))

    await erase_contact(tenant)

    assert not list(resources.file_store.root.rglob(media_id))


async def test_erasure_keeps_the_rows_of_other_people(tenant, guest_list):
    await erase_contact(tenant)

    rows = (await get_values(tenant, guest_list))["guests"]
    assert [row["values"] for row in rows] == [{}, {"guest": "rita@example.com"}]


async def test_later_edit_does_not_restore_erased_values(tenant, write):
    await erase_contact(tenant)

    response = await tenant.manager.post("/submissions", json=build_edit(write, write["values"]))

    assert response.json()["code"] == "submission_erased"


async def test_erasure_is_logged_without_the_contact(tenant, write):
    await erase_contact(tenant)

    [entry] = (await tenant.admin.get("/privacy/log")).json()["items"]

    expected = {
        "action": "erasure",
        "actorName": "Priya Nair",
        "subject": "s•••@e•••",
        "submissionCount": 1,
    }
    assert entry.items() >= expected.items()


async def test_retention_erases_expired_values(resources, tenant, template):
    created_at = (get_now() - timedelta(days=31)).isoformat()
    values = {"store": "Mill Lane", "email": "sam@example.com"}
    write = await create_submission(tenant.manager, template, values, createdAt=created_at)

    await erase_expired_personal_values(resources)

    assert await get_values(tenant, write) == {"store": "Mill Lane"}


async def test_retention_keeps_recent_values(resources, tenant, write):
    await erase_expired_personal_values(resources)

    assert await get_values(tenant, write) == write["values"]
