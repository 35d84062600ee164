from concurrent.futures import ThreadPoolExecutor

import structlog

from sorella.accounts.sign_in import CODE_LIFETIME_MINUTES
from sorella.mail.sender import MailSender

SENDER_THREAD_COUNT = 4

logger = structlog.get_logger()


class MailCodeSender:
    """Mails codes from background threads, bypassing the outbox so that no table holds one."""

    def __init__(self, mail_sender: MailSender) -> None:
        self.mail_sender = mail_sender
        self.executor = ThreadPoolExecutor(SENDER_THREAD_COUNT, "code-sender")

    def send_code(self, phone: str, email: str | None, code: str) -> None:
        if email:
            self.executor.submit(self.deliver_code, email, code)

    def deliver_code(self, email: str, code: str) -> None:
        body = (
            f"Your Sorella code is {code}\n\n"
            f"It works once, for {CODE_LIFETIME_MINUTES} minutes. Never share it: nobody from "
            "Sorella will ask for it.\n\nIf you didn’t ask for a code, you can ignore this email."
        )
        try:
            self.mail_sender.send_mail(email, "Your Sorella sign-in code", body)
        except Exception as error:
            # The error text can contain the recipient, so only its type is logged.
            logger.error("code_delivery_failed", error_type=type(error).__name__)
