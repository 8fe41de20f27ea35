"""Each pytest process migrates its own database and uses its own Redis key prefix."""

import secrets

import pytest
from fastapi.testclient import TestClient
from redis import Redis

from coincide.app import create_app
from coincide.celery_app import JOB_HANDLERS
from coincide.context import AppContext
from coincide.migrations.runner import migrate_database
from coincide.outbox.runner import list_due_job_ids, run_job
from dev.adapters import create_dev_adapters
from dev.databases import create_database_if_missing, drop_database
from dev.isolated_settings import create_isolated_settings
from dev.message_log import MemoryMessageLog
from tests.factory import Factory
from tests.services.deployment import run_deployment


@pytest.fixture(scope="session")
def session_settings(tmp_path_factory):
    settings = create_isolated_settings(
        name=f"coincide_test_{secrets.token_hex(4)}",
        public_url="https://coincide.example",
        storage_directory=tmp_path_factory.mktemp("storage"),
    )
    create_database_if_missing(settings.database_url)
    migrate_database(settings.database_url)
    yield settings
    drop_database(settings.database_url)


@pytest.fixture
def settings(session_settings, tmp_path):
    yield session_settings.model_copy(update={"storage_url": str(tmp_path / "storage")})
    with Redis.from_url(session_settings.redis_url) as redis:
        for key in redis.scan_iter(f"{session_settings.redis_key_prefix}*", count=1000):
            redis.delete(key)


@pytest.fixture
def adapters(settings):
    return create_dev_adapters(settings, MemoryMessageLog())


@pytest.fixture
def context(settings, adapters):
    context = AppContext(settings, adapters)
    Factory(context).delete_all_rows()
    yield context
    context.close()


@pytest.fixture(scope="session")
def session_app(session_settings):
    """Building the routes is slow, so tests share one application and replace its context."""
    return create_app(session_settings, create_dev_adapters(session_settings, MemoryMessageLog()))


@pytest.fixture
def client(session_app, context):
    session_app.state.context = context
    with TestClient(session_app, client=("127.0.0.1", 50000)) as client:
        yield client


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
def signed_in_user(client, factory):
    """The user whose token `client` sends by default."""
    user = factory.create_user()
    client.headers.update(factory.create_auth_headers(user))
    return user


@pytest.fixture
def run_jobs(context):
    """Return a function that runs the due outbox jobs in this process until none is left."""

    def run_due_jobs():
        while job_ids := list_due_job_ids(context):
            for job_id in job_ids:
                run_job(context, job_id=job_id, handlers=JOB_HANDLERS)

    return run_due_jobs


@pytest.fixture(scope="session")
def session_deployment(tmp_path_factory):
    with run_deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        yield deployment


@pytest.fixture
def deployment(session_deployment):
    """Production processes on services of their own, which the test may stop."""
    session_deployment.reset()
    yield session_deployment
    print(session_deployment.read_log())
