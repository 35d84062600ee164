"""The requests that move money. Each is the only call site of its gateway method."""

from dataclasses import dataclass

from sorella.payments.gateway import PaymentGateway, Refusal, Transfer


@dataclass(frozen=True)
class ChargeRequest:
    order_id: str
    payer_id: str
    amount_minor: int
    currency: str

    def send(self, gateway: PaymentGateway, idempotency_key: str) -> Transfer | Refusal:
        return gateway.charge(
            self.order_id,
            idempotency_key,
            payer_id=self.payer_id,
            amount_minor=self.amount_minor,
            currency=self.currency,
        )


@dataclass(frozen=True)
class RefundRequest:
    payment_ref: str
    amount_minor: int

    def send(self, gateway: PaymentGateway, idempotency_key: str) -> Transfer | Refusal:
        return gateway.refund(self.payment_ref, self.amount_minor, idempotency_key=idempotency_key)


@dataclass(frozen=True)
class PayoutRequest:
    account_ref: str
    amount_minor: int

    def send(self, gateway: PaymentGateway, idempotency_key: str) -> Transfer | Refusal:
        return gateway.send_payout(
            self.account_ref, self.amount_minor, idempotency_key=idempotency_key
        )


GatewayRequest = ChargeRequest | RefundRequest | PayoutRequest
