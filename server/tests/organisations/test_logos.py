from base64 import b64decode, b64encode
from io import BytesIO
from random import Random

import pytest
from PIL import Image, ImageChops

from waypost.core.images import encode_png
from waypost.organisations.logo_images import is_light_logo, prepare_logo
from waypost.organisations.logos import MAX_LOGO_BYTES, read_logo_bytes, read_stored_logo
from waypost.organisations.models import Organisation


def draw_logo(size=(400, 400), *, color="navy", background=(0, 0, 0, 0), margin=100):
    width, height = size
    image = Image.new("RGBA", (width + 2 * margin, height + 2 * margin), background)
    image.paste(color, (margin, margin, margin + width, margin + height))
    return image


def draw_noise(size):
    return Image.frombytes("RGB", size, Random(1).randbytes(size[0] * size[1] * 3))


async def save_logo(tenant, image):
    body = {"logoBase64": b64encode(encode_png(image)).decode()}
    return (await tenant.admin.patch("/organisation", json=body)).raise_for_status().json()


async def read_organisation(tenant):
    async with tenant.session_factory() as session:
        return await session.get_one(Organisation, tenant.org_id)


@pytest.mark.parametrize(
    ("image", "expected_size"),
    [
        pytest.param(draw_logo((16, 16), margin=2), (256, 256), id="tiny"),
        pytest.param(draw_logo((900, 300)), (640, 256), id="wide"),
        pytest.param(draw_logo((1800, 1)), (1024, 256), id="line"),
        pytest.param(draw_logo((100, 900)), (256, 256), id="tall"),
        pytest.param(draw_logo((300, 100), background="white", margin=600), (640, 256), id="scan"),
        pytest.param(draw_noise((600, 300)), (512, 256), id="photo"),
        pytest.param(draw_noise((300, 600)), (256, 256), id="tall photo"),
        pytest.param(Image.new("RGB", (1, 1), "red"), (256, 256), id="one pixel"),
    ],
)
def test_logo_is_trimmed_and_resized(image, expected_size):
    assert prepare_logo(encode_png(image)).size == expected_size


@pytest.mark.parametrize(
    "image", [draw_logo((900, 300)), draw_logo(background="gold"), draw_noise((300, 600))]
)
def test_saving_a_previewed_logo_does_not_change_it(image):
    preview = prepare_logo(encode_png(image))

    saved_logo = prepare_logo(encode_png(preview))

    assert ImageChops.difference(preview, saved_logo).getbbox(alpha_only=False) is None


def test_white_logo_on_transparency_is_light():
    assert is_light_logo(draw_logo(color="white"))


def test_white_inside_a_coloured_shape_is_not_light():
    image = draw_logo(color="navy")
    image.paste("white", (120, 120, 480, 480))

    assert not is_light_logo(image)


def test_logo_on_opaque_white_is_not_light():
    assert not is_light_logo(draw_logo(background="white"))


async def test_preview_resizes_a_10_mb_picture_and_stores_nothing(tenant):
    content = encode_png(draw_noise((1900, 1900)))
    assert len(content) > 10 * 1024 * 1024

    response = await tenant.admin.post("/organisation/logo/preview", content=content)

    assert Image.open(BytesIO(b64decode(response.json()["pngBase64"]))).size == (256, 256)
    assert (await tenant.admin.get("/organisation")).json()["logoUrl"] is None


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "invalid_logo", id="empty"),
        pytest.param(b"%PDF-1.7", "invalid_logo", id="pdf"),
        pytest.param(encode_png(draw_noise((99, 99)))[:500], "invalid_logo", id="truncated"),
        pytest.param(encode_png(Image.new("RGBA", (9, 9))), "blank_logo", id="transparent"),
        pytest.param(bytes(MAX_LOGO_BYTES + 1), "body_too_large", id="oversized"),
    ],
)
async def test_preview_refuses_an_unusable_file(tenant, content, expected_code):
    response = await tenant.admin.post("/organisation/logo/preview", content=content)

    assert response.json()["code"] == expected_code


async def test_field_user_reads_the_saved_logo(tenant):
    await save_logo(tenant, draw_logo((900, 300), color="white"))

    logo = (await tenant.field_user.get("/organisation/logo")).json()

    assert (logo["aspectRatio"], logo["isLight"]) == (2.5, True)


async def test_logo_url_serves_only_its_own_organisation(tenant, other_tenant):
    logo_url = (await save_logo(tenant, draw_logo()))["logoUrl"]

    assert (await tenant.field_user.get(logo_url)).headers["content-type"] == "image/png"
    assert (await other_tenant.admin.get(logo_url)).status_code == 404


async def test_invalid_logo_changes_nothing(tenant):
    expected_organisation = await save_logo(tenant, draw_logo())
    body = {"name": "Summit Lifts", "logoBase64": b64encode(b"%PDF-1.7").decode()}

    response = await tenant.admin.patch("/organisation", json=body)

    assert response.json()["code"] == "invalid_logo"
    assert (await tenant.admin.get("/organisation")).json() == expected_organisation


async def test_update_without_a_logo_keeps_it(tenant):
    await save_logo(tenant, draw_logo())

    await tenant.admin.patch("/organisation", json={"name": "Summit Lifts"})

    assert (await tenant.admin.get("/organisation/logo")).status_code == 200


async def test_null_removes_the_logo(tenant):
    await save_logo(tenant, draw_logo())

    response = await tenant.admin.patch("/organisation", json={"logoBase64": None})

    assert response.json()["logoUrl"] is None


async def test_replaced_logo_is_deleted_from_the_file_store(tenant, resources):
    await save_logo(tenant, draw_logo())
    previous_organisation = await read_organisation(tenant)

    await save_logo(tenant, draw_logo(color="red"))

    assert await read_stored_logo(resources.file_store, organisation=previous_organisation) is None


@pytest.mark.parametrize(
    ("color", "expected_background"), [("navy", (255, 255, 255)), ("white", (11, 92, 173))]
)
async def test_logo_for_documents_has_a_contrasting_background(
    tenant, resources, color, expected_background
):
    await save_logo(tenant, draw_logo(color=color))

    png = await read_logo_bytes(resources.file_store, organisation=await read_organisation(tenant))

    assert Image.open(BytesIO(png)).getpixel((0, 0)) == expected_background


async def test_sign_in_email_has_the_logo(tenant, anonymous, mailer):
    await save_logo(tenant, draw_logo())

    await anonymous.post("/auth/start", json={"email": tenant.field_user.email})

    [message] = mailer.get_messages(tenant.field_user.email)
    assert "image/png" in [part.get_content_type() for part in message.walk()]
