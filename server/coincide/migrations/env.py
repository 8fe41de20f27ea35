"""Alembic environment, used by `migrate_database` and by the `alembic` command."""

from importlib import import_module
from pathlib import Path

from alembic import context

from coincide.config import Settings, load_settings
from coincide.database import Base, create_database_engine

for models_path in sorted(Path(__file__).parents[1].glob("*/models.py")):
    import_module(f"coincide.{models_path.parent.name}.models")

database_url = context.config.attributes.get("database_url") or load_settings(Settings).database_url
engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()
