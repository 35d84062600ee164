"""Queries on payment attempts."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from sorella.payments.models import AttemptStatus, PaymentAttempt


def list_attempts(session: Session, idempotency_key: str) -> Sequence[PaymentAttempt]:
    """Return the attempts of `idempotency_key`, oldest first, refreshed from the database."""
    return session.scalars(
        select(PaymentAttempt)
        .where(PaymentAttempt.idempotency_key == idempotency_key)
        .order_by(PaymentAttempt.id)
        .execution_options(populate_existing=True)
    ).all()


def has_succeeded(attempts: Sequence[PaymentAttempt]) -> bool:
    return any(attempt.status is AttemptStatus.SUCCEEDED for attempt in attempts)


def have_all_failed(attempts: Sequence[PaymentAttempt]) -> bool:
    """Return whether it is certain that no money moved. True if there is no attempt."""
    return all(attempt.status is AttemptStatus.FAILED for attempt in attempts)
