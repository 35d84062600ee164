import enum
from datetime import datetime

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sorella.accounts.models import User
from sorella.core import limits
from sorella.core.database import Entity, Id
from sorella.listings.models import Listing
from sorella.messaging.models import Thread


class ReportReason(enum.StrEnum):
    PROHIBITED = "prohibited"
    COUNTERFEIT = "counterfeit"
    SCAM = "scam"
    HARASSMENT = "harassment"
    INAPPROPRIATE = "inappropriate"
    OTHER = "other"


class ReportStatus(enum.StrEnum):
    OPEN = "open"
    DISMISSED = "dismissed"
    TAKEN_DOWN = "taken_down"
    REVOKED = "revoked"


class Report(Entity):
    __tablename__ = "reports"
    __table_args__ = (Index(None, "status", "created_at"), Index(None, "listing_id", "status"))

    reporter_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    reported_user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    listing_id: Mapped[Id] = mapped_column(ForeignKey("listings.id"))
    # Null when the listing is reported rather than a conversation about it.
    thread_id: Mapped[Id | None] = mapped_column(ForeignKey("threads.id"))
    reason: Mapped[ReportReason]
    details: Mapped[str] = mapped_column(String(limits.MAX_REASON_LENGTH))
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    decided_by: Mapped[Id | None] = mapped_column(ForeignKey("users.id"))
    decided_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    reporter: Mapped[User] = relationship(foreign_keys=reporter_id)
    reported_user: Mapped[User] = relationship(foreign_keys=reported_user_id)
    listing: Mapped[Listing] = relationship()
    thread: Mapped[Thread | None] = relationship()

    @property
    def is_about_seller(self) -> bool:
        return self.reported_user_id == self.listing.shop.owner_id
