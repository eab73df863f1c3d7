"""HTTP clients for the tests."""

from flask.testing import FlaskClient

from sallang.core.transactions import transaction
from sallang.users.tokens import issue_tokens, verify_token


class ApiClient(FlaskClient):
    def open(self, *args, **kwargs):
        # Buffering closes the response, which runs the after-commit callbacks and tasks.
        return super().open(*args, **{"buffered": True, **kwargs})


class UserClient(ApiClient):
    """A signed-in user. Its token follows the fake clock, so a test can move time freely."""

    def __init__(self, app, session):
        super().__init__(app, app.response_class, use_cookies=False)
        self.id = session.user.id
        self.auth_id = session.user.auth_id
        self.refresh_token = session.refresh_token
        self.session_id = verify_token(session.access_token, "access").session_id

    @property
    def access_token(self):
        with self.application.app_context():
            return issue_tokens(self.session_id, 1)[0]

    def open(self, *args, headers=None, **kwargs):
        authorization = {"Authorization": f"Bearer {self.access_token}"}
        return super().open(*args, headers=authorization | (headers or {}), **kwargs)


def run_in_transaction(app, function, *args, **kwargs):
    with app.app_context(), transaction():
        return function(*args, **kwargs)
