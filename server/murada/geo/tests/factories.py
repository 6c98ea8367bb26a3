from murada.geo.importing.world import import_world_cities


def create_world_city(name, *, lat, lng, country_code="ES", population=500_000, aliases=()):
    city = {
        "name": name,
        "latitude": lat,
        "longitude": lng,
        "countrycode": country_code,
        "population": population,
        "alternatenames": list(aliases),
    }
    import_world_cities([city])
