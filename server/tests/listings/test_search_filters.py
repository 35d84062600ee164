import pytest

from sorella.listings import search
from sorella.listings.models import ListingState
from sorella.listings.persistence import save_listing
from sorella.listings.schemas import ListingSearchQuery
from tests.support.factories import create_listing, create_user
from tests.support.listings import block_member, list_pages, list_titles


@pytest.fixture
def catalogue(context, seller):
    for title, category, condition, price_minor, city in [
        ("Red dress", "clothes", "preloved", 5000, "Austin"),
        ("Red mug", "handmade", "new", 1200, "São Paulo"),
        ("Red velvet cake", "food", "new", 3000, "New York"),
        ("Gold ring", "accessories", "preloved", 10_000_000, "New York"),
    ]:
        values = {"category": category, "condition": condition, "price_minor": price_minor}
        create_listing(context, seller, title=title, city=city, **values)


@pytest.mark.usefixtures("catalogue")
@pytest.mark.parametrize(
    ("parameters", "expected_titles"),
    [
        ({}, ["Gold ring", "Red velvet cake", "Red mug", "Red dress"]),
        ({"category": "food"}, ["Red velvet cake"]),
        ({"category": ["handmade", "food"]}, ["Red velvet cake", "Red mug"]),
        ({"condition": "preloved"}, ["Gold ring", "Red dress"]),
        ({"minPriceMinor": 3000, "maxPriceMinor": 5000}, ["Red velvet cake", "Red dress"]),
        ({"minPriceMinor": 5001}, ["Gold ring"]),
        ({"maxPriceMinor": 2999}, ["Red mug"]),
        ({"maxPriceMinor": 0}, []),
        ({"city": " new  YORK "}, ["Gold ring", "Red velvet cake"]),
        ({"city": "sao paulo"}, ["Red mug"]),
        ({"city": "York"}, []),
        ({"q": "red", "city": "new york", "condition": "new"}, ["Red velvet cake"]),
        ({"q": "red", "category": "accessories"}, []),
    ],
)
def test_filters_select_listings_newest_first(connect, buyer, parameters, expected_titles):
    assert list_titles(connect(buyer), **parameters) == expected_titles


@pytest.mark.usefixtures("catalogue")
def test_shop_filter_selects_one_shop(context, connect, buyer):
    listing = create_listing(context, create_user(context), title="Red hat")

    assert list_titles(connect(buyer), q="red", shopId=listing.shop_id) == ["Red hat"]


@pytest.mark.parametrize(
    ("parameters", "expected_field"),
    [
        ({"q": "x" * 101}, "q"),
        ({"category": "cars"}, "category"),
        ({"minPriceMinor": 500, "maxPriceMinor": 100}, "maxPriceMinor"),
        ({"limit": 51}, "limit"),
        ({"cursor": "WyJ4Il0="}, "cursor"),
        ({"cursor": "é"}, "cursor"),
    ],
)
def test_invalid_parameter_is_named(connect, buyer, parameters, expected_field):
    response = connect(buyer).get("/listings", query_string=parameters)

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])


def test_each_listing_appears_once_when_one_is_published_between_pages(
    context, connect, buyer, seller
):
    titles = [f"Dress {index}" for index in range(45)]
    created_at = context.get_time()
    for title in titles:
        create_listing(context, seller, title=title, created_at=created_at)
    client = connect(buyer)

    first_page = client.get("/listings").json
    create_listing(context, seller, title="Late arrival")
    later_titles = list_titles(client, cursor=first_page["nextCursor"])

    assert [card["title"] for card in first_page["items"]] + later_titles == titles[::-1]


def test_scan_limit_returns_empty_pages_that_lead_to_the_match(
    monkeypatch, context, connect, buyer, seller
):
    monkeypatch.setattr(search, "SAMPLE_ROW_COUNT", 2)
    monkeypatch.setattr(search, "SCAN_ROW_LIMIT", 4)
    for title in ["Silk dress", *["Silk scarf", "Wool dress"] * 10]:
        create_listing(context, seller, title=title)

    pages = list_pages(connect(buyer), "/listings", q="silk dress")

    assert pages[0] == []
    assert [title for page in pages for title in page] == ["Silk dress"]


def test_rare_word_is_scanned_in_one_page(monkeypatch, context, connect, buyer, seller):
    monkeypatch.setattr(search, "SAMPLE_ROW_COUNT", 2)
    monkeypatch.setattr(search, "SCAN_ROW_LIMIT", 4)
    for title in ["Silk kimono", *["Silk scarf"] * 20]:
        create_listing(context, seller, title=title)

    assert list_pages(connect(buyer), "/listings", q="silk kimono") == [["Silk kimono"]]


def test_block_hides_listings_from_both_members(context, connect, buyer, seller):
    create_listing(context, seller, title="Seller item")
    create_listing(context, buyer, title="Buyer item")
    block_member(context, buyer, seller)

    assert list_titles(connect(buyer)) == ["Buyer item"]
    assert list_titles(connect(seller)) == ["Seller item"]


def test_include_blocked_keeps_blocked_listings(context, staff, seller):
    listing = create_listing(context, seller)
    block_member(context, seller, staff)

    page = search.search_listings(context, staff, ListingSearchQuery(), include_blocked=True)

    assert [card.id for card in page.items] == [listing.id]


@pytest.mark.parametrize(
    ("changes", "parameters", "expected_count"),
    [
        ({"title": "Linen shirt"}, {"q": "linen"}, 1),
        ({"title": "Linen shirt"}, {"q": "floral"}, 0),
        ({"description": "Two pockets"}, {"q": "pocket"}, 1),
        ({"size": "XL"}, {"q": "xl"}, 1),
        ({"price_minor": 900}, {"maxPriceMinor": 1000}, 1),
        ({"category": "kids"}, {"category": "kids"}, 1),
        ({"condition": "new"}, {"condition": "new"}, 1),
        ({"city": "Dallas"}, {"city": "Dallas"}, 1),
        ({"quantity": 0}, {}, 0),
        ({"state": ListingState.PAUSED}, {}, 0),
        ({"state": ListingState.REMOVED}, {}, 0),
    ],
)
def test_index_follows_an_edit(
    context, connect, buyer, seller, changes, parameters, expected_count
):
    listing = create_listing(context, seller)
    for name, value in changes.items():
        setattr(listing, name, value)

    save_listing(context, listing)

    assert len(list_titles(connect(buyer), **parameters)) == expected_count


def test_stock_change_does_not_write_the_index(context, statements, seller):
    listing = create_listing(context, seller, quantity=2)
    listing.quantity = 1
    statements.clear()

    save_listing(context, listing)

    assert [statement.split()[:2] for statement in statements] == [["UPDATE", "listings"]]


@pytest.mark.usefixtures("catalogue")
@pytest.mark.parametrize("limit", [1, 50])
@pytest.mark.parametrize(
    ("parameters", "expected_count"),
    [({}, 2), ({"q": "red"}, 3), ({"city": "austin"}, 2), ({"q": "red", "category": "food"}, 3)],
)
def test_statement_count_is_fixed(connect, statements, buyer, limit, parameters, expected_count):
    client = connect(buyer)
    statements.clear()

    client.get("/listings", query_string={**parameters, "limit": limit})

    assert len(statements) == expected_count
