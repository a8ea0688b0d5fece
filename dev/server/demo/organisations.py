"""The fictional organisations and test logins."""

from dataclasses import dataclass, field
from typing import NamedTuple


class DemoUser(NamedTuple):
    display_name: str
    email: str
    group_name: str


@dataclass(frozen=True)
class DemoOrganisation:
    """The first user is the admin. `menu_changes` maps a menu key to changed attributes."""

    key: str
    name: str
    description: str
    users: list[DemoUser]
    primary_color: str = "#0B5CAD"
    secondary_color: str = "#F2A516"
    menu_changes: dict[str, dict[str, str]] = field(default_factory=dict)
    licence_days: int = 365


DEMO_ORGANISATIONS = [
    DemoOrganisation(
        key="retail",
        name="Harbour Retail",
        description="Store visits and price checks",
        users=[
            DemoUser("Priya Nair", "priya@harbour.example.com", "Admins"),
            DemoUser("Tom Becker", "tom@harbour.example.com", "Managers"),
            DemoUser("Ana Silva", "ana@harbour.example.com", "Field users"),
            DemoUser("Łukasz Wójcik", "lukasz@harbour.example.com", "Field users"),
        ],
    ),
    DemoOrganisation(
        key="lifts",
        name="Summit Lifts",
        description="Lift maintenance",
        primary_color="#0F6B57",
        secondary_color="#F08A4B",
        menu_changes={
            "forms": {"label": "Job sheets"},
            "tasks": {"label": "Jobs", "icon": "wrench-outline"},
            "calendar": {"label": "Rota"},
        },
        users=[
            DemoUser("Helen Marsh", "helen@summit.example.com", "Admins"),
            DemoUser("Omar Haddad", "omar@summit.example.com", "Managers"),
            DemoUser("Kofi Mensah", "kofi@summit.example.com", "Field users"),
            DemoUser("Inês Duarte", "ines@summit.example.com", "Field users"),
        ],
    ),
    DemoOrganisation(
        key="empty",
        name="Northgate Audits",
        description="New and empty",
        users=[DemoUser("Maya Cohen", "maya@northgate.example.com", "Admins")],
    ),
    DemoOrganisation(
        key="expired",
        name="Redline Couriers",
        description="Expired licence",
        licence_days=-30,
        users=[DemoUser("Jon Reid", "jon@redline.example.com", "Admins")],
    ),
]
