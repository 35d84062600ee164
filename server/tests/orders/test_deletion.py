import pytest

from sorella.orders.erasure import erase_member_from_orders, list_deletion_blockers
from sorella.orders.models import OPEN_STATES, OrderState
from sorella.shops.models import ManagedStatus
from tests.support.orders import get_listing


def list_blocker_types(context, user):
    return [blocker.type for blocker in list_deletion_blockers(context, user.id)]


@pytest.mark.parametrize("state", OPEN_STATES)
def test_listing_with_open_order_cannot_be_deleted(connect, seller, create_order, state):
    response = connect(seller).delete(f"/listings/{create_order(state).listing_id}")

    assert (response.status_code, response.json["code"]) == (409, "listing_has_open_orders")


def test_order_keeps_photos_of_deleted_listing(
    context, connect, buyer, seller, completed_order, advance_clock
):
    connect(seller).delete(f"/listings/{completed_order.listing_id}")
    advance_clock(days=8)

    [photo_url] = connect(buyer).get(f"/orders/{completed_order.id}").json["photoUrls"]

    assert get_listing(context, completed_order).state == "removed"
    assert connect().get(photo_url).status_code == 200


def test_only_owner_deletes_listing(connect, buyer, staff, completed_order):
    completed_order.shop.managed_status = ManagedStatus.ACTIVE
    path = f"/listings/{completed_order.listing_id}"

    assert [connect(user).delete(path).status_code for user in (buyer, staff)] == [404, 404]


@pytest.mark.parametrize(
    ("state", "expected_buyer_types", "expected_seller_types"),
    [
        (OrderState.PENDING_PAYMENT, ["open_order"], ["checkout_in_progress"]),
        (OrderState.DISPUTED, ["open_order"], ["open_order"]),
        (OrderState.CANCELLED, ["refund_pending"], []),
        (OrderState.COMPLETED, [], ["payout_pending"]),
        (OrderState.REFUNDED, [], []),
    ],
)
def test_account_deletion_blockers(
    context, buyer, seller, create_order, state, expected_buyer_types, expected_seller_types
):
    create_order(state)

    assert list_blocker_types(context, buyer) == expected_buyer_types
    assert list_blocker_types(context, seller) == expected_seller_types


def test_blockers_end_once_money_is_sent(
    context, buyer, seller, completed_order, create_order, advance_clock
):
    create_order(OrderState.CANCELLED)

    advance_clock(days=1)

    assert list_blocker_types(context, buyer) == list_blocker_types(context, seller) == []


def test_unconfirmed_charge_of_expired_order_blocks_buyer(
    context, connect, buyer, gateway_faults, unpaid_order, advance_clock
):
    gateway_faults.delay_requests()
    connect(buyer).post(f"/orders/{unpaid_order.id}/pay")

    advance_clock(minutes=30)

    assert list_blocker_types(context, buyer) == ["refund_pending"]


def test_erasure_removes_only_that_members_data(context, buyer, completed_order):
    erase_member_from_orders(context, buyer.id)

    assert (completed_order.delivery_address, completed_order.payment_method_label) == (None, None)
    assert completed_order.pickup_address["line1"] == "18 Alder Street"
