"""The order's part of a claim. Each function expects a locked order."""

from sorella.context import Context
from sorella.orders.models import Order, OrderState
from sorella.orders.operations import RefundOperation
from sorella.orders.transitions import (
    InvalidTransitionError,
    OrderEvent,
    apply_event,
    update_sections,
)
from sorella.payments.gateway import Transfer
from sorella.payments.models import OperationType
from sorella.payments.requests import RefundRequest


def dispute_order(context: Context, order: Order, claim_id: str) -> None:
    """Move `order` to `disputed`, which stops its automatic completion."""
    apply_event(context, order, OrderEvent.OPEN_CLAIM)
    order.claim_id = claim_id


def record_seller_reply(order: Order) -> None:
    order.has_seller_replied = True
    update_sections(order)


class DisputeRefund(RefundOperation):
    """Refunds a disputed order, keyed by its claim id. `claims` adds the claim's own effects."""

    operation_type = OperationType.CLAIM_REFUND

    def prepare_request(self, context: Context) -> RefundRequest:
        if self.order.state is not OrderState.DISPUTED:
            raise InvalidTransitionError(self.order, OrderEvent.REFUND_CLAIM)
        return super().prepare_request(context)

    def record_success(self, context: Context, transfer: Transfer) -> None:
        super().record_success(context, transfer)
        apply_event(context, self.order, OrderEvent.REFUND_CLAIM)
