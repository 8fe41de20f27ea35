from coincide.auth.models import AuthSession, SignInAttempt, SignInCode
from coincide.auth.tasks import delete_expired_auth_rows
from tests.auth.helpers import get_error, request_code
from tests.database import backdate_column, list_rows
from tests.invites.helpers import PAST_TIME
from tests.recorders import record_events


def test_sign_out_revokes_only_the_callers_token(client, factory):
    user = factory.create_user()
    phone_headers, tablet_headers = factory.create_auth_headers(user), factory.create_auth_headers(user)

    assert client.delete("/auth/session", headers=phone_headers).status_code == 204

    assert client.get("/me", headers=phone_headers).status_code == 401
    assert client.get("/me", headers=tablet_headers).status_code == 200


def test_sign_out_emits_session_change(client, context, factory):
    user = factory.create_user()

    with record_events(context) as resources_by_user_id:
        client.delete("/auth/session", headers=factory.create_auth_headers(user))

    assert resources_by_user_id == {user.id: {"session"}}


def test_session_expires_after_90_idle_days(client, context, factory):
    headers = factory.create_auth_headers(factory.create_user())
    backdate_column(context, AuthSession.last_used_at, days=91)

    assert get_error(client.get("/me", headers=headers)) == (401, "unauthorized")


def test_request_renews_session(client, context, factory):
    headers = factory.create_auth_headers(factory.create_user())
    backdate_column(context, AuthSession.last_used_at, days=89)
    client.get("/me", headers=headers)
    backdate_column(context, AuthSession.last_used_at, days=89)

    assert client.get("/me", headers=headers).status_code == 200


def test_cleanup_deletes_only_expired_rows(client, context, factory):
    user = factory.create_user()
    factory.create_token(user)
    request_code(client)
    key_columns = (AuthSession.id, SignInAttempt.id, SignInCode.email_hmac)
    expected_keys = [set(list_rows(context, column)) for column in key_columns]
    factory.insert_rows(
        AuthSession(user_id=user.id, last_used_at=PAST_TIME),
        SignInAttempt(subject_hmac="expired", kind="send", created_at=PAST_TIME),
        SignInCode(email_hmac="expired", code_hmac="expired", expires_at=PAST_TIME),
    )

    delete_expired_auth_rows(context)

    assert [set(list_rows(context, column)) for column in key_columns] == expected_keys
