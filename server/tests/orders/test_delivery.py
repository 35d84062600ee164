import pytest

from dev.provider_routes import post_courier_event
from sorella.orders.models import CourierEvent, OrderState
from sorella.shipping.events import SIGNATURE_HEADER
from tests.support.orders import list_mail_subjects


@pytest.fixture
def send_event(app, context):
    def post_event(order, event):
        response = post_courier_event(app, order.id, event)
        context.session.expire_all()
        return response

    return post_event


@pytest.mark.parametrize("headers", [{}, {SIGNATURE_HEADER: "0" * 64}, {SIGNATURE_HEADER: "é"}])
def test_event_without_valid_signature_is_refused(connect, create_order, headers):
    order = create_order(OrderState.ACCEPTED)

    response = connect().post(
        "/courier/events", {"orderId": order.id, "event": "delivered"}, headers=headers
    )

    assert response.status_code == 401
    assert order.state is OrderState.ACCEPTED


def test_event_for_unknown_order_is_404(app, context):
    assert post_courier_event(app, "unknown", "delivered").status_code == 404


def test_delivery_before_pickup_records_both(create_order, send_event):
    order = create_order(OrderState.ACCEPTED)

    send_event(order, "delivered")

    assert [entry.state for entry in order.timeline][-2:] == ["picked_up", "delivered"]


@pytest.mark.parametrize("event", ["picked_up", "delivered"])
def test_duplicate_event_is_ignored(context, buyer, create_order, send_event, advance_clock, event):
    order = create_order(OrderState.DELIVERED)
    expected_deadline = order.deadline_at

    response = send_event(order, event)
    advance_clock(seconds=5)

    assert response.status_code == 204
    assert (order.state, order.deadline_at) == (OrderState.DELIVERED, expected_deadline)
    assert list_mail_subjects(context, buyer) == ["Your order has arrived"]


def test_event_for_cancelled_order_is_only_recorded(context, create_order, send_event):
    order = create_order(OrderState.CANCELLED)

    send_event(order, "delivered")

    assert order.state is OrderState.CANCELLED
    assert context.session.get(CourierEvent, (order.id, "delivered"))


def test_late_delivery_is_recorded_without_ending_dispute(context, create_order, send_event):
    order = create_order(OrderState.DISPUTED)
    order.delivered_at = None
    context.session.commit()

    send_event(order, "delivered")

    assert order.state is OrderState.DISPUTED
    assert order.delivered_at is not None


@pytest.mark.parametrize(
    ("state", "expected_code"),
    [
        (OrderState.PICKED_UP, "order_not_delivered"),
        (OrderState.DISPUTED, "order_disputed"),
        (OrderState.CANCELLED, "order_closed"),
    ],
)
def test_confirmation_is_refused(connect, buyer, create_order, state, expected_code):
    order = create_order(state)

    assert connect(buyer).post(f"/orders/{order.id}/confirm").json["code"] == expected_code


def test_repeated_confirmation_counts_one_sale(connect, buyer, completed_order):
    response = connect(buyer).post(f"/orders/{completed_order.id}/confirm")

    assert response.status_code == 200
    assert completed_order.shop.sale_count == 1


def test_seller_cannot_confirm(connect, seller, create_order):
    order = create_order(OrderState.DELIVERED)

    assert connect(seller).post(f"/orders/{order.id}/confirm").status_code == 404


def test_staff_cannot_mark_unaccepted_order_delivered(connect, staff, paid_order):
    response = connect(staff).post(f"/staff/orders/{paid_order.id}/mark-delivered")

    assert response.json["code"] == "order_not_in_transit"
