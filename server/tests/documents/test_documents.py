from uuid import uuid4

import pytest

from tests.documents.helpers import (
    JPEG_CONTENT,
    PDF_CONTENT,
    PNG_CONTENT,
    insert_document,
    list_stored_files,
    upload_document,
)

FIELDS_BY_TYPE = {
    "flight": {
        "confirmation": "X7K2PQ",
        "segments": [
            {
                "flightNo": "BA486",
                "depAirport": "LHR",
                "arrAirport": "BCN",
                "depDate": "2030-06-01",
                "depTime": "22:20",
                "arrDate": "2030-06-02",
                "arrTime": "01:25",
                "boardingTime": None,
            }
        ],
    },
    "hotel": {
        "name": "Hotel Avenida",
        "address": "Av. da Liberdade 1\n1250-096 Lisboa",
        "lat": 38.72,
        "lng": -9.14,
        "checkInDate": "2030-06-03",
        "checkInTime": "15:00",
        "checkOutDate": "2030-06-06",
        "checkOutTime": "11:00",
        "confirmation": "4711",
    },
    "visa": {"country": "India", "validFrom": "2030-01-01", "validTo": "2030-12-31", "number": "V123"},
    "reservation": {"venue": "Café São Bento", "date": "2030-06-04", "time": "20:30", "confirmation": None},
}
REPLAY_HEADERS = {"Idempotency-Key": "mutation-1"}


@pytest.fixture
def document_url(factory, trip):
    document = insert_document(factory, trip, fields={"name": "Avenida", "confirmation": "4711"})
    return f"/documents/{document.id}"


@pytest.mark.parametrize(("document_type", "fields"), FIELDS_BY_TYPE.items())
def test_uploaded_document_is_listed_with_its_fields(client, trip, document_type, fields):
    response = upload_document(client, trip, fields=fields, parts={"type": document_type})

    assert (response.status_code, response.json()["fields"]) == (201, fields)
    assert client.get("/documents").json() == [response.json()]


def test_omitted_fields_are_null(client, trip):
    response = upload_document(client, trip, parts={"type": "visa"})

    assert response.json()["fields"] == dict.fromkeys(FIELDS_BY_TYPE["visa"])


def test_trip_lists_only_its_documents(client, factory, owner, trip):
    document = insert_document(factory, trip)
    insert_document(factory, factory.create_trip(owner=owner))

    assert [item["id"] for item in client.get(f"/trips/{trip.id}/documents").json()] == [str(document.id)]


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [(PDF_CONTENT, "application/pdf"), (PNG_CONTENT * 50_000, "image/png"), (JPEG_CONTENT, "image/jpeg")],
    ids=["pdf", "png", "jpeg"],
)
def test_file_is_returned_with_type_of_its_content(client, trip, content, expected_type):
    document = upload_document(client, trip, content=content).json()

    response = client.get(f"/documents/{document['id']}/file")

    assert (document["mimeType"], document["byteCount"]) == (expected_type, len(content))
    assert (response.headers["Content-Type"], response.content) == (expected_type, content)


def test_file_response_forbids_sniffing_and_caching(client, document_url):
    headers = client.get(f"{document_url}/file").headers

    assert (headers["X-Content-Type-Options"], headers["Cache-Control"]) == ("nosniff", "private, no-store")


@pytest.mark.parametrize(
    "parts",
    [
        {"id": "1"},
        {"type": "ticket"},
        {"fields": "{"},
        {"fields": "[]"},
        {"fields": "[" * 5000},
        {"fields": '{"venue": "Not a hotel field"}'},
        {"fields": '{"checkInTime": "24:00"}'},
        {"fields": '{"checkInDate": "2030-02-30"}'},
        {"fields": '{"lat": NaN}'},
        {"fields": '{"lat": "nan"}'},
        {"fields": '{"name": "\\u0000"}'},
        {"fields": '{"name": "\\ud800"}'},
        {"extracted": "not JSON"},
    ],
    ids=lambda parts: str(parts)[:50],
)
def test_invalid_part_is_refused_before_storing(client, settings, trip, parts):
    response = upload_document(client, trip, parts=parts)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")
    assert list_stored_files(settings) == []


def test_edits_of_different_fields_are_merged(client, document_url):
    client.patch(document_url, json={"fields": {"checkInTime": "15:00"}})

    fields = client.patch(document_url, json={"fields": {"confirmation": None}}).json()["fields"]

    assert (fields["name"], fields["checkInTime"], fields["confirmation"]) == ("Avenida", "15:00", None)


def test_edit_with_field_of_another_type_is_refused(client, document_url):
    response = client.patch(document_url, json={"fields": {"venue": "Ramiro"}})

    assert response.status_code == 422
    assert "body.fields.venue" in response.json()["detail"]


def test_replayed_upload_stores_one_file(client, settings, trip):
    parts = {"id": str(uuid4())}
    expected = upload_document(client, trip, parts=parts, headers=REPLAY_HEADERS).json()

    response = upload_document(client, trip, parts=parts, headers=REPLAY_HEADERS)

    assert response.json() == expected
    assert len(list_stored_files(settings)) == 1


def test_replayed_upload_does_not_restore_deleted_document(client, trip):
    parts = {"id": str(uuid4())}
    upload_document(client, trip, parts=parts, headers=REPLAY_HEADERS)
    client.delete(f"/documents/{parts['id']}").raise_for_status()

    upload_document(client, trip, parts=parts, headers=REPLAY_HEADERS)

    assert client.get("/documents").json() == []


def test_replayed_edit_keeps_later_edit(client, document_url):
    client.patch(document_url, json={"fields": {"name": "First"}}, headers=REPLAY_HEADERS)
    client.patch(document_url, json={"fields": {"name": "Second"}})

    response = client.patch(document_url, json={"fields": {"name": "First"}}, headers=REPLAY_HEADERS)

    assert response.json()["fields"]["name"] == "Second"


def test_replayed_deletion_succeeds(client, document_url):
    client.delete(document_url, headers=REPLAY_HEADERS)

    assert client.delete(document_url, headers=REPLAY_HEADERS).status_code == 204


def test_reused_id_does_not_replace_file(client, factory, trip):
    document = insert_document(factory, trip)

    response = upload_document(client, trip, content=PNG_CONTENT, parts={"id": str(document.id)})

    assert response.json()["code"] == "document_id_conflict"
    assert client.get(f"/documents/{document.id}/file").content == PDF_CONTENT
