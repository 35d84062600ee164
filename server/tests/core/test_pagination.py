import pytest
from sqlalchemy import select

from sorella.accounts.models import User
from sorella.core.pagination import InvalidCursorError, PageQuery, encode_cursor, fetch_page
from tests.support.factories import create_user


def fetch_users(context, cursor, is_descending=True):
    query = PageQuery(cursor=cursor, limit=2)
    order_by = [User.created_at, User.id]
    return fetch_page(context.session, select(User), query, order_by, is_descending=is_descending)


@pytest.mark.parametrize("is_descending", [True, False])
def test_rows_with_one_timestamp_each_appear_once(context, is_descending):
    created_at = context.get_time()
    user_ids = [create_user(context, created_at=created_at).id for _ in range(5)]

    pages = [fetch_users(context, None, is_descending)]
    while pages[-1].next_cursor:
        pages.append(fetch_users(context, pages[-1].next_cursor, is_descending))

    paged_ids = [user.id for page in pages for user in page.rows]
    assert paged_ids == sorted(user_ids, reverse=is_descending)


@pytest.mark.parametrize(
    "cursor", ["%%%", "é", encode_cursor([1]), encode_cursor(["not a time", "id"])]
)
def test_malformed_cursor_is_refused(context, cursor):
    with pytest.raises(InvalidCursorError):
        fetch_users(context, cursor)
