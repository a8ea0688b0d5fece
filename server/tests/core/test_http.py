from waypost.core.body_limit import MAX_JSON_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unchanged_list_returns_304(tenant):
    etag = (await tenant.admin.get("/templates")).headers["etag"]

    response = await tenant.admin.get("/templates", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_changed_list_returns_200(tenant):
    etag = (await tenant.admin.get("/templates")).headers["etag"]
    await tenant.publish_template()

    response = await tenant.admin.get("/templates", headers={"If-None-Match": etag})

    assert response.status_code == 200


async def test_responses_are_not_cacheable(tenant):
    response = await tenant.admin.get("/templates")

    assert response.headers["cache-control"] == "no-store"


async def test_oversized_body_is_refused(tenant):
    content = b" " * (MAX_JSON_BYTES + 1)

    response = await tenant.admin.post("/templates", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_oversized_chunked_body_is_refused(tenant):
    async def generate_chunks():
        for _ in range(6):
            yield b" " * 1024 * 1024

    response = await tenant.admin.post(
        "/templates", content=generate_chunks(), headers=JSON_HEADERS
    )

    assert response.status_code == 413


async def test_invalid_body_names_the_attribute(tenant):
    response = await tenant.admin.post("/templates", json={"name": " \x00 "})

    assert response.json()["fieldErrors"] == {"name": "string_too_short"}


async def test_unknown_route_uses_the_error_shape(anonymous):
    response = await anonymous.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found", "fieldErrors": {}}
