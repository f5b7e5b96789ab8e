from concurrent.futures import ThreadPoolExecutor


def map_concurrently(function, arguments):
    """Call `function` with each of `arguments`, each in its own thread, and return the results in order."""
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))
