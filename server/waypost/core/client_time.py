"""Corrects timestamps that come from a phone's clock."""

from datetime import datetime, timedelta

MAX_CLOCK_SKEW = timedelta(minutes=1)


def correct_timestamp(
    timestamp: datetime, *, sent_at: datetime, received_at: datetime, earliest: datetime
) -> datetime:
    """Shift `timestamp` by the clock's error. An implausible result becomes `received_at`."""
    is_clock_wrong = abs(received_at - sent_at) > MAX_CLOCK_SKEW
    age = (sent_at if is_clock_wrong else received_at) - timestamp
    if timedelta(0) <= age <= received_at - earliest:
        return received_at - age
    return received_at
