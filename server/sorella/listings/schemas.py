from datetime import date, datetime
from typing import Annotated

from pydantic import Field

from sorella.core import limits
from sorella.core.pagination import Page, PageQuery
from sorella.core.schemas import ApiModel, ResourceId, SingleLine
from sorella.listings.models import Category, Condition, ListingState


class ListingSearchQuery(PageQuery):
    q: Annotated[str, Field(max_length=limits.MAX_SEARCH_LENGTH), SingleLine] = ""
    category: list[Category] = Field(default=[], max_length=len(Category))
    condition: Condition | None = None
    min_price_minor: int = Field(default=0, ge=0, le=limits.MAX_PRICE_MINOR)
    max_price_minor: int = Field(default=limits.MAX_PRICE_MINOR, ge=0, le=limits.MAX_PRICE_MINOR)
    city: Annotated[str, Field(max_length=limits.MAX_CITY_LENGTH), SingleLine] = ""
    shop_id: ResourceId | None = None


class ListingCard(ApiModel):
    """What a grid shows of a listing."""

    id: str
    title: str
    category: Category
    condition: Condition
    price_minor: int
    currency: str
    size: str | None
    thumbnail_url: str | None
    state: ListingState
    shop_name: str
    is_saved: bool


class ListingCardPage(Page[ListingCard]):
    pass


class ListingShop(ApiModel):
    id: str
    name: str
    sale_count: int


class ListingResponse(ApiModel):
    """`pickupAddressId`, `proposedPriceMinor` and `takedownReason` are null unless the caller
    owns or manages the shop."""

    id: str
    shop_id: str
    title: str
    category: Category
    condition: Condition
    price_minor: int
    currency: str
    quantity: int
    size: str | None
    description: str
    photo_urls: list[str]
    thumbnail_url: str | None
    city: str
    prep_date: date | None
    state: ListingState
    created_at: datetime
    updated_at: datetime
    shop: ListingShop
    is_saved: bool
    is_owner: bool
    can_edit: bool
    pickup_address_id: str | None
    proposed_price_minor: int | None
    takedown_reason: str | None


class SavedListingCount(ApiModel):
    count: int
