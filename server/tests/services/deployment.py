"""The production entry points, with their own PostgreSQL, Redis, SMTP server and push gateway."""

import sys
from contextlib import ExitStack, contextmanager
from dataclasses import replace
from pathlib import Path
from tempfile import TemporaryFile

import httpx2

from coincide.context import AppContext
from dev import processes
from dev.adapters import create_dev_adapters
from dev.isolated_settings import create_isolated_settings
from dev.message_log import MemoryMessageLog
from dev.processes import HOST, TIMEOUT_SECONDS, LaunchOptions, reserve_port, wait_until
from tests.documents.helpers import list_stored_files
from tests.factory import Factory
from tests.outbox.helpers import drain_outbox
from tests.services.postgres import create_cluster, run_postgres
from tests.services.push_gateway import run_push_gateway
from tests.services.smtp import RecordingHandler, run_smtp_server


class Service:
    """Makes the context manager that `run_service` returns restartable. A stop kills its processes."""

    def __init__(self, run_service):
        self._run_service = run_service
        self._exit_stack = ExitStack()
        self._is_running = False

    def start(self):
        if not self._is_running:
            self.instance = self._exit_stack.enter_context(self._run_service())
            self._is_running = True

    def stop(self):
        self._exit_stack.close()
        self._is_running = False


class Deployment:
    def __init__(self, directory, cluster_directory, log_file, python_executable, extra_environment):
        postgres_port, redis_port, smtp_port, gateway_port, api_port = (reserve_port() for _ in range(5))
        self.settings = settings = create_isolated_settings(
            name="coincide", public_url="https://coincide.example", storage_directory=directory / "storage"
        )
        settings.database_url = f"postgresql://postgres@{HOST}:{postgres_port}/postgres"
        settings.redis_url = f"redis://{HOST}:{redis_port}"
        settings.push_gateway_url = f"http://{HOST}:{gateway_port}"
        # `poetry -C` can write a relative shebang, which fails in another working directory.
        self._cli_command = [python_executable, str(Path(python_executable).with_name("coincide"))]
        self.launch_options = options = LaunchOptions(
            python_executable=python_executable,
            serve_command=[*self._cli_command, "serve"],
            worker_module="coincide.worker",
            extra_environment={
                "SMTP_HOST": HOST,
                "SMTP_PORT": str(smtp_port),
                "SMTP_SECURITY": "none",
                "SMTP_USERNAME": "",
                "EMAIL_FROM": "hello@example.com",
                **extra_environment,
            },
            log_file=log_file,
        )
        self.client = create_http_client(f"http://{HOST}:{api_port}")
        self.websocket_url = f"ws://{HOST}:{api_port}/ws"
        self.context = AppContext(settings, create_dev_adapters(settings, MemoryMessageLog()))
        self.factory = Factory(self.context)
        self.smtp_handler = RecordingHandler()
        self.pushes = []
        self.gateway_port = gateway_port

        self.postgres = Service(lambda: run_postgres(cluster_directory, postgres_port))
        self.redis = Service(lambda: processes.run_redis(redis_port))
        self.smtp = Service(lambda: run_smtp_server(self.smtp_handler, smtp_port))
        self.gateway = Service(lambda: run_push_gateway(port=gateway_port, notifications=self.pushes))
        self.worker = Service(lambda: processes.run_worker(settings, options))
        self.beat = Service(lambda: processes.run_beat(settings, options))
        self.api = Service(lambda: processes.run_api(settings, options, port=api_port))
        self.services = [self.postgres, self.redis, self.smtp, self.gateway, self.worker, self.beat, self.api]

    def start_services(self):
        for service in self.services:
            service.start()

    def reset(self):
        """Restart the stopped services, and delete the rows, files, counters, messages and log."""
        self.start_services()
        drain_outbox(self.context)
        self.factory.delete_all_rows()
        self.context.adapters.file_storage.delete_files(list_stored_files(self.settings))
        for key in self.context.redis.scan_iter("*rate_limits*"):
            self.context.redis.delete(key)
        self.smtp_handler.envelopes.clear()
        self.pushes.clear()
        self.launch_options.log_file.truncate(0)

    def close(self):
        self.client.close()
        self.context.close()
        for service in reversed(self.services):
            service.stop()

    def run_command(self, *arguments):
        """Run `coincide` with `arguments` and return its output."""
        with TemporaryFile() as output_file:
            options = replace(self.launch_options, log_file=output_file)
            with processes.run_entry_point(
                [*self._cli_command, *arguments], self.settings, options
            ) as process:
                process.wait(TIMEOUT_SECONDS)
            output_file.seek(0)
            output = output_file.read().decode().strip()
        assert process.returncode == 0, output
        return output

    def read_log(self):
        return Path(self.launch_options.log_file.name).read_text()

    def wait_for_log(self, text, count=1):
        wait_until(lambda: self.read_log().count(text) >= count)

    def wait_for_workers(self, count):
        self.wait_for_log('"logger": "celery.apps.worker"', count)


def create_http_client(base_url):
    return httpx2.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False)


@contextmanager
def run_deployment(directory, *, python_executable=sys.executable, extra_environment=None):
    with create_cluster() as cluster_directory, (directory / "output.log").open("ab") as log_file:
        deployment = Deployment(
            directory, cluster_directory, log_file, python_executable, extra_environment or {}
        )
        try:
            deployment.postgres.start()
            deployment.run_command("migrate-database")
            deployment.start_services()
            deployment.wait_for_workers(1)
            yield deployment
        finally:
            deployment.close()
            print(deployment.read_log())
