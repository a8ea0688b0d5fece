"""Finds the problems that prevent a template from being published."""

from collections import Counter
from collections.abc import Sequence
from graphlib import CycleError

from waypost.forms.fields.choice import ChoiceField, YesNoField
from waypost.forms.fields.numeric import CalculatedField, NumericField
from waypost.forms.fields.registry import FieldDef
from waypost.forms.formulas import get_referenced_ids, parse_formula
from waypost.forms.layout import FormLayout
from waypost.forms.media_items import MAX_COUNTS_PER_SUBMISSION

# On the phone these are inherited object properties, or keys that react-hook-form reserves.
RESERVED_IDS = frozenset(
    {
        "constructor",
        "hasOwnProperty",
        "isPrototypeOf",
        "propertyIsEnumerable",
        "prototype",
        "root",
        "toLocaleString",
        "toString",
        "valueOf",
    }
)


def find_formula_error(field: FieldDef, layout: FormLayout) -> str | None:
    if not isinstance(field, CalculatedField):
        return None
    if parse_formula(field.formula) is None:
        return "invalid_formula"

    for field_id in get_referenced_ids(field.formula):
        operand = layout.fields_by_id.get(field_id)
        if operand is None:
            return "formula_field_missing"
        if not isinstance(operand, NumericField):
            return "formula_field_not_numeric"
        if operand.is_personal and not field.is_personal:
            return "formula_reveals_personal"
    return None


def is_comparable_value(value: object, source: FieldDef) -> bool:
    """Whether an answer to `source` can equal `value`."""
    if isinstance(source, ChoiceField):
        return value in source.options_by_id
    if isinstance(source, NumericField):
        return type(value) in (int, float)
    if isinstance(source, YesNoField):
        return isinstance(value, bool)
    return isinstance(value, str) and value != ""


def find_condition_error(field: FieldDef, layout: FormLayout, earlier_ids: set[str]) -> str | None:
    for rule in field.visibility_condition.rules if field.visibility_condition else []:
        source = layout.fields_by_id.get(rule.field_id)
        if source is None:
            return "condition_field_missing"
        if source.id not in earlier_ids or source.type == "section":
            return "condition_field_not_earlier"
        if layout.get_repeat_id(source.id) not in (None, layout.get_repeat_id(field.id)):
            return "condition_field_in_repeat"
        if rule.operator in {"isAnswered", "isEmpty"}:
            continue
        if not is_comparable_value(rule.value, source):
            return "condition_value_missing"
    return None


def find_cycle_errors(layout: FormLayout) -> dict[str, str]:
    try:
        _ = layout.evaluation_order
    except CycleError as error:
        cycle_fields = [layout.fields_by_id[field_id] for field_id in error.args[1]]
        return {field.id: "formula_cycle" for field in cycle_fields if field.type == "calculated"}
    return {}


def find_required_media_errors(layout: FormLayout) -> dict[str, str]:
    """Find the always-required media fields that exceed what one submission may hold."""
    required_fields = [
        field
        for section in layout.sections
        if not (section.header and section.header.visibility_condition)
        for field in section.fields
        if field.required and not field.visibility_condition
    ]
    errors: dict[str, str] = {}
    for field_type, max_count in MAX_COUNTS_PER_SUBMISSION.items():
        field_ids = [field.id for field in required_fields if field.type == field_type]
        errors |= dict.fromkeys(field_ids[max_count:], "too_many_required_media")
    return errors


def find_definition_errors(fields: Sequence[FieldDef]) -> dict[str, str]:
    """Map the id of each faulty field to the code of its first problem."""
    layout = FormLayout(fields)
    id_counts = Counter(field.id for field in fields)
    errors = find_cycle_errors(layout) | find_required_media_errors(layout)
    for section in layout.sections:
        if section.header and not section.fields:
            errors[section.header.id] = "empty_section"

    earlier_ids: set[str] = set()
    for field in fields:
        if id_counts[field.id] > 1 or field.id in RESERVED_IDS:
            errors[field.id] = "unusable_id"
        elif not field.label:
            errors[field.id] = "no_label"
        elif code := (
            field.find_definition_error()
            or find_formula_error(field, layout)
            or find_condition_error(field, layout, earlier_ids)
        ):
            errors[field.id] = code
        earlier_ids.add(field.id)
    return errors


def find_compatibility_errors(
    fields: Sequence[FieldDef], published_fields: Sequence[FieldDef]
) -> dict[str, str]:
    """Find the fields whose answers would be stored differently than in a published version.

    Reports and charts read a field by its id across versions, so an id keeps one value type,
    one unit and one path.
    """
    layout = FormLayout(fields)
    published_layout = FormLayout(published_fields)
    errors: dict[str, str] = {}
    for field in fields:
        published_field = published_layout.fields_by_id.get(field.id)
        if published_field is None:
            continue
        if field.type != published_field.type:
            errors[field.id] = "type_changed"
        elif layout.get_repeat_id(field.id) != published_layout.get_repeat_id(field.id):
            errors[field.id] = "repeat_changed"
        elif getattr(published_field, "unit", "") not in ("", getattr(field, "unit", "")):
            errors[field.id] = "unit_changed"
    return errors
