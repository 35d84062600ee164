"""The orders of managed shops that staff have yet to accept or decline."""

from sqlalchemy import func, select

from sorella.context import Context
from sorella.orders.models import Order, OrderState
from sorella.shops.models import ManagedStatus, Shop


def count_waiting_orders_by_shop(context: Context) -> dict[str, int]:
    """Count the paid orders of each managed shop that has any."""
    rows = context.session.execute(
        select(Shop.id, func.count())
        .join(Order, Order.seller_id == Shop.owner_id)
        .where(Shop.managed_status == ManagedStatus.ACTIVE, Order.state == OrderState.PAID)
        .group_by(Shop.owner_id, Shop.id)
    )
    return dict(rows.all())
