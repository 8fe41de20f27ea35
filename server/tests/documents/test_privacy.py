import pytest

from tests.documents.helpers import insert_document, list_stored_files, upload_document
from tests.recorders import record_events


@pytest.fixture
def friend(factory, owner):
    friend = factory.create_user()
    factory.create_friendship(owner, friend)
    return friend


@pytest.fixture
def friend_headers(factory, friend):
    return factory.create_auth_headers(friend)


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/trips/{trip_id}/documents"),
        ("GET", "/documents/{document_id}/file"),
        ("PATCH", "/documents/{document_id}"),
        ("DELETE", "/documents/{document_id}"),
    ],
)
def test_friend_gets_same_404_with_and_without_document(client, factory, trip, friend_headers, method, path):
    document = insert_document(factory, trip)
    url = path.format(trip_id=trip.id, document_id=document.id)

    response = client.request(method, url, json={"fields": {}}, headers=friend_headers)
    client.delete(f"/documents/{document.id}").raise_for_status()

    assert response.status_code == 404
    assert response.json() == client.request(method, url, json={"fields": {}}, headers=friend_headers).json()


def test_friend_cannot_upload_to_visible_trip(client, settings, trip, friend_headers):
    assert upload_document(client, trip, headers=friend_headers).status_code == 404
    assert list_stored_files(settings) == []


@pytest.mark.parametrize("path", ["/documents", "/map", "/trips/{trip_id}"])
def test_upload_changes_no_response_of_friend(client, trip, friend_headers, path):
    url = path.format(trip_id=trip.id)
    expected = client.get(url, headers=friend_headers).json()

    upload_document(client, trip).raise_for_status()

    assert client.get(url, headers=friend_headers).json() == expected


def test_document_id_of_another_user_does_not_conflict(client, factory, trip, friend, friend_headers):
    parts = {"id": str(insert_document(factory, trip).id)}

    response = upload_document(client, factory.create_trip(owner=friend), parts=parts, headers=friend_headers)

    assert response.status_code == 201


@pytest.mark.usefixtures("friend")
def test_events_go_to_owner_only(client, context, owner, trip):
    with record_events(context) as events:
        document_id = upload_document(client, trip).json()["id"]
        client.patch(f"/documents/{document_id}", json={"fields": {"name": "Avenida"}})
        client.delete(f"/documents/{document_id}")

    assert events == {owner.id: {"documents"}}


def test_file_key_starts_with_owner_id(client, settings, owner, trip):
    upload_document(client, trip)

    assert [key.split("/")[0] for key in list_stored_files(settings)] == [str(owner.id)]
