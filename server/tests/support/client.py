from functools import partialmethod

from sorella.accounts.tokens import issue_token


class ApiClient:
    """Calls the API as one user.

    Each request first commits the test's session and afterwards expires its objects, so that
    the test and the server see each other's writes.
    """

    def __init__(self, app, context, user):
        self.app = app
        self.context = context
        self.headers = {"Authorization": f"Bearer {issue_token(context, user)}"} if user else {}
        context.session.commit()

    def send_concurrent_request(self, method, path, json=None, headers=None, **options):
        """Send a request without touching the test's session, which is not thread-safe."""
        return self.app.test_client().open(
            path, method=method, json=json, headers={**self.headers, **(headers or {})}, **options
        )

    def send_request(self, method, path, json=None, **options):
        self.context.session.commit()
        response = self.send_concurrent_request(method, path, json, **options)
        self.context.session.expire_all()
        return response

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")
