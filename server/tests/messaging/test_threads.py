from concurrent.futures import ThreadPoolExecutor

import pytest

from sorella.accounts.models import VerificationStatus
from sorella.listings.models import ListingState
from sorella.moderation.erasure import erase_member_content
from sorella.orders.models import OrderState
from tests.support.factories import create_listing, create_user
from tests.support.orders import create_order, order_listing
from tests.support.safety import create_messages, create_thread, list_bodies, post_message


def test_concurrent_opens_create_one_thread(context, connect, buyer, seller):
    body = {"listingId": create_listing(context, seller).id}
    client = connect(buyer)

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(
            lambda _: client.send_concurrent_request("POST", "/threads", body), range(4)
        )

    assert len({response.json["id"] for response in responses}) == 1


def test_each_buyer_of_a_listing_has_her_own_thread(context, connect, thread):
    response = connect(create_user(context)).post("/threads", {"listingId": thread.listing_id})

    assert response.json["id"] != thread.id


@pytest.mark.parametrize("side", ["buyer", "seller"])
def test_an_order_opens_the_thread_of_its_listing(context, connect, thread, side):
    order = order_listing(context, thread.buyer, thread.listing, OrderState.PAID)

    response = connect(getattr(thread, side)).post("/threads", {"orderId": order.id})

    assert (response.json["id"], response.json["orderId"]) == (thread.id, order.id)


def test_seller_cannot_open_a_thread_from_an_unpaid_order(context, connect, buyer, seller):
    order = create_order(context, buyer, seller, OrderState.PENDING_PAYMENT)

    assert connect(seller).post("/threads", {"orderId": order.id}).status_code == 404


def test_another_member_cannot_open_the_thread_of_an_order(context, connect, buyer, seller):
    order = create_order(context, buyer, seller)

    assert connect(create_user(context)).post("/threads", {"orderId": order.id}).status_code == 404


def test_seller_cannot_open_a_thread_on_her_own_listing(connect, thread, seller):
    response = connect(seller).post("/threads", {"listingId": thread.listing_id})

    assert response.json["code"] == "own_listing"


@pytest.mark.parametrize("state", [ListingState.DRAFT, ListingState.REMOVED])
def test_a_hidden_listing_opens_no_thread(context, connect, buyer, seller, state):
    listing = create_listing(context, seller, state=state)

    assert connect(buyer).post("/threads", {"listingId": listing.id}).status_code == 404


def test_opening_a_thread_requires_verification(context, connect, thread):
    member = create_user(context, verification=VerificationStatus.PENDING)

    assert connect(member).post("/threads", {"listingId": thread.listing_id}).status_code == 403


@pytest.mark.parametrize("body", [{}, {"listingId": "a", "orderId": "b"}])
def test_opening_requires_exactly_one_subject(connect, buyer, body):
    assert connect(buyer).post("/threads", body).status_code == 422


@pytest.mark.parametrize("path", ["", "/messages", "/messages/new?afterSequence=0"])
def test_only_participants_read_a_thread(connect, thread, staff, path):
    assert connect(staff).get(f"/threads/{thread.id}{path}").status_code == 404


def test_an_empty_thread_is_in_no_inbox(connect, thread, buyer, seller):
    assert connect(buyer).get("/threads").json["items"] == []
    assert connect(seller).get("/threads").json["items"] == []


def test_buyer_sees_the_shop_name_and_seller_the_first_name(connect, thread, buyer, seller):
    assert connect(buyer).get(f"/threads/{thread.id}").json["counterpartName"] == "Second Bloom"
    assert connect(seller).get(f"/threads/{thread.id}").json["counterpartName"] == "Amira"


def test_only_the_buyer_is_offered_buy(connect, thread, buyer, seller):
    assert connect(buyer).get(f"/threads/{thread.id}").json["canBuy"] is True
    assert connect(seller).get(f"/threads/{thread.id}").json["canBuy"] is False


def test_inbox_pages_by_latest_message(context, connect, buyer, seller):
    threads = [create_thread(context, buyer, seller) for _ in range(3)]
    for thread, body in zip([*threads, threads[0]], "abcd", strict=True):
        create_messages(context, thread, buyer, body)
    client = connect(seller)

    first_page = client.get("/threads?limit=2").json
    second_page = client.get("/threads", query_string={"cursor": first_page["nextCursor"]}).json

    items = first_page["items"] + second_page["items"]
    assert [item["lastMessage"]["body"] for item in items] == ["d", "c", "b"]


def test_inbox_uses_two_statements_for_any_page_size(context, connect, seller, statements):
    for buyer in [create_user(context) for _ in range(5)]:
        create_messages(context, create_thread(context, buyer, seller), buyer, "Hello")
    client = connect(seller)
    statements.clear()

    assert len(client.get("/threads").json["items"]) == 5
    assert len(statements) == 2


@pytest.fixture
def erased_thread(context, thread, buyer, seller):
    create_messages(context, thread, buyer, "Is it silk?")
    create_messages(context, thread, seller, "It is, and I’m Noor")
    seller.deleted_at = context.get_time()
    erase_member_content(context, seller.id)
    return thread


def test_a_deleted_member_is_named_former_member(connect, erased_thread, buyer):
    assert connect(buyer).get("/threads").json["items"][0]["counterpartName"] == "Former member"


def test_erasure_removes_only_her_message_text(connect, erased_thread, buyer):
    response = connect(buyer).get(f"/threads/{erased_thread.id}/messages")

    assert list_bodies(response) == [None, "Is it silk?"]


def test_a_former_member_cannot_be_messaged(connect, erased_thread, buyer):
    response = post_message(connect(buyer), erased_thread)

    assert (response.status_code, response.json["message"]) == (
        409,
        "This member has left Sorella.",
    )
