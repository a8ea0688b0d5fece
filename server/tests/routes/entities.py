"""One row of every kind that a route's path can name, and valid request bodies for them."""

from tests.builders import build_field, build_write, create_submission
from tests.media_uploads import build_jpeg, upload_media
from tests.passkeys.authenticator import Authenticator
from waypost.core.clock import get_now

PLACE_BODY = {"name": "Mill Lane", "lat": 51.45, "lng": -2.6}
LAYOUT_BODY = {"name": "Short", "columns": [{"key": "store"}]}


def build_schedule_body(template_id):
    return {"templateId": template_id, "format": "xlsx", "frequency": "daily", "isActive": False}


def build_widget_body(template_id):
    return {"templateId": template_id, "metric": "count", "chart": "number", "title": "Visits"}


async def create_row(client, path, body):
    return (await client.post(path, json=body)).raise_for_status().json()["id"]


async def create_passkey(client):
    options = (await client.post("/passkeys/start")).json()["publicKey"]
    body = {"label": "Phone", "credential": Authenticator().create_attestation(options)}
    return await create_row(client, "/passkeys", body)


async def create_entities(tenant):
    """Return the ids by path parameter name. The admin owns every row."""
    admin = tenant.admin
    template = await tenant.publish_template(
        [build_field("store", "text"), build_field("shelf", "photo")]
    )
    media = await upload_media(admin, build_jpeg())
    await create_submission(
        admin, template, {"shelf": [{"mediaId": media["id"]}]}, id=media["submissionId"]
    )
    profile = (await tenant.field_user.put("/profile/photo", content=build_jpeg())).json()
    task_body = {
        "title": "Visit",
        "assigneeIds": [str(admin.user_id)],
        "start": "2030-01-01T09:00:00Z",
        "end": "2030-01-01T10:00:00Z",
    }
    report_body = {
        "templateId": template["id"],
        "format": "xlsx",
        "from": "2020-01-01",
        "to": "2099-01-01",
    }

    return {
        "api_key_id": await create_row(admin, "/api-keys", {"label": "BI", "rights": ["viewAll"]}),
        "export_id": await create_row(admin, "/privacy/exports", {"contact": "sam@example.com"}),
        "group_id": str(tenant.group_ids["Managers"]),
        "layout_id": await create_row(
            admin, "/report-layouts", LAYOUT_BODY | {"templateId": template["id"]}
        ),
        "media_id": media["id"],
        "passkey_id": await create_passkey(admin),
        "photo_id": profile["photoUrl"].rpartition("/")[2],
        "place_id": await create_row(admin, "/places", PLACE_BODY),
        "report_id": await create_row(admin, "/reports", report_body),
        "schedule_id": await create_row(
            admin, "/report-schedules", build_schedule_body(template["id"])
        ),
        "submission_id": media["submissionId"],
        "task_id": await create_row(admin, "/tasks", task_body),
        "template_id": template["id"],
        "user_id": str(tenant.field_user.user_id),
        "version": 1,
        "widget_id": await create_row(admin, "/dashboards", build_widget_body(template["id"])),
    }


def build_request_options(route, ids):
    """Return the httpx options that make a request to `route` valid."""
    now = get_now().isoformat()
    write = build_write({"id": ids["template_id"], "version": 1}, id=ids["submission_id"])
    options_by_route = {
        "PATCH /tasks/{task_id}": {"json": {"updatedAt": now, "sentAt": now}},
        "PUT /dashboards/{widget_id}": {"json": build_widget_body(ids["template_id"])},
        "PUT /media/{media_id}/content": {"content": b"part", "params": {"offset": 0}},
        "PUT /media/{media_id}/thumbnail": {"content": build_jpeg()},
        "PUT /places/{place_id}": {"json": PLACE_BODY},
        "PUT /report-layouts/{layout_id}": {"json": LAYOUT_BODY},
        "PUT /report-schedules/{schedule_id}": {"json": build_schedule_body(ids["template_id"])},
        "PUT /submissions/{submission_id}": {"json": write},
        "PUT /templates/{template_id}": {"json": {"name": "Renamed"}},
    }
    return options_by_route.get(route, {"json": {}})
