"""Sends invitation e-mails from the queue that `User.invitation_due_at` forms."""

from datetime import timedelta
from email.message import EmailMessage
from uuid import UUID

import structlog
from aiosmtplib import SMTPException, SMTPNotSupported, SMTPRecipientsRefused
from sqlalchemy import select, update

from waypost.core.clock import get_now
from waypost.core.jobs import PeriodicJob
from waypost.core.resources import Resources
from waypost.organisations.emails import build_branded_email
from waypost.organisations.logos import read_logo_bytes
from waypost.organisations.models import Organisation
from waypost.users.models import User

# Bounds how long a call can delay the shutdown of its process.
BATCH_SIZE = 100
RETRY_DELAY = timedelta(minutes=10)
MIN_PERMANENT_SMTP_CODE = 500

logger = structlog.get_logger()


def build_invitation_email(
    *, user: User, organisation: Organisation, logo: bytes | None
) -> EmailMessage:
    return build_branded_email(
        organisation=organisation,
        recipient=user.email,
        subject=f"You're invited to {organisation.name}",
        paragraphs=[
            f"Hello {user.display_name},",
            f"{organisation.name} has invited you to Waypost, the app for its forms and tasks.",
            f"Install Waypost on your phone and sign in with {user.email}. "
            "We'll e-mail you a code, so there's no password to remember.",
        ],
        logo=logo,
    )


async def claim_invitation(
    resources: Resources, *, org_id: UUID | None
) -> tuple[User, Organisation] | None:
    """Postpone the next due invitation by RETRY_DELAY, so that no other process sends it."""
    statement = (
        select(User, Organisation)
        .join(Organisation)
        .where(User.invitation_due_at <= get_now(), User.active)
        .order_by(User.invitation_due_at)
        .limit(1)
        .with_for_update(of=User, key_share=True, skip_locked=True)
    )
    if org_id:
        statement = statement.where(User.org_id == org_id)

    async with resources.session_factory.begin() as session:
        row = (await session.execute(statement)).one_or_none()
        if row is None:
            return None
        user, organisation = row
        user.invitation_due_at = get_now() + RETRY_DELAY
    return user, organisation


def is_undeliverable(error: Exception) -> bool:
    if isinstance(error, SMTPRecipientsRefused):
        return all(refusal.code >= MIN_PERMANENT_SMTP_CODE for refusal in error.recipients)
    # Raised for a non-ASCII address if the server lacks SMTPUTF8.
    return isinstance(error, SMTPNotSupported)


async def send_due_invitations(resources: Resources, *, org_id: UUID | None = None) -> None:
    """Send up to BATCH_SIZE. A transient failure leaves that invitation and the rest queued."""
    for _ in range(BATCH_SIZE):
        claimed = await claim_invitation(resources, org_id=org_id)
        if claimed is None:
            return

        user, organisation = claimed
        logo = await read_logo_bytes(resources.file_store, organisation=organisation)
        message = build_invitation_email(user=user, organisation=organisation, logo=logo)
        try:
            await resources.mailer.send_message(message)
        except (SMTPException, OSError) as error:
            logger.warning("invitation_failed", user_id=str(user.id), error=type(error).__name__)
            if not is_undeliverable(error):
                return

        async with resources.session_factory.begin() as session:
            await session.execute(
                update(User)
                .where(User.id == user.id, User.invitation_due_at == user.invitation_due_at)
                .values(invitation_due_at=None)
            )


INVITATION_JOBS = [PeriodicJob(send_due_invitations, interval=timedelta(seconds=5))]
