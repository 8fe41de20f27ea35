"""Run the dev API and a worker on an empty database, for the Playwright tests.

Usage: python -m dev.end_to_end_server API_PORT PREVIEW_ORIGIN
"""

import signal
import sys
from contextlib import ExitStack, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

from coincide.migrations.runner import migrate_database
from dev.databases import create_database_if_missing, drop_database
from dev.isolated_settings import create_isolated_settings
from dev.processes import run_api, run_beat, run_worker


def run_servers(*, port: int, preview_origin: str, temporary_directory: Path) -> None:
    settings = create_isolated_settings(
        name=f"coincide_e2e_{port}",
        public_url=f"http://127.0.0.1:{port}",
        storage_directory=temporary_directory / "storage",
    )
    settings.cors_origins = [preview_origin]
    drop_database(settings.database_url)
    create_database_if_missing(settings.database_url)
    with ExitStack() as stack:
        stack.callback(drop_database, settings.database_url)
        migrate_database(settings.database_url)
        stack.enter_context(run_worker(settings))
        stack.enter_context(run_beat(settings))
        stack.enter_context(run_api(settings, port=port)).process.wait()


if __name__ == "__main__":
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt), TemporaryDirectory() as directory:
        run_servers(port=int(sys.argv[1]), preview_origin=sys.argv[2], temporary_directory=Path(directory))
