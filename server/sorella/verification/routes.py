from flask import Blueprint

from sorella.core.pagination import PageQuery
from sorella.endpoints import Access, define_endpoint, get_context, get_user
from sorella.verification.review import decide_request, fetch_pending_requests, fetch_request
from sorella.verification.schemas import (
    VerificationDecision,
    VerificationRequestDetail,
    VerificationRequestPage,
    VerificationRequestSummary,
    VerificationSubmission,
)
from sorella.verification.serialization import serialize_detail, serialize_summary
from sorella.verification.submission import submit_request

blueprint = Blueprint("verification", __name__)


@blueprint.post("/verification-requests")
@define_endpoint(Access.SIGNED_IN, status=201)
def create_verification_request(json: VerificationSubmission) -> VerificationRequestSummary:
    """Submit the caller's details for review, for the first time or after a rejection."""
    return serialize_summary(submit_request(get_context(), get_user(), json))


@blueprint.get("/staff/verification-requests")
@define_endpoint(Access.STAFF)
def list_verification_requests(query: PageQuery) -> VerificationRequestPage:
    """List pending requests, oldest first."""
    page = fetch_pending_requests(get_context(), query)
    return VerificationRequestPage(
        items=[serialize_summary(request) for request in page.rows], next_cursor=page.next_cursor
    )


@blueprint.get("/staff/verification-requests/<request_id>")
@define_endpoint(Access.STAFF)
def get_verification_request(request_id: str) -> VerificationRequestDetail:
    """Get a request with the applicant's details and photos."""
    context = get_context()
    return serialize_detail(context, get_user(), fetch_request(context, request_id))


@blueprint.post("/verification-requests/<request_id>/decide")
@define_endpoint(Access.STAFF)
def decide_verification_request(
    request_id: str, json: VerificationDecision
) -> VerificationRequestDetail:
    """Approve or reject a request, and delete its photos."""
    context, staff = get_context(), get_user()
    return serialize_detail(context, staff, decide_request(context, staff, request_id, json))
