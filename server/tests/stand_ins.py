"""Local settings and an in-memory mailer, shared by tests, benchmarks and the dev server."""

import re
from email.message import EmailMessage
from pathlib import Path

from waypost.core.settings import Settings


class MemoryMailer:
    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    async def send_message(self, message: EmailMessage) -> None:
        self.messages.append(message)

    def get_messages(self, recipient: str) -> list[EmailMessage]:
        return [message for message in self.messages if message["To"] == recipient]


def find_code(message: EmailMessage) -> str | None:
    match = re.search(r"code is (\d{6})\b", message.get_body(["plain"]).get_content())
    return match[1] if match else None


def build_settings(*, database_url: str, storage_directory: Path, **overrides: object) -> Settings:
    defaults = {
        "database_url": database_url,
        "secret_key": "local-secret-key-that-protects-no-real-data",
        "public_url": "http://localhost:8000",
        "smtp_url": "smtp://localhost:1025",
        "mail_from": "Waypost <waypost@example.com>",
        "storage_url": storage_directory.resolve().as_uri(),
        # The preview listens on another port than the API.
        "passkey_origin_pattern": r"http://localhost:\d+",
    }
    return Settings(**defaults | overrides)
