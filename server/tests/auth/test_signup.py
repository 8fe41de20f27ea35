from datetime import timedelta

import pytest

from coincide.friends.models import Friendship
from coincide.invites.models import WaitlistEntry
from coincide.users.models import User
from tests.auth.helpers import EMAIL, get_error, map_concurrently, obtain_signup_token, sign_up
from tests.database import list_rows
from tests.invites.helpers import PAST_TIME, create_invite


def test_new_member_sees_inviter_trips_immediately(client, factory):
    inviter = factory.create_user()
    trip = factory.create_trip(owner=inviter)
    invite = create_invite(factory, inviter=inviter)

    token = sign_up(client, obtain_signup_token(client), invite.code).json()["token"]

    trips = client.get("/map", headers={"Authorization": f"Bearer {token}"}).json()
    assert [item["id"] for item in trips] == [str(trip.id)]


def test_signup_returns_submitted_profile(client, factory):
    fields = {"displayName": "Ben Okafor", "homeCityId": "LIS", "isDiscoverable": False}

    response = sign_up(client, obtain_signup_token(client), create_invite(factory).code, **fields)

    assert response.json()["user"].items() >= {**fields, "email": EMAIL, "units": "metric"}.items()


def test_signup_records_inviter(client, context, factory):
    inviter = factory.create_user()

    sign_up(client, obtain_signup_token(client), create_invite(factory, inviter=inviter).code)

    assert [user.invited_by for user in list_rows(context, User) if user.email == EMAIL] == [inviter.id]


def test_operator_invite_creates_no_friendship(client, context, factory):
    factory.create_user()

    response = sign_up(client, obtain_signup_token(client), create_invite(factory).code)

    assert response.status_code == 200
    assert list_rows(context, Friendship) == []


def test_signup_accepts_invite_link(client, factory):
    link = f"https://coincide.example/i/{create_invite(factory).code}"

    assert sign_up(client, obtain_signup_token(client), link).status_code == 200


def test_signup_deletes_waitlist_entry(client, context, factory):
    factory.insert_rows(WaitlistEntry(email=EMAIL))

    sign_up(client, obtain_signup_token(client), create_invite(factory).code)

    assert list_rows(context, WaitlistEntry) == []


@pytest.mark.parametrize("column", ["used_at", "expires_at"])
def test_closed_invite_creates_no_account(client, context, factory, column):
    invite = create_invite(factory, **{column: PAST_TIME})

    response = sign_up(client, obtain_signup_token(client), invite.code)

    assert get_error(response) == (404, "invite_invalid")
    assert list_rows(context, User) == []


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"homeCityId": "NOWHERE"}, "city_unknown"),
        ({"displayName": "  "}, "invalid_input"),
        ({"displayName": "B\x00en"}, "invalid_input"),
    ],
)
def test_invalid_profile_leaves_invite_open(client, factory, fields, expected_code):
    invite = create_invite(factory)

    response = sign_up(client, obtain_signup_token(client), invite.code, **fields)

    assert get_error(response) == (422, expected_code)
    assert client.get(f"/invites/{invite.code}").status_code == 200


def test_inviter_at_friend_limit_rolls_back_signup(client, context, factory, monkeypatch):
    monkeypatch.setattr("coincide.friends.service.MAX_FRIENDS_PER_USER", 1)
    inviter, _friend = factory.create_friends()
    invite = create_invite(factory, inviter=inviter)

    response = sign_up(client, obtain_signup_token(client), invite.code)

    assert get_error(response) == (409, "friend_limit_reached")
    assert EMAIL not in list_rows(context, User.email)
    assert client.get(f"/invites/{invite.code}").status_code == 200


@pytest.mark.parametrize("has_inviter", [True, False])
def test_concurrent_signups_consume_invite_once(client, context, factory, has_inviter):
    member = factory.create_user()
    invite = create_invite(factory, inviter=member if has_inviter else None)
    tokens = [obtain_signup_token(client, f"user{index}@example.com") for index in range(6)]

    responses = map_concurrently(lambda token: sign_up(client, token, invite.code), tokens)

    assert sorted(response.status_code for response in responses) == [200] + [404] * 5
    assert len(list_rows(context, User)) == 2


def test_concurrent_retries_sign_in_to_one_account(client, factory):
    token, invite = obtain_signup_token(client), create_invite(factory)

    responses = map_concurrently(lambda code: sign_up(client, token, code), [invite.code] * 4)

    assert len({response.json()["user"]["id"] for response in responses}) == 1


def test_used_signup_token_cannot_consume_second_invite(client, factory):
    token, second_invite = obtain_signup_token(client), create_invite(factory)
    sign_up(client, token, create_invite(factory).code)

    response = sign_up(client, token, second_invite.code)

    assert get_error(response) == (409, "account_exists")
    assert client.get(f"/invites/{second_invite.code}").status_code == 200


def test_expired_signup_token_is_rejected(client, factory, monkeypatch):
    monkeypatch.setattr("coincide.auth.service.SIGNUP_TOKEN_LIFETIME", timedelta(seconds=-1))

    response = sign_up(client, obtain_signup_token(client), create_invite(factory).code)

    assert get_error(response) == (422, "signup_token_invalid")


def test_session_token_is_not_a_signup_token(client, factory):
    response = sign_up(client, factory.create_token(factory.create_user()), create_invite(factory).code)

    assert get_error(response) == (422, "signup_token_invalid")


def test_signup_token_is_not_a_session_token(client):
    response = client.get("/me", headers={"Authorization": f"Bearer {obtain_signup_token(client)}"})

    assert response.status_code == 401
