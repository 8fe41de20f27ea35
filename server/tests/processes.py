"""Real API, worker and Redis subprocesses for tests. Each listens on a free loopback port."""

import json
import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

from pydantic import SecretStr
from sqlalchemy import func, select

from coincide.outbox.models import OutboxJob

SERVER_DIRECTORY = Path(__file__).parents[1]
HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05
CELERY_COMMAND = [sys.executable, "-m", "celery", "--app", "dev.worker", "--quiet"]


@dataclass(frozen=True)
class Server:
    process: subprocess.Popen
    url: str


def wait_until(condition, timeout_seconds=TIMEOUT_SECONDS):
    """Call `condition` until its result is truthy, and return that result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition={condition!r} was not met within {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def count_jobs(context):
    with context.begin_transaction() as session:
        return session.scalar(select(func.count(OutboxJob.id)))


def wait_for_empty_outbox(context):
    wait_until(lambda: count_jobs(context) == 0)


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def wait_for_port(process, port):
    def is_listening():
        assert process.poll() is None, f"{process.args} exited with status {process.returncode}"
        with socket.socket() as probe:
            return probe.connect_ex((HOST, port)) == 0

    wait_until(is_listening)


def build_environment(settings):
    """Return os.environ with a variable for each field of `settings`."""
    environment = dict(os.environ)
    for name, value in settings.model_dump(exclude_none=True).items():
        text = value.get_secret_value() if isinstance(value, SecretStr) else value
        environment[name.upper()] = text if isinstance(text, str) else json.dumps(text)
    return environment


@contextmanager
def run_process(command, environment=None):
    """Start `command` and kill it on exit. Pytest captures its output and shows it after a failure."""
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment) as process:
        try:
            yield process
        finally:
            process.kill()


@contextmanager
def run_api(settings):
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", "dev.main:app", f"--host={HOST}", f"--port={port}"]
    options = ["--log-level=warning", "--ws-per-message-deflate=false"]
    with run_process([*command, *options], build_environment(settings)) as process:
        wait_for_port(process, port)
        yield Server(process, f"http://{HOST}:{port}")


@contextmanager
def run_worker(settings):
    """Start a worker without waiting for it. Jobs stay in the outbox until it is ready."""
    options = [
        "--pool=threads",
        "--concurrency=4",
        "--without-mingle",
        "--without-gossip",
        f"--hostname={uuid4().hex}",
    ]
    with run_process([*CELERY_COMMAND, "worker", *options], build_environment(settings)) as process:
        yield process


@contextmanager
def run_beat(settings):
    """Start the scheduler, which dispatches retries. This scheduler class writes no schedule file."""
    command = [*CELERY_COMMAND, "beat", "--scheduler=celery.beat:Scheduler"]
    with run_process(command, build_environment(settings)) as process:
        yield process


@contextmanager
def run_redis(port):
    """Start an empty Redis server that the test may stop, and start again on the same `port`."""
    with run_process(["redis-server", "--bind", HOST, "--port", str(port), "--save", ""]) as process:
        wait_for_port(process, port)
        yield Server(process, f"redis://{HOST}:{port}")
