"""The production application, plus the routes that the preview's panel and e2e tests use."""

import subprocess
from email.message import EmailMessage
from pathlib import Path
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Body, FastAPI, Request, Response
from fastapi.middleware.cors import CORSMiddleware

from dev.server.demo.organisations import DEMO_ORGANISATIONS
from tests.stand_ins import MemoryMailer, find_code
from tests.tenants import UserClient, create_tenant
from waypost.app import create_app
from waypost.auth.schemas import SessionCreated
from waypost.auth.service import create_session
from waypost.core.errors import NotFoundError
from waypost.core.file_store import create_file_store
from waypost.core.resources import AppResources, DatabaseSession
from waypost.core.settings import Settings
from waypost.organisations.licence import LicenceStatus
from waypost.organisations.service import update_licence
from waypost.users.service import find_user_by_email

PRINT_SCRIPT_PATH = Path(__file__).parents[1] / "scripts" / "printHtml.mjs"

router = APIRouter(prefix="/dev", include_in_schema=False)


class PrintingMailer(MemoryMailer):
    async def send_message(self, message: EmailMessage) -> None:
        await super().send_message(message)
        print(f"E-mail to {message['To']}: {message['Subject']} {find_code(message) or ''}")


@router.get("/emails")
async def list_emails(resources: AppResources) -> list[dict[str, str | None]]:
    return [
        {"recipient": message["To"], "subject": message["Subject"], "code": find_code(message)}
        for message in reversed(resources.mailer.messages)
    ]


@router.get("/logins")
async def list_logins() -> list[dict[str, str]]:
    return [
        {
            "brand": organisation.key,
            "organisationName": organisation.name,
            "description": organisation.description,
            "displayName": user.display_name,
            "groupName": user.group_name,
            "email": user.email,
        }
        for organisation in DEMO_ORGANISATIONS
        for user in organisation.users
    ]


@router.post("/sessions")
async def create_user_session(email: str, session: DatabaseSession) -> SessionCreated:
    user = await find_user_by_email(session, email=email)
    if user is None:
        raise NotFoundError("user", email)
    return await create_session(session, user_id=user.id)


def describe_user(client: UserClient) -> dict[str, Any]:
    token = client.headers["Authorization"].removeprefix("Bearer ")
    return {"id": client.user_id, "email": client.email, "token": token}


@router.post("/organisations")
async def create_test_organisation(request: Request) -> dict[str, Any]:
    tenant = await create_tenant(request.app)
    return {
        "id": tenant.org_id,
        "groupIds": tenant.group_ids,
        "admin": describe_user(tenant.admin),
        "manager": describe_user(tenant.manager),
        "fieldUser": describe_user(tenant.field_user),
    }


@router.put("/organisations/{org_id}/licence", status_code=204)
async def set_licence(org_id: UUID, status: LicenceStatus, session: DatabaseSession) -> None:
    await update_licence(session, org_id=org_id, status=status, ends=None)


@router.post("/pdf")
def print_html(html: Annotated[str, Body(embed=True)]) -> Response:
    """Stands in for the phone's web view."""
    command = ["node", str(PRINT_SCRIPT_PATH)]
    content = subprocess.check_output(command, input=html.encode())
    return Response(content, media_type="application/pdf")


def create_dev_app(settings: Settings, mailer: MemoryMailer) -> FastAPI:
    app = create_app(settings, mailer, create_file_store(settings))
    app.include_router(router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
