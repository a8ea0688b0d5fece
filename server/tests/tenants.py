"""An organisation under test, with a signed-in HTTP client per user."""

from datetime import date
from uuid import UUID, uuid4

from httpx import ASGITransport, AsyncClient

from tests.builders import build_field
from waypost.auth.tokens import issue_token
from waypost.users.models import Group, User
from waypost.users.provisioning import OrganisationCreate, provision_organisation
from waypost.users.service import create_user, find_user_by_email, list_groups


def generate_email():
    return f"user.{uuid4().hex[:10]}@example.com"


class UserClient(AsyncClient):
    def __init__(self, app, *, user, token):
        super().__init__(
            transport=ASGITransport(app),
            base_url="http://localhost",
            headers={"Authorization": f"Bearer {token}"},
        )
        self.user_id = user.id
        self.email = user.email


class Tenant:
    admin: UserClient
    manager: UserClient
    field_user: UserClient

    def __init__(self, app, *, org_id, group_ids):
        self.app = app
        self.session_factory = app.state.resources.session_factory
        self.org_id = org_id
        self.group_ids = group_ids

    async def add_group(self, rights):
        async with self.session_factory.begin() as session:
            group = Group(org_id=self.org_id, name=uuid4().hex, rights=rights)
            session.add(group)
        return group.id

    async def add_user(self, *, group_name="Field users", rights=None, display_name="Ana Silva"):
        """With `rights`, the user joins a new group that has exactly those rights."""
        group_id = self.group_ids[group_name] if rights is None else await self.add_group(rights)
        async with self.session_factory.begin() as session:
            user = await create_user(
                session,
                org_id=self.org_id,
                email=generate_email(),
                display_name=display_name,
                groups=[await session.get_one(Group, group_id)],
            )
            token = await issue_token(session, user_id=user.id)
        return UserClient(self.app, user=user, token=token)

    async def add_api_key(self, rights, *, creator=None):
        """Return a client whose bearer token is a new API key. Its `user_id` is the key's id."""
        body = {"label": "Warehouse system", "rights": rights}
        response = await (creator or self.admin).post("/api-keys", json=body)
        created = response.raise_for_status().json()
        async with self.session_factory() as session:
            service_account = await session.get_one(User, UUID(created["id"]))
        return UserClient(self.app, user=service_account, token=created["key"])

    async def update_row(self, model, row_id, **attributes):
        async with self.session_factory.begin() as session:
            row = await session.get_one(model, row_id)
            for name, value in attributes.items():
                setattr(row, name, value)

    async def remove_rights(self, client):
        await self.update_row(User, client.user_id, groups=[])

    async def publish_template(self, fields=None, **attributes):
        default_fields = [
            build_field("store", "text", required=True),
            build_field("share", "number", min=0, max=100),
        ]
        body = {"name": "Store visit", "fields": fields or default_fields} | attributes
        template = (await self.admin.post("/templates", json=body)).raise_for_status().json()
        response = await self.admin.post(f"/templates/{template['id']}/publish")
        return response.raise_for_status().json()

    async def publish_next_version(self, template, **attributes):
        path = f"/templates/{template['id']}"
        (await self.admin.put(path, json=template | attributes)).raise_for_status()
        return (await self.admin.post(f"{path}/publish")).raise_for_status().json()


async def create_tenant(app, *, time_zone="Europe/London"):
    body = OrganisationCreate(
        name="Harbour Retail",
        time_zone=time_zone,
        licence_ends=date(2099, 1, 1),
        admin_email=generate_email(),
        admin_name="Priya Nair",
    )
    async with app.state.resources.session_factory.begin() as session:
        organisation = await provision_organisation(session, body=body)
        groups = await list_groups(session, org_id=organisation.id)
        admin = await find_user_by_email(session, email=body.admin_email)
        token = await issue_token(session, user_id=admin.id)

    tenant = Tenant(
        app, org_id=organisation.id, group_ids={group.name: group.id for group in groups}
    )
    tenant.admin = UserClient(app, user=admin, token=token)
    tenant.manager = await tenant.add_user(group_name="Managers", display_name="Tom Becker")
    tenant.field_user = await tenant.add_user()
    return tenant
