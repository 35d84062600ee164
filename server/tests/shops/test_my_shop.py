import pytest

from sorella.listings.models import ListingState
from tests.support.factories import create_listing, create_shop


def list_titles(client, path):
    return [item["title"] for item in client.get(path).json["items"]]


def test_member_without_a_shop_gets_zero_counts(connect, seller):
    shop = connect(seller).get("/shops/mine").json

    assert shop["id"] is None
    assert set(shop["listingCounts"].values()) == {0}


def test_listings_are_counted_by_state(context, connect, seller, buyer):
    create_listing(context, buyer)
    create_listing(context, seller)
    create_listing(context, seller)
    create_listing(context, seller, quantity=0)
    create_listing(context, seller, state=ListingState.PAUSED)
    create_listing(context, seller, state=ListingState.REMOVED)

    counts = connect(seller).get("/shops/mine").json["listingCounts"]

    assert counts == {"active": 2, "paused": 1, "soldOut": 1, "draft": 0, "removed": 0}


def test_rename_normalizes_the_name(context, connect, seller):
    shop = create_shop(context, seller)

    connect(seller).patch("/shops/mine", {"name": "  Little   Oven "})

    assert shop.name == "Little Oven"


def test_rename_before_the_first_listing_creates_the_shop(connect, seller):
    client = connect(seller)

    client.patch("/shops/mine", {"name": "Little Oven"})

    assert client.get("/shops/mine").json["name"] == "Little Oven"


@pytest.mark.parametrize("name", ["ab", "x" * 41, "     "])
def test_name_length_is_limited(connect, seller, name):
    assert "name" in connect(seller).patch("/shops/mine", {"name": name}).json["fields"]


def test_inventory_pages_one_state_newest_first(context, connect, seller):
    shop = create_shop(context, seller)
    for title in ("First", "Second", "Third"):
        create_listing(context, seller, title=title, state=ListingState.PAUSED)
    create_listing(context, seller, title="Active")
    client = connect(seller)
    path = f"/shops/{shop.id}/inventory?state=paused&limit=2"

    cursor = client.get(path).json["nextCursor"]

    assert list_titles(client, path) == ["Third", "Second"]
    assert list_titles(client, f"{path}&cursor={cursor}") == ["First"]


def test_removed_inventory_holds_takedowns_with_their_reason(context, connect, seller):
    shop = create_shop(context, seller)
    create_listing(context, seller, state=ListingState.REMOVED)
    create_listing(context, seller, state=ListingState.REMOVED, takedown_reason="Counterfeit.")

    items = connect(seller).get(f"/shops/{shop.id}/inventory?state=removed").json["items"]

    assert [item["takedownReason"] for item in items] == ["Counterfeit."]


@pytest.mark.parametrize("resource", ["inventory", "price-proposals"])
def test_shop_lists_are_private(context, connect, seller, buyer, staff, resource):
    path = f"/shops/{create_shop(context, seller).id}/{resource}"

    assert [connect(user).get(path).status_code for user in (buyer, staff)] == [404, 404]


@pytest.mark.parametrize("listing_count", [1, 5])
def test_inventory_statement_count(context, connect, seller, statements, listing_count):
    listings = [create_listing(context, seller) for _ in range(listing_count)]
    client = connect(seller)
    path = f"/shops/{listings[0].shop_id}/inventory"
    statements.clear()

    client.get(path)

    assert len(statements) == 3
