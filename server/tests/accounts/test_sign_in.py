from datetime import timedelta

import pytest
from sqlalchemy import select

from sorella.accounts.models import SignInCode, User
from sorella.accounts.sign_in import CLIENT_RATE_LIMIT
from tests.support.factories import create_user
from tests.support.identity import post_concurrently
from tests.support.storage import dump_tables

PHONE = "+12025550143"


@pytest.fixture
def client(connect):
    return connect()


@pytest.fixture
def request_code(client, services):
    def request_and_read_code(**body):
        response = client.post("/auth/request-code", {"phone": PHONE, **body})
        assert response.status_code == 200, response.json
        return services.code_sender.get_last_code(PHONE)

    return request_and_read_code


def verify_code(client, code):
    return client.post("/auth/verify", {"phone": PHONE, "code": code})


def derive_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_verified_code_creates_an_unverified_member(client, request_code):
    session = verify_code(client, request_code(email=" Lena@Example.COM ")).json

    user = client.get("/me", headers={"Authorization": f"Bearer {session['token']}"}).json

    assert (user["authSubject"], user["email"]) == (PHONE, "lena@example.com")
    assert (user["role"], user["verification"]) == ("member", "none")


def test_mistyped_email_does_not_claim_the_number(client, request_code):
    request_code(email="lena@exmaple.com")

    response = verify_code(client, request_code(email="lena@example.com"))

    assert response.json["user"]["email"] == "lena@example.com"


def test_existing_account_signs_in(context, client, request_code):
    user = create_user(context, auth_subject=PHONE)

    assert verify_code(client, request_code()).json["user"]["id"] == user.id


@pytest.mark.parametrize("stored_email", ["lena@example.com", None])
def test_existing_account_ignores_the_requested_email(
    context, services, request_code, stored_email
):
    create_user(context, auth_subject=PHONE, email=stored_email)

    request_code(email="other@example.com")

    assert services.code_sender.list_codes()[-1].email == stored_email


def test_code_sent_before_the_account_existed_cannot_open_it(context, client, request_code):
    code = request_code(email="other@example.com")
    create_user(context, auth_subject=PHONE, email="lena@example.com")

    assert verify_code(client, code).status_code == 422


def test_response_is_identical_for_known_and_unknown_numbers(context, client):
    unknown_response = client.post("/auth/request-code", {"phone": PHONE})
    create_user(context, auth_subject=PHONE)

    known_response = client.post("/auth/request-code", {"phone": PHONE})

    assert known_response.status_code == unknown_response.status_code
    assert known_response.data == unknown_response.data


@pytest.mark.parametrize(
    ("typed_phone", "expected_phone"),
    [
        ("(202) 555-0143", PHONE),
        ("1 202.555.0143 ", PHONE),
        ("\u202a+1 (202) 555\u20110143\u202c", PHONE),
        ("٢٠٢٥٥٥٠١٤٣", PHONE),
        ("+44 (0)20 7946 0958", "+442079460958"),
    ],
)
def test_phone_is_normalized_to_e164(client, typed_phone, expected_phone):
    assert client.post("/auth/request-code", {"phone": typed_phone}).json["phone"] == expected_phone


@pytest.mark.parametrize(
    ("field_name", "value"), [("phone", "555"), ("phone", "none"), ("email", "lena@example")]
)
def test_invalid_input_names_its_field(client, field_name, value):
    response = client.post("/auth/request-code", {"phone": PHONE, field_name: value})

    assert response.json["fields"][field_name].startswith("Check this")


def test_pasted_code_may_contain_spaces(client, request_code):
    code = request_code()

    assert verify_code(client, f" {code[:3]} {code[3:]}\n").status_code == 200


def test_no_table_holds_the_code_or_the_phone(context, request_code):
    code = request_code()

    stored_text = str(dump_tables(context))

    assert f"'{code}'" not in stored_text
    assert PHONE not in stored_text


def test_code_works_once(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert verify_code(client, code).status_code == 422


def test_new_code_replaces_the_earlier_one(client, request_code, monkeypatch):
    random_values = iter([111, 222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_values))
    request_code()
    request_code()

    assert verify_code(client, "000111").status_code == 422
    assert verify_code(client, "000222").status_code == 200


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (10, 422)])
def test_code_expires_after_ten_minutes(
    client, services, request_code, elapsed_minutes, expected_status
):
    code = request_code()
    services.clock.advance(timedelta(minutes=elapsed_minutes))

    assert verify_code(client, code).status_code == expected_status


def test_worker_deletes_expired_codes(context, request_code, advance_clock):
    request_code(email="lena@example.com")

    advance_clock(minutes=10)

    assert context.session.scalar(select(SignInCode)) is None


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 429)])
def test_code_allows_five_attempts(client, request_code, wrong_count, expected_status):
    code = request_code()
    for _ in range(wrong_count):
        verify_code(client, derive_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_resending_after_five_wrong_tries_ends_at_the_hourly_limit(client, request_code):
    for _ in range(5):
        code = request_code()
        for _ in range(5):
            verify_code(client, derive_wrong_code(code))

    assert client.post("/auth/request-code", {"phone": PHONE}).status_code == 429
    assert verify_code(client, code).status_code == 429


def test_concurrent_guesses_share_five_attempts(client, request_code):
    guess = {"phone": PHONE, "code": derive_wrong_code(request_code())}

    assert post_concurrently(client, "/auth/verify", [guess] * 12) == [422] * 5 + [429] * 7


def test_concurrent_correct_codes_create_one_session(context, client, request_code):
    body = {"phone": PHONE, "code": request_code()}

    assert post_concurrently(client, "/auth/verify", [body] * 4) == [200, 422, 422, 422]
    assert len(context.session.scalars(select(User)).all()) == 1


def test_concurrent_requests_share_five_codes_an_hour(client):
    statuses = post_concurrently(client, "/auth/request-code", [{"phone": PHONE}] * 8)

    assert statuses == [200] * 5 + [429] * 3


def test_phone_limit_resets_after_an_hour(client, request_code, advance_clock):
    for _ in range(5):
        request_code()

    advance_clock(hours=1)

    assert client.post("/auth/request-code", {"phone": PHONE}).status_code == 200


def test_client_limit_ignores_a_forwarded_for_header_without_a_trusted_proxy(client):
    statuses = [
        client.post(
            "/auth/request-code",
            {"phone": f"+120255501{index:02}"},
            headers={"X-Forwarded-For": f"192.0.2.{index}"},
        ).status_code
        for index in range(CLIENT_RATE_LIMIT.max_count + 1)
    ]

    assert statuses == [200] * CLIENT_RATE_LIMIT.max_count + [429]


def test_phone_regions_have_names_and_calling_codes(client):
    regions = client.get("/phone-regions").json["items"]

    assert {"region": "GB", "name": "United Kingdom", "callingCode": "44"} in regions
