import enum
from datetime import datetime
from typing import TypedDict

from sqlalchemy import JSON, BigInteger, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sorella.accounts.models import User
from sorella.core import limits
from sorella.core.database import AmountMinor, Base, Entity, Id
from sorella.listings.models import Category, Condition
from sorella.shipping.events import CourierEventType
from sorella.shops.models import Shop


class OrderState(enum.StrEnum):
    PENDING_PAYMENT = "pending_payment"
    PAID = "paid"
    ACCEPTED = "accepted"
    PICKED_UP = "picked_up"
    DELIVERED = "delivered"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    REFUNDED = "refunded"
    DISPUTED = "disputed"


FINAL_STATES = (OrderState.COMPLETED, OrderState.CANCELLED, OrderState.REFUNDED)
OPEN_STATES = tuple(state for state in OrderState if state not in FINAL_STATES)


class OrderSection(enum.StrEnum):
    """A section of the order list. The list sorts by these values, descending."""

    NEEDS_YOU = "needs_you"
    IN_PROGRESS = "in_progress"
    FINISHED = "finished"


class CancellationReason(enum.StrEnum):
    PAYMENT_EXPIRED = "payment_expired"
    DECLINED = "declined"
    ACCEPTANCE_EXPIRED = "acceptance_expired"
    DELIVERY_FAILED = "delivery_failed"


class OrderAlertType(enum.StrEnum):
    BOOKING_FAILED = "booking_failed"
    NOT_COLLECTED = "not_collected"
    NOT_DELIVERED = "not_delivered"
    CHARGE_UNCONFIRMED = "charge_unconfirmed"
    REFUND_FAILED = "refund_failed"
    REFUND_UNCONFIRMED = "refund_unconfirmed"
    PAYOUT_FAILED = "payout_failed"
    PAYOUT_UNCONFIRMED = "payout_unconfirmed"


class PayoutStatus(enum.StrEnum):
    SCHEDULED = "scheduled"
    SENT = "sent"
    FAILED = "failed"


UNSENT_PAYOUT_STATUSES = (PayoutStatus.SCHEDULED, PayoutStatus.FAILED)


class AddressSnapshot(TypedDict):
    label: str
    line1: str
    city: str
    postcode: str
    phone: str


class Order(Entity):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("buyer_id", "idempotency_key"),
        Index(None, "buyer_id", "buyer_section", "created_at"),
        Index(None, "seller_id", "seller_section", "created_at"),
        Index(None, "buyer_id", "updated_at"),
        Index(None, "seller_id", "updated_at"),
        Index(None, "seller_id", "state"),
        Index(None, "listing_id", "state"),
    )

    reference_code: Mapped[str] = mapped_column(String(7), unique=True)
    idempotency_key: Mapped[str | None] = mapped_column(String(100))
    listing_id: Mapped[Id] = mapped_column(ForeignKey("listings.id"))
    shop_id: Mapped[Id] = mapped_column(ForeignKey("shops.id"))
    buyer_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    seller_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))

    # The listing as sold.
    title: Mapped[str] = mapped_column(String(limits.MAX_TITLE_LENGTH))
    description: Mapped[str] = mapped_column(String(limits.MAX_DESCRIPTION_LENGTH))
    category: Mapped[Category]
    condition: Mapped[Condition]
    size: Mapped[str | None] = mapped_column(String(limits.MAX_SIZE_LENGTH))
    photo_ids: Mapped[list[str]]

    # Not a foreign key, because the buyer can delete the address.
    delivery_address_id: Mapped[Id]
    # Each snapshot is null after its owner deletes her account.
    delivery_address: Mapped[AddressSnapshot | None] = mapped_column(JSON(none_as_null=True))
    pickup_address: Mapped[AddressSnapshot | None] = mapped_column(JSON(none_as_null=True))

    quantity: Mapped[int]
    currency: Mapped[str] = mapped_column(String(3))
    # The unit price.
    item_minor: Mapped[AmountMinor]
    shipping_minor: Mapped[AmountMinor]
    fee_minor: Mapped[AmountMinor]
    total_minor: Mapped[AmountMinor]

    state: Mapped[OrderState]
    buyer_section: Mapped[OrderSection]
    # Null until the order is paid, which hides it from the seller.
    seller_section: Mapped[OrderSection | None]
    # When the current state ends by itself: the time to pay, to accept or to report a problem.
    deadline_at: Mapped[datetime | None] = mapped_column(index=True)
    cancellation_reason: Mapped[CancellationReason | None]

    has_stock_reservation: Mapped[bool] = mapped_column(default=False)
    payment_ref: Mapped[str | None] = mapped_column(String(255))
    payment_method_label: Mapped[str | None] = mapped_column(String(255))
    # When the worker next sends the refund of a cancelled order.
    refund_due_at: Mapped[datetime | None] = mapped_column(index=True)

    tracking_no: Mapped[str | None] = mapped_column(String(255))
    pickup_starts_at: Mapped[datetime | None]
    pickup_ends_at: Mapped[datetime | None]
    # When the worker next books the pickup or, for a cancelled order, withdraws it.
    courier_call_due_at: Mapped[datetime | None] = mapped_column(index=True)

    # Set through `orders.disputes`, because this package may not import `claims`.
    claim_id: Mapped[Id | None]
    has_seller_replied: Mapped[bool] = mapped_column(default=False)

    # The staff alert is open from `alert_at`, which can be in the future, until it is cleared.
    alert_type: Mapped[OrderAlertType | None]
    alert_at: Mapped[datetime | None] = mapped_column(index=True)

    created_at: Mapped[datetime]
    # The time of the last change of state.
    updated_at: Mapped[datetime]
    paid_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
    refunded_at: Mapped[datetime | None]

    buyer: Mapped[User] = relationship(foreign_keys=[buyer_id])
    seller: Mapped[User] = relationship(foreign_keys=[seller_id])
    shop: Mapped[Shop] = relationship()
    payout: Mapped["Payout | None"] = relationship(viewonly=True)
    timeline: Mapped[list["TimelineEntry"]] = relationship(order_by="TimelineEntry.id")

    @property
    def net_minor(self) -> int:
        """What the seller receives."""
        return self.item_minor * self.quantity - self.fee_minor

    def is_past_deadline(self, now: datetime) -> bool:
        return self.deadline_at is not None and self.deadline_at <= now

    def set_alert(self, alert_type: OrderAlertType, opens_at: datetime) -> None:
        self.alert_type = alert_type
        self.alert_at = opens_at

    def clear_alert(self) -> None:
        self.alert_type = None
        self.alert_at = None


class TimelineEntry(Base):
    __tablename__ = "order_timeline_entries"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    order_id: Mapped[Id] = mapped_column(ForeignKey("orders.id"))
    state: Mapped[OrderState]
    at: Mapped[datetime]


class CourierEvent(Base):
    """The first receipt of each webhook event, whether or not it changed the order."""

    __tablename__ = "courier_events"

    order_id: Mapped[Id] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    event_type: Mapped[CourierEventType] = mapped_column(primary_key=True)
    received_at: Mapped[datetime]


class Payout(Entity):
    """The seller's net of one completed order. The order's row lock guards it."""

    __tablename__ = "payouts"
    __table_args__ = (
        Index(None, "seller_id", "status", "due_at", "amount_minor"),
        Index(None, "seller_id", "sent_at"),
    )

    order_id: Mapped[Id] = mapped_column(ForeignKey("orders.id"), unique=True)
    seller_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    amount_minor: Mapped[AmountMinor]
    status: Mapped[PayoutStatus]
    failure_reason: Mapped[str | None] = mapped_column(String(limits.MAX_REASON_LENGTH))
    due_at: Mapped[datetime]
    # Null once sent, and while it waits for a new payout account or for staff.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    sent_at: Mapped[datetime | None]
