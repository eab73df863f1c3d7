"""Files on the server's disk and their signed URLs."""

from itsdangerous import Signer

from sallang.core.adapters import get_settings
from sallang.core.clock import get_current_time

URL_INTERVAL_SEC = 3600


def build_thumbnail_url(storage_key: str) -> str:
    settings = get_settings()
    expires_at = (int(get_current_time().timestamp()) // URL_INTERVAL_SEC + 2) * URL_INTERVAL_SEC
    path = f"/files/{storage_key}/thumbnail?expires={expires_at}"
    signature = Signer(settings.secret_key.get_secret_value(), salt="files").get_signature(path)
    return f"{settings.public_url}{path}&signature={signature.decode()}"
