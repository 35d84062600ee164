from dataclasses import dataclass

from dev.fakes.state import FakeState


@dataclass(frozen=True)
class SentMail:
    recipient: str
    subject: str
    body: str


@dataclass(frozen=True)
class SentCode:
    phone: str
    email: str | None
    code: str


class FakeMailSender:
    def __init__(self, state: FakeState) -> None:
        self.state = state

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        self.state.append_record("mail", SentMail(recipient, subject, body))

    def list_mail(self) -> list[SentMail]:
        return self.state.list_records("mail")


class FakeCodeSender:
    def __init__(self, state: FakeState) -> None:
        self.state = state

    def is_available(self) -> bool:
        return True

    def send_code(self, phone: str, email: str | None, code: str) -> None:
        self.state.append_record("codes", SentCode(phone, email, code))

    def list_codes(self) -> list[SentCode]:
        return self.state.list_records("codes")

    def get_last_code(self, phone: str) -> str | None:
        return next(
            (sent.code for sent in reversed(self.list_codes()) if sent.phone == phone), None
        )
