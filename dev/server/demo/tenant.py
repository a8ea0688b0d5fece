"""A demo organisation in the database, filled through the real API."""

from dataclasses import dataclass, field
from datetime import datetime, time, timedelta
from random import Random
from typing import Any
from zoneinfo import ZoneInfo

from fastapi import FastAPI
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from dev.server.demo.organisations import DemoOrganisation
from tests.tenants import UserClient
from waypost.auth.tokens import issue_token
from waypost.core.clock import get_now
from waypost.users.provisioning import OrganisationCreate, provision_organisation
from waypost.users.service import create_user, find_user_by_email, list_groups

TIME_ZONE = ZoneInfo("Europe/London")

JsonObject = dict[str, Any]


@dataclass
class DemoTenant:
    """`clients` follows the order of `definition.users`. `templates` is keyed by name."""

    definition: DemoOrganisation
    clients: list[UserClient]
    session_factory: async_sessionmaker[AsyncSession]
    templates: dict[str, JsonObject] = field(default_factory=dict)
    places: list[JsonObject] = field(default_factory=list)
    random: Random = field(default_factory=lambda: Random(1))

    @property
    def admin(self) -> UserClient:
        return self.clients[0]

    @property
    def manager(self) -> UserClient:
        return self.get_clients("Managers")[0]

    @property
    def field_users(self) -> list[UserClient]:
        return self.get_clients("Field users")

    def get_clients(self, group_name: str) -> list[UserClient]:
        pairs = zip(self.definition.users, self.clients, strict=True)
        return [client for user, client in pairs if user.group_name == group_name]


async def post_json(client: UserClient, path: str, body: JsonObject | None = None) -> JsonObject:
    return (await client.post(path, json=body)).raise_for_status().json()


def get_local_time(*, day_offset: int, hour: int, minute: int = 0) -> datetime:
    day = get_now().astimezone(TIME_ZONE).date() + timedelta(days=day_offset)
    return datetime.combine(day, time(hour, minute), TIME_ZONE)


async def create_demo_tenant(app: FastAPI, definition: DemoOrganisation) -> DemoTenant:
    body = OrganisationCreate(
        name=definition.name,
        time_zone=TIME_ZONE.key,
        licence_ends=get_now().date() + timedelta(days=definition.licence_days),
        admin_email=definition.users[0].email,
        admin_name=definition.users[0].display_name,
    )
    session_factory = app.state.resources.session_factory
    async with session_factory.begin() as session:
        organisation = await provision_organisation(session, body=body)
        organisation.primary_color = definition.primary_color
        organisation.secondary_color = definition.secondary_color
        organisation.menu = [
            item | definition.menu_changes.get(item["key"], {}) for item in organisation.menu
        ]

        groups = {group.name: group for group in await list_groups(session, org_id=organisation.id)}
        clients = []
        for display_name, email, group_name in definition.users:
            user = await find_user_by_email(session, email=email) or await create_user(
                session,
                org_id=organisation.id,
                email=email,
                display_name=display_name,
                groups=[groups[group_name]],
            )
            token = await issue_token(session, user_id=user.id)
            clients.append(UserClient(app, user=user, token=token))
    return DemoTenant(definition, clients, session_factory)
