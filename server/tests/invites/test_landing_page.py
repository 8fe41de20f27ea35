import re

import pytest
from limits import RateLimitItemPerHour

from tests.invites.helpers import PAST_TIME, create_invite

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


def list_links(response):
    return re.findall(r'<a [^>]*href="([^"]+)"', response.text)


def test_page_shows_inviter_code_and_app_link(client, factory):
    invite = create_invite(factory, inviter=factory.create_user(display_name="Priya"))

    response = client.get(f"/i/{invite.code.lower()}")

    assert "<h1>Priya invited" in response.text
    assert f">{invite.code}<" in response.text
    assert list_links(response) == [f"coincide://i/{invite.code}"]


def test_opening_page_does_not_consume_invite(client, factory):
    path = f"/i/{create_invite(factory).code}"

    assert [client.get(path).status_code for _ in range(2)] == [200, 200]


def test_inviter_name_is_escaped(client, factory):
    invite = create_invite(factory, inviter=factory.create_user(display_name='"><b>Ana'))

    html = client.get(f"/i/{invite.code}").text

    assert "<b>" not in html
    assert 'content="&#34;&gt;&lt;b&gt;Ana' in html


def test_used_invite_shows_invalid_page_without_inviter_name(client, factory):
    invite = create_invite(factory, inviter=factory.create_user(display_name="Priya"), used_at=PAST_TIME)

    response = client.get(f"/i/{invite.code}")

    assert response.status_code == 404
    assert "This invite is no longer valid" in response.text
    assert "Priya" not in response.text


def test_page_links_to_configured_stores(client, factory, settings):
    settings.app_store_url, settings.play_store_url = "https://apple.example", "https://play.example"

    response = client.get(f"/i/{create_invite(factory).code}")

    assert list_links(response)[1:] == ["https://apple.example", "https://play.example"]


def test_page_has_security_headers(client, factory):
    headers = client.get(f"/i/{create_invite(factory).code}").headers

    assert headers["Content-Security-Policy"].startswith("default-src 'none';")
    assert headers["Referrer-Policy"] == "no-referrer"


def test_stylesheet_resources_are_served_from_same_origin(client):
    file_names = re.findall(r"url\('([^']+)'\)", client.get("/static/landing_page.css").text)

    assert {client.get(f"/static/{file_name}").status_code for file_name in file_names} == {200}


def test_page_shares_the_lookup_rate_limit(client, factory, monkeypatch):
    monkeypatch.setattr("coincide.invites.rate_limits.LOOKUPS_PER_IP", RateLimitItemPerHour(1))
    invite = create_invite(factory)
    client.get(f"/invites/{invite.code}")

    response = client.get(f"/i/{invite.code}")

    assert response.status_code == 429
    assert "Retry-After" in response.headers
    assert "<h1>Please try again later" in response.text


def test_apple_association_names_app_and_invite_path(client, settings):
    settings.apple_team_id = "TEAM123456"

    assert client.get(APPLE_PATH).json()["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.app.coincide"], "components": [{"/": "/i/*"}]}
    ]


def test_android_association_names_package_and_certificates(client, settings):
    settings.android_certificate_fingerprints = ["AB:CD"]

    [statement] = client.get(ANDROID_PATH).json()

    assert statement["relation"] == ["delegate_permission/common.handle_all_urls"]
    assert statement["target"]["package_name"] == "app.coincide"
    assert statement["target"]["sha256_cert_fingerprints"] == ["AB:CD"]


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_unconfigured_association_file_is_not_found(client, path):
    assert client.get(path).status_code == 404
