from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier

from sqlalchemy import column, func, select, table

from dev.deployment.processes import wait_until

COUNT_BLOCKED_SESSIONS = (
    select(func.count())
    .select_from(table("pg_stat_activity"))
    .where(column("datname") == func.current_database(), column("wait_event_type") == "Lock")
)


def run_concurrently(functions):
    """Start the functions together, each on its own thread, and return their results in order."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))


def has_blocked_sessions(engine, expected_count):
    with engine.connect() as connection:
        return connection.scalar(COUNT_BLOCKED_SESSIONS) == expected_count


def run_blocked_in_order(engine, lock_statement, functions):
    """Hold a lock until each function, started in order, waits for a lock. Return their results."""
    with ThreadPoolExecutor(len(functions)) as executor:
        futures = []
        with engine.begin() as connection:
            connection.execute(lock_statement)
            for function in functions:
                futures.append(executor.submit(function))
                wait_until(partial(has_blocked_sessions, engine, len(futures)))
        return [future.result() for future in futures]
