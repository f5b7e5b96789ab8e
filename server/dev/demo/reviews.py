from dev.demo.context import DemoContext


def seed_reviews(context: DemoContext) -> None:
    pass
