"""The records of the fake providers, shared between processes and kept across restarts."""

from pathlib import Path
from typing import Any

from diskcache import Cache


class FakeState(Cache):  # type: ignore[misc]
    def __init__(self, directory: Path) -> None:
        super().__init__(directory, eviction_policy="none", sqlite_synchronous=0)

    def append_record(self, log_name: str, record: object) -> None:
        self.push(record, prefix=log_name)

    def list_records(self, log_name: str) -> list[Any]:
        """Return the records of `log_name`, oldest first."""
        return [self[key] for key in self.iterkeys() if key.startswith(f"{log_name}-")]
