import pytest

from tests.builders import build_field, create_submission
from tests.reports.builders import build_options, create_layout, generate_text


@pytest.mark.parametrize("version_indexes", [(0, 1), (1, 0)])
async def test_counts_a_renamed_option_once_under_its_new_label(tenant, version_indexes):
    field = build_field("stock", "singleChoice", options=build_options(low="Low"))
    template = await tenant.publish_template([field])
    renamed_field = field | {"options": build_options(low="Short")}
    versions = [template, await tenant.publish_next_version(template, fields=[renamed_field])]
    for index in version_indexes:
        await create_submission(tenant.field_user, versions[index], {"stock": "low"})

    assert "Stock 2 answers Short 2 (100%)" in await generate_text(tenant, template, "pdf")


async def test_counts_an_answer_with_several_rare_options_once_in_all_others(tenant):
    options = build_options(**{letter: letter.upper() for letter in "abcdefg"})
    template = await tenant.publish_template(
        [build_field("faults", "multiChoice", options=options)]
    )
    for option_ids in ["abcde", "abcdefg"]:
        await create_submission(tenant.field_user, template, {"faults": list(option_ids)})

    assert "E 2 (100%) All others 1 (50%)" in await generate_text(tenant, template, "pdf")


async def test_shows_the_lowest_average_highest_and_total(tenant, template):
    for values in [{"share": 0}, {"share": 500}, {"share": 2500}, {"store": "Quayside"}]:
        await create_submission(tenant.field_user, template, values)

    assert "Share 0 1,000 2,500 3,000" in await generate_text(tenant, template, "pdf")


async def test_omits_the_statistics_of_a_personal_answer(tenant):
    template = await tenant.publish_template([build_field("age", "number", isPersonal=True)])
    await create_submission(tenant.field_user, template, {"age": 41})

    assert "Average" not in await generate_text(tenant, template, "pdf")


async def test_lists_submissions_under_the_columns_and_labels_of_the_layout(tenant, template):
    await create_submission(tenant.field_user, template)
    labels = {"$title": "Site", "$createdAt": "Visit date"}
    layout = await create_layout(tenant.manager, template, labels)

    text = await generate_text(tenant, template, "pdf", layoutId=layout["id"])

    assert "No. Site Visit date 1 Quayside Market" in text
