"""Request bodies for tests."""

from uuid import uuid4

from waypost.core.clock import get_now


def build_field(field_id, field_type, **attributes):
    return {"id": field_id, "type": field_type, "label": field_id.title()} | attributes


def build_write(template, values=None, **attributes):
    now = get_now().isoformat()
    return {
        "id": str(uuid4()),
        "revisionId": str(uuid4()),
        "templateId": template["id"],
        "templateVersion": template["version"],
        "values": {"store": "Quayside Market"} if values is None else values,
        "createdAt": now,
        "updatedAt": now,
        "sentAt": now,
    } | attributes


def build_edit(write, values, **attributes):
    now = get_now().isoformat()
    revision = {"revisionId": str(uuid4()), "baseRevisionId": write["revisionId"], "values": values}
    return write | revision | {"updatedAt": now, "sentAt": now} | attributes


async def create_submission(client, template, values=None, **attributes):
    """Post a submission and return its request body."""
    write = build_write(template, values, **attributes)
    response = await client.post("/submissions", json=write)
    assert response.status_code == 200, response.text
    return write
