"""Decides what each row of a spreadsheet does to an organisation's users."""

import re
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID, uuid4

from pydantic import ValidationError

from waypost.core.schemas import ApiModel, Name
from waypost.imports.schemas import ImportAction, ImportResult
from waypost.imports.spreadsheets import SpreadsheetColumn, SpreadsheetRow
from waypost.users.groups import normalize_group_name
from waypost.users.models import Group
from waypost.users.schemas import EmailAddress, PhoneNumber

EMAIL_HEADINGS = ("work email", "email", "email address", "work email address", "mail")
OPTIONAL_HEADINGS = {
    "name": ("full name", "display name", "name", "employee name"),
    "firstName": ("first name", "given name", "forename"),
    "lastName": ("last name", "surname", "family name"),
    "phone": ("phone", "phone number", "mobile", "mobile phone", "mobile number", "telephone"),
    "groups": ("groups", "group", "user groups", "user group"),
}
COLUMNS = [
    SpreadsheetColumn("email", EMAIL_HEADINGS),
    *(SpreadsheetColumn(key, names, is_required=False) for key, names in OPTIONAL_HEADINGS.items()),
]
ERROR_CODES = {"email": "invalid_user_email", "name": "too_long", "phone": "invalid_user_phone"}
GROUP_SEPARATORS = re.compile("[,;|]")


class ContactDetails(ApiModel):
    email: EmailAddress
    name: Name | None
    phone: PhoneNumber


class ParsedRow(NamedTuple):
    source: SpreadsheetRow
    contact: ContactDetails
    group_ids: set[UUID]


class UserRow(NamedTuple):
    id: UUID
    org_id: UUID
    email: str
    display_name: str
    phone: str
    group_ids: set[UUID]


class ImportPlan(NamedTuple):
    result: ImportResult
    changed_users: list[UserRow]


def build_full_name(cells: dict[str, str]) -> str:
    """Beside only one of the other two columns, "Name" may hold just the remaining part."""
    name, first_name, last_name = cells["name"], cells["firstName"], cells["lastName"]
    if first_name and last_name:
        return name or f"{first_name} {last_name}"
    if set((first_name or last_name).split()) <= set(name.split()):
        return name
    return f"{first_name} {name} {last_name}".strip()


def parse_contact(row: SpreadsheetRow, result: ImportResult) -> ContactDetails | None:
    """Return None after adding the row's errors to `result`."""
    try:
        return ContactDetails(
            email=row.cells["email"],
            name=build_full_name(row.cells) or None,
            phone=row.cells["phone"],
        )
    except ValidationError as error:
        for detail in error.errors():
            column = str(detail["loc"][0])
            code = ERROR_CODES[column] if detail["input"] else "required"
            result.add_error(row, column=column, code=code)
        return None


def find_group_ids(cell: str, ids_by_name: dict[str, UUID]) -> set[UUID] | None:
    """Return None if `cell` names an unknown group. A group's own name may contain a separator."""
    parts = [cell] if normalize_group_name(cell) in ids_by_name else GROUP_SEPARATORS.split(cell)
    names = set(map(normalize_group_name, parts)) - {""}
    return {ids_by_name[name] for name in names} if names <= ids_by_name.keys() else None


def parse_rows(
    rows: list[SpreadsheetRow], *, groups: Sequence[Group], result: ImportResult
) -> list[ParsedRow]:
    """Return the valid rows, and add the errors of the others to `result`."""
    ids_by_name = {normalize_group_name(group.name): group.id for group in groups}
    row_numbers_by_email: dict[str, int] = {}

    parsed_rows = []
    for row in rows:
        contact = parse_contact(row, result)
        group_ids = find_group_ids(row.cells["groups"], ids_by_name)
        if group_ids is None:
            result.add_error(row, column="groups", code="unknown_group_name")
        if contact is None:
            continue

        first_number = row_numbers_by_email.setdefault(contact.email, row.number)
        if first_number != row.number:
            result.add_error(row, column="email", code="duplicate", other_row_number=first_number)
        elif group_ids is not None:
            parsed_rows.append(ParsedRow(row, contact, group_ids))
    return parsed_rows


def apply_row(user: UserRow, row: ParsedRow) -> UserRow:
    """An import removes nothing: an empty cell keeps its value, and groups are only added."""
    return user._replace(
        display_name=row.contact.name or user.display_name,
        phone=row.contact.phone or user.phone,
        group_ids=user.group_ids | row.group_ids,
    )


def choose_action(stored_user: UserRow | None, user: UserRow) -> ImportAction:
    if stored_user is None:
        return ImportAction.CREATE
    return ImportAction.KEEP if user == stored_user else ImportAction.UPDATE


def plan_import(
    rows: list[ParsedRow],
    *,
    org_id: UUID,
    groups: Sequence[Group],
    users_by_email: dict[str, UserRow],
    result: ImportResult,
) -> ImportPlan:
    default_group_ids = {group.id for group in groups if group.is_default}
    names_by_id = {group.id: group.name for group in groups}

    changed_users = []
    for row in rows:
        stored_user = users_by_email.get(row.contact.email)
        group_ids = row.group_ids or default_group_ids
        blank_user = UserRow(uuid4(), org_id, row.contact.email, "", "", group_ids)
        user = apply_row(stored_user or blank_user, row)

        if user.org_id != org_id:
            result.add_error(row.source, column="email", code="email_in_other_organisation")
        elif not user.display_name:
            result.add_error(row.source, column="name", code="required")
        else:
            action = choose_action(stored_user, user)
            group_names = sorted(
                names_by_id[group_id] for group_id in user.group_ids & names_by_id.keys()
            )
            details = [user.email, user.phone, ", ".join(group_names)]
            result.add_row(row.source.number, action, title=user.display_name, details=details)
            if action != ImportAction.KEEP:
                changed_users.append(user)
    return ImportPlan(result, changed_users)
