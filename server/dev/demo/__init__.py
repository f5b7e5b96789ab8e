"""Demo data: fictional people and animals, created through the API."""
