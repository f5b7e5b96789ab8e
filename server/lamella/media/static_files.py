from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope


class ImmutableStaticFiles(StaticFiles):
    """Serves files whose content never changes under the same URL."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
        # The mimetypes table of Python 3.11 lacks WebP.
        if path.endswith(".webp"):
            response.headers["Content-Type"] = "image/webp"
        return response
