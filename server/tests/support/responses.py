def get_error(response):
    """Return the status code and the error code of `response`."""
    return response.status_code, response.json().get("code")


def collect_pages(client, path, **parameters):
    """Return the items of every page of the list at `path`."""
    items = []
    while True:
        page = client.get(path, params=parameters).raise_for_status().json()
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        parameters["cursor"] = page["nextCursor"]
