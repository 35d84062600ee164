from datetime import timedelta

import pytest

from dev.fakes.courier import BookingOutcome
from sorella.accounts.models import Role
from sorella.audit.entries import record_audit_entry
from sorella.orders.alerts import count_open_alerts
from sorella.orders.disputes import DisputeRefund
from sorella.orders.models import OrderState
from sorella.payments.guarded_call import execute_payment
from tests.support.orders import get_listing, list_applied_amounts, list_gateway_calls


@pytest.fixture
def act_on_alert(connect, staff):
    client = connect(staff)
    return lambda order, action: client.post(f"/staff/order-alerts/{order.id}/{action}")


@pytest.fixture
def unbooked_order(services, create_order, advance_clock):
    services.courier.set_outcome(BookingOutcome.FAIL)
    order = create_order(OrderState.ACCEPTED)
    advance_clock(hours=2)
    return order


@pytest.fixture
def uncollected_order(create_order, advance_clock):
    order = create_order(OrderState.ACCEPTED)
    advance_clock(days=5)
    return order


@pytest.fixture
def undelivered_order(create_order, advance_clock):
    order = create_order(OrderState.PICKED_UP)
    advance_clock(days=14)
    return order


@pytest.fixture
def unrefunded_order(gateway_faults, create_order, advance_clock):
    gateway_faults.decline("refund")
    order = create_order(OrderState.CANCELLED)
    for _ in range(3):
        advance_clock(minutes=10)
    return order


@pytest.fixture
def order_with_refused_payout(gateway_faults, completed_order, advance_clock):
    gateway_faults.decline("payout")
    advance_clock(days=1)
    return completed_order


@pytest.fixture
def order_with_processing_charge(connect, buyer, gateway_faults, unpaid_order, advance_clock):
    gateway_faults.delay_requests()
    gateway_faults.report_processing()
    connect(buyer).post(f"/orders/{unpaid_order.id}/pay")
    advance_clock(hours=24)
    return unpaid_order


@pytest.fixture
def order_with_processing_claim_refund(context, gateway_faults, create_order):
    order = create_order(OrderState.DISPUTED)
    gateway_faults.delay_requests()
    gateway_faults.report_processing()
    execute_payment(context, DisputeRefund(order, order.claim_id))
    context.services.clock.advance(timedelta(hours=24))
    return order


@pytest.mark.parametrize(
    ("order_fixture", "expected_type", "expected_actions"),
    [
        ("unbooked_order", "booking_failed", ["retry", "mark_delivered", "cancel"]),
        ("uncollected_order", "not_collected", ["retry", "mark_delivered", "cancel"]),
        ("undelivered_order", "not_delivered", ["mark_delivered", "cancel"]),
        ("unrefunded_order", "refund_failed", ["retry"]),
        ("order_with_refused_payout", "payout_failed", ["retry"]),
        ("order_with_processing_charge", "charge_unconfirmed", ["retry"]),
        ("order_with_processing_claim_refund", "refund_unconfirmed", ["review_claim"]),
    ],
)
def test_alert_opens(request, context, list_alerts, order_fixture, expected_type, expected_actions):
    request.getfixturevalue(order_fixture)

    [alert] = list_alerts()

    assert (alert["type"], alert["allowedActions"]) == (expected_type, expected_actions)
    assert count_open_alerts(context) == 1


@pytest.mark.parametrize(("state", "days"), [(OrderState.ACCEPTED, 3), (OrderState.PICKED_UP, 13)])
def test_no_alert_opens_before_delay(create_order, advance_clock, list_alerts, state, days):
    create_order(state)

    advance_clock(days=days)

    assert list_alerts() == []


def test_two_refused_refunds_open_no_alert(
    context, gateway_faults, create_order, advance_clock, list_alerts
):
    gateway_faults.decline("refund")
    create_order(OrderState.CANCELLED)

    for _ in range(2):
        advance_clock(minutes=10)

    assert len(list_gateway_calls(context, "refund")) == 2
    assert list_alerts() == []


def test_refund_retry_waits_for_backoff(context, unrefunded_order, advance_clock):
    advance_clock(minutes=7)

    assert len(list_gateway_calls(context, "refund")) == 3


def test_alert_shows_provider_reason(unrefunded_order, list_alerts):
    assert list_alerts()[0]["reason"] == "The card issuer declined the refund."


def test_alert_closes_when_worker_refund_succeeds(
    gateway_faults, unrefunded_order, advance_clock, list_alerts
):
    gateway_faults.restore()

    advance_clock(hours=1)

    assert list_alerts() == []


@pytest.mark.parametrize(
    "order_fixture",
    [
        "unbooked_order",
        "uncollected_order",
        "unrefunded_order",
        "order_with_refused_payout",
        "order_with_processing_charge",
    ],
)
def test_successful_retry_closes_alert(
    request, services, gateway_faults, act_on_alert, list_alerts, order_fixture
):
    order = request.getfixturevalue(order_fixture)
    services.courier.set_outcome(BookingOutcome.SUCCEED)
    gateway_faults.restore()

    assert act_on_alert(order, "retry").status_code == 204
    assert list_alerts() == []


@pytest.mark.parametrize(
    ("order_fixture", "expected_code"),
    [
        ("unbooked_order", "booking_failed"),
        ("unrefunded_order", "transfer_refused"),
        ("order_with_refused_payout", "transfer_refused"),
        ("order_with_processing_charge", "transfer_unconfirmed"),
    ],
)
def test_failed_retry_keeps_alert(request, act_on_alert, list_alerts, order_fixture, expected_code):
    order = request.getfixturevalue(order_fixture)

    assert act_on_alert(order, "retry").json["code"] == expected_code
    assert len(list_alerts()) == 1


def test_mark_delivered_closes_alert(connect, staff, undelivered_order, list_alerts):
    connect(staff).post(f"/staff/orders/{undelivered_order.id}/mark-delivered")

    assert undelivered_order.state is OrderState.DELIVERED
    assert list_alerts() == []


def test_cancellation_refunds_and_withdraws_booking(
    context, services, uncollected_order, act_on_alert, advance_clock
):
    act_on_alert(uncollected_order, "cancel")

    advance_clock(seconds=5)

    assert list_applied_amounts(context, "refund") == [5500]
    assert services.courier.get_booking(uncollected_order.id) is None
    assert uncollected_order.courier_call_due_at is None


def test_cancellation_after_pickup_pauses_listing(context, undelivered_order, act_on_alert):
    act_on_alert(undelivered_order, "cancel")

    listing = get_listing(context, undelivered_order)
    assert (listing.state, listing.quantity) == ("paused", 1)


def test_money_alert_cannot_be_cancelled(order_with_refused_payout, act_on_alert):
    assert act_on_alert(order_with_refused_payout, "cancel").json["code"] == "action_not_allowed"


def test_order_without_open_alert_cannot_be_cancelled(create_order, act_on_alert):
    order = create_order(OrderState.ACCEPTED)

    assert act_on_alert(order, "cancel").json["code"] == "alert_closed"


@pytest.mark.parametrize(
    "path",
    ["order-alerts/{}/retry", "order-alerts/{}/cancel", "orders/{}/mark-delivered"],
)
def test_staff_cannot_act_on_own_purchase(connect, buyer, uncollected_order, path):
    buyer.role = Role.STAFF

    response = connect(buyer).post(f"/staff/{path.format(uncollected_order.id)}")

    assert response.json["code"] == "conflict_of_interest"


def test_staff_cannot_act_on_order_they_managed(context, staff, uncollected_order, act_on_alert):
    record_audit_entry(context, staff.id, "managed_shop.accept_order", uncollected_order.id)

    assert act_on_alert(uncollected_order, "cancel").json["code"] == "conflict_of_interest"
