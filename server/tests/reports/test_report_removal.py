import asyncio
from uuid import UUID

import pytest
from sqlalchemy import text

from tests.builders import create_submission
from tests.reports.builders import (
    download_report,
    generate_report,
    get_report,
    read_cells,
    request_report,
)
from waypost.core.clock import get_now
from waypost.reports import queue
from waypost.reports.models import ReportJob
from waypost.reports.removal import (
    REPORT_LIFETIME,
    delete_expired_reports,
    remove_reports_with_submissions,
)
from waypost.reports.render_process import render_in_process
from waypost.submissions.models import Submission

COUNT_BLOCKED_SESSIONS = text(
    "SELECT count(*) FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture
async def write(tenant, template):
    return await create_submission(tenant.field_user, template, {"email": "dana@example.com"})


async def erase_values(session, resources, write):
    submission = await session.get_one(Submission, UUID(write["id"]))
    submission.answers = {}
    await remove_reports_with_submissions(
        session, file_store=resources.file_store, submissions=[submission]
    )


async def commit_erasure(resources, write):
    async with resources.session_factory.begin() as session:
        await erase_values(session, resources, write)


def is_file_stored(resources, report):
    return (
        resources.file_store.root / ReportJob(id=report["id"], org_id=report["orgId"]).file_key
    ).exists()


async def read_emails(client, report):
    return [
        row["Email"].value for row in read_cells((await download_report(client, report)).content)
    ]


async def test_erasure_removes_a_report_that_held_the_values(tenant, template, resources, write):
    report = await generate_report(tenant, template)
    assert is_file_stored(resources, report)

    await commit_erasure(resources, write)

    assert not is_file_stored(resources, report)
    assert (await get_report(tenant.manager, report))["errorCode"] == "report_erased"


async def test_erasure_keeps_a_report_of_other_days(tenant, template, resources, write):
    report = await generate_report(tenant, template, to="2001-01-01")

    await commit_erasure(resources, write)

    assert is_file_stored(resources, report)


async def test_erasure_keeps_a_report_without_personal_values(tenant, template, resources, write):
    client = await tenant.add_user(rights=["runReports", "viewAll"])
    report = await generate_report(tenant, template, client=client)

    await commit_erasure(resources, write)

    assert is_file_stored(resources, report)


async def test_erasure_during_rendering_discards_the_file_and_restarts_the_job(
    tenant, template, resources, write, monkeypatch
):
    async def render_then_erase(settings, request, output):
        result = await render_in_process(settings, request, output)
        await commit_erasure(resources, write)
        return result

    report = await request_report(tenant.manager, template)
    with monkeypatch.context() as patch:
        patch.setattr(queue, "render_in_process", render_then_erase)
        await queue.run_next_report(resources)
    assert not is_file_stored(resources, report)

    await queue.run_next_report(resources)

    assert await read_emails(tenant.manager, report) == [None]


async def test_job_claimed_during_an_erasure_waits_for_its_commit(
    tenant, template, resources, write
):
    async with resources.session_factory.begin() as session:
        await erase_values(session, resources, write)
        report = await request_report(tenant.manager, template)
        worker = asyncio.create_task(queue.run_next_report(resources))
        while not worker.done() and not await session.scalar(COUNT_BLOCKED_SESSIONS):
            await asyncio.wait([worker], timeout=0.02)
    await worker

    assert await read_emails(tenant.manager, report) == [None]


async def test_deleting_a_report_deletes_its_file(tenant, template, resources):
    report = await generate_report(tenant, template)

    (await tenant.manager.delete(f"/reports/{report['id']}")).raise_for_status()

    assert not is_file_stored(resources, report)


async def test_deletes_a_report_after_its_lifetime(tenant, template, resources):
    report = await generate_report(tenant, template)
    await tenant.update_row(ReportJob, UUID(report["id"]), finished_at=get_now() - REPORT_LIFETIME)

    await delete_expired_reports(resources)

    assert not is_file_stored(resources, report)
    assert (await tenant.manager.get("/reports")).json()["items"] == []
