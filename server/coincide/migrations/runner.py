from dataclasses import asdict
from functools import cache
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection
from sqlalchemy.dialects.postgresql import insert

from coincide.cities.catalog import load_cities
from coincide.cities.models import CityRecord
from coincide.database import create_database_engine


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "coincide:migrations")
    return config


def migrate_database(database_url: str) -> None:
    """Apply the pending migrations, then upsert the bundled city table."""
    command.upgrade(create_alembic_config(database_url), "head")
    statement = insert(CityRecord)
    upsert = statement.on_conflict_do_update(index_elements=[CityRecord.id], set_=dict(statement.excluded))
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        connection.execute(upsert, [asdict(city) for city in load_cities().values()])
    engine.dispose()


def has_pending_migrations(connection: Connection) -> bool:
    """A revision that this release does not know is a newer one, as during a rolling upgrade."""
    revision_id = MigrationContext.configure(connection).get_current_revision()
    return revision_id is None or revision_id in list_outdated_revision_ids()


@cache
def list_outdated_revision_ids() -> list[str]:
    scripts = ScriptDirectory(Path(__file__).parent).walk_revisions()
    return [script.revision for script in scripts if not script.is_head]
