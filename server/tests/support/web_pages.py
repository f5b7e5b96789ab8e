from html.parser import HTMLParser


class ParsedPage(HTMLParser):
    """The tags and the text of an HTML document."""

    def __init__(self, html):
        super().__init__()
        self._tags = []
        self._words = []
        self.feed(html)

    def handle_starttag(self, tag, attrs):
        self._tags.append((tag, dict(attrs)))

    def handle_data(self, data):
        self._words += data.split()

    @property
    def text(self):
        return " ".join(self._words)

    def find_tags(self, tag_name, **attributes):
        """Return the attributes of each `tag_name` element that has `attributes`."""
        return [actual for name, actual in self._tags if name == tag_name and attributes.items() <= actual.items()]

    def get_open_graph_value(self, name):
        return self.find_tags("meta", property=f"og:{name}")[0]["content"]

    def list_link_urls(self, prefix=""):
        return [link["href"] for link in self.find_tags("a") if link["href"].startswith(prefix)]


def get_page(client, path):
    return ParsedPage(client.get(path).raise_for_status().text)
