"""The decorator that authorizes, validates, commits and documents every route."""

import enum
from collections.abc import Callable
from copy import deepcopy
from functools import wraps
from typing import Any, NoReturn, cast, get_type_hints

from flask import Response, current_app, g, has_request_context, request
from pydantic import BaseModel, ValidationError
from spectree import Response as ResponseSpec
from spectree import SpecTree
from spectree.model_adapter.pydantic_adapter import PydanticModelAdapter
from werkzeug.exceptions import BadRequest, UnsupportedMediaType

from sorella.accounts.models import User
from sorella.accounts.tokens import authenticate_token
from sorella.context import Context, Runtime
from sorella.core.database import close_session
from sorella.core.errors import NotFoundError, UnauthorizedError, VerificationRequiredError
from sorella.core.schemas import ErrorResponse
from sorella.core.validation import convert_validation_error

View = Callable[..., Any]


class Access(enum.Enum):
    PUBLIC = enum.auto()
    SIGNED_IN = enum.auto()
    APPROVED = enum.auto()
    STAFF = enum.auto()


class RefusingModelAdapter(PydanticModelAdapter):
    def validation_errors(self, err: ValidationError) -> NoReturn:
        """Raise the refusal. Spectree would serialize the invalid input, which can be a file."""
        raise convert_validation_error(err)


api_spec = SpecTree(
    "flask",
    title="Sorella API",
    version="1.0.0",
    mode="strict",
    model_adapter=RefusingModelAdapter(),  # type: ignore[arg-type]
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent, child: child,
    security_schemes=[{"name": "bearerToken", "data": {"type": "http", "scheme": "bearer"}}],
)


def build_openapi_document() -> dict[str, Any]:
    """Return the OpenAPI document, with one default response for every refusal."""
    document: dict[str, Any] = deepcopy(api_spec.spec)
    for path_item in document["paths"].values():
        for operation in path_item.values():
            refusal = operation["responses"].pop("422")
            operation["responses"]["default"] = {**refusal, "description": "Refusal"}
    return document


def get_runtime() -> Runtime:
    return cast(Runtime, current_app.extensions["sorella"])


def get_context() -> Context:
    """Return the context of the current request or command."""
    if "context" not in g:
        is_read = has_request_context() and request.method == "GET"
        g.context = get_runtime().create_context(is_read=is_read)
    return cast(Context, g.context)


def close_context(_error: BaseException | None) -> None:
    if context := g.pop("context", None):
        close_session(context.session)


def get_user() -> User:
    """Return the caller of a route whose access is not PUBLIC."""
    return cast(User, g.user)


def get_bearer_token() -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError
    return authorization.token


def authorize_request(access: Access) -> None:
    if access is Access.PUBLIC:
        return
    user = authenticate_token(get_context(), get_bearer_token())
    if access is Access.STAFF and not user.is_staff:
        raise NotFoundError
    if access is Access.APPROVED and not user.is_approved:
        raise VerificationRequiredError
    g.user = user


def parse_json_body() -> None:
    """Parse and cache the body. Spectree alone would treat a malformed one as `{}`."""
    if len(request.get_data()) != request.content_length:
        # Werkzeug truncates a chunked body at the size limit, and raises only on the next read.
        request.stream.read(1)
    try:
        request.get_json()
    except RecursionError as error:
        raise BadRequest from error


def define_endpoint(access: Access, *, status: int = 200) -> Callable[[View], View]:
    """Turn a typed function into an API operation.

    Parameters named `json`, `query`, `form` and `headers` are validated against their
    annotations, after `access` is checked. The return annotation is the response body; None
    gives 204. A GET runs without a transaction. Any other request commits when the function
    returns, and rolls back when it raises.
    """

    def decorate_view(view: View) -> View:
        annotations = get_type_hints(view)
        has_body = issubclass(annotations["return"], BaseModel)
        success_status = status if has_body else 204
        body_models = {f"HTTP_{success_status}": annotations["return"] if has_body else None}

        @api_spec.validate(
            resp=ResponseSpec(**body_models),
            security={} if access is Access.PUBLIC else {"bearerToken": []},
            operation_id=view.__name__,
            tags=[view.__module__.split(".")[1]],
        )
        @wraps(view)
        def run_view(**arguments: Any) -> tuple[BaseModel | str, int]:
            if "form" in annotations and arguments["form"] is None:
                raise UnsupportedMediaType
            body = view(**arguments)
            if request.method != "GET":
                get_context().session.commit()
            return body if has_body else "", success_status

        @wraps(run_view)
        def handle_request(**arguments: Any) -> Response:
            authorize_request(access)
            if "json" in annotations:
                parse_json_body()
            return cast(Response, run_view(**arguments))

        return handle_request

    return decorate_view
