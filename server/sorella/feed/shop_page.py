"""A shop as other members see it."""

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import contains_eager

from sorella.accounts.models import User
from sorella.context import Context
from sorella.core.errors import NotFoundError
from sorella.feed.schemas import PublicShopResponse
from sorella.listings.models import Listing, ListingState
from sorella.listings.visibility import IS_SHOP_BLOCKED
from sorella.shops.models import Shop

ACTIVE_LISTING_COUNT = (
    select(func.count())
    .where(Listing.shop_id == Shop.id, Listing.state == ListingState.ACTIVE)
    .scalar_subquery()
)
SELECT_SHOP = (
    select(Shop, ACTIVE_LISTING_COUNT, IS_SHOP_BLOCKED)
    .join(Shop.owner)
    .options(contains_eager(Shop.owner))
    .where(Shop.id == bindparam("shop_id"), User.deleted_at.is_(None))
)


def fetch_public_shop(context: Context, user: User, shop_id: str) -> PublicShopResponse:
    row = context.session.execute(SELECT_SHOP, {"user_id": user.id, "shop_id": shop_id}).first()
    shop, listing_count, is_blocked = row or (None, 0, False)
    if shop is None or (is_blocked and not user.is_staff):
        raise NotFoundError("This shop is no longer available.")
    return PublicShopResponse(
        id=shop.id,
        name=shop.name,
        sale_count=shop.sale_count,
        listing_count=listing_count,
        is_verified=shop.owner.is_approved,
        is_owner=shop.owner_id == user.id,
        created_at=shop.created_at,
    )
