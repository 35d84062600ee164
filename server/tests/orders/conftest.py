import pytest

from sorella.orders.models import OrderState
from tests.support import orders
from tests.support.gateway import GatewayFaults


@pytest.fixture
def gateway_faults(services, context, monkeypatch):
    return GatewayFaults(services.payment_gateway, monkeypatch)


@pytest.fixture
def create_order(context, buyer, seller):
    return lambda state, **overrides: orders.create_order(
        context, buyer, seller, state, **overrides
    )


@pytest.fixture
def unpaid_order(create_order):
    return create_order(OrderState.PENDING_PAYMENT)


@pytest.fixture
def paid_order(create_order):
    return create_order(OrderState.PAID)


@pytest.fixture
def completed_order(context, create_order):
    """A completed order whose seller has a payout account."""
    order = create_order(OrderState.COMPLETED)
    orders.add_payout_account(context, order.shop)
    return order


@pytest.fixture
def list_alerts(connect, staff):
    client = connect(staff)
    return lambda: client.get("/staff/order-alerts").json["items"]
