"""The sign-in limits across two server processes that trust 127.0.0.1 as their proxy."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from itertools import cycle

import pytest

from sorella.accounts.sign_in import CLIENT_RATE_LIMIT
from tests.support.capped_server import CappedServer

PHONE = "+12025550143"


@pytest.fixture(scope="module")
def servers(database_url, state_directory):
    with (
        CappedServer(database_url, state_directory, TRUSTED_PROXIES='["127.0.0.1"]') as first,
        CappedServer(database_url, state_directory, TRUSTED_PROXIES='["127.0.0.1"]') as second,
    ):
        yield [first, second]


@pytest.fixture
def count_statuses(context, servers):
    """Return a function that posts `(body, forwarded_for)` pairs at once, to alternate servers."""

    def post_concurrently(path, submissions):
        def post_submission(server, submission):
            body, forwarded_for = submission
            headers = {"X-Forwarded-For": forwarded_for}
            return server.send_request("POST", path, json=body, headers=headers).status_code

        with ThreadPoolExecutor(20) as executor:
            return Counter(executor.map(post_submission, cycle(servers), submissions))

    return post_concurrently


@pytest.fixture
def code(connect, services):
    connect().post("/auth/request-code", {"phone": PHONE})
    return services.code_sender.get_last_code(PHONE)


def test_guesses_share_five_attempts(count_statuses, code):
    wrong_codes = [f"{(int(code) + offset) % 1_000_000:06}" for offset in range(1, 21)]
    guesses = [({"phone": PHONE, "code": wrong_code}, "") for wrong_code in wrong_codes]

    assert count_statuses("/auth/verify", guesses) == {422: 5, 429: 15}


def test_correct_code_opens_one_session(count_statuses, code):
    submissions = [({"phone": PHONE, "code": code}, "")] * 10

    assert count_statuses("/auth/verify", submissions) == {200: 1, 422: 9}


def test_clients_share_five_codes_for_one_phone(count_statuses):
    submissions = [({"phone": PHONE}, f"192.0.2.{index}") for index in range(20)]

    assert count_statuses("/auth/request-code", submissions) == {200: 5, 429: 15}


def test_client_limit_ignores_entries_that_the_client_prepends(count_statuses):
    submissions = [
        ({"phone": f"+120255501{index:02}"}, f"192.0.2.{index}, 198.51.100.7")
        for index in range(CLIENT_RATE_LIMIT.max_count + 10)
    ]

    statuses = count_statuses("/auth/request-code", submissions)

    assert statuses == {200: CLIENT_RATE_LIMIT.max_count, 429: 10}


def test_clients_behind_the_proxy_have_separate_limits(count_statuses):
    submissions = [
        ({"phone": f"+120255501{index:02}"}, f"198.51.100.{index % 2}")
        for index in range(CLIENT_RATE_LIMIT.max_count + 10)
    ]

    assert count_statuses("/auth/request-code", submissions) == {200: len(submissions)}
