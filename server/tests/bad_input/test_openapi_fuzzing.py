"""Schemathesis sends valid and invalid requests to every operation. FUZZ_EXAMPLE_COUNT lengthens the run."""

import os
import sys
from pathlib import Path

import pytest

from dev.processes import run_process
from tests.documents.helpers import insert_document

# Random examples, which follow the boundary values that Schemathesis derives from each schema.
EXAMPLES_PER_OPERATION = os.environ.get("FUZZ_EXAMPLE_COUNT", "10")


def create_config_variables(factory):
    """Insert the resources that schemathesis.toml refers to."""
    user, friend = factory.create_friends()
    trip = factory.create_trip(owner=user)
    return {
        "TOKEN": factory.create_token(user),
        "SIGN_OUT_TOKEN": factory.create_token(user),
        "DELETE_ACCOUNT_TOKEN": factory.create_token(factory.create_user()),
        "CIRCLE_ID": str(factory.create_circle(owner=user, members=[friend]).id),
        "DOCUMENT_ID": str(insert_document(factory, trip).id),
        "FRIEND_ID": str(friend.id),
        "TRIP_ID": str(trip.id),
    }


# Deletions run separately, because they remove the resources of the other operations.
@pytest.mark.parametrize("operation_filter", ["--exclude-method=DELETE", "--include-method=DELETE"])
def test_no_operation_answers_with_server_error(deployment, operation_filter):
    # Schemathesis's pytest plugin gives all operations one node id under pytest 9.2.
    command = [
        sys.executable,
        Path(sys.executable).with_name("schemathesis"),
        f"--config-file={Path(__file__).with_name('schemathesis.toml')}",
        "run",
        f"{deployment.api.instance.url}/openapi.json",
        "--checks=not_a_server_error,response_schema_conformance",
        "--phases=coverage,fuzzing",
        f"--max-examples={EXAMPLES_PER_OPERATION}",
        operation_filter,
    ]

    with run_process(command, create_config_variables(deployment.factory)) as process:
        assert process.wait() == 0
