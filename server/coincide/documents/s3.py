"""The connection to an S3-compatible store."""

from collections.abc import Iterable, Iterator
from datetime import timedelta
from functools import cache
from time import monotonic

import httpx2
import obstore
from obstore.store import S3Store
from pydantic import SecretStr

from coincide.config import BaseUrl, EnvironmentSettings

CONNECT_TIMEOUT_SECONDS = 3
IDLE_TIMEOUT_SECONDS = 30
# This covers a whole download, which proceeds at the speed of the phone's connection.
TRANSFER_TIMEOUT_SECONDS = 15 * 60
# Allows for a clock difference between this machine and the store.
SIGNATURE_LIFETIME = timedelta(minutes=15)


class S3Settings(EnvironmentSettings):
    """Required, because without static credentials obstore queries the instance metadata address."""

    storage_endpoint_url: BaseUrl
    storage_access_key_id: str
    storage_secret_access_key: SecretStr
    storage_region: str = "us-east-1"


def create_s3_store(storage_url: str, settings: S3Settings) -> S3Store:
    return S3Store.from_url(
        storage_url,
        endpoint=settings.storage_endpoint_url,
        region=settings.storage_region,
        access_key_id=settings.storage_access_key_id,
        secret_access_key=settings.storage_secret_access_key.get_secret_value(),
        client_options={
            "allow_http": settings.storage_endpoint_url.startswith("http://"),
            "connect_timeout": timedelta(seconds=CONNECT_TIMEOUT_SECONDS),
            "read_timeout": timedelta(seconds=IDLE_TIMEOUT_SECONDS),
            "timeout": timedelta(seconds=TRANSFER_TIMEOUT_SECONDS),
        },
        retry_config={"max_retries": 2, "retry_timeout": timedelta(seconds=10)},
    )


@cache
def get_upload_client() -> httpx2.Client:
    return httpx2.Client(timeout=httpx2.Timeout(IDLE_TIMEOUT_SECONDS, connect=CONNECT_TIMEOUT_SECONDS))


def enforce_transfer_timeout(chunks: Iterable[bytes]) -> Iterator[bytes]:
    """httpx2 limits each socket operation, but not the whole request."""
    deadline = monotonic() + TRANSFER_TIMEOUT_SECONDS
    for chunk in chunks:
        if monotonic() >= deadline:
            raise TimeoutError(f"The upload exceeded timeout_seconds={TRANSFER_TIMEOUT_SECONDS}")
        yield chunk


def stream_object(store: S3Store, *, key: str, chunks: Iterable[bytes], byte_count: int) -> None:
    """Send one PUT. obstore either buffers the whole object, or sends parts that a crash would orphan."""
    url = obstore.sign(store, "PUT", key, SIGNATURE_LIFETIME)
    response = get_upload_client().put(
        url, content=enforce_transfer_timeout(chunks), headers={"Content-Length": str(byte_count)}
    )
    # The message of raise_for_status would put the signed URL in the log.
    if not response.is_success:
        raise OSError(f"PUT of key={key} returned status={response.status_code}")
