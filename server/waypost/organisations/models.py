from datetime import date
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from waypost.core.database import Base
from waypost.organisations.colors import DEFAULT_PRIMARY_COLOR, DEFAULT_SECONDARY_COLOR
from waypost.organisations.licence import LicenceStatus
from waypost.organisations.menu import build_default_menu


class Organisation(Base):
    __tablename__ = "organisations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    time_zone: Mapped[str]
    licence_status: Mapped[str] = mapped_column(default=LicenceStatus.ACTIVE)
    licence_ends: Mapped[date]
    primary_color: Mapped[str] = mapped_column(default=DEFAULT_PRIMARY_COLOR)
    secondary_color: Mapped[str] = mapped_column(default=DEFAULT_SECONDARY_COLOR)
    menu: Mapped[list[dict[str, Any]]] = mapped_column(default=build_default_menu)
    logo_id: Mapped[UUID | None]

    @property
    def logo_url(self) -> str | None:
        """The query makes each logo's URL different, which tells a phone to download it."""
        return f"/organisation/logo/content?version={self.logo_id}" if self.logo_id else None
