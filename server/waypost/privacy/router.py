"""Privacy routes. A contact is sent in the body, so that no proxy logs it with the URL."""

from collections.abc import Iterator
from datetime import timedelta
from tempfile import TemporaryFile
from typing import IO, Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.auth.dependencies import require_right
from waypost.core.clock import get_now
from waypost.core.errors import NotFoundError
from waypost.core.paging import Page
from waypost.core.resources import AppResources, DatabaseSession
from waypost.core.schemas import describe_binary_content
from waypost.media.responses import iterate_chunks
from waypost.privacy import log
from waypost.privacy.contacts import parse_contact
from waypost.privacy.erasure import apply_erasure, lock_submissions
from waypost.privacy.export import write_export
from waypost.privacy.matching import find_matches
from waypost.privacy.models import PrivacyLogEntry
from waypost.privacy.schemas import PersonMatchRead, PersonQuery, PrivacyAction, PrivacyLogEntryRead
from waypost.users.rights import Principal, Right

EXPORT_LIFETIME = timedelta(hours=1)

PrivacyAdmin = Annotated[Principal, Depends(require_right(Right.ERASE_PERSONAL_DATA))]

router = APIRouter(prefix="/privacy", tags=["privacy"])


async def require_export_rights(principal: PrivacyAdmin) -> Principal:
    principal.require_rights([Right.VIEW_ALL, Right.VIEW_PERSONAL_DATA])
    return principal


PrivacyExporter = Annotated[Principal, Depends(require_export_rights)]


def open_temporary_file() -> Iterator[IO[bytes]]:
    with TemporaryFile() as temporary_file:
        yield temporary_file


async def log_request(
    session: AsyncSession, principal: Principal, action: PrivacyAction, body: PersonQuery
) -> PrivacyLogEntry:
    contact = parse_contact(body.contact)
    matches = await find_matches(session, org_id=principal.org_id, contact=contact)
    return await log.create_log_entry(
        session, principal=principal, action=action, contact=contact, matches=matches
    )


@router.post("/search")
async def find_person_submissions(
    body: PersonQuery, session: DatabaseSession, principal: PrivacyAdmin
) -> Page[PersonMatchRead]:
    matches = await find_matches(
        session, org_id=principal.org_id, contact=parse_contact(body.contact)
    )
    return Page(items=[match.summary for match in matches])


@router.post("/erasures", status_code=201)
async def erase_person(
    body: PersonQuery, session: DatabaseSession, resources: AppResources, principal: PrivacyAdmin
) -> PrivacyLogEntryRead:
    """Permanently erases the person's values. Their submissions can no longer be edited."""
    matches = await find_person_submissions(body, session, principal)
    # log_request matches again under the lock, which covers rows that a concurrent edit added.
    await lock_submissions(session, [match.id for match in matches.items])
    entry = await log_request(session, principal, "erasure", body)
    await apply_erasure(session, file_store=resources.file_store, entry=entry)
    return PrivacyLogEntryRead.model_validate(entry)


@router.post("/exports", status_code=201)
async def create_person_export(
    body: PersonQuery, session: DatabaseSession, principal: PrivacyExporter
) -> PrivacyLogEntryRead:
    return PrivacyLogEntryRead.model_validate(await log_request(session, principal, "export", body))


@router.get(
    "/exports/{export_id}/file",
    response_class=StreamingResponse,
    responses={200: describe_binary_content("application/zip")},
)
async def get_person_export_file(
    export_id: UUID,
    session: DatabaseSession,
    resources: AppResources,
    principal: PrivacyExporter,
    output: Annotated[IO[bytes], Depends(open_temporary_file)],
) -> StreamingResponse:
    """Built on request and never stored. Only its creator can download it, for one hour."""
    entry = await session.get(PrivacyLogEntry, export_id)
    if (
        entry is None
        or (entry.action, entry.actor_id) != ("export", principal.user_id)
        or entry.created_at < get_now() - EXPORT_LIFETIME
    ):
        raise NotFoundError("export", export_id)

    await write_export(
        session, output, entry=entry, file_store=resources.file_store, time_zone=principal.time_zone
    )
    byte_count = output.tell()
    output.seek(0)
    return StreamingResponse(iterate_chunks(output, byte_count), media_type="application/zip")


@router.get("/log")
async def list_privacy_log(
    session: DatabaseSession, principal: PrivacyAdmin, cursor: str | None = None
) -> Page[PrivacyLogEntryRead]:
    return await log.list_log_entries(session, org_id=principal.org_id, cursor=cursor)
