import pytest

from tests.builders import build_field, create_submission
from tests.dashboards.builders import build_choice, build_rows, calculate_widget, list_points


@pytest.fixture
async def template(tenant):
    template = await tenant.publish_template(
        [
            build_choice("building", ["tower", "clinic"]),
            build_field("hours", "number"),
            build_field("parts", "section", isRepeating=True),
            build_choice("part", ["roller", "belt"]),
            build_field("quantity", "number"),
            build_field("checks", "section", isRepeating=True),
            build_choice("faults", ["noise", "wear"], "multiChoice"),
        ]
    )
    values = {
        "building": "tower",
        "hours": 3,
        "parts": build_rows(
            {"part": "roller", "quantity": 2},
            {"part": "roller", "quantity": 4},
            {"part": "belt", "quantity": 9},
        ),
        "checks": build_rows({"faults": ["noise", "wear"]}, {"faults": ["noise"]}),
    }
    await create_submission(tenant.field_user, template, values)
    await create_submission(tenant.field_user, template, {"building": "clinic", "hours": 1})
    return template


async def test_averages_over_entries(tenant, template):
    values = await calculate_widget(tenant, template, metric="avg", fieldId="quantity")

    assert values["value"] == 5


@pytest.mark.parametrize(
    ("field_id", "expected_points"),
    [("part", [("Roller", 2), ("Belt", 1)]), ("faults", [("Noise", 2), ("Wear", 1)])],
)
async def test_counts_entries_by_a_repeated_option(tenant, template, field_id, expected_points):
    values = await calculate_widget(tenant, template, groupBy="option", groupFieldId=field_id)

    assert list_points(values) == expected_points


@pytest.mark.parametrize(
    ("field_id", "group_field_id", "expected_points"),
    [
        pytest.param("quantity", "part", [("Roller", 6), ("Belt", 9)], id="same entry"),
        pytest.param("quantity", "building", [("Tower", 15), ("Clinic", 0)], id="option outside"),
        pytest.param("hours", "part", [("Roller", 3), ("Belt", 3)], id="number outside"),
        pytest.param("quantity", "faults", [("Noise", 15), ("Wear", 15)], id="two repeats"),
    ],
)
async def test_sums_each_number_once_per_option(
    tenant, template, field_id, group_field_id, expected_points
):
    grouping = {"groupBy": "option", "groupFieldId": group_field_id}

    values = await calculate_widget(tenant, template, metric="sum", fieldId=field_id, **grouping)

    assert list_points(values) == expected_points
