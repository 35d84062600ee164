from io import BytesIO

import pytest

from sorella.core import limits
from sorella.core.errors import InvalidFieldsError
from sorella.media.models import PhotoPurpose
from sorella.media.photos import set_photo_references, validate_photo_urls
from sorella.media.urls import build_photo_url, build_signed_photo_url, parse_photo_id
from tests.support.factories import create_jpeg, create_listing, create_photo_url


def upload_content(client, content, content_type="image/jpeg"):
    return client.post("/media", data={"file": (BytesIO(content), "photo.jpg", content_type)})


def list_media_files(context):
    return list(context.settings.media_directory.rglob("*.jpg"))


def test_upload_is_private_until_listed(connect, seller):
    url = upload_content(connect(seller), create_jpeg()).json["url"]

    assert connect(seller).get(url).status_code == 404


def test_upload_accepts_jpeg_typed_image_jpg(connect, seller):
    assert upload_content(connect(seller), create_jpeg(), "image/jpg").status_code == 201


def test_upload_over_one_megabyte_returns_413(connect, seller):
    assert upload_content(connect(seller), bytes(limits.MAX_PHOTO_BYTES + 1)).status_code == 413


def test_upload_with_json_body_returns_415(connect, seller):
    assert connect(seller).post("/media", {"file": "text"}).status_code == 415


def test_upload_under_another_field_name_returns_422(connect, seller):
    data = {"photo": (BytesIO(create_jpeg()), "photo.jpg")}

    assert connect(seller).post("/media", data=data).json["fields"].keys() == {"file"}


def test_upload_with_an_unnamed_field_returns_422(connect, seller):
    parts = [
        f"--b\r\nContent-Disposition: form-data{name}\r\n\r\n1\r\n" for name in ("", "; name=a")
    ]

    response = connect(seller).post(
        "/media", data="".join(parts) + "--b--", content_type="multipart/form-data; boundary=b"
    )

    assert response.status_code == 422


def test_listing_photo_is_public_and_cacheable(context, connect, seller):
    listing = create_listing(context, seller)

    response = connect().get(build_photo_url(context.settings, listing.photo_ids[0]))

    assert response.cache_control.immutable


def test_signed_url_serves_private_photo_without_caching(context, connect, seller):
    url = build_signed_photo_url(context, parse_photo_id(create_photo_url(context, seller)))

    response = connect().get(url)

    assert (response.status_code, response.cache_control.no_store) == (200, True)


def test_signed_url_expires_after_ten_minutes(context, connect, seller, advance_clock):
    url = build_signed_photo_url(context, parse_photo_id(create_photo_url(context, seller)))

    advance_clock(minutes=10)

    assert connect().get(url).status_code == 404


def test_signed_url_with_altered_expiry_is_refused(context, connect, seller):
    url = build_signed_photo_url(context, parse_photo_id(create_photo_url(context, seller)))

    assert connect().get(url.replace("expires=", "expires=9")).status_code == 404


def test_attaching_another_members_upload_is_refused(context, seller, buyer):
    url = create_photo_url(context, seller)

    with pytest.raises(InvalidFieldsError):
        validate_photo_urls(
            context, [url], uploader_id=buyer.id, purpose=PhotoPurpose.LISTING, referrer_id="new"
        )


def test_verification_photo_cannot_become_listing_photo(context, seller):
    options = {"urls": [create_photo_url(context, seller)], "uploader_id": seller.id}
    validate_photo_urls(context, purpose=PhotoPurpose.VERIFICATION, referrer_id="first", **options)

    with pytest.raises(InvalidFieldsError):
        validate_photo_urls(context, purpose=PhotoPurpose.LISTING, referrer_id="second", **options)


def test_unreferenced_photo_is_deleted_after_seven_days(context, seller, advance_clock):
    create_photo_url(context, seller)

    advance_clock(days=7)

    assert list_media_files(context) == []


def test_photo_survives_while_another_referrer_remains(context, seller, advance_clock):
    listing = create_listing(context, seller)
    set_photo_references(context, "order", listing.photo_ids)
    set_photo_references(context, listing.id, [])

    advance_clock(days=8)

    assert len(list_media_files(context)) == 2
