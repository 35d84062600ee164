"""The last guards against a refund and a payout for one order, below the state machine."""

import pytest

from sorella.core.database import generate_id
from sorella.orders.completion import complete_order
from sorella.orders.disputes import DisputeRefund
from sorella.orders.models import OrderState
from sorella.orders.payouts import PayoutOperation
from sorella.orders.transitions import OrderEvent
from sorella.payments.guarded_call import execute_payment


def test_refund_requires_that_no_payout_exists(context, completed_order):
    completed_order.state = OrderState.DISPUTED

    with pytest.raises(RuntimeError, match="Refund requires a charge and no payout"):
        execute_payment(context, DisputeRefund(completed_order, generate_id()))


def test_payout_requires_that_every_refund_failed(context, gateway_faults, create_order):
    order = create_order(OrderState.DISPUTED)
    gateway_faults.delay_requests()
    execute_payment(context, DisputeRefund(order, order.claim_id))
    complete_order(context, order, OrderEvent.REJECT_CLAIM)

    with pytest.raises(RuntimeError, match="Payout requires that every refund failed"):
        execute_payment(context, PayoutOperation(context, order))
