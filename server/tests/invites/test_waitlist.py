from limits import RateLimitItemPerHour

from coincide.invites.models import Invite, WaitlistEntry
from coincide.invites.waitlist import admit_waitlist_entries
from tests.auth.helpers import EMAIL, list_emails, obtain_signup_token, raise_smtp_failure, sign_up
from tests.database import list_rows, update_rows
from tests.invites.helpers import PAST_TIME, create_invite
from tests.outbox.helpers import make_jobs_due


def join_waitlist(client, email=EMAIL):
    return client.post("/waitlist", json={"email": email})


def create_admitted_entry(factory):
    factory.insert_rows(WaitlistEntry(email=EMAIL))
    with factory.context.begin_transaction() as session:
        admit_waitlist_entries(session, max_count=1)


def test_joining_stores_normalized_address(client, context):
    assert join_waitlist(client, " Ben@Example.com ").status_code == 204
    assert list_rows(context, WaitlistEntry.email) == [EMAIL]


def test_joining_again_keeps_position(client, context, factory):
    factory.insert_rows(WaitlistEntry(email=EMAIL, created_at=PAST_TIME))

    assert join_waitlist(client).status_code == 204
    assert list_rows(context, WaitlistEntry.created_at) == [PAST_TIME]


def test_invited_entry_rejoins_in_last_position(client, context, factory):
    factory.insert_rows(WaitlistEntry(email=EMAIL, status="invited", created_at=PAST_TIME))

    join_waitlist(client)

    [entry] = list_rows(context, WaitlistEntry)
    assert entry.status == "waiting"
    assert entry.created_at > PAST_TIME


def test_member_address_gets_same_response_and_no_entry(client, context, factory):
    factory.create_user(email=EMAIL)

    assert join_waitlist(client).status_code == 204
    assert list_rows(context, WaitlistEntry) == []


def test_joining_is_rate_limited(client, monkeypatch):
    monkeypatch.setattr("coincide.invites.rate_limits.WAITLIST_REQUESTS_PER_IP", RateLimitItemPerHour(2))

    assert [join_waitlist(client).status_code for _ in range(3)] == [204, 204, 429]


def test_invite_email_is_retried_after_smtp_failure(client, context, factory, run_jobs, monkeypatch):
    create_admitted_entry(factory)
    with monkeypatch.context() as patch:
        patch.setattr(context.adapters.email_sender, "send_email", raise_smtp_failure)
        run_jobs()
    make_jobs_due(context)

    run_jobs()

    [email], [code] = list_emails(client), list_rows(context, Invite.code)
    assert f"https://coincide.example/i/{code}" in email["text"]


def test_entry_returns_to_waiting_when_invite_expires_undelivered(client, context, factory, run_jobs):
    create_admitted_entry(factory)
    update_rows(context, Invite, expires_at=PAST_TIME)

    run_jobs()

    assert list_emails(client) == []
    assert list_rows(context, WaitlistEntry.status) == ["waiting"]


def test_invite_email_is_skipped_after_signup(client, factory, run_jobs):
    create_admitted_entry(factory)
    sign_up(client, obtain_signup_token(client), create_invite(factory).code)
    expected_emails = list_emails(client)

    run_jobs()

    assert list_emails(client) == expected_emails
