from dev.demo.context import DemoContext


def seed_breeding_records(context: DemoContext) -> None:
    pass
