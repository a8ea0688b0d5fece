import asyncio
from uuid import UUID

from fastapi import APIRouter, Request, Response

from waypost.auth.dependencies import CurrentPrincipal, UserPrincipal
from waypost.core.body_limit import BINARY_BODY, stream_body
from waypost.core.resources import AppResources, DatabaseSession
from waypost.profiles.photos import MAX_PHOTO_BYTES, read_photo, replace_photo, write_photo
from waypost.profiles.schemas import ProfileUpdate
from waypost.users.models import User
from waypost.users.reading import get_user
from waypost.users.schemas import UserRead

router = APIRouter(tags=["profiles"])


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.patch("/profile")
async def update_profile(
    body: ProfileUpdate, session: DatabaseSession, principal: UserPrincipal
) -> UserRead:
    user = await session.get_one(User, principal.user_id)
    if body.display_name is not None:
        user.display_name = body.display_name
    if body.phone is not None:
        user.phone = body.phone
    return UserRead.model_validate(user)


@router.put("/profile/photo", openapi_extra=BINARY_BODY)
async def upload_profile_photo(
    request: Request, session: DatabaseSession, resources: AppResources, principal: UserPrincipal
) -> UserRead:
    """The body is a JPEG, PNG or WebP image of at most 10 MB."""
    # Ends the transaction of the token look-up, so a slow upload holds no connection.
    await session.commit()
    content = b"".join([chunk async for chunk in stream_body(request, max_bytes=MAX_PHOTO_BYTES)])

    file_store, user_id = resources.file_store, principal.user_id
    photo_id = await asyncio.to_thread(write_photo, file_store, user_id=user_id, content=content)
    user = await replace_photo(session, file_store, user_id=user_id, photo_id=photo_id)
    return UserRead.model_validate(user)


@router.delete("/profile/photo")
async def delete_profile_photo(
    session: DatabaseSession, resources: AppResources, principal: UserPrincipal
) -> UserRead:
    user = await replace_photo(
        session, resources.file_store, user_id=principal.user_id, photo_id=None
    )
    return UserRead.model_validate(user)


@router.get("/users/{user_id}/photos/{photo_id}", response_class=JpegResponse)
async def get_user_photo(
    user_id: UUID,
    photo_id: UUID,
    session: DatabaseSession,
    resources: AppResources,
    principal: CurrentPrincipal,
) -> JpegResponse:
    """The target of a user's `photoUrl`. Any member of the organisation may read it."""
    user = await get_user(session, org_id=principal.org_id, user_id=user_id)
    content = await asyncio.to_thread(
        read_photo, resources.file_store, user_id=user.id, photo_id=photo_id
    )
    return JpegResponse(content)
