"""The SMTP server refuses connections or stalls, and comes back."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from sorella.accounts.mail_code_sender import OUTAGE_RETRY_SECONDS, MailCodeSender
from sorella.accounts.sign_in import PHONE_RATE_LIMIT
from sorella.mail import jobs as mail_jobs
from sorella.mail.smtp import SmtpMailSender, SmtpSettings
from sorella.orders.models import OrderState
from sorella.scheduler import run_jobs
from tests.support.claims import get_refusal
from tests.support.client import ApiClient
from tests.support.orders import create_order
from tests.support.smtp_server import HOST
from tests.support.tcp_relay import TcpRelay

UNKNOWN_PHONE = "+12025550199"


@pytest.fixture
def smtp_relay(smtp_server):
    relay = TcpRelay((HOST, smtp_server.port))
    yield relay
    relay.stop_relay()


@pytest.fixture(params=["cut_connections", "stall_connections"])
def outage(request, smtp_relay):
    getattr(smtp_relay, request.param)()


@pytest.fixture
def code_sender(smtp_relay):
    settings = SmtpSettings(
        host=HOST,
        port=smtp_relay.port,
        from_address="hi@example.org",
        security="none",
        timeout_seconds=2,
    )
    code_sender = MailCodeSender(SmtpMailSender(settings))
    code_sender.executor = ThreadPoolExecutor(1)
    return code_sender


@pytest.fixture
def smtp_app(create_test_app, code_sender):
    return create_test_app({"mail_sender": code_sender.mail_sender, "code_sender": code_sender})


@pytest.fixture
def request_code(smtp_app, code_sender):
    def request_and_wait_for_delivery(phone):
        response = smtp_app.test_client().post("/auth/request-code", json={"phone": phone})
        # The executor has one thread, so this runs after the delivery.
        code_sender.executor.submit(lambda: None).result()
        return response

    return request_and_wait_for_delivery


def list_recipients(smtp_server):
    return [envelope.rcpt_tos[0] for envelope in smtp_server.handler.envelopes]


def test_sale_succeeds_during_an_outage_and_its_mail_follows(
    context, smtp_app, smtp_server, smtp_relay, outage, buyer, seller
):
    order = create_order(context, buyer, seller, OrderState.PENDING_PAYMENT)
    response = ApiClient(smtp_app, context, buyer).post(f"/orders/{order.id}/pay")
    run_jobs(smtp_app.extensions["sorella"], mail_jobs.JOBS)
    assert (response.status_code, list_recipients(smtp_server)) == (200, [])

    smtp_relay.restore_connections()
    context.services.clock.advance(timedelta(minutes=1))
    run_jobs(smtp_app.extensions["sorella"], mail_jobs.JOBS)

    assert list_recipients(smtp_server) == [seller.email]


def test_code_request_reports_a_detected_outage(outage, request_code, buyer):
    request_code(buyer.auth_subject)

    assert get_refusal(request_code(buyer.auth_subject)) == (503, "codes_unavailable")


def test_outage_does_not_reveal_that_a_number_has_no_account(smtp_relay, request_code):
    smtp_relay.cut_connections()
    request_code(UNKNOWN_PHONE)

    assert get_refusal(request_code(UNKNOWN_PHONE)) == (503, "codes_unavailable")


def test_code_arrives_after_an_outage_however_often_she_retried(
    smtp_server, smtp_relay, code_sender, request_code, buyer
):
    smtp_relay.cut_connections()
    for _ in range(PHONE_RATE_LIMIT.max_count + 1):
        request_code(buyer.auth_subject)
    smtp_relay.restore_connections()
    code_sender.available_at -= OUTAGE_RETRY_SECONDS

    assert request_code(buyer.auth_subject).status_code == 200
    assert list_recipients(smtp_server) == [buyer.email]
