from flask import Blueprint

from sorella.core.pagination import PageQuery
from sorella.endpoints import Access, define_endpoint, get_context, get_user
from sorella.listings.schemas import ListingCardPage, ListingSearchQuery
from sorella.listings.search import search_listings
from sorella.moderation import blocking, queues, reports, sanctions, transcripts
from sorella.moderation.schemas import (
    BlockPage,
    BlockResponse,
    ReportCreateRequest,
    ReportDecisionRequest,
    ReportPage,
    ReportReceipt,
    ReportResponse,
    StaffListing,
    StaffQueueCounts,
    SubjectRequest,
    TakedownRequest,
    TranscriptPage,
)
from sorella.moderation.serialization import (
    serialize_report,
    serialize_report_summary,
    serialize_staff_listing,
)

blueprint = Blueprint("moderation", __name__)


@blueprint.post("/blocks")
@define_endpoint(Access.SIGNED_IN, status=201)
def create_block(json: SubjectRequest) -> BlockResponse:
    """Block the seller of a listing or the other member of a thread."""
    context = get_context()
    block = blocking.create_block(context, get_user(), json)
    return blocking.serialize_blocks(context, [block])[0]


@blueprint.get("/blocks")
@define_endpoint(Access.SIGNED_IN)
def list_blocks(query: PageQuery) -> BlockPage:
    """List the members whom the caller has blocked, newest first."""
    context = get_context()
    page = blocking.list_blocks(context, get_user(), query)
    items = blocking.serialize_blocks(context, page.rows)
    return BlockPage(items=items, next_cursor=page.next_cursor)


@blueprint.delete("/blocks/<block_id>")
@define_endpoint(Access.SIGNED_IN)
def delete_block(block_id: str) -> None:
    """Remove one of the caller's blocks, if it still exists."""
    blocking.delete_block(get_context(), get_user(), block_id)


@blueprint.post("/reports")
@define_endpoint(Access.SIGNED_IN, status=201)
def create_report(json: ReportCreateRequest) -> ReportReceipt:
    """Report a listing or a conversation."""
    return ReportReceipt.model_validate(reports.create_report(get_context(), get_user(), json))


@blueprint.get("/staff/queues")
@define_endpoint(Access.STAFF)
def get_staff_queues() -> StaffQueueCounts:
    """Count the open items of each staff queue."""
    return queues.count_queues(get_context())


@blueprint.get("/staff/claims/<claim_id>/messages")
@define_endpoint(Access.STAFF)
def list_claim_messages(claim_id: str, query: PageQuery) -> TranscriptPage:
    """Read the thread of a claim's order, newest first. The read is audited."""
    return transcripts.read_claim_transcript(get_context(), get_user(), claim_id, query)


@blueprint.get("/staff/reports")
@define_endpoint(Access.STAFF)
def list_open_reports(query: PageQuery) -> ReportPage:
    """List open reports, oldest first."""
    context = get_context()
    page = reports.list_open_reports(context, query)
    items = [serialize_report_summary(context, report) for report in page.rows]
    return ReportPage(items=items, next_cursor=page.next_cursor)


@blueprint.get("/staff/reports/<report_id>")
@define_endpoint(Access.STAFF)
def get_report(report_id: str) -> ReportResponse:
    """Get a report with the reported member's history."""
    context = get_context()
    return serialize_report(context, reports.get_report(context, report_id), get_user())


@blueprint.get("/staff/reports/<report_id>/messages")
@define_endpoint(Access.STAFF)
def list_report_messages(report_id: str, query: PageQuery) -> TranscriptPage:
    """Read the conversation of an open report, newest first. The read is audited."""
    return transcripts.read_report_transcript(get_context(), get_user(), report_id, query)


@blueprint.post("/staff/reports/<report_id>/decide")
@define_endpoint(Access.STAFF)
def decide_report(report_id: str, json: ReportDecisionRequest) -> ReportResponse:
    """Dismiss a report, take its listing down, or revoke the member's verification."""
    context, staff = get_context(), get_user()
    return serialize_report(context, reports.decide_report(context, staff, report_id, json), staff)


@blueprint.get("/staff/listings")
@define_endpoint(Access.STAFF)
def search_listings_as_staff(query: ListingSearchQuery) -> ListingCardPage:
    """Search active listings, including those that a block hides from the caller."""
    return search_listings(get_context(), get_user(), query, include_blocked=True)


@blueprint.post("/staff/listings/<listing_id>/take-down")
@define_endpoint(Access.STAFF)
def take_down_listing(listing_id: str, json: TakedownRequest) -> StaffListing:
    """Remove a listing, with a reason that its seller sees."""
    context = get_context()
    listing = sanctions.take_down_listing(context, get_user(), listing_id, json.reason)
    return serialize_staff_listing(context, listing)
