from sqlalchemy import Index, String
from sqlalchemy.orm import Mapped, mapped_column

from lamella.core.database import TABLE_OPTIONS, Base, create_exact_string_type

MAX_PLACE_NAME_LENGTH = 99
REFERENCE_TABLE_OPTIONS = {**TABLE_OPTIONS, "info": {"is_reference_data": True}}


class City(Base):
    __tablename__ = "city"
    __table_args__ = (Index(None, "lat", "lng"), REFERENCE_TABLE_OPTIONS)

    # The GeoNames id.
    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str] = mapped_column(String(MAX_PLACE_NAME_LENGTH))
    region: Mapped[str | None] = mapped_column(String(MAX_PLACE_NAME_LENGTH))
    country: Mapped[str] = mapped_column(String(MAX_PLACE_NAME_LENGTH))
    # The folded names and abbreviations of the region and country, with a space before each word.
    qualifier_text: Mapped[str] = mapped_column(create_exact_string_type(255))
    lat: Mapped[float]
    lng: Mapped[float]


class CityName(Base):
    """One folded spelling of a city, in any language."""

    __tablename__ = "city_name"
    __table_args__ = (Index(None, "initial", "score"), REFERENCE_TABLE_OPTIONS)

    search_name: Mapped[str] = mapped_column(create_exact_string_type(MAX_PLACE_NAME_LENGTH), primary_key=True)
    city_id: Mapped[int] = mapped_column(primary_key=True)
    # A short prefix matches too many names to sort, so its best matches are read from the index on (initial, score).
    initial: Mapped[str] = mapped_column(create_exact_string_type(1))
    score: Mapped[int]
