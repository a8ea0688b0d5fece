from uuid import uuid4

import pytest

from tests.builders import build_field, create_submission
from tests.data_views.queries import list_items, list_row_ids, post_query
from waypost.core.paging import encode_cursor

OPTIONS = [{"id": "a", "label": "Worn", "score": 1}, {"id": "b", "label": "Good", "score": 3}]
CONTACT_FIELDS = [build_field("store", "text"), build_field("contact", "text", isPersonal=True)]


async def create_answers(client, template, field_id, answers):
    writes = [await create_submission(client, template, {field_id: value}) for value in answers]
    return [write["id"] for write in writes]


@pytest.mark.parametrize(
    ("field_type", "ascending_answers"),
    [
        ("text", ["apple", "Banana", "Éclair", "egg", "Zest"]),
        ("decimal", [-5, 0, 0.1, 9, 10]),
        ("date", ["2026-12-31", "2027-01-02"]),
        ("time", ["06:00", "17:30"]),
        ("dateTime", ["2027-01-01T09:00+13:00", "2027-01-01T01:00Z"]),
        ("yesNo", [False, True]),
        ("singleChoice", ["b", "a"]),
        ("multiChoice", [["b"], ["a", "b"]]),
    ],
)
async def test_sorts_a_field_in_both_directions_with_empty_cells_last(
    tenant, field_type, ascending_answers
):
    template = await tenant.publish_template([build_field("answer", field_type, options=OPTIONS)])
    empty_ids = await create_answers(tenant.field_user, template, "answer", [None, None])
    ids = await create_answers(tenant.field_user, template, "answer", ascending_answers)

    ascending = await list_row_ids(tenant.manager, template, sortBy="answer", isDescending=False)
    descending = await list_row_ids(tenant.manager, template, sortBy="answer")

    assert ascending == ids + empty_ids[::-1]
    assert descending == ids[::-1] + empty_ids[::-1]


@pytest.mark.parametrize("field_type", ["photo", "location"])
async def test_sorts_by_an_unanswered_structured_field(tenant, field_type):
    template = await tenant.publish_template([build_field("answer", field_type)])
    ids = await create_answers(tenant.field_user, template, "answer", [None, None])

    assert await list_row_ids(tenant.manager, template, sortBy="answer") == ids[::-1]


async def test_pages_through_equal_cells_newest_first(tenant):
    template = await tenant.publish_template()
    ids = await create_answers(tenant.field_user, template, "store", ["Quay " * 60] * 3)

    assert await list_row_ids(tenant.manager, template, sortBy="store") == ids[::-1]


@pytest.mark.parametrize("column", ["$createdAt", "$title", "$author", "$score"])
async def test_sorts_by_a_built_in_column(tenant, column):
    fields = [build_field("store", "text"), build_field("state", "singleChoice", options=OPTIONS)]
    template = await tenant.publish_template(fields)
    first = await create_submission(tenant.field_user, template, {"store": "abbey", "state": "a"})
    second = await create_submission(tenant.manager, template, {"store": "Quay", "state": "b"})

    ids = await list_row_ids(tenant.manager, template, sortBy=column, isDescending=False)

    assert ids == [first["id"], second["id"]]


@pytest.mark.parametrize(
    ("field_type", "low", "high"), [("number", 2, 10), ("multiChoice", ["b"], ["a"])]
)
async def test_sorts_a_repeated_field_by_its_first_answer(tenant, field_type, low, high):
    section = build_field("parts", "section", isRepeating=True)
    fields = [section, build_field("name", "text"), build_field("x", field_type, options=OPTIONS)]
    template = await tenant.publish_template(fields)
    entries = [
        [{"rowId": f"r{index}", "values": {"name": "Belt", "x": x}} for index, x in enumerate(row)]
        for row in ([None, low, high], [high, low])
    ]
    ids = await create_answers(tenant.field_user, template, "parts", entries)

    assert await list_row_ids(tenant.manager, template, sortBy="x", isDescending=False) == ids


async def test_sorts_by_a_field_that_a_later_version_removed(tenant):
    first_version = await tenant.publish_template([build_field("share", "number")])
    ids = await create_answers(tenant.field_user, first_version, "share", [70, 5])
    template = await tenant.publish_next_version(first_version, fields=CONTACT_FIELDS)
    ids += await create_answers(tenant.field_user, template, "store", ["Quay"])

    assert await list_row_ids(tenant.manager, template, sortBy="share") == ids


async def test_refuses_to_sort_by_a_field_that_was_ever_personal_without_the_right(tenant):
    template = await tenant.publish_template(CONTACT_FIELDS)
    await tenant.publish_next_version(template, fields=[build_field("contact", "text")])
    analyst = await tenant.add_user(rights=["viewAll"])

    response = await post_query(analyst, "rows", template, sortBy="contact")

    assert (response.status_code, response.json()["code"]) == (403, "missing_right")


async def test_sorts_by_a_personal_field_for_its_author_and_with_the_right(tenant):
    template = await tenant.publish_template(CONTACT_FIELDS)
    ids = await create_answers(tenant.field_user, template, "contact", ["Zoë", "Ben"])

    assert await list_row_ids(tenant.field_user, template, sortBy="contact") == ids
    assert await list_row_ids(tenant.manager, template, sortBy="contact") == ids


async def test_withholds_personal_answers_from_sorted_rows(tenant):
    template = await tenant.publish_template(CONTACT_FIELDS)
    await create_submission(tenant.field_user, template, {"store": "Quay", "contact": "Ben"})
    analyst = await tenant.add_user(rights=["viewAll"])

    [row] = await list_items(analyst, "rows", template, sortBy="store")

    assert (row["values"], row["withheldFieldIds"]) == ({"store": "Quay"}, ["contact"])


@pytest.mark.parametrize(
    "query",
    [
        {"sortBy": "missing"},
        {"sortBy": 'store"); --'},
        {"sortBy": "store", "cursor": "?"},
        {"sortBy": "store", "cursor": encode_cursor(("\x00", ("2027-01-01T00:00Z", uuid4())))},
        {"sortBy": "share", "cursor": encode_cursor(("text", ("2027-01-01T00:00Z", uuid4())))},
        {"cursor": encode_cursor(("0001-01-01T00:00+14:00", uuid4()))},
    ],
)
async def test_rejects_an_invalid_sort_or_cursor(tenant, query):
    template = await tenant.publish_template()

    response = await post_query(tenant.manager, "rows", template, **query)

    assert response.status_code == 422
