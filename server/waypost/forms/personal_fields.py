"""Applies a later version's personal marks to an earlier version."""

from collections.abc import Collection

from waypost.forms.formulas import get_referenced_ids
from waypost.forms.layout import FormLayout


def mark_personal_fields(layout: FormLayout, field_ids: Collection[str]) -> FormLayout:
    """Return a layout in which `field_ids`, and the formulas that use them, are personal too."""
    personal_ids = set(field_ids)
    for field in layout.evaluation_order:
        if field.type == "calculated" and personal_ids & set(get_referenced_ids(field.formula)):
            personal_ids.add(field.id)

    return FormLayout(
        [
            field.model_copy(update={"is_personal": True}) if field.id in personal_ids else field
            for field in layout.fields
        ]
    )
