"""Every input limit, against a gunicorn process that has 512 MB."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from http.client import HTTPConnection

import pytest
from PIL import Image

from sorella.core import limits
from sorella.core.rate_limits import consume_rate_limit
from sorella.media.photos import UPLOAD_RATE_LIMIT
from sorella.messaging.messages import MESSAGE_RATE_LIMIT
from sorella.moderation.reports import REPORT_RATE_LIMIT
from tests.support.capped_server import TIMEOUT_SECONDS, CappedServer
from tests.support.factories import create_address, create_jpeg, create_listing, encode_image
from tests.support.images import declare_jpeg_size, declare_png_size
from tests.support.safety import create_thread

JSON_TYPE = {"Content-Type": "application/json"}
LARGEST_SIZE = (5000, 5000)


@pytest.fixture(scope="module")
def server(database_url, state_directory):
    with CappedServer(database_url, state_directory) as server:
        yield server


@pytest.fixture
def send_request(context, connect, server, seller):
    authorization = connect(seller).headers

    def send_as_seller(method, path, headers=None, **options):
        headers = {**authorization, **(headers or {})}
        return server.send_request(method, path, headers=headers, **options)

    return send_as_seller


@pytest.fixture
def upload_photo(send_request):
    return lambda content: send_request("POST", "/media", files={"file": ("photo.jpg", content)})


@pytest.fixture
def patch_listing(context, seller, send_request):
    """Every field of this body is optional, so only the body's form can cause a refusal."""
    path = f"/listings/{create_listing(context, seller).id}"
    return lambda data: send_request("PATCH", path, JSON_TYPE, data=data)


def get_refusal(response):
    assert response.json()["message"]
    return response.status_code, response.json()["code"]


def build_padded_json(byte_count):
    return b'{"title": "Linen shirt"}'.ljust(byte_count)


def exhaust_rate_limit(context, rate_limit, user):
    for _ in range(rate_limit.max_count):
        consume_rate_limit(context, rate_limit, user.id)
    context.session.commit()


def test_json_at_the_size_limit_is_accepted(patch_listing):
    assert patch_listing(build_padded_json(limits.MAX_JSON_BYTES)).status_code == 200


def test_json_over_the_size_limit_is_refused(patch_listing):
    response = patch_listing(build_padded_json(limits.MAX_JSON_BYTES + 1))

    assert get_refusal(response) == (413, "too_large")


def test_chunked_json_is_accepted(patch_listing):
    assert patch_listing(iter([b'{"title": ', b'"Linen shirt"}'])).json()["title"] == "Linen shirt"


def test_chunked_json_over_the_size_limit_is_refused(patch_listing):
    response = patch_listing(iter([build_padded_json(limits.MAX_JSON_BYTES), b" "]))

    assert get_refusal(response) == (413, "too_large")


def test_declared_gigabyte_is_refused_before_it_is_sent(server):
    connection = HTTPConnection("127.0.0.1", server.port, timeout=TIMEOUT_SECONDS)

    with closing(connection):
        connection.request("POST", "/auth/verify", headers={**JSON_TYPE, "Content-Length": 2**30})

        assert connection.getresponse().status == 413


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"[" * 30_000 + b"]" * 30_000, id="nested-arrays"),
        pytest.param(b'{"a":' * 10_000 + b"1" + b"}" * 10_000, id="nested-objects"),
        pytest.param(b'{"priceMinor": ' + b"9" * 60_000 + b"}", id="long-integer"),
        pytest.param(b'{"priceMinor": 1e999}', id="infinity"),
        pytest.param(b'{"title": "Linen', id="truncated"),
        pytest.param(b'{"title": "\xff\xfe\xfd"}', id="invalid-utf-8"),
    ],
)
def test_unreadable_json_is_refused(patch_listing, body):
    assert get_refusal(patch_listing(body)) == (422, "invalid_input")


def test_photo_at_the_size_limit_is_accepted(upload_photo):
    assert upload_photo(create_jpeg().ljust(limits.MAX_PHOTO_BYTES, b"\0")).status_code == 201


def test_photo_over_the_size_limit_is_refused(upload_photo):
    response = upload_photo(create_jpeg().ljust(limits.MAX_PHOTO_BYTES + 1, b"\0"))

    assert get_refusal(response) == (413, "too_large")


def test_chunked_photo_over_the_size_limit_is_refused(send_request):
    part_header = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
    chunks = [part_header, bytes(limits.MAX_PHOTO_BYTES + 20_000), b"\r\n--b--\r\n"]
    headers = {"Content-Type": "multipart/form-data; boundary=b"}

    response = send_request("POST", "/media", headers, data=iter(chunks))

    assert get_refusal(response) == (413, "too_large")


@pytest.mark.parametrize("declare_size", [declare_png_size, declare_jpeg_size])
@pytest.mark.parametrize(
    ("size", "expected_text"),
    [
        ((5001, 5000), "25 megapixels"),
        ((65_000, 65_000), "25 megapixels"),
        ((65_000, 1), "too narrow"),
    ],
)
def test_small_file_that_declares_a_huge_size_is_refused(
    upload_photo, declare_size, size, expected_text
):
    response = upload_photo(declare_size(*size))

    assert get_refusal(response) == (422, "invalid_input")
    assert expected_text in response.json()["message"]


def test_jpeg_with_thousands_of_scans_is_refused(upload_photo):
    content = encode_image(Image.new("L", LARGEST_SIZE), progressive=True)
    last_scan, end_marker = content[content.rindex(b"\xff\xda") : -2], content[-2:]

    response = upload_photo(content[:-2] + last_scan * 5000 + end_marker)

    assert get_refusal(response) == (422, "invalid_input")


@pytest.mark.parametrize(
    ("mode", "image_format", "options"),
    [
        ("RGBA", "PNG", {}),
        ("P", "PNG", {"transparency": 0}),
        ("CMYK", "JPEG", {"progressive": True}),
    ],
)
def test_concurrent_uploads_of_the_largest_photo_succeed(upload_photo, mode, image_format, options):
    content = encode_image(Image.new(mode, LARGEST_SIZE), image_format, **options)

    with ThreadPoolExecutor() as executor:
        responses = executor.map(upload_photo, [content] * 4)

    assert [response.status_code for response in responses] == [201] * 4


@pytest.mark.parametrize(
    ("name", "largest_value", "excessive_value"),
    [
        ("limit", limits.MAX_PAGE_SIZE, limits.MAX_PAGE_SIZE + 1),
        ("q", "é" * limits.MAX_SEARCH_LENGTH, "é" * (limits.MAX_SEARCH_LENGTH + 1)),
        ("q", "".join(map(chr, range(0x4E00, 0x4E64))), "裙" * 101),
        ("q", "ﷺ" * limits.MAX_SEARCH_LENGTH, "ﷺ" * (limits.MAX_SEARCH_LENGTH + 1)),
    ],
    ids=["page-size", "search-text", "search-of-100-words", "search-that-expands"],
)
def test_query_parameter_stops_at_its_limit(send_request, name, largest_value, excessive_value):
    largest = send_request("GET", "/listings", params={name: largest_value})
    excessive = send_request("GET", "/listings", params={name: excessive_value})

    assert largest.status_code == 200
    assert (excessive.status_code, list(excessive.json()["fields"])) == (422, [name])


def test_address_over_the_limit_is_refused(context, seller, send_request):
    for _ in range(limits.MAX_ADDRESS_COUNT):
        create_address(context, seller)
    body = {"label": "A", "line1": "B", "city": "C", "postcode": "D", "phone": "202 555 0143"}

    assert get_refusal(send_request("POST", "/addresses", json=body)) == (409, "too_many_addresses")


def test_message_over_the_rate_limit_is_refused(context, buyer, seller, send_request):
    thread = create_thread(context, buyer, seller)
    exhaust_rate_limit(context, MESSAGE_RATE_LIMIT, seller)

    response = send_request("POST", f"/threads/{thread.id}/messages", json={"body": "Hello"})

    assert get_refusal(response) == (429, "rate_limited")


def test_upload_over_the_rate_limit_is_refused(context, seller, upload_photo):
    exhaust_rate_limit(context, UPLOAD_RATE_LIMIT, seller)

    assert get_refusal(upload_photo(create_jpeg())) == (429, "rate_limited")


def test_report_over_the_rate_limit_is_refused(context, buyer, seller, send_request):
    body = {"listingId": create_listing(context, buyer).id, "reason": "scam"}
    exhaust_rate_limit(context, REPORT_RATE_LIMIT, seller)

    assert get_refusal(send_request("POST", "/reports", json=body)) == (429, "rate_limited")
