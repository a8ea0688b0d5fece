"""The configurable menu of Home and the drawer."""

from typing import Annotated, Any, Literal

from pydantic import AfterValidator, Field, StringConstraints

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


def normalize_menu(items: list[MenuItem]) -> list[MenuItem]:
    """Validate a whole menu, sort it and number its items from 0."""
    if sorted(item.key for item in items) != sorted(DEFAULT_ICONS):
        raise ValueError(f"menu must have each of keys={list(DEFAULT_ICONS)} exactly once")
    if any(item.key == "admin" and item.is_hidden for item in items):
        raise ValueError("the item with key='admin' cannot have isHidden=true")

    sorted_items = sorted(items, key=lambda item: item.order)
    return [item.model_copy(update={"order": index}) for index, item in enumerate(sorted_items)]


Menu = Annotated[list[MenuItem], AfterValidator(normalize_menu)]


def build_default_menu() -> list[dict[str, Any]]:
    return [
        MenuItem(key=key, label="", icon=icon, order=index).model_dump()
        for index, (key, icon) in enumerate(DEFAULT_ICONS.items())
    ]
