from io import BytesIO

from PIL import ExifTags, Image


async def upload_photo(client):
    """Return the photo's URL."""
    content, exif = BytesIO(), Image.Exif()
    exif[ExifTags.Base.Make] = "Camera maker"
    Image.new("RGB", (900, 600), "teal").save(content, "JPEG", exif=exif)
    return (await client.put("/profile/photo", content=content.getvalue())).json()["photoUrl"]


async def get_profile(client):
    return (await client.get("/auth/session")).json()["user"]


async def test_user_changes_only_their_name_and_phone(tenant):
    previous = await get_profile(tenant.field_user)
    changes = {"displayName": "Ana Sofia", "phone": "+44 (0)7700 900123"}
    ignored = {"email": "new@example.com", "groupIds": [str(tenant.group_ids["Admins"])]}

    await tenant.field_user.patch("/profile", json=changes | ignored)

    assert await get_profile(tenant.field_user) == previous | changes


async def test_invalid_phone_is_refused(tenant):
    response = await tenant.field_user.patch("/profile", json={"phone": "call me"})

    assert response.json()["fieldErrors"] == {"phone": "invalid_phone"}


async def test_directory_has_the_photo_but_no_contact_details(tenant):
    photo_url = await upload_photo(tenant.field_user)

    entry = (await tenant.manager.get("/directory")).json()["items"][0]

    assert entry.keys() == {"id", "displayName", "photoUrl", "active"}
    assert entry["photoUrl"] == photo_url


async def test_photo_is_served_square_and_without_metadata(tenant):
    response = await tenant.manager.get(await upload_photo(tenant.field_user))

    image = Image.open(BytesIO(response.content))
    assert (image.format, image.size, dict(image.getexif())) == ("JPEG", (384, 384), {})


async def test_another_organisation_cannot_read_a_photo(tenant, other_tenant):
    response = await other_tenant.admin.get(await upload_photo(tenant.field_user))

    assert response.status_code == 404


async def test_new_photo_deletes_the_previous_file(tenant):
    previous_url = await upload_photo(tenant.field_user)

    await upload_photo(tenant.field_user)

    assert (await tenant.field_user.get(previous_url)).status_code == 404


async def test_removal_deletes_the_file(tenant):
    photo_url = await upload_photo(tenant.field_user)

    response = await tenant.field_user.delete("/profile/photo")

    assert response.json()["photoUrl"] is None
    assert (await tenant.field_user.get(photo_url)).status_code == 404


async def test_invalid_image_keeps_the_previous_photo(tenant):
    photo_url = await upload_photo(tenant.field_user)

    response = await tenant.field_user.put("/profile/photo", content=b"<svg></svg>")

    assert response.json()["code"] == "invalid_photo"
    assert (await get_profile(tenant.field_user))["photoUrl"] == photo_url
