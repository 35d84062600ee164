"""Helpers for sign-in and verification tests."""

from concurrent.futures import ThreadPoolExecutor

from sorella.accounts.models import VerificationStatus
from sorella.verification.schemas import VerificationSubmission
from sorella.verification.submission import submit_request
from tests.support.factories import create_photo_url, create_user


def build_verification_body(context, user, **overrides):
    return {
        "displayName": "Lena Okafor",
        "birthDate": "1995-03-14",
        "phone": "(202) 555-0143",
        "declaredWoman": True,
        "selfieUrl": create_photo_url(context, user),
        "idPhotoUrl": create_photo_url(context, user),
        **overrides,
    }


def create_verification_request(context, user=None):
    user = user or create_user(context, verification=VerificationStatus.NONE)
    submission = VerificationSubmission.model_validate(build_verification_body(context, user))
    request = submit_request(context, user, submission)
    context.session.commit()
    return request


def post_concurrently(client, path, bodies):
    """Post all of `bodies` at once and return the sorted status codes."""
    with ThreadPoolExecutor(len(bodies)) as executor:
        responses = executor.map(
            lambda body: client.send_concurrent_request("POST", path, body), bodies
        )
        return sorted(response.status_code for response in responses)
