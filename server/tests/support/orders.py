"""Creates orders in any state through the real use cases and the fake providers."""

from sqlalchemy import select

from sorella.accounts.models import Address
from sorella.core.database import generate_id
from sorella.listings.models import Listing
from sorella.orders import checkout
from sorella.orders.acceptance import accept_order, decline_order
from sorella.orders.charges import pay_order
from sorella.orders.completion import confirm_order
from sorella.orders.delivery import record_courier_event
from sorella.orders.disputes import DisputeRefund, dispute_order
from sorella.orders.models import OrderState
from sorella.orders.schemas import CreateOrderRequest
from sorella.payments.guarded_call import execute_payment
from sorella.shipping.events import CourierEventType
from tests.support.factories import create_address, create_listing

# For each state: the state before it, and the step that leads from there.
STEPS = {
    OrderState.PAID: (
        OrderState.PENDING_PAYMENT,
        lambda context, order: pay_order(context, order.buyer, order.id),
    ),
    OrderState.ACCEPTED: (
        OrderState.PAID,
        lambda context, order: accept_order(context, order.seller, order.id),
    ),
    OrderState.CANCELLED: (
        OrderState.PAID,
        lambda context, order: decline_order(context, order.seller, order.id),
    ),
    OrderState.PICKED_UP: (
        OrderState.ACCEPTED,
        lambda context, order: record_courier_event(context, order.id, CourierEventType.PICKED_UP),
    ),
    OrderState.DELIVERED: (
        OrderState.PICKED_UP,
        lambda context, order: record_courier_event(context, order.id, CourierEventType.DELIVERED),
    ),
    OrderState.COMPLETED: (
        OrderState.DELIVERED,
        lambda context, order: confirm_order(context, order.buyer, order.id),
    ),
    # These two have a claim id but no claim row.
    OrderState.DISPUTED: (
        OrderState.DELIVERED,
        lambda context, order: dispute_order(context, order, generate_id()),
    ),
    OrderState.REFUNDED: (
        OrderState.DISPUTED,
        lambda context, order: execute_payment(context, DisputeRefund(order, order.claim_id)),
    ),
}


def advance_order(context, order, state):
    if order.state == state:
        return order
    previous_state, take_step = STEPS[state]
    take_step(context, advance_order(context, order, previous_state))
    context.session.commit()
    return order


def get_delivery_address(context, buyer):
    address = context.session.scalar(select(Address).filter_by(user_id=buyer.id))
    return address or create_address(context, buyer, line1="7 Juniper Lane", city="Dallas")


def order_listing(context, buyer, listing, state=OrderState.PENDING_PAYMENT, quantity=1):
    request = CreateOrderRequest(
        listing_id=listing.id,
        quantity=quantity,
        delivery_address_id=get_delivery_address(context, buyer).id,
    )
    order = checkout.create_order(context, buyer, request)
    context.session.commit()
    return advance_order(context, order, state)


def create_order(context, buyer, seller, state=OrderState.PAID, **listing_overrides):
    """Order a new listing, 50.00 by default, and take the order to `state`."""
    listing = create_listing(context, seller, **listing_overrides)
    return order_listing(context, buyer, listing, state)


def add_payout_account(context, shop):
    shop.payout_account_ref = "account_test"
    shop.payout_account_last_four = "6789"
    context.session.commit()


def list_gateway_calls(context, operation_type):
    calls = context.services.payment_gateway.list_calls()
    return [call for call in calls if call.operation_type == operation_type]


def list_applied_amounts(context, operation_type):
    """Return the amounts that the fake gateway moved, according to its own records."""
    calls = list_gateway_calls(context, operation_type)
    return [call.amount_minor for call in calls if call.is_applied]


def get_listing(context, order):
    return context.session.get_one(Listing, order.listing_id)


def list_mail_subjects(context, user):
    """Return the subjects of the mail sent to `user`, without the order's reference code."""
    sent_mail = context.services.mail_sender.list_mail()
    return [mail.subject.split(" (")[0] for mail in sent_mail if mail.recipient == user.email]
