"""The landing page's inviter name, the export and the calendar feed are tested with their features."""

import json
from datetime import UTC, datetime
from urllib.parse import quote

import pytest

from coincide.emails.rendering import render_email
from tests.auth.helpers import EMAIL, get_error
from tests.documents.helpers import insert_document, upload_document
from tests.factory import build_trip_body

MARKUP = '"><script>alert(1)'
# JSON can escape half of a surrogate pair, which UTF-8 cannot encode. Schemathesis generates none.
LONE_SURROGATE = "\ud83d"


@pytest.fixture
def trip(factory, signed_in_user):
    return factory.create_trip(owner=signed_in_user)


def test_landing_page_does_not_reflect_markup_in_code(client):
    response = client.get(f"/i/{quote(MARKUP)}")

    assert 'href="coincide://i/SCRIPTALERT1"' in response.text


def test_html_email_escapes_variables():
    email = render_email(
        "waitlist_invite",
        recipient=EMAIL,
        subject=MARKUP,
        code=MARKUP,
        url=MARKUP,
        expires_at=datetime.now(UTC),
    )

    assert "<script>" not in email.html


@pytest.mark.parametrize("path", ["/auth/code", "/waitlist"])
@pytest.mark.parametrize("separator", ["\r\nBcc: ", ", ", "\u2028"])
def test_address_cannot_add_email_recipient(client, path, separator):
    response = client.post(path, json={"email": f"{EMAIL}{separator}eve@example.com"})

    assert get_error(response) == (422, "invalid_input")


def test_download_file_name_holds_no_user_text(client, trip):
    document_id = upload_document(client, trip, fields={"name": '../"; filename="a.html'}).json()["id"]

    response = client.get(f"/documents/{document_id}/file")

    assert response.headers["Content-Disposition"] == f'attachment; filename="hotel-{document_id}.pdf"'


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/trips", build_trip_body(title=LONE_SURROGATE)),
        ("POST", "/trips", build_trip_body(cityId=LONE_SURROGATE)),
        ("POST", "/auth/code", {"email": f"{LONE_SURROGATE}@example.com"}),
        ("POST", "/auth/verify", {"email": EMAIL, "code": LONE_SURROGATE}),
        ("POST", "/auth/google", {"idToken": LONE_SURROGATE}),
        ("POST", "/friend-requests", {"matchToken": LONE_SURROGATE}),
        ("POST", "/cities/match", {"locations": [LONE_SURROGATE]}),
        ("PATCH", "/me", {"phoneNumber": LONE_SURROGATE}),
        ("PATCH", "/me", {LONE_SURROGATE: "Ana"}),
        ("PATCH", "/documents/{document_id}", {"fields": {"name": LONE_SURROGATE}}),
        ("PATCH", "/documents/{document_id}", {"fields": {LONE_SURROGATE: "Ritz"}}),
    ],
)
def test_lone_surrogate_is_refused(client, factory, trip, method, path, body):
    url = path.format(document_id=insert_document(factory, trip).id)

    response = client.request(
        method, url, content=json.dumps(body), headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422


@pytest.mark.parametrize("title", ["\u200b", "\u200d \ufeff", "\ufe0f", "\u3164", "\u2800"], ids=ascii)
def test_title_without_visible_character_is_refused(client, trip, title):
    assert get_error(client.patch(f"/trips/{trip.id}", json={"title": title})) == (422, "invalid_input")


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [("PATCH", "/me", {"displayName": "\u200b"}), ("POST", "/circles", {"name": "\u200b", "memberIds": []})],
)
@pytest.mark.usefixtures("signed_in_user")
def test_name_without_visible_character_is_refused(client, method, path, body):
    assert get_error(client.request(method, path, json=body)) == (422, "invalid_input")


# U+1FAE9 is an emoji that is newer than Python 3.11's Unicode database.
@pytest.mark.parametrize("title", ["👩\u200d👧", "\U0001fae9", "दिल्ली", "?"], ids=ascii)
def test_title_of_symbols_or_combined_characters_is_accepted(client, trip, title):
    assert client.patch(f"/trips/{trip.id}", json={"title": title}).json()["title"] == title
