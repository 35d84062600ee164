"""A seller's totals."""

from sqlalchemy import func, select

from sorella.accounts.models import User
from sorella.context import Context
from sorella.orders.models import OPEN_STATES, Order, OrderState, Payout, PayoutStatus
from sorella.orders.schemas import EarningsResponse, FailedPayout, NextPayout
from sorella.shops.models import Shop

PAID_OPEN_STATES = [state for state in OPEN_STATES if state is not OrderState.PENDING_PAYMENT]


def calculate_earnings(context: Context, seller: User) -> EarningsResponse:
    session = context.session
    payout_sums = session.execute(
        select(Payout.status, func.sum(Payout.amount_minor))
        .where(Payout.seller_id == seller.id)
        .group_by(Payout.status)
    )
    minor_by_status = {status: int(amount_minor) for status, amount_minor in payout_sums}
    open_orders_minor = session.scalar(
        select(func.sum(Order.item_minor * Order.quantity - Order.fee_minor)).where(
            Order.seller_id == seller.id, Order.state.in_(PAID_OPEN_STATES)
        )
    )
    payouts = select(Payout).where(Payout.seller_id == seller.id).limit(1)
    next_payout = session.scalar(
        payouts.where(Payout.status == PayoutStatus.SCHEDULED).order_by(Payout.due_at)
    )
    last_failed_payout = session.scalar(
        payouts.where(Payout.status == PayoutStatus.FAILED).order_by(Payout.due_at.desc())
    )
    # Every completed order has exactly one payout, of its net.
    total_minor = sum(minor_by_status.values())
    unsent_minor = total_minor - minor_by_status.get(PayoutStatus.SENT, 0)
    return EarningsResponse(
        currency=context.settings.currency,
        total_minor=total_minor,
        pending_minor=unsent_minor + int(open_orders_minor or 0),
        next_payout=NextPayout.model_validate(next_payout) if next_payout else None,
        failed_payout=FailedPayout(
            amount_minor=minor_by_status.get(PayoutStatus.FAILED, 0),
            reason=last_failed_payout.failure_reason or "",
        )
        if last_failed_payout
        else None,
        payout_account_last_four=session.scalar(
            select(Shop.payout_account_last_four).where(Shop.owner_id == seller.id)
        ),
    )
