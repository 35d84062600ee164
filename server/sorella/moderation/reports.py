"""Filing and deciding reports."""

from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from sorella.accounts.models import User
from sorella.audit.entries import record_audit_entry
from sorella.context import Context
from sorella.core import limits
from sorella.core.database import lock_entity
from sorella.core.errors import (
    ConflictError,
    ConflictOfInterestError,
    InvalidFieldsError,
    NotFoundError,
    UnauthorizedError,
)
from sorella.core.pagination import PageQuery, RowPage, fetch_page
from sorella.core.rate_limits import RateLimit, consume_rate_limit
from sorella.listings.models import Listing, ListingState
from sorella.moderation.models import Report, ReportReason, ReportStatus
from sorella.moderation.sanctions import (
    is_involved_in_listing,
    revoke_verification,
    take_down_listing,
)
from sorella.moderation.schemas import ReportCreateRequest, ReportDecision, ReportDecisionRequest
from sorella.moderation.subjects import resolve_subject
from sorella.orders.access import lock_members

REPORT_RATE_LIMIT = RateLimit(
    "report",
    limits.MAX_REPORTS_PER_HOUR,
    timedelta(hours=1),
    "You’ve sent a lot of reports. Try again in an hour.",
)
REPORT_RELATIONS = (
    joinedload(Report.listing, innerjoin=True).joinedload(Listing.shop, innerjoin=True),
    joinedload(Report.reported_user, innerjoin=True),
)
DECISION_STATUSES = {
    ReportDecision.DISMISS: ReportStatus.DISMISSED,
    ReportDecision.TAKE_DOWN: ReportStatus.TAKEN_DOWN,
    ReportDecision.REVOKE: ReportStatus.REVOKED,
}


def create_report(context: Context, reporter: User, request: ReportCreateRequest) -> Report:
    """File a report. Repeating an open report returns it, so a retry files no duplicate."""
    if request.reason is ReportReason.OTHER and not request.details:
        raise InvalidFieldsError({"details": "Tell us what’s wrong."})
    subject = resolve_subject(context, reporter, request)
    lock_members(context, [reporter.id, subject.member.id], is_shared=True)
    if reporter.deleted_at:
        raise UnauthorizedError
    # The counter's lock also serializes the reporter's concurrent requests.
    consume_rate_limit(context, REPORT_RATE_LIMIT, reporter.id)
    values = {
        "reporter_id": reporter.id,
        "reported_user_id": subject.member.id,
        "listing_id": subject.listing.id,
        "thread_id": subject.thread.id if subject.thread else None,
        "reason": request.reason,
        "details": request.details,
        "status": ReportStatus.OPEN,
    }
    if open_report := context.session.scalar(select(Report).filter_by(**values)):
        return open_report
    report = Report(**values, created_at=context.get_time())
    context.session.add(report)
    context.session.flush()
    return report


def list_open_reports(context: Context, query: PageQuery) -> RowPage[Report]:
    statement = select(Report).filter_by(status=ReportStatus.OPEN).options(*REPORT_RELATIONS)
    order_by = [Report.created_at, Report.id]
    return fetch_page(context.session, statement, query, order_by, is_descending=False)


def count_open_reports(context: Context) -> int:
    statement = select(func.count()).where(Report.status == ReportStatus.OPEN)
    return context.session.scalars(statement).one()


def get_report(context: Context, report_id: str) -> Report:
    report = context.session.get(Report, report_id, options=REPORT_RELATIONS)
    if report is None:
        raise NotFoundError("We couldn’t find this report.")
    return report


def list_other_report_statuses(context: Context, report: Report) -> list[ReportStatus]:
    """List the status of every other report about the same member."""
    statement = select(Report.status).where(
        Report.reported_user_id == report.reported_user_id, Report.id != report.id
    )
    return list(context.session.scalars(statement))


def is_involved_in_report(context: Context, staff: User, report: Report) -> bool:
    is_party = staff.id in (report.reporter_id, report.reported_user_id)
    return is_party or is_involved_in_listing(context, staff, report.listing)


def list_possible_decisions(report: Report) -> list[ReportDecision]:
    if report.status is not ReportStatus.OPEN:
        return []
    decisions = [ReportDecision.DISMISS]
    if report.is_about_seller and report.listing.state is not ListingState.REMOVED:
        decisions.append(ReportDecision.TAKE_DOWN)
    if report.reported_user.is_approved and not report.reported_user.deleted_at:
        decisions.append(ReportDecision.REVOKE)
    return decisions


def decide_report(
    context: Context, staff: User, report_id: str, request: ReportDecisionRequest
) -> Report:
    report = get_report(context, report_id)
    if is_involved_in_report(context, staff, report):
        raise ConflictOfInterestError
    member = report.reported_user
    lock_entity(context.session, member)
    lock_entity(context.session, report)
    if report.status is not ReportStatus.OPEN:
        raise ConflictError("already_decided", "This report has already been decided.")
    if request.decision not in list_possible_decisions(report):
        raise ConflictError("decision_unavailable", "That action doesn’t apply to this report.")

    if request.decision is not ReportDecision.DISMISS:
        if request.reason is None:
            raise InvalidFieldsError({"reason": "Give the reason that she will see."})
        if request.decision is ReportDecision.TAKE_DOWN:
            take_down_listing(context, staff, report.listing_id, request.reason)
        else:
            revoke_verification(context, staff, member, request.reason)
    report.status = DECISION_STATUSES[request.decision]
    report.decided_by = staff.id
    report.decided_at = context.get_time()
    record_audit_entry(context, staff.id, f"report.{request.decision}", report.id)
    return report
