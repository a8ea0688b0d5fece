from asyncio import gather

from waypost.imports.spreadsheets import MAX_ROWS

QUAYSIDE_ROW = "Quayside Market,14 Harbour Way,51.45036,-2.59764"
MILL_LANE_ROW = "Mill Lane Express,3 Mill Lane,51.45312,-2.59421"


def build_csv(*rows):
    return "\n".join(["Name,Address,Latitude,Longitude", *rows]).encode()


async def import_rows(tenant, *rows):
    return await tenant.manager.post("/places/import", content=build_csv(*rows))


async def preview_rows(tenant, *rows):
    response = await tenant.manager.post("/places/import/preview", content=build_csv(*rows))
    return response.raise_for_status().json()


async def list_places(tenant):
    response = await tenant.manager.get("/places", params={"includeArchived": True})
    return response.json()["items"]


async def test_preview_reports_each_action_and_stores_nothing(tenant):
    await import_rows(tenant, QUAYSIDE_ROW, MILL_LANE_ROW)
    expected_places = await list_places(tenant)

    preview = await preview_rows(
        tenant, QUAYSIDE_ROW, "Mill Lane Express,3 Mill Lane,51.5,-2.6", "Temple Gate,,51.4,-2.5"
    )

    assert [row["action"] for row in preview["rows"]] == ["keep", "update", "create"]
    assert await list_places(tenant) == expected_places


async def test_preview_reports_errors_by_row_and_column(tenant):
    preview = await preview_rows(
        tenant,
        QUAYSIDE_ROW,
        ",1 High Street,51.4,-2.5",
        "Temple Gate,,514,west",
        "Station Road,,51,4,-2,5",
        "Redland Corner,,0,0",
        QUAYSIDE_ROW,
        f"{'x' * 121},,51.4,-2.5",
    )

    assert [
        (error["rowNumber"], error["column"], error["code"]) for error in preview["errors"]
    ] == [
        (3, "name", "required"),
        (4, "lat", "invalid_latitude"),
        (4, "lng", "invalid_longitude"),
        (5, None, "extra_cells"),
        (6, None, "zero_position"),
        (7, "name", "duplicate_place"),
        (8, "name", "too_long"),
    ]


async def test_one_invalid_row_prevents_the_whole_import(tenant):
    response = await import_rows(tenant, QUAYSIDE_ROW, "Temple Gate,,514,-2.5")

    assert response.json()["fieldErrors"] == {"rows.3": "invalid_latitude"}
    assert await list_places(tenant) == []


async def test_second_import_of_a_file_changes_nothing(tenant):
    await import_rows(tenant, QUAYSIDE_ROW, MILL_LANE_ROW)
    expected_places = await list_places(tenant)

    response = await import_rows(tenant, QUAYSIDE_ROW, MILL_LANE_ROW)

    assert response.json()["actionCounts"] == {"create": 0, "update": 0, "keep": 2}
    assert await list_places(tenant) == expected_places


async def test_concurrent_imports_create_each_place_once(tenant):
    await gather(*[import_rows(tenant, QUAYSIDE_ROW, MILL_LANE_ROW) for _ in range(4)])

    assert len(await list_places(tenant)) == 2


async def test_corrected_address_updates_the_place(tenant):
    await import_rows(tenant, QUAYSIDE_ROW)
    [place] = await list_places(tenant)

    await import_rows(tenant, QUAYSIDE_ROW.replace("14 Harbour", "41 Harbour"))

    assert await list_places(tenant) == [place | {"address": "41 Harbour Way"}]


async def test_typographic_apostrophe_creates_no_duplicate(tenant):
    await import_rows(tenant, "St Anne's Clinic,40 Wick Road,51.446,-2.551")

    await import_rows(tenant, "St Anne’s Clinic,40 Wick Road,51.446,-2.551")

    assert [place["name"] for place in await list_places(tenant)] == ["St Anne’s Clinic"]


async def test_empty_address_keeps_the_stored_one(tenant):
    await import_rows(tenant, QUAYSIDE_ROW)

    await import_rows(tenant, QUAYSIDE_ROW.replace("14 Harbour Way", ""))

    assert [place["address"] for place in await list_places(tenant)] == ["14 Harbour Way"]


async def test_branches_with_one_name_are_separate_places(tenant):
    await import_rows(tenant, "Express,3 Mill Lane,51.4,-2.5")

    await import_rows(tenant, "Express,88 Station Road,51.5,-2.6")

    assert len(await list_places(tenant)) == 2


async def test_archived_place_stays_archived(tenant):
    await import_rows(tenant, QUAYSIDE_ROW)
    [place] = await list_places(tenant)
    await tenant.manager.post(f"/places/{place['id']}/archive")

    await import_rows(tenant, QUAYSIDE_ROW)

    assert await list_places(tenant) == [place | {"isArchived": True}]


async def test_places_of_another_organisation_are_not_matched(tenant, other_tenant):
    await import_rows(other_tenant, QUAYSIDE_ROW)

    response = await import_rows(tenant, QUAYSIDE_ROW)

    assert response.json()["actionCounts"]["create"] == 1


async def test_file_at_the_row_limit_is_imported_whole(tenant):
    rows = [f"Store {index},,51.{index},-2.{index}" for index in range(MAX_ROWS)]

    response = await import_rows(tenant, *rows)

    assert response.json()["actionCounts"]["create"] == MAX_ROWS
    assert (await tenant.manager.get("/places/revision")).json() == {"revision": MAX_ROWS}


async def test_field_user_cannot_import(tenant):
    response = await tenant.field_user.post("/places/import", content=build_csv(QUAYSIDE_ROW))

    assert response.status_code == 403
