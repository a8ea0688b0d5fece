import pytest

QUAYSIDE = {"name": "Quayside Market", "address": "14 Harbour Way", "lat": 51.4504, "lng": -2.5976}


async def create_place(tenant, **attributes):
    response = await tenant.manager.post("/places", json=QUAYSIDE | attributes)
    return response.raise_for_status().json()


async def list_names(tenant, **params):
    """Follow the cursor with one place a page."""
    names = []
    params["limit"] = 1
    while True:
        page = (await tenant.field_user.get("/places", params=params)).raise_for_status().json()
        names += [place["name"] for place in page["items"]]
        if page["nextCursor"] is None:
            return names
        params["cursor"] = page["nextCursor"]


async def get_revision(tenant):
    return (await tenant.field_user.get("/places/revision")).json()["revision"]


async def test_places_are_listed_by_name_without_a_position(tenant):
    for name in ["Cotham", "Ashton", "Bedminster"]:
        await create_place(tenant, name=name)

    assert await list_names(tenant) == ["Ashton", "Bedminster", "Cotham"]


async def test_places_are_listed_nearest_first_with_a_position(tenant):
    await create_place(tenant, name="1.1 km north", lat=60.01, lng=10)
    await create_place(tenant, name="830 m east", lat=60, lng=10.015)
    await create_place(tenant, name="Here", lat=60, lng=10)

    assert await list_names(tenant, lat=60, lng=10) == ["Here", "830 m east", "1.1 km north"]


async def test_distance_is_measured_across_the_antimeridian(tenant):
    await create_place(tenant, name="Savusavu", lat=-16.8, lng=179.3)
    await create_place(tenant, name="Taveuni", lat=-16.8, lng=-179.95)

    assert await list_names(tenant, lat=-16.8, lng=179.95) == ["Taveuni", "Savusavu"]


async def test_subnormal_coordinates_cause_no_underflow(tenant):
    await create_place(tenant, lat=5e-324, lng=5e-324)

    assert await list_names(tenant, lat=0, lng=0) == ["Quayside Market"]


@pytest.mark.parametrize(
    "params", [{"lat": 51}, {"lat": 91, "lng": 0}, {"lat": "nan", "lng": 0}, {"cursor": "x"}]
)
async def test_invalid_list_parameters_are_refused(tenant, params):
    response = await tenant.field_user.get("/places", params=params)

    assert response.status_code == 422


async def test_archived_place_is_listed_only_on_request(tenant):
    place = await create_place(tenant)

    await tenant.manager.post(f"/places/{place['id']}/archive")

    assert await list_names(tenant) == []
    assert await list_names(tenant, includeArchived=True) == ["Quayside Market"]


async def test_restored_place_is_listed_again(tenant):
    place = await create_place(tenant)
    await tenant.manager.post(f"/places/{place['id']}/archive")

    await tenant.manager.post(f"/places/{place['id']}/restore")

    assert await list_names(tenant) == ["Quayside Market"]


async def test_update_keeps_the_id(tenant):
    place = await create_place(tenant)

    response = await tenant.manager.put(f"/places/{place['id']}", json=QUAYSIDE | {"lat": 52})

    assert response.json() == place | {"lat": 52}


async def test_second_place_with_the_same_name_and_address_is_refused(tenant):
    await create_place(tenant)

    response = await tenant.manager.post("/places", json=QUAYSIDE | {"name": "QUAYSIDE MARKET"})

    assert (response.status_code, response.json()["code"]) == (409, "place_exists")


async def test_every_change_increases_the_list_revision(tenant):
    place = await create_place(tenant)
    revisions = [await get_revision(tenant)]

    await tenant.manager.put(f"/places/{place['id']}", json=QUAYSIDE | {"lat": 52})
    revisions.append(await get_revision(tenant))
    await tenant.manager.post(f"/places/{place['id']}/archive")
    revisions.append(await get_revision(tenant))

    assert revisions == [1, 2, 3]


async def test_field_user_cannot_create_a_place(tenant):
    response = await tenant.field_user.post("/places", json=QUAYSIDE)

    assert response.status_code == 403


async def test_place_of_another_organisation_is_neither_listed_nor_editable(tenant, other_tenant):
    place = await create_place(other_tenant)

    response = await tenant.manager.put(f"/places/{place['id']}", json=QUAYSIDE)

    assert response.status_code == 404
    assert await list_names(tenant) == []
