"""Requests to the data view routes."""


async def post_query(client, view, template, **attributes):
    return await client.post(
        f"/data-views/{view}", json={"templateId": template["id"]} | attributes
    )


async def list_items(client, view, template, **attributes):
    response = await post_query(client, view, template, **attributes)
    return response.raise_for_status().json()["items"]


async def list_row_ids(client, template, **attributes):
    """Read pages of one row, so that every ordering also exercises its cursor."""
    ids, cursor = [], None
    while True:
        response = await post_query(client, "rows", template, limit=1, cursor=cursor, **attributes)
        page = response.raise_for_status().json()
        ids += [item["id"] for item in page["items"]]
        if not (cursor := page["nextCursor"]):
            return ids
