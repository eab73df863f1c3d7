"""Signed, expiring URLs of stored files."""

import hashlib
import hmac
from functools import cache, lru_cache

from itsdangerous import Signer
from itsdangerous.signer import SigningAlgorithm

from sallang.core.adapters import get_settings
from sallang.core.clock import get_current_time
from sallang.core.storage import FileVariant

# A URL stays the same for one interval, so that caches work, and is valid for one more.
URL_INTERVAL_SEC = 3600
SIGNATURE_BYTES = 18


class Blake2Algorithm(SigningAlgorithm):
    """Keyed BLAKE2 is a MAC that costs a fifth of HMAC, and a gallery page signs 120 URLs."""

    def get_signature(self, key: bytes, value: bytes) -> bytes:
        return hashlib.blake2s(value, key=key, digest_size=SIGNATURE_BYTES).digest()


@cache
def get_signer(secret_key: str) -> Signer:
    """Derive the key here, since a `Signer` would otherwise derive it for every signature."""
    key = hmac.digest(secret_key.encode(), b"files", "sha256")
    return Signer(key, key_derivation="none", algorithm=Blake2Algorithm())


def build_file_path(storage_key: str, variant: str, expires_at: int) -> str:
    return f"/files/{storage_key}/{variant}?expires={expires_at}"


@lru_cache(maxsize=8192)
def build_signed_path(secret_key: str, storage_key: str, variant: str, expires_at: int) -> str:
    path = build_file_path(storage_key, variant, expires_at)
    return f"{path}&signature={get_signer(secret_key).get_signature(path).decode()}"


def build_file_url(storage_key: str, variant: FileVariant) -> str:
    settings = get_settings()
    expires_at = (int(get_current_time().timestamp()) // URL_INTERVAL_SEC + 2) * URL_INTERVAL_SEC
    secret_key = settings.secret_key.get_secret_value()
    return settings.public_url + build_signed_path(secret_key, storage_key, variant, expires_at)


def build_display_url(storage_key: str) -> str:
    return build_file_url(storage_key, FileVariant.DISPLAY)


def build_thumbnail_url(storage_key: str) -> str:
    return build_file_url(storage_key, FileVariant.THUMBNAIL)


def is_signature_valid(storage_key: str, variant: str, expires_at: int, signature: str) -> bool:
    signer = get_signer(get_settings().secret_key.get_secret_value())
    expected_signature = signer.get_signature(build_file_path(storage_key, variant, expires_at))
    return hmac.compare_digest(expected_signature, signature.encode())
