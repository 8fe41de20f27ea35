import asyncio
from uuid import uuid4

from coincide.auth.sessions import Principal
from coincide.realtime.subscriber import Subscriber


def test_equal_messages_are_merged_while_client_does_not_read():
    subscriber = Subscriber(Principal(user_id=uuid4(), auth_session_id=uuid4()))
    for resource in ["trips"] * 1000 + ["friends"]:
        subscriber.enqueue_message({"type": "change", "resource": resource})

    resources = [asyncio.run(subscriber.get_next_message())["resource"] for _ in range(2)]

    assert resources == ["trips", "friends"]
