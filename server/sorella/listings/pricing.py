"""Prices, and the owner's approval of those that managing staff propose."""

from sorella.accounts.models import User
from sorella.context import Context
from sorella.core.errors import ConflictError
from sorella.listings.availability import activate_listing
from sorella.listings.models import Listing, ListingState
from sorella.listings.permissions import lock_own_listing
from sorella.listings.persistence import allocate_sort_key, save_listing
from sorella.mail.outbox import queue_mail
from sorella.shops.counts import count_price_proposals


class PriceProposalChangedError(ConflictError):
    def __init__(self) -> None:
        super().__init__("price_changed", "This price has just changed. Take another look.")


def propose_price(context: Context, listing: Listing, price_minor: int) -> None:
    """Record a staff price. The owner gets one email however many prices are waiting."""
    if count_price_proposals(context.session, listing.shop.owner_id) == 0:
        queue_mail(
            context,
            listing.shop.owner_id,
            "A price is waiting for you",
            f"Our team suggested a price for “{listing.title}”. Confirm or decline it in My shop.",
        )
    listing.proposed_price_minor = price_minor


def change_price(context: Context, actor: User, listing: Listing, price_minor: int) -> None:
    """Apply the owner's price, or propose a staff price. The current price ends a proposal."""
    is_draft = listing.state is ListingState.DRAFT
    if actor.id == listing.shop.owner_id or (price_minor == listing.price_minor and not is_draft):
        listing.price_minor = price_minor
        listing.proposed_price_minor = None
        return
    propose_price(context, listing, price_minor)
    if is_draft:
        listing.price_minor = price_minor


def confirm_price(context: Context, owner: User, listing_id: str, price_minor: int) -> Listing:
    """Apply the proposed price and publish a draft. Repeating the call changes nothing."""
    listing = lock_own_listing(context, owner, listing_id)
    if price_minor != (listing.proposed_price_minor or listing.price_minor):
        raise PriceProposalChangedError
    listing.price_minor = price_minor
    listing.proposed_price_minor = None
    if listing.state is ListingState.DRAFT:
        listing.sort_key = allocate_sort_key(context)
        activate_listing(context, owner, listing)
    else:
        save_listing(context, listing)
    return listing


def decline_price(context: Context, owner: User, listing_id: str, price_minor: int) -> Listing:
    """Drop the proposed price. A draft stays a draft."""
    listing = lock_own_listing(context, owner, listing_id)
    if listing.proposed_price_minor not in (None, price_minor):
        raise PriceProposalChangedError
    listing.proposed_price_minor = None
    save_listing(context, listing)
    return listing
