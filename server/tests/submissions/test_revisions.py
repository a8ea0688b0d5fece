from datetime import timedelta

import pytest

from tests.builders import build_edit, create_submission
from waypost.core.clock import get_now


@pytest.fixture
def author(tenant):
    return tenant.manager


@pytest.fixture
async def write(author, template):
    return await create_submission(author, template, {"store": "Original"})


async def edit_store(client, write, store, **attributes):
    edit = build_edit(write, {"store": store}, **attributes)
    return await client.put(f"/submissions/{write['id']}", json=edit)


async def get_history(client, write):
    """Map each revision's store to (isCurrent, isConflict)."""
    items = (await client.get(f"/submissions/{write['id']}/revisions")).json()["items"]
    return {item["values"]["store"]: (item["isCurrent"], item["isConflict"]) for item in items}


async def test_edit_keeps_the_previous_revision(author, write):
    await edit_store(author, write, "Edited")

    assert await get_history(author, write) == {"Edited": (True, False), "Original": (False, False)}


async def test_older_concurrent_edit_is_logged_as_a_conflict(author, write):
    await edit_store(author, write, "Newer")

    await edit_store(author, write, "Older", updatedAt=(get_now() - timedelta(hours=1)).isoformat())

    history = await get_history(author, write)
    assert (history["Newer"], history["Older"]) == ((True, False), (False, True))


async def test_edit_from_a_clock_set_to_2035_loses_to_a_later_edit(author, write):
    wrong_time = "2035-06-01T12:00:00Z"
    await edit_store(author, write, "First", updatedAt=wrong_time, sentAt=wrong_time)

    await edit_store(author, write, "Later")

    history = await get_history(author, write)
    assert (history["Later"], history["First"]) == ((True, False), (False, True))


async def test_replayed_creation_does_not_undo_an_edit(author, write):
    await edit_store(author, write, "Edited")

    await author.post("/submissions", json=write)

    assert (await author.get(f"/submissions/{write['id']}")).json()["title"] == "Edited"


async def test_editing_requires_edit_own_synced(tenant, template):
    client = await tenant.add_user(rights=["fillForms"])
    write = await create_submission(client, template)

    response = await edit_store(client, write, "Edited")

    assert response.json()["code"] == "missing_right"


async def test_only_the_author_edits(tenant, write):
    response = await edit_store(tenant.admin, write, "Edited")

    assert response.json()["code"] == "not_author"


async def test_edit_cannot_change_the_template_version(tenant, template, author, write):
    await tenant.publish_next_version(template, name="Renamed")

    response = await edit_store(author, write, "Edited", templateVersion=2)

    assert response.json()["code"] == "template_mismatch"


async def test_deleting_requires_delete_own_synced(tenant, template):
    write = await create_submission(tenant.field_user, template)

    response = await tenant.field_user.delete(f"/submissions/{write['id']}")

    assert response.json()["code"] == "missing_right"


async def test_repeated_deletion_returns_the_same_acknowledgement(author, write):
    first = await author.delete(f"/submissions/{write['id']}")

    second = await author.delete(f"/submissions/{write['id']}")

    assert (second.status_code, second.json()) == (200, first.json())


async def test_edit_does_not_restore_a_deleted_submission(author, write):
    await author.delete(f"/submissions/{write['id']}")

    response = await edit_store(author, write, "Edited")

    assert response.json()["code"] == "submission_deleted"
