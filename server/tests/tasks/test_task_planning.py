from datetime import timedelta
from uuid import uuid4

import pytest

from tests.tasks.planner import build_period
from waypost.core.clock import get_now
from waypost.places.models import Place


async def create_place(tenant):
    place = Place(org_id=tenant.org_id, name="Quayside Market", lat=51.45, lng=-2.59)
    async with tenant.session_factory.begin() as session:
        session.add(place)
    return str(place.id)


async def test_assignee_reads_the_task_with_its_place(tenant, planner):
    await planner.create_task(placeId=await create_place(tenant))

    (task,) = (await tenant.field_user.get("/tasks")).json()["items"]

    assert (task["status"], task["placeName"], task["lat"]) == ("planned", "Quayside Market", 51.45)


async def test_listed_task_equals_its_validated_read(tenant, planner, template):
    task = await planner.create_task(
        placeId=await create_place(tenant),
        templateId=template["id"],
        notes='"Łódź"\n\\ 🏪',
        recurrence={"frequency": "daily", "until": "2027-03-26"},
    )

    assert await planner.list_tasks() == [task]


async def test_field_user_does_not_see_a_colleagues_task(tenant, planner):
    task = await planner.create_task()
    colleague = await tenant.add_user()

    assert (await colleague.get("/tasks")).json()["items"] == []
    assert (await colleague.get(f"/tasks/{task['id']}")).status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", ""),
        ("POST", "/overlaps"),
        ("PATCH", "/{id}"),
        ("DELETE", "/{id}"),
        ("POST", "/{id}/cancel"),
    ],
)
async def test_planning_requires_plan_tasks(tenant, planner, method, path):
    task = await planner.create_task()

    response = await tenant.field_user.request(method, f"/tasks{path.format(**task)}", json={})

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("GET", ""),
        ("PATCH", ""),
        ("DELETE", ""),
        ("POST", "/cancel"),
        ("POST", "/start"),
        ("POST", "/complete"),
    ],
)
async def test_task_of_another_organisation_is_not_found(planner, other_tenant, method, suffix):
    task = await planner.create_task()
    body = {"updatedAt": task["updatedAt"], "sentAt": task["updatedAt"]}

    response = await other_tenant.admin.request(method, f"/tasks/{task['id']}{suffix}", json=body)

    assert response.status_code == 404


async def test_references_to_another_organisation_are_refused(planner, other_tenant):
    references = {
        "assigneeIds": [str(other_tenant.field_user.user_id)],
        "templateId": (await other_tenant.publish_template())["id"],
        "placeId": await create_place(other_tenant),
    }
    task = await planner.create_task()

    for name, value in references.items():
        assert name in (await planner.post_task(**{name: value})).json()["fieldErrors"]
        assert name in (await planner.patch_task(task, **{name: value})).json()["fieldErrors"]


async def test_template_that_an_assignee_cannot_submit_is_refused(tenant, planner):
    template = await tenant.publish_template(allowedGroupIds=[str(tenant.group_ids["Managers"])])

    response = await planner.post_task(templateId=template["id"])

    assert response.json()["code"] == "assignee_lacks_template"


@pytest.mark.parametrize(
    "attributes",
    [
        {"title": " "},
        {"assigneeIds": []},
        {"end": "2027-03-26T09:00:00Z"},
        {"end": "2027-06-01T09:00:00Z"},
        build_period("9999-12-31"),
        {"recurrence": {"frequency": "weekly", "until": "2027-04-30"}},
        {"recurrence": {"frequency": "daily", "until": "2027-03-25"}},
        {"recurrence": {"frequency": "daily", "until": "9999-12-31"}},
        {"recurrence": {"frequency": "daily", "until": "2027-04-30", "timeZone": "Europe"}},
    ],
)
async def test_invalid_task_is_refused(planner, attributes):
    assert (await planner.post_task(**attributes)).status_code == 422


async def test_repeated_creation_adds_no_second_series(planner):
    attributes = {"id": str(uuid4()), "recurrence": {"frequency": "daily", "until": "2027-03-27"}}
    await planner.create_task(**attributes)

    response = await planner.post_task(**attributes)

    assert response.json()["code"] == "task_already_created"
    assert len(await planner.list_tasks()) == 2


async def test_assignee_is_notified_of_assignment_rescheduling_and_cancellation(tenant, planner):
    task = await planner.create_task()

    await planner.patch_task(task, notes="Use the side door.")
    await planner.patch_task(task, **build_period("2027-03-27"))
    await tenant.manager.post(f"/tasks/{task['id']}/cancel")
    await tenant.manager.delete(f"/tasks/{task['id']}")

    kinds = await planner.list_notification_kinds(tenant.field_user)
    assert kinds == ["taskAssigned", "taskRescheduled", "taskCancelled"]


async def test_reassignment_notifies_both_users(tenant, planner):
    task = await planner.create_task()
    colleague = await tenant.add_user()

    await planner.patch_task(task, assigneeIds=[str(colleague.user_id)])

    assert await planner.list_notification_kinds(colleague) == ["taskAssigned"]
    assert (await planner.list_notification_kinds(tenant.field_user))[-1] == "taskCancelled"


async def test_older_edit_is_refused(planner, second_planner):
    task = await planner.create_task()
    edited_at = get_now().isoformat()
    await second_planner.patch_task(task, title="Later")

    response = await planner.patch_task(task, title="Earlier", updatedAt=edited_at)

    assert response.json()["code"] == "task_edit_superseded"
    assert (await planner.get_task(task))["title"] == "Later"


async def test_editor_whose_change_is_replaced_is_notified(tenant, planner, second_planner):
    task = await planner.create_task()
    await planner.patch_task(task, **build_period("2027-03-27"))

    await second_planner.patch_task(task, **build_period("2027-03-30"))

    assert await planner.list_notification_kinds(tenant.manager) == ["taskEditReplaced"]


async def test_concurrent_edits_of_different_attributes_are_both_kept(planner, second_planner):
    task = await planner.create_task()
    await planner.patch_task(task, notes="Use the side door.")

    edited = (await second_planner.patch_task(task, title="Price check")).json()

    assert (edited["title"], edited["notes"]) == ("Price check", "Use the side door.")
    assert await planner.list_notification_kinds(planner.client) == []


async def test_clock_set_years_ahead_does_not_block_later_edits(planner, second_planner):
    task = await planner.create_task()
    future = (get_now() + timedelta(days=3000)).isoformat()
    await planner.patch_task(task, title="First", updatedAt=future, sentAt=future)

    response = await second_planner.patch_task(task, title="Second")

    assert response.json()["title"] == "Second"


async def test_range_includes_a_task_that_started_the_day_before(planner):
    await planner.create_task(title="Night", start="2027-03-25T22:00Z", end="2027-03-26T02:00Z")
    await planner.create_task(title="Before", **build_period("2027-03-25"))
    await planner.create_task(title="After", **build_period("2027-03-27"))

    titles = await planner.list_values(
        "title", endsAfter="2027-03-26T00:00Z", startsBefore="2027-03-27T00:00Z"
    )

    assert titles == ["Night"]


async def test_include_overdue_adds_only_open_tasks(tenant, planner):
    await planner.create_task(title="Open")
    closed_task = await planner.create_task(title="Closed")
    await tenant.field_user.post(f"/tasks/{closed_task['id']}/complete")

    titles = await planner.list_values("title", endsAfter="2028-01-01T00:00Z", includeOverdue=True)

    assert titles == ["Open"]


async def test_list_filters_by_several_assignees(tenant, planner):
    user_ids = [str(user.user_id) for user in (tenant.admin, tenant.manager, tenant.field_user)]
    for user_id in user_ids:
        await planner.create_task(title=user_id, assigneeIds=[user_id])

    titles = await planner.list_values("title", assigneeId=user_ids[:2])

    assert set(titles) == set(user_ids[:2])


@pytest.mark.parametrize("order", ["asc", "desc"])
async def test_pages_contain_each_task_once(tenant, planner, order):
    await planner.create_series()

    first_page = (await tenant.manager.get("/tasks", params={"limit": 3, "order": order})).json()
    second_items = await planner.list_tasks(order=order, cursor=first_page["nextCursor"])

    assert first_page["items"] + second_items == await planner.list_tasks(order=order)


async def test_overlaps_cover_every_occurrence_but_not_adjacent_tasks(tenant, planner):
    await planner.create_task(title="Adjacent", **build_period("2027-03-26", "10:00", "11:00"))
    await planner.create_task(title="Overlapping", **build_period("2027-03-27", "09:30", "11:00"))
    body = planner.build_body(recurrence={"frequency": "daily", "until": "2027-03-27"})

    response = await tenant.manager.post("/tasks/overlaps", json=body)

    assert [task["title"] for task in response.json()["items"]] == ["Overlapping"]
