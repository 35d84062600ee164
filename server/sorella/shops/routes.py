from flask import Blueprint

from sorella.core.pagination import PageQuery
from sorella.endpoints import Access, define_endpoint, get_context, get_user
from sorella.shops.inventory import fetch_inventory, fetch_price_proposals
from sorella.shops.management import (
    decide_management,
    end_management,
    fetch_managed_shops,
    request_management,
)
from sorella.shops.ownership import find_shop, get_accessible_shop, rename_shop
from sorella.shops.schemas import (
    InventoryPage,
    InventoryQuery,
    ManagedShopPage,
    ManagedShopQuery,
    ManagedShopResponse,
    ManagedShopSummary,
    ManagementDecision,
    MyShopResponse,
    RenameShopRequest,
)
from sorella.shops.serialization import (
    serialize_inventory_page,
    serialize_managed_shop,
    serialize_managed_shop_summaries,
    serialize_my_shop,
)

blueprint = Blueprint("shops", __name__)


@blueprint.get("/shops/mine")
@define_endpoint(Access.SIGNED_IN)
def get_my_shop() -> MyShopResponse:
    """Get the caller's shop with its listing counts."""
    context = get_context()
    return serialize_my_shop(context, find_shop(context.session, get_user().id))


@blueprint.patch("/shops/mine")
@define_endpoint(Access.APPROVED)
def rename_my_shop(json: RenameShopRequest) -> MyShopResponse:
    """Rename the caller's shop."""
    context = get_context()
    return serialize_my_shop(context, rename_shop(context, get_user(), json.name))


@blueprint.put("/shops/mine/management")
@define_endpoint(Access.APPROVED)
def request_shop_management() -> MyShopResponse:
    """Ask staff to manage the caller's shop."""
    context = get_context()
    return serialize_my_shop(context, request_management(context, get_user()))


@blueprint.delete("/shops/mine/management")
@define_endpoint(Access.SIGNED_IN)
def end_shop_management() -> MyShopResponse:
    """Withdraw the caller's request, or end staff access to her shop."""
    context = get_context()
    return serialize_my_shop(context, end_management(context, get_user()))


@blueprint.get("/shops/<shop_id>/inventory")
@define_endpoint(Access.SIGNED_IN)
def list_inventory(shop_id: str, query: InventoryQuery) -> InventoryPage:
    """List a shop's listings in one state, for its owner or managing staff."""
    context = get_context()
    shop = get_accessible_shop(context, get_user(), shop_id)
    return serialize_inventory_page(context, fetch_inventory(context, shop, query))


@blueprint.get("/shops/<shop_id>/price-proposals")
@define_endpoint(Access.SIGNED_IN)
def list_price_proposals(shop_id: str, query: PageQuery) -> InventoryPage:
    """List the listings whose staff price awaits the owner's confirmation."""
    context = get_context()
    shop = get_accessible_shop(context, get_user(), shop_id)
    return serialize_inventory_page(context, fetch_price_proposals(context, shop, query))


@blueprint.get("/staff/shops")
@define_endpoint(Access.STAFF)
def list_managed_shops(query: ManagedShopQuery) -> ManagedShopPage:
    """List management requests or managed shops, oldest first."""
    context = get_context()
    page = fetch_managed_shops(context, query)
    items = serialize_managed_shop_summaries(context, get_user(), page.rows)
    return ManagedShopPage(items=items, next_cursor=page.next_cursor)


@blueprint.get("/staff/shops/<shop_id>")
@define_endpoint(Access.STAFF)
def get_managed_shop(shop_id: str) -> ManagedShopResponse:
    """Get a managed shop with its listing counts and pickup addresses."""
    context = get_context()
    return serialize_managed_shop(context, get_accessible_shop(context, get_user(), shop_id))


@blueprint.post("/staff/shops/<shop_id>/decide")
@define_endpoint(Access.STAFF)
def decide_management_request(shop_id: str, json: ManagementDecision) -> ManagedShopSummary:
    """Approve or decline a request for a managed shop."""
    context = get_context()
    shop = decide_management(context, get_user(), shop_id, json)
    return serialize_managed_shop_summaries(context, get_user(), [shop])[0]
