from dev.server.demo.tenant import DemoTenant, JsonObject, post_json


def build_widget(title: str, chart: str, metric: str = "count", **attributes: object) -> JsonObject:
    return {"title": title, "chart": chart, "metric": metric} | attributes


WIDGETS_BY_TEMPLATE_NAME = {
    "Store visit": [
        build_widget("Store visits", "number", target=30, targetDays=7),
        build_widget("Average shelf share", "number", "avg", fieldId="share", target=35),
        build_widget("Visits by day", "bar", groupBy="day"),
        build_widget("Stock level", "pie", groupBy="option", groupFieldId="stock"),
        build_widget("Audit score", "line", "avg", fieldId="$score", groupBy="day", target=70),
        build_widget(
            "Orders by store",
            "bar",
            "sum",
            fieldId="orderValue",
            groupBy="option",
            groupFieldId="store",
        ),
    ],
    "Lift service": [
        build_widget("Services", "number", target=24, targetDays=7),
        build_widget(
            "Spent on parts",
            "number",
            "sum",
            fieldId="partsCost",
            period="thisMonth",
            target=20000,
            targetDirection="atMost",
        ),
        build_widget("Services by day", "bar", groupBy="day"),
        build_widget(
            "Parts fitted", "pie", "sum", fieldId="quantity", groupBy="option", groupFieldId="part"
        ),
        build_widget("Brake gap", "line", "avg", fieldId="brakeGap", groupBy="day"),
        build_widget("Services by engineer", "bar", groupBy="author", target=12, targetDays=7),
    ],
}


async def seed_dashboards(tenant: DemoTenant) -> None:
    for name, template in tenant.templates.items():
        for widget in WIDGETS_BY_TEMPLATE_NAME.get(name, []):
            await post_json(tenant.admin, "/dashboards", widget | {"templateId": template["id"]})
