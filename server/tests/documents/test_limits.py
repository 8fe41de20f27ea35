import asyncio

import httpx2
import pytest

from tests.documents.helpers import (
    MULTIPART_FILE_START,
    MULTIPART_HEADERS,
    PDF_CONTENT,
    insert_document,
    list_stored_files,
    upload_document,
)

MEGABYTE = 1024 * 1024
UPLOAD_PATHS = ["/trips/{trip_id}/documents", "/documents/text"]


def stream_large_upload(app, url, headers):
    """Stream a 100 MB file chunk by chunk. Return the response and the number of megabytes that were read."""
    read_megabytes = 0

    async def generate_body():
        nonlocal read_megabytes
        yield MULTIPART_FILE_START
        while read_megabytes < 100:
            read_megabytes += 1
            yield bytes(MEGABYTE)

    async def send_request():
        async with httpx2.AsyncClient(
            transport=httpx2.ASGITransport(app), base_url="http://testserver"
        ) as client:
            return await client.post(url, content=generate_body(), headers=MULTIPART_HEADERS | headers)

    response = asyncio.run(send_request())
    return response, read_megabytes


def test_file_of_exactly_15_megabytes_is_accepted(client, trip):
    assert upload_document(client, trip, content=PDF_CONTENT.ljust(15 * MEGABYTE)).status_code == 201


def test_file_one_byte_past_limit_is_refused(client, trip):
    response = upload_document(client, trip, content=PDF_CONTENT.ljust(15 * MEGABYTE + 1))

    assert response.status_code == 413
    assert response.json() == {"code": "file_too_large", "detail": "A file may be at most 15 MB"}


@pytest.mark.parametrize("path", UPLOAD_PATHS)
@pytest.mark.parametrize(
    ("length_header", "expected_megabytes"),
    [({"Content-Length": str(100 * MEGABYTE)}, 0), ({}, 16)],
    ids=["declared length", "chunked"],
)
def test_large_body_is_refused_before_it_is_read(
    client, factory, owner, trip, path, length_header, expected_megabytes
):
    headers = factory.create_auth_headers(owner) | length_header

    response, read_megabytes = stream_large_upload(client.app, path.format(trip_id=trip.id), headers)

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")
    assert read_megabytes == expected_megabytes


@pytest.mark.parametrize("path", UPLOAD_PATHS)
def test_body_is_not_read_before_authentication(client, trip, path):
    response, read_megabytes = stream_large_upload(client.app, path.format(trip_id=trip.id), {})

    assert (response.status_code, read_megabytes) == (401, 0)


def test_json_route_keeps_application_body_limit(client, factory, trip):
    document = insert_document(factory, trip)

    response = client.patch(f"/documents/{document.id}", json={"fields": {"name": "x" * MEGABYTE}})

    assert response.status_code == 413


@pytest.mark.parametrize("content", [b"", b"GIF89a", b"<html>%PDF-1.7</html>"])
def test_other_content_named_pdf_is_refused(client, settings, trip, content):
    response = upload_document(client, trip, content=content)

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_file_type")
    assert list_stored_files(settings) == []


@pytest.mark.parametrize(
    ("content_type", "expected_status"),
    [("application/json", 422), ("multipart/form-data", 400), ("multipart/form-data; boundary=a", 400)],
)
def test_malformed_form_is_refused(client, trip, content_type, expected_status):
    response = client.post(
        f"/trips/{trip.id}/documents", content=b"{}", headers={"Content-Type": content_type}
    )

    assert response.status_code == expected_status


def test_trip_holds_at_most_100_files(client, factory, owner, trip):
    for _ in range(100):
        insert_document(factory, trip)

    response = upload_document(client, trip)

    assert response.json() == {
        "code": "document_limit_reached",
        "detail": "A trip may have at most 100 files",
    }
    assert upload_document(client, factory.create_trip(owner=owner)).status_code == 201


def test_user_stores_at_most_2_gigabytes_across_trips(client, factory, owner, trip):
    insert_document(factory, factory.create_trip(owner=owner), byte_count=2048 * MEGABYTE - len(PDF_CONTENT))
    upload_document(client, trip).raise_for_status()

    response = upload_document(client, trip)

    assert response.json() == {"code": "storage_limit_reached", "detail": "A user may store at most 2 GB"}
