import pytest

from tests.builders import build_field, create_submission
from tests.media_uploads import build_jpeg, upload_media


@pytest.fixture
async def template(tenant):
    fields = [
        build_field("store", "text"),
        build_field("email", "email"),
        build_field("phone", "phone"),
        build_field("portrait", "photo", isPersonal=True),
        build_field("guests", "section", isRepeating=True),
        build_field("guest", "email"),
        build_field("diet", "text", isPersonal=True),
    ]
    return await tenant.publish_template(fields, retentionDays=30)


@pytest.fixture
async def write(tenant, template):
    """A submission about sam@example.com, with a personal photo."""
    media = await upload_media(tenant.manager, build_jpeg())
    values = {
        "store": "Mill Lane",
        "email": "Sam@example.com",
        "phone": "+44 117 496 0123",
        "portrait": [{"mediaId": media["id"]}],
    }
    return await create_submission(tenant.manager, template, values, id=media["submissionId"])


@pytest.fixture
async def guest_list(tenant, template):
    rows = [{"rowId": name, "values": {"guest": f"{name}@example.com"}} for name in ("sam", "rita")]
    return await create_submission(tenant.manager, template, {"guests": rows})


@pytest.fixture
async def booking(tenant, template):
    """A submission about sam@example.com, with another person's row and a row without a contact."""
    rows = [
        {"rowId": "rita", "values": {"guest": "rita@example.com"}},
        {"rowId": "own", "values": {"diet": "Vegan"}},
    ]
    values = {"email": "sam@example.com", "guests": rows}
    return await create_submission(tenant.manager, template, values)
