import json
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

from dev.processes import HOST


class FakeGateway(HTTPServer):
    """Answers POST /api/push as gorush does in sync mode."""

    def __init__(self, port, notifications):
        super().__init__((HOST, port), PushRequestHandler)
        self.notifications = notifications
        self.errors_by_token = {}
        self.status_code = 200
        self.target_count = 1


class PushRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        [notification] = json.loads(self.rfile.read(int(self.headers["Content-Length"])))["notifications"]
        self.server.notifications.append(notification)
        error = self.server.errors_by_token.get(notification["tokens"][0])
        logs = [{"type": "failed-push", "token": "*****", "error": error}] if error else []
        self.send_response(self.server.status_code if self.path == "/api/push" else 404)
        self.end_headers()
        self.wfile.write(
            json.dumps({"success": "ok", "counts": self.server.target_count, "logs": logs}).encode()
        )


@contextmanager
def run_push_gateway(*, port, notifications):
    """Append each received notification to `notifications`."""
    with FakeGateway(port, notifications) as gateway:
        Thread(target=gateway.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield gateway
        finally:
            gateway.shutdown()
