import contextvars
import time
from concurrent.futures import ThreadPoolExecutor

import structlog

from sorella.accounts.sign_in import CODE_LIFETIME_MINUTES
from sorella.mail.smtp import SmtpMailSender

SENDER_THREAD_COUNT = 4
OUTAGE_RETRY_SECONDS = 30

logger = structlog.get_logger()


class MailCodeSender:
    """Mails codes from background threads, bypassing the outbox so that no table holds one.

    It reports itself unavailable for OUTAGE_RETRY_SECONDS after failing to reach the server.
    Only a connection check decides that, and it also runs for a number without an account, so
    the state says nothing about who is a member.
    """

    def __init__(self, mail_sender: SmtpMailSender) -> None:
        self.mail_sender = mail_sender
        self.executor = ThreadPoolExecutor(SENDER_THREAD_COUNT, "code-sender")
        self.available_at = time.monotonic()

    def is_available(self) -> bool:
        return time.monotonic() >= self.available_at

    def send_code(self, phone: str, email: str | None, code: str) -> None:
        # The copied context carries the request id into the thread's log events.
        self.executor.submit(contextvars.copy_context().run, self.process_request, email, code)

    def process_request(self, email: str | None, code: str) -> None:
        if self.is_available() and self.check_connection() and email:
            self.deliver_code(email, code)

    def check_connection(self) -> bool:
        try:
            with self.mail_sender.open_session():
                return True
        except Exception as error:
            self.available_at = time.monotonic() + OUTAGE_RETRY_SECONDS
            logger.error("mail_server_unavailable", error_type=type(error).__name__)
            return False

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
