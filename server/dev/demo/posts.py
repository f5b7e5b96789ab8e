from dev.demo.context import DemoContext


def seed_posts(context: DemoContext) -> None:
    pass
