from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waypost.core.clock import get_now
from waypost.core.database import Base
from waypost.organisations.models import Organisation


def build_photo_url(*, user_id: UUID, photo_id: UUID | None) -> str | None:
    return f"/users/{user_id}/photos/{photo_id}" if photo_id else None


class Group(Base):
    __tablename__ = "groups"
    __table_args__ = (UniqueConstraint("org_id", "name"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    name: Mapped[str]
    rights: Mapped[list[str]]
    # A new user for whom no groups are given joins the default groups.
    is_default: Mapped[bool] = mapped_column(default=False)


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), index=True)
    # Unique across organisations, because sign-in identifies the user by address alone.
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    phone: Mapped[str] = mapped_column(default="")
    # Changes with each upload, so that phones can cache a photo by its URL.
    photo_id: Mapped[UUID | None]
    last_signed_in_at: Mapped[datetime | None]
    # Set while an invitation e-mail is unsent.
    invitation_due_at: Mapped[datetime | None] = mapped_column(index=True)
    # The identity of an ApiKey. It is never active, so it cannot sign in or be assigned a task.
    is_service_account: Mapped[bool] = mapped_column(default=False)

    groups: Mapped[list[Group]] = relationship(
        secondary="group_memberships", lazy="selectin", order_by=Group.name
    )

    @property
    def group_ids(self) -> list[UUID]:
        return [group.id for group in self.groups]

    @property
    def photo_url(self) -> str | None:
        return build_photo_url(user_id=self.id, photo_id=self.photo_id)

    @property
    def rights(self) -> list[str]:
        return sorted({right for group in self.groups for right in group.rights})


class GroupMembership(Base):
    __tablename__ = "group_memberships"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    group_id: Mapped[UUID] = mapped_column(
        ForeignKey(Group.id, ondelete="CASCADE"), primary_key=True, index=True
    )


class ApiKey(Base):
    """Acts as the service account with the same id, so it owns nothing that its creator owns."""

    __tablename__ = "api_keys"

    id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), index=True)
    created_by: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    label: Mapped[str]
    key_hash: Mapped[str] = mapped_column(unique=True)
    last_characters: Mapped[str]
    rights: Mapped[list[str]]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    last_used_at: Mapped[datetime | None]
    revoked: Mapped[bool] = mapped_column(default=False)
