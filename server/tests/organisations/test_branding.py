import pytest

from waypost.organisations.models import Organisation


async def get_organisation(client):
    return (await client.get("/organisation")).raise_for_status().json()


async def test_change_reaches_the_session_of_another_user(tenant):
    changes = {"name": "Summit Lifts", "timeZone": "Asia/Tokyo", "primaryColor": "#0F6B57"}
    expected_organisation = await get_organisation(tenant.admin) | changes

    await tenant.admin.patch("/organisation", json=changes)

    session = (await tenant.field_user.get("/auth/session")).json()
    assert session["organisation"] == expected_organisation


async def test_change_does_not_affect_another_organisation(tenant, other_tenant):
    expected_organisation = await get_organisation(other_tenant.admin)

    await tenant.admin.patch("/organisation", json={"name": "Summit Lifts"})

    assert await get_organisation(other_tenant.admin) == expected_organisation


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PATCH", "/organisation"),
        ("GET", "/organisation/branding-options"),
        ("POST", "/organisation/logo/preview"),
    ],
)
async def test_route_needs_manage_branding(tenant, method, path):
    response = await tenant.manager.request(method, path, json={})

    assert (response.status_code, response.json()["code"]) == (403, "missing_right")


async def test_admin_cannot_change_the_licence(tenant):
    response = await tenant.admin.patch("/organisation", json={"licenceEnds": "2199-01-01"})

    assert response.json()["licenceEnds"] == "2099-01-01"


@pytest.mark.parametrize(
    ("color", "expected_color"),
    [("0f6b57", "#0F6B57"), ("#0f6B57", "#0F6B57"), ("fA0", "#FFAA00"), (" #fa0 ", "#FFAA00")],
)
async def test_color_is_normalized(tenant, color, expected_color):
    response = await tenant.admin.patch("/organisation", json={"secondaryColor": color})

    assert response.json()["secondaryColor"] == expected_color


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("name", "  "),
        ("name", "x" * 121),
        ("primaryColor", "#12345"),
        ("primaryColor", "red"),
        ("timeZone", "Mars/Olympus"),
        ("logoBase64", "abcde"),
        ("menu", []),
    ],
)
async def test_invalid_attribute_is_named(tenant, attribute, value):
    response = await tenant.admin.patch("/organisation", json={attribute: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [attribute])


async def test_menu_is_sorted_and_renumbered(tenant):
    forms, *other_items = (await get_organisation(tenant.admin))["menu"]
    forms |= {"label": "Job sheets", "icon": "wrench", "isHidden": True, "order": 50}

    response = await tenant.admin.patch("/organisation", json={"menu": [forms, *other_items]})

    assert response.json()["menu"][-1] == forms | {"order": 6}


async def test_admin_item_cannot_be_hidden(tenant):
    menu = (await get_organisation(tenant.admin))["menu"]
    menu[-1]["isHidden"] = True

    response = await tenant.admin.patch("/organisation", json={"menu": menu})

    assert response.status_code == 422


async def test_menu_cannot_repeat_an_item(tenant):
    menu = (await get_organisation(tenant.admin))["menu"]

    response = await tenant.admin.patch("/organisation", json={"menu": [menu[1], *menu[1:]]})

    assert response.status_code == 422


async def test_time_zones_have_city_country_and_offset(tenant):
    options = (await tenant.admin.get("/organisation/branding-options")).json()

    expected = {"id": "Asia/Kolkata", "city": "Kolkata", "country": "India", "offsetMinutes": 330}
    assert expected in options["timeZones"]


async def test_time_zones_start_with_the_current_one_even_if_it_is_an_alias(tenant):
    await tenant.update_row(Organisation, tenant.org_id, time_zone="US/Pacific")

    options = (await tenant.admin.get("/organisation/branding-options")).json()

    assert options["timeZones"][0]["id"] == "US/Pacific"
