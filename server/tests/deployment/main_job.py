"""The product's main job, through only the CLI, the HTTP API and e-mail."""

import re

from dev.outbox_state import wait_for_empty_outbox
from tests.auth.helpers import EMAIL, request_code, sign_up, verify_code
from tests.factory import build_trip_body


def obtain_emailed_code(deployment, email=EMAIL):
    request_code(deployment.client, email).raise_for_status()
    return re.search(r"\d{6}", deployment.smtp_handler.list_subjects(email)[-1]).group()


def sign_up_member(deployment, client, *, name, invite_url):
    """Sign `client` in as a new member, whose push token is `name`."""
    email = f"{name.lower()}@example.com"
    signup_token = verify_code(client, obtain_emailed_code(deployment, email), email).json()["signupToken"]
    token = sign_up(client, signup_token, invite_url, displayName=name).json()["token"]
    client.headers["Authorization"] = f"Bearer {token}"
    client.put("/devices", json={"token": name, "platform": "android"}).raise_for_status()


def verify_main_job(deployment, ana_client, ben_client):
    """Ana joins and invites Ben. Both add Paris, and both get the overlap."""
    sign_up_member(deployment, ana_client, name="Ana", invite_url=deployment.run_command("create-invite"))
    sign_up_member(deployment, ben_client, name="Ben", invite_url=ana_client.post("/invites").json()["url"])
    for client in (ana_client, ben_client):
        client.post("/trips", json=build_trip_body()).raise_for_status()
    wait_for_empty_outbox(deployment.context)

    for client in (ana_client, ben_client):
        assert [overlap["cityId"] for overlap in client.get("/overlaps").json()] == ["PAR"]
    overlap_pushes = [push for push in deployment.pushes if "Paris" in push["title"] + push["message"]]
    assert sorted(push["tokens"] for push in overlap_pushes) == [["Ana"], ["Ben"]]
