"""Every stored text field, filled with emoji, right-to-left text and markup."""

import email
import email.policy

import pytest

from sorella.core import limits
from sorella.mail.smtp import SmtpMailSender, SmtpSettings
from sorella.scheduler import run_all_jobs
from tests.support.sample_requests import send_sample
from tests.support.storage import dump_tables

ADDRESS = "POST /addresses"
LISTING = "POST /listings"
TAKEDOWN = "POST /staff/listings/{listing_id}/take-down"
TEXT_FIELDS = [
    ("unverified", "POST /verification-requests", "displayName", limits.MAX_DISPLAY_NAME_LENGTH),
    ("buyer", ADDRESS, "label", limits.MAX_ADDRESS_LABEL_LENGTH),
    ("buyer", ADDRESS, "line1", limits.MAX_ADDRESS_LINE_LENGTH),
    ("buyer", ADDRESS, "city", limits.MAX_CITY_LENGTH),
    ("buyer", ADDRESS, "postcode", limits.MAX_POSTCODE_LENGTH),
    ("seller", "PUT /addresses/{address_id}", "city", limits.MAX_CITY_LENGTH),
    ("seller", "PATCH /shops/mine", "name", limits.MAX_SHOP_NAME_LENGTH),
    ("seller", LISTING, "title", limits.MAX_TITLE_LENGTH),
    ("seller", LISTING, "size", limits.MAX_SIZE_LENGTH),
    ("seller", LISTING, "description", limits.MAX_DESCRIPTION_LENGTH),
    ("buyer", "POST /threads/{thread_id}/messages", "body", limits.MAX_MESSAGE_LENGTH),
    ("buyer", "POST /claims", "text", limits.MAX_CLAIM_TEXT_LENGTH),
    ("seller", "POST /claims/{claim_id}/reply", "text", limits.MAX_CLAIM_TEXT_LENGTH),
    ("buyer", "POST /reports", "details", limits.MAX_REASON_LENGTH),
    ("staff", "POST /claims/{claim_id}/decide (reject)", "reason", limits.MAX_REASON_LENGTH),
    ("staff", "POST /staff/reports/{report_id}/decide", "reason", limits.MAX_REASON_LENGTH),
    ("staff", TAKEDOWN, "reason", limits.MAX_REASON_LENGTH),
]
for_each_field = pytest.mark.parametrize(
    ("role", "request_name", "field_name", "max_length"), TEXT_FIELDS
)


def build_text(length):
    return ("🎂فستان%s';--<b>שלום" * length)[:length]


@for_each_field
def test_longest_text_is_stored_unchanged(marketplace, role, request_name, field_name, max_length):
    marketplace.prepare_state(role)
    text = build_text(max_length)

    response = send_sample(marketplace, role, request_name, **{field_name: f" {text}\n"})

    assert response.status_code < 300
    assert repr(text) in "".join(dump_tables(marketplace.context).values())


@for_each_field
def test_longer_text_is_refused_by_field(marketplace, role, request_name, field_name, max_length):
    marketplace.prepare_state(role)

    response = send_sample(
        marketplace, role, request_name, **{field_name: build_text(max_length + 1)}
    )

    assert response.json["fields"] == {field_name: f"Use at most {max_length} characters."}


def test_title_and_reason_stay_text_in_mail(marketplace, runtime, services):
    title = "=?utf-8?q?x?= <a href=x>{0}</a> %s"
    reason = "Fake\n.\nBcc: other@example.com\nContent-Type: text/html\n\n<script>"
    marketplace.prepare_state("staff")
    send_sample(marketplace, "seller", "PATCH /listings/{listing_id}", title=title)
    send_sample(marketplace, "staff", TAKEDOWN, reason=reason)
    run_all_jobs(runtime)
    [mail] = [mail for mail in services.mail_sender.list_mail() if "removed" in mail.subject]
    sender = SmtpMailSender(SmtpSettings(host="unused.invalid", from_address="hi@example.org"))

    content = sender.build_message(mail.recipient, mail.subject, mail.body).as_bytes()

    message = email.message_from_bytes(content, policy=email.policy.default)
    assert (message["Bcc"], message.get_content_type()) == (None, "text/plain")
    assert f"“{title}” from Sorella.\n\nReason: {reason}\n" in message.get_content()
