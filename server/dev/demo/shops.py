from dev.demo.context import DemoContext


def seed_shops(context: DemoContext) -> None:
    pass
