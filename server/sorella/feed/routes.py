from flask import Blueprint

from sorella.core.pagination import PageQuery
from sorella.endpoints import Access, define_endpoint, get_context, get_user
from sorella.feed.for_you import fetch_for_you_page
from sorella.feed.schemas import PublicShopResponse
from sorella.feed.shop_page import fetch_public_shop
from sorella.listings.schemas import ListingCardPage

blueprint = Blueprint("feed", __name__)


@blueprint.get("/feed/for-you")
@define_endpoint(Access.SIGNED_IN)
def list_for_you(query: PageQuery) -> ListingCardPage:
    """List other members' listings, ranked by the caller's categories, her city and recency."""
    return fetch_for_you_page(get_context(), get_user(), query)


@blueprint.get("/shops/<shop_id>")
@define_endpoint(Access.SIGNED_IN)
def get_public_shop(shop_id: str) -> PublicShopResponse:
    """Get a shop's public summary. `GET /listings?shopId=` lists its items."""
    return fetch_public_shop(get_context(), get_user(), shop_id)
