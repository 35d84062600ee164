"""Reads everything that the server has stored."""

from sorella.core.database import Base


def dump_tables(context):
    """Return the text of every row, by table name."""
    context.session.commit()
    return {
        table.name: repr([tuple(row) for row in context.session.execute(table.select())])
        for table in Base.metadata.sorted_tables
    }


def list_stored_photo_ids(context):
    return {path.name[:36] for path in context.settings.media_directory.rglob("*.jpg")}
