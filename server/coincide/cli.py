"""Operator commands. All but `serve` connect only to PostgreSQL; the worker sends their e-mails."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import typer
from psycopg.errors import UndefinedTable
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from coincide.config import Settings, load_settings
from coincide.database import create_database_engine
from coincide.http_server import serve_app
from coincide.invites.codes import build_invite_url
from coincide.invites.service import insert_invite
from coincide.invites.waitlist import admit_waitlist_entries
from coincide.logs import configure_logging
from coincide.migrations import runner
from coincide.production import create_production_adapters

cli = typer.Typer(
    help="Operate a Coincide server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@cli.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of API processes.")] = 1,
) -> None:
    """Serve the HTTP and WebSocket API."""
    settings = load_settings(Settings)
    # Exit here on a missing setting, because uvicorn restarts a worker process that exits.
    create_production_adapters(settings)
    configure_logging()
    serve_app("coincide.main:app", settings, host=host, port=port, worker_count=workers)


@cli.command()
def migrate_database() -> None:
    """Apply the pending migrations and load the bundled city table."""
    settings = load_settings(Settings)
    with exit_on_database_error():
        runner.migrate_database(settings.database_url)
    typer.echo("The database is up to date.")


@cli.command()
def create_invite() -> None:
    """Print the link of a new single-use invite, which creates no friendship."""
    settings = load_settings(Settings)
    with begin_transaction(settings) as session:
        url = build_invite_url(settings, insert_invite(session, inviter_id=None).code)
    typer.echo(url)


@cli.command()
def admit_waitlist(
    count: Annotated[int, typer.Argument(min=1, max=10_000, help="Maximum number of entries to admit.")] = 10,
) -> None:
    """E-mail an invite to each of the oldest waiting entries."""
    with begin_transaction(load_settings(Settings)) as session:
        admitted_count = admit_waitlist_entries(session, max_count=count)
    typer.echo(f"Invite e-mails queued for the worker: {admitted_count}")


@contextmanager
def begin_transaction(settings: Settings) -> Iterator[Session]:
    """Commit on exit. The worker's outbox poll dispatches the jobs that the transaction enqueued."""
    engine = create_database_engine(settings.database_url)
    try:
        with exit_on_database_error(), Session(engine) as session, session.begin():
            yield session
    finally:
        engine.dispose()


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except DBAPIError as error:
        if isinstance(error.orig, UndefinedTable):
            sys.exit("DATABASE_URL: a table is missing; run `coincide migrate-database` first")
        sys.exit(f"DATABASE_URL: {error.orig}")
