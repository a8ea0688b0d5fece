from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from waypost.core.database import Base
from waypost.organisations.models import Organisation
from waypost.templates.models import Template


class Widget(Base):
    """WidgetDefinition documents the columns."""

    __tablename__ = "dashboard_widgets"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), index=True)
    order: Mapped[int]
    title: Mapped[str]
    template_id: Mapped[UUID] = mapped_column(ForeignKey(Template.id))
    metric: Mapped[str]
    field_id: Mapped[str | None]
    chart: Mapped[str]
    group_by: Mapped[str | None]
    group_field_id: Mapped[str | None]
    period: Mapped[str | None]
    target: Mapped[float | None]
    target_days: Mapped[int | None]
    target_direction: Mapped[str]
