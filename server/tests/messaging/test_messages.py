from concurrent.futures import ThreadPoolExecutor

import pytest

from sorella.accounts.models import VerificationStatus
from sorella.core import limits
from tests.support.factories import create_user
from tests.support.safety import create_messages, list_bodies, post_message


def get_unread_count(client):
    return client.get("/threads").json["items"][0]["unreadCount"]


@pytest.mark.parametrize(
    "body", ["هل ما زال متاحًا؟", "🧵" * 1000, "'; DROP TABLE messages; --", "<b>Hi</b>\nthere"]
)
def test_the_recipient_reads_the_text_as_sent(connect, thread, buyer, seller, body):
    post_message(connect(buyer), thread, f"  {body}\n")

    assert list_bodies(connect(seller).get(f"/threads/{thread.id}/messages")) == [body]


@pytest.mark.parametrize("body", ["", " \n ", "a" * 1001])
def test_an_empty_or_long_message_is_refused(connect, thread, buyer, body):
    assert "body" in post_message(connect(buyer), thread, body).json["fields"]


def test_only_participants_send(context, connect, thread):
    assert post_message(connect(create_user(context)), thread).status_code == 404


def test_a_revoked_member_reads_but_cannot_send(connect, thread, buyer):
    buyer.verification = VerificationStatus.REJECTED
    client = connect(buyer)

    assert client.get(f"/threads/{thread.id}/messages").status_code == 200
    assert post_message(client, thread).status_code == 403


def test_concurrent_retries_create_one_message(connect, thread, buyer, seller):
    client, path = connect(buyer), f"/threads/{thread.id}/messages"

    def send_retry(_):
        headers = {"Idempotency-Key": "key-1"}
        return client.send_concurrent_request("POST", path, {"body": "Hi"}, headers).json["id"]

    with ThreadPoolExecutor(5) as executor:
        message_ids = set(executor.map(send_retry, range(5)))

    assert len(message_ids) == 1
    assert get_unread_count(connect(seller)) == 1


def test_a_retry_succeeds_after_a_later_block(connect, thread, buyer, seller):
    client = connect(buyer)
    message = post_message(client, thread, idempotency_key="key-1").json
    connect(seller).post("/blocks", {"threadId": thread.id})

    assert post_message(client, thread, idempotency_key="key-1").json == message


def test_idempotency_keys_are_scoped_to_the_sender(connect, thread, buyer, seller):
    post_message(connect(buyer), thread, "Question", "key-1")

    assert post_message(connect(seller), thread, "Answer", "key-1").json["body"] == "Answer"


def test_polling_misses_nothing_while_both_members_send(connect, thread, buyer, seller):
    clients, path = [connect(buyer), connect(seller)], f"/threads/{thread.id}/messages"
    sequences = []

    def poll_messages():
        after_sequence = sequences[-1] if sequences else 0
        response = clients[0].get(f"{path}/new?afterSequence={after_sequence}")
        sequences.extend(message["sequence"] for message in response.json["items"])

    with ThreadPoolExecutor(6) as executor:
        sends = [
            executor.submit(client.send_concurrent_request, "POST", path, {"body": "Hi"})
            for client in clients * 10
        ]
        while not all(send.done() for send in sends):
            poll_messages()
    poll_messages()

    assert sequences == list(range(1, 21))


def test_a_long_backlog_is_polled_from_its_oldest_message(context, connect, thread, buyer):
    create_messages(context, thread, buyer, *map(str, range(1, 56)))

    response = connect(buyer).get(f"/threads/{thread.id}/messages/new?afterSequence=2")

    assert list_bodies(response) == [str(number) for number in range(3, 53)]


def test_an_idle_poll_uses_two_statements(context, connect, thread, buyer, statements):
    create_messages(context, thread, buyer, "Hello")
    client, path = connect(buyer), f"/threads/{thread.id}/messages/new?afterSequence=1"
    statements.clear()

    assert client.get(path).json["items"] == []
    assert len(statements) == 2


def test_a_new_message_does_not_shift_older_pages(context, connect, thread, buyer):
    create_messages(context, thread, buyer, "a", "b", "c", "d")
    client, path = connect(buyer), f"/threads/{thread.id}/messages"
    cursor = client.get(f"{path}?limit=2").json["nextCursor"]
    create_messages(context, thread, buyer, "e")

    assert list_bodies(client.get(path, query_string={"cursor": cursor})) == ["b", "a"]


def test_only_the_recipient_has_unread_messages(context, connect, thread, buyer, seller):
    create_messages(context, thread, buyer, "a", "b")

    assert (get_unread_count(connect(buyer)), get_unread_count(connect(seller))) == (0, 2)


def test_messages_after_the_read_sequence_stay_unread(context, connect, thread, buyer, seller):
    create_messages(context, thread, buyer, "a", "b", "c")
    client = connect(seller)

    client.post(f"/threads/{thread.id}/read", {"sequence": 2})

    assert get_unread_count(client) == 1


def test_a_late_read_request_does_not_restore_unread(context, connect, thread, buyer, seller):
    create_messages(context, thread, buyer, "a", "b")
    client = connect(seller)

    client.post(f"/threads/{thread.id}/read", {"sequence": 2})
    client.post(f"/threads/{thread.id}/read", {"sequence": 1})

    assert get_unread_count(client) == 0


def test_the_rate_limit_refuses_until_the_next_minute(
    context, connect, thread, buyer, advance_clock
):
    create_messages(context, thread, buyer, *["Hi"] * limits.MAX_MESSAGES_PER_MINUTE)
    client = connect(buyer)

    assert post_message(client, thread).status_code == 429
    advance_clock(minutes=1)
    assert post_message(client, thread).status_code == 201
