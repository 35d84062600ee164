from flask import Blueprint

from sorella.core.pagination import PageQuery
from sorella.core.schemas import IdempotencyHeaders
from sorella.endpoints import Access, define_endpoint, get_context, get_user
from sorella.messaging import messages, threads
from sorella.messaging.schemas import (
    MessageCreateRequest,
    MessageList,
    MessagePage,
    MessageResponse,
    NewMessagesQuery,
    ThreadOpenRequest,
    ThreadPage,
    ThreadReadRequest,
    ThreadResponse,
)
from sorella.messaging.serialization import (
    serialize_inbox_entry,
    serialize_message,
    serialize_thread,
)

blueprint = Blueprint("messaging", __name__)


@blueprint.get("/threads")
@define_endpoint(Access.SIGNED_IN)
def list_threads(query: PageQuery) -> ThreadPage:
    """List the caller's threads that have a message, most recently active first."""
    context, user = get_context(), get_user()
    page = threads.list_inbox_entries(context, user, query)
    items = [serialize_inbox_entry(context, entry, user) for entry in page.rows]
    return ThreadPage(items=items, next_cursor=page.next_cursor)


@blueprint.post("/threads")
@define_endpoint(Access.APPROVED)
def open_thread(json: ThreadOpenRequest) -> ThreadResponse:
    """Get or create the thread of a listing, as its buyer, or of an order, as either side."""
    context, user = get_context(), get_user()
    thread = threads.open_thread(context, user, json)
    return serialize_thread(context, thread, user)


@blueprint.get("/threads/<thread_id>")
@define_endpoint(Access.SIGNED_IN)
def get_thread(thread_id: str) -> ThreadResponse:
    """Get one of the caller's threads."""
    context, user = get_context(), get_user()
    return serialize_thread(context, threads.get_thread(context, user, thread_id), user)


@blueprint.get("/threads/<thread_id>/messages")
@define_endpoint(Access.SIGNED_IN)
def list_messages(thread_id: str, query: PageQuery) -> MessagePage:
    """List a thread's messages, newest first."""
    context, user = get_context(), get_user()
    page = messages.list_messages(context, threads.get_thread(context, user, thread_id), query)
    items = [serialize_message(message, user) for message in page.rows]
    return MessagePage(items=items, next_cursor=page.next_cursor)


@blueprint.get("/threads/<thread_id>/messages/new")
@define_endpoint(Access.SIGNED_IN)
def list_new_messages(thread_id: str, query: NewMessagesQuery) -> MessageList:
    """List up to 50 messages that directly follow `afterSequence`, oldest first."""
    context, user = get_context(), get_user()
    thread = threads.get_thread(context, user, thread_id)
    rows = messages.list_messages_after(context, thread, query.after_sequence)
    return MessageList(items=[serialize_message(message, user) for message in rows])


@blueprint.post("/threads/<thread_id>/messages")
@define_endpoint(Access.APPROVED, status=201)
def send_message(
    thread_id: str, json: MessageCreateRequest, headers: IdempotencyHeaders
) -> MessageResponse:
    """Send a message."""
    context, user = get_context(), get_user()
    message = messages.send_message(context, user, thread_id, json.body, headers.idempotency_key)
    return serialize_message(message, user)


@blueprint.post("/threads/<thread_id>/read")
@define_endpoint(Access.SIGNED_IN)
def mark_messages_read(thread_id: str, json: ThreadReadRequest) -> None:
    """Mark a thread's messages up to `sequence` as read."""
    messages.mark_messages_read(get_context(), get_user(), thread_id, json.sequence)
