import enum
from datetime import datetime
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from sorella.accounts.models import VerificationStatus
from sorella.core import limits
from sorella.core.pagination import Page
from sorella.core.schemas import ApiModel, MultiLine, ReasonText, ResourceId
from sorella.listings.models import Condition, ListingState
from sorella.moderation.models import ReportReason, ReportStatus


class SubjectRequest(ApiModel):
    """Identifies a member by her listing or by a thread with her. Takes exactly one field."""

    listing_id: ResourceId | None = None
    thread_id: ResourceId | None = None

    @model_validator(mode="after")
    def require_one_subject(self) -> Self:
        if (self.listing_id is None) == (self.thread_id is None):
            raise ValueError("Choose either a listing or a conversation.")
        return self


class BlockResponse(ApiModel):
    id: str
    name: str
    created_at: datetime


class BlockPage(Page[BlockResponse]):
    pass


class ReportCreateRequest(SubjectRequest):
    reason: ReportReason
    details: Annotated[str, Field(max_length=limits.MAX_REASON_LENGTH), MultiLine] = ""


class ReportReceipt(ApiModel):
    id: str
    created_at: datetime


class ReportDecision(enum.StrEnum):
    DISMISS = "dismiss"
    TAKE_DOWN = "take_down"
    REVOKE = "revoke"


class ReportDecisionRequest(ApiModel):
    decision: ReportDecision
    reason: ReasonText | None = Field(default=None, description="Required unless dismissing.")


class TakedownRequest(ApiModel):
    reason: ReasonText


class StaffListing(ApiModel):
    id: str
    title: str
    description: str
    condition: Condition
    size: str | None
    price_minor: int
    photo_urls: list[str]
    thumbnail_url: str | None
    shop_name: str
    city: str
    state: ListingState


class ReportSummary(ApiModel):
    id: str
    subject_type: Literal["listing", "conversation"]
    reason: ReportReason
    status: ReportStatus
    listing: StaffListing
    reported_name: str
    created_at: datetime


class ReportPage(Page[ReportSummary]):
    pass


class ReportResponse(ReportSummary):
    details: str
    reporter_name: str | None
    reported_side: Literal["buyer", "seller"]
    reported_verification: VerificationStatus
    other_report_count: int = Field(description="Other reports about the same member.")
    upheld_report_count: int = Field(description="Those of them that led to a sanction.")
    has_conflict_of_interest: bool
    allowed_actions: list[ReportDecision]


class TranscriptMessage(ApiModel):
    id: str
    side: Literal["buyer", "seller"]
    sender_name: str
    body: str | None
    sent_at: datetime


class TranscriptPage(Page[TranscriptMessage]):
    message_count: int


class StaffQueueCounts(ApiModel):
    verifications: int
    claims: int
    managed_shops: int
    reports: int
    order_alerts: int
