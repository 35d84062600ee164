"""The staff queue of orders that would otherwise hold someone's money."""

from sqlalchemy import func, select
from sqlalchemy.orm import selectinload

from sorella.accounts.models import User
from sorella.audit.entries import record_audit_entry
from sorella.context import Context
from sorella.core.errors import ApiError, ConflictError
from sorella.core.pagination import PageQuery, fetch_page
from sorella.media.urls import build_thumbnail_url
from sorella.orders.access import check_conflict_of_interest, load_order, lock_order
from sorella.orders.booking import rebook_pickup
from sorella.orders.cancellation import CancellationRefund, cancel_order
from sorella.orders.charges import Charge
from sorella.orders.models import CancellationReason, Order, OrderAlertType, OrderState
from sorella.orders.payouts import PayoutOperation
from sorella.orders.schemas import OrderAlert, OrderAlertAction, OrderAlertPage
from sorella.orders.serialization import build_pickup_window
from sorella.payments.attempts import list_attempts
from sorella.payments.guarded_call import PaymentOutcome, execute_payment
from sorella.payments.models import AttemptStatus, OperationType, PaymentAttempt
from sorella.payments.reconciliation import reconcile_attempt

# An order's state says which kind of alert it has. A parcel in transit has no call to retry.
ACTIONS_BY_STATE = {
    OrderState.ACCEPTED: [
        OrderAlertAction.RETRY,
        OrderAlertAction.MARK_DELIVERED,
        OrderAlertAction.CANCEL,
    ],
    OrderState.PICKED_UP: [OrderAlertAction.MARK_DELIVERED, OrderAlertAction.CANCEL],
    OrderState.DISPUTED: [OrderAlertAction.REVIEW_CLAIM],
    OrderState.CANCELLED: [OrderAlertAction.RETRY],
    OrderState.COMPLETED: [OrderAlertAction.RETRY],
}
REFUSAL_ALERT_TYPES = (OrderAlertType.REFUND_FAILED, OrderAlertType.PAYOUT_FAILED)


def count_open_alerts(context: Context) -> int:
    return context.session.execute(
        select(func.count()).where(Order.alert_at <= context.get_time())
    ).scalar_one()


def list_open_alerts(context: Context, staff: User, query: PageQuery) -> OrderAlertPage:
    """List the open alerts, oldest first."""
    statement = (
        select(Order)
        .where(Order.alert_at <= context.get_time())
        .options(selectinload(Order.shop), selectinload(Order.buyer))
    )
    page = fetch_page(
        context.session, statement, query, [Order.alert_at, Order.id], is_descending=False
    )
    # Staff who are the buyer or the seller do not receive the provider's answers.
    disclosed_ids = [
        order.id
        for order in page.rows
        if order.alert_type in REFUSAL_ALERT_TYPES
        and staff.id not in (order.buyer_id, order.seller_id)
    ]
    refusals = context.session.execute(
        select(PaymentAttempt.subject_id, PaymentAttempt.reason)
        .where(
            PaymentAttempt.subject_id.in_(disclosed_ids),
            PaymentAttempt.operation_type != OperationType.CHARGE,
            PaymentAttempt.reason.is_not(None),
        )
        .order_by(PaymentAttempt.id)
    )
    last_reasons = {refusal.subject_id: refusal.reason for refusal in refusals}
    items = [build_alert(context, order, last_reasons.get(order.id)) for order in page.rows]
    return OrderAlertPage(items=items, next_cursor=page.next_cursor)


def build_alert(context: Context, order: Order, reason: str | None) -> OrderAlert:
    return OrderAlert(
        order_id=order.id,
        type=order.alert_type,
        opened_at=order.alert_at,
        reason=reason,
        allowed_actions=ACTIONS_BY_STATE.get(order.state, []),
        reference_code=order.reference_code,
        state=order.state,
        title=order.title,
        thumbnail_url=build_thumbnail_url(context.settings, order.photo_ids[0]),
        shop_name=order.shop.name,
        buyer_name=order.buyer.public_name,
        currency=order.currency,
        total_minor=order.total_minor,
        net_minor=order.net_minor,
        tracking_no=order.tracking_no,
        pickup_window=build_pickup_window(order),
        claim_id=order.claim_id,
    )


def start_alert_action(
    context: Context, staff: User, order_id: str, action: OrderAlertAction
) -> Order:
    """Lock the order, check that `staff` may take `action` on its alert, and audit it."""
    order = load_order(context, order_id)
    lock_order(context, order)
    check_conflict_of_interest(context, staff, order)
    if order.alert_at is None or order.alert_at > context.get_time():
        raise ConflictError("alert_closed", "This alert has already been resolved.")
    if action not in ACTIONS_BY_STATE.get(order.state, []):
        raise ConflictError("action_not_allowed", "That isn’t possible for this alert.")
    record_audit_entry(context, staff.id, f"order_alert.{action}", order.id)
    return order


def cancel_alerted_order(context: Context, staff: User, order_id: str) -> None:
    order = start_alert_action(context, staff, order_id, OrderAlertAction.CANCEL)
    cancel_order(context, order, CancellationReason.DELIVERY_FAILED)


def retry_alert(context: Context, staff: User, order_id: str) -> None:
    """Repeat the call that the alert is about. Commits, and raises if the call fails again."""
    order = start_alert_action(context, staff, order_id, OrderAlertAction.RETRY)
    if order.state is OrderState.ACCEPTED:
        is_booked = rebook_pickup(context, order)
        context.session.commit()
        if not is_booked:
            raise ApiError(502, "booking_failed", "The courier still isn’t taking this booking.")
    elif order.state is OrderState.COMPLETED:
        check_retry_outcome(execute_payment(context, PayoutOperation(context, order), staff.id))
    elif order.payment_ref:
        check_retry_outcome(execute_payment(context, CancellationRefund(order), staff.id))
    else:
        check_retry_outcome(look_up_charge(context, order))


def look_up_charge(context: Context, order: Order) -> PaymentOutcome:
    """Reconcile the charge of a cancelled order now. It is never sent again."""
    charge = Charge(order)
    attempts = list_attempts(context.session, charge.idempotency_key)
    attempt = next(attempt for attempt in attempts if not attempt.is_settled)
    attempt.reconcile_at = context.get_time()
    reconcile_attempt(context, charge, attempt)
    context.session.commit()
    return PaymentOutcome(AttemptStatus.SUCCEEDED if attempt.is_settled else AttemptStatus.UNKNOWN)


def check_retry_outcome(outcome: PaymentOutcome) -> None:
    match outcome.status:
        case AttemptStatus.FAILED:
            raise ApiError(502, "transfer_refused", outcome.reason or "It was refused again.")
        case AttemptStatus.PENDING:
            raise ConflictError("transfer_in_progress", "It’s being sent now. Check again shortly.")
        case AttemptStatus.UNKNOWN:
            raise ApiError(
                504,
                "transfer_unconfirmed",
                "The payment provider hasn’t confirmed it yet. Retrying is safe.",
            )
