"""The injectable source of the current time."""

from datetime import UTC, datetime
from typing import Protocol


class Clock(Protocol):
    def get_time(self) -> datetime:
        """Return the current time as an aware UTC datetime."""


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)
