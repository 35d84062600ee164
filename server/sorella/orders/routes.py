from flask import Blueprint, request

from sorella.core.errors import ApiError
from sorella.core.pagination import PageQuery
from sorella.core.schemas import IdempotencyHeaders
from sorella.endpoints import Access, define_endpoint, get_context, get_user
from sorella.orders import (
    acceptance,
    alerts,
    charges,
    checkout,
    completion,
    delivery,
    earnings,
    listing_deletion,
    managed_shops,
    payouts,
    queries,
)
from sorella.orders.access import load_order
from sorella.orders.models import Order
from sorella.orders.schemas import (
    CourierEventRequest,
    CreateOrderRequest,
    EarningsResponse,
    OrderAlertPage,
    OrderListQuery,
    OrderPage,
    OrderResponse,
    PaymentMethodResponse,
    PayoutAccountRequest,
    WaitingOrderCount,
    WaitingOrderCounts,
)
from sorella.orders.serialization import build_order_response
from sorella.payments.gateway import BankAccount
from sorella.shipping.events import SIGNATURE_HEADER, is_valid_event_signature

blueprint = Blueprint("orders", __name__)


def serialize_order(order: Order) -> OrderResponse:
    return build_order_response(get_context(), order, get_user())


@blueprint.post("/orders")
@define_endpoint(Access.APPROVED, status=201)
def create_order(json: CreateOrderRequest, headers: IdempotencyHeaders) -> OrderResponse:
    """Create an unpaid order."""
    order = checkout.create_order(get_context(), get_user(), json, headers.idempotency_key)
    return serialize_order(order)


@blueprint.get("/orders")
@define_endpoint(Access.SIGNED_IN)
def list_orders(query: OrderListQuery) -> OrderPage:
    """List the caller's purchases or sales by section, newest first within each."""
    return queries.list_orders(get_context(), get_user(), query)


@blueprint.get("/orders/<order_id>")
@define_endpoint(Access.SIGNED_IN)
def get_order(order_id: str) -> OrderResponse:
    """Get an order as its buyer, its seller or the staff who manage the shop."""
    return serialize_order(load_order(get_context(), order_id))


@blueprint.post("/orders/<order_id>/pay")
@define_endpoint(Access.APPROVED)
def pay_order(order_id: str) -> OrderResponse:
    """Charge the buyer, at most once per order."""
    return serialize_order(charges.pay_order(get_context(), get_user(), order_id))


@blueprint.post("/orders/<order_id>/accept")
@define_endpoint(Access.SIGNED_IN)
def accept_order(order_id: str) -> OrderResponse:
    """Accept a paid order and book its pickup."""
    return serialize_order(acceptance.accept_order(get_context(), get_user(), order_id))


@blueprint.post("/orders/<order_id>/decline")
@define_endpoint(Access.SIGNED_IN)
def decline_order(order_id: str) -> OrderResponse:
    """Decline a paid order, which refunds the buyer."""
    return serialize_order(acceptance.decline_order(get_context(), get_user(), order_id))


@blueprint.post("/orders/<order_id>/confirm")
@define_endpoint(Access.SIGNED_IN)
def confirm_order(order_id: str) -> OrderResponse:
    """Confirm receipt, which ends buyer protection and schedules the payout."""
    return serialize_order(completion.confirm_order(get_context(), get_user(), order_id))


@blueprint.get("/payment-method")
@define_endpoint(Access.APPROVED)
def get_payment_method() -> PaymentMethodResponse:
    """Get the caller's payment method and the provider's page for changing it."""
    payment_method = charges.fetch_payment_method(get_context(), get_user())
    return PaymentMethodResponse.model_validate(payment_method)


@blueprint.get("/shops/mine/earnings")
@define_endpoint(Access.SIGNED_IN)
def get_earnings() -> EarningsResponse:
    """Get the caller's earnings, pending balance and payout status."""
    return earnings.calculate_earnings(get_context(), get_user())


@blueprint.put("/shops/mine/payout-account")
@define_endpoint(Access.SIGNED_IN)
def set_payout_account(json: PayoutAccountRequest) -> EarningsResponse:
    """Set the caller's payout account, and retry her failed payouts."""
    bank_account = BankAccount(json.holder_name, json.account_number, json.bank_code or None)
    payouts.set_payout_account(get_context(), get_user(), bank_account)
    return earnings.calculate_earnings(get_context(), get_user())


@blueprint.delete("/listings/<listing_id>")
@define_endpoint(Access.SIGNED_IN)
def delete_listing(listing_id: str) -> None:
    """Delete the caller's listing, unless it has open orders."""
    listing_deletion.delete_listing(get_context(), get_user(), listing_id)


@blueprint.post("/courier/events")
@define_endpoint(Access.PUBLIC)
def receive_courier_event(json: CourierEventRequest) -> None:
    """Record a courier event. X-Courier-Signature is the hexadecimal HMAC-SHA256 of the body."""
    context = get_context()
    signature = request.headers.get(SIGNATURE_HEADER, "")
    if not is_valid_event_signature(context.settings, request.get_data(as_text=True), signature):
        raise ApiError(401, "invalid_signature", f"{SIGNATURE_HEADER} does not match the body.")
    delivery.record_courier_event(context, json.order_id, json.event)


@blueprint.get("/staff/order-alerts")
@define_endpoint(Access.STAFF)
def list_order_alerts(query: PageQuery) -> OrderAlertPage:
    """List the open order alerts, oldest first."""
    return alerts.list_open_alerts(get_context(), get_user(), query)


@blueprint.post("/staff/order-alerts/<order_id>/retry")
@define_endpoint(Access.STAFF)
def retry_order_alert(order_id: str) -> None:
    """Repeat the booking, refund or payout that the alert is about."""
    alerts.retry_alert(get_context(), get_user(), order_id)


@blueprint.post("/staff/order-alerts/<order_id>/cancel")
@define_endpoint(Access.STAFF)
def cancel_alerted_order(order_id: str) -> None:
    """Cancel and refund an order that has a courier alert."""
    alerts.cancel_alerted_order(get_context(), get_user(), order_id)


@blueprint.post("/staff/orders/<order_id>/mark-delivered")
@define_endpoint(Access.STAFF)
def mark_order_delivered(order_id: str) -> None:
    """Record a delivery that the courier did not report. A disputed order stays disputed."""
    delivery.mark_delivered(get_context(), get_user(), order_id)


@blueprint.get("/staff/waiting-orders")
@define_endpoint(Access.STAFF)
def count_waiting_orders() -> WaitingOrderCounts:
    """Count the orders that await acceptance in each managed shop."""
    counts = managed_shops.count_waiting_orders_by_shop(get_context())
    return WaitingOrderCounts(
        items=[
            WaitingOrderCount(shop_id=shop_id, order_count=order_count)
            for shop_id, order_count in counts.items()
        ]
    )
