from email.message import EmailMessage

from waypost.auth.codes import CODE_LIFETIME
from waypost.organisations.emails import build_branded_email
from waypost.organisations.models import Organisation


def build_code_email(
    *, recipient: str, code: str, organisation: Organisation, logo: bytes | None = None
) -> EmailMessage:
    return build_branded_email(
        organisation=organisation,
        recipient=recipient,
        subject=f"Your {organisation.name} sign-in code",
        paragraphs=[
            "Your sign-in code is",
            f"It works once, for {CODE_LIFETIME.seconds // 60} minutes. "
            "If you didn't ask for it, you can ignore this e-mail.",
        ],
        code=code,
        logo=logo,
    )
