import email
import email.policy
import smtplib
import ssl
import threading
from contextlib import nullcontext
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address
from types import SimpleNamespace

import pytest
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from structlog.testing import capture_logs

from sorella.accounts.mail_code_sender import MailCodeSender
from sorella.mail.smtp import SmtpMailSender, SmtpSettings
from tests.support.smtp_server import HOST, run_smtp_server

PHONE = "+12025550143"
RECIPIENT = "lena@example.com"


@pytest.fixture
def certificate_path(tmp_path):
    """A PEM file with a self-signed certificate for HOST and its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), serial_number=1)
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))]), False)
        .sign(key, SHA256())
    )
    path = tmp_path / "server.pem"
    key_bytes = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    path.write_bytes(certificate.public_bytes(Encoding.PEM) + key_bytes)
    return path


@pytest.fixture
def tls_context(certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    return context


def authenticate_sender(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"sender", b"password"), handled=False)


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


def test_default_settings_log_in_over_starttls(monkeypatch, certificate_path, tls_context):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    options = {"auth_required": True, "authenticator": authenticate_sender}

    with run_smtp_server(tls_context=tls_context, require_starttls=True, **options) as server:
        sender = create_sender(server, username="sender", password="password")
        sender.send_mail(RECIPIENT, "Subject", "Body")

    assert read_only_message(server).get_content() == "Body"


def test_mail_arrives_over_implicit_tls(monkeypatch, certificate_path, tls_context):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    with run_smtp_server(ssl_context=tls_context) as server:
        create_sender(server, security="tls").send_mail(RECIPIENT, "Subject", "Body")

    assert read_only_message(server).get_content() == "Body"


def test_untrusted_certificate_is_refused(tls_context):
    with (
        run_smtp_server(tls_context=tls_context) as server,
        pytest.raises(ssl.SSLCertVerificationError),
    ):
        create_sender(server).send_mail(RECIPIENT, "Subject", "Body")


def test_code_arrives_by_smtp(smtp_server):
    code_sender = MailCodeSender(create_sender(smtp_server, security="none"))

    code_sender.send_code(PHONE, RECIPIENT, "042917")
    code_sender.executor.shutdown()

    assert "042917" in read_only_message(smtp_server).get_content()


def test_code_is_sent_from_a_background_thread():
    sending_threads = []
    code_sender = MailCodeSender(
        SimpleNamespace(
            open_session=nullcontext,
            send_mail=lambda *_: sending_threads.append(threading.current_thread()),
        )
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
