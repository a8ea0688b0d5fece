"""Plans the field users' visits, from five weeks ago until next week."""

from collections import deque
from datetime import datetime, timedelta
from itertools import cycle
from random import Random
from typing import NamedTuple

from dev.server.demo.task_plans import DemoPlan, DemoTask
from dev.server.demo.tenant import TIME_ZONE, DemoTenant, get_local_time
from waypost.core.clock import get_now

PAST_DAY_COUNT = 35
FUTURE_DAY_COUNT = 9
# Hours after a day's first start.
START_OFFSETS = (0, 1.5, 3.5, 5, 6.5)
# The minimum and maximum number of visits of one user, from Monday to Sunday.
VISIT_COUNT_RANGES = [(3, 4), (3, 5), (3, 5), (3, 5), (3, 4), (2, 3), (1, 2)]
# An organisation's first place is its largest.
FIRST_PLACE_WEIGHT = 3


class Visit(NamedTuple):
    task: DemoTask
    start: datetime
    place_index: int

    @property
    def is_finished(self) -> bool:
        return self.start + self.task.duration < get_now()


def list_starts_of_today(minute: int) -> list[datetime]:
    """Today's shift follows the clock, so that some visits are done and some are ahead."""
    first_hour = min(max(get_now().astimezone(TIME_ZONE).hour - 3, 6), 16)
    first_start = get_local_time(day_offset=0, hour=first_hour, minute=minute)
    return [first_start + timedelta(hours=offset) for offset in START_OFFSETS]


def generate_starts(random: Random, *, day_offset: int, minute: int) -> list[datetime]:
    if day_offset == 0:
        return list_starts_of_today(minute)

    first_start = get_local_time(day_offset=day_offset, hour=9, minute=minute)
    visit_count = random.randint(*VISIT_COUNT_RANGES[first_start.weekday()])
    offsets = sorted(random.sample(START_OFFSETS, visit_count))
    return [first_start + timedelta(hours=offset) for offset in offsets]


def plan_visits(tenant: DemoTenant, plan: DemoPlan, user_index: int) -> list[Visit]:
    random = tenant.random
    starts = [
        start
        for day_offset in range(-PAST_DAY_COUNT, FUTURE_DAY_COUNT + 1)
        for start in generate_starts(random, day_offset=day_offset, minute=15 * user_index)
    ]
    weights = [FIRST_PLACE_WEIGHT] + [1] * (len(tenant.places) - 1)
    place_indexes = random.choices(range(len(tenant.places)), weights, k=len(starts))

    # Today begins with the plan's first or last task, whose form the dashboards chart.
    midnight = get_local_time(day_offset=0, hour=0)
    tasks = deque(plan.visit_tasks)
    tasks.rotate(sum(start < midnight for start in starts) + user_index)
    return list(map(Visit, cycle(tasks), starts, place_indexes))
