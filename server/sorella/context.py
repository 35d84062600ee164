"""What every use case receives: a database session, the settings and the outside services.

The modules that declare the service protocols import nothing else from `sorella`, so any
layer may import this one.
"""

from dataclasses import dataclass, field
from datetime import date, datetime

from sqlalchemy import Engine
from sqlalchemy.orm import Session

from sorella.accounts.code_sender import CodeSender
from sorella.core.bulkhead import Bulkhead
from sorella.core.clock import Clock
from sorella.core.settings import Settings
from sorella.mail.sender import MailSender
from sorella.payments.gateway import PaymentGateway
from sorella.shipping.courier import Courier


@dataclass(frozen=True)
class Services:
    clock: Clock
    payment_gateway: PaymentGateway
    courier: Courier
    mail_sender: MailSender
    code_sender: CodeSender
    gateway_bulkhead: Bulkhead = field(default_factory=Bulkhead, kw_only=True)
    courier_bulkhead: Bulkhead = field(default_factory=Bulkhead, kw_only=True)


@dataclass(frozen=True)
class Context:
    """The scope of one request, job or command."""

    session: Session
    settings: Settings
    services: Services

    def get_time(self) -> datetime:
        return self.services.clock.get_time()

    def get_date(self) -> date:
        """Return today's date in the deployment's time zone."""
        return self.get_time().astimezone(self.settings.time_zone).date()


@dataclass(frozen=True)
class Runtime:
    """The scope of one process."""

    engine: Engine
    # Commits each statement by itself, which saves the round trip that ends a transaction.
    read_engine: Engine
    settings: Settings
    services: Services

    def create_context(self, *, is_read: bool = False) -> Context:
        """Return a context with a new session, which the caller must close.

        With `is_read` the session has no transaction, so it can neither lock nor roll back.
        """
        session = Session(self.read_engine if is_read else self.engine, expire_on_commit=False)
        return Context(session, self.settings, self.services)
