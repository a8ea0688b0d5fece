from datetime import date
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from waypost.core.database import Base
from waypost.organisations.licence import LicenceStatus
from waypost.organisations.menu import build_default_menu


class Organisation(Base):
    __tablename__ = "organisations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    time_zone: Mapped[str]
    licence_status: Mapped[str] = mapped_column(default=LicenceStatus.ACTIVE)
    licence_ends: Mapped[date]
    primary_color: Mapped[str] = mapped_column(default="#0B5CAD")
    secondary_color: Mapped[str] = mapped_column(default="#F2A516")
    menu: Mapped[list[dict[str, Any]]] = mapped_column(default=build_default_menu)
