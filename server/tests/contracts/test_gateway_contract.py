from concurrent.futures import ThreadPoolExecutor

import pytest

from sorella.core.database import generate_id
from sorella.payments.gateway import PayoutAccount, Refusal, Transfer, UnconfirmedTransfer
from sorella.payments.requests import ChargeRequest, PayoutRequest, RefundRequest

AMOUNT_MINOR = 5500


def build_charge(sandbox):
    return ChargeRequest(generate_id(), sandbox.create_payer(), AMOUNT_MINOR, sandbox.currency)


def build_refund(sandbox):
    charge = build_charge(sandbox).send(sandbox.gateway, generate_id())
    return RefundRequest(charge.reference, AMOUNT_MINOR)


def build_payout(sandbox):
    account = sandbox.gateway.register_payout_account(sandbox.valid_bank_account)
    return PayoutRequest(account.reference, AMOUNT_MINOR)


REQUEST_BUILDERS = {"charge": build_charge, "refund": build_refund, "payout": build_payout}


@pytest.fixture(params=REQUEST_BUILDERS)
def operation(request):
    return request.param


@pytest.fixture
def idempotency_key():
    return generate_id()


@pytest.fixture
def send_request(sandbox, operation, idempotency_key):
    gateway_request = REQUEST_BUILDERS[operation](sandbox)
    return lambda: gateway_request.send(sandbox.gateway, idempotency_key)


def test_success_has_storable_reference(send_request):
    assert 0 < len(send_request().reference) <= 255


def test_repeated_key_returns_same_transfer(send_request):
    transfer = send_request()

    assert isinstance(transfer, Transfer)
    assert send_request() == transfer


def test_concurrent_requests_with_one_key_make_one_transfer(send_request):
    with ThreadPoolExecutor(5) as executor:
        futures = [executor.submit(send_request) for _ in range(5)]

    # An adapter may raise for a request that overlaps another with its key.
    responses = {future.result() for future in futures if future.exception() is None}
    assert [type(response) for response in responses] == [Transfer]


def test_lookup_returns_transfer(sandbox, send_request, idempotency_key):
    transfer = send_request()

    assert sandbox.gateway.get_transfer(idempotency_key) == transfer


def test_refusal_has_reason(sandbox, operation, send_request):
    with sandbox.refuse(operation):
        refusal = send_request()

    assert isinstance(refusal, Refusal)
    assert refusal.reason


def test_refused_request_is_not_found(sandbox, operation, send_request, idempotency_key):
    with sandbox.refuse(operation):
        send_request()

    assert sandbox.gateway.get_transfer(idempotency_key) is UnconfirmedTransfer.NOT_FOUND


def test_refusal_does_not_consume_key(sandbox, operation, send_request):
    with sandbox.refuse(operation):
        send_request()

    assert isinstance(send_request(), Transfer)


def test_applied_key_is_never_refused(sandbox, operation, send_request):
    transfer = send_request()

    with sandbox.refuse(operation):
        assert send_request() == transfer


def test_unused_key_is_not_found(sandbox, idempotency_key):
    assert sandbox.gateway.get_transfer(idempotency_key) is UnconfirmedTransfer.NOT_FOUND


def test_different_keys_make_different_transfers(sandbox):
    charge = build_charge(sandbox)

    transfers = [charge.send(sandbox.gateway, generate_id()) for _ in range(2)]

    assert transfers[0].reference != transfers[1].reference


def test_charge_has_label_of_payment_method(sandbox, idempotency_key):
    charge = build_charge(sandbox)

    transfer = charge.send(sandbox.gateway, idempotency_key)

    assert transfer.method_label
    assert transfer.method_label == sandbox.gateway.get_payment_method(charge.payer_id).label


def test_new_payer_gets_management_url(sandbox):
    assert sandbox.gateway.get_payment_method(generate_id()).management_url.startswith("https://")


def test_payout_account_does_not_contain_account_number(sandbox):
    account_number = sandbox.valid_bank_account.account_number

    account = sandbox.gateway.register_payout_account(sandbox.valid_bank_account)

    assert isinstance(account, PayoutAccount)
    assert account.last_four_digits == account_number[-4:]
    assert account_number not in account.reference


def test_invalid_bank_account_is_refused(sandbox):
    response = sandbox.gateway.register_payout_account(sandbox.invalid_bank_account)

    assert isinstance(response, Refusal)
