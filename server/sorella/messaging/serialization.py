"""Builds the responses of one participant."""

from sorella.accounts.models import FORMER_MEMBER_NAME, User
from sorella.context import Context
from sorella.listings.models import Listing, ListingState
from sorella.listings.serialization import build_cover_url
from sorella.messaging.models import InboxEntry, Message, Thread
from sorella.messaging.schemas import (
    MessageResponse,
    SendRestriction,
    ThreadListing,
    ThreadResponse,
    ThreadSummary,
)
from sorella.messaging.threads import find_block, find_paid_order_id, get_send_restriction


def get_seller_name(thread: Thread) -> str:
    return FORMER_MEMBER_NAME if thread.seller.deleted_at else thread.listing.shop.name


def get_counterpart_name(thread: Thread, viewer: User) -> str:
    """A buyer sees the shop name, and a seller the buyer's first name."""
    return get_seller_name(thread) if viewer.id == thread.buyer_id else thread.buyer.public_name


def serialize_message(message: Message, viewer: User) -> MessageResponse:
    is_mine = message.sender_id == viewer.id
    return MessageResponse(
        id=message.id,
        sequence=message.sequence,
        is_mine=is_mine,
        body=message.body,
        idempotency_key=message.idempotency_key if is_mine else None,
        sent_at=message.sent_at,
    )


def serialize_thread_listing(context: Context, listing: Listing) -> ThreadListing:
    is_removed = listing.state is ListingState.REMOVED
    return ThreadListing(
        id=listing.id,
        title=listing.title,
        price_minor=listing.price_minor,
        thumbnail_url=None if is_removed else build_cover_url(context.settings, listing.photo_ids),
        state=listing.state,
    )


def serialize_thread(context: Context, thread: Thread, viewer: User) -> ThreadResponse:
    counterpart = thread.get_counterpart(viewer)
    restriction = get_send_restriction(context, viewer, counterpart)
    has_blocked = restriction is SendRestriction.BLOCKED_BY_CALLER
    block = find_block(context, viewer, counterpart) if has_blocked else None
    is_buyer = viewer.id == thread.buyer_id
    is_hidden = is_buyer and restriction is not None
    state = thread.listing.state
    return ThreadResponse(
        id=thread.id,
        counterpart_name=get_counterpart_name(thread, viewer),
        listing=serialize_thread_listing(context, thread.listing),
        can_view_listing=not is_hidden and state is not ListingState.REMOVED,
        can_buy=is_buyer and not is_hidden and state is ListingState.ACTIVE,
        order_id=find_paid_order_id(context, thread),
        send_restriction=restriction,
        block_id=block.id if block else None,
        message_count=thread.last_sequence,
    )


def serialize_inbox_entry(context: Context, entry: InboxEntry, viewer: User) -> ThreadSummary:
    return ThreadSummary(
        id=entry.thread_id,
        counterpart_name=get_counterpart_name(entry.thread, viewer),
        listing=serialize_thread_listing(context, entry.thread.listing),
        last_message=serialize_message(entry.thread.last_message, viewer),
        unread_count=entry.unread_count,
    )
