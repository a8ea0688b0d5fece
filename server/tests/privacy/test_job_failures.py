"""The privacy jobs when their work on one template fails."""

from datetime import timedelta
from unittest.mock import AsyncMock

import time_machine

from tests.builders import build_field
from waypost.core.clock import get_now
from waypost.privacy import reclassification, retention


def get_attempted_ids(failing_step):
    return {str(call.kwargs["template_id"]) for call in failing_step.call_args_list}


async def test_reclassification_continues_after_a_template_fails(tenant, resources, monkeypatch):
    failing_step = AsyncMock(side_effect=OSError)
    monkeypatch.setattr(reclassification, "reclassify_template", failing_step)
    templates = [await tenant.publish_template([build_field("name", "text")]) for _ in range(2)]
    for template in templates:
        fields = [build_field("name", "text", isPersonal=True)]
        await tenant.publish_next_version(template, fields=fields)

    with time_machine.travel(get_now() + timedelta(hours=1)):
        await reclassification.reclassify_due_templates(resources)

    assert get_attempted_ids(failing_step) >= {template["id"] for template in templates}


async def test_retention_continues_after_a_template_fails(tenant, resources, monkeypatch):
    failing_step = AsyncMock(side_effect=OSError)
    monkeypatch.setattr(retention, "erase_expired_batch", failing_step)
    fields = [build_field("email", "email")]
    templates = [await tenant.publish_template(fields, retentionDays=30) for _ in range(2)]

    await retention.erase_expired_personal_values(resources)

    assert get_attempted_ids(failing_step) >= {template["id"] for template in templates}
