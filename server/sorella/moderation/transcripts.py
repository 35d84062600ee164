"""Staff access to members' threads. Every read is audited."""

from sorella.accounts.models import User
from sorella.audit.entries import record_audit_entry
from sorella.claims.access import get_claim_for_staff
from sorella.context import Context
from sorella.core.errors import ConflictOfInterestError, NotFoundError
from sorella.core.pagination import PageQuery
from sorella.messaging.messages import list_messages
from sorella.messaging.models import Message, Thread
from sorella.messaging.serialization import get_seller_name
from sorella.messaging.threads import find_thread
from sorella.moderation.models import ReportStatus
from sorella.moderation.reports import get_report, is_involved_in_report
from sorella.moderation.schemas import TranscriptMessage, TranscriptPage
from sorella.orders.access import check_conflict_of_interest


def serialize_transcript_message(
    thread: Thread, message: Message, sender_names: dict[str, str]
) -> TranscriptMessage:
    return TranscriptMessage(
        id=message.id,
        side="buyer" if message.sender_id == thread.buyer_id else "seller",
        sender_name=sender_names[message.sender_id],
        body=message.body,
        sent_at=message.sent_at,
    )


def read_transcript(
    context: Context, staff: User, thread: Thread, query: PageQuery
) -> TranscriptPage:
    """Return one page of `thread`, newest first. Commits the audit entry."""
    page = list_messages(context, thread, query)
    record_audit_entry(context, staff.id, "thread.read", thread.id)
    context.session.commit()
    names = {thread.buyer_id: thread.buyer.public_name, thread.seller_id: get_seller_name(thread)}
    return TranscriptPage(
        items=[serialize_transcript_message(thread, message, names) for message in page.rows],
        next_cursor=page.next_cursor,
        message_count=thread.last_sequence,
    )


def read_report_transcript(
    context: Context, staff: User, report_id: str, query: PageQuery
) -> TranscriptPage:
    report = get_report(context, report_id)
    if report.thread is None or report.status is not ReportStatus.OPEN:
        raise NotFoundError("A conversation can be read only while its report is open.")
    if is_involved_in_report(context, staff, report):
        raise ConflictOfInterestError
    return read_transcript(context, staff, report.thread, query)


def read_claim_transcript(
    context: Context, staff: User, claim_id: str, query: PageQuery
) -> TranscriptPage:
    order = get_claim_for_staff(context, claim_id).order
    check_conflict_of_interest(context, staff, order)
    thread = find_thread(context, order.listing_id, order.buyer_id)
    if thread is None:
        return TranscriptPage(items=[], next_cursor=None, message_count=0)
    return read_transcript(context, staff, thread, query)
