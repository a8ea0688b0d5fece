"""The work that the demo organisations plan."""

from typing import NamedTuple

from dev.server.demo.forms import DemoForm
from dev.server.demo.lift_forms import LIFT_FORMS
from dev.server.demo.retail_forms import RETAIL_FORMS


class DemoTask(NamedTuple):
    title: str
    duration_minutes: int
    form: DemoForm | None = None
    notes: str = ""


class DemoPlan(NamedTuple):
    """Each field user's days cycle through `visits`."""

    visits: list[DemoTask]
    weekly_meeting: DemoTask
    night_task: DemoTask
    manager_task: DemoTask


FORMS = {form.name: form for form in [*RETAIL_FORMS, *LIFT_FORMS]}

PLANS_BY_KEY = {
    "retail": DemoPlan(
        visits=[
            DemoTask("Store visit", 60, FORMS["Store visit"], "Sign in at the service desk."),
            DemoTask("Price check", 45, FORMS["Price check"]),
            DemoTask(
                "Promotion audit",
                75,
                FORMS["Store visit"],
                "Check that the new end cap is up and fully stocked. Ask for the duty manager.",
            ),
            DemoTask("Deliver display kit", 45, notes="Two boxes. Use the goods entrance."),
            DemoTask("Range review", 60, FORMS["Store visit"]),
        ],
        weekly_meeting=DemoTask("Team call", 30, notes="Promotions and targets for the week."),
        night_task=DemoTask("Overnight shelf reset", 240, notes="Ring the bell at the side door."),
        manager_task=DemoTask("Review this week’s audits", 60),
    ),
    "lifts": DemoPlan(
        visits=[
            DemoTask("Quarterly service", 75, FORMS["Lift service"], "Keys are at reception."),
            DemoTask("Door fault", 45, FORMS["Call-out"]),
            DemoTask(
                "Brake inspection",
                75,
                FORMS["Lift service"],
                "Isolate car 2 first. The motor room is reached from the roof stairs.",
            ),
            DemoTask("Deliver door rollers", 45, notes="Leave them in the motor room."),
            DemoTask("Alarm test", 60, FORMS["Call-out"]),
        ],
        weekly_meeting=DemoTask("Safety briefing", 30, notes="Bring your harness for inspection."),
        night_task=DemoTask("Overnight rope change", 240, notes="The building closes at 21:30."),
        manager_task=DemoTask("Sign off service sheets", 60),
    ),
}
