from coincide.friends.models import FriendRequest, Friendship
from coincide.friends.service import remove_friend
from coincide.invites.models import Invite
from tests.auth.helpers import get_error, map_concurrently
from tests.database import list_rows
from tests.invites.helpers import PAST_TIME, create_invite


def redeem_invite(client, factory, *, invite, user):
    return client.post(f"/invites/{invite.code}/redeem", headers=factory.create_auth_headers(user))


def create_former_friends(factory):
    remover, removed = factory.create_friends()
    with factory.context.begin_transaction() as session:
        remove_friend(session, user_id=remover.id, friend_id=removed.id)
    return remover, removed


def test_member_befriends_inviter_and_consumes_invite(client, context, factory):
    member = factory.create_user()
    invite = create_invite(factory, inviter=factory.create_user(display_name="Priya"))

    response = redeem_invite(client, factory, invite=invite, user=member)

    assert response.json() == {"outcome": "befriended", "inviterName": "Priya"}
    assert list_rows(context, Friendship.status) == ["active", "active"]
    assert list_rows(context, Invite.used_by) == [member.id]


def test_own_invite_stays_unused(client, context, factory):
    inviter = factory.create_user()

    response = redeem_invite(client, factory, invite=create_invite(factory, inviter=inviter), user=inviter)

    assert response.json()["outcome"] == "own_invite"
    assert list_rows(context, Invite.used_at) == [None]


def test_friends_invite_stays_unused(client, context, factory):
    inviter, friend = factory.create_friends()

    response = redeem_invite(client, factory, invite=create_invite(factory, inviter=inviter), user=friend)

    assert response.json()["outcome"] == "already_friends"
    assert list_rows(context, Invite.used_at) == [None]


def test_operator_invite_stays_unused(client, context, factory):
    response = redeem_invite(client, factory, invite=create_invite(factory), user=factory.create_user())

    assert response.json() == {"outcome": "already_member", "inviterName": None}
    assert list_rows(context, Invite.used_at) == [None]


def test_friend_removed_by_inviter_only_sends_request(client, context, factory):
    remover, removed = create_former_friends(factory)

    response = redeem_invite(client, factory, invite=create_invite(factory, inviter=remover), user=removed)

    assert response.json()["outcome"] == "requested"
    assert list_rows(context, FriendRequest.recipient_id) == [remover.id]
    assert list_rows(context, Friendship.status) == ["removed", "removed"]
    assert list_rows(context, Invite.used_at) == [None]


def test_removed_friend_befriends_inviter_who_sent_a_request_since(client, context, factory):
    remover, removed = create_former_friends(factory)
    factory.insert_rows(FriendRequest(sender_id=remover.id, recipient_id=removed.id))

    response = redeem_invite(client, factory, invite=create_invite(factory, inviter=remover), user=removed)

    assert response.json()["outcome"] == "befriended"
    assert list_rows(context, Friendship.status) == ["active", "active"]


def test_member_who_removed_inviter_befriends_them_again(client, factory):
    remover, removed = create_former_friends(factory)

    response = redeem_invite(client, factory, invite=create_invite(factory, inviter=removed), user=remover)

    assert response.json()["outcome"] == "befriended"


def test_expired_invite_cannot_be_redeemed(client, factory):
    invite = create_invite(factory, inviter=factory.create_user(), expires_at=PAST_TIME)

    response = redeem_invite(client, factory, invite=invite, user=factory.create_user())

    assert get_error(response) == (404, "invite_invalid")


def test_concurrent_redemptions_consume_invite_once(client, context, factory):
    invite = create_invite(factory, inviter=factory.create_user())
    members = [factory.create_user() for _ in range(6)]

    responses = map_concurrently(
        lambda user: redeem_invite(client, factory, invite=invite, user=user), members
    )

    assert sorted(response.status_code for response in responses) == [200] + [404] * 5
    assert len(list_rows(context, Friendship)) == 2
