"""Upload routes. Downloads depend on a submission's visibility: see submissions/media_router.py."""

import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Depends, Query

from waypost.auth.dependencies import require_right
from waypost.core.resources import AppResources, DatabaseSession
from waypost.media import declarations, thumbnails, uploads
from waypost.media.schemas import MediaDeclarationBatch, UploadProgress, UploadProgressBatch
from waypost.media.verification import BINARY_TYPE
from waypost.users.rights import Principal, Right

router = APIRouter(prefix="/media", tags=["media"])

Uploader = Annotated[Principal, Depends(require_right(Right.FILL_FORMS))]
# FastAPI reads a body before its dependencies, so a slow upload holds no database connection.
BinaryBody = Annotated[bytes, Body(media_type=BINARY_TYPE, min_length=1)]


@router.post("")
async def declare_media(
    body: MediaDeclarationBatch, session: DatabaseSession, principal: Uploader
) -> UploadProgressBatch:
    """Idempotent. A refusal declares nothing, and its fieldErrors are keyed by media id."""
    items = await declarations.declare_media(session, principal=principal, items=body.items)
    return UploadProgressBatch(items=items)


@router.put("/{media_id}/content")
async def upload_media_part(
    *,
    media_id: UUID,
    offset: Annotated[int, Query(ge=0)],
    part: BinaryBody,
    session: DatabaseSession,
    resources: AppResources,
    principal: Uploader,
) -> UploadProgress:
    """A part has at most 5 MiB, and is ignored unless offset equals receivedBytes.

    If the last part fails verification, the upload restarts at offset 0.
    """
    media = await uploads.get_own_media(session, author_id=principal.user_id, media_id=media_id)
    received_bytes = await uploads.receive_part(
        session, file_store=resources.file_store, media=media, offset=offset, part=part
    )
    return UploadProgress(id=media_id, received_bytes=received_bytes)


@router.put("/{media_id}/thumbnail", status_code=204)
async def upload_video_poster(
    media_id: UUID,
    image: BinaryBody,
    session: DatabaseSession,
    resources: AppResources,
    principal: Uploader,
) -> None:
    """Sets a video's thumbnail, before its submission is sent."""
    media = await uploads.get_own_media(session, author_id=principal.user_id, media_id=media_id)
    await asyncio.to_thread(thumbnails.store_poster, resources.file_store, media, image)
