from sorella.accounts.models import User
from sorella.context import Context
from sorella.media.urls import build_signed_photo_url
from sorella.verification.models import VerificationRequest
from sorella.verification.review import find_next_request_id
from sorella.verification.schemas import VerificationRequestDetail, VerificationRequestSummary


def serialize_summary(request: VerificationRequest) -> VerificationRequestSummary:
    return VerificationRequestSummary(
        id=request.id,
        user_id=request.user_id,
        display_name=request.user.display_name,
        status=request.status,
        is_resubmission=request.previous_reject_reason is not None,
        created_at=request.created_at,
    )


def serialize_detail(
    context: Context, staff: User, request: VerificationRequest
) -> VerificationRequestDetail:
    def build_url(photo_id: str | None) -> str | None:
        return build_signed_photo_url(context, photo_id) if photo_id else None

    return VerificationRequestDetail(
        **dict(serialize_summary(request)),
        birth_date=request.user.birth_date,
        phone=request.user.phone,
        declared_woman=request.declared_woman,
        selfie_url=build_url(request.selfie_photo_id),
        id_photo_url=build_url(request.id_photo_id),
        previous_reject_reason=request.previous_reject_reason,
        reviewer_id=request.reviewer_id,
        reviewed_at=request.reviewed_at,
        next_request_id=find_next_request_id(context, staff, request),
    )
