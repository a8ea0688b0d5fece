from datetime import timedelta
from unittest.mock import AsyncMock
from uuid import UUID

from tests.builders import build_write
from tests.media_uploads import build_jpeg, declare_media, upload_media
from waypost.core.clock import get_now
from waypost.media.deletion import delete_media, delete_unclaimed_media
from waypost.media.models import Media
from waypost.submissions import creation

JPEG = build_jpeg()


def build_media_write(template, media, *, field_id="photo"):
    return build_write(template, {field_id: [{"mediaId": media["id"]}]}, id=media["submissionId"])


async def set_age(tenant, media, *, days):
    await tenant.update_row(Media, UUID(media["id"]), created_at=get_now() - timedelta(days=days))


async def delete_stored_media(resources, media):
    async with resources.session_factory.begin() as session:
        await delete_media(session, file_store=resources.file_store, media_ids=[UUID(media["id"])])


async def test_submission_with_incomplete_media_lists_it_as_missing(tenant, template):
    media = await declare_media(tenant.field_user, JPEG)

    response = await tenant.field_user.post("/submissions", json=build_media_write(template, media))

    assert (response.status_code, response.json()["code"]) == (409, "media_missing")
    assert response.json()["fieldErrors"] == {media["id"]: "media_missing"}


async def test_missing_media_does_not_affect_the_rest_of_a_batch(tenant, template):
    incomplete = await declare_media(tenant.field_user, JPEG)
    complete = await upload_media(tenant.field_user, JPEG)
    writes = [build_media_write(template, media) for media in (incomplete, complete)]

    response = await tenant.field_user.post("/submissions/batch", json={"items": writes})

    assert [item["status"] for item in response.json()["items"]] == ["failed", "synced"]


async def test_media_of_another_author_cannot_be_claimed(tenant, template):
    media = await upload_media(tenant.field_user, JPEG)

    response = await tenant.manager.post("/submissions", json=build_media_write(template, media))

    assert response.json()["code"] == "media_missing"


async def test_media_of_another_submission_cannot_be_claimed(tenant, template, submit_media):
    _, write = await submit_media(JPEG)

    copy = build_write(template, write["values"])
    response = await tenant.field_user.post("/submissions", json=copy)

    assert response.json()["code"] == "media_missing"


async def test_file_in_a_photo_field_is_rejected(tenant, template):
    media = await upload_media(tenant.field_user, b"text", kind="file")

    response = await tenant.field_user.post("/submissions", json=build_media_write(template, media))

    assert response.json()["fieldErrors"] == {"photo": "media_type_invalid"}


async def test_replay_is_acknowledged_after_its_media_is_deleted(tenant, resources, submit_media):
    media, write = await submit_media(JPEG)
    await delete_stored_media(resources, media)

    assert (await tenant.field_user.post("/submissions", json=write)).status_code == 200


async def test_deletion_removes_content_and_thumbnail(
    tenant, resources, submit_media, list_stored_files
):
    media, _ = await submit_media(JPEG)
    (await tenant.manager.get(f"/media/{media['id']}/thumbnail")).raise_for_status()

    await delete_stored_media(resources, media)

    assert list_stored_files(media) == []
    assert (await tenant.manager.get(f"/media/{media['id']}/content")).status_code == 404


async def test_cleanup_deletes_only_media_unclaimed_for_30_days(
    tenant, resources, submit_media, list_stored_files
):
    claimed, _ = await submit_media(JPEG)
    expired = await upload_media(tenant.field_user, JPEG)
    recent = await upload_media(tenant.field_user, JPEG)
    await set_age(tenant, claimed, days=31)
    await set_age(tenant, expired, days=31)
    await set_age(tenant, recent, days=29)

    await delete_unclaimed_media(resources)

    assert list_stored_files(expired) == []
    assert list_stored_files(claimed) == list_stored_files(recent) == ["content"]


async def test_failed_claim_stores_no_submission(tenant, template, monkeypatch):
    media = await upload_media(tenant.field_user, JPEG)
    monkeypatch.setattr(creation, "claim_media", AsyncMock(side_effect=OSError))

    await tenant.field_user.post("/submissions", json=build_media_write(template, media))

    assert (await tenant.manager.get("/submissions")).json()["items"] == []
