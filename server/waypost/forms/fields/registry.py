"""The union of all field types."""

from typing import Annotated

from pydantic import Field, TypeAdapter
from typing_extensions import TypeAliasType

from waypost.forms.fields.choice import MultiChoiceField, SingleChoiceField, YesNoField
from waypost.forms.fields.location import LocationField
from waypost.forms.fields.media import FileField, PhotoField, SignatureField, VideoField
from waypost.forms.fields.numeric import (
    CalculatedField,
    DecimalField,
    NumberField,
    RatingField,
    SliderField,
)
from waypost.forms.fields.section import SectionField
from waypost.forms.fields.temporal import DateField, DateTimeField, TimeField
from waypost.forms.fields.text import BarcodeField, EmailField, LongTextField, PhoneField, TextField

FieldDef = TypeAliasType(
    "FieldDef",
    Annotated[
        BarcodeField
        | CalculatedField
        | DateField
        | DateTimeField
        | DecimalField
        | EmailField
        | FileField
        | LocationField
        | LongTextField
        | MultiChoiceField
        | NumberField
        | PhoneField
        | PhotoField
        | RatingField
        | SectionField
        | SignatureField
        | SingleChoiceField
        | SliderField
        | TextField
        | TimeField
        | VideoField
        | YesNoField,
        Field(discriminator="type"),
    ],
)

FIELD_LIST = TypeAdapter(list[FieldDef])
