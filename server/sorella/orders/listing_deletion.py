"""Deletes a listing, which depends on its orders."""

from sqlalchemy import select

from sorella.accounts.models import User
from sorella.context import Context
from sorella.core.database import lock_entity
from sorella.core.errors import ConflictError, NotFoundError
from sorella.listings.models import Listing, ListingState
from sorella.listings.persistence import save_listing
from sorella.media.photos import set_photo_references
from sorella.orders.models import OPEN_STATES, Order, OrderState


def delete_listing(context: Context, seller: User, listing_id: str) -> None:
    """Remove the seller's own listing. Its orders keep their snapshots and photos."""
    session = context.session
    listing = session.get(Listing, listing_id)
    if listing is None or listing.shop.owner_id != seller.id:
        raise NotFoundError
    lock_entity(session, seller)
    lock_entity(session, listing)
    open_states = set(
        session.scalars(
            select(Order.state).where(Order.listing_id == listing.id, Order.state.in_(OPEN_STATES))
        )
    )
    if open_states == {OrderState.PENDING_PAYMENT}:
        raise ConflictError(
            "listing_has_open_orders",
            "Someone is checking out with this item. Pause it now, and delete it in 30 minutes.",
        )
    if open_states:
        raise ConflictError(
            "listing_has_open_orders",
            "This listing has an open order, so it can’t be deleted yet. You can pause it.",
        )
    listing.state = ListingState.REMOVED
    listing.pickup_address_id = None
    save_listing(context, listing)
    set_photo_references(context, listing.id, [])
