from dataclasses import replace
from datetime import UTC, datetime

import pytest

from sorella.core.database import generate_id
from sorella.shipping.courier import CourierOrder, ShippingAddress


@pytest.fixture
def order():
    return CourierOrder(
        id=generate_id(),
        reference_code="4F7K-2M",
        is_perishable=False,
        pickup_address=ShippingAddress(
            "Zoë O’Neill", "18 Alder Street", "Austin", "73301", "+12025550143"
        ),
        delivery_address=ShippingAddress(
            "Amira Khan", "7 Juniper Lane", "Dallas", "75201", "+12025550144"
        ),
    )


def test_booking_has_storable_tracking_number(courier, order):
    assert 0 < len(courier.book(order).tracking_no) <= 255


def test_pickup_window_is_aware_and_ends_in_future(courier, order):
    booking = courier.book(order)

    assert max(booking.pickup_starts_at, datetime.now(UTC)) < booking.pickup_ends_at


def test_repeated_order_id_returns_same_booking(courier, order):
    assert courier.book(order) == courier.book(order)


def test_different_orders_get_different_tracking_numbers(courier, order):
    other_order = replace(order, id=generate_id(), reference_code="9XW3-TD")

    assert courier.book(order).tracking_no != courier.book(other_order).tracking_no


def test_order_can_be_booked_again_after_cancellation(courier, order):
    cancelled_booking = courier.book(order)

    courier.cancel_booking(order.id)

    assert courier.book(order).tracking_no != cancelled_booking.tracking_no


def test_cancelling_order_without_booking_succeeds(courier, order):
    assert courier.cancel_booking(order.id) is None
