"""Sending, listing and erasing messages."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.mysql import insert

from sorella.accounts.models import User
from sorella.context import Context
from sorella.core import limits
from sorella.core.database import lock_entity
from sorella.core.errors import ConflictError, UnauthorizedError, VerificationRequiredError
from sorella.core.pagination import PageQuery, RowPage, fetch_page
from sorella.core.rate_limits import RateLimit, consume_rate_limit
from sorella.messaging.models import InboxEntry, Message, Thread
from sorella.messaging.schemas import SendRestriction
from sorella.messaging.threads import get_send_restriction, get_thread
from sorella.orders.access import lock_members

MESSAGE_RATE_LIMIT = RateLimit(
    "message",
    limits.MAX_MESSAGES_PER_MINUTE,
    timedelta(minutes=1),
    "You’re sending messages very quickly. Try again in a minute.",
)
RESTRICTION_MESSAGES = {
    SendRestriction.FORMER_MEMBER: "This member has left Sorella.",
    SendRestriction.BLOCKED_BY_CALLER: "You blocked this member. Unblock her to send a message.",
    SendRestriction.UNAVAILABLE: "You can’t message this member.",
}


def require_permission_to_send(context: Context, sender: User, recipient: User) -> None:
    if sender.deleted_at:
        raise UnauthorizedError
    if not sender.is_approved:
        raise VerificationRequiredError
    if restriction := get_send_restriction(context, sender, recipient):
        raise ConflictError("messaging_restricted", RESTRICTION_MESSAGES[restriction])


def update_inbox_entry(context: Context, message: Message, user_id: str) -> None:
    unread_increment = int(user_id != message.sender_id)
    context.session.execute(
        insert(InboxEntry)
        .values(
            thread_id=message.thread_id,
            user_id=user_id,
            unread_count=unread_increment,
            last_message_at=message.sent_at,
        )
        .on_duplicate_key_update(
            unread_count=InboxEntry.unread_count + unread_increment,
            last_message_at=message.sent_at,
        )
    )


def send_message(
    context: Context, sender: User, thread_id: str, body: str, idempotency_key: str | None
) -> Message:
    """Append a message, or return the one that `idempotency_key` already created."""
    session = context.session
    thread = get_thread(context, sender, thread_id)
    recipient = thread.get_counterpart(sender)
    # Shared locks hold off deletion and revocation, and let both members send at the same time.
    lock_members(context, [sender.id, recipient.id], is_shared=True)
    lock_entity(session, thread)

    key = {"sender_id": sender.id, "thread_id": thread.id, "idempotency_key": idempotency_key}
    if idempotency_key and (sent_message := session.scalar(select(Message).filter_by(**key))):
        return sent_message
    require_permission_to_send(context, sender, recipient)
    consume_rate_limit(context, MESSAGE_RATE_LIMIT, sender.id)

    thread.last_sequence += 1
    message = Message(**key, sequence=thread.last_sequence, body=body, sent_at=context.get_time())
    session.add(message)
    session.flush()
    update_inbox_entry(context, message, sender.id)
    update_inbox_entry(context, message, recipient.id)
    return message


def list_messages(context: Context, thread: Thread, query: PageQuery) -> RowPage[Message]:
    """List messages, newest first."""
    statement = select(Message).where(Message.thread_id == thread.id)
    return fetch_page(context.session, statement, query, [Message.sequence])


def list_messages_after(context: Context, thread: Thread, sequence: int) -> Sequence[Message]:
    """List up to one page of the messages that directly follow `sequence`, oldest first."""
    if sequence >= thread.last_sequence:
        return []
    return context.session.scalars(
        select(Message)
        .where(Message.thread_id == thread.id, Message.sequence > sequence)
        .order_by(Message.sequence)
        .limit(limits.MAX_PAGE_SIZE)
    ).all()


def mark_messages_read(context: Context, reader: User, thread_id: str, sequence: int) -> None:
    """Mark the messages up to `sequence` as read. Later ones stay unread."""
    thread = get_thread(context, reader, thread_id)
    lock_entity(context.session, thread)
    later_count = context.session.scalar(
        select(func.count()).where(
            Message.thread_id == thread.id,
            Message.sequence > sequence,
            Message.sender_id != reader.id,
        )
    )
    context.session.execute(
        update(InboxEntry)
        .filter_by(thread_id=thread.id, user_id=reader.id)
        .values(unread_count=func.least(InboxEntry.unread_count, later_count))
    )


def erase_messages(context: Context, user_id: str) -> None:
    """Erase the member's message text and inbox. The rows stay, so sequences keep no gaps."""
    context.session.execute(update(Message).filter_by(sender_id=user_id).values(body=None))
    context.session.execute(delete(InboxEntry).filter_by(user_id=user_id))
