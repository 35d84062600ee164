from sqlalchemy import select

from sorella.context import Context
from sorella.core.database import lock_row
from sorella.core.jobs import Job, process_due_rows
from sorella.media.models import Photo
from sorella.media.photos import is_expired
from sorella.media.storage import delete_photo_files


def delete_expired_photo(context: Context, photo_id: str) -> None:
    photo = lock_row(context.session, Photo, photo_id, skip_locked=True)
    if photo is not None and is_expired(context, photo):
        delete_photo_files(context.settings, [photo.id])
        context.session.delete(photo)


def delete_expired_photos(context: Context) -> None:
    due_ids = select(Photo.id).where(Photo.expires_at <= context.get_time())
    process_due_rows(context, due_ids, delete_expired_photo)


JOBS: list[Job] = [delete_expired_photos]
