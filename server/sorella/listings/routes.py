from flask import Blueprint

from sorella.endpoints import Access, define_endpoint, get_context, get_user
from sorella.listings.schemas import ListingResponse
from sorella.listings.serialization import build_listing_response
from sorella.listings.visibility import get_visible_listing

blueprint = Blueprint("listings", __name__)


@blueprint.get("/listings/<listing_id>")
@define_endpoint(Access.SIGNED_IN)
def get_listing(listing_id: str) -> ListingResponse:
    """Get one listing."""
    context, user = get_context(), get_user()
    listing, is_saved = get_visible_listing(context, user, listing_id)
    return build_listing_response(context.settings, listing, user, is_saved=is_saved)
