from datetime import UTC, datetime

import pytest
import time_machine

from tests.builders import build_edit, build_field, create_submission
from tests.dashboards.builders import (
    build_choice,
    calculate_widget,
    create_widget,
    get_values,
    list_points,
)
from tests.tenants import create_tenant
from waypost.places.models import Place

# A Wednesday, three days after the clocks went forward in London.
NOW = datetime(2027, 3, 31, 15, tzinfo=UTC)


@pytest.fixture(autouse=True)
def fix_date():
    with time_machine.travel(NOW):
        yield


@pytest.fixture
async def template(tenant):
    return await tenant.publish_template(
        [
            build_field("store", "text"),
            build_field("cost", "decimal", unit="GBP"),
            build_field("ratio", "calculated", formula="10 / {cost}"),
            build_field("isTidy", "yesNo"),
            build_field("location", "location"),
            build_choice("stock", ["full", "low", "empty"]),
            build_choice("problems", ["labels", "damage"], "multiChoice"),
            build_choice("aisle", "abcdefgh"),
        ]
    )


@pytest.fixture
def submit_values(tenant, template):
    async def create_submissions(*value_sets):
        for values in value_sets:
            await create_submission(tenant.field_user, template, values)

    return create_submissions


@pytest.mark.parametrize(
    ("attributes", "expected_value"),
    [
        ({"metric": "count"}, 4),
        ({"metric": "sum", "fieldId": "cost"}, 0.3),
        ({"metric": "avg", "fieldId": "cost"}, 0.1),
        ({"metric": "avg", "fieldId": "ratio"}, 75),
    ],
)
async def test_includes_zero_but_not_an_empty_answer(
    tenant, template, submit_values, attributes, expected_value
):
    await submit_values({"cost": 0.1}, {"cost": 0.2}, {"cost": 0}, {"cost": None})

    values = await calculate_widget(tenant, template, **attributes)

    assert values["value"] == expected_value


@pytest.mark.parametrize(("metric", "expected_value"), [("sum", 0), ("avg", None)])
async def test_calculates_a_period_without_submissions(tenant, template, metric, expected_value):
    values = await calculate_widget(tenant, template, metric=metric, fieldId="cost")

    assert (values["value"], values["unit"]) == (expected_value, "GBP")


async def test_excludes_deleted_submissions(tenant, template):
    write = await create_submission(tenant.manager, template)
    (await tenant.manager.delete(f"/submissions/{write['id']}")).raise_for_status()

    assert (await calculate_widget(tenant, template))["value"] == 0


async def test_uses_only_the_current_revision(tenant, template):
    write = await create_submission(tenant.field_user, template, {"cost": 5})
    await tenant.field_user.post("/submissions", json=build_edit(write, {"cost": 7}))

    assert (await calculate_widget(tenant, template, metric="sum", fieldId="cost"))["value"] == 7


async def test_groups_by_local_day_across_a_clock_change(tenant, template):
    for time in ["03-24T23:59", "03-25T00:00", "03-27T23:30", "03-28T22:59", "03-28T23:00"]:
        await create_submission(tenant.field_user, template, createdAt=f"2027-{time}:00Z")

    values = await calculate_widget(tenant, template, groupBy="day", period="last7Days")

    assert list_points(values) == [
        ("2027-03-25", 1),
        ("2027-03-26", 0),
        ("2027-03-27", 1),
        ("2027-03-28", 1),
        ("2027-03-29", 1),
        ("2027-03-30", 0),
        ("2027-03-31", 0),
    ]


async def test_today_is_the_day_in_the_time_zone_of_the_organisation(app):
    tenant = await create_tenant(app, time_zone="Pacific/Auckland")

    values = await calculate_widget(tenant, await tenant.publish_template(), period="today")

    assert (values["from"], values["to"]) == ("2027-04-01", "2027-04-01")


@pytest.mark.parametrize(
    ("group_by", "period", "expected_intervals"),
    [
        ("week", "last7Days", [("03-25", "03-28"), ("03-29", "03-31")]),
        ("month", "thisYear", [("01-01", "01-31"), ("02-01", "02-28"), ("03-01", "03-31")]),
    ],
)
async def test_divides_the_requested_period(tenant, template, group_by, period, expected_intervals):
    widget = await create_widget(tenant, template, groupBy=group_by)

    points = (await get_values(tenant.manager, widget, period=period))["points"]

    assert [(point["from"][5:], point["to"][5:]) for point in points] == expected_intervals


async def test_groups_by_author_with_the_largest_first(tenant, template, submit_values):
    await create_submission(tenant.manager, template)
    await submit_values({}, {})

    values = await calculate_widget(tenant, template, groupBy="author")

    assert list_points(values) == [("Ana Silva", 2), ("Tom Becker", 1)]


async def test_groups_by_the_places_of_the_own_organisation(
    tenant, other_tenant, template, submit_values
):
    places = [
        Place(org_id=tenant.org_id, name="Quayside", lat=51, lng=-2),
        Place(org_id=other_tenant.org_id, name="Foreign", lat=51, lng=-2),
    ]
    async with tenant.session_factory.begin() as session:
        session.add_all(places)
    locations = [{"lat": 51, "lng": -2, "placeId": str(place.id)} for place in places]
    await submit_values({}, *({"location": location} for location in locations))

    values = await calculate_widget(tenant, template, groupBy="place")

    assert list_points(values) == [("$noPlace", 2), ("Quayside", 1)]


@pytest.mark.parametrize(
    ("field_id", "answers", "expected_points"),
    [
        ("stock", ["low", "low", "full", None], [("Full", 1), ("Low", 2), ("Empty", 0)]),
        ("problems", [["labels", "damage"], ["damage"], []], [("Labels", 1), ("Damage", 2)]),
        ("isTidy", [False, False, True, None], [("Yes", 1), ("No", 2)]),
    ],
)
async def test_groups_by_option_in_form_order(
    tenant, template, submit_values, field_id, answers, expected_points
):
    await submit_values(*({field_id: answer} for answer in answers))

    values = await calculate_widget(tenant, template, groupBy="option", groupFieldId=field_id)

    assert list_points(values) == expected_points


async def test_bar_chart_of_averages_keeps_the_lowest_categories(tenant):
    options = [{"id": f"shelf{cost}", "label": str(cost)} for cost in range(1, 10)]
    fields = [build_field("shelf", "singleChoice", options=options), build_field("cost", "number")]
    template = await tenant.publish_template(fields)
    for cost in range(1, 10):
        await create_submission(
            tenant.field_user, template, {"shelf": f"shelf{cost}", "cost": cost}
        )
    grouping = {"chart": "bar", "groupBy": "option", "groupFieldId": "shelf"}

    values = await calculate_widget(tenant, template, metric="avg", fieldId="cost", **grouping)

    assert list_points(values)[3:] == [("6", 6), ("$other", 4.5), ("3", 3), ("2", 2), ("1", 1)]


async def test_other_averages_answers_rather_than_averages(tenant, template, submit_values):
    costs = [("a", 90), ("b", 80), ("c", 70), ("d", 60), ("e", 50), ("f", 1), ("f", 1), ("g", 10)]
    await submit_values(*({"aisle": aisle, "cost": cost} for aisle, cost in costs))
    grouping = {"chart": "pie", "groupBy": "option", "groupFieldId": "aisle"}

    values = await calculate_widget(tenant, template, metric="avg", fieldId="cost", **grouping)

    assert list_points(values)[4:] == [("E", 50), ("$other", 4)]


async def test_averages_the_scores_of_scored_submissions(tenant):
    scores = {"pass": 2, "partial": 1, "skipped": None}
    options = [{"id": key, "label": key, "score": score} for key, score in scores.items()]
    template = await tenant.publish_template(
        [build_field("result", "singleChoice", options=options)]
    )
    for option_id in scores:
        await create_submission(tenant.field_user, template, {"result": option_id})

    values = await calculate_widget(tenant, template, metric="avg", fieldId="$score")

    assert (values["value"], values["unit"]) == (75, "%")


@pytest.mark.parametrize(("period", "expected_target"), [("last7Days", 10), ("last30Days", 43)])
async def test_scales_a_weekly_target_to_the_period(tenant, template, period, expected_target):
    widget = await create_widget(tenant, template, target=10, targetDays=7)

    assert (await get_values(tenant.manager, widget, period=period))["target"] == expected_target
