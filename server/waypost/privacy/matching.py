"""Finds a person's submissions, deleted ones and earlier revisions included."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Text, cast, func, or_, select
from sqlalchemy.dialects.postgresql import JSONPATH
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.forms.layout import FormLayout, Values
from waypost.privacy.contacts import CONTACT_FIELD_TYPES, Contact
from waypost.privacy.personal_answers import list_personal_answers, load_version
from waypost.privacy.schemas import PersonMatchRead
from waypost.submissions.models import Submission, SubmissionRevision
from waypost.templates.models import Template, TemplateVersion
from waypost.templates.version_cache import ParsedVersion, load_versions


@dataclass(frozen=True)
class PersonMatch:
    summary: PersonMatchRead
    row_ids: list[str | None]


def build_json_path(layout: FormLayout, field_id: str) -> str:
    repeat_id = layout.get_repeat_id(field_id)
    return f'$."{repeat_id}"[*]."values"."{field_id}"' if repeat_id else f'$."{field_id}"'


async def list_contact_paths(
    session: AsyncSession, *, org_id: UUID, field_type: str
) -> set[tuple[UUID, str]]:
    """Return the template id and JSON path of each personal field of `field_type`."""
    rows = await session.execute(
        select(TemplateVersion.template_id, TemplateVersion.version)
        .join(Template)
        .where(Template.org_id == org_id)
    )
    versions = await load_versions(session, keys=[(row.template_id, row.version) for row in rows])
    return {
        (template_id, build_json_path(version.layout, field.id))
        for (template_id, _), version in versions.items()
        for field in version.layout.fields
        if field.type == field_type and field.is_personal
    }


async def load_candidates(
    session: AsyncSession, *, org_id: UUID, contact: Contact
) -> dict[Submission, list[Values]]:
    """Return all revisions of each submission that may contain `contact`, newest first."""
    paths = await list_contact_paths(session, org_id=org_id, field_type=contact.field_type)
    if not paths:
        return {}

    conditions = []
    for template_id, path in paths:
        answers = func.jsonb_path_query_array(SubmissionRevision.answers, cast(path, JSONPATH))
        may_match = contact.build_prefilter(cast(answers, Text))
        conditions.append((Submission.template_id == template_id) & may_match)
    candidate_ids = (
        select(Submission.id)
        .join(SubmissionRevision)
        .where(Submission.org_id == org_id, or_(*conditions))
        .correlate(None)
    )
    rows = await session.execute(
        select(Submission, SubmissionRevision.answers)
        .join(SubmissionRevision)
        .where(Submission.id.in_(candidate_ids))
        .order_by(Submission.created_at.desc(), SubmissionRevision.received_at.desc())
    )

    candidates: dict[Submission, list[Values]] = {}
    for submission, values in rows:
        candidates.setdefault(submission, []).append(values)
    return candidates


def find_row_ids(layout: FormLayout, revisions: list[Values], contact: Contact) -> list[str | None]:
    """A row with a contact describes that person. A row without one belongs to the top level."""
    answers = [answer for values in revisions for answer in layout.iterate_answers(values)]
    contact_answers = [
        answer
        for answer in answers
        if answer.field.is_personal and answer.field.type in CONTACT_FIELD_TYPES
    ]
    row_ids = {
        answer.row_id
        for answer in contact_answers
        if answer.field.type == contact.field_type and contact.matches_answer(answer.value)
    }
    if None in row_ids:
        contact_row_ids = {answer.row_id for answer in contact_answers}
        row_ids |= {answer.row_id for answer in answers} - contact_row_ids
    return list(row_ids)


def match_submission(
    submission: Submission, revisions: list[Values], *, version: ParsedVersion, contact: Contact
) -> PersonMatch | None:
    row_ids = find_row_ids(version.layout, revisions, contact)
    if not row_ids:
        return None

    labels = [
        answer.field.label
        for values in revisions
        for answer in list_personal_answers(version.layout, values, row_ids)
    ]
    summary = PersonMatchRead(
        id=submission.id,
        template_name=version.name,
        field_labels=list(dict.fromkeys(labels)),
        created_at=submission.created_at,
        deleted_at=submission.deleted_at,
    )
    return PersonMatch(summary, row_ids)


async def find_matches(
    session: AsyncSession, *, org_id: UUID, contact: Contact
) -> list[PersonMatch]:
    candidates = await load_candidates(session, org_id=org_id, contact=contact)
    matches = []
    for submission, revisions in candidates.items():
        version = await load_version(session, submission)
        if match := match_submission(submission, revisions, version=version, contact=contact):
            matches.append(match)
    return matches
