"""The mail that a claim causes. It never quotes a member's text or a gateway error."""

from sorella.context import Context
from sorella.orders.models import Order
from sorella.orders.notifications import format_net, format_total, queue_order_mail


def notify_claim_filed(context: Context, order: Order) -> None:
    buyer_text = (
        f"Your {format_total(order)} stays on hold while our team reviews your report. "
        "Keep the item and its packaging until we decide."
    )
    queue_order_mail(context, order, order.buyer_id, "We have your report", buyer_text)
    seller_text = (
        f"The buyer reported a problem, so your payout of {format_net(order)} is on hold. "
        "Open the order in Sorella to see her photos and reply. Our team may decide without "
        "waiting."
    )
    queue_order_mail(context, order, order.seller_id, "A buyer reported a problem", seller_text)


def notify_claim_refunded(context: Context, order: Order) -> None:
    buyer_text = (
        f"We’ve refunded {format_total(order)}. Banks can take up to 10 working days to show it. "
        "You don’t need to return the item."
    )
    queue_order_mail(context, order, order.buyer_id, "Your claim was approved", buyer_text)
    seller_text = (
        "We reviewed the claim and refunded the buyer. There is no payout and no fee for this "
        "order, and the item isn’t returned."
    )
    queue_order_mail(context, order, order.seller_id, "The buyer was refunded", seller_text)


def notify_claim_rejected(context: Context, order: Order, reason: str) -> None:
    buyer_text = f"We reviewed your claim and can’t refund this order.\n\nReason: {reason}"
    queue_order_mail(context, order, order.buyer_id, "Your claim wasn’t approved", buyer_text)
    seller_text = (
        f"We didn’t approve the buyer’s claim, so your payout of {format_net(order)} is "
        f"scheduled.\n\nReason: {reason}"
    )
    queue_order_mail(context, order, order.seller_id, "Decided in your favour", seller_text)
