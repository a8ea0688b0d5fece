import socket
from email import message_from_bytes, policy
from email.message import EmailMessage

import pytest
from aiosmtpd.controller import Controller
from pydantic import AnyUrl

from waypost.core.mailer import SmtpMailer


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server():
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=port)
    controller.start()
    yield controller
    controller.stop()


async def test_message_is_delivered_over_smtp(settings, smtp_server):
    smtp_url = AnyUrl(f"smtp://127.0.0.1:{smtp_server.port}")
    message = EmailMessage()
    message["To"] = "ana@example.com"
    message.set_content("Hello")

    await SmtpMailer(settings.model_copy(update={"smtp_url": smtp_url})).send_message(message)

    [received] = smtp_server.handler.messages
    assert (received["From"], received["To"]) == (settings.mail_from, "ana@example.com")
