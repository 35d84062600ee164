from sqlalchemy import select

from sorella.accounts.models import User
from sorella.core.database import create_database_engine


def test_a_connection_returns_to_the_pool_without_its_transaction(database_url, context, buyer):
    engine = create_database_engine(database_url)
    with engine.connect() as connection:
        connection.execute(select(User).with_for_update())

    locked_ids = context.session.scalars(select(User.id).with_for_update(skip_locked=True)).all()

    engine.dispose()
    assert locked_ids == [buyer.id]
