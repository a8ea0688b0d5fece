from typing import Annotated

from fastapi import APIRouter, Query

from waypost.auth.dependencies import CurrentPrincipal
from waypost.core.paging import Page
from waypost.core.resources import DatabaseSession
from waypost.search import service
from waypost.search.schemas import SearchHit, SearchQuery

router = APIRouter(tags=["search"])


@router.get("/search")
async def search_submissions(
    query: Annotated[SearchQuery, Query()], session: DatabaseSession, principal: CurrentPrincipal
) -> Page[SearchHit]:
    """Searches answers, option labels, places and authors, ignoring case and accents.

    Hits are newest first. Personal answers are never searched.
    """
    return await service.search_submissions(session, principal=principal, query=query)
