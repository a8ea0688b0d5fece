"""The SQL expression that orders a table column. It is a text or a number, and NULL when empty."""

from typing import Any

from sqlalchemy import ColumnElement, DateTime, Double, Text, cast, extract, func, literal
from sqlalchemy.dialects.postgresql import JSONB, JSONPATH

from waypost.core.errors import ApiError
from waypost.forms.fields.choice import ChoiceField
from waypost.forms.fields.media import MediaField
from waypost.forms.fields.numeric import NumericField
from waypost.forms.fields.registry import FieldDef
from waypost.forms.layout import FormLayout
from waypost.submissions.reading import users
from waypost.submissions.visibility import submissions
from waypost.users.rights import Principal, Right

MAX_KEY_LENGTH = 200


def build_text_key(text: ColumnElement[Any]) -> ColumnElement[Any]:
    """The database's default collation may order by code point, with "Z" before "a" and "É"."""
    return func.left(text, MAX_KEY_LENGTH, type_=Text).collate("und-x-icu")


BUILT_IN_KEYS = {
    "$title": build_text_key(submissions.c.title),
    "$author": build_text_key(users.c.display_name),
    "$score": submissions.c.score,
}


def select_first_answer(field_id: str, repeat_id: str | None) -> ColumnElement[Any]:
    if repeat_id is None:
        return submissions.c.answers[field_id]
    path = cast(f'$."{repeat_id}"[*]."values"."{field_id}"', JSONPATH)
    return func.jsonb_path_query_first(submissions.c.answers, path, type_=JSONB)


def select_option_label(
    option_id: ColumnElement[Any], fields_by_version: dict[int, FieldDef]
) -> ColumnElement[Any]:
    """The label in the submission's own version, which is the one that its cell shows."""
    labels = {
        version: {option.id: option.label for option in field.options}
        for version, field in fields_by_version.items()
        if isinstance(field, ChoiceField)
    }
    version_key = cast(submissions.c.template_version, Text)
    return func.jsonb_extract_path_text(literal(labels, JSONB), version_key, option_id)


def build_answer_key(
    answer: ColumnElement[Any], fields_by_version: dict[int, FieldDef]
) -> ColumnElement[Any]:
    field = fields_by_version[max(fields_by_version)]
    text = answer[()].astext

    if isinstance(field, NumericField):
        return cast(answer, Double)
    if isinstance(field, MediaField):
        return cast(func.jsonb_array_length(answer), Double)
    if field.type == "dateTime":
        return cast(extract("epoch", cast(text, DateTime(timezone=True))), Double)
    if isinstance(field, ChoiceField):
        option_id = answer[0].astext if field.type == "multiChoice" else text
        return build_text_key(select_option_label(option_id, fields_by_version))
    return build_text_key(answer["placeName"].astext if field.type == "location" else text)


def build_sort_key(
    sort_by: str, *, principal: Principal, layouts_by_version: dict[int, FormLayout]
) -> ColumnElement[Any]:
    if sort_by in BUILT_IN_KEYS:
        return BUILT_IN_KEYS[sort_by]

    fields_by_version = {
        version: layout.fields_by_id[sort_by]
        for version, layout in layouts_by_version.items()
        if sort_by in layout.sections_by_field_id
    }
    if not fields_by_version:
        message = f"no version has a field with answers for sortBy={sort_by}"
        raise ApiError(422, "invalid_request", message, {"sortBy": "unknown_field"})

    # The order and the cursor would reveal other authors' withheld answers.
    is_personal = any(field.is_personal for field in fields_by_version.values())
    if is_personal and Right.VIEW_ALL in principal.rights:
        principal.require_rights([Right.VIEW_PERSONAL_DATA])

    # Publishing keeps a field's type and repeating section equal across versions.
    repeat_id = layouts_by_version[max(fields_by_version)].get_repeat_id(sort_by)
    return build_answer_key(select_first_answer(sort_by, repeat_id), fields_by_version)
