from fastapi import APIRouter

from lamella.web import association_routes, image_routes, page_routes, static_routes

router = APIRouter(include_in_schema=False)
router.include_router(page_routes.router)
router.include_router(image_routes.router)
router.include_router(static_routes.router)
router.include_router(association_routes.router)
