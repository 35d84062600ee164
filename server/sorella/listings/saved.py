"""The listings that a member has saved."""

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.mysql import insert

from sorella.accounts.locking import lock_caller
from sorella.accounts.models import User
from sorella.context import Context
from sorella.core.json_rows import fetch_json_rows, parse_json_time, select_json_rows
from sorella.core.pagination import (
    PageQuery,
    build_keyset_condition,
    decode_cursor,
    encode_cursor,
)
from sorella.listings.models import Listing, SavedListing
from sorella.listings.schemas import ListingCardPage
from sorella.listings.serialization import CARD_COLUMNS, build_card_page
from sorella.listings.visibility import IS_SHOP_BLOCKED, PUBLIC_STATES, get_visible_listing

SAVED_ORDER = (SavedListing.created_at, SavedListing.listing_id)
IS_SHOWN = Listing.state.in_(PUBLIC_STATES) & ~IS_SHOP_BLOCKED


def add_saved_listing(context: Context, user: User, listing_id: str) -> None:
    lock_caller(context, user)
    listing = get_visible_listing(context, user, listing_id).listing
    context.session.execute(
        insert(SavedListing)
        .values(user_id=user.id, listing_id=listing.id, created_at=context.get_time())
        .on_duplicate_key_update(user_id=user.id)
    )


def remove_saved_listing(context: Context, user: User, listing_id: str) -> None:
    context.session.execute(delete(SavedListing).filter_by(user_id=user.id, listing_id=listing_id))


def fetch_saved_listings(context: Context, user: User, query: PageQuery) -> ListingCardPage:
    """Return the most recently saved first, including those that are sold or paused."""
    statement = (
        select_json_rows(*CARD_COLUMNS, *SAVED_ORDER)
        .prefix_with("STRAIGHT_JOIN")
        .join_from(SavedListing, Listing)
        .join(Listing.shop)
        .where(SavedListing.user_id == user.id, IS_SHOWN)
        .order_by(*(column.desc() for column in SAVED_ORDER))
        .limit(query.limit + 1)
    )
    if query.cursor:
        values = decode_cursor(query.cursor, SAVED_ORDER)
        statement = statement.where(build_keyset_condition(SAVED_ORDER, values, is_descending=True))
    rows = fetch_json_rows(context.session, statement, {"user_id": user.id})
    page_rows = rows[: query.limit]
    next_cursor = None
    if len(rows) > query.limit:
        last_row = page_rows[-1]
        next_cursor = encode_cursor([parse_json_time(last_row["created_at"]), last_row["id"]])
    return build_card_page(context.settings, page_rows, next_cursor)


def count_saved_listings(context: Context, user: User) -> int:
    statement = (
        select(func.count())
        .prefix_with("STRAIGHT_JOIN")
        .join_from(SavedListing, Listing)
        .join(Listing.shop)
        .where(SavedListing.user_id == user.id, IS_SHOWN)
    )
    return context.session.scalars(statement, {"user_id": user.id}).one()
