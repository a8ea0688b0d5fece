from tests.builders import build_field


def build_widget(template, **attributes):
    defaults = {"title": "Visits", "templateId": template["id"], "metric": "count"}
    return defaults | {"chart": "bar" if "groupBy" in attributes else "number"} | attributes


def build_choice(field_id, option_ids, field_type="singleChoice", **attributes):
    options = [{"id": option_id, "label": option_id.title()} for option_id in option_ids]
    return build_field(field_id, field_type, options=options, **attributes)


def build_rows(*row_values):
    return [{"rowId": f"row{index}", "values": values} for index, values in enumerate(row_values)]


async def create_widget(tenant, template, **attributes):
    response = await tenant.manager.post("/dashboards", json=build_widget(template, **attributes))
    assert response.status_code == 201, response.text
    return response.json()


async def get_values(user, widget, **params):
    response = await user.get(f"/dashboards/{widget['id']}/values", params=params)
    return response.raise_for_status().json()


async def calculate_widget(tenant, template, **attributes):
    return await get_values(tenant.manager, await create_widget(tenant, template, **attributes))


def list_points(values):
    return [(point["label"] or point["key"], point["value"]) for point in values["points"]]
