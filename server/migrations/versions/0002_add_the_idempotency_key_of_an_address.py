"""Add the idempotency key of an address"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("addresses", sa.Column("idempotency_key", sa.String(length=100), nullable=True))
