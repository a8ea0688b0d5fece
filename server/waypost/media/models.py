from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from waypost.core.database import Base
from waypost.organisations.models import Organisation
from waypost.users.models import User


class Media(Base):
    """A file that is declared, then uploaded in parts, then claimed by its submission."""

    __tablename__ = "media"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("claimed_at IS NULL")),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    # No foreign key: media arrives before its submission.
    submission_id: Mapped[UUID]
    kind: Mapped[str]
    # The declared type, until verification replaces it with the detected one.
    content_type: Mapped[str]
    bytes: Mapped[int]
    sha256: Mapped[str]
    # Reaches `bytes` only after verification.
    received_bytes: Mapped[int] = mapped_column(server_default="0")
    part_keys: Mapped[list[str]] = mapped_column(server_default="{}")
    # True once any revision has used the media in a personal field.
    is_personal: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]
    claimed_at: Mapped[datetime | None]

    @property
    def is_complete(self) -> bool:
        return self.received_bytes == self.bytes

    @property
    def directory_key(self) -> str:
        return f"media/{self.org_id}/{self.id}"

    @property
    def content_key(self) -> str:
        return f"{self.directory_key}/content"

    @property
    def thumbnail_key(self) -> str:
        return f"{self.directory_key}/thumbnail"
