"""What each seed module uses to act as a demo user."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import timedelta
from pathlib import Path
from typing import Any

from fastapi.testclient import TestClient

from dev.fakes import FakeClock
from lamella.core.runtime import Runtime
from lamella.core.services import get_utc_now

IMAGE_DIRECTORY = Path(__file__).parents[3] / "dev" / "demo-images"


@dataclass
class DemoUser:
    client: TestClient
    token: str
    photo_urls_by_image: dict[str, str] = field(default_factory=dict)

    def send_request(self, method: str, path: str, **options: Any) -> Any:
        """Call the API as this user and return the JSON body. `options` are those of httpx."""
        response = self.client.request(method, path, headers={"Authorization": f"Bearer {self.token}"}, **options)
        if response.is_error:
            raise RuntimeError(f"{method} {path} returned status_code={response.status_code}: {response.text}")
        return response.json() if response.content else None

    def get_account(self) -> Any:
        return self.send_request("GET", "/me")

    def upload_image(self, image_name: str) -> str:
        """Upload dev/demo-images/`image_name`.jpg, once for each user, and return its URL."""
        if image_name not in self.photo_urls_by_image:
            content = (IMAGE_DIRECTORY / f"{image_name}.jpg").read_bytes()
            self.photo_urls_by_image[image_name] = self.send_request("POST", "/media", files={"file": content})["url"]
        return self.photo_urls_by_image[image_name]


@dataclass
class DemoContext:
    client: TestClient
    runtime: Runtime
    clock: FakeClock
    # Keyed by the local part of the e-mail address.
    users: dict[str, DemoUser] = field(default_factory=dict)

    @contextmanager
    def rewind_clock(self, duration: timedelta) -> Iterator[None]:
        """Date the requests in the block `duration` earlier."""
        self.clock.advance_time(-duration)
        yield
        self.clock.advance_time(duration)


def format_days_ago(day_count: int) -> str:
    """Return the ISO date `day_count` days before today."""
    return (get_utc_now() - timedelta(days=day_count)).date().isoformat()
