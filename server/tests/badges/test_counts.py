import pytest

from sorella.orders.models import OrderState
from tests.support.factories import create_listing
from tests.support.identity import create_verification_request
from tests.support.orders import add_payout_account, create_order
from tests.support.safety import create_messages, create_report, create_thread


def get_badge(client, tab):
    return client.get("/badges").json[tab]


def visit_tab(client, tab):
    client.post("/badges/visits", {"tab": tab})


@pytest.mark.parametrize(
    ("state", "expected_buyer_count", "expected_seller_count"),
    [
        (OrderState.PENDING_PAYMENT, 1, 0),
        (OrderState.PAID, 0, 1),
        (OrderState.CANCELLED, 1, 0),
        (OrderState.ACCEPTED, 1, 0),
        (OrderState.PICKED_UP, 1, 0),
        (OrderState.DELIVERED, 1, 1),
        (OrderState.COMPLETED, 0, 1),
        (OrderState.DISPUTED, 0, 1),
        (OrderState.REFUNDED, 1, 1),
    ],
)
def test_an_order_counts_for_whoever_did_not_cause_its_state(
    context, connect, buyer, seller, state, expected_buyer_count, expected_seller_count
):
    create_order(context, buyer, seller, state)

    assert get_badge(connect(buyer), "orders") == expected_buyer_count
    assert get_badge(connect(seller), "orders") == expected_seller_count


def test_a_visit_clears_changes_but_not_orders_that_need_her(context, connect, buyer, seller):
    create_order(context, buyer, seller, OrderState.ACCEPTED)
    create_order(context, buyer, seller, OrderState.DELIVERED)
    client = connect(buyer)

    visit_tab(client, "orders")

    assert get_badge(client, "orders") == 1


def test_a_payout_counts_as_a_change(context, connect, buyer, seller, advance_clock):
    order = create_order(context, buyer, seller, OrderState.COMPLETED)
    add_payout_account(context, order.shop)
    client = connect(seller)
    visit_tab(client, "orders")

    advance_clock(days=1)

    assert get_badge(client, "orders") == 1


def test_unread_messages_are_summed_over_threads(context, connect, buyer, seller):
    create_messages(context, create_thread(context, buyer, seller), buyer, "a", "b")
    create_messages(context, create_thread(context, buyer, seller), buyer, "c")

    assert get_badge(connect(seller), "messages") == 3


def test_profile_counts_a_price_to_confirm(context, connect, seller):
    create_listing(context, seller, proposed_price_minor=4000)

    assert get_badge(connect(seller), "profile") == 1


def test_profile_counts_a_verification_result_until_her_visit(context, connect, staff):
    request = create_verification_request(context)
    connect(staff).post(f"/verification-requests/{request.id}/decide", {"decision": "approve"})
    client = connect(request.user)

    assert get_badge(client, "profile") == 1
    visit_tab(client, "profile")
    assert get_badge(client, "profile") == 0


def test_profile_counts_queued_work_only_for_staff(context, connect, staff, buyer, seller):
    create_report(context, buyer, listing_id=create_listing(context, seller).id)

    assert (get_badge(connect(staff), "profile"), get_badge(connect(buyer), "profile")) == (1, 0)


def test_member_badges_use_seven_statements(connect, buyer, statements):
    client = connect(buyer)
    statements.clear()

    assert client.get("/badges").json == {"orders": 0, "messages": 0, "profile": 0}
    assert len(statements) == 7
