from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from sorella.accounts.models import VerificationStatus
from sorella.listings.models import Listing
from tests.support.factories import create_address, create_photo_url, create_shop, create_user
from tests.support.selling import build_listing_body

IDEMPOTENCY_HEADERS = {"Idempotency-Key": "key-1"}


def test_create_publishes_an_active_listing(context, connect, seller):
    body = build_listing_body(context, seller, size="S", description="Worn twice.")

    response = connect(seller).post("/listings", body)

    assert response.status_code == 201
    assert response.json.items() >= {**body, "state": "active", "city": "Austin"}.items()


def test_first_listing_creates_a_shop_that_is_not_named_after_the_seller(context, connect, seller):
    client = connect(seller)

    shop = client.post("/listings", build_listing_body(context, seller)).json["shop"]

    assert client.get("/shops/mine").json["id"] == shop["id"]
    assert set(shop["name"].split()).isdisjoint(seller.display_name.split())


def test_later_listing_joins_the_existing_shop(context, connect, seller):
    shop = create_shop(context, seller)

    response = connect(seller).post("/listings", build_listing_body(context, seller))

    assert response.json["shopId"] == shop.id


def test_concurrent_requests_with_one_key_create_one_listing(context, connect, seller):
    body = build_listing_body(context, seller)
    client = connect(seller)

    def send_create_request(_index):
        return client.send_concurrent_request("POST", "/listings", body, IDEMPOTENCY_HEADERS)

    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(send_create_request, range(6)))

    listing_id = context.session.scalars(select(Listing.id)).one()
    assert {response.json["id"] for response in responses} == {listing_id}


def test_key_of_a_deleted_listing_publishes_a_new_one(context, connect, seller):
    client, body = connect(seller), build_listing_body(context, seller)
    deleted_id = client.post("/listings", body, headers=IDEMPOTENCY_HEADERS).json["id"]
    client.delete(f"/listings/{deleted_id}")

    listing = client.post("/listings", body, headers=IDEMPOTENCY_HEADERS).json

    assert (listing["id"] == deleted_id, listing["state"]) == (False, "active")


def test_idempotency_key_is_scoped_to_the_shop(context, connect, seller, buyer):
    first, second = (
        connect(user).post(
            "/listings", build_listing_body(context, user), headers=IDEMPOTENCY_HEADERS
        )
        for user in (seller, buyer)
    )

    assert first.json["id"] != second.json["id"]


@pytest.mark.parametrize("verification", ["none", "pending", "rejected"])
def test_create_requires_approval(context, connect, verification):
    member = create_user(context, verification=VerificationStatus(verification))

    assert connect(member).post("/listings", build_listing_body(context, member)).status_code == 403


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", "  a  "),
        ("title", "x" * 81),
        ("priceMinor", 99),
        ("priceMinor", 10_000_001),
        ("priceMinor", 19.99),
        ("quantity", 0),
        ("quantity", 100),
        ("photoUrls", []),
        ("category", "cars"),
        ("description", "x" * 2001),
    ],
)
def test_invalid_value_is_refused_by_field(context, connect, seller, field_name, value):
    body = build_listing_body(context, seller, **{field_name: value})

    assert list(connect(seller).post("/listings", body).json["fields"]) == [field_name]


def test_price_refusal_states_the_range_in_major_units(context, connect, seller):
    response = connect(seller).post("/listings", build_listing_body(context, seller, priceMinor=5))

    assert response.json["message"] == "Enter a price from 1.00 to 100,000.00."


def test_ninth_photo_is_refused(context, connect, seller):
    urls = [create_photo_url(context, seller) for _ in range(9)]

    response = connect(seller).post(
        "/listings", build_listing_body(context, seller, photoUrls=urls)
    )

    assert response.json["fields"] == {"photoUrls": "Add at most 8."}


def test_title_length_is_counted_in_code_points(context, connect, seller):
    body = build_listing_body(context, seller, title="👗" * 80)

    assert connect(seller).post("/listings", body).json["title"] == body["title"]


def test_photo_of_another_member_is_refused(context, connect, seller, buyer):
    body = build_listing_body(context, seller, uploader=buyer)

    assert "photoUrls" in connect(seller).post("/listings", body).json["fields"]


def test_address_of_another_member_is_refused(context, connect, seller, buyer):
    body = build_listing_body(context, seller, pickupAddressId=create_address(context, buyer).id)

    assert "pickupAddressId" in connect(seller).post("/listings", body).json["fields"]


def test_refused_first_listing_creates_no_shop(context, connect, seller):
    client = connect(seller)

    client.post("/listings", build_listing_body(context, seller, pickupAddressId="missing"))

    assert client.get("/shops/mine").json["id"] is None


def test_published_photos_outlive_the_upload_expiry(context, connect, seller, advance_clock):
    body = build_listing_body(context, seller)
    connect(seller).post("/listings", body)

    advance_clock(days=8)

    assert connect().get(body["photoUrls"][0], buffered=True).status_code == 200
