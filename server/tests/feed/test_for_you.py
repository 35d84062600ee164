import random

import pytest

from sorella.feed import for_you
from sorella.orders.models import OrderState
from tests.support.factories import create_address, create_listing
from tests.support.listings import block_member, list_titles
from tests.support.orders import order_listing

PATH = "/feed/for-you"


@pytest.fixture
def listings(context, seller):
    return {
        title: create_listing(context, seller, title=title, category=category, city=city)
        for title, category, city in [
            ("Novel", "books", "Dallas"),
            ("Atlas", "books", "Austin"),
            ("Candle", "lifestyle", "Dallas"),
            ("Dress", "clothes", "Austin"),
        ]
    }


@pytest.mark.usefixtures("listings")
def test_feed_equals_new_without_a_signal(connect, buyer):
    client = connect(buyer)

    assert client.get(PATH).json["items"] == client.get("/listings").json["items"]


@pytest.mark.usefixtures("listings")
def test_home_city_ranks_first(context, connect, buyer):
    create_address(context, buyer, city="DALLAS")

    assert list_titles(connect(buyer), PATH) == ["Candle", "Novel", "Dress", "Atlas"]


def test_saved_category_outranks_home_city(context, connect, buyer, listings):
    create_address(context, buyer, city="Dallas")
    client = connect(buyer)
    client.put(f"/saved-listings/{listings['Atlas'].id}")

    assert list_titles(client, PATH) == ["Novel", "Atlas", "Candle", "Dress"]


@pytest.mark.parametrize(
    ("state", "expected_title"), [(OrderState.PAID, "Atlas"), (OrderState.PENDING_PAYMENT, "Dress")]
)
def test_bought_category_ranks_first(context, connect, buyer, listings, state, expected_title):
    create_address(context, buyer, city="Houston")
    order_listing(context, buyer, listings["Novel"], state)

    assert list_titles(connect(buyer), PATH)[0] == expected_title


def test_saving_between_pages_keeps_the_order(connect, buyer, listings):
    client = connect(buyer)
    cursor = client.get(PATH, query_string={"limit": 2}).json["nextCursor"]

    client.put(f"/saved-listings/{listings['Atlas'].id}")

    assert list_titles(client, PATH, cursor=cursor) == ["Atlas", "Novel"]


@pytest.mark.usefixtures("listings")
def test_feed_hides_own_listings(connect, seller):
    assert list_titles(connect(seller), PATH) == []


@pytest.mark.usefixtures("listings")
def test_feed_hides_blocked_sellers(context, connect, buyer, seller):
    block_member(context, buyer, seller)

    assert list_titles(connect(buyer), PATH) == []


def test_pages_follow_the_rank_beyond_the_candidate_window(context, connect, buyer, seller):
    generator = random.Random(1)
    create_address(context, buyer, city="Dallas")
    ranks = {}
    for index in range(2 * for_you.MAX_BOOST + 40):
        is_preferred, is_local = index == 0 or generator.random() < 0.5, generator.random() < 0.5
        listing = create_listing(
            context,
            seller,
            title=f"Item {index}",
            category="books" if is_preferred else "kids",
            city="Dallas" if is_local else "Austin",
        )
        boost = is_preferred * for_you.CATEGORY_BOOST + is_local * for_you.CITY_BOOST
        ranks[listing.title] = (listing.sort_key + boost, listing.sort_key)
        if index == 0:
            connect(buyer).put(f"/saved-listings/{listing.id}")

    assert list_titles(connect(buyer), PATH, limit=7) == sorted(ranks, key=ranks.get, reverse=True)


@pytest.mark.usefixtures("listings")
@pytest.mark.parametrize("limit", [1, 50])
def test_first_page_takes_four_statements(connect, statements, buyer, limit):
    client = connect(buyer)
    statements.clear()

    client.get(PATH, query_string={"limit": limit})

    assert len(statements) == 4
