"""Builds an order's response for one viewer."""

from datetime import datetime

from sorella.accounts.models import User
from sorella.context import Context
from sorella.media.urls import build_photo_url, build_thumbnail_url
from sorella.orders.access import OrderRole, get_role
from sorella.orders.models import Order, OrderState
from sorella.orders.schemas import (
    OrderAction,
    OrderRefund,
    OrderResponse,
    OrderSummary,
    PickupWindow,
)
from sorella.orders.transitions import OrderEvent, can_apply_event
from sorella.payments.attempts import list_attempts


def list_allowed_actions(order: Order, role: OrderRole, now: datetime) -> list[OrderAction]:
    is_buyer = role is OrderRole.BUYER
    is_in_time = not order.is_past_deadline(now)
    conditions = {
        OrderAction.PAY: is_buyer and is_in_time and can_apply_event(order, OrderEvent.PAY),
        OrderAction.ACCEPT: not is_buyer
        and is_in_time
        and can_apply_event(order, OrderEvent.ACCEPT)
        and order.seller.is_approved,
        OrderAction.DECLINE: not is_buyer and can_apply_event(order, OrderEvent.DECLINE),
        OrderAction.CONFIRM: is_buyer and can_apply_event(order, OrderEvent.CONFIRM),
        OrderAction.OPEN_CLAIM: is_buyer and can_apply_event(order, OrderEvent.OPEN_CLAIM),
        OrderAction.VIEW_CLAIM: role is not OrderRole.MANAGER and order.claim_id is not None,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]


def build_pickup_window(order: Order) -> PickupWindow | None:
    if order.pickup_starts_at is None or order.pickup_ends_at is None:
        return None
    return f"{order.pickup_starts_at.isoformat()}/{order.pickup_ends_at.isoformat()}"


def build_refund(order: Order) -> OrderRefund | None:
    """A claim's refund appears only once it has succeeded."""
    if order.refunded_at is None and order.refund_due_at is None:
        return None
    return OrderRefund(
        status="sent" if order.refunded_at else "in_progress",
        amount_minor=order.total_minor,
        sent_at=order.refunded_at,
    )


def get_deadline(order: Order, state: OrderState) -> datetime | None:
    return order.deadline_at if order.state is state else None


def build_order_summary(context: Context, order: Order, viewer: User) -> OrderSummary:
    role = get_role(order, viewer)
    return OrderSummary(
        id=order.id,
        reference_code=order.reference_code,
        state=order.state,
        role=role,
        section=order.buyer_section if role is OrderRole.BUYER else order.seller_section,
        allowed_actions=list_allowed_actions(order, role, context.get_time()),
        listing_id=order.listing_id,
        title=order.title,
        thumbnail_url=build_thumbnail_url(context.settings, order.photo_ids[0]),
        shop_id=order.shop_id,
        shop_name=order.shop.name,
        buyer_id=order.buyer_id,
        buyer_name=order.buyer.public_name,
        seller_id=order.seller_id,
        quantity=order.quantity,
        currency=order.currency,
        item_minor=order.item_minor,
        shipping_minor=order.shipping_minor,
        fee_minor=order.fee_minor,
        total_minor=order.total_minor,
        net_minor=order.net_minor,
        pay_by=get_deadline(order, OrderState.PENDING_PAYMENT),
        accept_by=get_deadline(order, OrderState.PAID),
        protection_ends_at=get_deadline(order, OrderState.DELIVERED),
        tracking_no=order.tracking_no,
        pickup_window=build_pickup_window(order),
        is_pickup_being_arranged=order.state is OrderState.ACCEPTED and not order.tracking_no,
        delivered_at=order.delivered_at,
        cancellation_reason=order.cancellation_reason,
        refund=build_refund(order),
        payout=None if role is OrderRole.BUYER else order.payout,
        claim_id=order.claim_id,
        has_seller_replied=order.has_seller_replied,
        created_at=order.created_at,
        updated_at=order.updated_at,
    )


def build_order_response(context: Context, order: Order, viewer: User) -> OrderResponse:
    summary = build_order_summary(context, order, viewer)
    is_buyer = summary.role is OrderRole.BUYER
    is_unpaid = is_buyer and order.payment_ref is None
    charge_attempts = list_attempts(context.session, order.id) if is_unpaid else []
    return OrderResponse(
        **dict(summary),
        description=order.description,
        category=order.category,
        condition=order.condition,
        size=order.size,
        photo_urls=[build_photo_url(context.settings, photo_id) for photo_id in order.photo_ids],
        delivery_address=order.delivery_address if is_buyer else None,
        pickup_address=order.pickup_address if summary.role is OrderRole.SELLER else None,
        payment_method_label=order.payment_method_label if is_buyer else None,
        payment_decline_reason=charge_attempts[-1].reason if charge_attempts else None,
        is_payment_unconfirmed=any(not attempt.is_settled for attempt in charge_attempts),
        timeline=order.timeline,
    )
