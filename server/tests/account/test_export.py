import json
from io import BytesIO
from zipfile import ZipFile

import pytest

from coincide.friends.models import FriendRequest
from tests.documents.helpers import PNG_CONTENT, disable_storage, insert_document, upload_document
from tests.factory import build_trip_body


@pytest.fixture
def user(signed_in_user):
    return signed_in_user


def download_export(client):
    with ZipFile(BytesIO(client.get("/me/export").content)) as archive:
        return {path: archive.read(path) for path in archive.namelist()}


@pytest.mark.parametrize(
    ("path", "url"),
    [
        ("profile.json", "/me"),
        ("trips.json", "/trips"),
        ("friends.json", "/friends"),
        ("circles.json", "/circles"),
        ("friend_requests_received.json", "/friend-requests"),
    ],
)
def test_exported_records_equal_api_response(client, factory, user, path, url):
    friend = factory.create_user()
    factory.create_friendship(user, friend)
    factory.create_trip(
        owner=user, notes="Café ☕", circle=factory.create_circle(owner=user, members=[friend])
    )
    factory.insert_rows(FriendRequest(sender_id=factory.create_user().id, recipient_id=user.id))

    assert json.loads(download_export(client)[path]) == client.get(url).json()


def test_document_is_exported_with_its_file_under_generated_name(client, factory, user):
    content = PNG_CONTENT * 50_000
    trip = factory.create_trip(owner=user)
    parts = {"extracted": '{"name": "Hotel"}'}
    document = upload_document(client, trip, content=content, fields={"name": "../x"}, parts=parts).json()

    export = download_export(client)

    file_path = f"documents/hotel-{document['id']}.png"
    assert json.loads(export["documents.json"]) == [
        {"document": document, "extracted": {"name": "Hotel"}, "filePath": file_path}
    ]
    assert export[file_path] == content


@pytest.mark.usefixtures("user")
def test_invites_are_exported(client):
    code = client.post("/invites").json()["code"]

    assert [invite["code"] for invite in json.loads(download_export(client)["invites.json"])] == [code]


def test_notifications_past_list_limit_are_exported(client, factory, run_jobs, user):
    friend = factory.create_user()
    factory.create_friendship(user, friend)
    for _ in range(11):
        factory.create_trip(owner=friend)
        client.post("/trips", json=build_trip_body())
    run_jobs()

    assert len(json.loads(download_export(client)["notifications.json"])) == 11 * 11


def test_export_holds_no_private_data_of_friend(client, factory, user):
    friend = factory.create_user()
    factory.create_friendship(user, friend)
    circle = factory.create_circle(owner=friend, members=[user])
    document = insert_document(factory, factory.create_trip(owner=friend, notes="Door code"))

    content = str(download_export(client))

    assert [
        value for value in (friend.email, circle.id, document.id, "Door code") if str(value) in content
    ] == []


def test_export_does_not_reveal_decline(client, factory, user):
    recipient = factory.create_user()
    factory.insert_rows(FriendRequest(sender_id=user.id, recipient_id=recipient.id))
    expected = download_export(client)

    client.delete(
        f"/friend-requests/{user.id}", headers=factory.create_auth_headers(recipient)
    ).raise_for_status()

    assert download_export(client) == expected


def test_export_during_storage_failure_is_503(client, factory, settings, user):
    insert_document(factory, factory.create_trip(owner=user))

    with disable_storage(settings):
        assert client.get("/me/export").status_code == 503
