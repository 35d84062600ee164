from sqlalchemy import select

from sorella.claims.models import Claim
from sorella.claims.refund import ClaimRefund
from sorella.context import Context
from sorella.core.jobs import Job
from sorella.payments.models import OperationType
from sorella.payments.reconciliation import reconcile_attempts


def load_claim_refund(context: Context, order_id: str) -> ClaimRefund:
    return ClaimRefund(context.session.scalars(select(Claim).filter_by(order_id=order_id)).one())


def reconcile_claim_refunds(context: Context) -> None:
    reconcile_attempts(context, OperationType.CLAIM_REFUND, load_claim_refund)


JOBS: list[Job] = [reconcile_claim_refunds]
