"""Settles attempts whose outcome is unknown, by lookup only: it never sends money."""

from collections.abc import Callable
from datetime import timedelta

from sqlalchemy import select

from sorella.context import Context
from sorella.core.jobs import process_due_rows
from sorella.payments.attempts import list_attempts
from sorella.payments.gateway import Transfer, UnconfirmedTransfer
from sorella.payments.guarded_call import PaymentOperation, look_up_transfer, record_transfer
from sorella.payments.models import AttemptStatus, OperationType, PaymentAttempt

# An adapter promises that a request still not found after this long is never applied.
IN_TRANSIT_WINDOW = timedelta(hours=1)
MIN_LOOKUP_INTERVAL = timedelta(seconds=15)
MAX_LOOKUP_INTERVAL = timedelta(minutes=5)

OperationLoader = Callable[[Context, str], PaymentOperation]


def reconcile_attempts(
    context: Context, operation_type: OperationType, load_operation: OperationLoader
) -> None:
    """Reconcile the due attempts of `operation_type`.

    `load_operation` receives an attempt's `subject_id` and returns its operation.
    """

    def reconcile_attempt_by_id(context: Context, attempt_id: int) -> None:
        attempt = context.session.get_one(PaymentAttempt, attempt_id)
        reconcile_attempt(context, load_operation(context, attempt.subject_id), attempt)

    due_ids = (
        select(PaymentAttempt.id)
        .where(
            PaymentAttempt.operation_type == operation_type,
            PaymentAttempt.reconcile_at <= context.get_time(),
        )
        .order_by(PaymentAttempt.reconcile_at)
    )
    process_due_rows(context, due_ids, reconcile_attempt_by_id)


def reconcile_attempt(
    context: Context, operation: PaymentOperation, attempt: PaymentAttempt
) -> None:
    session = context.session
    if not operation.lock_subject(context, skip_locked=True):
        return
    session.refresh(attempt)
    now = context.get_time()
    if attempt.reconcile_at is None or attempt.reconcile_at > now:
        return
    # Measured before the lookup: the request can be applied just after a "not found".
    age = now - attempt.created_at
    attempt.status = AttemptStatus.UNKNOWN
    attempt.reconcile_at = now + min(max(age, MIN_LOOKUP_INTERVAL), MAX_LOOKUP_INTERVAL)
    with context.services.gateway_bulkhead.admit_caller():
        session.commit()
        lookup_result = look_up_transfer(context, attempt.idempotency_key)

    operation.lock_subject(context)
    if isinstance(lookup_result, Transfer):
        record_transfer(context, operation, attempt, lookup_result)
        return
    attempts = list_attempts(session, attempt.idempotency_key)
    if attempt.is_settled:
        return
    if lookup_result is UnconfirmedTransfer.NOT_FOUND and age > IN_TRANSIT_WINDOW:
        attempt.settle(AttemptStatus.FAILED, context.get_time())
    operation.record_failure(context, attempts)
