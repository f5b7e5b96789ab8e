"""The files by which iOS and Android verify that the app may open this domain's links."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from lamella.core.dependencies import CurrentRuntime

# The same paths as LINK_PATH_PREFIXES in the app's app.config.ts.
LINK_PATH_PATTERNS = ("/b/*", "/l/*", "/a/*")

router = APIRouter(prefix="/.well-known")


@router.get("/apple-app-site-association")
async def get_apple_association(runtime: CurrentRuntime) -> JSONResponse:
    app_id = runtime.settings.apple_app_id
    detail = {"appIDs": [app_id], "components": [{"/": pattern} for pattern in LINK_PATH_PATTERNS]}
    return JSONResponse({"applinks": {"details": [detail] if app_id else []}})


@router.get("/assetlinks.json")
async def get_android_association(runtime: CurrentRuntime) -> JSONResponse:
    fingerprints = runtime.settings.android_certificate_fingerprints
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": runtime.settings.android_package,
            "sha256_cert_fingerprints": fingerprints,
        },
    }
    return JSONResponse([statement] if fingerprints else [])
