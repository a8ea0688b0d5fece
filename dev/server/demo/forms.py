from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime
from random import Random

from dev.server.demo.captures import CaptureBuilder
from dev.server.demo.tenant import DemoTenant, JsonObject, post_json


@dataclass(frozen=True)
class DemoForm:
    """`place_field_id` is a choice field with one option per place, in the order of the places.

    `generate_values` receives the index of the place and the time of arrival.
    """

    name: str
    fields: list[JsonObject]
    place_field_id: str
    generate_values: Callable[[Random, int, datetime], JsonObject]
    generate_media: Callable[[CaptureBuilder, JsonObject], JsonObject] | None = None
    settings: JsonObject = field(default_factory=dict)


def build_option_id(index: int) -> str:
    return f"option{index}"


def build_options(*labels: str, scores: tuple[int | None, ...] = ()) -> list[JsonObject]:
    return [
        {"id": build_option_id(index), "label": label, "score": scores[index] if scores else None}
        for index, label in enumerate(labels)
    ]


def pick_option_id(random: Random, options: list[JsonObject], weights: list[int]) -> str:
    return random.choices(options, weights)[0]["id"]


def get_option_id(options: list[JsonObject], label: str) -> str:
    return next(option["id"] for option in options if option["label"] == label)


async def publish_form(tenant: DemoTenant, form: DemoForm) -> None:
    body = {"name": form.name, "fields": form.fields} | form.settings
    draft = await post_json(tenant.admin, "/templates", body)
    tenant.templates[form.name] = await post_json(tenant.admin, f"/templates/{draft['id']}/publish")
