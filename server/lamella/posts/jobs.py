from sqlalchemy import select

from lamella.accounts.models import User
from lamella.core.jobs import Job
from lamella.core.runtime import Runtime, Transaction
from lamella.notifications.models import NotificationKind
from lamella.notifications.service import notify_users
from lamella.posts.models import Post, StoryBroadcast

BROADCAST_BATCH_SIZE = 1_000


def send_story_notifications(runtime: Runtime) -> None:
    """Work through every queued broadcast. Each batch commits with its position, so a restart repeats nobody."""
    has_work = True
    while has_work:
        with runtime.open_transaction() as transaction:
            has_work = _send_next_batch(transaction)


def _send_next_batch(transaction: Transaction) -> bool:
    session = transaction.session
    # The lock covers the story too, so unpublishing waits for this batch and then removes its notifications.
    claim = select(StoryBroadcast, Post).prefix_with("STRAIGHT_JOIN").join_from(StoryBroadcast, Post)
    row = session.execute(claim.where(~Post.is_draft).limit(1).with_for_update(skip_locked=True)).first()
    if row is None:
        return False
    broadcast, story = row
    user_ids = session.scalars(
        select(User.id).where(User.id > broadcast.last_user_id).order_by(User.id).limit(BROADCAST_BATCH_SIZE)
    ).all()
    notify_users(
        transaction,
        user_ids=user_ids,
        kind=NotificationKind.DAILY_STORY,
        subject_id=story.id,
        text=story.title,
        photo=story.photos[0] if story.photos else None,
    )
    if len(user_ids) < BROADCAST_BATCH_SIZE:
        session.delete(broadcast)
    else:
        broadcast.last_user_id = user_ids[-1]
    return True


JOBS = [Job(send_story_notifications, interval_seconds=3)]
