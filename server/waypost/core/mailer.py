"""Outgoing e-mail."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib

from waypost.core.settings import LOOPBACK_HOSTS, Settings

SMTP_TIMEOUT_SECONDS = 30


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None: ...


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    async def send_message(self, message: EmailMessage) -> None:
        message["From"] = self.settings.mail_from
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self.settings.public_url.host)

        url = self.settings.smtp_url
        uses_implicit_tls = url.scheme == "smtps"
        await aiosmtplib.send(
            message,
            hostname=url.host,
            port=url.port,
            username=url.username and unquote(url.username),
            password=url.password and unquote(url.password),
            use_tls=uses_implicit_tls,
            start_tls=not uses_implicit_tls and url.host not in LOOPBACK_HOSTS,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
