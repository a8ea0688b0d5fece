"""The union of all field types."""

from typing import Annotated

from pydantic import Field, TypeAdapter
from typing_extensions import TypeAliasType

from waypost.forms.fields.choice import MultiChoiceField, SingleChoiceField, YesNoField
from waypost.forms.fields.numeric import (
    CalculatedField,
    DecimalField,
    NumberField,
    RatingField,
    SliderField,
)
from waypost.forms.fields.section import SectionField
from waypost.forms.fields.temporal import DateField, DateTimeField, TimeField
from waypost.forms.fields.text import EmailField, LongTextField, PhoneField, TextField

FieldDef = TypeAliasType(
    "FieldDef",
    Annotated[
        CalculatedField
        | DateField
        | DateTimeField
        | DecimalField
        | EmailField
        | LongTextField
        | MultiChoiceField
        | NumberField
        | PhoneField
        | RatingField
        | SectionField
        | SingleChoiceField
        | SliderField
        | TextField
        | TimeField
        | YesNoField,
        Field(discriminator="type"),
    ],
)

FIELD_LIST = TypeAdapter(list[FieldDef])
