from typing import Protocol


class MailSender(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Deliver one plain-text message, or raise if it was not accepted."""
