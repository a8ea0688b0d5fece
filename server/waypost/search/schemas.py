from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from waypost.core.schemas import ApiModel, Sanitized
from waypost.submissions.filters import SubmissionFilters


class SearchQuery(SubmissionFilters):
    q: Annotated[str, StringConstraints(max_length=200), Sanitized] = Field(
        description="Terms separated by whitespace. Each must match, and none is an operator."
    )
    limit: int = Field(default=25, ge=1, le=200)
    cursor: str | None = None


class TextSegment(ApiModel):
    text: str
    is_match: bool


class AnswerExcerpt(ApiModel):
    label: str
    segments: list[TextSegment]


class SearchHit(ApiModel):
    id: UUID
    template_id: UUID
    template_name: str
    author_id: UUID
    author_name: str
    title: str
    status: Literal["synced"] = "synced"
    created_at: datetime
    deleted_at: datetime | None
    title_segments: list[TextSegment]
    author_segments: list[TextSegment]
    excerpts: list[AnswerExcerpt]
