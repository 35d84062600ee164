"""A staff member who is the buyer or the seller receives no more than a member would."""

import pytest

from dev.fakes.gateway import GatewayOutcome
from tests.support.claims import create_claim, request_refund
from tests.support.factories import create_staff


@pytest.fixture
def staff_buyer(context, connect, seller, staff):
    """Her claim's refund was refused three times, which opens an alert."""
    staff_buyer = create_staff(context)
    claim = create_claim(context, staff_buyer, seller)
    for _ in range(3):
        request_refund(connect(staff), claim, GatewayOutcome.DECLINE)
    return staff_buyer


def test_alert_hides_the_gateway_error_from_a_party(connect, staff, staff_buyer):
    [uninvolved_view] = connect(staff).get("/staff/order-alerts").json["items"]
    [party_view] = connect(staff_buyer).get("/staff/order-alerts").json["items"]

    assert uninvolved_view["reason"] == "The card issuer declined the refund."
    assert party_view["reason"] is None
