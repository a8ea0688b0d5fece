from io import BytesIO

import pytest
from PIL import Image

from tests.builders import build_edit, create_submission
from tests.media_uploads import MP4_HEADER, build_jpeg, upload_media
from waypost.core.images import encode_png

JPEG = build_jpeg()
VIDEO = MP4_HEADER + bytes(range(76))
TRANSPARENT_PNG = encode_png(Image.new("RGBA", (40, 20)))


async def get_thumbnail(client, media):
    response = await client.get(f"/media/{media['id']}/thumbnail")
    return Image.open(BytesIO(response.raise_for_status().content))


async def test_manager_reads_the_uploaded_bytes(tenant, submit_media):
    media, _ = await submit_media(JPEG)

    response = await tenant.manager.get(f"/media/{media['id']}/content")

    assert (response.content, response.headers["content-type"]) == (JPEG, "image/jpeg")


@pytest.mark.parametrize("variant", ["content", "thumbnail"])
async def test_media_of_an_invisible_submission_is_not_found(
    tenant, other_tenant, submit_media, variant
):
    media, _ = await submit_media(JPEG)

    for client in (await tenant.add_user(), other_tenant.admin):
        assert (await client.get(f"/media/{media['id']}/{variant}")).status_code == 404


@pytest.mark.parametrize("variant", ["content", "thumbnail"])
async def test_personal_media_needs_authorship_or_the_right(tenant, submit_media, variant):
    media, _ = await submit_media(TRANSPARENT_PNG, kind="signature")
    clients = [tenant.field_user, tenant.manager, await tenant.add_user(rights=["viewAll"])]

    responses = [await client.get(f"/media/{media['id']}/{variant}") for client in clients]

    assert [response.status_code for response in responses] == [200, 200, 404]


async def test_media_that_no_revision_claimed_is_not_found(tenant, submit_media):
    _, write = await submit_media(JPEG)
    unclaimed = await upload_media(tenant.field_user, JPEG, submissionId=write["id"])

    assert (await tenant.manager.get(f"/media/{unclaimed['id']}/content")).status_code == 404


async def test_media_of_the_current_and_older_revisions_is_readable(tenant, submit_media):
    replaced, write = await submit_media(JPEG)
    current = await upload_media(tenant.field_user, JPEG, submissionId=write["id"])

    edit = build_edit(write, {"photo": [{"mediaId": current["id"]}]})
    (await tenant.field_user.post("/submissions", json=edit)).raise_for_status()

    for media in (replaced, current):
        assert (await tenant.manager.get(f"/media/{media['id']}/content")).status_code == 200


@pytest.mark.parametrize(
    ("header", "first", "last"),
    [("bytes=0-1", 0, 1), ("bytes=90-", 90, 99), ("bytes=-5", 95, 99), ("bytes=50-999", 50, 99)],
)
async def test_range_request_returns_those_bytes(tenant, submit_media, header, first, last):
    media, _ = await submit_media(VIDEO, kind="video")

    response = await tenant.manager.get(f"/media/{media['id']}/content", headers={"Range": header})

    assert (response.status_code, response.content) == (206, VIDEO[first : last + 1])
    assert response.headers["content-range"] == f"bytes {first}-{last}/100"


async def test_range_beyond_the_end_is_not_satisfiable(tenant, submit_media):
    media, _ = await submit_media(VIDEO, kind="video")

    path = f"/media/{media['id']}/content"
    response = await tenant.manager.get(path, headers={"Range": "bytes=100-"})

    assert (response.status_code, response.headers["content-range"]) == (416, "bytes */100")


async def test_html_file_is_served_as_a_binary_attachment(tenant, submit_media):
    media, _ = await submit_media(b"<html></html>", kind="file", contentType="text/html")

    response = await tenant.manager.get(f"/media/{media['id']}/content")

    assert response.headers["content-type"] == "application/octet-stream"
    assert response.headers["content-disposition"] == "attachment"


async def test_thumbnail_of_a_jpeg_with_exif_orientation_6_is_upright(tenant, submit_media):
    media, _ = await submit_media(build_jpeg((1600, 1200), orientation=6))

    thumbnail = await get_thumbnail(tenant.manager, media)

    assert thumbnail.size == (360, 480)
    assert not thumbnail.getexif()


async def test_thumbnail_of_a_transparent_signature_is_white(tenant, submit_media):
    media, _ = await submit_media(TRANSPARENT_PNG, kind="signature")

    assert (await get_thumbnail(tenant.manager, media)).getpixel((0, 0)) == (255, 255, 255)


async def test_thumbnail_of_a_video_is_its_poster(tenant, template):
    media = await upload_media(tenant.field_user, VIDEO, kind="video")
    await tenant.field_user.put(f"/media/{media['id']}/thumbnail", content=JPEG)
    values = {"video": [{"mediaId": media["id"]}]}

    await create_submission(tenant.field_user, template, values, id=media["submissionId"])

    assert (await get_thumbnail(tenant.manager, media)).size == (64, 48)


async def test_poster_cannot_change_after_submission(tenant, submit_media):
    media, _ = await submit_media(VIDEO, kind="video")

    response = await tenant.field_user.put(f"/media/{media['id']}/thumbnail", content=JPEG)

    assert response.status_code == 409
