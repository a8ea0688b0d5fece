"""Publishes demo templates and fills them in over the past weeks."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime
from random import Random
from uuid import uuid4

from dev.server.demo.evidence import EvidenceBuilder
from dev.server.demo.tenant import DemoTenant, JsonObject, get_local_time
from tests.builders import create_submission
from waypost.core.clock import get_now

HISTORY_DAYS = 35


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


async def seed_submission(tenant: DemoTenant, form: DemoForm, created_at: datetime) -> None:
    client = tenant.random.choice(tenant.get_clients("Field users"))
    values = form.generate_values(tenant.random, created_at)
    evidence = EvidenceBuilder(tenant, str(uuid4()), get_place_name(form, values), created_at)
    values |= form.generate_evidence(evidence, values)

    await evidence.upload_files(client)
    await create_submission(
        client,
        tenant.templates[form.name],
        values,
        id=evidence.submission_id,
        createdAt=created_at.isoformat(),
        updatedAt=created_at.isoformat(),
    )


async def seed_form(tenant: DemoTenant, form: DemoForm) -> None:
    body = {"name": form.name, "fields": form.fields} | form.settings
    draft = (await tenant.admin.post("/templates", json=body)).raise_for_status().json()
    response = await tenant.admin.post(f"/templates/{draft['id']}/publish")
    tenant.templates[form.name] = response.raise_for_status().json()

    random = tenant.random
    for day_offset in range(-HISTORY_DAYS, 1):
        for _ in range(random.randint(form.max_daily_count // 3, form.max_daily_count)):
            created_at = get_local_time(
                day_offset=day_offset, hour=random.randint(8, 16), minute=random.randrange(60)
            )
            if created_at < get_now():
                await seed_submission(tenant, form, created_at)
