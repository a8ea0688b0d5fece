import pytest

from tests.forms.test_shared_cases import load_cases
from waypost.forms.definition import find_compatibility_errors
from waypost.forms.fields.registry import FIELD_LIST


@pytest.mark.parametrize("case", load_cases("compatibility"))
def test_compatibility(case):
    fields = FIELD_LIST.validate_python(case["fields"])
    published_fields = FIELD_LIST.validate_python(case["publishedFields"])

    assert find_compatibility_errors(fields, published_fields) == case["expectedErrors"]
