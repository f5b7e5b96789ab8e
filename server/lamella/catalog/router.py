from fastapi import APIRouter

from lamella.catalog.schemas import Catalog
from lamella.catalog.service import CATALOG

router = APIRouter(tags=["catalog"])


@router.get("/catalog")
async def get_catalog() -> Catalog:
    return CATALOG
