"""Everything that staff see when they decide a claim."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, func, select

from sorella.accounts.models import User
from sorella.claims.guards import get_staff_options, summarize_attempts
from sorella.claims.models import Claim, ClaimStatus
from sorella.claims.queue import find_next_claim_id
from sorella.claims.schemas import (
    ClaimHistory,
    ClaimRefundAttempt,
    ClaimReviewResponse,
    DecisionBlocker,
    SoldListing,
)
from sorella.claims.serialization import build_claim_response
from sorella.context import Context
from sorella.media.urls import build_photo_url
from sorella.orders.models import Order, OrderState
from sorella.orders.schemas import OrderTimelineEntry
from sorella.payments.attempts import list_attempts
from sorella.payments.models import PaymentAttempt

UNFULFILLED_STATES = (OrderState.PENDING_PAYMENT, OrderState.CANCELLED)


def build_history(
    context: Context,
    claim: Claim,
    member: User,
    is_her_order: ColumnElement[bool],
    is_her_claim: ColumnElement[bool],
) -> ClaimHistory:
    order_count = context.session.execute(
        select(func.count()).where(is_her_order, Order.state.not_in(UNFULFILLED_STATES))
    ).scalar_one()
    other_statuses = context.session.scalars(
        select(Claim.status).where(is_her_claim, Claim.id != claim.id)
    ).all()
    return ClaimHistory(
        name=member.public_name,
        order_count=order_count,
        other_claim_count=len(other_statuses),
        refunded_claim_count=other_statuses.count(ClaimStatus.REFUNDED),
    )


def build_buyer_history(context: Context, claim: Claim) -> ClaimHistory:
    buyer = claim.order.buyer
    return build_history(
        context, claim, buyer, Order.buyer_id == buyer.id, Claim.buyer_id == buyer.id
    )


def build_seller_history(context: Context, claim: Claim) -> ClaimHistory:
    seller = claim.order.seller
    return build_history(
        context, claim, seller, Order.seller_id == seller.id, Claim.seller_id == seller.id
    )


def build_order_timeline(order: Order) -> list[OrderTimelineEntry]:
    """List the states from payment on, with a delivery that was recorded during the dispute."""
    times = {entry.state: entry.at for entry in order.timeline}
    times.pop(OrderState.PENDING_PAYMENT, None)
    if order.delivered_at:
        times.setdefault(OrderState.DELIVERED, order.delivered_at)
    entries = [OrderTimelineEntry(state=state, at=time) for state, time in times.items()]
    return sorted(entries, key=lambda entry: entry.at)


def fetch_staff_names(context: Context, staff_ids: Sequence[str | None]) -> dict[str | None, str]:
    users = context.session.scalars(select(User).where(User.id.in_(filter(None, staff_ids))))
    return {user.id: user.public_name for user in users}


def build_attempt(context: Context, attempt: PaymentAttempt, staff_name: str) -> ClaimRefundAttempt:
    return ClaimRefundAttempt(
        id=attempt.id,
        status=attempt.get_status(context.get_time()),
        reason=attempt.reason,
        staff_name=staff_name,
        created_at=attempt.created_at,
    )


def build_sold_listing(context: Context, order: Order) -> SoldListing:
    return SoldListing(
        description=order.description,
        condition=order.condition,
        size=order.size,
        photo_urls=[build_photo_url(context.settings, photo_id) for photo_id in order.photo_ids],
    )


def serialize_review(context: Context, claim: Claim, staff: User) -> ClaimReviewResponse:
    is_party = claim.is_party(staff)
    attempts = [] if is_party else list_attempts(context.session, claim.id)
    decided_by = None if is_party else claim.decided_by
    names = fetch_staff_names(context, [decided_by, *(attempt.actor_id for attempt in attempts)])
    options = get_staff_options(context, staff, claim)
    can_decide = (
        claim.is_open and options.refund_blocker is not DecisionBlocker.CONFLICT_OF_INTEREST
    )
    return ClaimReviewResponse(
        **dict(build_claim_response(context, claim, staff, options.allowed_actions)),
        listing=build_sold_listing(context, claim.order),
        order_timeline=build_order_timeline(claim.order),
        tracking_no=claim.order.tracking_no,
        buyer_history=None if is_party else build_buyer_history(context, claim),
        seller_history=None if is_party else build_seller_history(context, claim),
        refund_status=summarize_attempts(attempts, context.get_time()),
        refund_attempts=[
            build_attempt(context, attempt, names[attempt.actor_id]) for attempt in attempts
        ],
        refund_blocker=options.refund_blocker,
        reject_blocker=options.reject_blocker,
        decided_by=decided_by,
        decided_by_name=names.get(decided_by),
        next_claim_id=None if can_decide else find_next_claim_id(context, staff),
    )
