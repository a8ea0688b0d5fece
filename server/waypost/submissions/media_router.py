"""Download routes for the media of submissions."""

import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Response

from waypost.auth.dependencies import CurrentPrincipal
from waypost.core.errors import NotFoundError
from waypost.core.resources import AppResources, DatabaseSession
from waypost.core.schemas import describe_binary_content
from waypost.media.responses import build_content_response
from waypost.media.thumbnails import load_thumbnail
from waypost.submissions.media_access import block_media_deletion, get_readable_media

router = APIRouter(prefix="/media")


@router.get(
    "/{media_id}/content",
    response_class=Response,
    responses={
        200: describe_binary_content("*/*"),
        206: describe_binary_content("*/*") | {"description": "The requested byte range"},
    },
)
async def get_media_content(
    media_id: UUID,
    session: DatabaseSession,
    resources: AppResources,
    principal: CurrentPrincipal,
    range_header: Annotated[str, Header(alias="Range")] = "",
) -> Response:
    """The content type is the one detected at upload, never the declared one."""
    media = await get_readable_media(session, principal=principal, media_id=media_id)
    return await build_content_response(resources.file_store, media, range_header=range_header)


@router.get(
    "/{media_id}/thumbnail",
    response_class=Response,
    responses={200: describe_binary_content("image/jpeg")},
)
async def get_media_thumbnail(
    media_id: UUID, session: DatabaseSession, resources: AppResources, principal: CurrentPrincipal
) -> Response:
    """An upright JPEG of at most 480 px. A file, or a video without a poster, has none."""
    media = await get_readable_media(session, principal=principal, media_id=media_id)
    if media.is_personal:
        # load_thumbnail stores a file, which a concurrent erasure would not delete.
        await block_media_deletion(session, media_id=media_id)
    thumbnail = await asyncio.to_thread(load_thumbnail, resources.file_store, media)
    if thumbnail is None:
        raise NotFoundError("thumbnail", media_id)
    return Response(thumbnail, media_type="image/jpeg")
