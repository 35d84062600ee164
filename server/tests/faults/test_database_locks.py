"""Deadlocks and lock timeouts, raised by the database itself."""

import threading
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import event, text
from structlog.testing import capture_logs

from sorella.accounts.models import User
from sorella.core.database import IDLE_SESSION_TIMEOUT_SECONDS, lock_row
from sorella.mail.outbox import queue_mail
from sorella.orders.models import Order, OrderState
from tests.support.claims import get_refusal
from tests.support.client import ApiClient
from tests.support.orders import create_order
from tests.support.server_process import TIMEOUT_SECONDS
from tests.support.storage import dump_tables

APP_TIMEOUT_SECONDS = 15
LOCK_TIMEOUT_ERROR_CODE = 1205
DEADLOCK_ERROR_CODE = 1213


@pytest.fixture
def order(context, buyer, seller):
    return create_order(context, buyer, seller, OrderState.DELIVERED)


@pytest.fixture
def other_context(runtime, order):
    """Another transaction, which holds the lock of `order`."""
    other_context = runtime.create_context()
    lock_row(other_context.session, Order, order.id)
    yield other_context
    other_context.session.close()


def list_error_codes(logs):
    return [log["exc_info"].orig.args[0] for log in logs if "exc_info" in log]


def test_deadlock_victim_writes_nothing_and_can_retry(
    context, create_test_app, buyer, staff, order, other_context
):
    app = create_test_app()
    client, path = ApiClient(app, context, buyer), f"/orders/{order.id}/confirm"
    expected_tables = dump_tables(context)
    has_locked_members = threading.Event()

    @event.listens_for(app.extensions["sorella"].engine, "before_cursor_execute")
    def detect_order_lock(_connection, _cursor, statement, *_):
        if "FOR UPDATE" in statement:
            has_locked_members.set()

    # InnoDB rolls back the transaction that has written less, which must be the request.
    for _ in range(50):
        queue_mail(other_context, staff.id, "Subject", "Body")
    other_context.session.flush()

    with capture_logs() as logs, ThreadPoolExecutor() as executor:
        request = executor.submit(client.send_concurrent_request, "POST", path)
        assert has_locked_members.wait(TIMEOUT_SECONDS)
        lock_row(other_context.session, User, buyer.id)
        other_context.session.rollback()

    assert get_refusal(request.result()) == (503, "temporarily_unavailable")
    assert list_error_codes(logs) == [DEADLOCK_ERROR_CODE]
    assert dump_tables(context) == expected_tables
    assert client.post(path).json["state"] == "completed"


def test_lock_timeout_writes_nothing_and_can_retry(
    context, create_test_app, buyer, order, other_context
):
    client = ApiClient(create_test_app(lock_timeout_seconds=1), context, buyer)
    expected_tables = dump_tables(context)

    with capture_logs() as logs:
        response = client.post(f"/orders/{order.id}/confirm")
    other_context.session.rollback()

    assert get_refusal(response) == (503, "temporarily_unavailable")
    assert list_error_codes(logs) == [LOCK_TIMEOUT_ERROR_CODE]
    assert dump_tables(context) == expected_tables
    assert client.post(f"/orders/{order.id}/confirm").json["state"] == "completed"


def test_locked_order_can_still_be_read(connect, buyer, order, other_context):
    assert connect(buyer).get(f"/orders/{order.id}").status_code == 200


def test_worker_skips_a_locked_order_until_it_is_released(order, other_context, advance_clock):
    advance_clock(days=4)
    assert order.state == "delivered"

    other_context.session.rollback()
    advance_clock(seconds=5)

    assert order.state == "completed"


@pytest.mark.parametrize("variable_name", ["innodb_lock_wait_timeout", "lock_wait_timeout"])
def test_default_waits_end_before_the_app_gives_up(context, variable_name):
    lock_timeout_seconds = context.session.scalar(text(f"SELECT @@{variable_name}"))

    assert lock_timeout_seconds < context.settings.database_timeout_seconds < APP_TIMEOUT_SECONDS


def test_database_is_told_to_end_an_abandoned_session(context):
    assert context.session.scalar(text("SELECT @@wait_timeout")) == IDLE_SESSION_TIMEOUT_SECONDS
