"""Fills in the forms of finished visits."""

from datetime import timedelta

from dev.server.demo.captures import CaptureBuilder
from dev.server.demo.forms import build_option_id
from dev.server.demo.tenant import DemoTenant, JsonObject, post_json
from dev.server.demo.visits import Visit
from tests.builders import build_write
from tests.tenants import UserClient
from waypost.core.clock import get_now

# Each file takes one request, so older submissions have none.
MAX_MEDIA_AGE = timedelta(days=8)
BATCH_SIZE = 50


async def fill_in_form(tenant: DemoTenant, author: UserClient, visit: Visit) -> JsonObject:
    """Upload the media of `visit`, and return the request body of its submission."""
    form, random = visit.task.form, tenant.random
    created_at = visit.start + timedelta(minutes=random.randrange(15))
    captures = CaptureBuilder(random, tenant.places[visit.place_index], created_at)
    values = form.generate_values(random, visit.place_index, created_at) | visit.task.values
    values[form.place_field_id] = build_option_id(visit.place_index)
    values["location"] = captures.build_location()

    if form.generate_media and get_now() - created_at < MAX_MEDIA_AGE:
        values |= form.generate_media(captures, values)
        await captures.upload_files(author)

    timestamp = created_at.isoformat()
    return build_write(
        tenant.templates[form.name],
        values,
        id=captures.submission_id,
        createdAt=timestamp,
        updatedAt=timestamp,
        consentedAt=timestamp if "consentNotice" in form.settings else None,
    )


async def post_submissions(author: UserClient, writes: list[JsonObject]) -> None:
    for index in range(0, len(writes), BATCH_SIZE):
        sent_at = get_now().isoformat()
        items = [write | {"sentAt": sent_at} for write in writes[index : index + BATCH_SIZE]]
        for result in (await post_json(author, "/submissions/batch", {"items": items}))["items"]:
            if result["status"] != "synced":
                raise RuntimeError(f"demo submission was rejected with error={result['error']}")
