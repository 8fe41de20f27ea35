"""A temporary PostgreSQL cluster, which a test may stop without affecting the development server."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.processes import HOST

# PostgreSQL refuses to run as root.
CLUSTER_OWNER = "nobody" if os.geteuid() == 0 else None


def find_program(name):
    """Debian keeps the server's programs off PATH, in the directory that pg_config reports."""
    if not shutil.which("pg_config"):
        return name
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip(), name)


def run_program(name, directory, *arguments):
    command = [find_program(name), f"--pgdata={directory}", *arguments]
    subprocess.run(command, cwd=directory, user=CLUSTER_OWNER, check=True)


@contextmanager
def create_cluster():
    """Yield the data directory. It is outside pytest's directory, which CLUSTER_OWNER cannot enter."""
    with TemporaryDirectory() as directory:
        if CLUSTER_OWNER:
            shutil.chown(directory, CLUSTER_OWNER)
        options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"]
        run_program("initdb", directory, *options)
        yield directory


@contextmanager
def run_postgres(directory, port):
    """Stop without a checkpoint on exit, so that the next start goes through crash recovery."""
    options = f"-h {HOST} -p {port} -c unix_socket_directories= -c fsync=off"
    run_program("pg_ctl", directory, "--log=server.log", f"--options={options}", "start")
    try:
        yield
    finally:
        run_program("pg_ctl", directory, "--mode=immediate", "stop")
