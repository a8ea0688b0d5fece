import asyncio
from unittest.mock import AsyncMock

from tests.builders import build_write, create_submission
from waypost.tasks import events


async def test_submission_completes_its_task(tenant, planner, template):
    task = await planner.create_task(templateId=template["id"])

    write = await create_submission(tenant.field_user, template, taskId=task["id"])

    assert await planner.get_task(task) == task | {
        "status": "done",
        "submissionId": write["id"],
        "completedBy": str(tenant.field_user.user_id),
    }


async def test_submission_posted_twice_at_once_gives_one_record_and_one_completion(
    tenant, planner, template, monkeypatch
):
    task = await planner.create_task(templateId=template["id"])
    write = build_write(template, taskId=task["id"])
    publish_refresh = AsyncMock(wraps=events.publish_refresh)
    monkeypatch.setattr(events, "publish_refresh", publish_refresh)

    responses = await asyncio.gather(
        *(tenant.field_user.post("/submissions", json=write) for _ in range(2))
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert len((await tenant.manager.get("/submissions")).json()["items"]) == 1
    assert (await planner.get_task(task))["submissionId"] == write["id"]
    publish_refresh.assert_awaited_once()


async def test_second_submission_does_not_replace_the_first(tenant, planner, template):
    task = await planner.create_task(templateId=template["id"])
    first_write = await create_submission(tenant.field_user, template, taskId=task["id"])

    await create_submission(tenant.field_user, template, taskId=task["id"])

    assert (await planner.get_task(task))["submissionId"] == first_write["id"]


async def test_deleted_cancelled_or_reassigned_task_accepts_a_submission_unchanged(
    tenant, planner, template
):
    tasks = await planner.create_series(until="2027-03-28")
    await tenant.manager.delete(f"/tasks/{tasks[0]['id']}")
    await tenant.manager.post(f"/tasks/{tasks[1]['id']}/cancel")
    await planner.patch_task(tasks[2], assigneeIds=[str(tenant.manager.user_id)])

    for task in tasks:
        await create_submission(tenant.field_user, template, taskId=task["id"])

    assert await planner.list_values("status") == ["cancelled", "planned"]


async def test_submission_does_not_complete_another_organisations_task(planner, other_tenant):
    task = await planner.create_task()
    template = await other_tenant.publish_template()

    await create_submission(other_tenant.admin, template, taskId=task["id"])

    assert (await planner.get_task(task))["status"] == "planned"


async def test_late_start_does_not_reopen_a_done_task(tenant, planner):
    task = await planner.create_task()
    await tenant.field_user.post(f"/tasks/{task['id']}/complete")

    response = await tenant.field_user.post(f"/tasks/{task['id']}/start")

    assert response.json()["status"] == "done"


async def test_edit_made_before_a_start_applies_and_keeps_the_status(tenant, planner):
    task = await planner.create_task()
    await tenant.field_user.post(f"/tasks/{task['id']}/start")

    response = await planner.patch_task(
        task, title="Price check", status="planned", updatedAt=task["updatedAt"]
    )

    assert (response.json()["title"], response.json()["status"]) == ("Price check", "inProgress")


async def test_task_with_a_template_cannot_be_marked_done(tenant, planner, template):
    task = await planner.create_task(templateId=template["id"])

    response = await tenant.field_user.post(f"/tasks/{task['id']}/complete")

    assert response.json()["code"] == "task_requires_submission"


async def test_done_task_cannot_be_cancelled(tenant, planner):
    task = await planner.create_task()
    await tenant.field_user.post(f"/tasks/{task['id']}/complete")

    response = await tenant.manager.post(f"/tasks/{task['id']}/cancel")

    assert response.json()["code"] == "task_already_done"


async def test_view_all_reads_a_task_but_cannot_complete_it(tenant, planner):
    task = await planner.create_task()
    viewer = await tenant.add_user(rights=["viewAll"])

    response = await viewer.post(f"/tasks/{task['id']}/complete")

    assert response.status_code == 404
    assert (await viewer.get(f"/tasks/{task['id']}")).json()["status"] == "planned"


async def test_failed_completion_stores_no_submission(tenant, planner, template, monkeypatch):
    task = await planner.create_task(templateId=template["id"])
    write = build_write(template, taskId=task["id"])
    monkeypatch.setattr(events, "publish_refresh", AsyncMock(side_effect=OSError))

    await tenant.field_user.post("/submissions", json=write)

    assert (await tenant.manager.get("/submissions")).json()["items"] == []
