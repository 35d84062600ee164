import pytest
from sqlalchemy import select

from sorella.accounts.models import VerificationStatus
from sorella.audit.models import AuditEntry
from tests.support.identity import create_verification_request, post_concurrently
from tests.support.storage import list_stored_photo_ids

QUEUE_PATH = "/staff/verification-requests"
APPROVAL = {"decision": "approve"}
REJECTION = {"decision": "reject", "reason": "The ID is blurred."}


@pytest.fixture
def client(connect, staff):
    return connect(staff)


@pytest.fixture
def pending_request(context):
    return create_verification_request(context)


def decide_request(client, request, body):
    return client.post(f"/verification-requests/{request.id}/decide", body)


def test_queue_pages_through_pending_requests_oldest_first(context, client):
    requests = [create_verification_request(context) for _ in range(4)]
    decide_request(client, requests.pop(1), APPROVAL)

    first_page = client.get(f"{QUEUE_PATH}?limit=2").json
    last_page = client.get(QUEUE_PATH, query_string={"cursor": first_page["nextCursor"]}).json

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert listed_ids == [request.id for request in requests]


def test_queue_takes_two_statements(context, client, statements):
    for _ in range(3):
        create_verification_request(context)
    statements.clear()

    client.get(QUEUE_PATH)

    assert len(statements) == 2


def test_member_cannot_reach_the_staff_routes(connect, buyer, pending_request):
    client = connect(buyer)

    assert client.get(QUEUE_PATH).status_code == 404
    assert client.get(f"{QUEUE_PATH}/{pending_request.id}").status_code == 404
    assert decide_request(client, pending_request, APPROVAL).status_code == 404


def test_photo_is_served_only_at_its_signed_url(client, pending_request):
    url = client.get(f"{QUEUE_PATH}/{pending_request.id}").json["idPhotoUrl"]

    with client.get(url) as signed_response:
        assert signed_response.status_code == 200
    assert client.get(url.partition("?")[0]).status_code == 404


def test_approval_verifies_the_member(client, pending_request):
    decide_request(client, pending_request, APPROVAL)

    assert pending_request.user.verification is VerificationStatus.APPROVED


def test_rejection_gives_the_member_its_reason(connect, client, pending_request):
    decide_request(client, pending_request, REJECTION)

    user = connect(pending_request.user).get("/me").json
    assert (user["verification"], user["rejectReason"]) == ("rejected", REJECTION["reason"])


def test_rejection_requires_a_reason(client, pending_request):
    response = decide_request(client, pending_request, {"decision": "reject"})

    assert list(response.json["fields"]) == ["reason"]


@pytest.mark.parametrize("body", [APPROVAL, REJECTION])
def test_decision_deletes_both_photos(context, client, pending_request, body):
    signed_url = client.get(f"{QUEUE_PATH}/{pending_request.id}").json["selfieUrl"]

    decide_request(client, pending_request, body)

    assert list_stored_photo_ids(context) == set()
    assert client.get(signed_url).status_code == 404


def test_photos_outlive_the_unreferenced_lifetime_while_pending(
    context, pending_request, advance_clock
):
    advance_clock(days=8)

    expected_ids = {pending_request.selfie_photo_id, pending_request.id_photo_id}
    assert list_stored_photo_ids(context) == expected_ids


@pytest.mark.parametrize(
    ("body", "expected_text"), [(APPROVAL, "buy, sell and message"), (REJECTION, "ID is blurred")]
)
def test_decision_is_mailed(client, services, pending_request, advance_clock, body, expected_text):
    decide_request(client, pending_request, body)
    advance_clock(seconds=0)

    [mail] = services.mail_sender.list_mail()
    assert mail.recipient == pending_request.user.email
    assert expected_text in mail.body


def test_decision_is_audited(context, client, staff, pending_request):
    decide_request(client, pending_request, APPROVAL)

    entry = context.session.scalars(select(AuditEntry)).one()
    assert (entry.actor_id, entry.action) == (staff.id, "verification.approve")


def test_concurrent_decisions_apply_once(client, pending_request):
    path = f"/verification-requests/{pending_request.id}/decide"

    assert post_concurrently(client, path, [APPROVAL, REJECTION, APPROVAL]) == [200, 409, 409]


def test_staff_cannot_decide_their_own_request(context, client, staff):
    staff.verification = VerificationStatus.NONE
    request = create_verification_request(context, staff)

    assert decide_request(client, request, APPROVAL).json["code"] == "conflict_of_interest"


def test_decision_names_the_next_request_that_the_caller_may_decide(context, client, staff):
    staff.verification = VerificationStatus.NONE
    first, _own, last = (create_verification_request(context, user) for user in (None, staff, None))

    assert decide_request(client, first, APPROVAL).json["nextRequestId"] == last.id
    assert decide_request(client, last, APPROVAL).json["nextRequestId"] is None
