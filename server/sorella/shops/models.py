import enum
from datetime import datetime

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sorella.accounts.models import User
from sorella.core import limits
from sorella.core.database import Entity, Id


class ManagedStatus(enum.StrEnum):
    NONE = "none"
    REQUESTED = "requested"
    ACTIVE = "active"


class Shop(Entity):
    __tablename__ = "shops"
    __table_args__ = (
        Index(None, "managed_status", "managed_requested_at"),
        Index(None, "managed_status", "owner_id"),
    )

    owner_id: Mapped[Id] = mapped_column(ForeignKey("users.id"), unique=True)
    name: Mapped[str] = mapped_column(String(limits.MAX_SHOP_NAME_LENGTH))
    managed_status: Mapped[ManagedStatus] = mapped_column(default=ManagedStatus.NONE)
    managed_requested_at: Mapped[datetime | None]
    payout_account_ref: Mapped[str | None] = mapped_column(String(255))
    payout_account_last_four: Mapped[str | None] = mapped_column(String(4))
    # The number of completed orders, kept here so that a listing page needs no count.
    sale_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]

    owner: Mapped[User] = relationship()

    @property
    def managed(self) -> bool:
        return self.managed_status is ManagedStatus.ACTIVE

    def is_managed_by(self, user: User) -> bool:
        """Return whether `user` is staff who may act for the owner."""
        return self.managed and user.is_staff and user.id != self.owner_id
