"""Who may see an order, and the lock that guards it."""

import enum

from sqlalchemy import select

from sorella.accounts.models import User
from sorella.audit.entries import has_acted_for_shop
from sorella.context import Context
from sorella.core.database import lock_row
from sorella.core.errors import ConflictOfInterestError, NotFoundError
from sorella.orders.models import Order


class OrderRole(enum.StrEnum):
    BUYER = "buyer"
    SELLER = "seller"
    # Staff who manage the seller's shop.
    MANAGER = "manager"


class OrderNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("We couldn’t find that order.")


def get_role(order: Order, user: User) -> OrderRole:
    """Return the role of `user`, or raise if she may not see `order`."""
    if user.id == order.buyer_id:
        return OrderRole.BUYER
    if order.paid_at and user.id == order.seller_id:
        return OrderRole.SELLER
    if order.paid_at and order.shop.is_managed_by(user):
        return OrderRole.MANAGER
    raise OrderNotFoundError


def load_order(context: Context, order_id: str) -> Order:
    order = context.session.get(Order, order_id)
    if order is None:
        raise OrderNotFoundError
    return order


def load_order_as(context: Context, order_id: str, user: User, *roles: OrderRole) -> Order:
    """Return the order if `user` has one of `roles` in it."""
    order = load_order(context, order_id)
    if get_role(order, user) not in roles:
        raise OrderNotFoundError
    return order


def lock_members(context: Context, user_ids: list[str], *, is_shared: bool) -> None:
    context.session.scalars(
        select(User)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(read=is_shared)
        .execution_options(populate_existing=True)
    ).all()


def lock_order(context: Context, order: Order, *, skip_locked: bool = False) -> bool:
    """Lock and refresh `order`. Return False if `skip_locked` is set and it was skipped.

    Both members are share-locked first. Inserting mail takes those locks through its foreign
    key anyway, and taking them after the order's would deadlock with account deletion.
    """
    lock_members(context, [order.buyer_id, order.seller_id], is_shared=True)
    return lock_row(context.session, Order, order.id, skip_locked=skip_locked) is not None


def has_conflict_of_interest(context: Context, staff: User, order: Order) -> bool:
    """Return whether `staff` bought or sold `order`, or worked on it for a managed shop."""
    return staff.id in (order.buyer_id, order.seller_id) or has_acted_for_shop(
        context, staff.id, [order.id, order.listing_id]
    )


def check_conflict_of_interest(context: Context, staff: User, order: Order) -> None:
    if has_conflict_of_interest(context, staff, order):
        raise ConflictOfInterestError
