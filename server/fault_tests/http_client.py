import httpx2


def create_http_client(server, user=None):
    headers = {"Authorization": f"Bearer {user.token}"} if user else {}
    return httpx2.Client(base_url=server.url, headers=headers, timeout=30)
