from alembic import command
from alembic.config import Config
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
        connection.execute(upsert, [city.model_dump() for city in load_cities().values()])
    engine.dispose()
