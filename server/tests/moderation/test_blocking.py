import pytest

from sorella.orders.models import OrderState
from tests.support.factories import create_listing, create_shop
from tests.support.orders import create_order, get_delivery_address
from tests.support.safety import create_thread, post_message


@pytest.fixture
def thread(context, buyer, seller):
    return create_thread(context, buyer, seller)


@pytest.fixture(params=["buyer", "seller"])
def block(request, connect, thread):
    """A block between the thread's members, once in each direction."""
    return connect(getattr(thread, request.param)).post("/blocks", {"threadId": thread.id}).json


def test_a_block_stops_messages_both_ways(connect, thread, block, buyer, seller):
    assert post_message(connect(buyer), thread).status_code == 409
    assert post_message(connect(seller), thread).status_code == 409


def test_a_block_stops_new_threads(context, connect, block, buyer, seller):
    listing = create_listing(context, seller)

    assert connect(buyer).post("/threads", {"listingId": listing.id}).status_code == 404


def test_a_block_stops_new_orders(context, connect, thread, block, buyer):
    address = get_delivery_address(context, buyer)
    body = {"listingId": thread.listing_id, "quantity": 1, "deliveryAddressId": address.id}

    assert connect(buyer).post("/orders", body).json["code"] == "listing_unavailable"


def test_a_block_hides_the_listing(connect, thread, block, buyer):
    client = connect(buyer)

    assert client.get(f"/listings/{thread.listing_id}").status_code == 404
    assert client.get(f"/threads/{thread.id}").json["canBuy"] is False


def test_an_open_order_carries_on_after_a_block(context, connect, buyer, seller):
    order = create_order(context, buyer, seller, OrderState.PAID)
    connect(buyer).post("/blocks", {"listingId": order.listing_id})

    assert connect(seller).post(f"/orders/{order.id}/accept").json["state"] == "accepted"


def test_only_the_blocker_sees_the_block(connect, thread, buyer, seller):
    block = connect(buyer).post("/blocks", {"threadId": thread.id}).json

    assert connect(buyer).get(f"/threads/{thread.id}").json["blockId"] == block["id"]
    assert connect(seller).get(f"/threads/{thread.id}").json["blockId"] is None
    assert connect(seller).get("/blocks").json["items"] == []


def test_blocking_twice_keeps_one_block(connect, thread, buyer):
    client = connect(buyer)
    block = client.post("/blocks", {"listingId": thread.listing_id}).json

    client.post("/blocks", {"threadId": thread.id})

    assert client.get("/blocks").json["items"] == [block]


def test_a_block_names_the_member_as_the_blocker_saw_her(context, connect, thread, buyer, seller):
    create_shop(context, buyer, name="Little Oven")
    body = {"threadId": thread.id}

    assert connect(buyer).post("/blocks", body).json["name"] == "Second Bloom"
    assert connect(seller).post("/blocks", body).json["name"] == "Amira"


def test_unblocking_restores_messages(connect, thread, buyer, seller):
    client = connect(buyer)
    block = client.post("/blocks", {"threadId": thread.id}).json

    client.delete(f"/blocks/{block['id']}")

    assert post_message(connect(seller), thread).status_code == 201


def test_the_blocked_member_cannot_remove_the_block(connect, thread, buyer, seller):
    block = connect(buyer).post("/blocks", {"threadId": thread.id}).json

    connect(seller).delete(f"/blocks/{block['id']}")

    assert post_message(connect(seller), thread).status_code == 409


def test_a_member_cannot_block_herself(connect, thread, seller):
    assert connect(seller).post("/blocks", {"listingId": thread.listing_id}).status_code == 409
