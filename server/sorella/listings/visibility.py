"""Who may open a listing."""

from typing import NamedTuple

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import contains_eager

from sorella.accounts.models import Block, User
from sorella.context import Context
from sorella.core.errors import NotFoundError
from sorella.listings.models import Listing, ListingState, SavedListing
from sorella.shops.models import Shop

PUBLIC_STATES = (ListingState.ACTIVE, ListingState.PAUSED, ListingState.SOLD_OUT)

# Statements that use these expressions take the caller's id as the `user_id` parameter.
USER_ID = bindparam("user_id", type_=User.id.type)
IS_SAVED = (
    exists()
    .where(SavedListing.user_id == USER_ID, SavedListing.listing_id == Listing.id)
    .correlate(Listing)
)
IS_SHOP_BLOCKED = exists().where(
    Block.blocker_id == USER_ID, Block.blocked_id == Shop.owner_id
) | exists().where(Block.blocker_id == Shop.owner_id, Block.blocked_id == USER_ID)

SELECT_LISTING = (
    select(Listing, IS_SAVED, IS_SHOP_BLOCKED)
    .join(Listing.shop)
    .options(contains_eager(Listing.shop))
    .where(Listing.id == bindparam("listing_id"))
)


class VisibleListing(NamedTuple):
    listing: Listing
    is_saved: bool


def can_view_listing(listing: Listing, user: User, *, is_blocked: bool) -> bool:
    if user.is_staff:
        return True
    if listing.shop.owner_id == user.id:
        # She can read why staff took a listing down, but not reopen one that she deleted.
        return listing.state is not ListingState.REMOVED or listing.takedown_reason is not None
    return listing.state in PUBLIC_STATES and not is_blocked


def get_visible_listing(context: Context, user: User, listing_id: str) -> VisibleListing:
    """Return the listing with its shop loaded, or raise NotFoundError."""
    parameters = {"user_id": user.id, "listing_id": listing_id}
    if row := context.session.execute(SELECT_LISTING, parameters).first():
        listing, is_saved, is_blocked = row
        if can_view_listing(listing, user, is_blocked=is_blocked):
            return VisibleListing(listing, is_saved)
    raise NotFoundError("This listing is no longer available.")
