"""Run the dev API and a worker on an empty database, for the Playwright tests.

Usage: python -m dev.end_to_end_server API_PORT PREVIEW_ORIGIN
"""

import json
import os
import signal
import subprocess
import sys
from contextlib import ExitStack, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

from coincide.migrations.runner import migrate_database
from dev.databases import create_database_if_missing, drop_database
from dev.isolated_settings import build_environment, create_isolated_settings


def run_servers(*, port: int, preview_origin: str, temporary_directory: Path) -> None:
    settings = create_isolated_settings(
        name=f"coincide_e2e_{port}",
        public_url=f"http://127.0.0.1:{port}",
        storage_directory=temporary_directory / "storage",
    )
    environment = {**os.environ, **build_environment(settings), "CORS_ORIGINS": json.dumps([preview_origin])}
    celery = ["celery", "--quiet", "--app=dev.worker"]
    commands = [
        [*celery, "worker", "--pool=threads"],
        [*celery, "beat", f"--schedule={temporary_directory / 'schedule'}"],
        ["uvicorn", "dev.main:app", f"--port={port}", "--log-level=warning"],
    ]
    drop_database(settings.database_url)
    create_database_if_missing(settings.database_url)
    with ExitStack() as stack:
        stack.callback(drop_database, settings.database_url)
        migrate_database(settings.database_url)
        for command in commands:
            process = stack.enter_context(subprocess.Popen([sys.executable, "-m", *command], env=environment))
            stack.callback(process.terminate)
        process.wait()


if __name__ == "__main__":
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt), TemporaryDirectory() as directory:
        run_servers(port=int(sys.argv[1]), preview_origin=sys.argv[2], temporary_directory=Path(directory))
