import enum
from datetime import datetime, timedelta

from sqlalchemy import BigInteger, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from sorella.core import limits
from sorella.core.database import AmountMinor, Base, Id

# An attempt that is still pending after this long belongs to a process that has died.
PENDING_TIMEOUT = timedelta(seconds=60)


class OperationType(enum.StrEnum):
    CHARGE = "charge"
    CANCELLATION_REFUND = "cancellation_refund"
    CLAIM_REFUND = "claim_refund"
    PAYOUT = "payout"


class AttemptStatus(enum.StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    # Money may have moved.
    UNKNOWN = "unknown"


class PaymentAttempt(Base):
    """One call to the gateway, committed before the call is made."""

    __tablename__ = "payment_attempts"
    __table_args__ = (Index(None, "operation_type", "reconcile_at"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    operation_type: Mapped[OperationType]
    idempotency_key: Mapped[str] = mapped_column(String(64), index=True)
    # The row that the caller locks, which is shared by operations that exclude each other.
    subject_id: Mapped[Id] = mapped_column(index=True)
    amount_minor: Mapped[AmountMinor]
    status: Mapped[AttemptStatus]
    # The provider's reason. Null unless it refused the request.
    reason: Mapped[str | None] = mapped_column(String(limits.MAX_REASON_LENGTH))
    reference: Mapped[str | None] = mapped_column(String(255))
    # Null for the worker.
    actor_id: Mapped[Id | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    settled_at: Mapped[datetime | None]
    # The time of the next lookup. Null once the attempt is settled.
    reconcile_at: Mapped[datetime | None]

    @property
    def is_settled(self) -> bool:
        return self.status in (AttemptStatus.SUCCEEDED, AttemptStatus.FAILED)

    def get_status(self, now: datetime) -> AttemptStatus:
        """Return `status`, with a pending attempt older than PENDING_TIMEOUT as unknown."""
        if self.status is AttemptStatus.PENDING and now - self.created_at > PENDING_TIMEOUT:
            return AttemptStatus.UNKNOWN
        return self.status

    def settle(self, status: AttemptStatus, now: datetime) -> None:
        self.status = status
        self.settled_at = now
        self.reconcile_at = None
