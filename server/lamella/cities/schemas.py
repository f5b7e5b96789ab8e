from lamella.core.schemas import ApiModel


class CityMatch(ApiModel):
    id: int
    name: str
    region: str | None
    country: str
    lat: float
    lng: float
    # The short form that a profile shows: "Portland, Maine", or "Seoul, South Korea".
    label: str


class CityMatches(ApiModel):
    items: list[CityMatch]
