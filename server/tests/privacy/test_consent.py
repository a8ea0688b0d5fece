import pytest

from tests.builders import build_field, build_write, create_submission
from waypost.core.clock import get_now

PERSONAL_VALUES = {"email": "sam@example.com"}


@pytest.fixture
async def template(tenant):
    fields = [build_field("store", "text"), build_field("email", "email")]
    return await tenant.publish_template(fields, consentNotice="We keep this for a year.")


async def test_personal_answer_without_consent_is_refused(tenant, template):
    response = await tenant.field_user.post(
        "/submissions", json=build_write(template, PERSONAL_VALUES)
    )

    assert response.json()["code"] == "consent_required"


async def test_submission_without_personal_answers_needs_no_consent(tenant, template):
    response = await tenant.field_user.post("/submissions", json=build_write(template))

    assert response.status_code == 200


async def test_consent_time_is_stored(tenant, template):
    consented_at = f"{get_now():%Y-%m-%dT%H:%M:%SZ}"

    write = await create_submission(
        tenant.field_user, template, PERSONAL_VALUES, consentedAt=consented_at
    )

    assert (await tenant.manager.get(f"/submissions/{write['id']}")).json()[
        "consentedAt"
    ] == consented_at
