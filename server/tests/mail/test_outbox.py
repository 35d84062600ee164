from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import pytest
from sqlalchemy import select

from dev.fakes.mail import SentMail
from sorella.mail.jobs import JOBS, MAX_ATTEMPT_COUNT
from sorella.mail.models import QueuedMail
from sorella.mail.outbox import queue_mail
from sorella.scheduler import run_jobs


@pytest.fixture
def queued_mail(context, buyer):
    queue_mail(context, buyer.id, "Subject", "Body")
    context.session.commit()
    return context.session.scalars(select(QueuedMail)).one()


def patch_delivery(services, side_effect=ConnectionError):
    return patch.object(services.mail_sender, "send_mail", side_effect=side_effect)


def test_queued_mail_is_sent_once(services, buyer, queued_mail, advance_clock):
    advance_clock(seconds=0)
    advance_clock(hours=1)

    assert services.mail_sender.list_mail() == [SentMail(buyer.email, "Subject", "Body")]


def test_rollback_discards_mail(context, services, buyer, advance_clock):
    queue_mail(context, buyer.id, "Subject", "Body")
    context.session.rollback()

    advance_clock(seconds=0)

    assert services.mail_sender.list_mail() == []


def test_mail_to_a_member_without_an_address_is_dropped(
    context, services, buyer, queued_mail, advance_clock
):
    buyer.email = None

    advance_clock(seconds=0)

    assert services.mail_sender.list_mail() == []
    assert context.session.scalar(select(QueuedMail)) is None


def test_failed_mail_is_sent_once_the_server_recovers(services, queued_mail, advance_clock):
    with patch_delivery(services):
        advance_clock(seconds=0)

    advance_clock(minutes=1)

    assert len(services.mail_sender.list_mail()) == 1


def test_retry_delay_doubles(services, queued_mail, advance_clock):
    attempt_counts = []
    with patch_delivery(services):
        for _ in range(4):
            advance_clock(minutes=1)
            attempt_counts.append(queued_mail.attempt_count)

    assert attempt_counts == [1, 2, 2, 3]


def test_mail_is_dropped_after_the_last_attempt(context, services, queued_mail, advance_clock):
    queued_mail.attempt_count = MAX_ATTEMPT_COUNT - 1

    with patch_delivery(services):
        advance_clock(seconds=0)

    assert context.session.scalar(select(QueuedMail)) is None


def test_failure_does_not_block_later_mail(context, services, seller, queued_mail, advance_clock):
    queue_mail(context, seller.id, "Later", "Body")

    with patch_delivery(services, [ConnectionError, None]):
        advance_clock(seconds=0)

    assert context.session.scalars(select(QueuedMail.subject)).all() == ["Subject"]


def test_concurrent_workers_send_each_mail_once(context, runtime, services, buyer):
    expected_subjects = [f"Subject {index}" for index in range(10)]
    for subject in expected_subjects:
        queue_mail(context, buyer.id, subject, "Body")
    context.session.commit()

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(run_jobs, [runtime] * 3, [JOBS] * 3))

    assert sorted(mail.subject for mail in services.mail_sender.list_mail()) == expected_subjects
