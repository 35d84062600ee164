"""The one write path for listings."""

from sorella.context import Context
from sorella.listings.models import Listing, ListingSortKey, ListingState
from sorella.listings.search_index import update_search_index


def allocate_sort_key(context: Context) -> int:
    sort_key = ListingSortKey()
    context.session.add(sort_key)
    context.session.flush()
    return sort_key.value


def save_listing(context: Context, listing: Listing) -> None:
    """Flush a new or locked `listing`. Call it after every change to one.

    It moves the listing between `active` and `sold_out` to match its quantity, and keeps the
    search index in step.
    """
    if listing.state in (ListingState.ACTIVE, ListingState.SOLD_OUT):
        listing.state = ListingState.ACTIVE if listing.quantity > 0 else ListingState.SOLD_OUT
    listing.updated_at = context.get_time()
    context.session.add(listing)
    context.session.flush()
    update_search_index(context.session, listing)
