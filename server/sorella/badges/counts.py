"""The tab badges, which tell a member what needs her or has changed."""

from datetime import datetime

from sqlalchemy import and_, func, or_, select, union
from sqlalchemy.dialects.mysql import insert

from sorella.accounts.models import User
from sorella.badges.models import BadgeTab, TabVisit
from sorella.badges.schemas import BadgeCounts
from sorella.context import Context
from sorella.messaging.threads import count_unread_messages
from sorella.moderation.queues import count_queues
from sorella.orders.models import CancellationReason, Order, OrderState, Payout
from sorella.orders.queries import count_orders_needing_member
from sorella.shops.counts import count_price_proposals
from sorella.verification.models import VerificationRequest

# States that a member neither caused nor has to act on, so "Needs you" never also counts them.
IS_BUYER_UPDATE = or_(
    Order.state.in_(
        [OrderState.ACCEPTED, OrderState.PICKED_UP, OrderState.CANCELLED, OrderState.REFUNDED]
    ),
    and_(Order.state == OrderState.COMPLETED, Order.claim_id.is_not(None)),
)
IS_SELLER_UPDATE = or_(
    Order.state.in_([OrderState.DELIVERED, OrderState.COMPLETED, OrderState.REFUNDED]),
    Order.cancellation_reason.in_(
        [CancellationReason.ACCEPTANCE_EXPIRED, CancellationReason.DELIVERY_FAILED]
    ),
)


def record_tab_visit(context: Context, user: User, tab: BadgeTab) -> None:
    now = context.get_time()
    context.session.execute(
        insert(TabVisit)
        .values(user_id=user.id, tab=tab, visited_at=now)
        .on_duplicate_key_update(visited_at=now)
    )


def get_visit_times(context: Context, user: User) -> dict[BadgeTab, datetime]:
    visits = context.session.scalars(select(TabVisit).filter_by(user_id=user.id))
    return dict.fromkeys(BadgeTab, user.created_at) | {
        visit.tab: visit.visited_at for visit in visits
    }


def count_updated_orders(context: Context, user: User, since: datetime) -> int:
    updated_ids = union(
        select(Order.id).where(
            Order.buyer_id == user.id, Order.updated_at > since, IS_BUYER_UPDATE
        ),
        select(Order.id).where(
            Order.seller_id == user.id, Order.updated_at > since, IS_SELLER_UPDATE
        ),
        select(Payout.order_id).where(Payout.seller_id == user.id, Payout.sent_at > since),
    )
    return context.session.scalars(select(func.count()).select_from(updated_ids.subquery())).one()


def count_verification_results(context: Context, user: User, since: datetime) -> int:
    statement = select(func.count()).where(
        VerificationRequest.user_id == user.id, VerificationRequest.reviewed_at > since
    )
    return context.session.scalars(statement).one()


def count_badges(context: Context, user: User) -> BadgeCounts:
    visit_times = get_visit_times(context, user)
    order_count = sum(count_orders_needing_member(context, user.id))
    order_count += count_updated_orders(context, user, visit_times[BadgeTab.ORDERS])
    profile_count = count_price_proposals(context.session, user.id)
    profile_count += count_verification_results(context, user, visit_times[BadgeTab.PROFILE])
    if user.is_staff:
        profile_count += sum(count_queues(context).model_dump().values())
    return BadgeCounts(
        orders=order_count, messages=count_unread_messages(context, user), profile=profile_count
    )
