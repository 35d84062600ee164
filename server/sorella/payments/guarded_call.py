"""The one mechanism that moves money: commit an attempt, call the gateway, record the outcome."""

import time
from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass
from typing import ClassVar

import structlog

from sorella.context import Context
from sorella.core import limits
from sorella.payments.attempts import has_succeeded, list_attempts
from sorella.payments.gateway import Refusal, Transfer, UnconfirmedTransfer
from sorella.payments.models import PENDING_TIMEOUT, AttemptStatus, OperationType, PaymentAttempt
from sorella.payments.requests import GatewayRequest

logger = structlog.get_logger()


class PaymentOperation(ABC):
    """The caller's part of a money movement: its lock, its precondition and its effects.

    Every method other than `lock_subject` runs under that lock and must not commit.
    """

    operation_type: ClassVar[OperationType]
    subject_id: str
    idempotency_key: str

    @abstractmethod
    def lock_subject(self, context: Context, *, skip_locked: bool = False) -> bool:
        """Lock and refresh the subject row. Return False if it was skipped."""

    @abstractmethod
    def prepare_request(self, context: Context) -> GatewayRequest:
        """Check the precondition and return the request. Writes commit with the attempt."""

    @abstractmethod
    def record_success(self, context: Context, transfer: Transfer) -> None:
        """Apply the effects. Runs once per idempotency key."""

    @abstractmethod
    def record_failure(self, context: Context, attempts: Sequence[PaymentAttempt]) -> None:
        """React to an attempt that is `failed` or `unknown`. `attempts` are all of the key's."""


@dataclass(frozen=True)
class PaymentOutcome:
    """`pending` means that another call is in progress. `reason` is set for `failed`."""

    status: AttemptStatus
    reason: str | None = None


def execute_payment(
    context: Context, operation: PaymentOperation, actor_id: str | None = None
) -> PaymentOutcome:
    """Move the money of `operation` at most once. Commits, and holds no lock during the call."""
    session = context.session
    operation.lock_subject(context)
    now = context.get_time()
    statuses = {
        attempt.get_status(now) for attempt in list_attempts(session, operation.idempotency_key)
    }
    for blocking_status in (AttemptStatus.SUCCEEDED, AttemptStatus.PENDING):
        if blocking_status in statuses:
            session.commit()
            return PaymentOutcome(blocking_status)

    request = operation.prepare_request(context)
    needs_lookup = AttemptStatus.UNKNOWN in statuses
    # Admission comes before the commit, so that a refused caller leaves no attempt behind.
    with context.services.gateway_bulkhead.admit_caller():
        admitted_at = context.get_time()
        attempt = PaymentAttempt(
            operation_type=operation.operation_type,
            idempotency_key=operation.idempotency_key,
            subject_id=operation.subject_id,
            amount_minor=request.amount_minor,
            status=AttemptStatus.PENDING,
            actor_id=actor_id,
            created_at=admitted_at,
            reconcile_at=admitted_at + PENDING_TIMEOUT,
        )
        session.add(attempt)
        session.commit()
        response = call_gateway(
            context, request, attempt.idempotency_key, needs_lookup=needs_lookup
        )

    operation.lock_subject(context)
    outcome = record_response(context, operation, attempt, response)
    session.commit()
    return outcome


def look_up_transfer(context: Context, idempotency_key: str) -> Transfer | UnconfirmedTransfer:
    """Call `get_transfer`. A lookup that fails proves nothing, so it counts as processing."""
    try:
        return context.services.gateway_bulkhead.call_with_timeout(
            lambda: context.services.payment_gateway.get_transfer(idempotency_key),
            context.settings.provider_timeout_seconds,
        )
    except Exception as error:
        log_gateway_error(idempotency_key, error)
        return UnconfirmedTransfer.PROCESSING


def call_gateway(
    context: Context, request: GatewayRequest, idempotency_key: str, *, needs_lookup: bool
) -> Transfer | Refusal | None:
    """Return the gateway's response, or None if the outcome is unknown.

    The lookup and the request share one timeout.
    """
    deadline = time.monotonic() + context.settings.provider_timeout_seconds
    if needs_lookup:
        lookup_result = look_up_transfer(context, idempotency_key)
        if isinstance(lookup_result, Transfer):
            return lookup_result
        if lookup_result is UnconfirmedTransfer.PROCESSING:
            return None
    try:
        return context.services.gateway_bulkhead.call_with_timeout(
            lambda: request.send(context.services.payment_gateway, idempotency_key),
            deadline - time.monotonic(),
        )
    except Exception as error:
        log_gateway_error(idempotency_key, error)
        return None


def log_gateway_error(idempotency_key: str, error: Exception) -> None:
    # An adapter's error text can contain personal data, so only its type is logged.
    logger.warning(
        "gateway_call_failed", idempotency_key=idempotency_key, error_type=type(error).__name__
    )


def record_transfer(
    context: Context, operation: PaymentOperation, attempt: PaymentAttempt, transfer: Transfer
) -> None:
    """Settle `attempt` and every unsettled attempt of its key, and apply the effects once."""
    attempts = list_attempts(context.session, operation.idempotency_key)
    if has_succeeded(attempts):
        return
    for key_attempt in attempts:
        if key_attempt is attempt or not key_attempt.is_settled:
            key_attempt.settle(AttemptStatus.SUCCEEDED, context.get_time())
            key_attempt.reference = transfer.reference
    operation.record_success(context, transfer)


def record_response(
    context: Context,
    operation: PaymentOperation,
    attempt: PaymentAttempt,
    response: Transfer | Refusal | None,
) -> PaymentOutcome:
    if isinstance(response, Transfer):
        record_transfer(context, operation, attempt, response)
        return PaymentOutcome(AttemptStatus.SUCCEEDED)

    attempts = list_attempts(context.session, operation.idempotency_key)
    if has_succeeded(attempts):
        # Reconciliation found the transfer while the call was in progress.
        return PaymentOutcome(AttemptStatus.SUCCEEDED)
    if response is None:
        attempt.status = AttemptStatus.UNKNOWN
        attempt.reconcile_at = context.get_time()
    else:
        attempt.settle(AttemptStatus.FAILED, context.get_time())
        attempt.reason = response.reason[: limits.MAX_REASON_LENGTH]
    operation.record_failure(context, attempts)
    return PaymentOutcome(attempt.status, attempt.reason)
