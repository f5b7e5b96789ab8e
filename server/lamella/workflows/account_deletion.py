from functools import partial

from sqlalchemy import delete, select

from lamella.accounts.locking import lock_user
from lamella.accounts.models import OneTimeCode, User
from lamella.chat.connection_service import close_revoked_sockets
from lamella.core.runtime import Transaction
from lamella.listings.models import Listing
from lamella.media.models import Upload
from lamella.media.storage import delete_photo_files
from lamella.moderation.models import ModerationCase, ReportTargetType
from lamella.notifications.service import delete_notifications
from lamella.posts.models import Post
from lamella.posts.publishing import detach_editor
from lamella.search.models import ListingAlert


def delete_account(transaction: Transaction, *, user: User) -> None:
    """Delete `user`. Foreign keys remove most of their rows; the steps here cover what a cascade cannot."""
    session = transaction.session
    # A code sign-in, an editor's decision and the alert job lock these rows before the user's, so the same order avoids
    # a deadlock.
    session.execute(delete(OneTimeCode).filter_by(email=user.email))
    session.execute(delete(ModerationCase).filter_by(target_type=ReportTargetType.USER, target_id=user.id))
    pending_alerts = select(ListingAlert.listing_id).join(Listing).where(ListingAlert.is_pending)
    listing_ids = session.scalars(pending_alerts.where(Listing.breeder_id == user.id)).all()
    session.execute(delete(ListingAlert).where(ListingAlert.listing_id.in_(listing_ids)))
    # Every insert that refers to the user waits for this lock, so nothing is added behind the steps below.
    lock_user(session, user_id=user.id)

    photo_keys = session.scalars(select(Upload.key).where(Upload.owner_id == user.id)).all()
    # The photo cleanup locks uploads before notifications, and the cascade has the opposite order.
    session.execute(delete(Upload).where(Upload.key.in_(photo_keys)))
    if user.is_editor or user.editor_revoked_at is not None:
        detach_editor(session, editor_id=user.id, photo_keys=photo_keys)
    for post_id in session.scalars(select(Post.id).where(Post.author_id == user.id)).all():
        delete_notifications(session, subject_id=post_id)
    session.execute(delete(User).where(User.id == user.id))

    close_revoked_sockets(transaction, user_id=user.id)
    media_directory = transaction.runtime.settings.media_directory
    transaction.call_after_commit(partial(delete_photo_files, media_directory, keys=photo_keys))
