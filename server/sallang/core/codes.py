"""Invite and voucher codes, which people read aloud and type."""

import secrets

# Omits the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V.
CODE_ALPHABET = "34679ACDEFGHJKMNPRTWXY"
CODE_LENGTH = 6


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
