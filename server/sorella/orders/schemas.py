import enum
import re
import unicodedata
from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from sorella.core import limits
from sorella.core.pagination import Page, PageQuery
from sorella.core.schemas import ApiModel, ResourceId, SingleLine
from sorella.listings.models import Category, Condition
from sorella.orders.access import OrderRole
from sorella.orders.models import (
    CancellationReason,
    OrderAlertType,
    OrderSection,
    OrderState,
    PayoutStatus,
)
from sorella.shipping.events import CourierEventType


class OrderAction(enum.StrEnum):
    PAY = "pay"
    ACCEPT = "accept"
    DECLINE = "decline"
    CONFIRM = "confirm"
    OPEN_CLAIM = "open_claim"
    VIEW_CLAIM = "view_claim"


class OrderAlertAction(enum.StrEnum):
    RETRY = "retry"
    MARK_DELIVERED = "mark_delivered"
    CANCEL = "cancel"
    # A claim's refund is retried from the claim.
    REVIEW_CLAIM = "review_claim"


class CreateOrderRequest(ApiModel):
    listing_id: ResourceId
    quantity: int = Field(ge=1, le=limits.MAX_QUANTITY)
    delivery_address_id: ResourceId
    expected_total_minor: int | None = Field(default=None, ge=0, le=2**53)


class OrderListQuery(PageQuery):
    """`shopId` lists the sales of a shop that the caller manages, whatever `side` is."""

    side: Literal["buying", "selling"] = "buying"
    shop_id: ResourceId | None = None


PickupWindow = Annotated[str, Field(description="An ISO 8601 interval in UTC: `start/end`.")]


class OrderRefund(ApiModel):
    status: Literal["in_progress", "sent"]
    amount_minor: int
    sent_at: datetime | None


class OrderPayout(ApiModel):
    status: PayoutStatus
    amount_minor: int
    due_at: datetime
    sent_at: datetime | None


class OrderAddress(ApiModel):
    label: str
    line1: str
    city: str
    postcode: str


class OrderTimelineEntry(ApiModel):
    state: OrderState
    at: datetime


class OrderSummary(ApiModel):
    """An order as the caller sees it. `itemMinor` is the unit price."""

    id: str
    reference_code: str
    state: OrderState
    role: OrderRole
    section: OrderSection
    allowed_actions: list[OrderAction]
    listing_id: str
    title: str
    thumbnail_url: str
    shop_id: str
    shop_name: str
    buyer_id: str
    buyer_name: str
    seller_id: str
    quantity: int
    currency: str
    item_minor: int
    shipping_minor: int
    fee_minor: int
    total_minor: int
    net_minor: int
    pay_by: datetime | None
    accept_by: datetime | None
    protection_ends_at: datetime | None
    tracking_no: str | None
    pickup_window: PickupWindow | None
    is_pickup_being_arranged: bool
    delivered_at: datetime | None
    cancellation_reason: CancellationReason | None
    refund: OrderRefund | None
    payout: OrderPayout | None
    claim_id: str | None
    has_seller_replied: bool
    created_at: datetime
    updated_at: datetime


class OrderResponse(OrderSummary):
    """Only the buyer receives `deliveryAddress` and the payment fields, and only the seller
    `pickupAddress`."""

    description: str
    category: Category
    condition: Condition
    size: str | None
    photo_urls: list[str]
    delivery_address: OrderAddress | None
    pickup_address: OrderAddress | None
    payment_method_label: str | None
    payment_decline_reason: str | None
    is_payment_unconfirmed: bool
    timeline: list[OrderTimelineEntry]


class OrderPage(Page[OrderSummary]):
    pass


class PaymentMethodResponse(ApiModel):
    label: str | None
    management_url: str


class NextPayout(ApiModel):
    amount_minor: int
    due_at: datetime


class FailedPayout(ApiModel):
    """`amountMinor` is the sum of all failed payouts, and `reason` that of the latest."""

    amount_minor: int
    reason: str


class EarningsResponse(ApiModel):
    currency: str
    total_minor: int
    pending_minor: int
    next_payout: NextPayout | None
    failed_payout: FailedPayout | None
    payout_account_last_four: str | None


def normalize_bank_identifier(text: str) -> str:
    """Return `text` in upper case with ASCII digits, without the separators that people type."""
    identifier = "".join(
        str(unicodedata.decimal(character, character))
        for character in re.sub(r"[\s./\-–]", "", text).upper()
    )
    if not re.fullmatch(r"[A-Z0-9]*", identifier):
        raise ValueError("Use only letters and numbers.")
    return identifier


def validate_account_number(account_number: str) -> str:
    # 34 characters is the length of the longest IBAN.
    if not 4 <= len(account_number) <= 34:
        raise ValueError("An account number has 4 to 34 letters and numbers.")
    return account_number


BankIdentifier = Annotated[
    str, Field(max_length=50), SingleLine, AfterValidator(normalize_bank_identifier)
]


class PayoutAccountRequest(ApiModel):
    holder_name: Annotated[
        str, Field(min_length=1, max_length=limits.MAX_DISPLAY_NAME_LENGTH), SingleLine
    ]
    account_number: Annotated[BankIdentifier, AfterValidator(validate_account_number)]
    bank_code: BankIdentifier | None = None


class CourierEventRequest(ApiModel):
    order_id: ResourceId
    event: CourierEventType


class OrderAlert(ApiModel):
    """An order has at most one alert. `reason` is the payment provider's last refusal."""

    order_id: str
    type: OrderAlertType
    opened_at: datetime
    reason: str | None
    allowed_actions: list[OrderAlertAction]
    reference_code: str
    state: OrderState
    title: str
    thumbnail_url: str
    shop_name: str
    buyer_name: str
    currency: str
    total_minor: int
    net_minor: int
    tracking_no: str | None
    pickup_window: PickupWindow | None
    claim_id: str | None


class OrderAlertPage(Page[OrderAlert]):
    pass


class WaitingOrderCount(ApiModel):
    shop_id: str
    order_count: int


class WaitingOrderCounts(ApiModel):
    items: list[WaitingOrderCount]
