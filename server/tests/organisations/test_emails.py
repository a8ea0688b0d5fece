import pytest

from waypost.auth.emails import build_code_email
from waypost.organisations.emails import build_branded_email
from waypost.organisations.models import Organisation


def build_organisation(**attributes):
    defaults = {"name": "Summit Lifts", "primary_color": "#0F6B57", "secondary_color": "#F08A4B"}
    return Organisation(**defaults | attributes)


def build_sign_in_email(*, logo=None, **attributes):
    return build_code_email(
        recipient="kofi@example.com",
        code="123456",
        organisation=build_organisation(**attributes),
        logo=logo,
    )


def get_html(message):
    return message.get_body(["html"]).get_content()


def test_code_is_in_both_alternatives():
    message = build_sign_in_email()

    assert "Your sign-in code is 123456" in message.get_body(["plain"]).get_content()
    assert ">123456<" in get_html(message)


@pytest.mark.parametrize(
    ("primary_color", "expected_text_color"), [("#14213D", "#FFFFFF"), ("#FFD400", "#000000")]
)
def test_header_text_is_readable_on_the_primary_color(primary_color, expected_text_color):
    message = build_sign_in_email(primary_color=primary_color)

    assert f"background: {primary_color}; color: {expected_text_color}" in get_html(message)


def test_html_escapes_user_text():
    message = build_branded_email(
        organisation=build_organisation(name="<b>Smith & Sons</b>"),
        recipient="kofi@example.com",
        subject="<b>Welcome</b>",
        paragraphs=["<b>Helen</b> invited you."],
    )

    assert "<b>" not in get_html(message)
    assert "&lt;b&gt;Smith &amp; Sons&lt;/b&gt;" in get_html(message)


def test_subject_has_no_line_break():
    message = build_sign_in_email(name="Summit\r\nLifts")

    assert message["Subject"] == "Your Summit Lifts sign-in code"


def test_logo_is_attached_inline():
    message = build_sign_in_email(logo=b"logo bytes")

    [image] = [part for part in message.walk() if part.get_content_type() == "image/png"]
    assert image.get_content() == b"logo bytes"
    assert f'src="cid:{image["Content-ID"].strip("<>")}"' in get_html(message)
