from datetime import datetime

from sorella.listings.schemas import ListingShop


class PublicShopResponse(ListingShop):
    listing_count: int
    is_verified: bool
    is_owner: bool
    created_at: datetime
