"""What the seed's events share: the API, the content and the ids created so far."""

from collections.abc import Callable
from dataclasses import dataclass, field
from io import BytesIO
from typing import Any, NamedTuple, cast

from flask import Flask
from werkzeug.test import TestResponse

from dev.demo.content import DemoContent
from dev.demo.photos import PhotoKey
from dev.fakes.services import FakeServices
from sorella.context import Runtime

# The member who makes every staff decision, and the one who works on the managed shop. They
# differ so that the first has no conflict of interest in any queue.
REVIEWING_STAFF = "maya"
MANAGING_STAFF = "ines"


class Event(NamedTuple):
    hours_ago: float
    action: Callable[[], object]


class SeedError(Exception):
    pass


def check_response(response: TestResponse, expected_error: str | None = None) -> Any:
    """Return the body, or raise SeedError unless its error code is `expected_error`."""
    body: Any = response.get_json(silent=True)
    error_code = body["code"] if response.status_code >= 400 else None
    if error_code != expected_error:
        raise SeedError(
            f"{response.request.method} {response.request.path} returned "
            f"status={response.status_code} body={body}, expected_error={expected_error}"
        )
    return body


@dataclass
class Marketplace:
    """The dictionaries are keyed by the entry names in data/."""

    app: Flask
    content: DemoContent
    photos: dict[PhotoKey, list[bytes]]
    tokens: dict[str, str] = field(default_factory=dict)
    address_ids: dict[str, str] = field(default_factory=dict)
    shop_ids: dict[str, str] = field(default_factory=dict)
    listing_ids: dict[str, str] = field(default_factory=dict)
    thread_ids: dict[str, str] = field(default_factory=dict)

    @property
    def runtime(self) -> Runtime:
        return cast(Runtime, self.app.extensions["sorella"])

    @property
    def fakes(self) -> FakeServices:
        return cast(FakeServices, self.runtime.services)

    def call_api(
        self,
        member_key: str,
        method: str,
        path: str,
        body: dict[str, Any] | None = None,
        *,
        expected_error: str | None = None,
        **options: Any,
    ) -> Any:
        """Send a request as a member and return the response body."""
        headers = {"Authorization": f"Bearer {self.tokens[member_key]}"}
        response = self.app.test_client().open(
            path, method=method, json=body, headers=headers, **options
        )
        return check_response(response, expected_error)

    def upload_photos(self, member_key: str, photos: list[bytes]) -> list[str]:
        forms = ({"file": (BytesIO(photo), "photo.jpg")} for photo in photos)
        return [self.call_api(member_key, "POST", "/media", data=form)["url"] for form in forms]
