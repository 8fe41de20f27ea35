import pytest

from coincide.outbox.models import OutboxJob
from coincide.users.contact_hash import hash_contact
from coincide.users.models import User
from tests.auth.helpers import get_error
from tests.database import list_rows
from tests.recorders import record_events


@pytest.fixture
def user(factory):
    return factory.create_user(home_city_id="LIS", phone_number="+351912345678")


@pytest.fixture
def headers(factory, user):
    return factory.create_auth_headers(user)


def test_profile_includes_home_city(client, headers):
    assert client.get("/me", headers=headers).json()["homeCity"]["name"] == "Lisbon"


@pytest.mark.parametrize(
    "changes",
    [
        {},
        {"displayName": "a" * 50},
        {"units": "imperial"},
        {"isDiscoverable": False},
        {"notifyOverlaps": False, "notifyVisits": False, "notifyFriendships": False},
    ],
)
def test_update_changes_only_given_fields(client, headers, changes):
    expected = client.get("/me", headers=headers).json() | changes

    assert client.patch("/me", json=changes, headers=headers).json() == expected
    assert client.get("/me", headers=headers).json() == expected


def test_null_clears_home_city(client, headers):
    profile = client.patch("/me", json={"homeCityId": None}, headers=headers).json()

    assert (profile["homeCityId"], profile["homeCity"]) == (None, None)


@pytest.mark.parametrize("text", ["+44 7700 900123", "+44 (0)7700-900123", "\u202a+44 7700 900123\u202c"])
def test_phone_number_is_stored_in_e164_with_its_hash(client, context, headers, text):
    profile = client.patch("/me", json={"phoneNumber": text}, headers=headers).json()

    assert profile["phoneNumber"] == "+447700900123"
    assert list_rows(context, User.phone_hash) == [hash_contact("+447700900123")]


@pytest.mark.parametrize("value", [None, " "])
def test_empty_phone_number_clears_its_hash(client, context, headers, value):
    assert client.patch("/me", json={"phoneNumber": value}, headers=headers).json()["phoneNumber"] is None
    assert list_rows(context, User.phone_hash) == [None]


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"displayName": " "}, "invalid_input"),
        ({"displayName": None}, "invalid_input"),
        ({"displayName": "a" * 51}, "invalid_input"),
        ({"displayName": "A\x00na"}, "invalid_input"),
        ({"email": "eve@example.com"}, "invalid_input"),
        ({"homeCityId": "NOWHERE"}, "city_unknown"),
        ({"homeCityId": ""}, "city_unknown"),
        ({"phoneNumber": "07700 900123"}, "phone_number_invalid"),
        ({"phoneNumber": "+44 77"}, "phone_number_invalid"),
        ({"phoneNumber": "+1 555 0100"}, "phone_number_invalid"),
    ],
)
def test_invalid_update_changes_nothing(client, headers, changes, expected_code):
    expected = client.get("/me", headers=headers).json()

    response = client.patch("/me", json={"units": "imperial", **changes}, headers=headers)

    assert get_error(response) == (422, expected_code)
    assert client.get("/me", headers=headers).json() == expected


@pytest.mark.parametrize(
    ("changes", "expected_resources"),
    [
        ({"displayName": "Ana D."}, {"friends", "trips"}),
        ({"homeCityId": "PAR"}, {"friends", "trips"}),
        ({"homeCityId": "LIS"}, set()),
        ({"units": "imperial"}, set()),
    ],
)
def test_friend_receives_events_only_for_visible_changes(
    client, context, factory, user, headers, changes, expected_resources
):
    friend = factory.create_user()
    factory.create_friendship(user, friend)

    with record_events(context) as resources_by_user_id:
        client.patch("/me", json=changes, headers=headers)

    assert resources_by_user_id[friend.id] == expected_resources


def test_changed_home_city_enqueues_overlap_recomputation(client, context, user, headers):
    client.patch("/me", json={"homeCityId": "PAR"}, headers=headers)

    [job] = list_rows(context, OutboxJob)
    assert (job.task_name, job.payload) == ("overlaps.recompute", {"user_id": str(user.id)})
