from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.processes import HOST, TIMEOUT_SECONDS


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.reply

    def list_subjects(self, recipient):
        return [
            message_from_bytes(envelope.content, policy=policy.default)["Subject"]
            for envelope in self.envelopes
            if recipient in envelope.rcpt_tos
        ]


@contextmanager
def run_smtp_server(handler, port, **options):
    controller = Controller(handler, hostname=HOST, port=port, ready_timeout=TIMEOUT_SECONDS, **options)
    controller.start()
    try:
        yield
    finally:
        controller.stop()
