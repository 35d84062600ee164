from datetime import date

from sorella.accounts.locking import lock_caller
from sorella.accounts.models import User, VerificationStatus
from sorella.accounts.phones import normalize_phone
from sorella.context import Context
from sorella.core import limits
from sorella.core.database import generate_id
from sorella.core.errors import ConflictError, InvalidFieldsError
from sorella.media.models import PhotoPurpose
from sorella.media.photos import set_photo_references, validate_photo_urls
from sorella.verification.models import VerificationRequest
from sorella.verification.schemas import VerificationSubmission

MAX_AGE_YEARS = 120


def calculate_age_years(birth_date: date, today: date) -> int:
    is_before_birthday = (today.month, today.day) < (birth_date.month, birth_date.day)
    return today.year - birth_date.year - is_before_birthday


def validate_birth_date(context: Context, birth_date: date) -> None:
    age_years = calculate_age_years(birth_date, context.get_date())
    if age_years < limits.MIN_AGE_YEARS:
        raise InvalidFieldsError(
            {"birthDate": f"You need to be {limits.MIN_AGE_YEARS} or older to join."}
        )
    if age_years > MAX_AGE_YEARS:
        raise InvalidFieldsError({"birthDate": "Check the year you were born."})


def attach_photos(
    context: Context, request: VerificationRequest, submission: VerificationSubmission
) -> None:
    urls = {"selfieUrl": submission.selfie_url, "idPhotoUrl": submission.id_photo_url}
    selfie_photo_id, id_photo_id = (
        validate_photo_urls(
            context,
            [url],
            uploader_id=request.user_id,
            purpose=PhotoPurpose.VERIFICATION,
            referrer_id=request.id,
            field_name=field_name,
        )[0]
        for field_name, url in urls.items()
    )
    if selfie_photo_id == id_photo_id:
        raise InvalidFieldsError({"idPhotoUrl": "Add a separate photo of your ID."})
    request.selfie_photo_id = selfie_photo_id
    request.id_photo_id = id_photo_id
    set_photo_references(context, request.id, [selfie_photo_id, id_photo_id])


def submit_request(
    context: Context, user: User, submission: VerificationSubmission
) -> VerificationRequest:
    """Open a request for a member who is unverified or rejected."""
    lock_caller(context, user)
    if user.verification is VerificationStatus.PENDING:
        raise ConflictError("verification_pending", "We’re already reviewing your details.")
    if user.is_approved:
        raise ConflictError("already_verified", "You’re already verified.")
    validate_birth_date(context, submission.birth_date)
    request = VerificationRequest(
        id=generate_id(),
        user_id=user.id,
        declared_woman=submission.declared_woman,
        previous_reject_reason=user.reject_reason,
        created_at=context.get_time(),
    )
    attach_photos(context, request, submission)
    user.phone = normalize_phone(submission.phone, context.settings.phone_region)
    user.display_name = submission.display_name
    user.birth_date = submission.birth_date
    user.verification = VerificationStatus.PENDING
    user.reject_reason = None
    context.session.add(request)
    context.session.flush()
    return request
