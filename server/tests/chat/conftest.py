from tests.support.sockets import connect_socket  # noqa: F401
