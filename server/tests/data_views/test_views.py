from datetime import UTC, datetime

import pytest

from tests.builders import build_field, create_submission
from tests.data_views.queries import list_items, post_query
from tests.tenants import create_tenant
from waypost.submissions.models import Submission

FIELDS = [build_field("location", "location")]
BRISTOL = {"lat": 51.45, "lng": -2.59}
BATH = {"lat": 51.38, "lng": -2.36}
MONTH = "2026-09-01"


async def create_visit(tenant, client, template, *, position=BRISTOL, time="2026-09-10T12:00"):
    write = await create_submission(client, template, {"location": position})
    created_at = datetime.fromisoformat(time).replace(tzinfo=UTC)
    await tenant.update_row(Submission, write["id"], created_at=created_at)
    return write["id"]


async def count_in_each_view(client, template, **filters):
    days = await list_items(client, "days", template, month=MONTH, **filters)
    clusters = await list_items(client, "clusters", template, **filters)
    return [
        len(await list_items(client, "rows", template, **filters)),
        len(await list_items(client, "rows", template, sortBy="$title", **filters)),
        (await post_query(client, "count", template, **filters)).json()["count"],
        sum(day["count"] for day in days),
        sum(cluster["count"] for cluster in clusters),
    ]


@pytest.fixture
async def template(tenant):
    """Has two visits by the field user, one of them deleted, and a later one by the manager."""
    template = await tenant.publish_template(FIELDS)
    await create_visit(tenant, tenant.field_user, template)
    deleted_id = await create_visit(tenant, tenant.field_user, template)
    await tenant.update_row(Submission, deleted_id, deleted_at=datetime.now(UTC))
    await create_visit(tenant, tenant.manager, template, position=BATH, time="2026-09-20T12:00")
    await create_visit(tenant, tenant.manager, await tenant.publish_template(FIELDS))
    return template


@pytest.mark.parametrize(
    ("filters", "expected_count"),
    [
        ({}, 3),
        ({"status": "synced"}, 2),
        ({"status": "deleted"}, 1),
        ({"from": "2026-09-20"}, 1),
        ({"to": "2026-09-10"}, 2),
        ({"bounds": {"south": 51.45, "north": 51.45, "west": -2.59, "east": -2.59}}, 2),
    ],
)
async def test_applies_a_filter_to_every_view(tenant, template, filters, expected_count):
    assert set(await count_in_each_view(tenant.manager, template, **filters)) == {expected_count}


async def test_filters_every_view_by_author(tenant, template):
    author_id = str(tenant.field_user.user_id)

    assert set(await count_in_each_view(tenant.manager, template, authorId=author_id)) == {2}


async def test_shows_only_own_undeleted_submissions_without_view_all(tenant, template):
    assert set(await count_in_each_view(tenant.field_user, template)) == {1}


@pytest.mark.parametrize("view", ["rows", "count", "days", "clusters"])
async def test_hides_the_template_of_another_organisation(other_tenant, template, view):
    response = await post_query(other_tenant.admin, view, template, month=MONTH)

    assert response.status_code == 404


async def test_lists_versions_only_to_their_organisation(tenant, other_tenant, template):
    await tenant.publish_next_version(template, name="Visit")
    path = f"/data-views/versions?templateId={template['id']}"

    versions = (await tenant.field_user.get(path)).json()["items"]

    assert [version["version"] for version in versions] == [2, 1]
    assert (await other_tenant.admin.get(path)).status_code == 404


async def test_splits_a_cluster_in_a_smaller_viewport(tenant, template):
    viewport = {"south": 51, "north": 52, "west": -3, "east": -2}

    [overview] = await list_items(tenant.manager, "clusters", template)
    clusters = await list_items(tenant.manager, "clusters", template, viewport=viewport)

    assert overview["bounds"] == {"south": 51.38, "north": 51.45, "west": -2.59, "east": -2.36}
    assert [(cluster["count"], cluster["lat"]) for cluster in clusters] == [(2, 51.45), (1, 51.38)]


async def test_clusters_a_viewport_across_the_antimeridian(tenant, template):
    for lng in (179.5, -179.5, 0):
        await create_visit(tenant, tenant.manager, template, position={"lat": -17, "lng": lng})
    viewport = {"south": -18, "north": -16, "west": 179, "east": -179}

    clusters = await list_items(tenant.manager, "clusters", template, viewport=viewport)

    assert {cluster["lng"] for cluster in clusters} == {179.5, -179.5}


async def test_omits_a_personal_location_from_the_map(tenant):
    template = await tenant.publish_template([build_field("location", "location", isPersonal=True)])
    await create_visit(tenant, tenant.field_user, template)

    assert await list_items(tenant.manager, "clusters", template) == []


async def test_counts_days_in_the_organisation_time_zone_across_a_clock_change(app):
    tenant = await create_tenant(app, time_zone="Pacific/Auckland")
    template = await tenant.publish_template(FIELDS)
    for time in ["08-31T11:59", "08-31T12:00", "09-27T10:59", "09-27T11:00", "09-30T11:00"]:
        await create_visit(tenant, tenant.field_user, template, time=f"2026-{time}")

    days = await list_items(tenant.manager, "days", template, month=MONTH)

    assert days == [{"day": f"2026-09-{day}", "count": 1} for day in ["01", "27", "28"]]
