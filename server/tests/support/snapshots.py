"""Saves and restores everything that a request can change."""

import shutil
from dataclasses import dataclass

from sqlalchemy import text

from sorella.core.database import Base


@dataclass(frozen=True)
class Fingerprint:
    table_checksums: dict
    provider_records: dict
    media_paths: set


def compute_fingerprint(context):
    table_names = list(Base.metadata.tables)
    checksums = context.session.execute(text(f"CHECKSUM TABLE {', '.join(table_names)}")).all()
    context.session.commit()
    state = context.services.state
    return Fingerprint(
        dict(zip(table_names, (row.Checksum for row in checksums), strict=True)),
        {key: state[key] for key in state},
        set(context.settings.media_directory.rglob("*.jpg")),
    )


class Snapshot:
    """The database, the fake providers' records and the photo files at one moment."""

    def __init__(self, context, backup_directory):
        self.context = context
        self.fingerprint = compute_fingerprint(context)
        self.rows_by_table = {
            table: context.session.execute(table.select()).mappings().all()
            for table in Base.metadata.sorted_tables
        }
        self.media_backup = backup_directory / "media"
        shutil.copytree(context.settings.media_directory, self.media_backup)

    def restore_state(self):
        current = compute_fingerprint(self.context)
        if current.table_checksums != self.fingerprint.table_checksums:
            self.restore_tables(current.table_checksums)
        if current.provider_records != self.fingerprint.provider_records:
            self.context.services.state.clear()
            for key, value in self.fingerprint.provider_records.items():
                self.context.services.state[key] = value
        if current.media_paths != self.fingerprint.media_paths:
            shutil.rmtree(self.context.settings.media_directory)
            shutil.copytree(self.media_backup, self.context.settings.media_directory)

    def restore_tables(self, current_checksums):
        session = self.context.session
        session.execute(text("SET foreign_key_checks = 0"))
        for table, rows in self.rows_by_table.items():
            if current_checksums[table.name] != self.fingerprint.table_checksums[table.name]:
                session.execute(table.delete())
                if rows:
                    session.execute(table.insert(), [dict(row) for row in rows])
        session.execute(text("SET foreign_key_checks = 1"))
        session.commit()
        session.expire_all()
