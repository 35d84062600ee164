"""The interface that a payment provider's adapter implements."""

import enum
from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Transfer:
    """Money that the provider confirms has moved. `method_label` is set for a charge."""

    reference: str
    method_label: str | None = None


@dataclass(frozen=True)
class Refusal:
    """The provider's definite answer that the request was not applied."""

    reason: str


class UnconfirmedTransfer(enum.Enum):
    PROCESSING = "processing"
    # Includes a transfer that has failed permanently.
    NOT_FOUND = "not_found"


@dataclass(frozen=True)
class PaymentMethod:
    """`label` reads like "Card ending 4242", and is None if the payer has no method yet."""

    label: str | None
    management_url: str


@dataclass(frozen=True, repr=False)
class BankAccount:
    holder_name: str
    account_number: str
    bank_code: str | None


@dataclass(frozen=True)
class PayoutAccount:
    reference: str
    last_four_digits: str


class PaymentGateway(Protocol):
    """An adapter promises that:

    - an idempotency key moves money at most once, and repeating it returns the same transfer;
    - a refusal does not consume the key;
    - a request that is still not found an hour after it was sent is never applied.

    It raises when it cannot tell whether money moved.
    """

    def charge(
        self,
        order_id: str,
        idempotency_key: str,
        *,
        payer_id: str,
        amount_minor: int,
        currency: str,
    ) -> Transfer | Refusal: ...

    def refund(
        self, payment_ref: str, total_minor: int, *, idempotency_key: str
    ) -> Transfer | Refusal: ...

    def send_payout(
        self, account_ref: str, amount_minor: int, *, idempotency_key: str
    ) -> Transfer | Refusal: ...

    def get_transfer(self, idempotency_key: str) -> Transfer | UnconfirmedTransfer: ...

    def get_payment_method(self, payer_id: str) -> PaymentMethod: ...

    def register_payout_account(self, bank_account: BankAccount) -> PayoutAccount | Refusal: ...
