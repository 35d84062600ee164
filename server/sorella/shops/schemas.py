from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import Field

from sorella.core import limits
from sorella.core.pagination import Page, PageQuery
from sorella.core.schemas import ApiModel, ReasonText, SingleLine
from sorella.listings.models import Category, ListingState
from sorella.shops.models import ManagedStatus


class RenameShopRequest(ApiModel):
    name: Annotated[
        str,
        Field(min_length=limits.MIN_SHOP_NAME_LENGTH, max_length=limits.MAX_SHOP_NAME_LENGTH),
        SingleLine,
    ]


class ListingCounts(ApiModel):
    """`removed` counts only the listings that staff took down."""

    active: int
    paused: int
    sold_out: int
    draft: int
    removed: int


class MyShopResponse(ApiModel):
    """`id` and `name` are null until the member has a shop."""

    id: str | None
    name: str | None
    managed: bool
    managed_status: ManagedStatus
    payout_account_last_four: str | None
    listing_counts: ListingCounts
    price_proposal_count: int


class PickupAddressOption(ApiModel):
    """All that managing staff receive of an address."""

    id: str
    label: str
    city: str


class ManagedShopResponse(ApiModel):
    id: str
    name: str
    listing_counts: ListingCounts
    price_proposal_count: int
    pickup_addresses: list[PickupAddressOption]


class ManagedShopQuery(PageQuery):
    managed_status: Literal["requested", "active"]


class ManagedShopSummary(ApiModel):
    id: str
    name: str
    owner_name: str
    is_own_shop: bool
    managed_status: ManagedStatus
    requested_at: datetime | None
    active_listing_count: int
    sale_count: int


class ManagedShopPage(Page[ManagedShopSummary]):
    pass


class ManagementDecision(ApiModel):
    decision: Literal["approve", "decline"]
    reason: ReasonText | None = None


class InventoryQuery(PageQuery):
    state: ListingState = ListingState.ACTIVE


class InventoryItem(ApiModel):
    id: str
    title: str
    thumbnail_url: str | None
    category: Category
    state: ListingState
    price_minor: int
    proposed_price_minor: int | None
    quantity: int
    prep_date: date | None
    has_prep_date_passed: bool
    takedown_reason: str | None


class InventoryPage(Page[InventoryItem]):
    pass
