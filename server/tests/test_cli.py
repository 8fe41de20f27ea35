from datetime import timedelta

import pytest
from typer.testing import CliRunner

from coincide.cli import cli
from coincide.invites.models import WaitlistEntry
from dev.databases import create_database_if_missing, drop_database, get_database_name, replace_database_name
from dev.processes import build_environment
from tests.auth.helpers import EMAIL, list_emails, obtain_signup_token, sign_up
from tests.invites.helpers import PAST_TIME


@pytest.fixture
def run_command(settings, tmp_path, monkeypatch):
    """Return a function that runs the CLI with no .env file and no SMTP settings."""
    monkeypatch.chdir(tmp_path)
    environment = build_environment(settings)
    return lambda command, **overrides: CliRunner().invoke(cli, command, env=environment | overrides)


@pytest.fixture
def missing_database_url(settings):
    url = replace_database_name(settings.database_url, f"{get_database_name(settings.database_url)}_cli")
    yield url
    drop_database(url)


def test_create_invite_prints_link_that_admits_first_member(client, run_command):
    link = run_command("create-invite").stdout

    assert link.startswith("https://coincide.example/i/")
    assert sign_up(client, obtain_signup_token(client), link).status_code == 200


def test_admit_waitlist_emails_oldest_entries(client, factory, run_command, run_jobs):
    entries = [
        WaitlistEntry(email=f"user{index}@example.com", created_at=PAST_TIME - timedelta(days=index))
        for index in range(3)
    ]
    factory.insert_rows(*entries)

    run_command("admit-waitlist 2")
    run_jobs()

    assert [len(list_emails(client, entry.email)) for entry in entries] == [0, 1, 1]


def test_admit_waitlist_admits_entry_once(factory, run_command):
    factory.insert_rows(WaitlistEntry(email=EMAIL))

    assert run_command("admit-waitlist").stdout.endswith(": 1\n")
    assert run_command("admit-waitlist").stdout.endswith(": 0\n")


def test_migrate_database_prepares_empty_database(run_command, missing_database_url):
    create_database_if_missing(missing_database_url)

    assert run_command("migrate-database", DATABASE_URL=missing_database_url).exit_code == 0
    assert run_command("create-invite", DATABASE_URL=missing_database_url).exit_code == 0


def test_unmigrated_database_error_names_migration_command(run_command, missing_database_url):
    create_database_if_missing(missing_database_url)

    result = run_command("create-invite", DATABASE_URL=missing_database_url)

    assert result.exit_code == 1
    assert "coincide migrate-database" in result.output


def test_connection_error_names_database_setting(run_command, missing_database_url):
    result = run_command("migrate-database", DATABASE_URL=missing_database_url)

    assert result.exit_code == 1
    assert result.output.startswith("DATABASE_URL: connection failed")


def test_missing_setting_is_named(run_command):
    result = run_command("create-invite", PUBLIC_URL=None)

    assert (result.exit_code, result.output) == (1, "PUBLIC_URL: Field required\n")


def test_serve_names_missing_smtp_settings(run_command):
    result = run_command("serve", SMTP_HOST=None, EMAIL_FROM=None)

    assert (result.exit_code, result.output) == (1, "SMTP_HOST: Field required\nEMAIL_FROM: Field required\n")


def test_list_setting_that_is_not_json_is_named(run_command):
    result = run_command("create-invite", TRUSTED_PROXIES="127.0.0.1")

    assert result.exit_code == 1
    assert "trusted_proxies" in result.output
