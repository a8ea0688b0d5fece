"""Publishes demo templates and fills them in over the past weeks."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime
from random import Random

from dev.server.demo.tenant import DemoTenant, JsonObject, get_local_time
from tests.builders import create_submission
from waypost.core.clock import get_now

HISTORY_DAYS = 35


@dataclass(frozen=True)
class DemoForm:
    name: str
    fields: list[JsonObject]
    generate_values: Callable[[Random, datetime], JsonObject]
    max_daily_count: int
    settings: JsonObject = field(default_factory=dict)


def build_options(*labels: str, scores: tuple[int | None, ...] = ()) -> list[JsonObject]:
    return [
        {"id": f"option{index}", "label": label, "score": scores[index] if scores else None}
        for index, label in enumerate(labels)
    ]


def pick_option(random: Random, options: list[JsonObject], weights: list[int] | None = None) -> str:
    return random.choices(options, weights)[0]["id"]


async def seed_form(tenant: DemoTenant, form: DemoForm) -> None:
    body = {"name": form.name, "fields": form.fields} | form.settings
    draft = (await tenant.admin.post("/templates", json=body)).raise_for_status().json()
    response = await tenant.admin.post(f"/templates/{draft['id']}/publish")
    template = tenant.templates[form.name] = response.raise_for_status().json()

    random = tenant.random
    for day_offset in range(-HISTORY_DAYS, 1):
        for _ in range(random.randint(form.max_daily_count // 3, form.max_daily_count)):
            created_at = get_local_time(
                day_offset=day_offset, hour=random.randint(8, 16), minute=random.randrange(60)
            )
            if created_at < get_now():
                await create_submission(
                    random.choice(tenant.get_clients("Field users")),
                    template,
                    form.generate_values(random, created_at),
                    createdAt=created_at.isoformat(),
                    updatedAt=created_at.isoformat(),
                )
