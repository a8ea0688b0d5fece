"""The structure of a template's fields, and the traversal of a submission's answers."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property
from graphlib import TopologicalSorter
from itertools import groupby
from typing import Any, NamedTuple

from waypost.forms.fields.numeric import CalculatedField
from waypost.forms.fields.registry import FieldDef
from waypost.forms.fields.section import SectionField
from waypost.forms.formulas import get_referenced_ids

Values = dict[str, Any]


class Section(NamedTuple):
    """`header` is None for the fields before the first section field."""

    header: SectionField | None
    fields: list[FieldDef]

    @property
    def repeat_id(self) -> str | None:
        return self.header.id if self.header and self.header.is_repeating else None


@dataclass(slots=True)
class Answer:
    """`container` is the dict that holds the value: the submission's values or a row's."""

    field: FieldDef
    value: Any
    path: str
    container: Values
    section: Section
    row_id: str | None


def build_row_prefix(section_id: str, row_index: int) -> str:
    return f"{section_id}.{row_index}.values."


def list_rows(section: Section, values: Values) -> list[tuple[str | None, str, Values]]:
    """Return each row's id, path prefix and values. A section that does not repeat is one row."""
    repeat_id = section.repeat_id
    if repeat_id is None:
        return [(None, "", values)]
    return [
        (row["rowId"], build_row_prefix(repeat_id, index), row["values"])
        for index, row in enumerate(values.get(repeat_id, []))
    ]


class FormLayout:
    def __init__(self, fields: Sequence[FieldDef]) -> None:
        self.fields = fields
        self.fields_by_id = {field.id: field for field in fields}
        self.sections: list[Section] = []
        self.sections_by_field_id: dict[str, Section] = {}
        self._repeat_ids_by_field_id: dict[str, str | None] = {}

        for field in fields:
            if isinstance(field, SectionField):
                self.sections.append(Section(field, []))
                continue
            if not self.sections:
                self.sections.append(Section(None, []))
            self.sections[-1].fields.append(field)
            self.sections_by_field_id[field.id] = self.sections[-1]
            self._repeat_ids_by_field_id[field.id] = self.sections[-1].repeat_id

    def get_repeat_id(self, field_id: str) -> str | None:
        return self._repeat_ids_by_field_id.get(field_id)

    @cached_property
    def field_ids_by_repeat_id(self) -> defaultdict[str | None, set[str]]:
        field_ids = defaultdict(set)
        for field in self.fields:
            field_ids[self.get_repeat_id(field.id)].add(field.id)
        return field_ids

    def get_dependency_ids(self, field: FieldDef) -> list[str]:
        """The ids of the fields that decide this field's visibility or value."""
        condition = field.visibility_condition
        dependency_ids = [rule.field_id for rule in condition.rules] if condition else []
        if isinstance(field, CalculatedField):
            dependency_ids += get_referenced_ids(field.formula)
        section = self.sections_by_field_id.get(field.id)
        if section and section.header:
            dependency_ids.append(section.header.id)
        return dependency_ids

    @cached_property
    def evaluation_order(self) -> list[FieldDef]:
        """Every field after its dependencies. Raises graphlib.CycleError."""
        graph = {field.id: self.get_dependency_ids(field) for field in self.fields}
        field_ids = TopologicalSorter(graph).static_order()
        return [self.fields_by_id[field_id] for field_id in field_ids if field_id in graph]

    @cached_property
    def evaluation_groups(self) -> list[tuple[str | None, list[FieldDef]]]:
        """evaluation_order, with consecutive fields grouped by their repeat id."""
        groups = groupby(self.evaluation_order, lambda field: self.get_repeat_id(field.id))
        return [(repeat_id, list(fields)) for repeat_id, fields in groups]

    @cached_property
    def conditional_field_ids(self) -> set[str]:
        """The fields that their own condition or their section's can hide."""
        field_ids = {field.id for field in self.fields if field.visibility_condition}
        for header, fields in self.sections:
            if header and header.visibility_condition:
                field_ids.update(field.id for field in fields)
        return field_ids

    def iterate_answers(self, values: Values) -> Iterator[Answer]:
        """Visit every stored answer in form order, including those in repeating sections."""
        for section in self.sections:
            for row_id, path_prefix, container in list_rows(section, values):
                for field in section.fields:
                    if (field_id := field.id) in container:
                        path = path_prefix + field_id
                        yield Answer(field, container[field_id], path, container, section, row_id)
