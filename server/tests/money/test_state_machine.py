"""Random sequences of orders, claims, decisions, faults and time, checked against the gateway.

MONEY_SEQUENCE_COUNT sets the number of sequences, and MONEY_SEQUENCE_SEED their seed.
"""

import os
from collections import Counter
from contextlib import contextmanager, nullcontext
from dataclasses import replace
from datetime import timedelta
from unittest.mock import patch

import hypothesis
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select
from sqlalchemy.orm import joinedload
from structlog.testing import capture_logs

from dev.database import delete_all_rows
from dev.fakes.courier import BookingOutcome
from dev.money_invariants import check_stock, check_transfers, group_transfers
from dev.provider_routes import post_courier_event
from sorella.app import create_app
from sorella.orders.erasure import list_deletion_blockers
from sorella.orders.models import FINAL_STATES, Order, OrderState
from sorella.scheduler import JOB_GROUPS, run_jobs
from tests.support.claims import CLAIM_TEXT, REJECT_REASON
from tests.support.client import ApiClient
from tests.support.factories import create_listing, create_photo_url, create_staff, create_user
from tests.support.orders import get_delivery_address
from tests.support.unreliable_gateway import Fault, UnreliableGateway

SEQUENCE_COUNT = int(os.environ.get("MONEY_SEQUENCE_COUNT", "15"))
SEQUENCE_SEED = int(os.environ.get("MONEY_SEQUENCE_SEED", "1"))
STEP_COUNT = 20
INITIAL_QUANTITY = 4
MAX_SETTLEMENT_ROUND_COUNT = 8
JOBS = [job for group in ("orders", "payments", "courier") for job in JOB_GROUPS[group]]
BANK_ACCOUNT = {"holderName": "Noor Haddad", "accountNumber": "123456789"}

indexes = st.integers(0, 5)
faults = st.sampled_from(Fault)
unconfirmed_faults = st.sampled_from([Fault.IN_TRANSIT, Fault.PROCESSING, Fault.UNREACHABLE])
crashes = st.sampled_from([False, False, False, True])
durations = st.sampled_from(
    [timedelta(minutes=minutes) for minutes in (0, 2, 20, 31, 62)]
    + [timedelta(days=days) for days in (1, 3, 15)]
)


class SimulatedCrashError(Exception):
    pass


def crash_before_recording():
    """Leave an attempt as a killed process would: committed, sent and never recorded."""
    return patch("sorella.payments.guarded_call.record_response", side_effect=SimulatedCrashError)


class MarketplaceMachine(RuleBasedStateMachine):
    """Drives the HTTP API. A refusal is a valid answer to any step; a 500 or failed job is not."""

    def __init__(self, app, context, final_outcomes):
        super().__init__()
        self.app = app
        self.runtime = app.extensions["sorella"]
        self.context = context
        self.final_outcomes = final_outcomes
        self.gateway = self.runtime.services.payment_gateway
        self.gateway.reset_faults()
        self.gateway.on_slow_response = lambda: self.run_worker(timedelta(minutes=31))
        delete_all_rows(context.session)
        context.session.expunge_all()
        context.services.state.clear()
        self.clients = {}
        self.buyer, self.seller = create_user(context), create_user(context)
        self.staff = create_staff(context)
        self.address_id = get_delivery_address(context, self.buyer).id
        self.listing = create_listing(
            context, self.seller, price_minor=1005, quantity=INITIAL_QUANTITY
        )

    @contextmanager
    def inject_fault(self, fault=Fault.NONE, should_crash=False):
        self.gateway.fault = fault
        crash_context = crash_before_recording() if should_crash else nullcontext()
        with capture_logs() as logs, crash_context as crash:
            yield
        self.gateway.fault = Fault.NONE
        errors = [log for log in logs if log["log_level"] == "error"]
        assert len(errors) == (crash.call_count if should_crash else 0), errors

    def send_request(self, user, method, path, body=None):
        if user not in self.clients:
            self.clients[user] = ApiClient(self.app, self.context, user)
        response = self.clients[user].send_request(method, path, body)
        assert response.status_code not in (401, 403, 404, 422), response.json
        return response

    def run_worker(self, duration):
        self.runtime.services.clock.advance(duration)
        # A token expires when it is unused for 90 days.
        self.clients.clear()
        run_jobs(self.runtime, JOBS)

    def list_orders(self):
        self.context.session.expire_all()
        statement = select(Order).options(joinedload(Order.payout)).order_by(Order.created_at)
        return self.context.session.scalars(statement).all()

    def select_orders(self, index, condition):
        """Return one order that meets `condition`, or none, as a list."""
        orders = [order for order in self.list_orders() if condition(order)]
        return [orders[index % len(orders)]] if orders else []

    def post_event(self, order_id, event):
        assert post_courier_event(self.app, order_id, event).status_code == 204

    def post_claim(self, order_id):
        photo_urls = [create_photo_url(self.context, self.buyer)]
        body = {"orderId": order_id, "reason": "damaged", "text": CLAIM_TEXT}
        self.send_request(self.buyer, "POST", "/claims", {**body, "photoUrls": photo_urls})

    def post_decision(self, claim_id, decision):
        body = {"decision": decision, "reason": REJECT_REASON}
        self.send_request(self.staff, "POST", f"/claims/{claim_id}/decide", body)

    def post_alert_action(self, order_id, action):
        path = f"/staff/order-alerts/{order_id}/{action}"
        if action == "mark_delivered":
            path = f"/staff/orders/{order_id}/mark-delivered"
        self.send_request(self.staff, "POST", path)

    def list_alerts(self):
        return self.send_request(self.staff, "GET", "/staff/order-alerts").json["items"]

    @initialize(has_payout_account=st.booleans(), fault=unconfirmed_faults, duration=durations)
    def start_with_unconfirmed_refund(self, has_payout_account, fault, duration):
        """Start where money is most at risk, which random steps alone seldom reach."""
        if has_payout_account:
            self.set_payout_account()
        self.place_order(quantity=1, step_count=4)
        self.file_claim(index=0)
        self.refund_claim(index=0, fault=fault, should_crash=False)
        self.advance_time(duration, Fault.NONE, should_crash=False)
        self.reject_claim(index=0)

    @rule(quantity=st.integers(1, 2), step_count=st.integers(0, 4))
    def place_order(self, quantity, step_count):
        """Check out, then take the first `step_count` steps towards delivery."""
        body = {"listingId": self.listing.id, "deliveryAddressId": self.address_id}
        with self.inject_fault():
            response = self.send_request(
                self.buyer, "POST", "/orders", {**body, "quantity": quantity}
            )
            if response.status_code != 201:
                return
            order_id = response.json["id"]
            steps = [
                lambda: (
                    self.send_request(self.buyer, "POST", f"/orders/{order_id}/pay").status_code
                ),
                lambda: self.send_request(self.seller, "POST", f"/orders/{order_id}/accept"),
                lambda: self.post_event(order_id, "picked_up"),
                lambda: self.post_event(order_id, "delivered"),
            ]
            for take_step in steps[:step_count]:
                # The seller cannot see an order whose payment is refused or unconfirmed.
                if take_step() in (409, 504):
                    return

    @rule(index=indexes, fault=faults, should_crash=crashes)
    def pay_order(self, index, fault, should_crash):
        if not self.select_orders(index, lambda order: order.state is OrderState.PENDING_PAYMENT):
            self.place_order(quantity=1, step_count=0)
        for order in self.select_orders(index, lambda order: order.paid_at is None):
            with self.inject_fault(fault, should_crash):
                self.send_request(self.buyer, "POST", f"/orders/{order.id}/pay")

    @rule(
        index=indexes,
        action=st.sampled_from(["accept", "decline", "confirm"]),
        booking_outcome=st.sampled_from(BookingOutcome),
    )
    def act_on_order(self, index, action, booking_outcome):
        self.context.services.courier.set_outcome(booking_outcome)
        user = self.buyer if action == "confirm" else self.seller
        for order in self.select_orders(index, lambda order: order.paid_at):
            with self.inject_fault():
                self.send_request(user, "POST", f"/orders/{order.id}/{action}")

    @rule(index=indexes, event=st.sampled_from(["picked_up", "delivered"]))
    def send_courier_event(self, index, event):
        for order in self.select_orders(index, lambda order: True):
            with self.inject_fault():
                self.post_event(order.id, event)

    @rule(index=indexes)
    def file_claim(self, index):
        for order in self.select_orders(index, lambda order: order.claim_id is None):
            with self.inject_fault():
                self.post_claim(order.id)

    @rule(index=indexes, fault=faults, should_crash=crashes)
    def refund_claim(self, index, fault, should_crash):
        for order in self.select_orders(index, lambda order: order.claim_id):
            with self.inject_fault(fault, should_crash):
                self.post_decision(order.claim_id, "refund")

    @rule(index=indexes)
    def reject_claim(self, index):
        for order in self.select_orders(index, lambda order: order.claim_id):
            with self.inject_fault():
                self.post_decision(order.claim_id, "reject")

    @rule(
        index=indexes, action=st.sampled_from(["retry", "cancel", "mark_delivered"]), fault=faults
    )
    def act_on_alert(self, index, action, fault):
        for order in self.select_orders(index, lambda order: order.alert_at):
            with self.inject_fault(fault):
                self.post_alert_action(order.id, action)

    @rule()
    def set_payout_account(self):
        with self.inject_fault():
            self.send_request(self.seller, "PUT", "/shops/mine/payout-account", BANK_ACCOUNT)

    @rule(should_apply=st.booleans())
    def finish_gateway_requests(self, should_apply):
        self.gateway.finish_requests(should_apply)

    @rule(duration=durations, fault=faults, should_crash=crashes)
    def advance_time(self, duration, fault, should_crash):
        with self.inject_fault(fault, should_crash):
            self.run_worker(duration)

    @invariant()
    def check_money_and_stock(self):
        orders = self.list_orders()
        transfers = group_transfers(orders, self.gateway.list_calls())
        for order in orders:
            check_transfers(order, transfers[order.id])
        # No seller is owed a payout while the gateway can still apply her buyer's refund.
        live_keys = {key for _, key, *_ in self.gateway.list_live_requests()}
        assert not any(order.payout and order.claim_id in live_keys for order in orders)
        check_stock(self.listing, INITIAL_QUANTITY, orders)

    def is_settled(self):
        members = (self.buyer, self.seller)
        self.context.session.expire_all()
        return not any(list_deletion_blockers(self.context, member.id) for member in members)

    def work_staff_queues(self):
        for index, alert in enumerate(self.list_alerts()):
            if "cancel" in alert["allowedActions"]:
                self.post_alert_action(alert["orderId"], ("cancel", "mark_delivered")[index % 2])
        for claim_id in [o.claim_id for o in self.list_orders() if o.state is OrderState.DISPUTED]:
            # Rejection comes first, because it is the decision that could pay both members.
            self.post_decision(claim_id, "reject")
            self.post_decision(claim_id, "refund")

    def teardown(self):
        """Check progress: with a working gateway, the worker and staff settle every order."""
        with self.inject_fault():
            self.work_staff_queues()
            self.gateway.finish_requests(should_apply=True)
            self.set_payout_account()
            for _ in range(MAX_SETTLEMENT_ROUND_COUNT):
                self.run_worker(timedelta(days=15))
                self.work_staff_queues()
                if self.is_settled():
                    break
        self.check_money_and_stock()
        assert self.is_settled()
        assert self.list_alerts() == []
        assert self.listing.reserved_quantity == 0
        orders = self.list_orders()
        transfers = group_transfers(orders, self.gateway.list_calls())
        for order in orders:
            operations = tuple(operation for operation, _ in transfers[order.id])
            assert order.state in FINAL_STATES
            assert operations != ("charge",)
            self.final_outcomes[order.state.value, *operations] += 1


def test_money_invariants_hold_and_every_order_settles(context):
    gateway = UnreliableGateway(context.services, context.settings.public_url)
    # The worker runs inside a slow response, which must not end in the server's own timeout.
    settings = context.settings.model_copy(update={"provider_timeout_seconds": 60})
    app = create_app(settings, replace(context.services, payment_gateway=gateway))
    final_outcomes = Counter()

    run_state_machine_as_test(
        hypothesis.seed(SEQUENCE_SEED)(lambda: MarketplaceMachine(app, context, final_outcomes)),
        settings=hypothesis.settings(
            max_examples=SEQUENCE_COUNT,
            stateful_step_count=STEP_COUNT,
            deadline=None,
            database=None,
            suppress_health_check=list(hypothesis.HealthCheck),
        ),
    )

    print(f"Final outcomes: {dict(final_outcomes)}")
    assert {"completed", "refunded", "cancelled"} == {outcome[0] for outcome in final_outcomes}
