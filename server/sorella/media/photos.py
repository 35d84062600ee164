"""The life of a photo: upload, attachment, release and deletion."""

from collections.abc import Collection, Sequence
from datetime import timedelta

from sqlalchemy import delete, select

from sorella.context import Context
from sorella.core import limits
from sorella.core.database import generate_id
from sorella.core.errors import InvalidFieldsError
from sorella.core.rate_limits import RateLimit, consume_rate_limit
from sorella.media.encoding import encode_photo
from sorella.media.models import Photo, PhotoPurpose, PhotoReference
from sorella.media.storage import write_photo_files
from sorella.media.urls import parse_photo_id

UNREFERENCED_LIFETIME = timedelta(days=7)
UPLOAD_RATE_LIMIT = RateLimit(
    "upload",
    limits.MAX_UPLOADS_PER_HOUR,
    timedelta(hours=1),
    "You’ve added a lot of photos. Try again in an hour.",
)


def store_photo(context: Context, uploader_id: str, content: bytes) -> Photo:
    """Store an upload, which stays private until a listing refers to it. Commits."""
    consume_rate_limit(context, UPLOAD_RATE_LIMIT, uploader_id)
    context.session.commit()
    encoded_photo = encode_photo(content)
    photo = Photo(
        id=generate_id(),
        uploader_id=uploader_id,
        expires_at=context.get_time() + UNREFERENCED_LIFETIME,
    )
    # The row is committed first, so that the worker also removes partly written files.
    context.session.add(photo)
    context.session.commit()
    write_photo_files(context.settings, photo.id, encoded_photo)
    return photo


def is_expired(context: Context, photo: Photo) -> bool:
    return photo.expires_at is not None and photo.expires_at <= context.get_time()


def lock_photos(context: Context, photo_ids: Collection[str]) -> dict[str, Photo]:
    photos = context.session.scalars(
        select(Photo)
        .where(Photo.id.in_(photo_ids))
        .order_by(Photo.id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    return {photo.id: photo for photo in photos}


def list_referenced_ids(context: Context, referrer_id: str) -> set[str]:
    return set(
        context.session.scalars(
            select(PhotoReference.photo_id).where(PhotoReference.referrer_id == referrer_id)
        )
    )


def validate_photo_urls(
    context: Context,
    urls: Sequence[str],
    *,
    uploader_id: str,
    purpose: PhotoPurpose,
    referrer_id: str,
    field_name: str = "photoUrls",
) -> list[str]:
    """Return the distinct photo ids of `urls` and fix their purpose.

    Each must be an upload of `uploader_id`, or already be referenced by `referrer_id`.
    Follow with `set_photo_references` in the same transaction.
    """
    photo_ids = list(dict.fromkeys(parse_photo_id(url) or "" for url in urls))
    photos = lock_photos(context, photo_ids)
    referenced_ids = list_referenced_ids(context, referrer_id)
    for photo_id in photo_ids:
        photo = photos.get(photo_id)
        if (
            photo is None
            or is_expired(context, photo)
            or photo.purpose not in (None, purpose)
            or (photo.uploader_id != uploader_id and photo_id not in referenced_ids)
        ):
            raise InvalidFieldsError({field_name: "A photo is no longer available. Add it again."})
        photo.purpose = purpose
    return photo_ids


def set_photo_references(context: Context, referrer_id: str, photo_ids: Collection[str]) -> None:
    """Make `photo_ids` the only photos of `referrer_id`. Unreferenced ones expire in 7 days."""
    session = context.session
    referenced_ids = list_referenced_ids(context, referrer_id)
    photos = lock_photos(context, referenced_ids ^ set(photo_ids))
    session.execute(
        delete(PhotoReference).where(
            PhotoReference.referrer_id == referrer_id, PhotoReference.photo_id.not_in(photo_ids)
        )
    )
    session.add_all(
        PhotoReference(referrer_id=referrer_id, photo_id=photo_id)
        for photo_id in photos.keys() - referenced_ids
    )
    ids_in_use = set(
        session.scalars(select(PhotoReference.photo_id).where(PhotoReference.photo_id.in_(photos)))
    )
    for photo in photos.values():
        is_in_use = photo.id in ids_in_use
        photo.expires_at = None if is_in_use else context.get_time() + UNREFERENCED_LIFETIME


def expire_photos(context: Context, photo_ids: Collection[str]) -> None:
    """Stop serving `photo_ids` at once, whatever refers to them.

    After the commit, call `delete_photo_files`. If that never runs, the worker deletes them.
    """
    for photo in lock_photos(context, photo_ids).values():
        photo.expires_at = context.get_time()
    context.session.execute(delete(PhotoReference).where(PhotoReference.photo_id.in_(photo_ids)))
