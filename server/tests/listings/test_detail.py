import pytest

from sorella.accounts.models import VerificationStatus
from sorella.listings.models import ListingState
from sorella.shops.models import ManagedStatus
from tests.support.factories import create_listing, create_shop, create_user
from tests.support.listings import block_member

SELLER_FIELDS = ("pickupAddressId", "proposedPriceMinor", "takedownReason")


def test_unverified_member_can_open_a_listing(context, connect, seller):
    listing = create_listing(context, seller, title="Linen shirt")
    member = create_user(context, verification=VerificationStatus.NONE)

    body = connect(member).get(f"/listings/{listing.id}").json

    assert (body["title"], body["city"], body["canEdit"]) == ("Linen shirt", "Austin", False)
    assert body["shop"] == {"id": listing.shop_id, "name": "Second Bloom", "saleCount": 0}


@pytest.mark.parametrize("viewer", ["buyer", "staff"])
def test_seller_fields_are_null_for_other_users(request, context, connect, seller, viewer):
    listing = create_listing(context, seller, proposed_price_minor=4000, takedown_reason="Fake")

    body = connect(request.getfixturevalue(viewer)).get(f"/listings/{listing.id}").json

    assert [body[field] for field in SELLER_FIELDS] == [None, None, None]


@pytest.mark.parametrize("viewer", ["seller", "staff"])
def test_owner_and_managing_staff_can_edit(request, context, connect, seller, viewer):
    create_shop(context, seller, managed_status=ManagedStatus.ACTIVE)
    listing = create_listing(context, seller, proposed_price_minor=4000)

    body = connect(request.getfixturevalue(viewer)).get(f"/listings/{listing.id}").json

    assert body["canEdit"] is True
    assert [body[field] for field in SELLER_FIELDS] == [listing.pickup_address_id, 4000, None]


@pytest.mark.parametrize(
    ("state", "viewer", "expected_status"),
    [
        (ListingState.PAUSED, "buyer", 200),
        (ListingState.DRAFT, "buyer", 404),
        (ListingState.DRAFT, "seller", 200),
        (ListingState.REMOVED, "buyer", 404),
        (ListingState.REMOVED, "seller", 404),
        (ListingState.REMOVED, "staff", 200),
    ],
)
def test_visibility_follows_state(
    request, context, connect, seller, state, viewer, expected_status
):
    listing = create_listing(context, seller, state=state)

    response = connect(request.getfixturevalue(viewer)).get(f"/listings/{listing.id}")

    assert response.status_code == expected_status


def test_owner_reads_the_takedown_reason(context, connect, seller):
    listing = create_listing(context, seller, state=ListingState.REMOVED, takedown_reason="Fake")

    body = connect(seller).get(f"/listings/{listing.id}").json

    assert (body["takedownReason"], body["canEdit"]) == ("Fake", False)


@pytest.mark.parametrize("is_blocked_by_seller", [False, True])
def test_block_hides_the_listing(context, connect, buyer, seller, is_blocked_by_seller):
    listing = create_listing(context, seller)
    blocker, blocked = (seller, buyer) if is_blocked_by_seller else (buyer, seller)
    block_member(context, blocker, blocked)

    assert connect(buyer).get(f"/listings/{listing.id}").status_code == 404


def test_detail_takes_two_statements(context, connect, statements, buyer, seller):
    path = f"/listings/{create_listing(context, seller).id}"
    client = connect(buyer)
    statements.clear()

    client.get(path)

    assert len(statements) == 2
