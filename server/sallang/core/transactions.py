"""One transaction per request, socket event or task, with callbacks on its outcome."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from flask import Flask

from sallang.core.database import db

logger = logging.getLogger(__name__)

Callback = Callable[[], object]


def run_before_commit(callback: Callback) -> None:
    """Defer the last step of work that must precede the commit. Its failure prevents the commit."""
    db.session.info.setdefault("precommit_callbacks", []).append(callback)


def run_after_commit(callback: Callback) -> None:
    """Defer an effect outside the database. Its failure is logged and fails nothing else."""
    db.session.info.setdefault("commit_callbacks", []).append(callback)


def run_after_rollback(callback: Callback) -> None:
    """Undo an effect outside the database, such as a written file, if the transaction fails."""
    db.session.info.setdefault("rollback_callbacks", []).append(callback)


def run_callbacks(callbacks: list[Callback]) -> None:
    for callback in callbacks:
        try:
            callback()
        except Exception:
            logger.exception("transaction callback failed")


def run_callbacks_in_context(app: Flask, callbacks: list[Callback]) -> None:
    with app.app_context():
        run_callbacks(callbacks)


def begin_read_only_work() -> None:
    """Omit BEGIN and COMMIT. At READ COMMITTED, each SELECT has its own snapshot either way."""
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def commit_transaction() -> list[Callback]:
    """Commit, and return the `run_after_commit` callbacks for the caller to run."""
    session = db.session()
    session.flush()
    for callback in session.info.pop("precommit_callbacks", []):
        callback()
    # If the connection drops during COMMIT, the outcome is unknown, so nothing may be undone.
    session.info.pop("rollback_callbacks", None)
    session.commit()
    callbacks: list[Callback] = session.info.pop("commit_callbacks", [])
    return callbacks


def roll_back_transaction() -> None:
    session = db.session()
    session.rollback()
    session.info.pop("precommit_callbacks", None)
    session.info.pop("commit_callbacks", None)
    run_callbacks(session.info.pop("rollback_callbacks", []))


@contextmanager
def transaction() -> Iterator[None]:
    """Commit the block and run its callbacks.

    Routes are already transactional. A route uses this only for work that must be committed
    before slow I/O, or although the request is then refused.
    """
    try:
        yield
        callbacks = commit_transaction()
    except BaseException:
        roll_back_transaction()
        raise
    run_callbacks(callbacks)
