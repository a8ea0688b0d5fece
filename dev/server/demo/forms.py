"""Publishes demo templates and fills them in over the past weeks."""

from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime
from random import Random

from dev.server.demo.evidence import EvidenceBuilder, upload_evidence
from dev.server.demo.tenant import DemoTenant, JsonObject, get_local_time
from tests.builders import build_write
from tests.tenants import UserClient
from waypost.core.clock import get_now

HISTORY_DAYS = 35
# A submission has up to 4 files, and one request declares up to 50.
BATCH_SIZE = 12


@dataclass(frozen=True)
class DemoForm:
    """`place_field_id` is a choice field whose option labels are the names of demo places."""

    name: str
    fields: list[JsonObject]
    generate_values: Callable[[Random, datetime], JsonObject]
    generate_evidence: Callable[[EvidenceBuilder, JsonObject], JsonObject]
    place_field_id: str
    max_daily_count: int
    settings: JsonObject = field(default_factory=dict)


def build_options(*labels: str, scores: tuple[int | None, ...] = ()) -> list[JsonObject]:
    return [
        {"id": f"option{index}", "label": label, "score": scores[index] if scores else None}
        for index, label in enumerate(labels)
    ]


def pick_option(random: Random, options: list[JsonObject], weights: list[int] | None = None) -> str:
    return random.choices(options, weights)[0]["id"]


def generate_location_evidence(evidence: EvidenceBuilder, _: JsonObject) -> JsonObject:
    return {"location": evidence.build_location()}


def get_place_name(form: DemoForm, values: JsonObject) -> str:
    options = next(item["options"] for item in form.fields if item["id"] == form.place_field_id)
    return next(item["label"] for item in options if item["id"] == values[form.place_field_id])


def generate_creation_times(random: Random, form: DemoForm) -> list[datetime]:
    creation_times = [
        get_local_time(
            day_offset=day_offset, hour=random.randint(8, 16), minute=random.randrange(60)
        )
        for day_offset in range(-HISTORY_DAYS, 1)
        for _ in range(random.randint(form.max_daily_count // 3, form.max_daily_count))
    ]
    return [created_at for created_at in creation_times if created_at < get_now()]


async def seed_batch(
    tenant: DemoTenant, form: DemoForm, client: UserClient, creation_times: list[datetime]
) -> None:
    writes = []
    builders = []
    for created_at in creation_times:
        values = form.generate_values(tenant.random, created_at)
        timestamp = created_at.isoformat()
        write = build_write(
            tenant.templates[form.name], values, createdAt=timestamp, updatedAt=timestamp
        )
        evidence = EvidenceBuilder(tenant, write["id"], get_place_name(form, values), created_at)
        write["values"] |= form.generate_evidence(evidence, values)
        if "consentNotice" in form.settings:
            write["consentedAt"] = timestamp
        writes.append(write)
        builders.append(evidence)

    await upload_evidence(client, builders)
    response = await client.post("/submissions/batch", json={"items": writes})
    for result in response.raise_for_status().json()["items"]:
        if result["status"] != "synced":
            raise RuntimeError(f"demo submission was rejected with error={result['error']}")


async def seed_form(tenant: DemoTenant, form: DemoForm) -> None:
    body = {"name": form.name, "fields": form.fields} | form.settings
    draft = (await tenant.admin.post("/templates", json=body)).raise_for_status().json()
    response = await tenant.admin.post(f"/templates/{draft['id']}/publish")
    tenant.templates[form.name] = response.raise_for_status().json()

    clients = tenant.get_clients("Field users")
    times_by_client = defaultdict(list)
    for created_at in generate_creation_times(tenant.random, form):
        times_by_client[tenant.random.choice(clients)].append(created_at)

    for client, creation_times in times_by_client.items():
        for start in range(0, len(creation_times), BATCH_SIZE):
            await seed_batch(tenant, form, client, creation_times[start : start + BATCH_SIZE])
