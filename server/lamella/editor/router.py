from fastapi import APIRouter

from lamella.editor import report_routes, sign_in_routes, story_routes

router = APIRouter(include_in_schema=False)
router.include_router(sign_in_routes.router)
router.include_router(story_routes.router)
router.include_router(story_routes.save_router)
router.include_router(report_routes.router)
