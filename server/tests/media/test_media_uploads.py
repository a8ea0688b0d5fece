import asyncio
import tracemalloc

import pytest

from tests.media_uploads import (
    MP4_HEADER,
    build_declaration,
    build_jpeg,
    declare_media,
    post_declarations,
    put_part,
)
from waypost.media.verification import MEBIBYTE

JPEG = build_jpeg()


async def get_received_bytes(client, declaration):
    return (await post_declarations(client, declaration)).json()["items"][0]["receivedBytes"]


async def test_repeated_declaration_reports_the_received_bytes(tenant):
    media = await declare_media(tenant.field_user, JPEG)

    await put_part(tenant.field_user, media, JPEG[:100])

    assert await get_received_bytes(tenant.field_user, media) == 100


async def test_last_part_replaces_the_parts_with_the_content(tenant, list_stored_files):
    media = await declare_media(tenant.field_user, JPEG)
    await put_part(tenant.field_user, media, JPEG[:100])

    response = await put_part(tenant.field_user, media, JPEG[100:], offset=100)

    assert response.json() == {"id": media["id"], "receivedBytes": len(JPEG)}
    assert list_stored_files(media) == ["content"]


@pytest.mark.parametrize("offset", [0, 200, 10**30])
async def test_unexpected_offset_returns_the_received_bytes(tenant, offset):
    media = await declare_media(tenant.field_user, JPEG)
    await put_part(tenant.field_user, media, JPEG[:100])

    response = await put_part(tenant.field_user, media, b"other", offset=offset)

    assert (response.status_code, response.json()["receivedBytes"]) == (200, 100)


async def test_concurrent_duplicates_of_each_part_store_it_once(tenant, list_stored_files):
    media = await declare_media(tenant.field_user, JPEG)

    for offset, part in [(0, JPEG[:100]), (100, JPEG[100:])]:
        responses = await asyncio.gather(
            *(put_part(tenant.field_user, media, part, offset=offset) for _ in range(5))
        )

    assert {response.json()["receivedBytes"] for response in responses} == {len(JPEG)}
    assert list_stored_files(media) == ["content"]


async def test_wrong_checksum_restarts_the_upload(tenant, list_stored_files):
    media = await declare_media(tenant.field_user, JPEG)
    await put_part(tenant.field_user, media, bytes(100))

    response = await put_part(tenant.field_user, media, JPEG[100:], offset=100)

    assert (response.status_code, response.json()["code"]) == (422, "media_checksum_mismatch")
    assert await get_received_bytes(tenant.field_user, media) == 0
    assert list_stored_files(media) == []


async def test_lost_part_restarts_the_upload(tenant, resources):
    media = await declare_media(tenant.field_user, JPEG)
    await put_part(tenant.field_user, media, JPEG[:100])
    resources.file_store.delete_directory(f"media/{tenant.org_id}")

    response = await put_part(tenant.field_user, media, JPEG[100:], offset=100)

    assert response.json()["receivedBytes"] == 0


@pytest.mark.parametrize(
    ("kind", "content"),
    [
        pytest.param("photo", b"<html></html>", id="html"),
        pytest.param("photo", JPEG[:20], id="truncated header"),
        pytest.param("photo", JPEG.replace(b"\x00\x30\x00\x40", b"\x20\x00" * 2), id="67 Mpx"),
        pytest.param("signature", b"<svg/>", id="svg"),
        pytest.param("video", JPEG, id="image as video"),
    ],
)
async def test_content_of_the_wrong_type_is_refused(tenant, kind, content):
    media = await declare_media(tenant.field_user, content, kind=kind)

    response = await put_part(tenant.field_user, media, content)

    assert (response.status_code, response.json()["code"]) == (422, "media_type_invalid")


async def test_content_beyond_the_declared_size_is_refused(tenant):
    media = await declare_media(tenant.field_user, JPEG)

    response = await put_part(tenant.field_user, media, JPEG + b"extra")

    assert (response.status_code, response.json()["code"]) == (413, "media_too_large")


@pytest.mark.parametrize(("kind", "max_mebibytes"), [("photo", 10), ("file", 25), ("video", 100)])
async def test_declaration_above_the_size_limit_is_named(tenant, kind, max_mebibytes):
    at_limit = build_declaration(JPEG, kind=kind, bytes=max_mebibytes * MEBIBYTE)
    above_limit = build_declaration(JPEG, kind=kind, bytes=max_mebibytes * MEBIBYTE + 1)

    response = await post_declarations(tenant.field_user, at_limit, above_limit)

    assert response.status_code == 413
    assert response.json()["fieldErrors"] == {above_limit["id"]: "media_too_large"}


async def test_declaration_cannot_take_over_the_id_of_another_user(tenant):
    media = await declare_media(tenant.field_user, JPEG)

    response = await post_declarations(tenant.manager, media)

    assert (response.status_code, response.json()["code"]) == (409, "media_conflict")


async def test_part_for_the_media_of_another_user_is_not_found(tenant):
    media = await declare_media(tenant.field_user, JPEG)

    assert (await put_part(tenant.manager, media, JPEG)).status_code == 404


async def test_declaration_needs_the_right_to_fill_forms(tenant):
    client = await tenant.add_user(rights=[])

    response = await post_declarations(client, build_declaration(JPEG))

    assert (response.status_code, response.json()["code"]) == (403, "missing_right")


async def test_video_is_assembled_without_holding_it_in_memory(tenant):
    parts = [MP4_HEADER, *[bytes(5 * MEBIBYTE)] * 10, b"end"]
    media = await declare_media(tenant.field_user, b"".join(parts), kind="video")
    offset = 0
    for part in parts[:-1]:
        await put_part(tenant.field_user, media, part, offset=offset)
        offset += len(part)

    tracemalloc.start()
    response = await put_part(tenant.field_user, media, parts[-1], offset=offset)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert response.json()["receivedBytes"] == media["bytes"]
    assert peak_bytes < 8 * MEBIBYTE


async def test_refuses_a_10_bit_heic_image_as_a_video(tenant):
    content = b"\x00\x00\x00\x18ftypheix\x00\x00\x00\x00mif1heix"
    declaration = await declare_media(tenant.field_user, content, kind="video")

    response = await put_part(tenant.field_user, declaration, content)

    assert response.json()["code"] == "media_type_invalid"
