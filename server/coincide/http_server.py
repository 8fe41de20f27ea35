"""The uvicorn configuration."""

import logging

import uvicorn

from coincide.config import Settings

# A client sends one WebSocket message, which holds its token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# Longer than a proxy's usual 60 s, so that the proxy never reuses a connection that uvicorn is closing.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 20
WORKER_HEALTHCHECK_TIMEOUT_SECONDS = 30

logger = logging.getLogger(__name__)


def serve_app(import_path: str, settings: Settings, *, host: str, port: int, worker_count: int) -> None:
    logger.info("Starting the API: host=%s port=%d worker_count=%d", host, port, worker_count)
    uvicorn.run(
        import_path,
        host=host,
        port=port,
        workers=worker_count,
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        # Compression keeps two zlib streams per socket for messages of a few dozen bytes.
        ws_per_message_deflate=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # The access log and the INFO record of a WebSocket handshake contain the path and the query.
        access_log=False,
        log_level="warning",
        log_config=None,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_TIMEOUT_SECONDS,
    )
