import pytest

from sorella.accounts.models import VerificationStatus
from sorella.listings.models import ListingState
from sorella.media.urls import build_photo_url
from tests.support.factories import create_address, create_listing, create_photo_url

RESTOCK_BODY = {"quantity": 3, "expectedQuantity": 0}
WRITE_REQUESTS = [
    ("PATCH", "", {"title": "Linen shirt"}),
    ("POST", "/pause", None),
    ("POST", "/resume", None),
    ("POST", "/restock", RESTOCK_BODY),
    ("POST", "/confirm-price", {"priceMinor": 5000}),
    ("POST", "/decline-price", {"priceMinor": 5000}),
]


def test_update_changes_only_the_given_fields(context, connect, seller):
    listing = create_listing(context, seller, size="S", description="Worn twice.", quantity=4)

    connect(seller).patch(f"/listings/{listing.id}", {"priceMinor": 4200})

    assert listing.price_minor == 4200
    assert (listing.size, listing.description, listing.quantity) == ("S", "Worn twice.", 4)


def test_empty_text_clears_size_and_description(context, connect, seller):
    listing = create_listing(context, seller, size="S", description="Worn twice.")

    connect(seller).patch(f"/listings/{listing.id}", {"size": " ", "description": ""})

    assert (listing.size, listing.description) == (None, "")


def test_update_reorders_kept_and_new_photos(context, connect, seller):
    listing = create_listing(context, seller)
    kept_url = build_photo_url(context.settings, listing.photo_ids[0])
    urls = [create_photo_url(context, seller), kept_url]

    response = connect(seller).patch(f"/listings/{listing.id}", {"photoUrls": urls})

    assert response.json["photoUrls"] == urls


def test_new_pickup_address_changes_the_city(context, connect, seller):
    listing = create_listing(context, seller)
    address = create_address(context, seller, city="Dallas")

    connect(seller).patch(f"/listings/{listing.id}", {"pickupAddressId": address.id})

    assert listing.city == "Dallas"


def test_quantity_changes_when_expected_quantity_matches(context, connect, seller):
    listing = create_listing(context, seller, quantity=2)

    connect(seller).patch(f"/listings/{listing.id}", {"quantity": 5, "expectedQuantity": 2})

    assert listing.quantity == 5


def test_quantity_requires_expected_quantity(context, connect, seller):
    listing = create_listing(context, seller)

    response = connect(seller).patch(f"/listings/{listing.id}", {"quantity": 5})

    assert "expectedQuantity" in response.json["fields"]


def test_stale_form_changes_nothing_after_a_sale(context, connect, seller):
    listing = create_listing(context, seller, quantity=1)
    body = {"title": "Linen shirt", "quantity": 3, "expectedQuantity": 2}

    response = connect(seller).patch(f"/listings/{listing.id}", body)

    assert (response.status_code, response.json["code"]) == (409, "quantity_changed")
    assert (listing.title, listing.quantity) == ("Floral sundress", 1)


def test_quantity_below_reserved_stock_is_refused(context, connect, seller):
    listing = create_listing(context, seller, quantity=3, reserved_quantity=2)
    body = {"quantity": 1, "expectedQuantity": 3}

    response = connect(seller).patch(f"/listings/{listing.id}", body)

    assert (response.status_code, response.json["code"]) == (409, "quantity_reserved")


def test_edit_leaves_a_paused_listing_paused(context, connect, seller):
    listing = create_listing(context, seller, state=ListingState.PAUSED)

    connect(seller).patch(f"/listings/{listing.id}", {"quantity": 2, "expectedQuantity": 1})

    assert (listing.state, listing.quantity) == (ListingState.PAUSED, 2)


@pytest.mark.parametrize(
    ("state", "quantity", "action", "expected_state"),
    [
        ("active", 1, "pause", "paused"),
        ("paused", 1, "pause", "paused"),
        ("sold_out", 0, "pause", "paused"),
        ("paused", 1, "resume", "active"),
        ("active", 1, "resume", "active"),
        ("paused", 0, "resume", "sold_out"),
        ("sold_out", 0, "restock", "active"),
        ("paused", 0, "restock", "active"),
    ],
)
def test_state_transition(context, connect, seller, state, quantity, action, expected_state):
    listing = create_listing(context, seller, state=ListingState(state), quantity=quantity)

    response = connect(seller).post(f"/listings/{listing.id}/{action}", RESTOCK_BODY)

    assert response.json["state"] == expected_state


def test_restock_is_refused_after_a_cancellation_returned_stock(context, connect, seller):
    listing = create_listing(context, seller, quantity=1)

    response = connect(seller).post(f"/listings/{listing.id}/restock", RESTOCK_BODY)

    assert response.json["code"] == "quantity_changed"


@pytest.mark.parametrize("action", ["pause", "resume", "restock"])
def test_draft_cannot_bypass_price_confirmation(context, connect, seller, action):
    listing = create_listing(context, seller, state=ListingState.DRAFT)

    response = connect(seller).post(f"/listings/{listing.id}/{action}", RESTOCK_BODY)

    assert response.json["code"] == "price_not_confirmed"


@pytest.mark.parametrize("action", ["resume", "restock"])
def test_revoked_seller_cannot_put_a_listing_on_sale(context, connect, seller, action):
    listing = create_listing(context, seller, state=ListingState.PAUSED, quantity=0)
    seller.verification = VerificationStatus.REJECTED

    response = connect(seller).post(f"/listings/{listing.id}/{action}", RESTOCK_BODY)

    assert response.status_code == 403


@pytest.mark.parametrize(("method", "suffix", "body"), WRITE_REQUESTS)
def test_removed_listing_cannot_change(context, connect, seller, method, suffix, body):
    listing = create_listing(context, seller, state=ListingState.REMOVED)

    response = connect(seller).send_request(method, f"/listings/{listing.id}{suffix}", body)

    assert response.json["code"] == "listing_removed"


@pytest.mark.parametrize("caller_name", ["buyer", "staff"])
@pytest.mark.parametrize(("method", "suffix", "body"), WRITE_REQUESTS)
def test_unrelated_caller_gets_404(
    request, context, connect, seller, caller_name, method, suffix, body
):
    listing = create_listing(context, seller)
    client = connect(request.getfixturevalue(caller_name))

    assert client.send_request(method, f"/listings/{listing.id}{suffix}", body).status_code == 404
