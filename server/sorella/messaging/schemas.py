import enum
from datetime import datetime
from typing import Annotated, Self

from pydantic import Field, model_validator

from sorella.core import limits
from sorella.core.pagination import Page
from sorella.core.schemas import ApiModel, MultiLine, ResourceId
from sorella.listings.models import ListingState

SequenceNumber = Annotated[int, Field(ge=0, le=2**31 - 1)]


class SendRestriction(enum.StrEnum):
    """Why the caller cannot send to a thread."""

    FORMER_MEMBER = "former_member"
    BLOCKED_BY_CALLER = "blocked_by_caller"
    UNAVAILABLE = "unavailable"


class ThreadOpenRequest(ApiModel):
    """Takes exactly one of its fields."""

    listing_id: ResourceId | None = None
    order_id: ResourceId | None = None

    @model_validator(mode="after")
    def require_one_subject(self) -> Self:
        if (self.listing_id is None) == (self.order_id is None):
            raise ValueError("Choose either a listing or an order.")
        return self


class MessageCreateRequest(ApiModel):
    body: Annotated[str, Field(min_length=1, max_length=limits.MAX_MESSAGE_LENGTH), MultiLine]


class ThreadReadRequest(ApiModel):
    sequence: SequenceNumber


class NewMessagesQuery(ApiModel):
    after_sequence: SequenceNumber


class MessageResponse(ApiModel):
    id: str
    sequence: int
    is_mine: bool
    body: str | None = Field(description="Null after the sender's account is deleted.")
    idempotency_key: str | None = Field(description="Set only on the caller's own messages.")
    sent_at: datetime


class MessagePage(Page[MessageResponse]):
    pass


class MessageList(ApiModel):
    items: list[MessageResponse]


class ThreadListing(ApiModel):
    id: str
    title: str
    price_minor: int
    thumbnail_url: str | None
    state: ListingState


class ThreadResponse(ApiModel):
    id: str
    counterpart_name: str
    listing: ThreadListing
    can_view_listing: bool
    can_buy: bool
    order_id: str | None = Field(description="The buyer's newest paid order of the listing.")
    send_restriction: SendRestriction | None
    block_id: str | None = Field(description="The caller's block of the other member.")
    message_count: int


class ThreadSummary(ApiModel):
    id: str
    counterpart_name: str
    listing: ThreadListing
    last_message: MessageResponse
    unread_count: int


class ThreadPage(Page[ThreadSummary]):
    pass
