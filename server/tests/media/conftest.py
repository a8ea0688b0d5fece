import pytest

from tests.builders import build_field, create_submission
from tests.media_uploads import CONTENT_TYPES, upload_media


@pytest.fixture
async def template(tenant):
    """Has one field per media kind, whose id is the kind."""
    return await tenant.publish_template([build_field(kind, kind) for kind in CONTENT_TYPES])


@pytest.fixture
def submit_media(tenant, template):
    async def upload_and_submit(content, *, kind="photo", **attributes):
        """Return the declaration and the write."""
        media = await upload_media(tenant.field_user, content, kind=kind, **attributes)
        values = {kind: [{"mediaId": media["id"]}]}
        write = await create_submission(
            tenant.field_user, template, values, id=media["submissionId"]
        )
        return media, write

    return upload_and_submit


@pytest.fixture
def list_stored_files(resources):
    return lambda media: sorted(
        path.name for path in resources.file_store.root.glob(f"media/*/{media['id']}/*")
    )
