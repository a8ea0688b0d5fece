from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from waypost.core.database import Base
from waypost.organisations.models import Organisation


class ChangeFeed(Base):
    __tablename__ = "change_feeds"

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), primary_key=True)
    last_sequence_number: Mapped[int] = mapped_column(BigInteger)
