from dev.demo.context import DemoContext


def seed_chats(context: DemoContext) -> None:
    pass
