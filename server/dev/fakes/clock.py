from datetime import UTC, datetime, timedelta

from dev.fakes.state import FakeState


class FakeClock:
    """The system time plus an offset."""

    def __init__(self, state: FakeState) -> None:
        self.state = state

    def get_time(self) -> datetime:
        return datetime.now(UTC) + timedelta(seconds=self.state.get("clock:offset_seconds", 0))

    def advance(self, duration: timedelta) -> None:
        self.state.incr("clock:offset_seconds", duration.total_seconds())
