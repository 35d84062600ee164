"""Creating and editing listings, by the owner or by managing staff."""

from collections.abc import Sequence

from sqlalchemy import select

from sorella.accounts.models import Address, User
from sorella.context import Context
from sorella.core.database import generate_id
from sorella.core.errors import InvalidFieldsError
from sorella.listings.availability import set_quantity
from sorella.listings.food import require_current_prep_date, set_prep_date
from sorella.listings.models import Listing, ListingState
from sorella.listings.permissions import lock_editable_listing, record_staff_action
from sorella.listings.persistence import allocate_sort_key, save_listing
from sorella.listings.pricing import change_price, propose_price
from sorella.listings.selling_schemas import CreateListingRequest, UpdateListingRequest
from sorella.media.models import PhotoPurpose
from sorella.media.photos import set_photo_references, validate_photo_urls
from sorella.shops.ownership import ensure_shop, lock_accessible_shop, require_approved_owner


def set_pickup_address(context: Context, listing: Listing, address_id: str) -> None:
    address = context.session.get(Address, address_id)
    if address is None or address.user_id != listing.shop.owner_id:
        raise InvalidFieldsError({"pickupAddressId": "Choose a pickup address."})
    listing.pickup_address_id = address.id
    listing.city = address.city


def set_photos(context: Context, actor: User, listing: Listing, urls: Sequence[str]) -> None:
    listing.photo_ids = validate_photo_urls(
        context, urls, uploader_id=actor.id, purpose=PhotoPurpose.LISTING, referrer_id=listing.id
    )
    set_photo_references(context, listing.id, listing.photo_ids)


def find_listing_by_key(context: Context, shop_id: str, idempotency_key: str) -> Listing | None:
    return context.session.scalar(
        select(Listing).filter_by(shop_id=shop_id, idempotency_key=idempotency_key)
    )


def create_listing(
    context: Context, actor: User, body: CreateListingRequest, idempotency_key: str | None = None
) -> Listing:
    """Publish a listing. One that staff create is a draft until the owner confirms its price."""
    shop = (
        lock_accessible_shop(context, actor, body.shop_id)
        if body.shop_id
        else ensure_shop(context, actor)
    )
    require_approved_owner(shop, actor)
    if idempotency_key and (listing := find_listing_by_key(context, shop.id, idempotency_key)):
        if listing.state is not ListingState.REMOVED:
            return listing
        # A draft can outlive the listing that it created, and may then be published again.
        listing.idempotency_key = None
        save_listing(context, listing)

    is_owner = actor.id == shop.owner_id
    listing = Listing(
        id=generate_id(),
        shop_id=shop.id,
        shop=shop,
        title=body.title,
        category=body.category,
        condition=body.condition,
        price_minor=body.price_minor,
        currency=context.settings.currency,
        quantity=body.quantity,
        size=body.size or None,
        description=body.description or "",
        state=ListingState.ACTIVE if is_owner else ListingState.DRAFT,
        idempotency_key=idempotency_key,
        created_at=context.get_time(),
    )
    set_prep_date(context, listing, body.prep_date, body.utc_offset_minutes)
    set_pickup_address(context, listing, body.pickup_address_id)
    set_photos(context, actor, listing, body.photo_urls)
    if not is_owner:
        propose_price(context, listing, body.price_minor)
    listing.sort_key = allocate_sort_key(context)
    save_listing(context, listing)
    record_staff_action(context, actor, listing, "create_listing")
    return listing


def update_details(context: Context, listing: Listing, body: UpdateListingRequest) -> None:
    listing.title = body.title or listing.title
    listing.condition = body.condition or listing.condition
    if body.size is not None:
        listing.size = body.size or None
    if body.description is not None:
        listing.description = body.description
    if body.prep_date or body.category not in (None, listing.category):
        listing.category = body.category or listing.category
        set_prep_date(context, listing, body.prep_date, body.utc_offset_minutes)
    if body.pickup_address_id:
        set_pickup_address(context, listing, body.pickup_address_id)


def update_listing(
    context: Context, actor: User, listing_id: str, body: UpdateListingRequest
) -> Listing:
    listing = lock_editable_listing(context, actor, listing_id)
    require_approved_owner(listing.shop, actor)
    update_details(context, listing, body)
    if body.photo_urls:
        set_photos(context, actor, listing, body.photo_urls)
    if body.price_minor:
        change_price(context, actor, listing, body.price_minor)
    if body.quantity:
        set_quantity(listing, body.quantity, body.expected_quantity)
    save_listing(context, listing)
    if listing.state is ListingState.ACTIVE:
        require_current_prep_date(context, listing)
    record_staff_action(context, actor, listing, "update_listing")
    return listing
