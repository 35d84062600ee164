"""A GET uses a small pool of its own, without a transaction."""

from contextlib import ExitStack

from sqlalchemy import text

from sorella.core.database import TRANSACTION_POOL_SIZE


def count_rollbacks(engine):
    with engine.connect() as connection:
        return int(connection.execute(text("SHOW SESSION STATUS LIKE 'Com_rollback'")).one().Value)


def test_get_request_sends_no_rollback(runtime, connect, buyer):
    # The pool then holds one connection, which the request and both counts share.
    runtime.read_engine.dispose()
    expected_count = count_rollbacks(runtime.read_engine)

    assert connect(buyer).get("/listings").status_code == 200

    assert count_rollbacks(runtime.read_engine) == expected_count


def test_get_request_is_served_while_every_transaction_connection_is_busy(
    context, runtime, connect, buyer
):
    client = connect(buyer)
    context.session.close()

    with ExitStack() as stack:
        for _ in range(TRANSACTION_POOL_SIZE):
            stack.enter_context(runtime.engine.connect())

        assert client.get("/listings").status_code == 200


def test_payment_method_request_holds_no_connection_during_the_gateway_call(
    runtime, services, monkeypatch, connect, buyer
):
    get_payment_method = services.payment_gateway.get_payment_method
    connection_counts = []

    def record_connection_count(payer_id):
        connection_counts.append(runtime.read_engine.pool.checkedout())
        return get_payment_method(payer_id)

    monkeypatch.setattr(services.payment_gateway, "get_payment_method", record_connection_count)

    connect(buyer).get("/payment-method")

    assert connection_counts == [0]
