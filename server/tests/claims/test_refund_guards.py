"""Each test is a sequence that loses money if one guard is removed.

The assertions read the fake gateway's own records, after time for every payout to be sent.
They also check the order's state, because the payout's own precondition would hide a wrong
rejection by withholding the money.
"""

from datetime import timedelta

import pytest

from dev.fakes.gateway import GatewayOutcome
from sorella.payments.gateway import UnconfirmedTransfer
from tests.support.claims import request_refund, request_rejection
from tests.support.orders import add_payout_account, list_applied_amounts

REFUNDED_ONCE = {"refunds": [5500], "payouts": [], "order_state": "refunded"}


@pytest.fixture
def settle_order(context, claim, advance_clock):
    """Return a function that runs the worker two days later and gives the final outcome."""
    add_payout_account(context, claim.order.shop)

    def advance_and_get_outcome():
        advance_clock(days=2)
        return {
            "refunds": list_applied_amounts(context, "refund"),
            "payouts": list_applied_amounts(context, "payout"),
            "order_state": claim.order.state,
        }

    return advance_and_get_outcome


def test_unknown_attempt_blocks_rejection(staff_client, claim, settle_order):
    request_refund(staff_client, claim, GatewayOutcome.SUCCEED_THEN_HANG)

    request_rejection(staff_client, claim)

    assert settle_order() == REFUNDED_ONCE


def test_earlier_unknown_attempt_blocks_rejection_after_a_refusal(
    staff_client, claim, apply_refund, settle_order
):
    request_refund(staff_client, claim, GatewayOutcome.HANG)
    assert request_refund(staff_client, claim, GatewayOutcome.DECLINE).status_code == 502
    apply_refund()

    request_rejection(staff_client, claim)

    assert settle_order() == REFUNDED_ONCE


def test_not_found_within_the_hour_does_not_fail_the_attempt(
    staff_client, claim, advance_clock, apply_refund, settle_order
):
    request_refund(staff_client, claim, GatewayOutcome.HANG)
    advance_clock(minutes=55)
    apply_refund()

    request_rejection(staff_client, claim)

    assert settle_order() == REFUNDED_ONCE


def test_attempt_age_is_measured_before_the_lookup(
    context,
    staff_client,
    claim,
    gateway,
    advance_clock,
    apply_refund,
    settle_order,
    monkeypatch,
):
    def return_stale_lookup(_idempotency_key):
        apply_refund()
        context.services.clock.advance(timedelta(minutes=10))
        return UnconfirmedTransfer.NOT_FOUND

    request_refund(staff_client, claim, GatewayOutcome.HANG)
    with monkeypatch.context() as patch:
        patch.setattr(gateway, "get_transfer", return_stale_lookup)
        advance_clock(minutes=55)

    request_rejection(staff_client, claim)

    assert settle_order() == REFUNDED_ONCE


def test_resend_reuses_the_idempotency_key(staff_client, claim, gateway, settle_order, monkeypatch):
    request_refund(staff_client, claim, GatewayOutcome.SUCCEED_THEN_HANG)
    send_refund = gateway.refund

    def restore_lookup_and_refund(*arguments, **options):
        # The fake's own `refund` uses `get_transfer`.
        monkeypatch.undo()
        return send_refund(*arguments, **options)

    # A lookup that lags behind the first refund leaves the key as the only guard.
    monkeypatch.setattr(gateway, "get_transfer", lambda _key: UnconfirmedTransfer.NOT_FOUND)
    monkeypatch.setattr(gateway, "refund", restore_lookup_and_refund)

    assert request_refund(staff_client, claim, GatewayOutcome.SUCCEED).status_code == 200
    assert settle_order() == REFUNDED_ONCE
