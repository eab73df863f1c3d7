from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.database import Model
from sallang.core.locales import Locale


class SignInCode(Model):
    """The one valid code of an identifier. A new request replaces it."""

    __tablename__ = "sign_in_codes"

    identifier: Mapped[str] = mapped_column(primary_key=True)
    code_digest: Mapped[bytes]
    locale: Mapped[Locale]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
