import pytest

from sorella.accounts.models import VerificationStatus
from sorella.claims.erasure import erase_claim_content
from sorella.media.urls import build_photo_url
from tests.support.claims import CLAIM_TEXT, get_refusal, list_audit_entries, request_refund
from tests.support.factories import create_photo_url, create_user

REPLY_TEXT = "It was fine when I packed it."


@pytest.fixture
def send_reply(context, connect, claim, seller):
    """Return a function that sends the seller's reply, with one photo unless overridden."""
    body = {"text": REPLY_TEXT, "photoUrls": [create_photo_url(context, seller)]}
    client = connect(seller)
    return lambda **overrides: client.post(f"/claims/{claim.id}/reply", {**body, **overrides})


def test_buyer_sees_the_reply_and_its_photo(connect, claim, buyer, send_reply):
    send_reply()

    reply = connect(buyer).get(f"/claims/{claim.id}").json["reply"]

    assert reply["text"] == REPLY_TEXT
    assert connect().get(reply["photoUrls"][0], buffered=True).status_code == 200


def test_reply_is_allowed_until_it_is_sent(connect, claim, seller, send_reply):
    assert connect(seller).get(f"/claims/{claim.id}").json["allowedActions"] == ["reply"]
    assert send_reply(photoUrls=[]).json["allowedActions"] == []


def test_repeated_reply_is_stored_once(context, claim, seller, send_reply):
    assert [send_reply().status_code for _ in range(2)] == [200, 200]
    assert list_audit_entries(context, claim).count(("claim.reply", seller.id)) == 1


@pytest.mark.parametrize("overrides", [{"text": "One more thing."}, {"photoUrls": []}])
def test_different_second_reply_is_refused(send_reply, overrides):
    send_reply()

    assert get_refusal(send_reply(**overrides)) == (409, "already_replied")


def test_reply_is_refused_after_the_decision(staff_client, claim, send_reply):
    request_refund(staff_client, claim)

    assert get_refusal(send_reply()) == (409, "claim_already_decided")


def test_only_the_seller_can_reply(context, connect, claim, buyer, staff):
    for user in (buyer, staff, create_user(context)):
        response = connect(user).post(f"/claims/{claim.id}/reply", {"text": REPLY_TEXT})
        assert response.status_code == 404


def test_seller_with_revoked_verification_can_reply(seller, send_reply):
    seller.verification = VerificationStatus.REJECTED

    assert send_reply().status_code == 200


def test_reply_cannot_attach_the_buyers_photo(context, claim, send_reply):
    buyer_photo_url = build_photo_url(context.settings, claim.photo_ids[0])

    assert send_reply(photoUrls=[buyer_photo_url]).status_code == 422


def test_erasing_the_buyer_keeps_the_reply(context, connect, claim, buyer, seller, send_reply):
    signed_url = send_reply().json["photoUrls"][0]

    erase_claim_content(context, buyer.id)

    body = connect(seller).get(f"/claims/{claim.id}").json
    assert (body["text"], body["photoUrls"], body["reply"]["text"]) == (None, [], REPLY_TEXT)
    assert connect().get(signed_url).status_code == 404


def test_erasing_the_seller_keeps_the_report(context, connect, claim, buyer, seller, send_reply):
    signed_url = send_reply().json["reply"]["photoUrls"][0]

    erase_claim_content(context, seller.id)

    body = connect(buyer).get(f"/claims/{claim.id}").json
    assert (body["text"], body["reply"]["text"]) == (CLAIM_TEXT, None)
    assert connect().get(signed_url).status_code == 404
