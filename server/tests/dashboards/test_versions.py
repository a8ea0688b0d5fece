from tests.builders import build_field, create_submission
from tests.dashboards.builders import (
    build_choice,
    calculate_widget,
    create_widget,
    get_values,
    list_points,
)

COST = build_field("cost", "number")
PERSONAL_COST = build_field("cost", "number", isPersonal=True)
SUM_OF_COST = {"metric": "sum", "fieldId": "cost"}
COUNT_BY_STOCK = {"groupBy": "option", "groupFieldId": "stock"}


async def submit_to_two_versions(tenant, *, first, second):
    """`first` and `second` each hold a version's fields and the values of its one submission."""
    (first_fields, first_values), (second_fields, second_values) = first, second
    template = await tenant.publish_template(first_fields)
    await create_submission(tenant.field_user, template, first_values)

    template = await tenant.publish_next_version(template, fields=second_fields)
    await create_submission(tenant.field_user, template, second_values)
    return template


async def test_a_renamed_option_is_one_category_with_its_latest_label(tenant):
    renamed = build_field("stock", "singleChoice", options=[{"id": "low", "label": "Running out"}])
    template = await submit_to_two_versions(
        tenant,
        first=([build_choice("stock", ["low"])], {"stock": "low"}),
        second=([renamed], {"stock": "low"}),
    )

    values = await calculate_widget(tenant, template, **COUNT_BY_STOCK)

    assert list_points(values) == [("Running out", 2)]


async def test_a_removed_option_is_listed_only_with_answers(tenant):
    template = await submit_to_two_versions(
        tenant,
        first=([build_choice("stock", ["low", "empty"])], {"stock": "low"}),
        second=([build_choice("stock", ["full"])], {"stock": "full"}),
    )

    values = await calculate_widget(tenant, template, **COUNT_BY_STOCK)

    assert list_points(values) == [("Full", 1), ("Low", 1)]


async def test_sums_a_field_that_the_latest_version_lacks(tenant):
    template = await submit_to_two_versions(
        tenant, first=([COST], {"cost": 5}), second=([build_field("store", "text")], {})
    )

    assert (await calculate_widget(tenant, template, **SUM_OF_COST))["value"] == 5


async def test_skips_the_answers_that_were_given_as_personal(tenant):
    template = await submit_to_two_versions(
        tenant, first=([PERSONAL_COST], {"cost": 5}), second=([COST], {"cost": 2})
    )

    assert (await calculate_widget(tenant, template, **SUM_OF_COST))["value"] == 2


async def test_a_widget_is_unavailable_once_its_field_is_personal(tenant):
    template = await tenant.publish_template([COST])
    await create_submission(tenant.field_user, template, {"cost": 5})
    widget = await create_widget(tenant, template, **SUM_OF_COST)

    await tenant.publish_next_version(template, fields=[PERSONAL_COST])

    values = await get_values(tenant.admin, widget)
    assert (values["isAvailable"], values["value"]) == (False, None)
