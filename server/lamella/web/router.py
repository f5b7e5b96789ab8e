from fastapi import APIRouter

from lamella.web import static_routes

router = APIRouter(include_in_schema=False)
router.include_router(static_routes.router)
