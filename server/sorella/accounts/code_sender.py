from typing import Protocol


class CodeSender(Protocol):
    def is_available(self) -> bool:
        """Return False while delivery is known to be failing for everyone. Does not block."""

    def send_code(self, phone: str, email: str | None, code: str) -> None:
        """Start delivery of a sign-in `code` and return without waiting for it."""
