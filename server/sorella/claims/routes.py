from flask import Blueprint

from sorella.claims import decisions, filing, queue
from sorella.claims.access import get_claim_for_staff, get_visible_claim
from sorella.claims.review import serialize_review
from sorella.claims.schemas import (
    ClaimDecisionRequest,
    ClaimPage,
    ClaimQueueQuery,
    ClaimReplyRequest,
    ClaimRequest,
    ClaimResponse,
    ClaimReviewResponse,
)
from sorella.claims.serialization import serialize_claim
from sorella.core.schemas import IdempotencyHeaders
from sorella.endpoints import Access, define_endpoint, get_context, get_user

blueprint = Blueprint("claims", __name__)


# Not APPROVED: a member whose verification is revoked keeps her protection and her reply.
@blueprint.post("/claims")
@define_endpoint(Access.SIGNED_IN, status=201)
def create_claim(json: ClaimRequest, headers: IdempotencyHeaders) -> ClaimResponse:
    """File a claim on a collected order that is not yet completed."""
    context, buyer = get_context(), get_user()
    claim = filing.create_claim(context, buyer, json, headers.idempotency_key)
    return serialize_claim(context, claim, buyer)


@blueprint.get("/claims/<claim_id>")
@define_endpoint(Access.SIGNED_IN)
def get_claim(claim_id: str) -> ClaimResponse:
    """Get a claim as its buyer, its seller or staff."""
    context, user = get_context(), get_user()
    return serialize_claim(context, get_visible_claim(context, user, claim_id), user)


@blueprint.post("/claims/<claim_id>/reply")
@define_endpoint(Access.SIGNED_IN)
def reply_to_claim(claim_id: str, json: ClaimReplyRequest) -> ClaimResponse:
    """Add the seller's only reply to an open claim."""
    context, seller = get_context(), get_user()
    return serialize_claim(context, filing.reply_to_claim(context, seller, claim_id, json), seller)


@blueprint.post("/claims/<claim_id>/decide")
@define_endpoint(Access.STAFF)
def decide_claim(claim_id: str, json: ClaimDecisionRequest) -> ClaimReviewResponse:
    """Refund the order's total, at most once, or reject the claim."""
    context, staff = get_context(), get_user()
    return serialize_review(context, decisions.decide_claim(context, staff, claim_id, json), staff)


@blueprint.get("/staff/claims")
@define_endpoint(Access.STAFF)
def list_claims(query: ClaimQueueQuery) -> ClaimPage:
    """List open claims, oldest first, or decided claims, most recently decided first."""
    return queue.list_claims(get_context(), get_user(), query)


@blueprint.get("/staff/claims/<claim_id>")
@define_endpoint(Access.STAFF)
def get_claim_review(claim_id: str) -> ClaimReviewResponse:
    """Get a claim with the listing as sold, both members' history and every refund attempt."""
    context = get_context()
    return serialize_review(context, get_claim_for_staff(context, claim_id), get_user())
