from uuid import uuid4

import pytest

from tests.builders import build_field, create_submission
from tests.dashboards.builders import build_choice, build_widget, create_widget, get_values
from waypost.dashboards import widgets


@pytest.fixture
async def template(tenant):
    return await tenant.publish_template(
        [
            build_field("store", "text"),
            build_field("share", "number"),
            build_field("age", "number", isPersonal=True),
            build_choice("stock", ["full", "low"]),
            build_choice("health", ["well", "ill"], isPersonal=True),
        ]
    )


async def list_titles(tenant):
    return [item["title"] for item in (await tenant.manager.get("/dashboards")).json()["items"]]


async def test_updates_a_widget(tenant, template):
    widget = await create_widget(tenant, template)

    await tenant.manager.put(f"/dashboards/{widget['id']}", json=widget | {"title": "Audits"})

    assert await list_titles(tenant) == ["Audits"]


async def test_deletes_a_widget(tenant, template):
    widget = await create_widget(tenant, template)

    await tenant.manager.delete(f"/dashboards/{widget['id']}")

    assert await list_titles(tenant) == []


async def test_reordering_ignores_unknown_ids_and_keeps_unlisted_widgets(tenant, template):
    first, _, third = [await create_widget(tenant, template, title=title) for title in "ABC"]

    await tenant.manager.put(
        "/dashboards/order", json={"ids": [third["id"], str(uuid4()), first["id"]]}
    )

    assert await list_titles(tenant) == ["C", "A", "B"]


async def test_lists_every_widget_with_its_values(tenant, template):
    await create_submission(tenant.field_user, template, {"share": 40})
    await create_widget(tenant, template)
    await create_widget(tenant, template, title="Share", metric="sum", fieldId="share")

    items = (await tenant.manager.get("/dashboards/values")).json()["items"]

    results = [(item["widget"]["title"], item["values"]["value"]) for item in items]
    assert results == [("Visits", 1), ("Share", 40)]


async def test_previews_a_widget_without_saving_it(tenant, template):
    await create_submission(tenant.field_user, template)

    response = await tenant.manager.post("/dashboards/preview", json=build_widget(template))

    assert response.json()["value"] == 1
    assert await list_titles(tenant) == []


async def test_a_count_by_option_accepts_its_field_as_field_id(tenant, template):
    widget = await create_widget(tenant, template, groupBy="option", fieldId="stock")

    assert (widget["fieldId"], widget["groupFieldId"]) == (None, "stock")


@pytest.mark.parametrize("path", ["/dashboards", "/dashboards/preview"])
@pytest.mark.parametrize(
    ("attributes", "expected_errors"),
    [
        ({"metric": "sum"}, {"fieldId": "required"}),
        ({"metric": "sum", "fieldId": "store"}, {"fieldId": "unusable_field"}),
        ({"metric": "sum", "fieldId": "$score"}, {"fieldId": "unusable_field"}),
        ({"metric": "avg", "fieldId": "age"}, {"fieldId": "unusable_field"}),
        ({"chart": "pie"}, {"groupBy": "required"}),
        ({"groupBy": "option"}, {"groupFieldId": "required"}),
        ({"groupBy": "option", "groupFieldId": "health"}, {"groupFieldId": "unusable_field"}),
        ({"groupBy": "day", "target": 5, "targetDays": 7}, {"targetDays": "not_applicable"}),
    ],
)
async def test_refuses_an_invalid_definition(tenant, template, path, attributes, expected_errors):
    response = await tenant.manager.post(path, json=build_widget(template, **attributes))

    assert (response.status_code, response.json()["fieldErrors"]) == (422, expected_errors)


async def test_refuses_a_widget_beyond_the_limit(tenant, template, monkeypatch):
    monkeypatch.setattr(widgets, "MAX_WIDGET_COUNT", 1)
    await create_widget(tenant, template)

    response = await tenant.manager.post("/dashboards", json=build_widget(template))

    assert response.json()["code"] == "too_many_widgets"


async def test_view_dashboards_alone_shows_the_whole_organisation(tenant, template):
    viewer = await tenant.add_user(rights=["viewDashboards"])
    await create_submission(tenant.field_user, template)

    values = await get_values(viewer, await create_widget(tenant, template))

    assert values["value"] == 1


@pytest.mark.parametrize("path", ["", "/values", "/{id}", "/{id}/values"])
async def test_reading_needs_view_dashboards(tenant, template, path):
    widget = await create_widget(tenant, template)

    response = await tenant.field_user.get(f"/dashboards{path.format(**widget)}")

    assert response.status_code == 403


@pytest.mark.parametrize("right", ["viewDashboards", "viewAll"])
@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", ""), ("POST", "/preview"), ("PUT", "/order"), ("PUT", "/{id}"), ("DELETE", "/{id}")],
)
async def test_editing_needs_both_rights(tenant, template, right, method, path):
    widget = await create_widget(tenant, template)
    user = await tenant.add_user(rights=[right])

    response = await user.request(method, f"/dashboards{path.format(**widget)}", json=widget)

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", ""),
        ("POST", "/preview"),
        ("GET", "/{id}/values"),
        ("PUT", "/{id}"),
        ("DELETE", "/{id}"),
    ],
)
async def test_another_organisation_finds_no_widget_or_template(
    tenant, other_tenant, template, method, path
):
    widget = await create_widget(tenant, template)

    url = f"/dashboards{path.format(**widget)}"
    response = await other_tenant.admin.request(method, url, json=widget)

    assert response.status_code == 404
