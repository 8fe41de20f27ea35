from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import select

from coincide.database import Base
from coincide.migrations.runner import migrate_database
from coincide.trips.models import Trip


def test_migrated_schema_matches_models(context):
    with context.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_repeated_migration_keeps_stored_rows(context, factory):
    trip = factory.create_trip(owner=factory.create_user())

    migrate_database(context.settings.database_url)

    with context.begin_transaction() as session:
        assert session.scalars(select(Trip.id)).all() == [trip.id]
