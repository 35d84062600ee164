"""Lists and counts a member's orders."""

from sqlalchemy import func, select
from sqlalchemy.orm import selectinload

from sorella.accounts.models import User
from sorella.context import Context
from sorella.core.pagination import fetch_page
from sorella.orders.models import Order, OrderSection
from sorella.orders.schemas import OrderListQuery, OrderPage
from sorella.orders.serialization import build_order_summary
from sorella.shops.ownership import get_accessible_shop


def list_orders(context: Context, user: User, query: OrderListQuery) -> OrderPage:
    """List orders by section, and newest first within each."""
    # With joins, MySQL can sort all of her orders instead of reading one page of the index.
    statement = select(Order).options(
        selectinload(Order.shop),
        selectinload(Order.buyer),
        selectinload(Order.seller),
        selectinload(Order.payout),
    )
    is_buying = query.side == "buying" and query.shop_id is None
    if is_buying:
        statement = statement.where(Order.buyer_id == user.id)
    else:
        seller_id = (
            get_accessible_shop(context, user, query.shop_id).owner_id if query.shop_id else user.id
        )
        statement = statement.where(Order.seller_id == seller_id, Order.seller_section.is_not(None))
    section = Order.buyer_section if is_buying else Order.seller_section
    page = fetch_page(context.session, statement, query, [section, Order.created_at, Order.id])
    items = [build_order_summary(context, order, user) for order in page.rows]
    return OrderPage(items=items, next_cursor=page.next_cursor)


def count_orders_needing_member(context: Context, user_id: str) -> tuple[int, int]:
    """Return the size of her "Needs you" section as a buyer, then as a seller."""
    purchases = select(func.count()).where(
        Order.buyer_id == user_id, Order.buyer_section == OrderSection.NEEDS_YOU
    )
    sales = select(func.count()).where(
        Order.seller_id == user_id, Order.seller_section == OrderSection.NEEDS_YOU
    )
    buying_count, selling_count = context.session.execute(
        select(purchases.scalar_subquery(), sales.scalar_subquery())
    ).one()
    return buying_count, selling_count
