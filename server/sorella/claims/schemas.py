import enum
from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from sorella.claims.models import ClaimReason, ClaimStatus
from sorella.core import limits
from sorella.core.pagination import Page, PageQuery
from sorella.core.schemas import ApiModel, MultiLine, PhotoUrl, ReasonText, ResourceId, SingleLine
from sorella.listings.models import Condition
from sorella.orders.schemas import OrderTimelineEntry
from sorella.payments.models import AttemptStatus


class ClaimRole(enum.StrEnum):
    BUYER = "buyer"
    SELLER = "seller"
    STAFF = "staff"


class ClaimAction(enum.StrEnum):
    REPLY = "reply"
    REFUND = "refund"
    REJECT = "reject"
    MARK_DELIVERED = "mark_delivered"


class DecisionBlocker(enum.StrEnum):
    """Why a decision on an open claim is refused. Each value is the `code` of that 409."""

    CONFLICT_OF_INTEREST = "conflict_of_interest"
    REFUND_IN_PROGRESS = "refund_in_progress"
    REFUND_UNCONFIRMED = "refund_unconfirmed"
    DELIVERY_NOT_RECORDED = "delivery_not_recorded"


class ClaimRefundStatus(enum.StrEnum):
    """A summary of all refund attempts. `overdue` is `unconfirmed` for over 24 hours, and
    `not_applied` means that the provider has no record of the last attempt."""

    NONE = "none"
    IN_PROGRESS = "in_progress"
    UNCONFIRMED = "unconfirmed"
    OVERDUE = "overdue"
    REFUSED = "refused"
    NOT_APPLIED = "not_applied"
    SUCCEEDED = "succeeded"


class ClaimRequest(ApiModel):
    order_id: ResourceId
    reason: ClaimReason
    text: Annotated[
        str,
        Field(min_length=limits.MIN_CLAIM_TEXT_LENGTH, max_length=limits.MAX_CLAIM_TEXT_LENGTH),
        MultiLine,
    ]
    photo_urls: list[PhotoUrl] = Field(min_length=1, max_length=limits.MAX_CLAIM_PHOTO_COUNT)


class ClaimReplyRequest(ApiModel):
    text: Annotated[str, Field(min_length=1, max_length=limits.MAX_CLAIM_TEXT_LENGTH), MultiLine]
    photo_urls: list[PhotoUrl] = Field(default=[], max_length=limits.MAX_CLAIM_PHOTO_COUNT)


class ClaimDecisionRequest(ApiModel):
    """A rejection requires `reason`, which both members see."""

    decision: Literal["refund", "reject"]
    reason: ReasonText | None = None


class ClaimQueueQuery(PageQuery):
    """`q` is the start of an order's reference code."""

    status: Literal["open", "decided"] = "open"
    q: Annotated[str, Field(max_length=limits.MAX_SEARCH_LENGTH), SingleLine] = ""


class ClaimStatement(ApiModel):
    """`photoUrls` are signed. `text` is null after its author deletes her account."""

    text: str | None
    photo_urls: list[str]
    created_at: datetime


class ClaimOrder(ApiModel):
    """`itemMinor` is the unit price. Only the buyer receives `paymentMethodLabel`."""

    reference_code: str
    title: str
    thumbnail_url: str | None
    quantity: int
    item_minor: int
    shipping_minor: int
    total_minor: int
    fee_minor: int
    net_minor: int
    payment_method_label: str | None


class ClaimResponse(ClaimStatement):
    """A claim as the caller sees it. It holds nothing about refund attempts."""

    id: str
    order_id: str
    reason: ClaimReason
    status: ClaimStatus
    reject_reason: str | None
    decided_at: datetime | None
    reply: ClaimStatement | None
    order: ClaimOrder
    role: ClaimRole
    allowed_actions: list[ClaimAction]


class SoldListing(ApiModel):
    description: str
    condition: Condition
    size: str | None
    photo_urls: list[str]


class ClaimHistory(ApiModel):
    """A member's record on her side of the order. The claim counts leave out this claim."""

    name: str
    order_count: int
    other_claim_count: int
    refunded_claim_count: int


class ClaimRefundAttempt(ApiModel):
    id: int
    status: AttemptStatus
    reason: str | None
    staff_name: str
    created_at: datetime


class ClaimReviewResponse(ClaimResponse):
    """Staff who are the buyer or the seller receive no history, attempt or decider.

    `nextClaimId` is the oldest other open claim that the caller may decide, and is set only
    when she has nothing to decide on this one.
    """

    listing: SoldListing
    order_timeline: list[OrderTimelineEntry]
    tracking_no: str | None
    buyer_history: ClaimHistory | None
    seller_history: ClaimHistory | None
    refund_status: ClaimRefundStatus
    refund_attempts: list[ClaimRefundAttempt]
    refund_blocker: DecisionBlocker | None
    reject_blocker: DecisionBlocker | None
    decided_by: str | None
    decided_by_name: str | None
    next_claim_id: str | None


class ClaimSummary(ApiModel):
    id: str
    order_id: str
    reference_code: str
    title: str
    thumbnail_url: str | None
    total_minor: int
    reason: ClaimReason
    status: ClaimStatus
    has_reply: bool
    refund_status: ClaimRefundStatus
    created_at: datetime
    decided_at: datetime | None


class ClaimPage(Page[ClaimSummary]):
    pass
