"""Sends valid and invalid requests, generated from the OpenAPI document, to every route."""

import json
import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from pydantic.alias_generators import to_snake
from schemathesis import GenerationMode

from tests.routes.entities import create_entities
from waypost.app import create_api

EXAMPLE_COUNT = int(os.environ.get("GENERATED_REQUEST_COUNT", "10"))
# The event stream has no input to generate, and its response never ends.
SCHEMA = schemathesis.openapi.from_dict(create_api().openapi()).exclude(
    path="/notifications/stream"
)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def generate_cases(operation):
    cases = []

    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy() | operation.as_strategy(GenerationMode.NEGATIVE))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def substitute_ids(data, ids):
    """Replace generated ids with existing ones, so that a request gets past the 404."""
    if not isinstance(data, dict):
        return data
    replacements = {name: value for name, value in ids.items() if name.endswith("_id")}
    replacements |= {"assignee_ids": [ids["user_id"]], "template_version": 1}
    return {name: replacements.get(to_snake(name), value) for name, value in data.items()}


def encode_body(case, ids):
    if case.media_type != "application/json":
        return str(case.body).encode(errors="replace")
    return json.dumps(substitute_ids(case.body, ids), default=repr)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_request_causes_no_server_error(tenant, operation):
    ids = await create_entities(tenant)

    for case in generate_cases(operation):
        response = await tenant.admin.request(
            operation.method,
            operation.path.format(**ids),
            params=substitute_ids(case.query, ids),
            content=encode_body(case, ids),
            headers={"Content-Type": case.media_type or "text/plain"},
        )

        assert response.status_code < 500, f"query={case.query!r} body={case.body!r}"
