from http.server import BaseHTTPRequestHandler, HTTPServer
from io import BytesIO
from threading import Thread
from urllib.parse import unquote, urlsplit

import pytest

from coincide.documents import s3
from coincide.documents.storage import FileStorage
from coincide.documents.upload_route import MAX_FILE_BYTES
from coincide.errors import ServiceUnavailableError
from dev.processes import HOST, reserve_port


class PutRequestHandler(BaseHTTPRequestHandler):
    def do_PUT(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.requests.append((urlsplit(self.path), body))
        self.send_response(self.server.response_status)
        self.send_header("ETag", '"1"')
        self.end_headers()


@pytest.fixture
def s3_server(monkeypatch, tmp_path):
    with HTTPServer(("127.0.0.1", 0), PutRequestHandler) as server:
        server.requests = []
        server.response_status = 200
        # The working directory must hold no .env file.
        monkeypatch.chdir(tmp_path)
        monkeypatch.setenv("STORAGE_ENDPOINT_URL", f"http://127.0.0.1:{server.server_port}")
        monkeypatch.setenv("STORAGE_ACCESS_KEY_ID", "test-key-id")
        monkeypatch.setenv("STORAGE_SECRET_ACCESS_KEY", "test-secret")
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


def test_write_uses_configured_endpoint_and_credentials(s3_server):
    FileStorage("s3://bucket/documents").write_file("owner/file", BytesIO(b"content"))

    [(url, body)] = s3_server.requests
    assert (url.path, body) == ("/bucket/documents/owner/file", b"content")
    assert "Credential=test-key-id/" in unquote(url.query)


def test_large_file_is_written_in_one_request(s3_server):
    content = bytes(MAX_FILE_BYTES)

    FileStorage("s3://bucket").write_file("owner/file", BytesIO(content))

    assert [body for _url, body in s3_server.requests] == [content]


@pytest.mark.usefixtures("s3_server")
def test_write_stops_at_transfer_timeout(monkeypatch, caplog):
    storage = FileStorage("s3://bucket")
    monkeypatch.setattr(s3, "TRANSFER_TIMEOUT_SECONDS", 0)

    with pytest.raises(ServiceUnavailableError):
        storage.write_file("owner/file", BytesIO(b"content"))

    assert "timeout_seconds=0" in caplog.text


def test_log_of_failed_write_has_no_signature(s3_server, caplog):
    s3_server.response_status = 500

    with pytest.raises(ServiceUnavailableError):
        FileStorage("s3://bucket").write_file("owner/file", BytesIO(b"content"))

    assert "status=500" in caplog.text
    assert "Signature" not in caplog.text


@pytest.mark.usefixtures("s3_server")
def test_refused_connection_is_service_unavailable(monkeypatch):
    monkeypatch.setenv("STORAGE_ENDPOINT_URL", f"http://{HOST}:{reserve_port()}")

    with pytest.raises(ServiceUnavailableError):
        FileStorage("s3://bucket").write_file("owner/file", BytesIO(b"content"))


@pytest.mark.parametrize("response_status", [403, 404, 500])
def test_error_response_is_service_unavailable(s3_server, response_status):
    s3_server.response_status = response_status

    with pytest.raises(ServiceUnavailableError):
        FileStorage("s3://bucket").write_file("owner/file", BytesIO(b"content"))


@pytest.mark.parametrize(
    "name", ["STORAGE_ENDPOINT_URL", "STORAGE_ACCESS_KEY_ID", "STORAGE_SECRET_ACCESS_KEY"]
)
@pytest.mark.usefixtures("s3_server")
def test_missing_setting_is_named_at_startup(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        FileStorage("s3://bucket")


def test_other_url_scheme_is_refused():
    with pytest.raises(ValueError, match="STORAGE_URL"):
        FileStorage("gs://bucket")
