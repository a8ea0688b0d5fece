"""Runs the cases in form-cases/, which the app's Jest tests run too."""

import json
from pathlib import Path

import pytest

from waypost.forms.definition import find_definition_errors
from waypost.forms.evaluation import FormEvaluation
from waypost.forms.fields.registry import FIELD_LIST
from waypost.forms.layout import FormLayout
from waypost.forms.scoring import calculate_score
from waypost.forms.titles import find_title

CASES_DIRECTORY = Path(__file__).parents[3] / "form-cases"


def load_cases(prefix):
    paths = sorted(CASES_DIRECTORY.glob(f"{prefix}*.json"))
    cases = [case for path in paths for case in json.loads(path.read_bytes())]
    return [pytest.param(case, id=case["name"]) for case in cases]


def build_layout(case):
    return FormLayout(FIELD_LIST.validate_python(case["fields"]))


@pytest.mark.parametrize("case", load_cases("evaluation"))
def test_evaluation(case):
    evaluation = FormEvaluation(build_layout(case), case["values"])

    assert (evaluation.values, evaluation.errors) == (
        case["expectedValues"],
        case["expectedErrors"],
    )


@pytest.mark.parametrize("case", load_cases("summary"))
def test_score(case):
    answers = build_layout(case).iterate_answers(case["values"])

    assert calculate_score(answers) == case["expectedScore"]


@pytest.mark.parametrize("case", load_cases("summary"))
def test_title(case):
    answers = build_layout(case).iterate_answers(case["values"])

    assert find_title(list(answers)) == case["expectedTitle"]


@pytest.mark.parametrize("case", load_cases("definition"))
def test_definition(case):
    fields = FIELD_LIST.validate_python(case["fields"])

    assert find_definition_errors(fields) == case["expectedErrors"]
