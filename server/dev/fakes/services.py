from dataclasses import dataclass
from pathlib import Path

from dev.fakes.clock import FakeClock
from dev.fakes.courier import FakeCourier
from dev.fakes.gateway import FakePaymentGateway
from dev.fakes.mail import FakeCodeSender, FakeMailSender
from dev.fakes.state import FakeState
from sorella.context import Services


@dataclass(frozen=True)
class FakeServices(Services):
    clock: FakeClock
    payment_gateway: FakePaymentGateway
    courier: FakeCourier
    mail_sender: FakeMailSender
    code_sender: FakeCodeSender
    state: FakeState


def create_fake_services(state_directory: Path, public_url: str) -> FakeServices:
    state = FakeState(state_directory / "fakes")
    clock = FakeClock(state)
    return FakeServices(
        clock=clock,
        payment_gateway=FakePaymentGateway(state, public_url),
        courier=FakeCourier(state, clock),
        mail_sender=FakeMailSender(state),
        code_sender=FakeCodeSender(state),
        state=state,
    )
