from datetime import date

import pytest

from sorella.accounts.models import VerificationStatus
from sorella.verification.submission import calculate_age_years
from tests.support.factories import create_photo_url, create_user
from tests.support.identity import build_verification_body, post_concurrently


@pytest.fixture
def applicant(context):
    return create_user(context, verification=VerificationStatus.NONE)


@pytest.fixture
def submit_details(context, connect, applicant):
    return lambda **overrides: connect(applicant).post(
        "/verification-requests", build_verification_body(context, applicant, **overrides)
    )


def test_submission_stores_the_details_and_sets_pending(connect, applicant, submit_details):
    assert submit_details().status_code == 201

    user = connect(applicant).get("/me").json
    assert (user["verification"], user["displayName"]) == ("pending", "Lena Okafor")
    assert (user["birthDate"], user["phone"]) == ("1995-03-14", "+12025550143")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("declaredWoman", False),
        ("displayName", "  "),
        ("birthDate", "2020-01-01"),
        ("birthDate", "0095-03-14"),
        ("phone", "555"),
        ("selfieUrl", "selfie.jpg"),
    ],
)
def test_invalid_field_is_named_and_changes_nothing(applicant, submit_details, field_name, value):
    response = submit_details(**{field_name: value})

    assert list(response.json["fields"]) == [field_name]
    assert applicant.verification is VerificationStatus.NONE


@pytest.mark.parametrize(
    ("birth_date", "today", "expected_age_years"),
    [
        (date(2009, 3, 14), date(2027, 3, 13), 17),
        (date(2009, 3, 14), date(2027, 3, 14), 18),
        (date(2008, 2, 29), date(2026, 2, 28), 17),
        (date(2008, 2, 29), date(2026, 3, 1), 18),
    ],
)
def test_age_increases_on_the_birthday(birth_date, today, expected_age_years):
    assert calculate_age_years(birth_date, today) == expected_age_years


def test_selfie_cannot_double_as_the_id(context, applicant, submit_details):
    url = create_photo_url(context, applicant)

    assert list(submit_details(selfieUrl=url, idPhotoUrl=url).json["fields"]) == ["idPhotoUrl"]


def test_another_members_upload_is_refused(context, buyer, submit_details):
    response = submit_details(idPhotoUrl=create_photo_url(context, buyer))

    assert list(response.json["fields"]) == ["idPhotoUrl"]


def test_approved_member_cannot_change_her_details(applicant, submit_details):
    applicant.verification = VerificationStatus.APPROVED

    assert submit_details().json["code"] == "already_verified"


def test_concurrent_submissions_open_one_request(context, connect, applicant):
    bodies = [build_verification_body(context, applicant)] * 3

    statuses = post_concurrently(connect(applicant), "/verification-requests", bodies)

    assert statuses == [201, 409, 409]


def test_resubmission_shows_the_earlier_reason_only_to_staff(
    connect, applicant, staff, submit_details
):
    applicant.verification = VerificationStatus.REJECTED
    applicant.reject_reason = "The ID is blurred."

    request_id = submit_details().json["id"]

    detail = connect(staff).get(f"/staff/verification-requests/{request_id}").json
    assert detail["previousRejectReason"] == "The ID is blurred."
    assert applicant.reject_reason is None
