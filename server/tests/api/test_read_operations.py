"""A GET route runs outside a transaction, so it must neither write nor lock."""

import re

from dev.operations.examples import EXAMPLES
from dev.operations.scenario import get_operation_id, list_routes

WRITE_PATTERN = re.compile(r"\b(INSERT|UPDATE|DELETE|SHARE)\b")


def test_get_operations_run_no_writing_or_locking_statement(
    app, create_scenario, record_statements
):
    names = [name for name in EXAMPLES if list_routes(app)[get_operation_id(name)][0] == "GET"]
    writing_names = []
    for name in names:
        scenario = create_scenario()
        request = scenario.build_request(name)
        with record_statements() as statements:
            scenario.client.send(request).raise_for_status()
        if any(map(WRITE_PATTERN.search, statements)):
            writing_names.append(name)

    assert writing_names == []
