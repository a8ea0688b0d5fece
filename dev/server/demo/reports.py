from dev.server.demo.tenant import DemoTenant, JsonObject, get_local_time, post_json
from tests.tenants import UserClient

LAYOUT_COLUMN_COUNT = 10
LAYOUT_LABELS = {"$createdAt": "Visit date", "$author": "Visited by", "$title": "Site"}


def build_day_range(day_count: int) -> JsonObject:
    return {
        "from": get_local_time(day_offset=-day_count, hour=0).date().isoformat(),
        "to": get_local_time(day_offset=-1, hour=0).date().isoformat(),
    }


async def seed_layout(client: UserClient, template_id: str) -> JsonObject:
    response = await client.get(f"/templates/{template_id}/columns")
    keys = [column["key"] for column in response.raise_for_status().json()["items"]]
    columns = [{"key": key, "label": LAYOUT_LABELS.get(key, "")} for key in keys if "." not in key]
    body = {
        "templateId": template_id,
        "name": "Head office summary",
        "columns": columns[:LAYOUT_COLUMN_COUNT],
    }
    return await post_json(client, "/report-layouts", body)


async def seed_reports(tenant: DemoTenant) -> None:
    """The worker renders the reports when it starts."""
    manager = tenant.manager
    template_id = next(iter(tenant.templates.values()))["id"]
    layout = await seed_layout(manager, template_id)
    document = {"templateId": template_id, "format": "pdf"}
    spreadsheet = {"templateId": template_id, "format": "xlsx", "layoutId": layout["id"]}

    await post_json(manager, "/report-schedules", document | {"frequency": "weekly"})
    await post_json(manager, "/report-schedules", spreadsheet | {"frequency": "monthly"})
    await post_json(manager, "/reports", document | build_day_range(3) | {"format": "docx"})
    await post_json(manager, "/reports", spreadsheet | build_day_range(30))
    await post_json(manager, "/reports", document | build_day_range(7))
