import asyncio
import json
from datetime import datetime, timedelta

import pytest

from tests.builders import build_edit, build_field, build_write, create_submission
from waypost.core.clock import get_now


async def list_ids(client):
    return [item["id"] for item in (await client.get("/submissions")).json()["items"]]


async def post_batch(client, writes):
    return (await client.post("/submissions/batch", json={"items": writes})).json()["items"]


async def test_concurrent_duplicates_store_one_submission(tenant, template):
    write = build_write(template)

    responses = await asyncio.gather(
        *(tenant.field_user.post("/submissions", json=write) for _ in range(5))
    )

    assert {response.json()["currentRevisionId"] for response in responses} == {write["revisionId"]}
    assert await list_ids(tenant.manager) == [write["id"]]


async def test_replay_is_acknowledged_after_the_author_lost_the_right(tenant, template):
    write = await create_submission(tenant.field_user, template)
    await tenant.remove_rights(tenant.field_user)

    response = await tenant.field_user.post("/submissions", json=write)

    assert response.json()["status"] == "synced"


async def test_submitting_requires_fill_forms(tenant, template):
    client = await tenant.add_user(rights=[])

    response = await client.post("/submissions", json=build_write(template))

    assert response.json()["code"] == "missing_right"


async def test_submitting_requires_an_allowed_group(tenant):
    template = await tenant.publish_template(allowedGroupIds=[str(tenant.group_ids["Managers"])])

    response = await tenant.field_user.post("/submissions", json=build_write(template))

    assert response.json()["code"] == "template_not_allowed"


async def test_template_of_another_organisation_is_not_found(other_tenant, template):
    response = await other_tenant.admin.post("/submissions", json=build_write(template))

    assert response.status_code == 404


async def test_invalid_answers_are_named(tenant, template):
    write = build_write(template, {"share": 150, "extra": 1})

    response = await tenant.field_user.post("/submissions", json=write)

    expected_errors = {"store": "required", "share": "out_of_range", "extra": "unknown_field"}
    assert response.json()["fieldErrors"] == expected_errors


async def test_draft_submits_against_its_own_version_after_archiving(tenant, template):
    extra_field = build_field("contact", "text", required=True, order=9)
    await tenant.publish_next_version(template, fields=[*template["fields"], extra_field])
    await tenant.admin.post(f"/templates/{template['id']}/archive")

    response = await tenant.field_user.post("/submissions", json=build_write(template))

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [("a\x00b\x0bc\ud83d", "abc"), ("😀" * 500, "😀" * 500)],
    ids=["unstorable characters", "500 emoji"],
)
async def test_pasted_text_is_stored(tenant, template, text, expected_text):
    write = build_write(template, {"store": text})

    await tenant.field_user.post(
        "/submissions", content=json.dumps(write), headers={"Content-Type": "application/json"}
    )

    submission = (await tenant.field_user.get(f"/submissions/{write['id']}")).json()
    assert submission["values"] == {"store": expected_text}


@pytest.mark.parametrize(
    ("clock_error", "age", "expected_age"),
    [
        (timedelta(days=3000), timedelta(hours=2), timedelta(hours=2)),
        (timedelta(days=-3000), timedelta(hours=2), timedelta(hours=2)),
        (timedelta(0), timedelta(days=-1), timedelta(0)),
        (timedelta(0), timedelta(days=9000), timedelta(0)),
    ],
    ids=["fast clock", "slow clock", "future timestamp", "timestamp before the template"],
)
async def test_created_at_is_corrected(tenant, template, clock_error, age, expected_age):
    sent_at = get_now() + clock_error
    timestamps = {"sentAt": sent_at.isoformat(), "createdAt": (sent_at - age).isoformat()}

    write = await create_submission(tenant.field_user, template, **timestamps)

    stored = (await tenant.field_user.get(f"/submissions/{write['id']}")).json()
    received_at = datetime.fromisoformat(stored["receivedAt"])
    assert received_at - datetime.fromisoformat(stored["createdAt"]) == expected_age


@pytest.mark.parametrize("fault", [{"values": {}}, {"createdAt": "yesterday"}], ids=str)
async def test_faulty_batch_item_does_not_block_the_others(tenant, template, fault):
    writes = [build_write(template) | fault, build_write(template)]

    results = await post_batch(tenant.field_user, writes)

    assert [result["status"] for result in results] == ["failed", "synced"]


async def test_batch_applies_a_creation_and_its_edit_in_order(tenant, template):
    write = build_write(template)
    edit = build_edit(write, {"store": "Mill Lane"})

    results = await post_batch(tenant.field_user, [write, edit])

    assert results[1]["currentRevisionId"] == edit["revisionId"]


async def test_concurrent_batches_in_opposite_order_store_each_once(tenant, template):
    writes = [build_write(template) for _ in range(50)]

    await asyncio.gather(
        post_batch(tenant.field_user, writes), post_batch(tenant.field_user, writes[::-1])
    )

    assert sorted(await list_ids(tenant.field_user)) == sorted(write["id"] for write in writes)
