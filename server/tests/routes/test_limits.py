"""Each size limit is refused, and an oversized body is not read."""

import pytest

from tests.builders import build_field, build_write
from tests.routes.entities import create_entities
from waypost.app import create_api
from waypost.core.errors import MAX_REPORTED_ERRORS

BODY_ROUTES = [
    (method, path)
    for path, operations in create_api().openapi()["paths"].items()
    for method, operation in operations.items()
    if "requestBody" in operation
]


@pytest.mark.parametrize(("method", "path"), BODY_ROUTES)
async def test_body_of_a_gigabyte_is_not_read(tenant, method, path):
    ids = await create_entities(tenant) if "{" in path else {}
    read_chunks = []

    async def generate_body():
        read_chunks.append(b"{}")
        yield read_chunks[-1]

    response = await tenant.admin.request(
        method,
        path.format(**ids),
        params={"offset": 0},
        content=generate_body(),
        headers={"Content-Length": str(2**30)},
    )

    assert (response.status_code, read_chunks) == (413, [])


@pytest.mark.parametrize(
    "fields",
    [
        [build_field(f"field{index}", "text") for index in range(501)],
        [
            build_field(
                "store",
                "singleChoice",
                options=[{"id": f"o{index}", "label": "A"} for index in range(2001)],
            )
        ],
    ],
    ids=["501 fields", "2001 options"],
)
async def test_oversized_template_is_refused(tenant, fields):
    response = await tenant.admin.post("/templates", json={"name": "Audit", "fields": fields})

    assert list(response.json()["fieldErrors"].values()) == ["too_long"]


async def test_repeat_of_201_rows_is_refused(tenant):
    fields = [build_field("parts", "section", isRepeating=True), build_field("part", "text")]
    rows = [{"rowId": f"row{index}", "values": {}} for index in range(201)]
    write = build_write(await tenant.publish_template(fields), {"parts": rows})

    response = await tenant.admin.post("/submissions", json=write)

    assert response.json()["fieldErrors"] == {"parts": "too_many_rows"}


async def test_photo_count_is_refused_before_the_items_are_validated(tenant):
    template = await tenant.publish_template([build_field("shelf", "photo")])
    write = build_write(template, {"shelf": [{}] * 11})

    response = await tenant.admin.post("/submissions", json=write)

    assert response.json()["fieldErrors"] == {"shelf": "too_many_items"}


async def test_response_lists_a_limited_number_of_unknown_fields(tenant):
    template = await tenant.publish_template([build_field("store", "text")])
    write = build_write(template, {f"unknown{index}": 1 for index in range(1000)})

    response = await tenant.admin.post("/submissions", json=write)

    assert len(response.json()["fieldErrors"]) == MAX_REPORTED_ERRORS
