"""Updates what was derived from earlier submissions after a field's personal mark changed."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.clock import get_now
from waypost.core.jobs import isolate_failure
from waypost.core.locks import acquire_lock
from waypost.core.resources import Resources
from waypost.forms.media_items import list_media_ids
from waypost.media.models import Media
from waypost.privacy.erasure import lock_submissions
from waypost.privacy.personal_answers import update_derived_columns
from waypost.reports.removal import remove_unrestricted_reports
from waypost.submissions.changes import record_changes
from waypost.submissions.models import Submission, SubmissionRevision
from waypost.templates.models import Template
from waypost.templates.version_cache import load_versions

BATCH_SIZE = 500

MARK_MEDIA = (
    update(Media)
    .where(Media.id == any_(bindparam("ids")))
    .values(is_personal=Media.id == any_(bindparam("personal_ids")))
    .execution_options(synchronize_session=False)
)


async def reclassify_submissions(session: AsyncSession, submission_ids: list[UUID]) -> None:
    submissions = {row.id: row for row in await lock_submissions(session, submission_ids)}
    keys = {row.id: (row.template_id, row.template_version) for row in submissions.values()}
    versions = await load_versions(session, keys=keys.values())

    for submission in submissions.values():
        update_derived_columns(submission, versions[keys[submission.id]])

    revisions = await session.scalars(
        select(SubmissionRevision).where(SubmissionRevision.submission_id.in_(submission_ids))
    )
    media_ids, personal_media_ids = [], []
    for revision in revisions:
        layout = versions[keys[revision.submission_id]].layout
        answers = list(layout.iterate_answers(revision.answers))
        personal_answers = [answer for answer in answers if answer.field.is_personal]
        submissions[revision.submission_id].has_personal_values |= bool(personal_answers)
        media_ids += list_media_ids(answers)
        personal_media_ids += list_media_ids(personal_answers)

    await session.execute(MARK_MEDIA, {"ids": media_ids, "personal_ids": personal_media_ids})
    await record_changes(session, submission_ids=submission_ids)


async def reclassify_template(resources: Resources, *, template_id: UUID, due_at: datetime) -> None:
    """Idempotent, so it starts again after a crash. Each batch commits separately."""
    is_pending = (Template.id == template_id) & (Template.reclassification_due_at == due_at)
    async with resources.session_factory.begin() as session:
        await acquire_lock(session, f"reclassification/{template_id}")
        if not await session.scalar(select(Template.id).where(is_pending)):
            return

        statement = select(Submission.id).where(Submission.template_id == template_id)
        ids = list(await session.scalars(statement.order_by(Submission.created_at.desc())))
        for start in range(0, len(ids), BATCH_SIZE):
            async with resources.session_factory.begin() as batch_session:
                await reclassify_submissions(batch_session, ids[start : start + BATCH_SIZE])

        await remove_unrestricted_reports(
            session, file_store=resources.file_store, template_id=template_id
        )
        await session.execute(
            update(Template).where(is_pending).values(reclassification_due_at=None)
        )


async def reclassify_due_templates(resources: Resources) -> None:
    async with resources.session_factory() as session:
        templates = await session.execute(
            select(Template.id, Template.reclassification_due_at.label("due_at")).where(
                Template.reclassification_due_at <= get_now()
            )
        )

    for template in templates:
        with isolate_failure("reclassify_due_templates", template_id=str(template.id)):
            await reclassify_template(resources, template_id=template.id, due_at=template.due_at)
