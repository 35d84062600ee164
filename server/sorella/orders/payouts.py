"""Pays sellers."""

from collections.abc import Sequence

from sqlalchemy import select, update

from sorella.accounts.models import User
from sorella.context import Context
from sorella.core.errors import ConflictError, InvalidFieldsError
from sorella.orders.models import (
    UNSENT_PAYOUT_STATUSES,
    Order,
    OrderAlertType,
    Payout,
    PayoutStatus,
)
from sorella.orders.notifications import notify_failed_payout, notify_payout
from sorella.orders.operations import FAILURE_COUNT_FOR_ALERT, OrderOperation, find_payout
from sorella.payments.attempts import have_all_failed, list_attempts
from sorella.payments.gateway import BankAccount, Refusal, Transfer
from sorella.payments.models import OperationType, PaymentAttempt
from sorella.payments.requests import PayoutRequest
from sorella.shops.models import Shop
from sorella.shops.ownership import ensure_shop


class PayoutOperation(OrderOperation):
    operation_type = OperationType.PAYOUT

    def __init__(self, context: Context, order: Order) -> None:
        payout = find_payout(context, order.id)
        if payout is None:
            raise ValueError(f"Order has no payout: order_id={order.id}, state={order.state}")
        super().__init__(order, payout.id)
        self.payout = payout
        # The account that this object sent the payout to.
        self.account_ref: str | None = None

    def lock_subject(self, context: Context, *, skip_locked: bool = False) -> bool:
        is_locked = super().lock_subject(context, skip_locked=skip_locked)
        context.session.refresh(self.payout)
        return is_locked

    def fetch_account_ref(self, context: Context) -> str | None:
        return context.session.scalar(
            select(Shop.payout_account_ref).where(Shop.id == self.order.shop_id)
        )

    def prepare_request(self, context: Context) -> PayoutRequest:
        order = self.order
        if order.claim_id and not have_all_failed(list_attempts(context.session, order.claim_id)):
            raise RuntimeError(f"Payout requires that every refund failed: order_id={order.id}")
        account_ref = self.fetch_account_ref(context)
        if account_ref is None:
            raise ConflictError("payout_account_missing", "The seller has no payout account yet.")
        self.payout.status = PayoutStatus.SCHEDULED
        # Scheduled before the call, so that a crash is retried too.
        self.payout.next_attempt_at = context.get_time() + self.calculate_retry_delay(context)
        self.account_ref = account_ref
        return PayoutRequest(account_ref, self.payout.amount_minor)

    def record_success(self, context: Context, transfer: Transfer) -> None:
        self.payout.status = PayoutStatus.SENT
        self.payout.sent_at = context.get_time()
        self.payout.next_attempt_at = None
        self.order.clear_alert()
        notify_payout(context, self.order)

    def record_failure(self, context: Context, attempts: Sequence[PaymentAttempt]) -> None:
        last_attempt = attempts[-1]
        if last_attempt.reason is not None:
            self.record_refusal(context, last_attempt.reason)
        elif len(attempts) >= FAILURE_COUNT_FOR_ALERT:
            opens_at = attempts[FAILURE_COUNT_FOR_ALERT - 1].created_at
            self.order.set_alert(OrderAlertType.PAYOUT_UNCONFIRMED, opens_at)
        else:
            self.update_unconfirmed_alert(OrderAlertType.PAYOUT_UNCONFIRMED, attempts)

    def record_refusal(self, context: Context, reason: str) -> None:
        # Nothing was sent during reconciliation, and a refusal of an account that the seller
        # replaced during the call says nothing about the new one.
        if self.account_ref is None or self.account_ref != self.fetch_account_ref(context):
            return
        self.payout.status = PayoutStatus.FAILED
        self.payout.failure_reason = reason
        self.payout.next_attempt_at = None
        if self.order.alert_type is not OrderAlertType.PAYOUT_FAILED:
            self.order.set_alert(OrderAlertType.PAYOUT_FAILED, context.get_time())
            notify_failed_payout(context, self.order, reason)


def set_payout_account(context: Context, seller: User, bank_account: BankAccount) -> None:
    """Register `bank_account`, and reschedule the payouts that were waiting for one."""
    session = context.session
    # Frees the database connection for the duration of the call.
    session.commit()
    account = context.services.gateway_bulkhead.call_provider(
        lambda: context.services.payment_gateway.register_payout_account(bank_account),
        context.settings.provider_timeout_seconds,
    )
    if isinstance(account, Refusal):
        raise InvalidFieldsError({"accountNumber": account.reason})

    # It locks the seller, which excludes every `lock_order` on her orders.
    shop = ensure_shop(context, seller)
    shop.payout_account_ref = account.reference
    shop.payout_account_last_four = account.last_four_digits
    session.execute(
        update(Order)
        .where(
            Order.id == Payout.order_id,
            Payout.seller_id == seller.id,
            Payout.status == PayoutStatus.FAILED,
        )
        .values(alert_type=None, alert_at=None)
        .execution_options(synchronize_session=False)
    )
    session.execute(
        update(Payout)
        .where(Payout.seller_id == seller.id, Payout.status.in_(UNSENT_PAYOUT_STATUSES))
        .values(status=PayoutStatus.SCHEDULED, next_attempt_at=Payout.due_at)
    )
