"""Photo files in the media directory."""

import enum
import os
from collections.abc import Iterable
from pathlib import Path

from sorella.core.settings import Settings
from sorella.media.encoding import EncodedPhoto


class PhotoVariant(enum.StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def get_photo_path(settings: Settings, photo_id: str, variant: PhotoVariant) -> Path:
    return settings.media_directory.absolute() / photo_id[:2] / f"{photo_id}-{variant}.jpg"


def write_file(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True, mode=0o700)
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())


def write_photo_files(settings: Settings, photo_id: str, photo: EncodedPhoto) -> None:
    try:
        write_file(get_photo_path(settings, photo_id, PhotoVariant.FULL), photo.full)
        write_file(get_photo_path(settings, photo_id, PhotoVariant.THUMBNAIL), photo.thumbnail)
    except OSError:
        # On a full volume, the partial files of each retry would use up the space that is left.
        delete_photo_files(settings, [photo_id])
        raise


def delete_photo_files(settings: Settings, photo_ids: Iterable[str]) -> None:
    for photo_id in photo_ids:
        for variant in PhotoVariant:
            get_photo_path(settings, photo_id, variant).unlink(missing_ok=True)
