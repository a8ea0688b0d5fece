from email.message import EmailMessage

from waypost.auth.codes import CODE_LIFETIME
from waypost.organisations.models import Organisation


def build_code_email(*, recipient: str, code: str, organisation: Organisation) -> EmailMessage:
    message = EmailMessage()
    message["To"] = recipient
    # A header cannot contain a line break.
    message["Subject"] = " ".join(f"Your {organisation.name} sign-in code".split())
    message.set_content(
        f"Your sign-in code is {code}\n\n"
        f"It works once, for {CODE_LIFETIME.seconds // 60} minutes. "
        "If you didn't ask for it, you can ignore this e-mail.\n"
    )
    return message
