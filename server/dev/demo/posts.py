"""Today's stories, the care column, the Lounge and two open reports."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import delete

from dev.demo.context import DemoContext
from dev.demo.post_content import ARTICLES, LOUNGE_POSTS, DemoArticle, DemoPost
from lamella.media.service import resolve_optional_photo_url
from lamella.posts.jobs import send_story_notifications
from lamella.posts.models import StoryBroadcast
from lamella.posts.publishing import StoryContent, publish_story, save_story

ARTICLE_DIRECTORY = Path(__file__).with_name("articles")
COMMENT_INTERVAL = timedelta(minutes=19)


def seed_posts(context: DemoContext) -> None:
    for post in reversed(LOUNGE_POSTS):
        _create_lounge_post(context, post)
    for article in reversed(ARTICLES):
        _publish_article(context, article)
    send_story_notifications(context.runtime)


def _publish_article(context: DemoContext, article: DemoArticle) -> None:
    heading, summary, body = (ARTICLE_DIRECTORY / f"{article.file_stem}.md").read_text("utf-8").split("\n\n", 2)
    editor = context.users["editor"]
    editor_id = UUID(editor.get_account()["id"])
    cover_url = editor.upload_image(article.image_name)
    breeder_id = UUID(context.users[article.breeder_key].get_account()["id"]) if article.breeder_key else None
    with context.rewind_clock(timedelta(hours=article.age_hours)), context.runtime.open_transaction() as transaction:
        # Leaves only the newest story to notify, so that the inboxes are not flooded.
        transaction.session.execute(delete(StoryBroadcast))
        content = StoryContent(
            kind=article.kind,
            title=heading.removeprefix("# "),
            summary=summary,
            body=body,
            cover=resolve_optional_photo_url(transaction.session, owner_id=editor_id, photo_url=cover_url),
            featured_breeder_id=breeder_id,
        )
        publish_story(
            transaction, story=save_story(transaction, story_id=uuid4(), editor_id=editor_id, content=content)
        )


def _create_lounge_post(context: DemoContext, post: DemoPost) -> None:
    author = context.users[post.author_key]
    post_id = str(uuid4())
    age = timedelta(hours=post.age_hours)
    photo_urls = [author.upload_image(image_name) for image_name in post.image_names]
    with context.rewind_clock(age):
        author.send_request("POST", "/posts", json={"id": post_id, "body": post.body, "photoUrls": photo_urls})
    for liker in list(context.users.values())[: post.like_count]:
        liker.send_request("PUT", f"/posts/{post_id}/like")
    for comment_number, (user_key, body) in enumerate(post.comments, start=1):
        with context.rewind_clock(age - comment_number * COMMENT_INTERVAL):
            comment = {"id": str(uuid4()), "body": body}
            context.users[user_key].send_request("POST", f"/posts/{post_id}/comments", json=comment)
    for user_key, reason, details in post.reports:
        report = {"targetType": "post", "targetId": post_id, "reason": reason, "details": details}
        with context.rewind_clock(age / 2):
            context.users[user_key].send_request("POST", "/reports", json=report)
