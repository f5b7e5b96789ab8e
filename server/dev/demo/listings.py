from dev.demo.context import DemoContext


def seed_listings(context: DemoContext) -> None:
    pass
