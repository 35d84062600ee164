"""Delivers queued mail."""

from datetime import timedelta

import structlog
from sqlalchemy import select

from sorella.accounts.models import User
from sorella.context import Context
from sorella.core.database import lock_row
from sorella.core.jobs import Job, process_due_rows
from sorella.mail.models import QueuedMail

MAX_RETRY_DELAY_MINUTES = 60
MAX_ATTEMPT_COUNT = 170  # About one week.

logger = structlog.get_logger()


def send_queued_message(context: Context, mail_id: str) -> None:
    mail = lock_row(context.session, QueuedMail, mail_id, skip_locked=True)
    if mail is None or mail.next_attempt_at > context.get_time():
        return
    recipient = context.session.get_one(User, mail.user_id).email
    try:
        if recipient:
            context.services.mail_sender.send_mail(recipient, mail.subject, mail.body)
    except Exception as error:
        # The error text can contain the recipient, so only its type is logged.
        logger.warning("mail_delivery_failed", mail_id=mail.id, error_type=type(error).__name__)
        mail.attempt_count += 1
        if mail.attempt_count < MAX_ATTEMPT_COUNT:
            delay_minutes = min(2 ** (mail.attempt_count - 1), MAX_RETRY_DELAY_MINUTES)
            mail.next_attempt_at = context.get_time() + timedelta(minutes=delay_minutes)
            return
    context.session.delete(mail)


def send_queued_mail(context: Context) -> None:
    due_ids = (
        select(QueuedMail.id)
        .where(QueuedMail.next_attempt_at <= context.get_time())
        .order_by(QueuedMail.next_attempt_at)
    )
    process_due_rows(context, due_ids, send_queued_message)


JOBS: list[Job] = [send_queued_mail]
