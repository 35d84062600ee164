"""Index the owners of managed shops"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_index(
        op.f("ix_shops_managed_status_owner_id"), "shops", ["managed_status", "owner_id"]
    )
