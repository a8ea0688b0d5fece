import asyncio
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import text

from tests.builders import build_edit, build_field, create_submission
from tests.media_uploads import build_jpeg, upload_media
from waypost.core.clock import get_now
from waypost.core.paging import encode_cursor
from waypost.privacy.erasure import delete_media_of_refused_edits
from waypost.privacy.retention import erase_expired_personal_values
from waypost.submissions import media_router, writing
from waypost.submissions.revisions import lock_submission


async def erase_contact(tenant):
    (
        await tenant.admin.post("/privacy/erasures", json={"contact": "sam@example.com"})
    ).raise_for_status()


async def get_values(tenant, write):
    return (await tenant.admin.get(f"/submissions/{write['id']}")).json()["values"]


async def wait_until_blocking(session):
    """Return once another transaction waits for a lock that `session` holds."""
    statement = text(
        "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    async with asyncio.timeout(30):
        while not await session.scalar(statement):
            pass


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


async def test_top_level_erasure_keeps_only_rows_with_another_contact(tenant, booking):
    await erase_contact(tenant)

    rows = (await get_values(tenant, booking))["guests"]
    assert [row["values"] for row in rows] == [{"guest": "rita@example.com"}, {}]


async def test_erasure_covers_a_row_of_a_revision_without_the_contact(tenant, write):
    values = {"guests": [{"rowId": "own", "values": {"diet": "Vegan"}}]}
    await tenant.manager.post("/submissions", json=build_edit(write, values))

    await erase_contact(tenant)

    assert await get_values(tenant, write) == {"guests": [{"rowId": "own", "values": {}}]}


async def post_edit_during_erasure(monkeypatch, tenant, edit):
    """Start the erasure after `edit` has locked its media, and before it locks its submission."""
    erasures = []

    async def lock_after_erasure_starts(session, **arguments):
        erasures.append(asyncio.create_task(erase_contact(tenant)))
        await wait_until_blocking(session)
        return await lock_submission(session, **arguments)

    monkeypatch.setattr(writing, "lock_submission", lock_after_erasure_starts)
    response = await tenant.manager.post("/submissions", json=edit)
    await asyncio.gather(*erasures)
    return response


async def test_erasure_does_not_deadlock_with_an_edit_that_restores_a_photo(
    monkeypatch, tenant, write
):
    await tenant.manager.post("/submissions", json=build_edit(write, {"email": "sam@example.com"}))
    edit = build_edit(write, write["values"])

    response = await post_edit_during_erasure(monkeypatch, tenant, edit)

    assert response.status_code == 200


async def test_erasure_covers_a_field_whose_id_is_media_id(tenant):
    template = await tenant.publish_template([build_field("mediaId", "email")])
    write = await create_submission(tenant.manager, template, {"mediaId": "sam@example.com"})

    await erase_contact(tenant)

    assert await get_values(tenant, write) == {}


async def test_erasure_covers_an_edit_in_progress(monkeypatch, tenant, write):
    values = write["values"] | {"guests": [{"rowId": "own", "values": {"diet": "Vegan"}}]}

    response = await post_edit_during_erasure(monkeypatch, tenant, build_edit(write, values))

    assert response.status_code == 200
    expected = {"store": "Mill Lane", "guests": [{"rowId": "own", "values": {}}]}
    assert await get_values(tenant, write) == expected


async def test_erasure_deletes_a_thumbnail_in_progress(monkeypatch, resources, tenant, write):
    media_id = write["values"]["portrait"][0]["mediaId"]
    block_media_deletion = media_router.block_media_deletion
    erasures = []

    async def block_then_start_erasure(session, **arguments):
        await block_media_deletion(session, **arguments)
        erasures.append(asyncio.create_task(erase_contact(tenant)))
        await wait_until_blocking(session)

    monkeypatch.setattr(media_router, "block_media_deletion", block_then_start_erasure)

    (await tenant.manager.get(f"/media/{media_id}/thumbnail")).raise_for_status()
    await asyncio.gather(*erasures)

    assert not list(resources.file_store.root.rglob(media_id))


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


async def test_log_refuses_a_cursor_in_year_one(tenant):
    cursor = encode_cursor(("0001-01-01T00:00:00+14:00", uuid4()))

    response = await tenant.admin.get("/privacy/log", params={"cursor": cursor})

    assert response.json()["code"] == "invalid_cursor"


async def test_retention_erases_expired_values(resources, tenant, template):
    created_at = (get_now() - timedelta(days=31)).isoformat()
    values = {"store": "Mill Lane", "email": "sam@example.com"}
    write = await create_submission(tenant.manager, template, values, createdAt=created_at)

    await erase_expired_personal_values(resources)

    assert await get_values(tenant, write) == {"store": "Mill Lane"}


async def test_retention_keeps_recent_values(resources, tenant, write):
    await erase_expired_personal_values(resources)

    assert await get_values(tenant, write) == write["values"]


async def test_media_uploaded_after_an_erasure_is_deleted(resources, tenant, write):
    await erase_contact(tenant)
    media = await upload_media(tenant.manager, build_jpeg(), submissionId=write["id"])

    await delete_media_of_refused_edits(resources)

    assert not list(resources.file_store.root.rglob(media["id"]))
