"""Development tooling: the dev entry point, fakes and demo data. Production never imports it."""
