"""The production API refuses input past each limit, names the limit, and stays under its memory cap."""

import json
from concurrent.futures import ThreadPoolExecutor
from itertools import chain, repeat
from threading import Event
from uuid import uuid4

import psutil
import pytest

from coincide.circles.models import Circle
from coincide.friends.models import Friendship
from coincide.trips.models import Trip
from coincide.users.models import User
from tests.auth.helpers import map_concurrently, request_code
from tests.documents.helpers import MULTIPART_FILE_START, MULTIPART_HEADERS, insert_document, upload_document
from tests.factory import build_trip_body
from tests.invites.helpers import create_invite
from tests.services.deployment import create_http_client

MEGABYTE = 1024 * 1024
MEMORY_CAP_MEGABYTES = 300
JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture(autouse=True)
def memory_cap(deployment):
    """Kill the API if its resident memory exceeds the cap, as a container runtime does."""
    process = psutil.Process(deployment.api.instance.process.pid)
    is_finished = Event()

    def enforce_memory_cap():
        while not is_finished.wait(0.005):
            if (megabytes := process.memory_info().rss // MEGABYTE) > MEMORY_CAP_MEGABYTES:
                deployment.api.stop()
                raise MemoryError(f"The API used {megabytes} MB; the cap is {MEMORY_CAP_MEGABYTES} MB")

    with ThreadPoolExecutor() as executor:
        monitor = executor.submit(enforce_memory_cap)
        yield
        is_finished.set()
        monitor.result()


@pytest.fixture
def factory(deployment):
    return deployment.factory


@pytest.fixture
def user(factory):
    return factory.create_user()


@pytest.fixture
def trip(factory, user):
    return factory.create_trip(owner=user)


@pytest.fixture
def client(deployment, factory, user):
    with create_http_client(deployment.client.base_url) as client:
        client.headers.update(factory.create_auth_headers(user))
        yield client


def generate_body_larger_than_cap():
    return repeat(bytes(MEGABYTE), MEMORY_CAP_MEGABYTES + 1)


def build_object_of_unknown_keys():
    return {f"{index:x}": 0 for index in range(100_000)}


def get_status_and_detail(response):
    return response.status_code, response.json()["detail"]


def test_json_body_of_exactly_1_megabyte_is_accepted(client):
    body = json.dumps(build_trip_body()).ljust(MEGABYTE)

    assert client.post("/trips", content=body, headers=JSON_HEADERS).status_code == 201


@pytest.mark.parametrize(
    "build_body",
    [lambda: bytes(MEGABYTE + 1), generate_body_larger_than_cap],
    ids=["declared length", "chunked"],
)
def test_json_body_limit_is_named_in_error(client, build_body):
    response = client.post("/trips", content=build_body(), headers=JSON_HEADERS)

    assert response.status_code == 413
    assert response.json() == {"code": "body_too_large", "detail": "A JSON body may be at most 1 MB"}


@pytest.mark.parametrize(
    ("path", "build_body"),
    [
        ("/waitlist", build_object_of_unknown_keys),
        ("/circles", lambda: {"name": "Uni", "memberIds": [0] * 500_000}),
        ("/cities/match", lambda: {"locations": [0] * 500_000}),
        ("/contacts/match", lambda: {"emailHashes": [0] * 500_000, "phoneHashes": []}),
        ("/notifications/read", lambda: {"ids": [0] * 500_000}),
    ],
)
def test_concurrent_bodies_with_many_errors_are_refused(client, path, build_body):
    responses = map_concurrently(lambda body: client.post(path, json=body), [build_body()] * 5)

    assert {response.status_code for response in responses} == {422}


@pytest.mark.parametrize(
    "build_fields",
    [build_object_of_unknown_keys, lambda: {"segments": [0] * 500_000}],
    ids=["unknown fields", "segments"],
)
def test_concurrent_document_edits_with_many_errors_are_refused(client, factory, trip, build_fields):
    path = f"/documents/{insert_document(factory, trip, type='flight').id}"

    responses = map_concurrently(lambda body: client.patch(path, json=body), [{"fields": build_fields()}] * 3)

    assert {response.status_code for response in responses} == {422}


def test_refused_bodies_do_not_accumulate(client):
    body = build_object_of_unknown_keys()

    assert {client.post("/trips", json=body).status_code for _ in range(30)} == {422}


def test_deeply_nested_json_is_refused(client):
    assert client.post("/trips", content="[" * MEGABYTE, headers=JSON_HEADERS).status_code == 400


def test_file_size_limit_is_named_in_error(client, trip):
    body = chain([MULTIPART_FILE_START], generate_body_larger_than_cap())

    response = client.post(f"/trips/{trip.id}/documents", content=body, headers=MULTIPART_HEADERS)

    assert get_status_and_detail(response) == (413, "A file may be at most 15 MB")


def test_files_per_trip_limit_is_named_in_error(client, factory, trip):
    for _ in range(100):
        insert_document(factory, trip)

    assert get_status_and_detail(upload_document(client, trip)) == (409, "A trip may have at most 100 files")


def test_storage_limit_is_named_in_error(client, factory, trip):
    insert_document(factory, trip, byte_count=2048 * MEGABYTE - 1)

    assert get_status_and_detail(upload_document(client, trip)) == (409, "A user may store at most 2 GB")


def test_booking_text_limit_is_named_in_error(client, trip):
    response = upload_document(client, trip, parts={"extracted": json.dumps({"text": "x" * 100_000})})

    assert get_status_and_detail(response) == (
        422,
        "body.extracted: String should have at most 100000 characters",
    )


def test_trip_limit_is_named_in_error(client, factory, trip):
    values = {
        name: getattr(trip, name) for name in ("owner_id", "title", "city_id", "start_date", "end_date")
    }
    factory.insert_rows(*(Trip(id=uuid4(), visibility="private", **values) for _ in range(4999)))

    response = client.post("/trips", json=build_trip_body())

    assert get_status_and_detail(response) == (409, "A user may have at most 5000 trips")


def test_friend_limit_is_named_in_error(client, factory, user):
    friends = [User(email=f"friend{index}@example.com", display_name="Ben") for index in range(1000)]
    factory.insert_rows(*friends)
    factory.insert_rows(*(Friendship(user_id=user.id, friend_id=friend.id) for friend in friends))
    invite = create_invite(factory, inviter=factory.create_user())

    response = client.post(f"/invites/{invite.code}/redeem")

    assert get_status_and_detail(response) == (409, "A user may have at most 1000 friends")


def test_circle_limit_is_named_in_error(client, factory, user):
    factory.insert_rows(*(Circle(owner_id=user.id, name="Uni") for _ in range(100)))

    response = client.post("/circles", json={"name": "Uni", "memberIds": []})

    assert get_status_and_detail(response) == (409, "A user may have at most 100 circles")


def test_open_invite_limit_is_named_in_error(client, factory, user):
    for _ in range(100):
        create_invite(factory, inviter=user)

    assert get_status_and_detail(client.post("/invites")) == (409, "A user may have at most 100 open invites")


def test_contact_hash_limit_is_named_in_error(client):
    hashes = [f"{index:064x}" for index in range(5000)]
    for _ in range(4):
        client.post("/contacts/match", json={"emailHashes": hashes, "phoneHashes": []}).raise_for_status()

    response = client.post("/contacts/match", json={"emailHashes": hashes[:1], "phoneHashes": []})

    assert get_status_and_detail(response) == (429, "The limit for contact_hashes is 20000 per 1 day")


def test_sign_in_code_limit_is_named_in_error(client):
    for _ in range(5):
        request_code(client).raise_for_status()

    response = request_code(client)

    assert get_status_and_detail(response) == (
        429,
        "The limit is 5 sign-in code sends per e-mail address per hour",
    )
