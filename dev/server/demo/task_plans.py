"""The work that the demo organisations plan."""

from dataclasses import dataclass, field
from datetime import timedelta

from dev.server.demo.forms import DemoForm, get_option_id
from dev.server.demo.lift_forms import CALL_OUT, LIFT_SERVICE
from dev.server.demo.retail_forms import PRICE_CHECK, PURPOSES, STORE_VISIT
from dev.server.demo.tenant import JsonObject


@dataclass(frozen=True)
class DemoTask:
    """`values` replace generated answers that would contradict `title`."""

    title: str
    duration_minutes: int
    form: DemoForm | None = None
    notes: str = ""
    values: JsonObject = field(default_factory=dict)

    @property
    def duration(self) -> timedelta:
        return timedelta(minutes=self.duration_minutes)


@dataclass(frozen=True)
class DemoPlan:
    """Each field user's visits cycle through `visit_tasks`."""

    forms: list[DemoForm]
    visit_tasks: list[DemoTask]
    overdue_task: DemoTask
    weekly_meeting: DemoTask
    night_task: DemoTask
    manager_task: DemoTask


KIT_DELIVERY = DemoTask("Deliver display kit", 45, notes="Two boxes. Use the goods entrance.")
ROLLER_DELIVERY = DemoTask("Deliver door rollers", 45, notes="Leave them in the motor room.")

PLANS_BY_KEY = {
    "retail": DemoPlan(
        forms=[STORE_VISIT, PRICE_CHECK],
        visit_tasks=[
            DemoTask("Store visit", 60, STORE_VISIT, "Sign in at the service desk."),
            DemoTask("Price check", 45, PRICE_CHECK),
            DemoTask(
                "Promotion audit",
                75,
                STORE_VISIT,
                "Check that the new end cap is up and fully stocked. Ask for the duty manager.",
                values={"purpose": get_option_id(PURPOSES, "Promotion audit")},
            ),
            KIT_DELIVERY,
            DemoTask("Range review", 60, STORE_VISIT),
        ],
        overdue_task=KIT_DELIVERY,
        weekly_meeting=DemoTask("Team call", 30, notes="Promotions and targets for the week."),
        night_task=DemoTask("Overnight shelf reset", 240, notes="Ring the bell at the side door."),
        manager_task=DemoTask("Review this week’s audits", 60),
    ),
    "lifts": DemoPlan(
        forms=[LIFT_SERVICE, CALL_OUT],
        visit_tasks=[
            DemoTask("Routine service", 75, LIFT_SERVICE, "Keys are at reception."),
            DemoTask("Repair visit", 45, CALL_OUT, "The caretaker has the fault log."),
            DemoTask(
                "Brake inspection",
                75,
                LIFT_SERVICE,
                "Isolate car 2 first. The motor room is reached from the roof stairs.",
            ),
            ROLLER_DELIVERY,
            DemoTask("Alarm test", 60, LIFT_SERVICE),
        ],
        overdue_task=ROLLER_DELIVERY,
        weekly_meeting=DemoTask("Safety briefing", 30, notes="Bring your harness for inspection."),
        night_task=DemoTask("Overnight rope change", 240, notes="The building closes at 21:30."),
        manager_task=DemoTask("Sign off service sheets", 60),
    ),
}
