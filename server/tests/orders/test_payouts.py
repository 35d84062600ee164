import json
from pathlib import Path

import pytest

from sorella.orders.models import OrderState
from sorella.orders.schemas import PayoutAccountRequest
from tests.support.factories import create_listing
from tests.support.orders import (
    add_payout_account,
    list_applied_amounts,
    list_gateway_calls,
    list_mail_subjects,
    order_listing,
)

# The app's tests read the same table, which keeps the two calculations equal.
FEE_CASES = json.loads(Path(__file__).with_name("fee_cases.json").read_text())
BANK_ACCOUNT = {"holderName": "Noor Haddad", "accountNumber": "123456789"}
ACCOUNT_PATH = "/shops/mine/payout-account"


@pytest.mark.parametrize("case", FEE_CASES, ids=lambda case: str(case["netMinor"]))
def test_payout_is_subtotal_minus_fee(context, buyer, seller, advance_clock, case):
    quantity = case["quantity"]
    listing = create_listing(context, seller, price_minor=case["priceMinor"], quantity=quantity)
    order = order_listing(context, buyer, listing, OrderState.COMPLETED, quantity)
    add_payout_account(context, order.shop)

    advance_clock(days=1)

    assert order.fee_minor == case["feeMinor"]
    assert list_applied_amounts(context, "payout") == [case["netMinor"]]


def test_payout_waits_one_day(context, completed_order, advance_clock):
    advance_clock(hours=23, minutes=59)

    assert list_gateway_calls(context, "payout") == []


def test_new_account_does_not_bring_payout_forward(
    context, connect, seller, completed_order, advance_clock
):
    connect(seller).put(ACCOUNT_PATH, BANK_ACCOUNT)

    advance_clock(hours=1)

    assert list_gateway_calls(context, "payout") == []


def test_seller_without_account_is_asked_once(context, seller, create_order, advance_clock):
    order = create_order(OrderState.COMPLETED)

    advance_clock(days=1)
    advance_clock(days=1)

    assert order.payout.status == "scheduled"
    assert list_mail_subjects(context, seller).count("Add a payout account to get paid") == 1


def test_first_account_releases_waiting_payout(connect, seller, create_order, advance_clock):
    order = create_order(OrderState.COMPLETED)
    advance_clock(days=2)

    connect(seller).put(ACCOUNT_PATH, BANK_ACCOUNT)
    advance_clock(seconds=5)

    assert order.payout.status == "sent"


@pytest.fixture
def refused_payout(gateway_faults, completed_order, advance_clock):
    gateway_faults.decline("payout")
    advance_clock(days=1)
    gateway_faults.restore()
    return completed_order.payout


def test_refused_payout_is_not_retried_by_worker(refused_payout, advance_clock):
    advance_clock(days=7)

    assert refused_payout.status == "failed"


def test_earnings_show_refused_payout(connect, seller, refused_payout):
    earnings = connect(seller).get("/shops/mine/earnings").json

    assert earnings["failedPayout"] == {
        "amountMinor": 4500,
        "reason": "The bank account is closed.",
    }


def test_new_account_retries_refused_payout(connect, seller, refused_payout, advance_clock):
    connect(seller).put(ACCOUNT_PATH, BANK_ACCOUNT)

    advance_clock(seconds=5)

    assert refused_payout.status == "sent"


def test_new_account_closes_payout_alert(connect, seller, refused_payout, list_alerts):
    connect(seller).put(ACCOUNT_PATH, BANK_ACCOUNT)

    assert list_alerts() == []


def test_refusal_of_replaced_account_is_retried(
    connect, seller, gateway_faults, completed_order, advance_clock, monkeypatch
):
    client = connect(seller)

    def replace_account_and_refuse(*arguments):
        client.send_concurrent_request("PUT", ACCOUNT_PATH, BANK_ACCOUNT)
        return gateway_faults.move_money(*arguments)

    gateway_faults.decline("payout")
    monkeypatch.setattr(gateway_faults.gateway, "move_money", replace_account_and_refuse)
    advance_clock(days=1)
    gateway_faults.restore()

    advance_clock(seconds=5)

    assert completed_order.payout.status == "sent"


def test_payout_with_lost_response_is_sent_once(
    context, gateway_faults, completed_order, advance_clock
):
    gateway_faults.lose_responses()
    advance_clock(days=1)

    advance_clock(hours=1)

    assert completed_order.payout.status == "sent"
    assert len(list_gateway_calls(context, "payout")) == 1


def test_worker_retries_unconfirmed_payout(gateway_faults, completed_order, advance_clock):
    gateway_faults.delay_requests()
    advance_clock(days=1)
    gateway_faults.restore()

    advance_clock(minutes=2)

    assert completed_order.payout.status == "sent"


@pytest.mark.parametrize(
    ("state", "expected_total_minor", "expected_pending_minor"),
    [
        (OrderState.PENDING_PAYMENT, 0, 0),
        (OrderState.PAID, 0, 4500),
        (OrderState.DISPUTED, 0, 4500),
        (OrderState.COMPLETED, 4500, 4500),
        (OrderState.CANCELLED, 0, 0),
        (OrderState.REFUNDED, 0, 0),
    ],
)
def test_earnings_by_order_state(
    connect, seller, create_order, state, expected_total_minor, expected_pending_minor
):
    create_order(state)

    earnings = connect(seller).get("/shops/mine/earnings").json

    assert earnings["totalMinor"] == expected_total_minor
    assert earnings["pendingMinor"] == expected_pending_minor


def test_sent_payout_leaves_pending_balance(connect, seller, completed_order, advance_clock):
    advance_clock(days=1)

    earnings = connect(seller).get("/shops/mine/earnings").json

    assert (earnings["totalMinor"], earnings["pendingMinor"]) == (4500, 0)
    assert earnings["nextPayout"] is None


def test_account_response_has_last_four_digits(connect, seller):
    assert connect(seller).put(ACCOUNT_PATH, BANK_ACCOUNT).json["payoutAccountLastFour"] == "6789"


@pytest.mark.parametrize(
    ("typed_number", "expected_number"),
    [
        (" 1234 5678-9 ", "123456789"),
        ("gb82 west 1234 5698 7654 32", "GB82WEST12345698765432"),
        ("١٢٣٤٥٦", "123456"),
    ],
)
def test_account_number_is_normalized(typed_number, expected_number):
    request = PayoutAccountRequest(holder_name="Noor Haddad", account_number=typed_number)

    assert request.account_number == expected_number


@pytest.mark.parametrize(
    ("account_number", "expected_message"),
    [
        ("12", "An account number has 4 to 34 letters and numbers."),
        ("1234#5678", "Use only letters and numbers."),
        ("12340000", "The bank didn’t recognise this account number."),
    ],
)
def test_bad_account_number_gets_field_message(connect, seller, account_number, expected_message):
    response = connect(seller).put(ACCOUNT_PATH, {**BANK_ACCOUNT, "accountNumber": account_number})

    assert response.json["fields"] == {"accountNumber": expected_message}
