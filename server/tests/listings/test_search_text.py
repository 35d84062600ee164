import pytest

from tests.support.factories import create_listing
from tests.support.listings import list_titles


@pytest.mark.parametrize(
    ("text", "title"),
    [
        ("It Ends With Us", "It Ends With Us, paperback"),
        ("XS dress", "Wrap dress XS"),
        ("H&M", "H&M cardigan"),
        ("h & m", "H&M cardigan"),
        ("hm", "H&M cardigan"),
        ("Levi’s", "Levi's 501"),
        ("levis", "Levi's 501"),
        ("creme brulee", "Crème brûlée"),
        ("CRÈME", "creme caramel"),
        ("soeur", "Sœur blouse"),
        ("dresses", "Silk dress"),
        ("dress silk", "Two silk dresses"),
        ("baby", "Bibs for babies"),
        ("scarf", "Silk scarves"),
        ("tshirt", "Striped T-shirt"),
        ("t shirt", "Striped T-shirt"),
        ("ca", "Cashmere jumper"),
        ("jumper cashme", "Cashmere jumper"),
        ("poly", "Polyester top"),
        ("  silk   dress ", "Silk dress"),
        ('+silk -dress* "', "Silk dress"),
        ("فستان", "فُسْتَان أحمر"),
        ("احمر", "فستان أحمر"),
        ("साड़ी", "रेशमी साड़ी"),
        ("裙", "红色连衣裙"),
        ("🎂", "Birthday🎂"),
    ],
)
def test_search_finds_the_listing(context, connect, buyer, seller, text, title):
    create_listing(context, seller, title=title)
    create_listing(context, seller, title="Unrelated item")

    assert list_titles(connect(buyer), q=text) == [title]


@pytest.mark.parametrize(
    ("text", "title"),
    [
        ("silk skirt", "Silk dress"),
        ("cash jumper", "Cashmere jumper"),
        ("pins", "Pink dress"),
        ("dress s", "Silk dress"),
        ("cashew", "Cashmere jumper"),
        ("सड़", "साड़ी"),
        ("%", "Silk dress"),
        ("s_lk", "Silk dress"),
        ("' OR 1=1 --", "Silk dress"),
    ],
)
def test_search_excludes_the_listing(context, connect, buyer, seller, text, title):
    create_listing(context, seller, title=title)

    assert list_titles(connect(buyer), q=text) == []


@pytest.mark.parametrize("text", ["wedding", "wedd", "xl", "books"])
def test_search_covers_description_size_and_category(context, connect, buyer, seller, text):
    create_listing(
        context, seller, title="Album", description="For a wedding.", size="XL", category="books"
    )

    assert list_titles(connect(buyer), q=text) == ["Album"]


def test_listing_that_matches_by_stem_and_by_prefix_appears_once(context, connect, buyer, seller):
    create_listing(context, seller, title="Bag of bags")

    assert list_titles(connect(buyer), q="bags") == ["Bag of bags"]


def test_longest_description_and_query_are_searchable(context, connect, buyer, seller):
    description = "ﷺ" * 1000 + "x" * 1000
    create_listing(context, seller, title="Print", description=f"{'y' * 100} {description}"[:2000])

    assert list_titles(connect(buyer), q="y" * 100) == ["Print"]
