from typing import Protocol


class CodeSender(Protocol):
    def send_code(self, phone: str, email: str | None, code: str) -> None:
        """Start delivery of a sign-in `code` and return without waiting for it."""
