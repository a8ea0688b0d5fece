"""Turns raw input into stored values: parsing, visibility, formulas and validation."""

from dataclasses import dataclass
from decimal import Decimal
from itertools import islice
from typing import Any

from waypost.core.errors import MAX_REPORTED_ERRORS
from waypost.core.text import sanitize_text
from waypost.forms.conditions import is_condition_met
from waypost.forms.fields.base import AnswerError
from waypost.forms.fields.numeric import CalculatedField
from waypost.forms.fields.registry import FieldDef
from waypost.forms.fields.section import RepeatRow, SectionField
from waypost.forms.formulas import evaluate_formula
from waypost.forms.layout import FormLayout, Values, build_row_prefix
from waypost.forms.media_items import find_media_limit_errors


@dataclass
class Scope:
    """The top level of a submission, or one row of a repeating section."""

    path_prefix: str
    repeat_id: str | None
    raw_values: Values
    values: Values


def parse_answer(field: FieldDef, raw_value: object) -> Any:
    """Return the stored value, or None for an empty optional answer. Raises AnswerError."""
    if isinstance(raw_value, str):
        raw_value = sanitize_text(raw_value)
    if raw_value not in (None, "", []):
        return field.parse_value(raw_value)
    if field.required:
        raise AnswerError("required")
    return None


class FormEvaluation:
    """`values` holds the valid, visible answers. `errors` maps an answer path to its code."""

    def __init__(self, layout: FormLayout, raw_values: Values) -> None:
        self.values: Values = {}
        self.errors: dict[str, str] = {}
        self._layout = layout
        self._scopes: dict[str | None, list[Scope]] = {}
        self._hidden_section_ids: set[str] = set()

        self._add_scope(Scope("", None, raw_values, self.values))
        for repeat_id, fields in layout.evaluation_groups:
            for scope in self._scopes.get(repeat_id, []):
                self._evaluate_fields(fields, scope)

        self.answers = list(layout.iterate_answers(self.values))
        self.errors |= find_media_limit_errors(self.answers)

    def _add_scope(self, scope: Scope) -> None:
        self._scopes.setdefault(scope.repeat_id, []).append(scope)
        known_ids = self._layout.field_ids_by_repeat_id[scope.repeat_id]
        for key in islice(scope.raw_values.keys() - known_ids, MAX_REPORTED_ERRORS):
            self.errors[scope.path_prefix + key] = "unknown_field"

    def _evaluate_fields(self, fields: list[FieldDef], scope: Scope) -> None:
        conditional_ids = self._layout.conditional_field_ids
        for field in fields:
            field_id = field.id
            if field_id in conditional_ids and not self._is_visible(field, scope):
                if field.type == "section":
                    self._hidden_section_ids.add(field_id)
                continue

            try:
                value = self._compute_value(field, scope)
            except AnswerError as error:
                self.errors[scope.path_prefix + field_id] = error.code
                continue

            if value is not None:
                scope.values[field_id] = value

    def _is_visible(self, field: FieldDef, scope: Scope) -> bool:
        section = self._layout.sections_by_field_id.get(field.id)
        if section and section.header and section.header.id in self._hidden_section_ids:
            return False
        return field.visibility_condition is None or is_condition_met(
            field.visibility_condition,
            lambda field_id: scope.values.get(field_id, self.values.get(field_id)),
        )

    def _compute_value(self, field: FieldDef, scope: Scope) -> Any:
        # This runs for every answer, and type() is faster than reading a Pydantic attribute.
        if type(field) is CalculatedField:
            return self._calculate_value(field, scope)
        if type(field) is SectionField:
            return self._parse_rows(field, scope) if field.is_repeating else None
        return parse_answer(field, scope.raw_values.get(field.id))

    def _parse_rows(self, section: SectionField, scope: Scope) -> list[Values] | None:
        rows: list[RepeatRow] = parse_answer(section, scope.raw_values.get(section.id)) or []
        stored_rows = []
        for index, row in enumerate(rows):
            row_scope = Scope(build_row_prefix(section.id, index), section.id, row.values, {})
            self._add_scope(row_scope)
            stored_rows.append({"rowId": row.row_id, "values": row_scope.values})
        return stored_rows or None

    def _calculate_value(self, field: CalculatedField, scope: Scope) -> int | float | None:
        def get_operand(field_id: str) -> Decimal | None:
            repeat_id = self._layout.get_repeat_id(field_id)
            # Outside its repeating section, a field stands for the total of its rows.
            if repeat_id not in (None, scope.repeat_id):
                rows = self._scopes.get(repeat_id, [])
                return sum((Decimal(str(row.values.get(field_id, 0))) for row in rows), Decimal(0))

            value = scope.values.get(field_id, self.values.get(field_id))
            return None if value is None else Decimal(str(value))

        return evaluate_formula(field.formula, get_operand)
