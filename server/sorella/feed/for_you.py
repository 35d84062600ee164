"""Ranks active listings for one member.

A listing's rank is its sort key plus a boost for her categories and one for her city, so a boost
makes it count as that many listings newer.
"""

from collections import Counter
from typing import Annotated, NamedTuple

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, bindparam, case, select, tuple_, union_all

from sorella.accounts.blocks import select_blocked_user_ids
from sorella.accounts.models import Address, User
from sorella.context import Context
from sorella.core.json_rows import JsonRow, fetch_json_rows, select_json_rows
from sorella.core.pagination import PageQuery, encode_cursor, parse_cursor
from sorella.listings.models import Category, Listing, ListingState, SavedListing, SearchToken
from sorella.listings.schemas import ListingCardPage
from sorella.listings.search import MAX_SORT_KEY, SortKey
from sorella.listings.search_index import build_city_token
from sorella.listings.serialization import CARD_COLUMNS, build_card_page
from sorella.listings.visibility import USER_ID
from sorella.orders.models import Order
from sorella.shops.models import Shop

CATEGORY_BOOST = 100
CITY_BOOST = 50
MAX_BOOST = CATEGORY_BOOST + CITY_BOOST
RECENT_ACTIVITY_COUNT = 30
PREFERRED_CATEGORY_COUNT = 3


class FeedPosition(NamedTuple):
    """The cursor. It fixes her categories, so that saving an item does not reorder later pages."""

    categories: Annotated[list[Category], Field(max_length=PREFERRED_CATEGORY_COUNT)]
    rank: SortKey = MAX_SORT_KEY
    sort_key: SortKey = MAX_SORT_KEY


FEED_CURSOR = TypeAdapter(FeedPosition)

SELECT_RECENT_CATEGORIES = union_all(
    select(Listing.category)
    .join_from(SavedListing, Listing)
    .where(SavedListing.user_id == USER_ID)
    .order_by(SavedListing.created_at.desc())
    .limit(RECENT_ACTIVITY_COUNT),
    select(Order.category)
    .where(Order.buyer_id == USER_ID, Order.paid_at.is_not(None))
    .order_by(Order.updated_at.desc())
    .limit(RECENT_ACTIVITY_COUNT),
)
SELECT_HOME_CITY = select(Address.city).where(Address.user_id == USER_ID, Address.is_default)


def select_ranked_cards() -> Select[JsonRow]:
    is_in_city = (
        select(SearchToken.sort_key)
        .where(
            SearchToken.token == bindparam("city_token"), SearchToken.sort_key == Listing.sort_key
        )
        .scalar_subquery()
        .is_not(None)
    )
    rank = (
        Listing.sort_key
        + case((Listing.category.in_(bindparam("categories")), CATEGORY_BOOST), else_=0)
        + case((is_in_city, CITY_BOOST), else_=0)
    )
    # The database builds this set once, where a join would read a shop for each candidate.
    hidden_owners = union_all(
        select(USER_ID.label("id")), *select_blocked_user_ids(USER_ID).selects
    ).subquery()
    hidden_shop_ids = select(Shop.id).join(hidden_owners, Shop.owner_id == hidden_owners.c.id)
    # Below the cursor's rank, at most MAX_BOOST listings were boosted into earlier pages, and at
    # most MAX_BOOST older ones can overtake this page. No listing beyond those can be in it.
    candidates = (
        select(Listing.sort_key, rank.label("feed_rank"))
        .prefix_with("STRAIGHT_JOIN")
        .with_hint(Listing, "FORCE INDEX (ix_listings_state_sort_key)")
        .where(
            Listing.state == ListingState.ACTIVE,
            Listing.sort_key <= bindparam("rank"),
            Listing.shop_id.not_in(hidden_shop_ids),
        )
        .order_by(Listing.sort_key.desc())
        .limit(bindparam("candidate_limit"))
        .subquery("candidates")
    )
    position = (candidates.c.feed_rank, candidates.c.sort_key)
    return (
        select_json_rows(*CARD_COLUMNS, *position)
        .prefix_with("STRAIGHT_JOIN")
        .join_from(candidates, Listing, Listing.sort_key == candidates.c.sort_key)
        .join(Listing.shop)
        .where(tuple_(*position) < tuple_(bindparam("rank"), bindparam("sort_key")))
        .order_by(*(column.desc() for column in position))
        .limit(bindparam("row_limit"))
    )


SELECT_RANKED_CARDS = select_ranked_cards()


def find_preferred_categories(context: Context, user: User) -> list[Category]:
    """Return the categories that `user` saved or bought most often of late."""
    counts = Counter(context.session.scalars(SELECT_RECENT_CATEGORIES, {"user_id": user.id}))
    return [category for category, _ in counts.most_common(PREFERRED_CATEGORY_COUNT)]


def fetch_for_you_page(context: Context, user: User, query: PageQuery) -> ListingCardPage:
    if query.cursor:
        position = parse_cursor(query.cursor, FEED_CURSOR)
    else:
        position = FeedPosition(find_preferred_categories(context, user))
    city = context.session.scalar(SELECT_HOME_CITY, {"user_id": user.id})
    rows = fetch_json_rows(
        context.session,
        SELECT_RANKED_CARDS,
        {
            **position._asdict(),
            "user_id": user.id,
            "city_token": build_city_token(city) if city else None,
            "candidate_limit": query.limit + 2 + 2 * MAX_BOOST,
            "row_limit": query.limit + 1,
        },
    )
    page_rows = rows[: query.limit]
    next_cursor = None
    if len(rows) > query.limit:
        last_row = page_rows[-1]
        next_cursor = encode_cursor(
            [position.categories, last_row["feed_rank"], last_row["sort_key"]]
        )
    return build_card_page(context.settings, page_rows, next_cursor)
