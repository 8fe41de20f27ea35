"""Direct reads and writes of the test database."""

from datetime import timedelta

from sqlalchemy import select, update


def list_rows(context, model):
    with context.open_read_session() as session:
        return session.scalars(select(model)).all()


def update_rows(context, model, **values):
    with context.begin_transaction() as session:
        session.execute(update(model).values(**values))


def backdate_column(context, column, **duration):
    update_rows(context, column.class_, **{column.key: column - timedelta(**duration)})


def count_checked_out_connections(context):
    return context.engine.pool.checkedout() + context.autocommit_engine.pool.checkedout()
