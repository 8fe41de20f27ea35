import pytest
from sqlalchemy import text

from tests.auth.helpers import get_error


@pytest.fixture
def set_revision(context):
    def update_revision(revision_id):
        with context.begin_transaction() as session:
            session.execute(text("UPDATE alembic_version SET version_num = :id"), {"id": revision_id})

    with context.begin_transaction() as session:
        head_revision_id = session.scalar(text("SELECT version_num FROM alembic_version"))
    yield update_revision
    update_revision(head_revision_id)


def test_migrated_database_is_ready(client):
    assert client.get("/health/ready").json() == {"database": "ok", "redis": "ok"}


def test_pending_migration_is_not_ready(client, set_revision):
    set_revision("0001")

    assert get_error(client.get("/health/ready")) == (503, "migration_pending")


def test_revision_of_newer_release_is_ready(client, set_revision):
    set_revision("9999")

    assert client.get("/health/ready").status_code == 200
