"""Every route refuses a missing token, a missing right and another organisation's ids."""

import re
from uuid import uuid4

import pytest

from tests.routes.entities import build_request_options, create_entities
from waypost.users.rights import Right

PUBLIC_ROUTES = [
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    "GET /health",
    "GET /ready",
    "POST /auth/passkey/start",
    "POST /auth/passkey/verify",
    "POST /auth/start",
    "POST /auth/verify",
]

# A route needs any one of its rights.
ROUTES_BY_RIGHTS = {
    # These act on what the caller may see. Submission writes check rights per write, after
    # the replay check; tests/submissions/ covers that.
    (): [
        "DELETE /auth/session",
        "DELETE /passkeys/{passkey_id}",
        "DELETE /profile/photo",
        "DELETE /submissions/{submission_id}",
        "GET /auth/session",
        "GET /data-views/versions",
        "GET /directory",
        "GET /media/{media_id}/content",
        "GET /media/{media_id}/thumbnail",
        "GET /notifications",
        "GET /notifications/stream",
        "GET /organisation",
        "GET /organisation/logo",
        "GET /organisation/logo/content",
        "GET /passkeys",
        "GET /places",
        "GET /places/revision",
        "GET /search",
        "GET /submissions",
        "GET /submissions/{submission_id}",
        "GET /submissions/{submission_id}/pdf",
        "GET /submissions/{submission_id}/revisions",
        "GET /tasks",
        "GET /tasks/{task_id}",
        "GET /templates",
        "GET /templates/{template_id}/versions/{version}",
        "GET /users/{user_id}/photos/{photo_id}",
        "PATCH /profile",
        "POST /data-views/clusters",
        "POST /data-views/count",
        "POST /data-views/days",
        "POST /data-views/rows",
        "POST /notifications/read",
        "POST /passkeys",
        "POST /passkeys/start",
        "POST /submissions",
        "POST /submissions/batch",
        "POST /tasks/{task_id}/complete",
        "POST /tasks/{task_id}/start",
        "PUT /profile/photo",
        "PUT /submissions/{submission_id}",
    ],
    (Right.FILL_FORMS,): [
        "POST /media",
        "PUT /media/{media_id}/content",
        "PUT /media/{media_id}/thumbnail",
    ],
    (Right.VIEW_ALL,): [
        "DELETE /dashboards/{widget_id}",
        "GET /changes",
        "POST /dashboards",
        "POST /dashboards/preview",
        "PUT /dashboards/order",
        "PUT /dashboards/{widget_id}",
    ],
    (Right.VIEW_DASHBOARDS,): [
        "DELETE /dashboards/{widget_id}",
        "GET /dashboards",
        "GET /dashboards/values",
        "GET /dashboards/{widget_id}",
        "GET /dashboards/{widget_id}/values",
        "POST /dashboards",
        "POST /dashboards/preview",
        "PUT /dashboards/order",
        "PUT /dashboards/{widget_id}",
    ],
    (Right.RUN_REPORTS,): [
        "DELETE /report-layouts/{layout_id}",
        "DELETE /report-schedules/{schedule_id}",
        "DELETE /reports/{report_id}",
        "GET /report-layouts",
        "GET /report-schedules",
        "GET /reports",
        "GET /reports/{report_id}",
        "GET /reports/{report_id}/file",
        "GET /templates/{template_id}/columns",
        "GET /templates/{template_id}/submissions.csv",
        "POST /report-layouts",
        "POST /report-schedules",
        "POST /reports",
        "POST /reports/{report_id}/retry",
        "PUT /report-layouts/{layout_id}",
        "PUT /report-schedules/{schedule_id}",
    ],
    (Right.PLAN_TASKS,): [
        "DELETE /tasks/{task_id}",
        "PATCH /tasks/{task_id}",
        "POST /places",
        "POST /places/import",
        "POST /places/import/preview",
        "POST /places/{place_id}/archive",
        "POST /places/{place_id}/restore",
        "POST /tasks",
        "POST /tasks/overlaps",
        "POST /tasks/{task_id}/cancel",
        "PUT /places/{place_id}",
    ],
    (Right.BUILD_FORMS,): [
        "DELETE /templates/{template_id}",
        "GET /templates/{template_id}",
        "POST /templates",
        "POST /templates/{template_id}/archive",
        "POST /templates/{template_id}/publish",
        "POST /templates/{template_id}/restore",
        "PUT /templates/{template_id}",
    ],
    (Right.BUILD_FORMS, Right.MANAGE_GROUPS): ["GET /groups"],
    (Right.MANAGE_BRANDING,): [
        "GET /organisation/branding-options",
        "PATCH /organisation",
        "POST /organisation/logo/preview",
    ],
    (Right.MANAGE_GROUPS,): [
        "DELETE /groups/{group_id}",
        "DELETE /users/{user_id}/sessions",
        "GET /groups/{group_id}",
        "GET /users",
        "GET /users/{user_id}",
        "PATCH /groups/{group_id}",
        "PATCH /users/{user_id}",
        "POST /groups",
        "POST /users",
        "POST /users/import",
        "POST /users/import/preview",
        "POST /users/{user_id}/invitation",
    ],
    (Right.MANAGE_API,): ["DELETE /api-keys/{api_key_id}", "GET /api-keys", "POST /api-keys"],
    (Right.ERASE_PERSONAL_DATA,): [
        "GET /privacy/exports/{export_id}/file",
        "GET /privacy/log",
        "POST /privacy/erasures",
        "POST /privacy/exports",
        "POST /privacy/search",
    ],
}

PROTECTED_ROUTES = sorted({route for routes in ROUTES_BY_RIGHTS.values() for route in routes})
RIGHT_CASES = [
    (route, rights) for rights, routes in ROUTES_BY_RIGHTS.items() for route in routes if rights
]


def send_empty_request(client, route):
    method, path = route.replace("{version}", "1").split()
    return client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))


def send_valid_request(client, route, ids):
    method, path = route.split()
    return client.request(method, path.format(**ids), **build_request_options(route, ids))


def test_table_lists_every_route(app):
    paths = app.openapi()["paths"]

    routes = {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}

    assert routes == {*PUBLIC_ROUTES, *PROTECTED_ROUTES}


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
async def test_missing_token_is_refused(anonymous, route):
    response = await send_empty_request(anonymous, route)

    assert response.status_code == 401


@pytest.mark.parametrize(("route", "rights"), RIGHT_CASES)
async def test_missing_right_is_refused(tenant, route, rights):
    client = await tenant.add_user(rights=[right for right in Right if right not in rights])

    response = await send_empty_request(client, route)

    assert response.json()["code"] == "missing_right"


@pytest.mark.parametrize("route", [route for route in PROTECTED_ROUTES if "{" in route])
async def test_id_is_found_only_by_its_organisation(tenant, other_tenant, route):
    ids = await create_entities(tenant)

    foreign_response = await send_valid_request(other_tenant.admin, route, ids)
    own_response = await send_valid_request(tenant.admin, route, ids)

    assert foreign_response.status_code == 404
    assert own_response.status_code != 404
