from coincide.invites.models import WaitlistEntry
from dev.outbox_state import wait_for_empty_outbox
from tests.auth.helpers import EMAIL, get_error, request_code, verify_code
from tests.deployment.main_job import obtain_emailed_code
from tests.documents.helpers import disable_storage
from tests.faults.helpers import count_files, count_pushes, prepare_upload_request


def test_smtp_outage_does_not_consume_sign_in_attempts(deployment):
    deployment.smtp.stop()
    errors = {get_error(request_code(deployment.client)) for _ in range(6)}

    deployment.smtp.start()

    assert errors == {(503, "email_unavailable")}
    assert verify_code(deployment.client, obtain_emailed_code(deployment)).status_code == 200


def test_waitlist_invite_is_sent_after_smtp_outage(deployment):
    deployment.factory.insert_rows(WaitlistEntry(email=EMAIL))
    deployment.smtp.stop()
    deployment.run_command("admit-waitlist")
    deployment.wait_for_log("Outbox job failed")

    deployment.smtp.start()
    wait_for_empty_outbox(deployment.context)

    assert deployment.smtp_handler.list_subjects(EMAIL) == ["Your Coincide invite is here"]


def test_upload_refused_during_storage_outage_is_stored_once_on_retry(deployment, ben):
    upload = prepare_upload_request(deployment, ben)

    with disable_storage(deployment.settings):
        response = upload()

    assert get_error(response) == (503, "service_unavailable")
    assert upload().status_code == 201
    assert count_files(deployment) == 1


def test_file_of_account_deleted_during_storage_outage_is_removed(deployment, ben):
    upload = prepare_upload_request(deployment, ben)
    upload().raise_for_status()

    with disable_storage(deployment.settings):
        ben.send_request("DELETE", "/me")
        deployment.wait_for_log("Outbox job failed")

    assert count_files(deployment) == 0


def test_push_is_sent_after_gateway_outage(deployment, users, ben):
    deployment.gateway.stop()
    ben.create_trip()
    deployment.wait_for_log("Outbox job failed", count=2)

    deployment.gateway.start()

    assert count_pushes(deployment, users) == [1, 1]
