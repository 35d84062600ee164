import pytest

from sorella.listings.models import ListingState
from sorella.listings.persistence import save_listing
from tests.support.factories import create_listing
from tests.support.listings import block_member, list_pages, list_titles


@pytest.fixture
def saved_listing(context, connect, buyer, seller):
    listing = create_listing(context, seller, title="Saved dress")
    assert connect(buyer).put(f"/saved-listings/{listing.id}").status_code == 204
    return listing


def test_saved_flag_is_per_member(connect, buyer, staff, saved_listing):
    assert connect(buyer).get("/listings").json["items"][0]["isSaved"] is True
    assert connect(buyer).get(f"/listings/{saved_listing.id}").json["isSaved"] is True
    assert connect(staff).get("/listings").json["items"][0]["isSaved"] is False


def test_saving_twice_keeps_one_entry(connect, buyer, saved_listing):
    client = connect(buyer)

    assert client.put(f"/saved-listings/{saved_listing.id}").status_code == 204
    assert list_titles(client, "/saved-listings") == ["Saved dress"]


def test_delete_removes_only_the_callers_entry(connect, buyer, staff, saved_listing):
    path = f"/saved-listings/{saved_listing.id}"
    connect(staff).put(path)

    connect(buyer).delete(path)

    assert list_titles(connect(buyer), "/saved-listings") == []
    assert list_titles(connect(staff), "/saved-listings") == ["Saved dress"]


def test_draft_cannot_be_saved(context, connect, buyer, seller):
    listing = create_listing(context, seller, state=ListingState.DRAFT)

    assert connect(buyer).put(f"/saved-listings/{listing.id}").status_code == 404


@pytest.mark.parametrize(
    ("changes", "expected_states"),
    [
        ({"quantity": 0}, ["sold_out"]),
        ({"state": ListingState.PAUSED}, ["paused"]),
        ({"state": ListingState.REMOVED}, []),
    ],
)
def test_list_follows_listing_state(
    context, connect, buyer, saved_listing, changes, expected_states
):
    for name, value in changes.items():
        setattr(saved_listing, name, value)
    save_listing(context, saved_listing)

    cards = connect(buyer).get("/saved-listings").json["items"]

    assert [card["state"] for card in cards] == expected_states


@pytest.mark.usefixtures("saved_listing")
def test_list_hides_blocked_sellers(context, connect, buyer, seller):
    block_member(context, seller, buyer)

    assert list_titles(connect(buyer), "/saved-listings") == []


def test_list_pages_by_most_recently_saved(context, connect, buyer, seller):
    listings = [create_listing(context, seller, title=f"Item {index}") for index in range(3)]
    client = connect(buyer)
    for index in (1, 2, 0):
        client.put(f"/saved-listings/{listings[index].id}")

    assert list_pages(client, "/saved-listings", limit=2) == [["Item 0", "Item 2"], ["Item 1"]]


@pytest.mark.parametrize(
    ("state", "expected_count"), [(ListingState.PAUSED, 1), (ListingState.REMOVED, 0)]
)
def test_count_matches_the_list(context, connect, buyer, saved_listing, state, expected_count):
    saved_listing.state = state
    save_listing(context, saved_listing)

    assert connect(buyer).get("/saved-listings/count").json == {"count": expected_count}
