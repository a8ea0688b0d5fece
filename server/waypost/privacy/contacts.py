"""Compares an e-mail address or phone number with answers, however each was typed."""

import re
from dataclasses import dataclass
from typing import ClassVar

from phonenumbers import MatchType, is_number_match
from sqlalchemy import ColumnElement, func

from waypost.core.errors import ApiError
from waypost.forms.fields.base import AnswerError
from waypost.forms.fields.text import EmailField, PhoneField

# NSN_MATCH: the same national number, with a country code on one side only.
SAME_NUMBER_MATCHES = {MatchType.EXACT_MATCH, MatchType.NSN_MATCH}
PHONE_SUFFIX_LENGTH = 5


@dataclass(frozen=True)
class EmailContact:
    field_type: ClassVar[str] = "email"
    text: str

    def build_prefilter(self, answers_text: ColumnElement[str]) -> ColumnElement[bool]:
        # The database's default collation may ignore case for ASCII letters only.
        return answers_text.collate("und-x-icu").icontains(self.text, autoescape=True)

    def matches_answer(self, answer: str) -> bool:
        return answer.lower() == self.text.lower()

    def mask_text(self) -> str:
        return f"{self.text[0]}•••@{self.text.partition('@')[2][0]}•••".lower()


@dataclass(frozen=True)
class PhoneContact:
    field_type: ClassVar[str] = "phone"
    text: str

    def get_digits(self) -> str:
        number_without_extension = re.split("[ex#]", self.text.lower())[0]
        return re.sub(r"\D", "", number_without_extension)

    def build_prefilter(self, answers_text: ColumnElement[str]) -> ColumnElement[bool]:
        answer_digits = func.regexp_replace(answers_text, r"\D", "", "g")
        return answer_digits.contains(self.get_digits()[-PHONE_SUFFIX_LENGTH:])

    def matches_answer(self, answer: str) -> bool:
        first, second = (re.sub("^00", "+", number) for number in (self.text, answer))
        return first == second or is_number_match(first, second) in SAME_NUMBER_MATCHES

    def mask_text(self) -> str:
        return f"•••{self.get_digits()[-2:]}"


Contact = EmailContact | PhoneContact
CONTACT_FIELD_TYPES = {EmailContact.field_type, PhoneContact.field_type}


def parse_contact(text: str) -> Contact:
    try:
        if "@" in text:
            return EmailContact(EmailField(id="contact", type="email").parse_value(text))
        return PhoneContact(PhoneField(id="contact", type="phone").parse_value(text))
    except AnswerError as error:
        message = "contact is neither an e-mail address nor a phone number"
        raise ApiError(422, "invalid_contact", message, {"contact": error.code}) from error
