import subprocess
import sys
import sysconfig
import venv
from zipfile import ZipFile

import pytest

from dev.isolated_settings import SERVER_DIRECTORY
from tests.deployment.main_job import verify_main_job
from tests.services.deployment import create_http_client, run_deployment


def run_pip(*arguments):
    options = ["--no-deps", "--no-index", "--disable-pip-version-check"]
    subprocess.run([sys.executable, "-m", "pip", *arguments, *options], check=True)


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("wheel")
    run_pip("wheel", "--no-build-isolation", f"--wheel-dir={output_directory}", SERVER_DIRECTORY)
    return next(output_directory.glob("*.whl"))


def test_wheel_holds_every_file_of_package_and_nothing_else(wheel_path):
    expected_names = {
        path.relative_to(SERVER_DIRECTORY).as_posix()
        for path in (SERVER_DIRECTORY / "coincide").rglob("[!.]*")
        if path.is_file() and "__pycache__" not in path.parts
    }

    with ZipFile(wheel_path) as wheel:
        assert {name for name in wheel.namelist() if ".dist-info/" not in name} == expected_names


def test_installed_wheel_runs_main_job(wheel_path, tmp_path):
    venv.create(tmp_path / "venv", symlinks=True)
    python_executable = str(tmp_path / "venv/bin/python")
    run_pip(f"--python={python_executable}", "install", wheel_path)
    # This provides the dependencies but not the checkout, because Python ignores .pth files on PYTHONPATH.
    environment = {"PYTHONPATH": sysconfig.get_path("purelib")}

    with (
        run_deployment(
            tmp_path, python_executable=python_executable, extra_environment=environment
        ) as deployment,
        create_http_client(deployment.client.base_url) as second_client,
    ):
        verify_main_job(deployment, deployment.client, second_client)
