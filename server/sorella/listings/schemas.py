from datetime import date, datetime

from sorella.core.pagination import Page
from sorella.core.schemas import ApiModel
from sorella.listings.models import Category, Condition, ListingState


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
