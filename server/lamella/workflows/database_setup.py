from lamella.cities.geonames import DEFAULT_MIN_POPULATION, load_cities
from lamella.core.database import create_database_engine
from lamella.core.migrations import upgrade_database


def prepare_database(database_url: str, *, min_city_population: int = DEFAULT_MIN_POPULATION) -> None:
    """Apply the migrations and load the reference data. A second call changes nothing."""
    upgrade_database(database_url)
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        load_cities(connection, min_population=min_city_population)
    engine.dispose()
