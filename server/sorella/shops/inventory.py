"""A shop's listings as its owner and managing staff see them."""

from sqlalchemy import select

from sorella.context import Context
from sorella.core.pagination import PageQuery, RowPage, fetch_page
from sorella.listings.models import Listing
from sorella.shops.counts import HAS_PRICE_PROPOSAL, IS_IN_INVENTORY
from sorella.shops.models import Shop
from sorella.shops.schemas import InventoryQuery


def fetch_inventory(context: Context, shop: Shop, query: InventoryQuery) -> RowPage[Listing]:
    statement = select(Listing).where(
        Listing.shop_id == shop.id, Listing.state == query.state, IS_IN_INVENTORY
    )
    return fetch_page(context.session, statement, query, [Listing.sort_key])


def fetch_price_proposals(context: Context, shop: Shop, query: PageQuery) -> RowPage[Listing]:
    statement = select(Listing).where(Listing.shop_id == shop.id, HAS_PRICE_PROPOSAL)
    return fetch_page(context.session, statement, query, [Listing.sort_key])
