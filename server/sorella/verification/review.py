"""The staff queue and its decisions."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session, joinedload

from sorella.accounts.models import User, VerificationStatus
from sorella.audit.entries import record_audit_entry
from sorella.context import Context
from sorella.core.database import lock_entity, lock_row
from sorella.core.errors import (
    ConflictError,
    ConflictOfInterestError,
    InvalidFieldsError,
    NotFoundError,
)
from sorella.core.pagination import PageQuery, RowPage, build_keyset_condition, fetch_page
from sorella.mail.outbox import queue_mail
from sorella.media.photos import expire_photos
from sorella.media.storage import delete_photo_files
from sorella.verification.models import VerificationRequest, VerificationRequestStatus
from sorella.verification.schemas import VerificationDecision

IS_PENDING = VerificationRequest.status == VerificationRequestStatus.PENDING
QUEUE_ORDER = (VerificationRequest.created_at, VerificationRequest.id)


class RequestNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This request is no longer in the queue.")


def count_pending_requests(session: Session) -> int:
    return session.scalars(select(func.count(VerificationRequest.id)).where(IS_PENDING)).one()


def fetch_pending_requests(context: Context, query: PageQuery) -> RowPage[VerificationRequest]:
    statement = (
        select(VerificationRequest).where(IS_PENDING).options(joinedload(VerificationRequest.user))
    )
    return fetch_page(context.session, statement, query, QUEUE_ORDER, is_descending=False)


def fetch_request(context: Context, request_id: str) -> VerificationRequest:
    request = context.session.get(VerificationRequest, request_id)
    if request is None:
        raise RequestNotFoundError
    return request


def find_next_request_id(context: Context, staff: User, request: VerificationRequest) -> str | None:
    is_newer = build_keyset_condition(
        QUEUE_ORDER, [request.created_at, request.id], is_descending=False
    )
    return context.session.scalar(
        select(VerificationRequest.id)
        .where(IS_PENDING, is_newer, VerificationRequest.user_id != staff.id)
        .order_by(*QUEUE_ORDER)
        .limit(1)
    )


def lock_pending_request(context: Context, staff: User, request_id: str) -> VerificationRequest:
    applicant = fetch_request(context, request_id).user
    if applicant.id == staff.id:
        raise ConflictOfInterestError
    lock_entity(context.session, applicant)
    request = lock_row(context.session, VerificationRequest, request_id)
    if request is None:
        raise RequestNotFoundError
    if request.status is not VerificationRequestStatus.PENDING:
        raise ConflictError("already_decided", "This request has already been decided.")
    return request


def approve_request(context: Context, request: VerificationRequest) -> None:
    request.status = VerificationRequestStatus.APPROVED
    request.user.verification = VerificationStatus.APPROVED
    queue_mail(
        context,
        request.user_id,
        "You’re verified",
        "Welcome to Sorella. You can now buy, sell and message.\n\n"
        "We’ve deleted your selfie and ID photo.",
    )


def reject_request(context: Context, request: VerificationRequest, reason: str | None) -> None:
    if not reason:
        raise InvalidFieldsError({"reason": "Choose a reason or write one."})
    request.status = VerificationRequestStatus.REJECTED
    request.user.verification = VerificationStatus.REJECTED
    request.user.reject_reason = reason
    queue_mail(
        context,
        request.user_id,
        "We couldn’t verify you yet",
        f"Our review team said:\n\n{reason}\n\n"
        "We’ve deleted your selfie and ID photo. Open Profile in Sorella to try again.",
    )


def decide_request(
    context: Context, staff: User, request_id: str, decision: VerificationDecision
) -> VerificationRequest:
    """Record the decision and delete the request's photos. Commits."""
    request = lock_pending_request(context, staff, request_id)
    if decision.decision == "approve":
        approve_request(context, request)
    else:
        reject_request(context, request, decision.reason)
    request.reviewer_id = staff.id
    request.reviewed_at = context.get_time()
    record_audit_entry(context, staff.id, f"verification.{decision.decision}", request.id)
    photo_ids = list(filter(None, [request.selfie_photo_id, request.id_photo_id]))
    request.selfie_photo_id = request.id_photo_id = None
    expire_photos(context, photo_ids)
    context.session.commit()
    delete_photo_files(context.settings, photo_ids)
    return request
