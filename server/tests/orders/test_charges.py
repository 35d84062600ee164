from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from dev.fakes.gateway import GatewayOutcome
from sorella.accounts.models import Block, VerificationStatus
from sorella.listings.models import ListingState
from sorella.orders.models import OrderState
from sorella.scheduler import run_all_jobs
from tests.support.factories import commit_row, create_listing, create_user
from tests.support.orders import (
    get_listing,
    list_applied_amounts,
    list_gateway_calls,
    list_mail_subjects,
    order_listing,
)


@pytest.fixture
def pay(connect, buyer, unpaid_order):
    client = connect(buyer)
    return lambda: client.post(f"/orders/{unpaid_order.id}/pay")


def pay_concurrently(connect, orders):
    requests = [(connect(order.buyer), f"/orders/{order.id}/pay") for order in orders]
    with ThreadPoolExecutor(len(orders)) as executor:
        futures = [
            executor.submit(client.send_concurrent_request, "POST", path)
            for client, path in requests
        ]
    return [future.result() for future in futures]


def test_payment_stores_method_label(pay):
    order = pay().json

    assert (order["state"], order["paymentMethodLabel"]) == ("paid", "Card ending 4242")


def test_paying_for_last_item_sells_listing_out(context, unpaid_order, pay):
    pay()

    listing = get_listing(context, unpaid_order)
    assert (listing.state, listing.quantity, listing.reserved_quantity) == ("sold_out", 0, 0)


def test_second_payment_makes_no_gateway_call(context, pay):
    pay()

    assert pay().json["state"] == "paid"
    assert len(list_gateway_calls(context, "charge")) == 1


def test_decline_returns_provider_reason(gateway_faults, unpaid_order, pay):
    gateway_faults.decline("charge")

    response = pay()

    assert response.status_code == 402
    assert response.json == {"code": "payment_declined", "message": "Insufficient funds."}
    assert unpaid_order.state is OrderState.PENDING_PAYMENT


def test_decline_releases_reservation(context, gateway_faults, unpaid_order, pay):
    gateway_faults.decline("charge")

    pay()

    assert get_listing(context, unpaid_order).reserved_quantity == 0


def test_retry_after_decline_charges_once(context, gateway_faults, pay):
    gateway_faults.decline("charge")
    pay()
    gateway_faults.restore()

    assert pay().json["state"] == "paid"
    assert list_applied_amounts(context, "charge") == [5500]


def test_hanging_gateway_returns_504(services, pay):
    services.payment_gateway.set_outcome("charge", GatewayOutcome.HANG)

    response = pay()

    assert (response.status_code, response.json["code"]) == (504, "payment_unconfirmed")


def test_retries_of_unconfirmed_payment_hold_one_reservation(
    context, gateway_faults, unpaid_order, pay
):
    gateway_faults.delay_requests()
    pay()
    pay()

    assert get_listing(context, unpaid_order).reserved_quantity == 1


def test_decline_keeps_reservation_while_earlier_attempt_is_unknown(
    context, gateway_faults, unpaid_order, pay
):
    gateway_faults.delay_requests()
    pay()
    gateway_faults.decline("charge")
    pay()

    assert get_listing(context, unpaid_order).reserved_quantity == 1


def test_retry_after_lost_response_makes_no_second_call(context, gateway_faults, pay):
    gateway_faults.lose_responses()
    pay()

    assert pay().json["state"] == "paid"
    assert len(list_gateway_calls(context, "charge")) == 1


def test_retry_sends_nothing_while_charge_is_processing(context, gateway_faults, pay):
    gateway_faults.delay_requests()
    pay()
    gateway_faults.restore()
    gateway_faults.report_processing()

    assert pay().status_code == 504
    assert list_gateway_calls(context, "charge") == []


def test_worker_records_charge_with_lost_response(gateway_faults, unpaid_order, pay, advance_clock):
    gateway_faults.lose_responses()
    pay()

    advance_clock(seconds=5)

    assert unpaid_order.state is OrderState.PAID


def test_lookup_that_finds_charge_before_call_returns_records_it_once(
    context, runtime, seller, gateway_faults, pay, advance_clock
):
    def reconcile_after_pending_timeout():
        runtime.services.clock.advance(timedelta(seconds=61))
        run_all_jobs(runtime)

    gateway_faults.run_during_call(reconcile_after_pending_timeout)

    pay()
    advance_clock(seconds=5)

    assert [entry["state"] for entry in pay().json["timeline"]] == ["pending_payment", "paid"]
    assert list_mail_subjects(context, seller) == ["You’ve made a sale"]


def test_charge_that_succeeds_after_expiry_is_refunded(
    context, runtime, gateway_faults, unpaid_order, pay, advance_clock
):
    def expire_order():
        runtime.services.clock.advance(timedelta(seconds=30))
        run_all_jobs(runtime)

    advance_clock(minutes=29, seconds=40)
    gateway_faults.run_during_call(expire_order)

    pay()
    advance_clock(seconds=5)

    listing = get_listing(context, unpaid_order)
    assert unpaid_order.state is OrderState.CANCELLED
    assert list_applied_amounts(context, "refund") == [5500]
    assert (listing.quantity, listing.reserved_quantity) == (1, 0)


def test_late_payment_is_refused_before_worker_runs(context, services, pay):
    services.clock.advance(timedelta(minutes=30))

    assert pay().json["code"] == "order_expired"
    assert list_gateway_calls(context, "charge") == []


def test_refuses_payment_for_paused_listing(context, unpaid_order, pay):
    get_listing(context, unpaid_order).state = ListingState.PAUSED

    assert pay().json["code"] == "listing_unavailable"


def test_refuses_payment_to_revoked_seller(seller, pay):
    seller.verification = VerificationStatus.REJECTED

    assert pay().json["code"] == "listing_unavailable"


def test_refuses_payment_after_block(context, buyer, seller, pay):
    block = Block(blocker_id=buyer.id, blocked_id=seller.id, created_at=context.get_time())
    commit_row(context, block)

    assert pay().json["code"] == "listing_unavailable"


def test_20_concurrent_buyers_of_last_item_cause_one_charge(context, connect, seller):
    listing = create_listing(context, seller, quantity=1)
    orders = [order_listing(context, create_user(context), listing) for _ in range(20)]

    responses = pay_concurrently(connect, orders)

    context.session.expire_all()
    assert Counter(response.json.get("code") for response in responses) == {
        None: 1,
        "out_of_stock": 19,
    }
    assert len(list_gateway_calls(context, "charge")) == 1
    assert (listing.quantity, listing.reserved_quantity) == (0, 0)


def test_20_concurrent_payments_of_one_order_cause_one_charge(context, connect, unpaid_order):
    responses = pay_concurrently(connect, [unpaid_order] * 20)

    assert {response.json.get("code") for response in responses} <= {None, "payment_in_progress"}
    assert len(list_gateway_calls(context, "charge")) == 1


def test_card_page_changes_payment_method(connect, buyer):
    client = connect(buyer)
    management_url = client.get("/payment-method").json["managementUrl"]

    connect().post(management_url, data={"card": "0341"})

    assert client.get("/payment-method").json["label"] == "Card ending 0341"
