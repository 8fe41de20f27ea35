from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import select

from coincide.database import Base
from coincide.migrations.runner import create_alembic_config, migrate_database
from coincide.trips.models import Trip

FIRST_RELEASE_REVISION = "0004"


def test_migrated_schema_matches_models(context):
    with context.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_repeated_migration_keeps_stored_rows(context, factory):
    trip = factory.create_trip(owner=factory.create_user())

    migrate_database(context.settings.database_url)

    with context.begin_transaction() as session:
        assert session.scalars(select(Trip.id)).all() == [trip.id]


def test_upgrade_from_first_release_keeps_stored_rows(context, factory):
    command.downgrade(create_alembic_config(context.settings.database_url), FIRST_RELEASE_REVISION)
    trip = factory.create_trip(owner=factory.create_user())

    migrate_database(context.settings.database_url)

    with context.begin_transaction() as session:
        assert session.scalars(select(Trip.id)).all() == [trip.id]
