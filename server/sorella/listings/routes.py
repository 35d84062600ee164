from flask import Blueprint

from sorella.core.pagination import PageQuery
from sorella.endpoints import Access, define_endpoint, get_context, get_user
from sorella.listings.saved import (
    add_saved_listing,
    count_saved_listings,
    fetch_saved_listings,
    remove_saved_listing,
)
from sorella.listings.schemas import (
    ListingCardPage,
    ListingResponse,
    ListingSearchQuery,
    SavedListingCount,
)
from sorella.listings.search import search_listings
from sorella.listings.serialization import build_listing_response
from sorella.listings.visibility import get_visible_listing

blueprint = Blueprint("listings", __name__)


@blueprint.get("/listings")
@define_endpoint(Access.SIGNED_IN)
def list_listings(query: ListingSearchQuery) -> ListingCardPage:
    """Browse or search active listings, newest first. A short page can still have a cursor."""
    return search_listings(get_context(), get_user(), query)


@blueprint.get("/listings/<listing_id>")
@define_endpoint(Access.SIGNED_IN)
def get_listing(listing_id: str) -> ListingResponse:
    """Get one listing."""
    context, user = get_context(), get_user()
    listing, is_saved = get_visible_listing(context, user, listing_id)
    return build_listing_response(context.settings, listing, user, is_saved=is_saved)


@blueprint.get("/saved-listings")
@define_endpoint(Access.SIGNED_IN)
def list_saved_listings(query: PageQuery) -> ListingCardPage:
    """List the caller's saved listings, most recently saved first."""
    return fetch_saved_listings(get_context(), get_user(), query)


@blueprint.get("/saved-listings/count")
@define_endpoint(Access.SIGNED_IN)
def get_saved_listing_count() -> SavedListingCount:
    """Count the listings that the caller's saved list shows."""
    return SavedListingCount(count=count_saved_listings(get_context(), get_user()))


@blueprint.put("/saved-listings/<listing_id>")
@define_endpoint(Access.SIGNED_IN)
def put_saved_listing(listing_id: str) -> None:
    """Save a listing. Saving it again changes nothing."""
    add_saved_listing(get_context(), get_user(), listing_id)


@blueprint.delete("/saved-listings/<listing_id>")
@define_endpoint(Access.SIGNED_IN)
def delete_saved_listing(listing_id: str) -> None:
    """Remove a listing from the caller's saved listings, if it is there."""
    remove_saved_listing(get_context(), get_user(), listing_id)
