"""E-mail in an organisation's brand."""

from collections.abc import Sequence
from email.message import EmailMessage

from jinja2 import Environment, PackageLoader, StrictUndefined

from waypost.organisations.colors import get_text_color_on
from waypost.organisations.models import Organisation

LOGO_CONTENT_ID = "logo@waypost"

HTML_TEMPLATE = Environment(
    loader=PackageLoader("waypost.organisations", "."),
    autoescape=True,
    undefined=StrictUndefined,
).get_template("email.html.jinja")


def build_branded_email(
    *,
    organisation: Organisation,
    recipient: str,
    subject: str,
    paragraphs: Sequence[str],
    code: str | None = None,
    logo: bytes | None = None,
) -> EmailMessage:
    """Build a plain-text message with an HTML alternative. All text is escaped.

    `code` completes the first paragraph. `logo` is a PNG from `read_logo_bytes`; it is
    attached inline, because mail clients block remote images.
    """
    message = EmailMessage()
    message["To"] = recipient
    # A header cannot contain a line break.
    message["Subject"] = " ".join(subject.split())

    first_paragraph = f"{paragraphs[0]} {code}" if code else paragraphs[0]
    message.set_content("\n\n".join([first_paragraph, *paragraphs[1:]]) + "\n")

    html = HTML_TEMPLATE.render(
        organisation=organisation,
        header_text_color=get_text_color_on(organisation.primary_color),
        logo_content_id=LOGO_CONTENT_ID if logo else None,
        subject=subject,
        paragraphs=paragraphs,
        code=code,
    )
    message.add_alternative(html, subtype="html")
    if logo:
        *_, html_part = message.iter_parts()
        html_part.add_related(logo, "image", "png", cid=f"<{LOGO_CONTENT_ID}>")
    return message
