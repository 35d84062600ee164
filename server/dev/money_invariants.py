"""Assertions that compare orders and stock with the fake gateway's own records."""

from collections.abc import Iterable, Sequence

from dev.fakes.gateway import GatewayCall
from sorella.listings.models import Listing, ListingState
from sorella.orders.models import Order, OrderState

# An operation and its amount in minor units.
AppliedTransfer = tuple[str, int]


def group_transfers(
    orders: Sequence[Order], calls: Iterable[GatewayCall]
) -> dict[str, list[AppliedTransfer]]:
    """Return the transfers that `calls` applied, by order id."""
    order_ids = {}
    for order in orders:
        payout_id = order.payout.id if order.payout else None
        for key in (order.id, f"cancel-{order.id}", order.claim_id, payout_id):
            order_ids[key] = order.id
    transfers: dict[str, list[AppliedTransfer]] = {order.id: [] for order in orders}
    for call in calls:
        if call.is_applied:
            transfer = (call.operation_type, call.amount_minor)
            transfers[order_ids[call.idempotency_key]].append(transfer)
    return transfers


def check_transfers(order: Order, transfers: list[AppliedTransfer]) -> None:
    charge, refund = ("charge", order.total_minor), ("refund", order.total_minor)
    payout = ("payout", order.net_minor)
    # At most one charge, followed by at most one refund or one payout.
    assert transfers in ([], [charge], [charge, refund], [charge, payout]), transfers
    # The order claims nothing that the gateway has not done.
    assert charge in transfers or order.paid_at is None
    assert refund in transfers or (order.state is not OrderState.REFUNDED and not order.refunded_at)
    assert payout in transfers or order.payout is None or order.payout.sent_at is None
    # A refunded buyer's seller is never owed a payout.
    assert refund not in transfers or order.payout is None


def check_stock(listing: Listing, initial_quantity: int, orders: Sequence[Order]) -> None:
    """`orders` are those placed since `listing` had `initial_quantity`."""
    sold_orders = [o for o in orders if o.paid_at and o.state is not OrderState.CANCELLED]
    reserving_orders = [order for order in orders if order.has_stock_reservation]
    assert listing.quantity == initial_quantity - sum(order.quantity for order in sold_orders)
    assert listing.reserved_quantity == sum(order.quantity for order in reserving_orders)
    assert listing.state is not ListingState.ACTIVE or listing.quantity > 0
