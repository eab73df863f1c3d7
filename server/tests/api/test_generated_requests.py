"""Schemathesis sends generated requests to every operation of the OpenAPI file."""

import json
from pathlib import Path
from urllib.parse import urlsplit

import pytest
import schemathesis
from hypothesis import Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.operations.examples import EXAMPLES

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
CONFIG = schemathesis.Config.from_dict({"seed": 1, "phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_dict(DOCUMENT, config=CONFIG)


@pytest.fixture
def prepared_examples(create_scenario):
    """Return a function from an operation id to its scenario and valid request, built once."""
    examples = {}

    def get_example(operation_id):
        if operation_id not in examples:
            scenario = create_scenario()
            examples[operation_id] = scenario.build_request(operation_id)
        return examples[operation_id]

    return get_example


def extract_path_parameters(path_template, url):
    segments = zip(path_template.split("/"), urlsplit(str(url)).path.split("/"), strict=True)
    return {name.strip("{}"): value for name, value in segments if name.startswith("{")}


@schema.parametrize()
@settings(max_examples=10, phases=[Phase.generate])
def test_generated_request_gets_a_documented_response(case, app, prepared_examples):
    operation_id = case.operation.definition.raw["operationId"]
    valid_request = prepared_examples(operation_id)
    # Existing resources and a permitted role let the generated body reach the service.
    case.path_parameters = extract_path_parameters(case.path, valid_request.url)
    is_public = EXAMPLES[operation_id].role == "anonymous"
    headers = {} if is_public else {"Authorization": valid_request.headers["Authorization"]}

    case.call_and_validate(app=app, headers=headers, checks=CHECKS)
