"""Erases personal values that are older than their template's retention period."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from waypost.core.clock import get_now
from waypost.core.jobs import isolate_failure
from waypost.core.locks import acquire_lock
from waypost.core.resources import Resources
from waypost.privacy.erasure import apply_erasure
from waypost.privacy.models import PrivacyLogEntry
from waypost.submissions.models import Submission
from waypost.templates.models import Template

BATCH_SIZE = 500


async def erase_expired_batch(
    resources: Resources, *, template_id: UUID, retention_days: int
) -> int:
    """Return the number of submissions that were erased."""
    async with resources.session_factory.begin() as session:
        await acquire_lock(session, f"retention/{template_id}")
        submission_ids = await session.scalars(
            select(Submission.id)
            .join(Template, Template.id == Submission.template_id)
            .where(
                # Until the reclassification, has_personal_values can reflect a removed mark.
                Template.reclassification_due_at.is_(None),
                Submission.template_id == template_id,
                Submission.has_personal_values,
                Submission.created_at < get_now() - timedelta(days=retention_days),
            )
            .limit(BATCH_SIZE)
        )
        targets = dict.fromkeys(map(str, submission_ids))
        if not targets:
            return 0

        template = await session.get_one(Template, template_id)
        entry = PrivacyLogEntry(
            org_id=template.org_id,
            action="retention",
            subject=template.name,
            submission_count=len(targets),
            row_ids_by_submission_id=targets,
        )
        session.add(entry)
        await apply_erasure(session, file_store=resources.file_store, entry=entry)
    return len(targets)


async def erase_expired_personal_values(resources: Resources) -> None:
    async with resources.session_factory() as session:
        rows = (await session.execute(select(Template.id, Template.retention_days))).all()

    for template_id, retention_days in rows:
        erased_count = BATCH_SIZE
        with isolate_failure("erase_expired_personal_values", template_id=str(template_id)):
            while retention_days and erased_count == BATCH_SIZE:
                erased_count = await erase_expired_batch(
                    resources, template_id=template_id, retention_days=retention_days
                )
