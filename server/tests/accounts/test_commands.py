import pytest
from sqlalchemy import select

from sorella.audit.models import AuditEntry
from tests.support.factories import create_listing


@pytest.fixture
def run_command(app, context):
    def invoke_command(*arguments):
        context.session.commit()
        result = app.test_cli_runner().invoke(args=["accounts", *arguments])
        context.session.expire_all()
        return result

    return invoke_command


def test_grant_staff_opens_staff_routes(connect, buyer, run_command):
    run_command("grant-staff", buyer.auth_subject)

    assert connect(buyer).get("/staff/verification-requests").status_code == 200


def test_revoke_staff_closes_staff_routes_to_an_open_session(connect, staff, run_command):
    client = connect(staff)

    run_command("revoke-staff", staff.auth_subject)

    assert client.get("/staff/verification-requests").status_code == 404


def test_change_email_redirects_codes(connect, services, buyer, run_command):
    run_command("change-email", buyer.auth_subject, "New@Example.com")

    connect().post("/auth/request-code", {"phone": buyer.auth_subject})

    assert services.code_sender.list_codes()[-1].email == "new@example.com"


def test_change_email_invalidates_a_code_sent_to_the_old_address(
    connect, services, buyer, run_command
):
    phone = buyer.auth_subject
    connect().post("/auth/request-code", {"phone": phone})

    run_command("change-email", phone, "new@example.com")

    code = services.code_sender.get_last_code(phone)
    assert connect().post("/auth/verify", {"phone": phone, "code": code}).status_code == 422


def test_released_phone_creates_a_new_account(connect, services, buyer, run_command):
    phone = buyer.auth_subject

    run_command("release-phone", phone)

    connect().post("/auth/request-code", {"phone": phone, "email": "owner@example.com"})
    code = services.code_sender.get_last_code(phone)
    session = connect().post("/auth/verify", {"phone": phone, "code": code}).json
    assert session["user"]["id"] != buyer.id


def test_release_phone_takes_the_listings_off_sale(context, connect, buyer, seller, run_command):
    listing = create_listing(context, seller)

    run_command("release-phone", seller.auth_subject)

    assert listing.state == "paused"
    assert connect(buyer).get("/listings").json["items"] == []


@pytest.mark.parametrize(
    ("command", "arguments"), [("change-email", ["new@example.com"]), ("release-phone", [])]
)
def test_command_revokes_tokens(connect, buyer, run_command, command, arguments):
    client = connect(buyer)

    run_command(command, buyer.auth_subject, *arguments)

    assert client.get("/me").status_code == 401


@pytest.mark.parametrize(
    ("command", "arguments", "expected_action"),
    [
        ("grant-staff", [], "account.grant_staff"),
        ("revoke-staff", [], "account.revoke_staff"),
        ("change-email", ["new@example.com"], "account.change_email"),
        ("release-phone", [], "account.release_phone"),
    ],
)
def test_command_writes_an_audit_entry(
    context, buyer, run_command, command, arguments, expected_action
):
    run_command(command, buyer.auth_subject, *arguments)

    entry = context.session.scalars(select(AuditEntry)).one()
    assert (entry.actor_id, entry.action, entry.subject_id) == (None, expected_action, buyer.id)


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["grant-staff", "202 555 0143"], "No account found: phone='+12025550143'"),
        (["grant-staff", "555"], "Invalid phone number: phone='555'"),
        (["change-email", "202 555 0143", "nobody"], "Invalid value for 'EMAIL'"),
    ],
)
def test_invalid_arguments_fail_with_their_cause(run_command, arguments, expected_message):
    result = run_command(*arguments)

    assert result.exit_code != 0
    assert expected_message in result.output
