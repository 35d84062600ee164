from datetime import timedelta

import pytest

from sorella.orders.disputes import record_seller_reply
from sorella.orders.models import OrderState
from sorella.orders.queries import count_orders_needing_member
from sorella.shops.models import ManagedStatus
from tests.support.factories import create_user
from tests.support.orders import create_order as create_order_between


@pytest.mark.parametrize(
    ("state", "expected_buyer_actions", "expected_seller_actions"),
    [
        (OrderState.PAID, [], ["accept", "decline"]),
        (OrderState.ACCEPTED, [], []),
        (OrderState.PICKED_UP, ["open_claim"], []),
        (OrderState.DELIVERED, ["confirm", "open_claim"], []),
        (OrderState.DISPUTED, ["view_claim"], ["view_claim"]),
        (OrderState.REFUNDED, ["view_claim"], ["view_claim"]),
        (OrderState.COMPLETED, [], []),
        (OrderState.CANCELLED, [], []),
    ],
)
def test_allowed_actions(
    connect, buyer, seller, create_order, state, expected_buyer_actions, expected_seller_actions
):
    path = f"/orders/{create_order(state).id}"

    assert connect(buyer).get(path).json["allowedActions"] == expected_buyer_actions
    assert connect(seller).get(path).json["allowedActions"] == expected_seller_actions


def test_pay_is_allowed_until_deadline(connect, services, buyer, unpaid_order):
    client, path = connect(buyer), f"/orders/{unpaid_order.id}"

    assert client.get(path).json["allowedActions"] == ["pay"]
    services.clock.advance(timedelta(minutes=30))
    assert client.get(path).json["allowedActions"] == []


@pytest.mark.parametrize("elapsed_minutes", [0, 30])
def test_seller_never_sees_unpaid_order(
    connect, seller, unpaid_order, advance_clock, elapsed_minutes
):
    client = connect(seller)

    advance_clock(minutes=elapsed_minutes)

    assert client.get(f"/orders/{unpaid_order.id}").status_code == 404
    assert client.get("/orders?side=selling").json["items"] == []


def test_order_is_hidden_from_other_members_and_staff(context, connect, staff, paid_order):
    for user in (create_user(context), staff):
        assert connect(user).get(f"/orders/{paid_order.id}").status_code == 404


@pytest.mark.parametrize(
    ("viewer_fixture", "private_values"),
    [
        ("buyer", ["Haddad", "18 Alder Street"]),
        ("seller", ["Khan", "7 Juniper Lane", "Card ending"]),
        ("staff", ["Haddad", "Khan", "18 Alder Street", "7 Juniper Lane", "Card ending"]),
    ],
)
def test_response_omits_private_values(
    request, connect, paid_order, viewer_fixture, private_values
):
    paid_order.shop.managed_status = ManagedStatus.ACTIVE

    response = connect(request.getfixturevalue(viewer_fixture)).get(f"/orders/{paid_order.id}")

    assert response.status_code == 200
    assert [value for value in private_values if value in response.text] == []


def test_pages_run_through_sections_in_order(connect, seller, create_order):
    states = [OrderState.PAID, OrderState.COMPLETED, OrderState.ACCEPTED, OrderState.PAID]
    orders = [create_order(state) for state in states]
    client = connect(seller)

    order_ids, cursor = [], ""
    while cursor is not None:
        page = client.get(f"/orders?side=selling&limit=1&cursor={cursor}").json
        order_ids += [order["id"] for order in page["items"]]
        cursor = page["nextCursor"]

    assert order_ids == [orders[index].id for index in (3, 0, 2, 1)]


@pytest.mark.parametrize(
    ("managed_status", "expected_status"),
    [(ManagedStatus.ACTIVE, 200), (ManagedStatus.REQUESTED, 404), (ManagedStatus.NONE, 404)],
)
def test_staff_list_only_managed_shops(connect, staff, paid_order, managed_status, expected_status):
    paid_order.shop.managed_status = managed_status

    response = connect(staff).get(f"/orders?shopId={paid_order.shop_id}")

    assert response.status_code == expected_status


def test_counts_orders_that_need_each_member(context, buyer, seller, create_order):
    for state in OrderState:
        create_order(state)

    assert count_orders_needing_member(context, buyer.id) == (2, 0)
    assert count_orders_needing_member(context, seller.id) == (0, 2)


def test_disputed_order_stops_needing_seller_after_reply(context, seller, create_order):
    record_seller_reply(create_order(OrderState.DISPUTED))

    assert count_orders_needing_member(context, seller.id) == (0, 0)


@pytest.mark.parametrize("order_count", [1, 4])
@pytest.mark.parametrize(
    ("viewer_fixture", "path", "expected_count"),
    [
        ("seller", "/orders?side=selling", 6),
        ("seller", "/shops/mine/earnings", 6),
        ("staff", "/staff/order-alerts", 5),
    ],
)
def test_statement_count_is_fixed(
    request, context, connect, seller, statements, order_count, viewer_fixture, path, expected_count
):
    for _ in range(order_count):
        for state in (OrderState.PICKED_UP, OrderState.COMPLETED):
            create_order_between(context, create_user(context), seller, state)
    context.services.clock.advance(timedelta(days=14))
    client = connect(request.getfixturevalue(viewer_fixture))
    statements.clear()

    assert client.get(path).status_code == 200
    assert len(statements) == expected_count


def test_order_detail_takes_four_statements(connect, buyer, paid_order, statements):
    client, path = connect(buyer), f"/orders/{paid_order.id}"
    statements.clear()

    client.get(path)

    assert len(statements) == 4
