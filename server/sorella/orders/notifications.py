"""The mail that an order causes, queued in the caller's transaction."""

from sorella.context import Context
from sorella.core.money import format_money
from sorella.mail.outbox import queue_mail
from sorella.orders.models import CancellationReason, Order

# The explanation for the buyer, then the one for the seller.
CANCELLATION_EXPLANATIONS = {
    CancellationReason.DECLINED: (
        "The seller couldn’t take this order.",
        "This order was declined.",
    ),
    CancellationReason.ACCEPTANCE_EXPIRED: (
        "The seller didn’t accept this order in time.",
        "This order wasn’t accepted in time.",
    ),
    CancellationReason.DELIVERY_FAILED: (
        "We couldn’t get this order delivered.",
        "We couldn’t get this order delivered. Check the listing in My shop.",
    ),
}


def queue_order_mail(context: Context, order: Order, user_id: str, subject: str, text: str) -> None:
    body = f"{text}\n\n{order.title}\nOrder {order.reference_code}"
    queue_mail(context, user_id, f"{subject} (order {order.reference_code})", body)


def format_total(order: Order) -> str:
    return format_money(order.total_minor, order.currency)


def format_net(order: Order) -> str:
    return format_money(order.net_minor, order.currency)


def format_deadline(context: Context, order: Order) -> str:
    if order.deadline_at is None:
        raise ValueError(f"Order has no deadline: order_id={order.id}, state={order.state}")
    return f"{order.deadline_at.astimezone(context.settings.time_zone):%a %d %b, %H:%M %Z}"


def notify_sale(context: Context, order: Order) -> None:
    text = (
        f"You’ve made a sale, and you’ll receive {format_net(order)}. "
        f"Open Sorella and accept it by {format_deadline(context, order)}."
    )
    queue_order_mail(context, order, order.seller_id, "You’ve made a sale", text)


def notify_cancellation(context: Context, order: Order, reason: CancellationReason) -> None:
    buyer_text, seller_text = CANCELLATION_EXPLANATIONS[reason]
    buyer_text += f" We’re refunding the full {format_total(order)}."
    queue_order_mail(context, order, order.buyer_id, "Your order was cancelled", buyer_text)
    seller_text += " The buyer gets a full refund."
    queue_order_mail(context, order, order.seller_id, "A sale was cancelled", seller_text)


def notify_refund(context: Context, order: Order) -> None:
    text = (
        f"We’ve refunded {format_total(order)} for your cancelled order. "
        "Banks can take up to 10 working days to show it."
    )
    queue_order_mail(context, order, order.buyer_id, "Your refund is on its way", text)


def notify_delivery(context: Context, order: Order) -> None:
    text = (
        "Your order has been delivered. If something is wrong, report it in Sorella by "
        f"{format_deadline(context, order)} for a full refund."
    )
    queue_order_mail(context, order, order.buyer_id, "Your order has arrived", text)


def notify_payout(context: Context, order: Order) -> None:
    text = f"We’ve sent {format_net(order)} to your payout account."
    queue_order_mail(context, order, order.seller_id, "You’ve been paid", text)


def notify_failed_payout(context: Context, order: Order, reason: str) -> None:
    text = (
        f"We couldn’t send your {format_net(order)}. {reason} "
        "Update your payout account in My shop and we’ll try again."
    )
    queue_order_mail(context, order, order.seller_id, "Your payout didn’t go through", text)


def notify_missing_payout_account(context: Context, order: Order) -> None:
    text = f"Your {format_net(order)} is ready. Add a payout account in My shop to receive it."
    queue_order_mail(context, order, order.seller_id, "Add a payout account to get paid", text)
