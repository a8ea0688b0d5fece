"""The configurable menu of Home and the drawer."""

from typing import Annotated, Any, Literal

from pydantic import Field, StringConstraints

from waypost.core.schemas import ApiModel, Sanitized

MenuKey = Literal["forms", "tasks", "calendar", "search", "dashboards", "reports", "admin"]

DEFAULT_ICONS: dict[MenuKey, str] = {
    "forms": "clipboard-text-outline",
    "tasks": "checkbox-marked-circle-outline",
    "calendar": "calendar-month-outline",
    "search": "magnify",
    "dashboards": "chart-box-outline",
    "reports": "file-chart-outline",
    "admin": "cog-outline",
}


class MenuItem(ApiModel):
    key: MenuKey
    label: Annotated[str, StringConstraints(max_length=30), Sanitized] = Field(
        description="An empty label selects the app's own translated name for the item."
    )
    icon: str = Field(pattern=r"^[a-z0-9-]{1,60}$")
    order: int = Field(ge=0, le=100)
    is_hidden: bool = False


def build_default_menu() -> list[dict[str, Any]]:
    return [
        MenuItem(key=key, label="", icon=icon, order=index).model_dump()
        for index, (key, icon) in enumerate(DEFAULT_ICONS.items())
    ]
