from datetime import timedelta

import pytest

from dev.fakes.gateway import GatewayOutcome
from sorella.claims.jobs import reconcile_claim_refunds
from sorella.orders.models import OrderState
from sorella.payments import guarded_call
from sorella.payments.gateway import UnconfirmedTransfer
from sorella.scheduler import run_jobs
from tests.support.claims import (
    get_refusal,
    list_audit_entries,
    list_mail_bodies,
    request_refund,
    request_rejection,
)
from tests.support.orders import list_gateway_calls


@pytest.fixture
def processing_refund(staff_client, claim, gateway, monkeypatch):
    """Leave `claim` with a timed-out attempt that every lookup reports as processing."""
    request_refund(staff_client, claim, GatewayOutcome.HANG)
    monkeypatch.setattr(gateway, "get_transfer", lambda _key: UnconfirmedTransfer.PROCESSING)


def list_alerts(staff_client):
    alerts = staff_client.get("/staff/order-alerts").json["items"]
    return [(alert["type"], alert["claimId"]) for alert in alerts]


def test_worker_records_a_refund_whose_response_was_lost(staff_client, staff, claim, advance_clock):
    request_refund(staff_client, claim, GatewayOutcome.SUCCEED_THEN_HANG)

    advance_clock(minutes=1)

    assert (claim.status, claim.order.state) == ("refunded", "refunded")
    assert claim.decided_by == staff.id


def test_worker_never_sends_a_claim_refund(context, staff_client, claim, gateway, advance_clock):
    request_refund(staff_client, claim, GatewayOutcome.HANG)
    gateway.set_outcome("refund", GatewayOutcome.SUCCEED)

    for _ in range(3):
        advance_clock(days=1)

    assert (claim.status, len(list_gateway_calls(context, "refund"))) == ("open", 1)


def test_attempt_not_found_after_an_hour_permits_rejection(staff_client, claim, advance_clock):
    request_refund(staff_client, claim, GatewayOutcome.HANG)

    advance_clock(minutes=61)

    assert staff_client.get(f"/staff/claims/{claim.id}").json["refundStatus"] == "not_applied"
    assert request_rejection(staff_client, claim).status_code == 200


def test_retry_finds_an_applied_refund_without_resending(context, staff_client, claim):
    request_refund(staff_client, claim, GatewayOutcome.SUCCEED_THEN_HANG)

    assert request_refund(staff_client, claim).json["status"] == "refunded"
    assert len(list_gateway_calls(context, "refund")) == 1


def test_retry_25_hours_after_a_crash_makes_no_second_call(
    context, staff_client, claim, pending_attempt, apply_refund
):
    apply_refund()
    context.services.clock.advance(timedelta(hours=25))

    assert request_refund(staff_client, claim).json["status"] == "refunded"
    assert len(list_gateway_calls(context, "refund")) == 1


def test_lookup_that_finds_the_refund_during_the_call_records_it_once(
    context, runtime, staff_client, claim, buyer, monkeypatch
):
    call_gateway = guarded_call.call_gateway

    def reconcile_before_returning(*arguments, **options):
        transfer = call_gateway(*arguments, **options)
        runtime.services.clock.advance(timedelta(seconds=61))
        run_jobs(runtime, [reconcile_claim_refunds])
        return transfer

    monkeypatch.setattr(guarded_call, "call_gateway", reconcile_before_returning)

    assert request_refund(staff_client, claim).json["status"] == "refunded"
    assert list_audit_entries(context, claim)[-1] == ("claim.refund", None)
    assert [entry.state for entry in claim.order.timeline].count(OrderState.REFUNDED) == 1
    assert len(list_mail_bodies(context, buyer, "Your claim was approved")) == 1


def test_retry_does_not_resend_a_processing_refund(context, staff_client, claim, processing_refund):
    response = request_refund(staff_client, claim, GatewayOutcome.SUCCEED)

    assert get_refusal(response) == (504, "refund_unconfirmed")
    assert len(list_gateway_calls(context, "refund")) == 1


def test_processing_refund_blocks_rejection_past_the_hour(
    staff_client, claim, processing_refund, advance_clock
):
    advance_clock(hours=2)

    assert get_refusal(request_rejection(staff_client, claim)) == (409, "refund_unconfirmed")


def test_refund_unconfirmed_for_24_hours_alerts_staff(
    staff_client, claim, processing_refund, advance_clock
):
    advance_clock(hours=23)
    assert list_alerts(staff_client) == []

    advance_clock(hours=1)

    assert list_alerts(staff_client) == [("refund_unconfirmed", claim.id)]
    assert staff_client.get("/staff/claims").json["items"][0]["refundStatus"] == "overdue"


@pytest.mark.parametrize("request_decision", [request_refund, request_rejection])
def test_three_refusals_alert_staff_until_the_decision(
    staff_client, claim, gateway, request_decision
):
    for _ in range(3):
        request_refund(staff_client, claim, GatewayOutcome.DECLINE)
    assert list_alerts(staff_client) == [("refund_failed", claim.id)]
    gateway.set_outcome("refund", GatewayOutcome.SUCCEED)

    request_decision(staff_client, claim)

    assert list_alerts(staff_client) == []
