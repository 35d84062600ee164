"""Replays a month of the demo marketplace through the API, with the fake clock set back."""

from datetime import timedelta
from pathlib import Path

from flask import Flask

from dev.demo.content import load_content
from dev.demo.listings import list_listing_events
from dev.demo.marketplace import Event, Marketplace
from dev.demo.members import JOINED_HOURS_AGO, list_member_events
from dev.demo.orders import list_order_events, list_outage_events
from dev.demo.photos import render_photos
from dev.demo.threads import list_thread_events
from sorella.scheduler import run_all_jobs

PHOTO_WIDTH = 1200
JOB_INTERVAL_HOURS = 6


def seed_marketplace(
    app: Flask, photo_width: int = PHOTO_WIDTH, photo_directory: Path | None = None
) -> None:
    """Fill the empty database of `app`, which must run on the fake services.

    The clock ends at the offset with which it started.
    """
    content = load_content()
    marketplace = Marketplace(app, content, render_photos(content, photo_width, photo_directory))
    job_events = [
        Event(hours_ago, lambda: run_all_jobs(marketplace.runtime))
        for hours_ago in range(0, JOINED_HOURS_AGO, JOB_INTERVAL_HOURS)
    ]
    events = [
        *list_member_events(marketplace),
        *list_listing_events(marketplace),
        *list_outage_events(marketplace),
        *list_order_events(marketplace),
        *list_thread_events(marketplace),
        *job_events,
    ]
    offset = timedelta()
    # The sort is stable, so simultaneous events run in the order in which they are listed.
    for event in sorted(events, key=lambda event: -event.hours_ago):
        event_offset = -timedelta(minutes=round(event.hours_ago * 60))
        marketplace.fakes.clock.advance(event_offset - offset)
        offset = event_offset
        event.action()
