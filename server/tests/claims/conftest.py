from unittest.mock import Mock

import pytest

from dev.fakes.gateway import FakePaymentGateway, GatewayOutcome
from sorella.claims.decisions import refund_claim
from tests.support.claims import create_claim


@pytest.fixture
def claim(context, buyer, seller):
    return create_claim(context, buyer, seller)


@pytest.fixture
def staff_client(connect, staff):
    return connect(staff)


@pytest.fixture
def gateway(context):
    return context.services.payment_gateway


class ProcessExit(BaseException):
    """Ends a refund as a killed process would: no exception handler records the outcome."""


@pytest.fixture
def pending_attempt(context, staff, claim, monkeypatch):
    """Leave `claim` with a committed attempt whose gateway call has not been made."""
    with monkeypatch.context() as patch:
        patch.setattr("sorella.payments.guarded_call.call_gateway", Mock(side_effect=ProcessExit))
        with pytest.raises(ProcessExit):
            refund_claim(context, staff, claim)


@pytest.fixture
def apply_refund(gateway, claim):
    """Return a function that makes the provider apply a refund request that was in transit."""
    payment_ref, claim_id = claim.order.payment_ref, claim.id

    def apply_delayed_request():
        gateway.set_outcome("refund", GatewayOutcome.SUCCEED)
        FakePaymentGateway(gateway.state, gateway.public_url).refund(
            payment_ref, 5500, idempotency_key=claim_id
        )

    return apply_delayed_request
