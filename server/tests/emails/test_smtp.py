import socket
import ssl
import traceback
from contextlib import ExitStack
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import AuthResult

from coincide.emails.sender import Email
from coincide.emails.smtp import SmtpEmailSender, SmtpSettings
from coincide.errors import ServiceUnavailableError
from dev.processes import reserve_port
from tests.auth.certificates import generate_certificate
from tests.services.smtp import RecordingHandler, run_smtp_server

EMAIL = Email(recipient="ben@example.com", subject="You’re in", text="Olá", html="<p>Olá</p>")


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
def start_server(handler):
    """Return a function that starts an SMTP server with the given aiosmtpd options and returns its port."""
    with ExitStack() as stack:

        def start_smtp_server(**options):
            port = reserve_port()
            stack.enter_context(run_smtp_server(handler, port, **options))
            return port

        yield start_smtp_server


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """Return a server context whose certificate the client trusts through SSL_CERT_FILE."""
    pem_path = tmp_path / "server.pem"
    pem_path.write_text("".join(generate_certificate()))
    monkeypatch.setenv("SSL_CERT_FILE", str(pem_path))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(pem_path)
    return context


def send_email(port, **overrides):
    settings = SmtpSettings(
        _env_file=None,
        smtp_host="127.0.0.1",
        smtp_port=port,
        email_from="hello@coincide.example",
        **overrides,
    )
    SmtpEmailSender(settings).send_email(EMAIL)


def check_credentials(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"mailer", b"secret"), handled=False)


def test_message_has_headers_and_both_bodies(start_server, handler):
    send_email(start_server(), smtp_security="none")

    [envelope] = handler.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("hello@coincide.example", [EMAIL.recipient])
    assert (message["From"], message["Subject"]) == ("Coincide <hello@coincide.example>", EMAIL.subject)
    assert [part.get_content().strip() for part in message.iter_parts()] == [EMAIL.text, EMAIL.html]


def test_default_security_authenticates_over_starttls(start_server, handler, tls_context):
    port = start_server(
        tls_context=tls_context, require_starttls=True, auth_required=True, authenticator=check_credentials
    )

    send_email(port, smtp_username="mailer", smtp_password="secret")

    assert len(handler.envelopes) == 1


def test_implicit_tls_delivers(start_server, handler, tls_context):
    send_email(start_server(ssl_context=tls_context), smtp_security="tls")

    assert len(handler.envelopes) == 1


def test_default_security_rejects_server_without_starttls(start_server, handler):
    with pytest.raises(ServiceUnavailableError):
        send_email(start_server())

    assert handler.envelopes == []


def test_untrusted_certificate_is_rejected(start_server, tls_context, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(ServiceUnavailableError):
        send_email(start_server(tls_context=tls_context))


def test_refused_connection_raises_service_unavailable():
    with socket.socket() as closed_port_socket:
        closed_port_socket.bind(("127.0.0.1", 0))

        with pytest.raises(ServiceUnavailableError):
            send_email(closed_port_socket.getsockname()[1])


def test_rejection_keeps_recipient_out_of_log_and_traceback(start_server, handler, caplog):
    handler.reply = f"550 <{EMAIL.recipient}> does not exist"

    with pytest.raises(ServiceUnavailableError) as error_info:
        send_email(start_server(), smtp_security="none")

    [log_message] = [record.getMessage() for record in caplog.records if record.name.startswith("coincide")]
    assert EMAIL.recipient not in log_message
    assert EMAIL.recipient not in "".join(traceback.format_exception(error_info.value))
