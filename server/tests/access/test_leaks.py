"""Looks for members' private values in everything that leaves the server."""

import logging
from datetime import timedelta
from io import StringIO

import pytest
import structlog
from sqlalchemy import select

from sorella.core.logs import configure_logging
from sorella.mail.models import QueuedMail
from sorella.scheduler import run_all_jobs
from tests.support.access_matrix import ACCESS_MATRIX
from tests.support.claims import CLAIM_TEXT
from tests.support.marketplace import MESSAGE_TEXT, REPORT_TEXT, ROLES
from tests.support.sample_requests import ACCOUNT_NUMBER, send_sample

STAFF_ROLES = {"manager", "staff"}
# Values that several roles share, with the roles that may receive each.
AUDIENCES = {
    MESSAGE_TEXT: {"buyer", "seller", "staff"},
    CLAIM_TEXT: {"buyer", "seller", *STAFF_ROLES},
    REPORT_TEXT: {"staff"},
    "signature=": {"buyer", "seller", *STAFF_ROLES},
    ACCOUNT_NUMBER: set(),
}
REVIEWED_DETAILS = {"pending's surname", "pending's birth_date", "pending's contact_phone"}


def list_forbidden_values(marketplace, reader):
    """Return the values that the role `reader` must not receive, by description."""
    personal_values = {
        f"{role}'s {name}": value
        for role, caller in marketplace.callers.items()
        for name, value in caller.private_values.items()
        if role != reader
    }
    return personal_values | {
        value: value for value, audience in AUDIENCES.items() if reader not in audience
    }


def find_leaks(marketplace, reader, text):
    forbidden_values = list_forbidden_values(marketplace, reader)
    return {description for description, value in forbidden_values.items() if value in text}


def find_mail_leaks(marketplace):
    roles = {caller.user_id: role for role, caller in marketplace.callers.items()}
    queued_mail = marketplace.context.session.execute(
        select(QueuedMail.user_id, QueuedMail.subject, QueuedMail.body)
    )
    return {
        leak
        for user_id, subject, body in queued_mail
        for leak in find_leaks(marketplace, roles.get(user_id), subject + body)
    }


@pytest.fixture
def read_logs(caplog):
    """Return a function that gives what was logged since its last call, as production writes it."""
    output, previous_config = StringIO(), structlog.get_config()
    configure_logging()
    structlog.configure(logger_factory=structlog.WriteLoggerFactory(output))
    caplog.set_level(logging.INFO)

    def read_new_lines():
        text = output.getvalue() + caplog.text
        output.seek(0)
        output.truncate()
        caplog.clear()
        return text

    yield read_new_lines
    structlog.configure(**previous_config)


@pytest.mark.parametrize("role", ROLES)
def test_no_request_leaks_into_its_response_mail_or_logs(marketplace, read_logs, role):
    leaks = []
    for request_name in ACCESS_MATRIX:
        marketplace.prepare_state(role)

        response = send_sample(marketplace, role, request_name)

        response_text = f"{response.headers}{response.data.decode(errors='replace')}"
        response_leaks = find_leaks(marketplace, role, response_text)
        if role in STAFF_ROLES and "verification-requests" in request_name:
            response_leaks -= REVIEWED_DETAILS
        if request_name == "POST /auth/request-code":
            # The response repeats the number that the caller typed.
            response_leaks -= {"seller's sign_in_phone"}
        log_leaks = find_leaks(marketplace, None, read_logs())
        leaks += [(request_name, "response", leak) for leak in response_leaks]
        leaks += [(request_name, "mail", leak) for leak in find_mail_leaks(marketplace)]
        leaks += [(request_name, "log", leak) for leak in log_leaks]

    assert leaks == []


def test_search_for_leaks_finds_the_values_in_their_owners_responses(marketplace):
    marketplace.prepare_state("buyer")
    request_names = ["GET /me", "GET /addresses", "GET /payment-method"]

    text = "".join(send_sample(marketplace, "buyer", name).text for name in request_names)

    value_names = marketplace.callers["buyer"].private_values.keys() - {"token"}
    assert find_leaks(marketplace, "member", text) == {f"buyer's {name}" for name in value_names}


def test_worker_leaks_nothing_into_mail_or_logs(marketplace, runtime, services, read_logs):
    marketplace.prepare_state("anonymous")
    roles = {
        caller.private_values.get("email"): role for role, caller in marketplace.callers.items()
    }

    for _ in range(3):
        services.clock.advance(timedelta(days=4))
        run_all_jobs(runtime)

    sent_mail = services.mail_sender.list_mail()
    assert {roles[mail.recipient] for mail in sent_mail} == {"buyer", "seller"}
    for mail in sent_mail:
        assert find_leaks(marketplace, roles[mail.recipient], mail.subject + mail.body) == set()
    assert find_leaks(marketplace, None, read_logs()) == set()


def test_sign_in_logs_neither_the_code_nor_the_new_token(marketplace, read_logs):
    marketplace.prepare_state("anonymous")

    token = send_sample(marketplace, "anonymous", "POST /auth/verify").json["token"]

    logs = read_logs()
    assert "/auth/verify" in logs
    assert token not in logs
    assert f'"{marketplace.sign_in_code}"' not in logs


@pytest.mark.parametrize(
    ("service_name", "method_name", "role", "request_name"),
    [
        ("payment_gateway", "register_payout_account", "seller", "PUT /shops/mine/payout-account"),
        ("payment_gateway", "get_payment_method", "buyer", "GET /payment-method"),
        ("payment_gateway", "charge", "buyer", "POST /orders/{order_id}/pay"),
        ("payment_gateway", "refund", "staff", "POST /claims/{claim_id}/decide"),
        ("courier", "book", "seller", "POST /orders/{order_id}/accept"),
    ],
)
def test_adapter_error_text_reaches_neither_the_logs_nor_the_response(
    marketplace, services, monkeypatch, read_logs, service_name, method_name, role, request_name
):
    def raise_error(*_, **__):
        raise ValueError(f"Rejected by the provider: account_number={ACCOUNT_NUMBER}")

    marketplace.prepare_state(role)
    monkeypatch.setattr(getattr(services, service_name), method_name, raise_error)

    response = send_sample(marketplace, role, request_name)

    logs = read_logs()
    assert "ValueError" in logs
    assert ACCOUNT_NUMBER not in logs + response.text
