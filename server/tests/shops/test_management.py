import pytest
from sqlalchemy import select

from sorella.accounts.models import VerificationStatus
from sorella.audit.models import AuditEntry
from sorella.orders.models import OrderState
from sorella.shops.counts import count_management_requests
from sorella.shops.models import ManagedStatus
from tests.support.factories import create_address, create_listing, create_user
from tests.support.orders import create_order
from tests.support.selling import create_managed_shop, list_queued_subjects

APPROVAL = {"decision": "approve"}


@pytest.fixture
def requested_shop(context, seller):
    return create_managed_shop(context, seller, ManagedStatus.REQUESTED)


def test_request_joins_the_staff_queue(context, connect, seller):
    response = connect(seller).put("/shops/mine/management")

    assert response.json["managedStatus"] == "requested"
    assert count_management_requests(context.session) == 1


def test_repeated_request_leaves_an_active_shop_active(context, connect, seller):
    create_managed_shop(context, seller)

    assert connect(seller).put("/shops/mine/management").json["managedStatus"] == "active"


def test_queue_lists_requests_oldest_first(context, connect, staff, buyer, requested_shop):
    later_shop = create_managed_shop(context, buyer, ManagedStatus.REQUESTED)
    create_managed_shop(context, create_user(context))

    items = connect(staff).get("/staff/shops?managedStatus=requested").json["items"]

    assert [item["id"] for item in items] == [requested_shop.id, later_shop.id]


@pytest.mark.parametrize("shop_count", [1, 4])
def test_queue_statement_count(context, connect, staff, statements, shop_count):
    for _ in range(shop_count):
        create_managed_shop(context, create_user(context))
    client = connect(staff)
    statements.clear()

    client.get("/staff/shops?managedStatus=active")

    assert len(statements) == 3


@pytest.mark.parametrize(
    ("decision", "expected_status"), [("approve", "active"), ("decline", "none")]
)
def test_decision_sets_the_status(connect, staff, requested_shop, decision, expected_status):
    connect(staff).post(f"/staff/shops/{requested_shop.id}/decide", {"decision": decision})

    assert requested_shop.managed_status == expected_status


def test_decision_is_audited(context, connect, staff, requested_shop):
    connect(staff).post(f"/staff/shops/{requested_shop.id}/decide", APPROVAL)

    entry = context.session.scalars(select(AuditEntry)).one()
    assert (entry.actor_id, entry.action) == (staff.id, "management_request.approve")


def test_decision_is_emailed(context, connect, seller, staff, requested_shop):
    connect(staff).post(f"/staff/shops/{requested_shop.id}/decide", APPROVAL)

    assert list_queued_subjects(context, seller) == ["We’re now managing your shop"]


def test_staff_cannot_decide_their_own_request(context, connect, staff):
    shop = create_managed_shop(context, staff, ManagedStatus.REQUESTED)

    response = connect(staff).post(f"/staff/shops/{shop.id}/decide", APPROVAL)

    assert response.json["code"] == "conflict_of_interest"


def test_withdrawn_request_cannot_be_approved(connect, seller, staff, requested_shop):
    connect(seller).delete("/shops/mine/management")

    response = connect(staff).post(f"/staff/shops/{requested_shop.id}/decide", APPROVAL)

    assert response.json["code"] == "request_not_pending"


def test_request_alone_gives_staff_no_access(connect, staff, requested_shop):
    assert connect(staff).get(f"/staff/shops/{requested_shop.id}").status_code == 404


def test_switching_off_ends_staff_access(context, connect, seller, staff):
    create_managed_shop(context, seller)
    listing = create_listing(context, seller)

    connect(seller).delete("/shops/mine/management")

    assert connect(staff).post(f"/listings/{listing.id}/pause").status_code == 404


def test_revoked_seller_can_switch_off(context, connect, seller):
    create_managed_shop(context, seller)
    seller.verification = VerificationStatus.REJECTED

    assert connect(seller).delete("/shops/mine/management").json["managedStatus"] == "none"


def test_staff_receive_only_the_label_and_city_of_an_address(context, connect, seller, staff):
    shop = create_managed_shop(context, seller)
    address = create_address(context, seller)

    addresses = connect(staff).get(f"/staff/shops/{shop.id}").json["pickupAddresses"]

    assert addresses == [{"id": address.id, "label": "Home", "city": "Austin"}]


def test_waiting_orders_are_counted_only_for_managed_shops(context, connect, seller, buyer, staff):
    shop = create_managed_shop(context, seller)
    create_order(context, buyer, seller, OrderState.PAID)
    create_order(context, buyer, seller, OrderState.ACCEPTED)
    create_order(context, buyer, create_user(context), OrderState.PAID)

    items = connect(staff).get("/staff/waiting-orders").json["items"]

    assert items == [{"shopId": shop.id, "orderCount": 1}]


def test_staff_queue_counts_waiting_orders(context, connect, seller, buyer, staff):
    create_managed_shop(context, seller)
    create_order(context, buyer, seller, OrderState.PAID)

    assert connect(staff).get("/staff/queues").json["managedShops"] == 1
