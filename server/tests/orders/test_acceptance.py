from datetime import timedelta

import pytest

from dev.fakes.courier import BookingOutcome
from sorella.accounts.models import VerificationStatus
from sorella.audit.entries import has_acted_for_shop
from sorella.listings.models import ListingState
from sorella.orders.models import OrderState
from sorella.shops.models import ManagedStatus
from tests.support.orders import get_listing, list_gateway_calls, list_mail_subjects


def test_acceptance_shows_booking_to_both_members(connect, buyer, seller, paid_order):
    sale = connect(seller).post(f"/orders/{paid_order.id}/accept").json

    purchase = connect(buyer).get(f"/orders/{paid_order.id}").json
    assert sale["trackingNo"].startswith("SR ")
    starts_at, ends_at = sale["pickupWindow"].split("/")
    assert starts_at < ends_at
    assert purchase["trackingNo"] == sale["trackingNo"]
    assert purchase["pickupWindow"] == sale["pickupWindow"]


def test_second_acceptance_changes_nothing(connect, seller, paid_order):
    client = connect(seller)
    path = f"/orders/{paid_order.id}/accept"

    assert client.post(path).json == client.post(path).json


def test_late_acceptance_is_refused_before_worker_runs(connect, services, seller, paid_order):
    services.clock.advance(timedelta(hours=48))

    assert connect(seller).post(f"/orders/{paid_order.id}/accept").json["code"] == "order_expired"


@pytest.mark.parametrize(("action", "expected_status"), [("accept", 403), ("decline", 200)])
def test_revoked_seller_can_only_decline(connect, seller, paid_order, action, expected_status):
    seller.verification = VerificationStatus.REJECTED

    response = connect(seller).post(f"/orders/{paid_order.id}/{action}")

    assert response.status_code == expected_status


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_buyer_and_other_staff_cannot_answer(connect, buyer, staff, paid_order, action):
    path = f"/orders/{paid_order.id}/{action}"

    assert [connect(user).post(path).status_code for user in (buyer, staff)] == [404, 404]


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_answer_of_managing_staff_is_audited(context, connect, staff, paid_order, action):
    paid_order.shop.managed_status = ManagedStatus.ACTIVE

    response = connect(staff).post(f"/orders/{paid_order.id}/{action}")

    assert response.status_code == 200
    assert has_acted_for_shop(context, staff.id, [paid_order.id])


def test_accepted_order_cannot_be_declined(connect, seller, create_order):
    order = create_order(OrderState.ACCEPTED)

    assert connect(seller).post(f"/orders/{order.id}/decline").json["code"] == "order_accepted"


def test_declined_order_shows_refund_in_progress(connect, seller, paid_order):
    order = connect(seller).post(f"/orders/{paid_order.id}/decline").json

    assert (order["state"], order["refund"]["status"]) == ("cancelled", "in_progress")


def test_refund_is_keyed_by_order_id(context, create_order, advance_clock):
    order = create_order(OrderState.CANCELLED)

    advance_clock(seconds=5)

    [call] = list_gateway_calls(context, "refund")
    assert (call.idempotency_key, call.amount_minor) == (f"cancel-{order.id}", 5500)


def test_buyer_is_mailed_about_cancellation_and_refund(context, buyer, create_order, advance_clock):
    create_order(OrderState.CANCELLED)

    advance_clock(seconds=5)

    assert list_mail_subjects(context, buyer) == [
        "Your order was cancelled",
        "Your refund is on its way",
    ]


@pytest.mark.parametrize("state", [ListingState.PAUSED, ListingState.REMOVED])
def test_decline_restores_stock_without_reactivating(context, connect, seller, paid_order, state):
    listing = get_listing(context, paid_order)
    listing.state = state

    connect(seller).post(f"/orders/{paid_order.id}/decline")

    assert (listing.state, listing.quantity) == (state, 1)


def test_failed_booking_shows_pickup_being_arranged(connect, services, seller, paid_order):
    services.courier.set_outcome(BookingOutcome.FAIL)

    order = connect(seller).post(f"/orders/{paid_order.id}/accept").json

    assert (order["state"], order["isPickupBeingArranged"]) == ("accepted", True)


def test_worker_books_no_pickup_for_delivered_order(services, create_order, advance_clock):
    services.courier.set_outcome(BookingOutcome.FAIL)
    order = create_order(OrderState.DELIVERED)
    services.courier.set_outcome(BookingOutcome.SUCCEED)

    advance_clock(minutes=5)

    assert services.courier.get_booking(order.id) is None


@pytest.mark.parametrize(("outage_minutes", "is_booked"), [(110, True), (120, False)])
def test_worker_retries_booking_for_two_hours(
    services, create_order, advance_clock, outage_minutes, is_booked
):
    services.courier.set_outcome(BookingOutcome.FAIL)
    order = create_order(OrderState.ACCEPTED)
    advance_clock(minutes=outage_minutes)
    services.courier.set_outcome(BookingOutcome.SUCCEED)

    advance_clock(minutes=5)

    assert (order.tracking_no is not None) == is_booked


def test_decline_locks_the_listing_before_writing_the_order(
    connect, seller, paid_order, statements
):
    """In the other order, two declines for one listing deadlock."""
    client = connect(seller)
    statements.clear()

    client.post(f"/orders/{paid_order.id}/decline")

    first_write = next(i for i, sql in enumerate(statements) if sql.startswith("UPDATE orders"))
    assert any("FROM listings" in sql and "FOR UPDATE" in sql for sql in statements[:first_write])
