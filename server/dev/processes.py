"""API, worker and Redis subprocesses for tests and benchmarks. Each listens on a loopback port."""

import json
import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import AbstractContextManager, contextmanager, suppress
from dataclasses import dataclass, field
from tempfile import TemporaryDirectory
from typing import IO, TypeVar
from uuid import uuid4

import ephemeral_port_reserve
import httpx2
import psutil

from coincide.config import Settings
from dev.isolated_settings import SERVER_DIRECTORY

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05

Process = subprocess.Popen[bytes]
ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class Server:
    process: Process
    url: str


@dataclass(frozen=True, kw_only=True)
class LaunchOptions:
    """The defaults select the development entry points, whose adapters are fakes."""

    python_executable: str = sys.executable
    serve_command: Sequence[str] = (sys.executable, "-m", "dev.serve")
    worker_module: str = "dev.worker"
    extra_environment: Mapping[str, str] = field(default_factory=dict)
    # None inherits the output of this process, which pytest shows after a failure.
    log_file: IO[bytes] | None = None


DEV_LAUNCH_OPTIONS = LaunchOptions()


def wait_until(condition: Callable[[], ResultT], timeout_seconds: float = TIMEOUT_SECONDS) -> ResultT:
    """Call `condition` until its result is truthy, and return that result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition={condition!r} was not met within {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def reserve_port() -> int:
    """Return a free port in the TIME_WAIT state, which the kernel assigns to no other socket for 60 s."""
    port: int = ephemeral_port_reserve.reserve(HOST)
    return port


def wait_for_port(process: Process, port: int) -> None:
    def is_listening() -> bool:
        if process.poll() is not None:
            raise subprocess.CalledProcessError(process.returncode, process.args)
        with socket.socket() as probe:
            return probe.connect_ex((HOST, port)) == 0

    wait_until(is_listening)


def build_environment(settings: Settings) -> dict[str, str]:
    """Return a variable for each field of `settings`. An empty value hides an inherited variable."""
    values = settings.model_dump(mode="json") | {"secret_key": settings.secret_key.get_secret_value()}
    return {
        name.upper(): (value or "") if isinstance(value, str | None) else json.dumps(value)
        for name, value in values.items()
    }


def kill_process_tree(process: Process) -> None:
    """Send SIGKILL to `process` and its descendants, and wait for `process` to exit."""
    if process.poll() is None:
        parent = psutil.Process(process.pid)
        for member in [parent, *parent.children(recursive=True)]:
            with suppress(psutil.NoSuchProcess):
                member.kill()
    process.wait()


@contextmanager
def run_process(
    command: Sequence[str], environment: Mapping[str, str] | None = None, log_file: IO[bytes] | None = None
) -> Iterator[Process]:
    """Start `command` in an empty directory, where it finds no `.env` file, and kill it on exit."""
    variables = {**os.environ, "PYTHONPATH": str(SERVER_DIRECTORY), **(environment or {})}
    with TemporaryDirectory() as directory:
        process = subprocess.Popen(command, cwd=directory, env=variables, stdout=log_file, stderr=log_file)
        try:
            yield process
        finally:
            kill_process_tree(process)


def run_entry_point(
    command: Sequence[str], settings: Settings, options: LaunchOptions
) -> AbstractContextManager[Process]:
    environment = {**build_environment(settings), **options.extra_environment}
    return run_process(command, environment, options.log_file)


@contextmanager
def run_api(
    settings: Settings,
    options: LaunchOptions = DEV_LAUNCH_OPTIONS,
    *,
    port: int | None = None,
    worker_count: int = 1,
) -> Iterator[Server]:
    port = port or reserve_port()
    url = f"http://{HOST}:{port}"
    command = [*options.serve_command, f"--host={HOST}", f"--port={port}", f"--workers={worker_count}"]
    with run_entry_point(command, settings, options) as process:
        wait_for_port(process, port)
        httpx2.get(f"{url}/health", timeout=TIMEOUT_SECONDS, trust_env=False).raise_for_status()
        yield Server(process, url)


def run_worker(
    settings: Settings, options: LaunchOptions = DEV_LAUNCH_OPTIONS
) -> AbstractContextManager[Process]:
    """Start a worker without waiting for it. Jobs stay in the outbox until it is ready."""
    arguments = ["worker", "--pool=threads", "--concurrency=4", "--without-gossip", "--without-mingle"]
    return run_celery([*arguments, f"--hostname={uuid4().hex}"], settings, options)


def run_beat(
    settings: Settings, options: LaunchOptions = DEV_LAUNCH_OPTIONS
) -> AbstractContextManager[Process]:
    """Start the scheduler, which dispatches retries."""
    return run_celery(["beat"], settings, options)


def run_celery(
    arguments: Sequence[str], settings: Settings, options: LaunchOptions
) -> AbstractContextManager[Process]:
    celery = [options.python_executable, "-m", "celery", "--quiet", f"--app={options.worker_module}"]
    return run_entry_point([*celery, *arguments], settings, options)


@contextmanager
def run_redis(port: int) -> Iterator[Server]:
    """Start an empty Redis server that the caller may stop, and start again on the same `port`."""
    with run_process(["redis-server", "--bind", HOST, "--port", str(port), "--save", ""]) as process:
        wait_for_port(process, port)
        yield Server(process, f"redis://{HOST}:{port}")
