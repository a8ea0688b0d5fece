from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from waypost.core.database import Base
from waypost.organisations.models import Organisation


class Place(Base):
    __tablename__ = "places"
    __table_args__ = (Index(None, "org_id", "name", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    name: Mapped[str]
    address: Mapped[str] = mapped_column(default="")
    lat: Mapped[float]
    lng: Mapped[float]
    is_archived: Mapped[bool] = mapped_column(default=False)
    # Incremented by every change. Rows are never deleted, so an organisation's sum only grows.
    revision: Mapped[int] = mapped_column(default=1)
