"""Formulas: numbers, `{fieldId}` references, + - * / and brackets, in decimal arithmetic."""

import re
from collections.abc import Callable
from decimal import ROUND_HALF_UP, Context, Decimal
from functools import lru_cache

from waypost.forms.numbers import MAX_MAGNITUDE

TOKEN_PATTERN = re.compile(r"\{[A-Za-z0-9_-]+\}|[0-9]{1,15}(?:\.[0-9]{1,15})?|\S")
OPERAND_PATTERN = re.compile(r"\{.+\}|[0-9].*")
OPERATOR_TABLE = str.maketrans("×÷−", "*/-")
NEGATE = "negate"
PRECEDENCE = {"+": 1, "-": 1, "*": 2, "/": 2, NEGATE: 3}

# Each step is rounded to 20 decimal places and the result to 10, as on the phone.
CONTEXT = Context(prec=100, rounding=ROUND_HALF_UP)
STEP_RESOLUTION = Decimal("1e-20")
RESULT_RESOLUTION = Decimal("1e-10")
OPERATIONS = {"+": CONTEXT.add, "-": CONTEXT.subtract, "*": CONTEXT.multiply, "/": CONTEXT.divide}


@lru_cache(maxsize=4096)
def parse_formula(formula: str) -> tuple[str, ...] | None:
    """Return the tokens in postfix order (shunting-yard), or None for invalid syntax."""
    output: list[str] = []
    operators: list[str] = []
    expects_operand = True

    def pop_operators(min_precedence: int) -> None:
        while operators and PRECEDENCE.get(operators[-1], 0) >= min_precedence:
            output.append(operators.pop())

    for token in TOKEN_PATTERN.findall(formula.translate(OPERATOR_TABLE)):
        if expects_operand and OPERAND_PATTERN.fullmatch(token):
            output.append(token)
            expects_operand = False
        elif expects_operand and token in {"(", "-"}:
            operators.append(NEGATE if token == "-" else token)
        elif not expects_operand and token in OPERATIONS:
            pop_operators(PRECEDENCE[token])
            operators.append(token)
            expects_operand = True
        elif not expects_operand and token == ")" and "(" in operators:
            pop_operators(1)
            operators.pop()
        else:
            return None

    pop_operators(1)
    return None if expects_operand or operators else tuple(output)


def get_referenced_ids(formula: str) -> list[str]:
    return [token[1:-1] for token in parse_formula(formula) or () if token.startswith("{")]


def evaluate_formula(
    formula: str, get_operand: Callable[[str], Decimal | None]
) -> int | float | None:
    """Return None for an empty operand, a division by zero or a result that is too large."""
    stack: list[Decimal] = []
    for token in parse_formula(formula) or ():
        result = evaluate_token(token, stack, get_operand)
        if result is None or result.copy_abs() > MAX_MAGNITUDE:
            return None
        stack.append(CONTEXT.quantize(result, STEP_RESOLUTION))

    if not stack:
        return None
    rounded = CONTEXT.quantize(stack[0], RESULT_RESOLUTION)
    return int(rounded) if rounded == int(rounded) else float(rounded)


def evaluate_token(
    token: str, stack: list[Decimal], get_operand: Callable[[str], Decimal | None]
) -> Decimal | None:
    if token == NEGATE:
        return stack.pop().copy_negate()
    if token in OPERATIONS:
        right, left = stack.pop(), stack.pop()
        return None if token == "/" and right == 0 else OPERATIONS[token](left, right)
    return get_operand(token[1:-1]) if token.startswith("{") else Decimal(token)
