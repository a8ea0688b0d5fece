import asyncio
from unittest.mock import patch

import pytest
import time_machine
from aiosmtplib import SMTPConnectError, SMTPRecipientRefused, SMTPRecipientsRefused

from tests.tenants import generate_email
from waypost.core.clock import get_now
from waypost.users.invitations import RETRY_DELAY, send_due_invitations


async def invite_user(tenant):
    body = {"email": generate_email(), "displayName": "Kofi Mensah"}
    return (await tenant.admin.post("/users", json=body)).raise_for_status().json()


def build_refusal(code):
    return SMTPRecipientsRefused([SMTPRecipientRefused(code, "refused", "kofi@example.com")])


async def test_invitation_names_the_organisation(mailer, tenant):
    user = await invite_user(tenant)

    [message] = mailer.get_messages(user["email"])
    assert message["Subject"] == "You're invited to Harbour Retail"


@pytest.mark.parametrize(
    ("error", "expected_count"),
    [(SMTPConnectError("unreachable"), 1), (build_refusal(450), 1), (build_refusal(550), 0)],
)
async def test_only_a_transient_failure_is_retried(
    mailer, resources, tenant, error, expected_count
):
    with patch.object(mailer, "send_message", side_effect=error):
        user = await invite_user(tenant)

    with time_machine.travel(get_now() + RETRY_DELAY):
        await asyncio.gather(send_due_invitations(resources), send_due_invitations(resources))

    assert len(mailer.get_messages(user["email"])) == expected_count


async def test_resending_is_rate_limited(mailer, tenant):
    user = await invite_user(tenant)

    responses = [await tenant.admin.post(f"/users/{user['id']}/invitation") for _ in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]
    assert len(mailer.get_messages(user["email"])) == 4
