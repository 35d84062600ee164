import email
import email.policy
import smtplib
import socket
import threading
from types import SimpleNamespace

import pytest
from aiosmtpd.controller import Controller
from structlog.testing import capture_logs

from sorella.accounts.mail_code_sender import MailCodeSender
from sorella.mail.smtp import SmtpMailSender, SmtpSettings

HOST = "127.0.0.1"
PHONE = "+12025550143"
RECIPIENT = "lena@example.com"


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_server():
    with socket.create_server((HOST, 0)) as probe:
        port = probe.getsockname()[1]
    controller = Controller(RecordingHandler(), hostname=HOST, port=port, ready_timeout=30)
    controller.start()
    yield controller
    controller.stop()


def create_sender(smtp_server, **overrides):
    return SmtpMailSender(
        SmtpSettings(host=HOST, port=smtp_server.port, from_address="hi@example.org", **overrides)
    )


def read_only_message(smtp_server):
    [envelope] = smtp_server.handler.envelopes
    assert envelope.rcpt_tos == [RECIPIENT]
    return email.message_from_bytes(envelope.content, policy=email.policy.default)


def test_mail_arrives_with_its_text_intact(smtp_server):
    subject, body = "Sold: " + "Crème brûlée 🍮 " * 6 + "فستان", "It’s sold.\n.\n<b>Thanks</b>"

    create_sender(smtp_server, security="none").send_mail(RECIPIENT, subject, body)

    message = read_only_message(smtp_server)
    assert (message["Subject"], message.get_content()) == (subject, body)
    assert message["From"] == "Sorella <hi@example.org>"


@pytest.mark.parametrize(
    ("subject", "expected_subject"),
    [
        ("Dress\r\nBcc: other@example.com", "Dress Bcc: other@example.com"),
        ("=?utf-8?q?Dress=0ABcc:_x?=", "=?utf-8?q?Dress=0ABcc:_x?="),
    ],
)
def test_subject_stays_text(smtp_server, subject, expected_subject):
    create_sender(smtp_server, security="none").send_mail(RECIPIENT, subject, "Body")

    message = read_only_message(smtp_server)
    assert (message["Subject"], message["Bcc"]) == (expected_subject, None)


def test_default_settings_refuse_a_server_without_tls(smtp_server):
    with pytest.raises(smtplib.SMTPNotSupportedError):
        create_sender(smtp_server).send_mail(RECIPIENT, "Subject", "Body")


def test_code_arrives_by_smtp(smtp_server):
    code_sender = MailCodeSender(create_sender(smtp_server, security="none"))

    code_sender.send_code(PHONE, RECIPIENT, "042917")
    code_sender.executor.shutdown()

    assert "042917" in read_only_message(smtp_server).get_content()


def test_code_is_sent_from_a_background_thread():
    sending_threads = []
    code_sender = MailCodeSender(
        SimpleNamespace(send_mail=lambda *_: sending_threads.append(threading.current_thread()))
    )

    code_sender.send_code(PHONE, RECIPIENT, "042917")
    code_sender.executor.shutdown()

    [sending_thread] = sending_threads
    assert sending_thread is not threading.current_thread()


def test_failed_code_delivery_logs_only_the_error_type(smtp_server):
    with capture_logs() as logs:
        MailCodeSender(create_sender(smtp_server)).deliver_code(RECIPIENT, "042917")

    assert logs == [
        {
            "event": "code_delivery_failed",
            "error_type": "SMTPNotSupportedError",
            "log_level": "error",
        }
    ]
