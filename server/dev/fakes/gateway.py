import enum
import secrets
import time
from dataclasses import dataclass
from typing import Literal

from dev.fakes.state import FakeState
from sorella.payments.gateway import (
    BankAccount,
    PaymentMethod,
    PayoutAccount,
    Refusal,
    Transfer,
    UnconfirmedTransfer,
)

GatewayOperation = Literal["charge", "refund", "payout"]

HANG_SECONDS = 30
REFUSAL_REASONS: dict[GatewayOperation, str] = {
    "charge": "Insufficient funds.",
    "refund": "The card issuer declined the refund.",
    "payout": "The bank account is closed.",
}


class GatewayOutcome(enum.StrEnum):
    SUCCEED = "succeed"
    DECLINE = "decline"
    HANG = "hang"
    SUCCEED_THEN_HANG = "succeed_then_hang"


@dataclass(frozen=True)
class GatewayCall:
    operation_type: GatewayOperation
    idempotency_key: str
    amount_minor: int
    is_applied: bool


class FakePaymentGateway:
    def __init__(self, state: FakeState, public_url: str) -> None:
        self.state = state
        self.public_url = public_url

    def get_outcome(self, operation: GatewayOperation) -> GatewayOutcome:
        return GatewayOutcome(self.state.get(f"outcome:{operation}", GatewayOutcome.SUCCEED))

    def set_outcome(self, operation: GatewayOperation, outcome: GatewayOutcome) -> None:
        self.state[f"outcome:{operation}"] = outcome.value

    def get_card(self, payer_id: str) -> str:
        return str(self.state.get(f"card:{payer_id}", "4242"))

    def set_card(self, payer_id: str, last_four_digits: str) -> None:
        self.state[f"card:{payer_id}"] = last_four_digits

    def list_calls(self) -> list[GatewayCall]:
        return self.state.list_records("calls")

    def charge(
        self,
        order_id: str,
        idempotency_key: str,
        *,
        payer_id: str,
        amount_minor: int,
        currency: str,
    ) -> Transfer | Refusal:
        method_label = self.get_payment_method(payer_id).label
        return self.move_money("charge", idempotency_key, amount_minor, method_label)

    def refund(
        self, payment_ref: str, total_minor: int, *, idempotency_key: str
    ) -> Transfer | Refusal:
        return self.move_money("refund", idempotency_key, total_minor)

    def send_payout(
        self, account_ref: str, amount_minor: int, *, idempotency_key: str
    ) -> Transfer | Refusal:
        return self.move_money("payout", idempotency_key, amount_minor)

    def get_transfer(self, idempotency_key: str) -> Transfer | UnconfirmedTransfer:
        transfer: Transfer | None = self.state.get(f"transfer:{idempotency_key}")
        return transfer or UnconfirmedTransfer.NOT_FOUND

    def get_payment_method(self, payer_id: str) -> PaymentMethod:
        return PaymentMethod(
            f"Card ending {self.get_card(payer_id)}",
            f"{self.public_url}/dev/gateway/cards/{payer_id}",
        )

    def register_payout_account(self, bank_account: BankAccount) -> PayoutAccount | Refusal:
        if bank_account.account_number.endswith("0000"):
            return Refusal("The bank didn’t recognise this account number.")
        return PayoutAccount(f"account_{secrets.token_hex(8)}", bank_account.account_number[-4:])

    def move_money(
        self,
        operation: GatewayOperation,
        idempotency_key: str,
        amount_minor: int,
        method_label: str | None = None,
    ) -> Transfer | Refusal:
        outcome = self.get_outcome(operation)
        is_accepted = outcome in (GatewayOutcome.SUCCEED, GatewayOutcome.SUCCEED_THEN_HANG)
        new_transfer = Transfer(f"{operation}_{secrets.token_hex(8)}", method_label)
        with self.state.transact():
            is_applied = is_accepted and self.state.add(f"transfer:{idempotency_key}", new_transfer)
            self.state.append_record(
                "calls", GatewayCall(operation, idempotency_key, amount_minor, is_applied)
            )
        if outcome in (GatewayOutcome.HANG, GatewayOutcome.SUCCEED_THEN_HANG):
            time.sleep(HANG_SECONDS)
            raise TimeoutError(f"Gateway did not respond: idempotency_key={idempotency_key}")
        transfer = self.get_transfer(idempotency_key)
        return transfer if isinstance(transfer, Transfer) else Refusal(REFUSAL_REASONS[operation])
