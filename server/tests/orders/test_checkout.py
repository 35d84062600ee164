import re
from concurrent.futures import ThreadPoolExecutor

import pytest

from sorella.accounts.models import Block, VerificationStatus
from sorella.listings.models import ListingState
from tests.support.factories import commit_row, create_address, create_listing
from tests.support.orders import get_delivery_address

IDEMPOTENCY_HEADERS = {"Idempotency-Key": "checkout-1"}


@pytest.fixture
def listing(context, seller):
    return create_listing(context, seller, quantity=3)


@pytest.fixture
def body(context, buyer, listing):
    address = get_delivery_address(context, buyer)
    return {"listingId": listing.id, "quantity": 1, "deliveryAddressId": address.id}


def test_total_is_price_times_quantity_plus_shipping(connect, buyer, body):
    response = connect(buyer).post("/orders", {**body, "quantity": 2, "expectedTotalMinor": 10500})

    assert response.status_code == 201
    order = response.json
    assert (order["itemMinor"], order["shippingMinor"], order["totalMinor"]) == (5000, 500, 10500)


def test_order_has_short_reference_code(connect, buyer, body):
    order = connect(buyer).post("/orders", body).json

    assert re.fullmatch(r"[A-Z2-9]{4}-[A-Z2-9]{2}", order["referenceCode"])


def test_unpaid_order_leaves_stock_unchanged(connect, buyer, listing, body):
    connect(buyer).post("/orders", body)

    assert (listing.quantity, listing.reserved_quantity) == (3, 0)


def test_refuses_total_that_differs_from_displayed_total(connect, buyer, body):
    response = connect(buyer).post("/orders", {**body, "expectedTotalMinor": 5000})

    assert (response.status_code, response.json["code"]) == (409, "price_changed")
    assert "$55.00" in response.json["message"]


def test_refuses_quantity_above_stock(connect, buyer, body):
    response = connect(buyer).post("/orders", {**body, "quantity": 4})

    assert response.json == {"code": "out_of_stock", "message": "Only 3 left. Choose fewer."}


def test_refuses_own_listing(connect, seller, body):
    assert connect(seller).post("/orders", body).json["code"] == "own_listing"


@pytest.mark.parametrize("state", [ListingState.DRAFT, ListingState.PAUSED, ListingState.REMOVED])
def test_refuses_listing_that_is_not_on_sale(connect, buyer, listing, body, state):
    listing.state = state

    assert connect(buyer).post("/orders", body).json["code"] == "listing_unavailable"


def test_refuses_buyer_whom_seller_blocked(context, connect, buyer, seller, body):
    block = Block(blocker_id=seller.id, blocked_id=buyer.id, created_at=context.get_time())
    commit_row(context, block)

    assert connect(buyer).post("/orders", body).json["code"] == "listing_unavailable"


def test_refuses_pending_buyer(connect, buyer, body):
    buyer.verification = VerificationStatus.PENDING

    assert connect(buyer).post("/orders", body).status_code == 403


def test_refuses_address_of_another_member(context, connect, buyer, seller, body):
    address = create_address(context, seller)

    response = connect(buyer).post("/orders", {**body, "deliveryAddressId": address.id})

    assert response.json["fields"] == {"deliveryAddressId": "Choose one of your addresses."}


def test_repeated_idempotency_key_returns_order_after_payment(connect, buyer, body):
    client = connect(buyer)
    order_id = client.post("/orders", body, headers=IDEMPOTENCY_HEADERS).json["id"]
    client.post(f"/orders/{order_id}/pay")

    assert client.post("/orders", body, headers=IDEMPOTENCY_HEADERS).json["id"] == order_id


def test_concurrent_requests_with_one_key_create_one_order(connect, buyer, body):
    client = connect(buyer)

    def check_out(_index):
        return client.send_concurrent_request("POST", "/orders", body, IDEMPOTENCY_HEADERS)

    with ThreadPoolExecutor(5) as executor:
        order_ids = {response.json["id"] for response in executor.map(check_out, range(5))}

    assert len(order_ids) == 1


def test_refuses_idempotency_key_with_different_quantity(connect, buyer, body):
    client = connect(buyer)
    client.post("/orders", body, headers=IDEMPOTENCY_HEADERS)

    response = client.post("/orders", {**body, "quantity": 2}, headers=IDEMPOTENCY_HEADERS)

    assert response.json["code"] == "idempotency_key_reused"


def test_second_checkout_on_same_terms_returns_unpaid_order(connect, buyer, body):
    client = connect(buyer)

    assert client.post("/orders", body).json["id"] == client.post("/orders", body).json["id"]


def test_second_checkout_after_listing_edit_creates_new_order(connect, buyer, listing, body):
    client = connect(buyer)
    client.post("/orders", body)
    listing.description = "One button is missing."

    assert client.post("/orders", body).json["description"] == "One button is missing."


def test_later_edits_leave_order_unchanged(context, connect, buyer, listing, body):
    client = connect(buyer)
    order = client.post("/orders", body).json

    listing.title, listing.price_minor = "Another dress", 9900
    get_delivery_address(context, buyer).line1 = "1 Other Road"

    assert client.get(f"/orders/{order['id']}").json == order
