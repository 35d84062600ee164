"""Opening and reading threads."""

from sqlalchemy import func, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import joinedload

from sorella.accounts.blocks import is_blocked
from sorella.accounts.models import Block, User
from sorella.context import Context
from sorella.core.errors import ConflictError, NotFoundError
from sorella.core.pagination import PageQuery, RowPage, fetch_page
from sorella.listings.models import Listing
from sorella.listings.visibility import PUBLIC_STATES
from sorella.messaging.models import InboxEntry, Thread
from sorella.messaging.schemas import SendRestriction, ThreadOpenRequest
from sorella.orders.access import OrderRole, load_order_as
from sorella.orders.models import Order

THREAD_RELATIONS = (
    joinedload(Thread.listing, innerjoin=True).joinedload(Listing.shop, innerjoin=True),
    joinedload(Thread.buyer, innerjoin=True),
    joinedload(Thread.seller, innerjoin=True),
)


def get_thread(context: Context, user: User, thread_id: str) -> Thread:
    """Return the thread if `user` takes part in it."""
    thread = context.session.get(Thread, thread_id, options=THREAD_RELATIONS)
    if thread is None or user.id not in (thread.buyer_id, thread.seller_id):
        raise NotFoundError("We couldn’t find this conversation.")
    return thread


def find_thread(context: Context, listing_id: str, buyer_id: str) -> Thread | None:
    return context.session.scalar(
        select(Thread).filter_by(listing_id=listing_id, buyer_id=buyer_id)
    )


def get_or_create_thread(
    context: Context, listing_id: str, buyer_id: str, seller_id: str
) -> Thread:
    key = {"listing_id": listing_id, "buyer_id": buyer_id}
    context.session.execute(
        insert(Thread)
        .values(**key, seller_id=seller_id, last_sequence=0, created_at=context.get_time())
        .on_duplicate_key_update(key)
    )
    return context.session.scalars(select(Thread).filter_by(**key)).one()


def open_listing_thread(context: Context, buyer: User, listing_id: str) -> Thread:
    if thread := find_thread(context, listing_id, buyer.id):
        return thread
    listing = context.session.get(Listing, listing_id)
    if (
        listing is None
        or listing.state not in PUBLIC_STATES
        or is_blocked(context.session, buyer.id, listing.shop.owner_id)
    ):
        raise NotFoundError("This listing is no longer available.")
    if listing.shop.owner_id == buyer.id:
        raise ConflictError("own_listing", "This is your own listing.")
    return get_or_create_thread(context, listing.id, buyer.id, listing.shop.owner_id)


def open_order_thread(context: Context, user: User, order_id: str) -> Thread:
    order = load_order_as(context, order_id, user, OrderRole.BUYER, OrderRole.SELLER)
    return get_or_create_thread(context, order.listing_id, order.buyer_id, order.seller_id)


def open_thread(context: Context, user: User, request: ThreadOpenRequest) -> Thread:
    if request.listing_id:
        return open_listing_thread(context, user, request.listing_id)
    assert request.order_id is not None
    return open_order_thread(context, user, request.order_id)


def find_paid_order_id(context: Context, thread: Thread) -> str | None:
    return context.session.scalar(
        select(Order.id)
        .filter_by(listing_id=thread.listing_id, buyer_id=thread.buyer_id)
        .where(Order.paid_at.is_not(None))
        .order_by(Order.paid_at.desc())
        .limit(1)
    )


def find_block(context: Context, blocker: User, blocked: User) -> Block | None:
    return context.session.get(Block, {"blocker_id": blocker.id, "blocked_id": blocked.id})


def get_send_restriction(context: Context, sender: User, recipient: User) -> SendRestriction | None:
    if recipient.deleted_at:
        return SendRestriction.FORMER_MEMBER
    if not is_blocked(context.session, sender.id, recipient.id):
        return None
    if find_block(context, sender, recipient):
        return SendRestriction.BLOCKED_BY_CALLER
    return SendRestriction.UNAVAILABLE


def list_inbox_entries(context: Context, user: User, query: PageQuery) -> RowPage[InboxEntry]:
    statement = (
        select(InboxEntry)
        .where(InboxEntry.user_id == user.id)
        .options(
            joinedload(InboxEntry.thread, innerjoin=True).options(
                *THREAD_RELATIONS, joinedload(Thread.last_message)
            )
        )
    )
    order_by = [InboxEntry.last_message_at, InboxEntry.thread_id]
    return fetch_page(context.session, statement, query, order_by)


def count_unread_messages(context: Context, user: User) -> int:
    unread_total = select(func.sum(InboxEntry.unread_count)).where(
        InboxEntry.user_id == user.id, InboxEntry.unread_count > 0
    )
    return int(context.session.scalar(unread_total) or 0)
