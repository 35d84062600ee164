"""Who may change a listing."""

from sorella.accounts.models import User
from sorella.audit.entries import MANAGED_SHOP_ACTION_PREFIX, record_audit_entry
from sorella.context import Context
from sorella.core.database import lock_entity
from sorella.core.errors import ConflictError, NotFoundError
from sorella.listings.models import Listing, ListingState
from sorella.shops.ownership import lock_accessible_shop


def lock_editable_listing(context: Context, actor: User, listing_id: str) -> Listing:
    """Lock the owner and then the listing, if `actor` owns or manages its shop."""
    listing = context.session.get(Listing, listing_id)
    if listing is None:
        raise NotFoundError
    lock_accessible_shop(context, actor, listing.shop_id)
    lock_entity(context.session, listing)
    if listing.state is ListingState.REMOVED:
        raise ConflictError("listing_removed", "This listing has been removed.")
    return listing


def lock_own_listing(context: Context, owner: User, listing_id: str) -> Listing:
    """Lock a listing for an action that managing staff may not take."""
    listing = lock_editable_listing(context, owner, listing_id)
    if listing.shop.owner_id != owner.id:
        raise NotFoundError
    return listing


def record_staff_action(context: Context, actor: User, listing: Listing, verb: str) -> None:
    """Write an audit entry unless `actor` is the owner."""
    if actor.id != listing.shop.owner_id:
        record_audit_entry(context, actor.id, f"{MANAGED_SHOP_ACTION_PREFIX}{verb}", listing.id)
