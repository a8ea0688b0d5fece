import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock
from uuid import UUID

import pytest

from tests.builders import create_submission
from tests.media_uploads import build_jpeg
from tests.reports.builders import (
    create_photo_submission,
    download_report,
    generate_report,
    get_report,
    post_report,
    request_report,
)
from waypost.core.clock import get_now
from waypost.reports import limits, queue
from waypost.reports.models import ReportJob
from waypost.reports.service import MAX_UNFINISHED_JOBS
from waypost.users.models import Group
from waypost.users.rights import MANAGER_RIGHTS


async def claim_next_job(resources):
    async with resources.session_factory.begin() as session:
        return await queue.claim_job(session)


async def make_claimable(tenant, report):
    await tenant.update_row(
        ReportJob, UUID(report["id"]), claimable_at=get_now() - timedelta(seconds=1)
    )


async def revoke_manager_right(tenant, right):
    rights = [item for item in MANAGER_RIGHTS if item != right]
    await tenant.update_row(Group, tenant.group_ids["Managers"], rights=rights)


async def list_notifications(client):
    items = (await client.get("/notifications")).json()["items"]
    return [(item["kind"], item["subjectId"]) for item in items]


async def test_concurrent_workers_render_and_notify_once(tenant, template, resources):
    report = await request_report(tenant.manager, template)

    await asyncio.gather(*(queue.run_next_report(resources) for _ in range(4)))

    assert await list_notifications(tenant.manager) == [("reportReady", report["id"])]


async def test_does_not_claim_a_job_with_a_valid_lease(tenant, template, resources):
    await request_report(tenant.manager, template)
    await claim_next_job(resources)

    assert await claim_next_job(resources) is None


async def test_runs_a_job_again_after_its_lease_expires(tenant, template, resources):
    report = await request_report(tenant.manager, template)
    await claim_next_job(resources)
    await make_claimable(tenant, report)

    await queue.run_next_report(resources)

    assert (await get_report(tenant.manager, report))["status"] == "ready"


async def test_worker_that_lost_its_lease_does_not_finish_the_job(tenant, template, resources):
    report = await request_report(tenant.manager, template)
    stale_claim = await claim_next_job(resources)
    await make_claimable(tenant, report)
    await claim_next_job(resources)

    await queue.run_job(resources, stale_claim)

    assert (await get_report(tenant.manager, report))["status"] == "running"


async def test_fails_a_job_and_notifies_once_after_max_attempts(
    tenant, template, resources, monkeypatch
):
    monkeypatch.setattr(queue, "render_in_process", AsyncMock(side_effect=EOFError))
    report = await request_report(tenant.manager, template)

    statuses = []
    for _ in range(queue.MAX_ATTEMPTS):
        await make_claimable(tenant, report)
        await queue.run_next_report(resources)
        statuses.append((await get_report(tenant.manager, report))["status"])

    assert statuses == ["pending", "pending", "failed"]
    assert await list_notifications(tenant.manager) == [("reportFailed", report["id"])]


async def test_notifies_when_the_worker_dies_in_the_last_attempt(tenant, template, resources):
    report = await request_report(tenant.manager, template)
    for _ in range(queue.MAX_ATTEMPTS):
        await claim_next_job(resources)
        await make_claimable(tenant, report)

    await queue.run_next_report(resources)

    assert await list_notifications(tenant.manager) == [("reportFailed", report["id"])]


async def test_notifies_when_a_queued_document_exceeds_a_limit(
    tenant, template, resources, monkeypatch
):
    monkeypatch.setattr(limits, "MAX_DOCUMENT_SUBMISSIONS", 0)
    report = await request_report(tenant.manager, template, "pdf")
    await create_submission(tenant.field_user, template)

    await queue.run_next_report(resources)

    assert await list_notifications(tenant.manager) == [("reportFailed", report["id"])]


async def test_retry_renders_a_failed_job(tenant, template, resources):
    report = await request_report(tenant.manager, template)
    await tenant.update_row(ReportJob, UUID(report["id"]), attempt_count=queue.MAX_ATTEMPTS)
    await queue.run_next_report(resources)

    (await tenant.manager.post(f"/reports/{report['id']}/retry")).raise_for_status()
    await queue.run_next_report(resources)

    assert (await download_report(tenant.manager, report)).status_code == 200


async def test_fails_a_job_whose_requester_lost_the_right_before_it_ran(
    tenant, template, resources
):
    report = await request_report(tenant.manager, template)
    await revoke_manager_right(tenant, "runReports")

    await queue.run_next_report(resources)

    await tenant.update_row(Group, tenant.group_ids["Managers"], rights=MANAGER_RIGHTS)
    assert (await get_report(tenant.manager, report))["errorCode"] == "missing_right"


@pytest.mark.parametrize("right", ["runReports", "viewAll", "viewPersonalData"])
async def test_refuses_a_download_after_the_loss_of_a_right_that_the_content_needed(
    tenant, template, right
):
    await create_submission(tenant.field_user, template, {"email": "dana@example.com"})
    report = await generate_report(tenant, template)

    await revoke_manager_right(tenant, right)

    assert (await download_report(tenant.manager, report)).status_code == 403


async def test_allows_a_download_of_own_submissions_after_the_loss_of_view_all(tenant, template):
    await create_submission(tenant.manager, template)
    report = await generate_report(tenant, template)

    await revoke_manager_right(tenant, "viewAll")

    assert (await download_report(tenant.manager, report)).status_code == 200


async def test_api_key_requests_and_downloads_a_report(tenant, template):
    client = await tenant.add_api_key(["runReports", "viewAll"])

    report = await generate_report(tenant, template, client=client)

    assert (await download_report(client, report)).status_code == 200


async def test_hides_a_report_from_everyone_but_its_requester(tenant, other_tenant, template):
    path = f"/reports/{(await request_report(tenant.manager, template))['id']}"

    for client in [tenant.admin, other_tenant.admin]:
        responses = [
            await client.get(f"{path}/file"),
            await client.post(f"{path}/retry"),
            await client.delete(path),
        ]
        assert {response.status_code for response in responses} == {404}
        assert (await client.get("/reports")).json()["items"] == []


@pytest.mark.parametrize(
    ("limit_name", "expected_code"),
    [
        ("MAX_DOCUMENT_SUBMISSIONS", "report_too_many_submissions"),
        ("MAX_DOCUMENT_MEDIA", "report_too_many_media"),
        ("MAX_DOCUMENT_ANSWER_BYTES", "report_too_much_text"),
    ],
)
async def test_refuses_a_large_document_and_points_to_xlsx(
    tenant, monkeypatch, limit_name, expected_code
):
    template, _ = await create_photo_submission(tenant, build_jpeg())
    monkeypatch.setattr(limits, limit_name, 0)

    error = (await post_report(tenant.manager, template, "pdf")).json()

    assert error["code"] == expected_code
    assert "format=xlsx" in error["message"]
    assert (await post_report(tenant.manager, template, "xlsx")).status_code == 201


async def test_refuses_a_range_that_ends_before_it_starts(tenant, template):
    assert (await post_report(tenant.manager, template, to="1999-12-31")).status_code == 422


async def test_limits_the_unfinished_jobs_of_a_user(tenant, template):
    for _ in range(MAX_UNFINISHED_JOBS):
        await request_report(tenant.manager, template)

    assert (await post_report(tenant.manager, template)).status_code == 429


async def test_pages_reports_newest_first(tenant, template):
    ids = [(await request_report(tenant.manager, template))["id"] for _ in range(3)]

    first_page = (await tenant.manager.get("/reports", params={"limit": 2})).json()
    last_page = (
        await tenant.manager.get("/reports", params={"cursor": first_page["nextCursor"]})
    ).json()

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == ids[::-1]
