"""Builds the responses that staff receive."""

from sorella.accounts.models import User
from sorella.context import Context
from sorella.listings.models import Listing
from sorella.listings.serialization import build_cover_url
from sorella.media.urls import build_photo_url
from sorella.moderation.models import Report, ReportStatus
from sorella.moderation.reports import (
    is_involved_in_report,
    list_other_report_statuses,
    list_possible_decisions,
)
from sorella.moderation.schemas import ReportResponse, ReportSummary, StaffListing


def get_member_name(member: User, listing: Listing) -> str:
    is_current_seller = member.id == listing.shop.owner_id and not member.deleted_at
    return listing.shop.name if is_current_seller else member.public_name


def serialize_staff_listing(context: Context, listing: Listing) -> StaffListing:
    photo_ids = listing.photo_ids
    return StaffListing(
        id=listing.id,
        title=listing.title,
        description=listing.description,
        condition=listing.condition,
        size=listing.size,
        price_minor=listing.price_minor,
        photo_urls=[build_photo_url(context.settings, photo_id) for photo_id in photo_ids],
        thumbnail_url=build_cover_url(context.settings, photo_ids),
        shop_name=listing.shop.name,
        city=listing.city,
        state=listing.state,
    )


def serialize_report_summary(context: Context, report: Report) -> ReportSummary:
    return ReportSummary(
        id=report.id,
        subject_type="conversation" if report.thread_id else "listing",
        reason=report.reason,
        status=report.status,
        listing=serialize_staff_listing(context, report.listing),
        reported_name=get_member_name(report.reported_user, report.listing),
        created_at=report.created_at,
    )


def serialize_report(context: Context, report: Report, staff: User) -> ReportResponse:
    is_involved = is_involved_in_report(context, staff, report)
    other_statuses = list_other_report_statuses(context, report)
    return ReportResponse(
        **dict(serialize_report_summary(context, report)),
        # An involved staff member may be the reported one, who must not learn who reported her.
        details="" if is_involved else report.details,
        reporter_name=None if is_involved else get_member_name(report.reporter, report.listing),
        reported_side="seller" if report.is_about_seller else "buyer",
        reported_verification=report.reported_user.verification,
        other_report_count=len(other_statuses),
        upheld_report_count=sum(
            status in (ReportStatus.TAKEN_DOWN, ReportStatus.REVOKED) for status in other_statuses
        ),
        has_conflict_of_interest=is_involved,
        allowed_actions=[] if is_involved else list_possible_decisions(report),
    )
