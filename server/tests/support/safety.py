"""Factories of threads, messages and reports."""

from sqlalchemy import select

from sorella.audit.models import AuditEntry
from sorella.messaging.messages import send_message
from sorella.messaging.threads import open_listing_thread
from sorella.moderation import reports
from sorella.moderation.schemas import ReportCreateRequest
from tests.support.factories import commit_row, create_listing


def create_thread(context, buyer, seller, **listing_overrides):
    listing = create_listing(context, seller, **listing_overrides)
    return commit_row(context, open_listing_thread(context, buyer, listing.id))


def create_messages(context, thread, sender, *bodies):
    for body in bodies:
        commit_row(context, send_message(context, sender, thread.id, body, None))


def create_report(context, reporter, **fields):
    request = ReportCreateRequest(**{"reason": "scam", **fields})
    return commit_row(context, reports.create_report(context, reporter, request))


def post_message(client, thread, body="Is this still available?", idempotency_key=None):
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    return client.post(f"/threads/{thread.id}/messages", {"body": body}, headers=headers)


def list_bodies(response):
    return [message["body"] for message in response.json["items"]]


def list_audit_actions(context, actor, subject):
    statement = select(AuditEntry.action).filter_by(actor_id=actor.id, subject_id=subject.id)
    return context.session.scalars(statement).all()
