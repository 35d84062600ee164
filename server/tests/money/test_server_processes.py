"""Claim refunds across real server processes, some of which are killed with SIGKILL."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor, as_completed
from datetime import timedelta
from itertools import islice

import pytest
import requests

from tests.support.claims import create_claim, request_rejection
from tests.support.orders import list_applied_amounts, list_gateway_calls
from tests.support.server_process import TIMEOUT_SECONDS, PausePoint, ServerProcess


@pytest.fixture
def start_server(context, state_directory):
    servers = []

    def start_process(pause_point=None):
        servers.append(ServerProcess(context.settings, state_directory, pause_point))
        return servers[-1]

    yield start_process
    for server in servers:
        server.kill_process()


@pytest.fixture
def claim(context, buyer, seller):
    return create_claim(context, buyer, seller)


@pytest.fixture
def send_refund(connect, staff, claim):
    path, headers = f"/claims/{claim.id}/decide", connect(staff).headers
    return lambda server: server.post(path, {"decision": "refund"}, headers)


@pytest.fixture
def kill_server_during_refund(context, start_server, send_refund):
    def kill_at(pause_point):
        server = start_server(pause_point)
        with ThreadPoolExecutor() as executor:
            refund = executor.submit(send_refund, server)
            server.wait_until_paused()
            server.kill_process()
        assert isinstance(refund.exception(), requests.ConnectionError)
        context.session.expire_all()

    return kill_at


def test_20_simultaneous_refunds_across_two_processes_make_one_call(
    context, start_server, send_refund
):
    servers = [start_server(PausePoint.BEFORE_CALL) for _ in range(2)]

    with ThreadPoolExecutor(20) as executor:
        refunds = [executor.submit(send_refund, server) for server in servers * 10]
        # The one call stays paused until the other 19 requests have been answered.
        list(islice(as_completed(refunds, TIMEOUT_SECONDS), 19))
        for server in servers:
            server.resume_request()

    outcomes = Counter(
        (refund.result().status_code, refund.result().json().get("code")) for refund in refunds
    )
    assert outcomes == {(200, None): 1, (409, "refund_in_progress"): 19}
    assert [call.amount_minor for call in list_gateway_calls(context, "refund")] == [5500]


@pytest.mark.parametrize("pause_point", PausePoint)
def test_retry_after_kill_and_restart_refunds_once(
    context, claim, kill_server_during_refund, start_server, send_refund, pause_point
):
    kill_server_during_refund(pause_point)
    assert (claim.status, claim.order.state) == ("open", "disputed")
    context.services.clock.advance(timedelta(seconds=61))

    response = send_refund(start_server())

    context.session.expire_all()
    assert response.status_code == 200
    assert (claim.status, claim.order.state) == ("refunded", "refunded")
    assert len(list_gateway_calls(context, "refund")) == 1
    assert list_applied_amounts(context, "refund") == [5500]
    assert [entry.state for entry in claim.order.timeline].count("refunded") == 1


def test_worker_records_refund_of_killed_process(claim, kill_server_during_refund, advance_clock):
    kill_server_during_refund(PausePoint.BEFORE_COMMIT)

    advance_clock(seconds=61)

    assert (claim.status, claim.order.state) == ("refunded", "refunded")


def test_refund_of_killed_process_blocks_rejection(
    context, connect, staff, claim, kill_server_during_refund
):
    kill_server_during_refund(PausePoint.DURING_CALL)
    context.services.clock.advance(timedelta(hours=25))

    assert request_rejection(connect(staff), claim).json["code"] == "refund_unconfirmed"
