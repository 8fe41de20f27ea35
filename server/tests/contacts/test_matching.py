import logging
from unittest.mock import Mock

import pytest
import redis

from coincide.users.contact_hash import hash_contact
from tests.recorders import record_statements

EMAIL = "ben@example.com"
PHONE_NUMBER = "+447700900123"


@pytest.fixture(autouse=True)
def caller(signed_in_user):
    return signed_in_user


def match_contacts(client, *, emails=(), phone_numbers=()):
    body = {"emailHashes": [*map(hash_contact, emails)], "phoneHashes": [*map(hash_contact, phone_numbers)]}
    return client.post("/contacts/match", json=body)


def generate_contacts(count):
    return [f"contact{index}@example.com" for index in range(count)]


@pytest.mark.parametrize(
    ("emails", "phone_numbers", "expected"),
    [([EMAIL], [], "email"), ([], [PHONE_NUMBER], "phone"), ([EMAIL], [PHONE_NUMBER], "email")],
)
def test_match_returns_only_uploaded_hashes(client, factory, emails, phone_numbers, expected):
    member = factory.create_user(email=EMAIL, phone_number=PHONE_NUMBER)

    [match] = match_contacts(client, emails=emails, phone_numbers=phone_numbers).json()

    assert (match["userId"], match["matchedBy"], match["status"]) == (str(member.id), expected, "none")
    assert match["matchedHashes"] == [hash_contact(contact) for contact in emails + phone_numbers]


def test_every_member_who_claims_a_number_is_returned(client, factory):
    factory.create_user(display_name="Ben", phone_number=PHONE_NUMBER)
    factory.create_user(display_name="Cleo", phone_number=PHONE_NUMBER)

    matches = match_contacts(client, phone_numbers=[PHONE_NUMBER]).json()

    assert [match["displayName"] for match in matches] == ["Ben", "Cleo"]


def test_undiscoverable_member_is_not_matched(client, factory):
    factory.create_user(email=EMAIL, phone_number=PHONE_NUMBER, is_discoverable=False)

    assert match_contacts(client, emails=[EMAIL], phone_numbers=[PHONE_NUMBER]).json() == []


def test_caller_is_not_matched(client, caller):
    assert match_contacts(client, emails=[caller.email]).json() == []


def test_empty_request_has_no_matches(client):
    assert match_contacts(client).json() == []


def test_removed_friend_is_not_counted_as_mutual(client, factory, caller):
    member = factory.create_user(email=EMAIL)
    active_friend, removed_friend = factory.create_user(), factory.create_user()
    for friend in (active_friend, removed_friend):
        factory.create_friendship(friend, caller)
        factory.create_friendship(friend, member)
    client.delete(f"/friends/{removed_friend.id}")

    assert match_contacts(client, emails=[EMAIL]).json()[0]["mutualFriendCount"] == 1


def test_hashes_are_not_stored_or_logged(client, context, caplog):
    with caplog.at_level(logging.DEBUG), record_statements() as statements:
        match_contacts(client, emails=[EMAIL])

    assert {statement.split()[0] for statement in statements} == {"SELECT"}
    assert hash_contact(EMAIL) not in caplog.text


def test_unhashed_contact_is_refused(client):
    response = client.post("/contacts/match", json={"emailHashes": [EMAIL], "phoneHashes": []})

    assert response.status_code == 422


def test_request_limit_counts_both_lists(client):
    response = match_contacts(client, emails=generate_contacts(5000), phone_numbers=[PHONE_NUMBER])

    assert response.status_code == 422
    assert "the limit is 5000" in response.json()["detail"]


def test_daily_limit_counts_hashes(client):
    for _ in range(4):
        match_contacts(client, emails=generate_contacts(5000)).raise_for_status()

    response = match_contacts(client, emails=[EMAIL])

    assert response.status_code == 429
    assert "20000 per 1 day" in response.json()["detail"]
    assert "Retry-After" in response.headers


def test_matching_is_refused_during_redis_outage(client, context, monkeypatch):
    monkeypatch.setattr(
        context.redis.connection_pool, "get_connection", Mock(side_effect=redis.ConnectionError)
    )

    assert match_contacts(client, emails=[EMAIL]).status_code == 503
