"""The routes that create and change listings."""

from flask import Blueprint

from sorella.core.schemas import IdempotencyHeaders
from sorella.endpoints import Access, define_endpoint, get_context, get_user
from sorella.listings import availability, editing, pricing
from sorella.listings.schemas import ListingResponse
from sorella.listings.selling_schemas import (
    CreateListingRequest,
    PriceDecisionRequest,
    RestockRequest,
    UpdateListingRequest,
)
from sorella.listings.serialization import serialize_listing

blueprint = Blueprint("selling", __name__)


@blueprint.post("/listings")
@define_endpoint(Access.APPROVED, status=201)
def create_listing(json: CreateListingRequest, headers: IdempotencyHeaders) -> ListingResponse:
    """Publish a listing, or create a draft for a managed shop."""
    context, user = get_context(), get_user()
    listing = editing.create_listing(context, user, json, headers.idempotency_key)
    return serialize_listing(context, listing, user)


@blueprint.patch("/listings/<listing_id>")
@define_endpoint(Access.APPROVED)
def update_listing(listing_id: str, json: UpdateListingRequest) -> ListingResponse:
    """Change the given fields of a listing. A staff price becomes a proposal."""
    context, user = get_context(), get_user()
    return serialize_listing(context, editing.update_listing(context, user, listing_id, json), user)


@blueprint.post("/listings/<listing_id>/pause")
@define_endpoint(Access.SIGNED_IN)
def pause_listing(listing_id: str) -> ListingResponse:
    """Take a listing off sale."""
    context, user = get_context(), get_user()
    return serialize_listing(context, availability.pause_listing(context, user, listing_id), user)


@blueprint.post("/listings/<listing_id>/resume")
@define_endpoint(Access.APPROVED)
def resume_listing(listing_id: str) -> ListingResponse:
    """Put the caller's paused listing back on sale."""
    context, user = get_context(), get_user()
    return serialize_listing(context, availability.resume_listing(context, user, listing_id), user)


@blueprint.post("/listings/<listing_id>/restock")
@define_endpoint(Access.APPROVED)
def restock_listing(listing_id: str, json: RestockRequest) -> ListingResponse:
    """Put the caller's listing on sale with a new quantity and, for food, a new date."""
    context, user = get_context(), get_user()
    listing = availability.restock_listing(context, user, listing_id, json)
    return serialize_listing(context, listing, user)


@blueprint.post("/listings/<listing_id>/confirm-price")
@define_endpoint(Access.APPROVED)
def confirm_price(listing_id: str, json: PriceDecisionRequest) -> ListingResponse:
    """Accept a staff price for the caller's listing, which publishes a draft."""
    context, user = get_context(), get_user()
    listing = pricing.confirm_price(context, user, listing_id, json.price_minor)
    return serialize_listing(context, listing, user)


@blueprint.post("/listings/<listing_id>/decline-price")
@define_endpoint(Access.SIGNED_IN)
def decline_price(listing_id: str, json: PriceDecisionRequest) -> ListingResponse:
    """Refuse a staff price for the caller's listing."""
    context, user = get_context(), get_user()
    listing = pricing.decline_price(context, user, listing_id, json.price_minor)
    return serialize_listing(context, listing, user)
