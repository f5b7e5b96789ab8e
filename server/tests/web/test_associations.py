def test_apple_association_claims_the_link_paths(client, runtime):
    runtime.settings.apple_app_id = "TEAM123456.app.lamella"

    response = client.get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.app.lamella"], "components": [{"/": "/b/*"}, {"/": "/l/*"}, {"/": "/a/*"}]}
    ]


def test_apple_association_is_empty_without_an_app_id(client):
    assert client.get("/.well-known/apple-app-site-association").json() == {"applinks": {"details": []}}


def test_android_association_names_the_package_and_certificates(client, runtime):
    runtime.settings.android_certificate_fingerprints = ["AA:BB"]

    assert client.get("/.well-known/assetlinks.json").json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "app.lamella",
                "sha256_cert_fingerprints": ["AA:BB"],
            },
        }
    ]


def test_android_association_is_empty_without_certificates(client):
    assert client.get("/.well-known/assetlinks.json").json() == []
