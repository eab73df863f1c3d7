import pytest

from dev.operations.examples import EXAMPLES
from dev.operations.scenario import get_operation_id, list_routes
from sallang.core.sockets import socketio
from tests.api.permission_matrix import EXPECTED_OUTCOMES, EXPECTED_SOCKET_OUTCOMES, OK, ROLES


def test_every_operation_has_an_example(app):
    assert set(map(get_operation_id, EXAMPLES)) == set(list_routes(app))


def test_every_example_has_a_matrix_row():
    assert set(EXPECTED_OUTCOMES) == set(EXAMPLES)


@pytest.mark.usefixtures("app")
def test_every_socket_event_has_a_matrix_row():
    event_names = set(socketio.server.handlers["/"]) - {"connect", "disconnect"}

    assert set(EXPECTED_SOCKET_OUTCOMES) == event_names


@pytest.mark.parametrize("example_name", EXPECTED_OUTCOMES)
def test_operation_outcome_for_each_role(create_scenario, example_name):
    outcomes = {}
    scenario = create_scenario()
    for role in ROLES:
        request = scenario.build_request(example_name, role)
        response = scenario.client.send(request)
        outcomes[role] = OK if response.is_success else response.status_code
        if response.is_success and request.method != "GET":
            scenario = create_scenario()

    assert outcomes == EXPECTED_OUTCOMES[example_name]


def emit_as_role(connect_socket, scenario, role, event_name):
    payload = {"threadId": scenario.get_result("sendChatMessage")["threadId"], "text": "Hello"}
    token = None if role == "anonymous" else scenario.issue_access_token(role)
    socket = connect_socket(auth={"token": token})
    if not socket.is_connected():
        return 401
    acknowledgement = socket.emit(event_name, payload, callback=True)
    return acknowledgement["error"]["status"] if "error" in acknowledgement else OK


@pytest.mark.parametrize("event_name", EXPECTED_SOCKET_OUTCOMES)
def test_socket_event_outcome_for_each_role(connect_socket, create_scenario, event_name):
    scenario = create_scenario()

    outcomes = {role: emit_as_role(connect_socket, scenario, role, event_name) for role in ROLES}

    assert outcomes == EXPECTED_SOCKET_OUTCOMES[event_name]
