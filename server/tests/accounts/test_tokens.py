from tests.support.storage import dump_tables


def test_sign_out_revokes_only_the_callers_token(connect, buyer):
    first_client, second_client = connect(buyer), connect(buyer)

    first_client.post("/auth/sign-out")

    assert first_client.get("/me").status_code == 401
    assert second_client.get("/me").status_code == 200


def test_token_expires_after_ninety_idle_days(connect, buyer, advance_clock):
    client = connect(buyer)

    advance_clock(days=90)

    assert client.get("/me").status_code == 401


def test_use_extends_a_token(connect, buyer, advance_clock):
    client = connect(buyer)
    advance_clock(days=89)
    client.get("/me")

    advance_clock(days=89)

    assert client.get("/me").status_code == 200


def test_no_table_holds_the_token(context, connect, buyer):
    token = connect(buyer).headers["Authorization"].removeprefix("Bearer ")

    assert token not in str(dump_tables(context))
