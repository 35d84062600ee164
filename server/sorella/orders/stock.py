"""Stock: reserved while a charge is in progress, taken on payment, restored on cancellation.

Each function that takes an order expects it to be locked.
"""

from sorella.context import Context
from sorella.core import limits
from sorella.core.database import lock_row
from sorella.core.errors import ConflictError, NotFoundError
from sorella.listings.models import Listing, ListingState
from sorella.listings.persistence import save_listing
from sorella.orders.models import Order


def lock_listing(context: Context, listing_id: str) -> Listing:
    listing = lock_row(context.session, Listing, listing_id)
    if listing is None:
        raise NotFoundError
    return listing


def check_stock(available_quantity: int, quantity: int) -> None:
    if available_quantity == 0:
        raise ConflictError("out_of_stock", "Someone else got there first. This item is sold out.")
    if available_quantity < quantity:
        raise ConflictError("out_of_stock", f"Only {available_quantity} left. Choose fewer.")


def reserve_stock(context: Context, order: Order, listing: Listing) -> None:
    """Reserve stock of the locked `listing`, unless `order` already holds a reservation."""
    if order.has_stock_reservation:
        return
    check_stock(listing.quantity - listing.reserved_quantity, order.quantity)
    listing.reserved_quantity += order.quantity
    order.has_stock_reservation = True
    save_listing(context, listing)


def release_reservation(context: Context, order: Order, *, is_sold: bool = False) -> None:
    """End the reservation of `order`, if it has one. With `is_sold`, the stock goes with it."""
    if not order.has_stock_reservation:
        return
    listing = lock_listing(context, order.listing_id)
    listing.reserved_quantity -= order.quantity
    if is_sold:
        listing.quantity -= order.quantity
    order.has_stock_reservation = False
    save_listing(context, listing)


def restore_stock(context: Context, order: Order, *, should_pause: bool) -> None:
    listing = lock_listing(context, order.listing_id)
    listing.quantity = min(listing.quantity + order.quantity, limits.MAX_QUANTITY)
    if should_pause and listing.state in (ListingState.ACTIVE, ListingState.SOLD_OUT):
        listing.state = ListingState.PAUSED
    save_listing(context, listing)
