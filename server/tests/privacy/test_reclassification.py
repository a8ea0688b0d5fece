"""A field that becomes personal after submissions were made."""

from datetime import timedelta

import pytest
import time_machine

from tests.builders import build_edit, build_field, build_write, create_submission
from tests.media_uploads import build_jpeg, upload_media
from tests.reports.builders import clear_report_queue, generate_report
from waypost.core.clock import get_now
from waypost.privacy.reclassification import reclassify_due_templates
from waypost.privacy.retention import erase_expired_personal_values
from waypost.templates.editing import RECLASSIFICATION_DELAY


def build_fields(*, is_personal):
    types_by_id = {"contact": "text", "email": "email", "portrait": "photo", "wage": "number"}
    return [build_field(*item, isPersonal=is_personal) for item in types_by_id.items()]


@pytest.fixture
async def template(tenant):
    yearly_wage = build_field("yearlyWage", "calculated", formula="{wage} * 12")
    fields = [*build_fields(is_personal=False), yearly_wage]
    return await tenant.publish_template(fields, retentionDays=30, consentNotice="We keep this.")


@pytest.fixture
async def write(tenant, template):
    media = await upload_media(tenant.field_user, build_jpeg())
    values = {
        "contact": "Sam Okafor",
        "email": "sam@example.com",
        "portrait": [{"mediaId": media["id"]}],
        "wage": 2000,
    }
    return await create_submission(tenant.field_user, template, values, id=media["submissionId"])


@pytest.fixture
async def analyst(tenant):
    """Sees every submission, but no personal answers."""
    return await tenant.add_user(rights=["viewAll", "runReports"])


@pytest.fixture
def publish_marks(tenant, template, resources):
    async def publish_and_reclassify(*, is_personal=True):
        await tenant.publish_next_version(template, fields=build_fields(is_personal=is_personal))
        with time_machine.travel(get_now() + RECLASSIFICATION_DELAY):
            await reclassify_due_templates(resources)

    return publish_and_reclassify


async def get_submission(client, write):
    return (await client.get(f"/submissions/{write['id']}")).json()


async def get_portrait(client, write):
    return await client.get(f"/media/{write['values']['portrait'][0]['mediaId']}/content")


async def test_earlier_answers_and_their_formulas_are_withheld_at_once(
    tenant, template, write, analyst
):
    await tenant.publish_next_version(template, fields=build_fields(is_personal=True))

    assert (await get_submission(analyst, write))["values"] == {}


async def test_earlier_answer_leaves_the_title(write, analyst, publish_marks):
    await publish_marks()

    assert (await get_submission(analyst, write))["title"] == "Store visit"


async def test_earlier_answer_leaves_the_search(write, analyst, publish_marks):
    await publish_marks()

    assert (await analyst.get("/search", params={"q": "okafor"})).json()["items"] == []


async def test_earlier_photo_is_withheld_at_once(tenant, template, write, analyst):
    await tenant.field_user.post("/submissions", json=build_edit(write, {}))

    await tenant.publish_next_version(template, fields=build_fields(is_personal=True))

    assert (await get_portrait(analyst, write)).status_code == 404


async def test_earlier_photo_stays_withheld_after_reclassification(write, analyst, publish_marks):
    await publish_marks()

    assert (await get_portrait(analyst, write)).status_code == 404


async def test_photo_stays_readable_when_another_field_is_marked(tenant, template, write, analyst):
    fields = [build_field("contact", "text", isPersonal=True)]

    await tenant.publish_next_version(template, fields=fields)

    assert (await get_portrait(analyst, write)).status_code == 200


async def test_report_that_shows_earlier_answers_without_the_right_is_removed(
    tenant, resources, template, write, analyst, publish_marks
):
    await clear_report_queue(resources)
    report = await generate_report(tenant, template, client=analyst)

    await publish_marks()

    assert (await analyst.get(f"/reports/{report['id']}")).json()["errorCode"] == "report_erased"


async def test_erasure_finds_an_earlier_answer(tenant, write, publish_marks):
    await publish_marks()

    await tenant.admin.post("/privacy/erasures", json={"contact": "sam@example.com"})

    assert (await get_submission(tenant.admin, write))["values"] == {}


async def test_erasure_before_reclassification_also_clears_the_title(tenant, template, write):
    await tenant.publish_next_version(template, fields=build_fields(is_personal=True))

    await tenant.admin.post("/privacy/erasures", json={"contact": "sam@example.com"})

    assert (await get_submission(tenant.admin, write))["title"] == "Store visit"


async def test_retention_erases_an_earlier_answer(tenant, resources, write, publish_marks):
    await publish_marks()

    with time_machine.travel(get_now() + timedelta(days=31)):
        await erase_expired_personal_values(resources)

    assert (await get_submission(tenant.admin, write))["values"] == {}


async def test_draft_of_the_earlier_version_needs_no_consent(tenant, template, publish_marks):
    await publish_marks()

    write = build_write(template, {"contact": "Sam Okafor"})
    response = await tenant.field_user.post("/submissions", json=write)

    assert response.status_code == 200


async def test_removing_the_mark_restores_the_earlier_submission(write, analyst, publish_marks):
    expected_submission = await get_submission(analyst, write)
    await publish_marks()

    await publish_marks(is_personal=False)

    assert await get_submission(analyst, write) == expected_submission


async def test_retention_keeps_a_submission_editable_right_after_the_mark_is_removed(
    tenant, resources, template, write, publish_marks
):
    await publish_marks()
    await tenant.publish_next_version(template, fields=build_fields(is_personal=False))

    with time_machine.travel(get_now() + timedelta(days=31)):
        await erase_expired_personal_values(resources)

    response = await tenant.field_user.post("/submissions", json=build_edit(write, {}))
    assert response.status_code == 200


async def test_removing_a_mark_that_every_version_had_keeps_the_reports(tenant, resources, analyst):
    template = await tenant.publish_template(build_fields(is_personal=True))
    await create_submission(tenant.field_user, template, {"contact": "Sam Okafor"})
    await clear_report_queue(resources)
    report = await generate_report(tenant, template, client=analyst)

    await tenant.publish_next_version(template, fields=build_fields(is_personal=False))
    with time_machine.travel(get_now() + RECLASSIFICATION_DELAY):
        await reclassify_due_templates(resources)

    assert (await analyst.get(f"/reports/{report['id']}")).json()["status"] == "ready"
