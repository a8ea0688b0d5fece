from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from waypost.core.clock import get_now
from waypost.notifications.jobs import delete_old_notifications


async def get_inbox(user, **params):
    return (await user.get("/notifications", params=params)).raise_for_status().json()


def list_titles(inbox):
    return [item["title"] for item in inbox["items"]]


def list_unread_titles(inbox):
    return [item["title"] for item in inbox["items"] if item["readAt"] is None]


async def test_lists_a_notification_with_its_details(tenant, notify_user):
    details = {"start": datetime(2027, 3, 1, 9, tzinfo=UTC), "occurrenceCount": 4}
    await notify_user(tenant.field_user, details=details)

    inbox = await get_inbox(tenant.field_user)

    [item] = inbox["items"]
    assert inbox["unreadCount"] == 1
    assert item["kind"] == "taskAssigned"
    assert item["details"]["start"] == "2027-03-01T09:00:00Z"
    assert item["details"]["occurrenceCount"] == 4


async def test_stores_nothing_when_the_transaction_rolls_back(tenant, notify_user):
    await notify_user(tenant.field_user, commit=False)

    assert list_titles(await get_inbox(tenant.field_user)) == []


async def test_hides_a_notification_from_other_users(tenant, notify_user):
    await notify_user(tenant.field_user)

    assert list_titles(await get_inbox(tenant.admin)) == []


async def test_pages_newest_first(tenant, notify_user):
    for title in ["First", "Second", "Third"]:
        await notify_user(tenant.field_user, title=title)

    first_page = await get_inbox(tenant.field_user, limit=2)
    last_page = await get_inbox(tenant.field_user, limit=2, cursor=first_page["nextCursor"])

    assert list_titles(first_page) == ["Third", "Second"]
    assert list_titles(last_page) == ["First"]
    assert last_page["nextCursor"] is None


async def test_marks_the_listed_ids_as_read(tenant, notify_user):
    await notify_user(tenant.field_user, title="First")
    await notify_user(tenant.field_user, title="Second")
    newest, _ = (await get_inbox(tenant.field_user))["items"]

    response = await tenant.field_user.post("/notifications/read", json={"ids": [newest["id"]]})

    assert response.json() == {"unreadCount": 1}
    assert list_unread_titles(await get_inbox(tenant.field_user)) == ["First"]


async def test_marking_all_as_read_leaves_later_notifications_unread(tenant, notify_user):
    await notify_user(tenant.field_user, title="Seen")
    [seen] = (await get_inbox(tenant.field_user))["items"]
    await notify_user(tenant.field_user, title="Later")

    await tenant.field_user.post("/notifications/read", json={"createdUntil": seen["createdAt"]})

    assert list_unread_titles(await get_inbox(tenant.field_user)) == ["Later"]


async def test_cannot_mark_the_notification_of_another_user(tenant, notify_user):
    await notify_user(tenant.field_user)
    [item] = (await get_inbox(tenant.field_user))["items"]
    receipt = {"ids": [item["id"]], "createdUntil": item["createdAt"]}

    await tenant.admin.post("/notifications/read", json=receipt)

    assert (await get_inbox(tenant.field_user))["unreadCount"] == 1


@pytest.mark.parametrize("instant", ["0001-01-01T00:00:00+14:00", "2027-03-01T09:00:00"])
async def test_refuses_an_unusable_created_until(tenant, instant):
    response = await tenant.field_user.post("/notifications/read", json={"createdUntil": instant})

    assert response.status_code == 422


async def test_deletes_notifications_after_90_days(tenant, notify_user, resources):
    with time_machine.travel(get_now() - timedelta(days=91)):
        await notify_user(tenant.field_user, title="Old")
    await notify_user(tenant.field_user, title="Recent")

    await delete_old_notifications(resources)

    assert list_titles(await get_inbox(tenant.field_user)) == ["Recent"]
