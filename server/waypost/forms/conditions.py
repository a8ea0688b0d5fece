"""Evaluates a field's visibility condition."""

from collections.abc import Callable
from typing import Any

from waypost.forms.fields.base import ConditionRule, VisibilityCondition


def is_same_kind(answer: Any, expected: Any) -> bool:
    """bool is an int in Python, but the phone never compares a boolean with a number."""
    return type(answer) is type(expected) or {type(answer), type(expected)} == {int, float}


def is_equal(answer: Any, expected: Any) -> bool:
    if isinstance(answer, list):
        return expected in answer
    if isinstance(answer, str) and isinstance(expected, str):
        return answer.lower() == expected.lower()
    return is_same_kind(answer, expected) and bool(answer == expected)


def is_rule_met(rule: ConditionRule, answer: Any) -> bool:
    """An empty answer meets only `isEmpty`, so follow-up questions start hidden."""
    if answer is None:
        return rule.operator == "isEmpty"

    match rule.operator:
        case "equals":
            return is_equal(answer, rule.value)
        case "notEquals":
            return not is_equal(answer, rule.value)
        case "greaterThan":
            return is_same_kind(answer, rule.value) and bool(answer > rule.value)
        case "lessThan":
            return is_same_kind(answer, rule.value) and bool(answer < rule.value)
        case _:
            return rule.operator == "isAnswered"


def is_condition_met(condition: VisibilityCondition, get_answer: Callable[[str], Any]) -> bool:
    results = (is_rule_met(rule, get_answer(rule.field_id)) for rule in condition.rules)
    return all(results) if condition.match == "all" else any(results)
