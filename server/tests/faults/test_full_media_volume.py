import errno
import os
from io import BytesIO
from unittest.mock import patch

import pytest

from tests.support.claims import get_refusal
from tests.support.factories import create_jpeg, create_listing
from tests.support.storage import list_stored_photo_ids

VOLUME_FULL_ERROR = OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))


def fill_volume(written_file_count=0):
    return patch("os.fsync", side_effect=[*[None] * written_file_count, VOLUME_FULL_ERROR])


def upload_photo(client):
    return client.post("/media", data={"file": (BytesIO(create_jpeg()), "photo.jpg")})


@pytest.mark.parametrize("written_file_count", [0, 1])
def test_upload_is_refused_and_leaves_no_file(context, connect, seller, written_file_count):
    with fill_volume(written_file_count):
        response = upload_photo(connect(seller))

    assert get_refusal(response) == (503, "temporarily_unavailable")
    assert list_stored_photo_ids(context) == set()


def test_upload_succeeds_once_there_is_space(connect, seller):
    client = connect(seller)
    with fill_volume():
        upload_photo(client)

    assert upload_photo(client).status_code == 201


def test_browsing_and_photos_carry_on(context, connect, buyer, seller):
    create_listing(context, seller)
    client = connect(buyer)

    with fill_volume():
        [listing] = client.get("/listings").json["items"]
        response = client.get(listing["thumbnailUrl"])

    assert (response.status_code, response.mimetype) == (200, "image/jpeg")
