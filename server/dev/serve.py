"""`coincide serve` for the development entry point: `python -m dev.serve --port 8000`."""

import typer

from coincide.config import Settings, load_settings
from coincide.http_server import serve_app


def serve_dev_app(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    serve_app("dev.main:app", load_settings(Settings), host=host, port=port, worker_count=workers)


if __name__ == "__main__":
    typer.run(serve_dev_app)
