from collections.abc import Iterable
from math import floor

from waypost.forms.layout import Answer


def calculate_score(answers: Iterable[Answer]) -> float | None:
    """Return the percentage of the attainable points, to one decimal place.

    An option without a score means "not applicable" and counts on neither side. Personal
    answers are excluded, because everyone who sees the submission sees its score.
    """
    points = 0.0
    max_points = 0.0
    for answer in answers:
        field = answer.field
        if field.type != "singleChoice" or field.is_personal:
            continue
        score = field.options_by_id[answer.value].score
        if score is not None:
            points += score
            max_points += field.max_score

    # floor(x + 0.5) equals JavaScript's Math.round; round() rounds ties to even.
    return floor(points / max_points * 1000 + 0.5) / 10 if max_points else None
