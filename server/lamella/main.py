"""The production entry point: `uvicorn lamella.main:app`."""

from lamella.application import create_app
from lamella.production import create_production_services, load_settings

settings = load_settings()
app = create_app(settings, create_production_services(settings))
