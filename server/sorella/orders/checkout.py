"""Creates an unpaid order from a listing."""

import secrets
from operator import attrgetter

from sqlalchemy import select

from sorella.accounts.blocks import is_blocked
from sorella.accounts.models import Address, User
from sorella.context import Context
from sorella.core.database import generate_id
from sorella.core.errors import (
    ConflictError,
    InvalidFieldsError,
    NotFoundError,
    VerificationRequiredError,
)
from sorella.core.money import calculate_fee_minor, format_money
from sorella.listings.models import Listing, ListingState
from sorella.media.photos import set_photo_references
from sorella.orders.access import lock_members
from sorella.orders.models import AddressSnapshot, Order, OrderState
from sorella.orders.schemas import CreateOrderRequest
from sorella.orders.stock import check_stock, lock_listing
from sorella.orders.transitions import enter_state

# Without the characters that are read as one another: 0 and O, 1, I and L, U and V.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTWXYZ"

get_terms = attrgetter(
    "title",
    "description",
    "category",
    "condition",
    "size",
    "photo_ids",
    "delivery_address",
    "pickup_address",
    "quantity",
    "total_minor",
)


def check_purchase(context: Context, buyer: User, seller: User, listing: Listing) -> None:
    """Raise unless `buyer` may buy from `listing`. Stock is checked separately."""
    if not buyer.is_approved or buyer.deleted_at:
        raise VerificationRequiredError
    if buyer.id == seller.id:
        raise ConflictError("own_listing", "This is your own listing.")
    if (
        listing.state not in (ListingState.ACTIVE, ListingState.SOLD_OUT)
        or not seller.is_approved
        or is_blocked(context.session, buyer.id, seller.id)
    ):
        raise ConflictError("listing_unavailable", "This item is no longer available.")


def create_order(
    context: Context, buyer: User, request: CreateOrderRequest, idempotency_key: str | None = None
) -> Order:
    session = context.session
    listing = session.get(Listing, request.listing_id)
    if listing is None:
        raise NotFoundError("This item is no longer available.")
    seller = listing.shop.owner
    lock_members(context, [buyer.id, seller.id], is_shared=False)
    if idempotency_key and (order := find_repeated_order(context, buyer, request, idempotency_key)):
        return order

    listing = lock_listing(context, listing.id)
    check_purchase(context, buyer, seller, listing)
    check_stock(listing.quantity, request.quantity)
    address = session.get(Address, request.delivery_address_id)
    if address is None or address.user_id != buyer.id:
        raise InvalidFieldsError({"deliveryAddressId": "Choose one of your addresses."})
    subtotal_minor = listing.price_minor * request.quantity
    total_minor = subtotal_minor + context.settings.shipping_minor
    if request.expected_total_minor not in (None, total_minor):
        total = format_money(total_minor, listing.currency)
        raise ConflictError("price_changed", f"The price has changed. Your total is now {total}.")

    order = Order(
        id=generate_id(),
        reference_code=generate_reference_code(context),
        idempotency_key=idempotency_key,
        listing_id=listing.id,
        shop_id=listing.shop_id,
        buyer_id=buyer.id,
        seller_id=seller.id,
        title=listing.title,
        description=listing.description,
        category=listing.category,
        condition=listing.condition,
        size=listing.size,
        photo_ids=listing.photo_ids,
        delivery_address_id=address.id,
        delivery_address=copy_address(address),
        pickup_address=copy_address(session.get_one(Address, listing.pickup_address_id)),
        quantity=request.quantity,
        currency=listing.currency,
        item_minor=listing.price_minor,
        shipping_minor=context.settings.shipping_minor,
        fee_minor=calculate_fee_minor(subtotal_minor),
        total_minor=total_minor,
        created_at=context.get_time(),
    )
    if unpaid_order := find_equivalent_unpaid_order(context, order):
        return unpaid_order
    enter_state(context, order, OrderState.PENDING_PAYMENT)
    session.add(order)
    set_photo_references(context, order.id, order.photo_ids)
    return order


def find_repeated_order(
    context: Context, buyer: User, request: CreateOrderRequest, idempotency_key: str
) -> Order | None:
    order = context.session.scalar(
        select(Order).where(Order.buyer_id == buyer.id, Order.idempotency_key == idempotency_key)
    )
    if order and (order.listing_id, order.quantity, order.delivery_address_id) != (
        request.listing_id,
        request.quantity,
        request.delivery_address_id,
    ):
        raise ConflictError(
            "idempotency_key_reused", "Your order has changed. Go back and check out again."
        )
    return order


def find_equivalent_unpaid_order(context: Context, new_order: Order) -> Order | None:
    """Return the buyer's payable order on the same terms, so that she cannot pay for both."""
    unpaid_orders = context.session.scalars(
        select(Order).where(
            Order.listing_id == new_order.listing_id,
            Order.state == OrderState.PENDING_PAYMENT,
            Order.buyer_id == new_order.buyer_id,
            Order.deadline_at > context.get_time(),
        )
    )
    return next(
        (order for order in unpaid_orders if get_terms(order) == get_terms(new_order)), None
    )


def generate_reference_code(context: Context) -> str:
    """Return an unused code such as "4F7K-2M"."""
    while True:
        characters = "".join(secrets.choice(REFERENCE_ALPHABET) for _ in range(6))
        code = f"{characters[:4]}-{characters[4:]}"
        if context.session.scalar(select(Order.id).where(Order.reference_code == code)) is None:
            return code


def copy_address(address: Address) -> AddressSnapshot:
    return AddressSnapshot(
        label=address.label,
        line1=address.line1,
        city=address.city,
        postcode=address.postcode,
        phone=address.phone,
    )
