import enum
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sorella.accounts.models import User
from sorella.core import limits
from sorella.core.database import Entity, Id
from sorella.orders.models import Order


class ClaimReason(enum.StrEnum):
    MISREPRESENTED = "misrepresented"
    DAMAGED = "damaged"
    DEFECTIVE = "defective"


class ClaimStatus(enum.StrEnum):
    OPEN = "open"
    REFUNDED = "refunded"
    REJECTED = "rejected"


class Statement(Entity):
    """One member's text and photos."""

    __abstract__ = True

    # Null after its author deletes her account.
    text: Mapped[str | None] = mapped_column(String(limits.MAX_CLAIM_TEXT_LENGTH))
    photo_ids: Mapped[list[str]]
    created_at: Mapped[datetime]


class ClaimReply(Statement):
    __tablename__ = "claim_replies"

    claim_id: Mapped[Id] = mapped_column(ForeignKey("claims.id"), unique=True)


class Claim(Statement):
    """A buyer protection claim. The order's row lock guards it, and its id keys the refund."""

    __tablename__ = "claims"
    __table_args__ = (
        Index(None, "status", "created_at"),
        Index(None, "buyer_id", "status"),
        Index(None, "seller_id", "status"),
        CheckConstraint("(status = 'open') = (decided_at IS NULL)", name="decided_at"),
    )

    order_id: Mapped[Id] = mapped_column(ForeignKey("orders.id"), unique=True)
    # Copied from the order, so that a member's claim history is one index range.
    buyer_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    seller_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[str | None] = mapped_column(String(100))
    reason: Mapped[ClaimReason]
    status: Mapped[ClaimStatus]
    reject_reason: Mapped[str | None] = mapped_column(String(limits.MAX_REASON_LENGTH))
    decided_by: Mapped[Id | None] = mapped_column(ForeignKey("users.id"))
    decided_at: Mapped[datetime | None] = mapped_column(index=True)

    order: Mapped[Order] = relationship()
    reply: Mapped[ClaimReply | None] = relationship()

    @property
    def is_open(self) -> bool:
        return self.status is ClaimStatus.OPEN

    def is_party(self, user: User) -> bool:
        return user.id in (self.buyer_id, self.seller_id)

    def close(self, status: ClaimStatus, staff_id: str | None, now: datetime) -> None:
        self.status = status
        self.decided_by = staff_id
        self.decided_at = now
