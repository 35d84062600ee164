from collections.abc import Mapping, Sequence

from sorella.accounts.addresses import fetch_addresses
from sorella.accounts.models import User
from sorella.context import Context
from sorella.core.pagination import RowPage
from sorella.listings.food import has_prep_date_passed
from sorella.listings.models import Listing, ListingState
from sorella.listings.serialization import build_cover_url
from sorella.shops.counts import (
    count_active_listings_by_shop,
    count_listings_by_state,
    count_price_proposals,
)
from sorella.shops.models import ManagedStatus, Shop
from sorella.shops.schemas import (
    InventoryItem,
    InventoryPage,
    ListingCounts,
    ManagedShopResponse,
    ManagedShopSummary,
    MyShopResponse,
    PickupAddressOption,
)


def serialize_listing_counts(counts: Mapping[ListingState, int]) -> ListingCounts:
    return ListingCounts(**{state.value: counts.get(state, 0) for state in ListingState})


def serialize_my_shop(context: Context, shop: Shop | None) -> MyShopResponse:
    if shop is None:
        return MyShopResponse(
            id=None,
            name=None,
            managed=False,
            managed_status=ManagedStatus.NONE,
            payout_account_last_four=None,
            listing_counts=serialize_listing_counts({}),
            price_proposal_count=0,
        )
    return MyShopResponse(
        id=shop.id,
        name=shop.name,
        managed=shop.managed,
        managed_status=shop.managed_status,
        payout_account_last_four=shop.payout_account_last_four,
        listing_counts=serialize_listing_counts(count_listings_by_state(context.session, shop.id)),
        price_proposal_count=count_price_proposals(context.session, shop.owner_id),
    )


def serialize_managed_shop(context: Context, shop: Shop) -> ManagedShopResponse:
    addresses = fetch_addresses(context, shop.owner)
    return ManagedShopResponse(
        id=shop.id,
        name=shop.name,
        listing_counts=serialize_listing_counts(count_listings_by_state(context.session, shop.id)),
        price_proposal_count=count_price_proposals(context.session, shop.owner_id),
        pickup_addresses=[PickupAddressOption.model_validate(address) for address in addresses],
    )


def serialize_managed_shop_summaries(
    context: Context, staff: User, shops: Sequence[Shop]
) -> list[ManagedShopSummary]:
    listing_counts = count_active_listings_by_shop(context.session, [shop.id for shop in shops])
    return [
        ManagedShopSummary(
            id=shop.id,
            name=shop.name,
            owner_name=shop.owner.public_name,
            is_own_shop=shop.owner_id == staff.id,
            managed_status=shop.managed_status,
            requested_at=shop.managed_requested_at,
            active_listing_count=listing_counts.get(shop.id, 0),
            sale_count=shop.sale_count,
        )
        for shop in shops
    ]


def serialize_inventory_item(context: Context, listing: Listing) -> InventoryItem:
    return InventoryItem(
        id=listing.id,
        title=listing.title,
        thumbnail_url=build_cover_url(context.settings, listing.photo_ids),
        category=listing.category,
        state=listing.state,
        price_minor=listing.price_minor,
        proposed_price_minor=listing.proposed_price_minor,
        quantity=listing.quantity,
        prep_date=listing.prep_date,
        has_prep_date_passed=has_prep_date_passed(context, listing),
        takedown_reason=listing.takedown_reason,
    )


def serialize_inventory_page(context: Context, page: RowPage[Listing]) -> InventoryPage:
    items = [serialize_inventory_item(context, listing) for listing in page.rows]
    return InventoryPage(items=items, next_cursor=page.next_cursor)
