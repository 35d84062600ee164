import pytest

from sorella.listings.models import ListingState
from tests.support.factories import create_address, create_listing
from tests.support.identity import post_concurrently

ADDRESS = {
    "label": "Work",
    "line1": "4 Mill Lane",
    "city": "Denver",
    "postcode": "80014",
    "phone": "(202) 555-0143",
}
KEY_HEADERS = {"Idempotency-Key": "address-key"}


@pytest.fixture
def client(connect, seller):
    return connect(seller)


def list_default_flags(client):
    return [(item["label"], item["isDefault"]) for item in client.get("/addresses").json["items"]]


def test_typed_text_is_normalized(client):
    address = client.post("/addresses", {**ADDRESS, "city": " San  José "}).json

    assert (address["city"], address["phone"]) == ("San José", "+12025550143")


def test_first_address_is_the_default_and_is_listed_first(client):
    client.post("/addresses", {**ADDRESS, "label": "Home", "isDefault": False})
    client.post("/addresses", ADDRESS)

    assert list_default_flags(client) == [("Home", True), ("Work", False)]


def test_new_default_replaces_the_earlier_one(context, client, seller):
    create_address(context, seller)

    client.post("/addresses", {**ADDRESS, "isDefault": True})

    assert list_default_flags(client) == [("Work", True), ("Home", False)]


def test_edit_can_change_the_default(context, client, seller):
    create_address(context, seller)
    address = create_address(context, seller)

    client.put(f"/addresses/{address.id}", {**ADDRESS, "isDefault": True})

    assert list_default_flags(client) == [("Work", True), ("Home", False)]


def test_repeated_key_returns_the_first_address(client):
    first, repeated = (client.post("/addresses", ADDRESS, headers=KEY_HEADERS) for _ in range(2))

    assert (repeated.status_code, repeated.json) == (201, first.json)
    assert client.get("/addresses").json["items"] == [first.json]


def test_repeated_key_is_accepted_at_the_address_limit(context, client, seller):
    for _ in range(19):
        create_address(context, seller)
    client.post("/addresses", ADDRESS, headers=KEY_HEADERS)

    assert client.post("/addresses", ADDRESS, headers=KEY_HEADERS).status_code == 201


def test_key_is_scoped_to_the_member(connect, client, buyer):
    first = client.post("/addresses", ADDRESS, headers=KEY_HEADERS).json

    second = connect(buyer).post("/addresses", ADDRESS, headers=KEY_HEADERS).json

    assert second["id"] != first["id"]


def test_concurrent_requests_stop_at_twenty_addresses(context, client, seller):
    for _ in range(18):
        create_address(context, seller)

    assert post_concurrently(client, "/addresses", [ADDRESS] * 4) == [201, 201, 409, 409]
    assert len(client.get("/addresses").json["items"]) == 20


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_another_members_address_is_not_found(context, client, buyer, method):
    address = create_address(context, buyer)

    assert client.send_request(method, f"/addresses/{address.id}", ADDRESS).status_code == 404


def test_edit_changes_the_city_of_its_listings(context, client, seller):
    listing = create_listing(context, seller)

    client.put(f"/addresses/{listing.pickup_address_id}", ADDRESS)

    assert listing.city == "Denver"


def test_deleting_the_default_promotes_another(context, client, seller):
    address = create_address(context, seller)
    create_address(context, seller, label="Work")

    client.delete(f"/addresses/{address.id}")

    assert list_default_flags(client) == [("Work", True)]


def test_delete_moves_its_listings_to_the_default(context, client, seller):
    listing = create_listing(context, seller)
    replacement = client.post("/addresses", {**ADDRESS, "isDefault": True}).json

    client.delete(f"/addresses/{listing.pickup_address_id}")

    assert (listing.pickup_address_id, listing.city) == (replacement["id"], "Denver")


def test_only_address_cannot_be_deleted_while_a_listing_uses_it(context, client, seller):
    listing = create_listing(context, seller, state=ListingState.PAUSED)

    response = client.delete(f"/addresses/{listing.pickup_address_id}")

    assert (response.status_code, response.json["code"]) == (409, "address_in_use")


def test_removed_listing_does_not_block_deletion(context, client, seller):
    listing = create_listing(context, seller, state=ListingState.REMOVED)

    assert client.delete(f"/addresses/{listing.pickup_address_id}").status_code == 204
