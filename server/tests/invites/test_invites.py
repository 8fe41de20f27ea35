import re
from collections import Counter
from datetime import UTC, datetime, timedelta
from urllib.parse import quote

import pytest
from limits import RateLimitItemPerHour

from coincide.invites.models import Invite
from coincide.invites.tasks import delete_expired_invites
from tests.auth.helpers import get_error, map_concurrently
from tests.database import list_rows
from tests.invites.helpers import PAST_TIME, create_invite


def test_new_invite_has_unambiguous_code_and_link(client, factory):
    invite = client.post("/invites", headers=factory.create_auth_headers(factory.create_user())).json()

    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{10}", invite["code"])
    assert invite["url"] == f"https://coincide.example/i/{invite['code']}"


def test_new_invite_expires_in_seven_days(client, factory):
    invite = client.post("/invites", headers=factory.create_auth_headers(factory.create_user())).json()

    lifetime = datetime.fromisoformat(invite["expiresAt"]) - datetime.now(UTC)
    assert round(lifetime / timedelta(days=1)) == 7


def test_open_invite_limit_is_exact_under_concurrency(client, factory):
    inviter = factory.create_user()
    create_invite(factory, inviter=inviter, used_at=PAST_TIME)
    for _ in range(98):
        create_invite(factory, inviter=inviter)

    responses = map_concurrently(
        lambda headers: client.post("/invites", headers=headers), [factory.create_auth_headers(inviter)] * 6
    )

    assert Counter(response.status_code for response in responses) == {201: 2, 409: 4}


def test_list_holds_only_callers_open_invites_newest_first(client, factory):
    inviter, friend = factory.create_friends()
    older, newer = create_invite(factory, inviter=inviter), create_invite(factory, inviter=inviter)
    create_invite(factory, inviter=inviter, used_at=PAST_TIME)
    create_invite(factory, inviter=inviter, expires_at=PAST_TIME)
    create_invite(factory, inviter=friend)

    invites = client.get("/invites", headers=factory.create_auth_headers(inviter)).json()

    assert [invite["code"] for invite in invites] == [newer.code, older.code]


def test_lookup_reveals_only_inviter_name_and_expiry(client, factory):
    invite = create_invite(factory, inviter=factory.create_user(display_name="Ana"))

    preview = client.get(f"/invites/{invite.code}").json()

    assert preview.keys() == {"code", "inviterName", "expiresAt"}
    assert preview["inviterName"] == "Ana"


@pytest.mark.parametrize(
    "text",
    [
        "k7mq2xwp9d",
        " K7MQ2 XWP9D ",
        "K7MQ2-XWP9D",
        "coincide://i/K7MQ2XWP9D",
        "Join me: https://coincide.example/i/k7mq2xwp9d?source=chat",
    ],
)
def test_lookup_normalizes_code(client, factory, text):
    create_invite(factory, code="K7MQ2XWP9D")

    assert client.get(f"/invites/{quote(text, safe='')}").json()["code"] == "K7MQ2XWP9D"


@pytest.mark.parametrize("code", ["K7MQ2XWP9D", "%00", "%F0%9F%98%80"])
def test_unknown_code_is_invalid(client, code):
    assert get_error(client.get(f"/invites/{code}")) == (404, "invite_invalid")


@pytest.mark.parametrize("column", ["used_at", "expires_at"])
def test_used_or_expired_invite_is_invalid(client, factory, column):
    invite = create_invite(factory, **{column: PAST_TIME})

    assert get_error(client.get(f"/invites/{invite.code}")) == (404, "invite_invalid")


def test_lookup_is_rate_limited(client, monkeypatch):
    monkeypatch.setattr("coincide.invites.rate_limits.LOOKUPS_PER_IP", RateLimitItemPerHour(2))

    assert [client.get("/invites/K7MQ2XWP9D").status_code for _ in range(3)] == [404, 404, 429]


def test_revoked_invite_is_invalid(client, factory):
    inviter = factory.create_user()
    path = f"/invites/{create_invite(factory, inviter=inviter).code}"

    assert client.delete(path, headers=factory.create_auth_headers(inviter)).status_code == 204
    assert client.get(path).status_code == 404


def test_only_inviter_can_revoke(client, factory):
    inviter, friend = factory.create_friends()
    path = f"/invites/{create_invite(factory, inviter=inviter).code}"

    assert client.delete(path, headers=factory.create_auth_headers(friend)).status_code == 404
    assert client.get(path).status_code == 200


def test_cleanup_deletes_only_expired_unused_invites(context, factory):
    open_invite = create_invite(factory)
    used_invite = create_invite(factory, used_at=PAST_TIME, expires_at=PAST_TIME)
    create_invite(factory, expires_at=PAST_TIME)

    delete_expired_invites(context)

    assert set(list_rows(context, Invite.code)) == {open_invite.code, used_invite.code}
