"""Listings, their later changes of state and saved items."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from functools import partial

from dev.demo.marketplace import MANAGING_STAFF, REVIEWING_STAFF, Event, Marketplace

# Later than every order on a listing that ends paused or removed.
STATE_CHANGE_HOURS_AGO = 44.5
PRICE_PROPOSAL_HOURS_AGO = 6.2
SAVED_HOURS_AGO = 0.1


def list_listing_events(marketplace: Marketplace) -> Iterator[Event]:
    for key, listing in marketplace.content.listings.items():
        yield Event(listing.hours_ago, partial(publish_listing, marketplace, key))
        if listing.state == "paused":
            yield Event(STATE_CHANGE_HOURS_AGO, partial(pause_listing, marketplace, key))
        if listing.state == "removed":
            yield Event(STATE_CHANGE_HOURS_AGO, partial(take_down_listing, marketplace, key))
        if listing.proposed_price_minor:
            yield Event(PRICE_PROPOSAL_HOURS_AGO, partial(propose_price, marketplace, key))
    yield Event(SAVED_HOURS_AGO, partial(save_listings, marketplace))


def publish_listing(marketplace: Marketplace, key: str) -> None:
    """Publish as the seller. Only staff can create a draft, in a shop that they manage."""
    listing = marketplace.content.listings[key]
    author = MANAGING_STAFF if listing.state == "draft" else listing.seller
    body = {
        "title": listing.title,
        "category": listing.category,
        "condition": listing.condition,
        "priceMinor": listing.price_minor,
        "quantity": listing.quantity,
        "size": listing.size,
        "description": listing.description,
        "photoUrls": marketplace.upload_photos(author, marketplace.photos["listing", key]),
        "pickupAddressId": marketplace.address_ids[listing.seller],
    }
    if listing.state == "draft":
        body["shopId"] = marketplace.shop_ids[listing.seller]
    if listing.prep_in_days is not None:
        today = datetime.now(marketplace.runtime.settings.time_zone).date()
        body["prepDate"] = (today + timedelta(days=listing.prep_in_days)).isoformat()
    marketplace.listing_ids[key] = marketplace.call_api(author, "POST", "/listings", body)["id"]


def pause_listing(marketplace: Marketplace, key: str) -> None:
    seller = marketplace.content.listings[key].seller
    marketplace.call_api(seller, "POST", f"/listings/{marketplace.listing_ids[key]}/pause")


def take_down_listing(marketplace: Marketplace, key: str) -> None:
    path = f"/staff/listings/{marketplace.listing_ids[key]}/take-down"
    body = {"reason": marketplace.content.listings[key].takedown_reason}
    marketplace.call_api(REVIEWING_STAFF, "POST", path, body)


def propose_price(marketplace: Marketplace, key: str) -> None:
    body = {"priceMinor": marketplace.content.listings[key].proposed_price_minor}
    marketplace.call_api(MANAGING_STAFF, "PATCH", f"/listings/{marketplace.listing_ids[key]}", body)


def save_listings(marketplace: Marketplace) -> None:
    for member_key, member in marketplace.content.members.items():
        for listing_key in member.saved_listings:
            path = f"/saved-listings/{marketplace.listing_ids[listing_key]}"
            marketplace.call_api(member_key, "PUT", path)
