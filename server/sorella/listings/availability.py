"""Pausing, resuming and restocking."""

from sorella.accounts.models import User
from sorella.context import Context
from sorella.core.errors import ConflictError, InvalidFieldsError
from sorella.listings.food import require_current_prep_date, set_prep_date
from sorella.listings.models import Listing, ListingState
from sorella.listings.permissions import (
    lock_editable_listing,
    lock_own_listing,
    record_staff_action,
)
from sorella.listings.persistence import save_listing
from sorella.listings.selling_schemas import RestockRequest
from sorella.shops.ownership import require_approved_owner


def set_quantity(listing: Listing, quantity: int, expected_quantity: int | None) -> None:
    """Set the stock, unless it has changed since the caller read `expected_quantity`."""
    if expected_quantity is None:
        raise InvalidFieldsError({"expectedQuantity": "This is required to change the quantity."})
    if expected_quantity != listing.quantity:
        raise ConflictError(
            "quantity_changed",
            f"The stock has just changed to {listing.quantity}. Check the quantity and try again.",
        )
    if quantity < listing.reserved_quantity:
        raise ConflictError(
            "quantity_reserved",
            f"Buyers are paying for {listing.reserved_quantity} right now, "
            "so the quantity can’t go below that.",
        )
    listing.quantity = quantity


def require_published(listing: Listing) -> None:
    if listing.state is ListingState.DRAFT:
        raise ConflictError(
            "price_not_confirmed", "This listing is a draft until its price is confirmed."
        )


def activate_listing(context: Context, owner: User, listing: Listing) -> None:
    require_approved_owner(listing.shop, owner)
    require_current_prep_date(context, listing)
    listing.state = ListingState.ACTIVE
    save_listing(context, listing)


def pause_listing(context: Context, actor: User, listing_id: str) -> Listing:
    listing = lock_editable_listing(context, actor, listing_id)
    require_published(listing)
    listing.state = ListingState.PAUSED
    save_listing(context, listing)
    record_staff_action(context, actor, listing, "pause_listing")
    return listing


def resume_listing(context: Context, owner: User, listing_id: str) -> Listing:
    listing = lock_own_listing(context, owner, listing_id)
    require_published(listing)
    activate_listing(context, owner, listing)
    return listing


def restock_listing(
    context: Context, owner: User, listing_id: str, body: RestockRequest
) -> Listing:
    """Set the stock and, for food, a new date, and put the listing on sale."""
    listing = lock_own_listing(context, owner, listing_id)
    require_published(listing)
    set_quantity(listing, body.quantity, body.expected_quantity)
    if body.prep_date:
        set_prep_date(context, listing, body.prep_date, body.utc_offset_minutes)
    activate_listing(context, owner, listing)
    return listing
