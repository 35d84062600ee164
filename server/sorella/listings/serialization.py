"""Builds the response bodies of listings."""

from sorella.accounts.models import User
from sorella.context import Context
from sorella.core.json_rows import JsonRow
from sorella.core.settings import Settings
from sorella.listings.models import Listing, ListingState, SavedListing
from sorella.listings.schemas import ListingCardPage, ListingResponse, ListingShop
from sorella.listings.visibility import IS_SAVED
from sorella.media.urls import build_photo_url, build_thumbnail_url
from sorella.shops.models import Shop

# Lists select columns, not entities, so that they skip descriptions and the ORM's bookkeeping.
CARD_COLUMNS = (
    Listing.id,
    Listing.title,
    Listing.category,
    Listing.condition,
    Listing.price_minor,
    Listing.currency,
    Listing.size,
    Listing.photo_ids,
    Listing.state,
    Shop.name.label("shop_name"),
    IS_SAVED.label("is_saved"),
)


def build_cover_url(settings: Settings, photo_ids: list[str]) -> str | None:
    """Return the thumbnail of the first photo. Only a removed listing can have no photo."""
    return build_thumbnail_url(settings, photo_ids[0]) if photo_ids else None


def build_card_page(
    settings: Settings, rows: list[JsonRow], next_cursor: str | None
) -> ListingCardPage:
    """Build a page from `rows`, which include `CARD_COLUMNS`."""
    for row in rows:
        row["thumbnail_url"] = build_cover_url(settings, row["photo_ids"])
    return ListingCardPage.model_validate({"items": rows, "next_cursor": next_cursor})


def build_listing_response(
    settings: Settings, listing: Listing, user: User, *, is_saved: bool
) -> ListingResponse:
    shop = listing.shop
    is_owner = shop.owner_id == user.id
    is_seller_side = is_owner or shop.is_managed_by(user)
    return ListingResponse(
        id=listing.id,
        shop_id=listing.shop_id,
        title=listing.title,
        category=listing.category,
        condition=listing.condition,
        price_minor=listing.price_minor,
        currency=listing.currency,
        quantity=listing.quantity,
        size=listing.size,
        description=listing.description,
        photo_urls=[build_photo_url(settings, photo_id) for photo_id in listing.photo_ids],
        thumbnail_url=build_cover_url(settings, listing.photo_ids),
        city=listing.city,
        prep_date=listing.prep_date,
        state=listing.state,
        created_at=listing.created_at,
        updated_at=listing.updated_at,
        shop=ListingShop.model_validate(shop),
        is_saved=is_saved,
        is_owner=is_owner,
        can_edit=is_seller_side and listing.state is not ListingState.REMOVED,
        pickup_address_id=listing.pickup_address_id if is_seller_side else None,
        proposed_price_minor=listing.proposed_price_minor if is_seller_side else None,
        takedown_reason=listing.takedown_reason if is_seller_side else None,
    )


def serialize_listing(context: Context, listing: Listing, user: User) -> ListingResponse:
    """Return `listing` as `user` sees it, looking up whether she has saved it."""
    is_saved = context.session.get(SavedListing, (user.id, listing.id)) is not None
    return build_listing_response(context.settings, listing, user, is_saved=is_saved)
