def list_ids(rows):
    """Returns the ids as a response holds them."""
    return [str(row.id) for row in rows]


def reload_row(row):
    return type(row).objects.get(id=row.id)
