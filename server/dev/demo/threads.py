"""Message threads, reports and blocks."""

from collections.abc import Iterator
from functools import partial

from dev.demo.content import DemoReport
from dev.demo.marketplace import Event, Marketplace


def list_thread_events(marketplace: Marketplace) -> Iterator[Event]:
    for key, thread in marketplace.content.threads.items():
        message_times = [hours_ago for hours_ago, _, _ in thread.messages]
        yield Event(max(message_times), partial(open_thread, marketplace, key))
        for hours_ago, sender, text in thread.messages:
            yield Event(hours_ago, partial(send_message, marketplace, key, sender, text))
        for reader in thread.read_by:
            yield Event(min(message_times), partial(mark_thread_read, marketplace, key, reader))
    for report in marketplace.content.reports.values():
        yield Event(report.hours_ago, partial(file_report, marketplace, report))


def open_thread(marketplace: Marketplace, key: str) -> None:
    thread = marketplace.content.threads[key]
    body = {"listingId": marketplace.listing_ids[thread.listing]}
    marketplace.thread_ids[key] = marketplace.call_api(thread.buyer, "POST", "/threads", body)["id"]


def send_message(marketplace: Marketplace, key: str, sender: str, text: str) -> None:
    path = f"/threads/{marketplace.thread_ids[key]}/messages"
    marketplace.call_api(sender, "POST", path, {"body": text})
    mark_thread_read(marketplace, key, sender)


def mark_thread_read(marketplace: Marketplace, key: str, reader: str) -> None:
    path = f"/threads/{marketplace.thread_ids[key]}"
    message_count = marketplace.call_api(reader, "GET", path)["messageCount"]
    marketplace.call_api(reader, "POST", f"{path}/read", {"sequence": message_count})


def file_report(marketplace: Marketplace, report: DemoReport) -> None:
    subject = {
        "threadId": report.thread and marketplace.thread_ids[report.thread],
        "listingId": report.listing and marketplace.listing_ids[report.listing],
    }
    body = {**subject, "reason": report.reason, "details": report.details}
    marketplace.call_api(report.reporter, "POST", "/reports", body)
    if report.is_followed_by_block:
        marketplace.call_api(report.reporter, "POST", "/blocks", subject)
