"""A post is deleted or hidden after a comment on it has passed the visibility check."""

from tests.support.posts import create_post, hide_item, list_field, send_comment
from tests.support.races import interleave_call
from tests.support.responses import get_error

COMMENT_INSERT = "lamella.posts.comment_service.insert"


def test_comment_on_concurrently_deleted_post_returns_404(runtime, keeper, breeder):
    post = create_post(breeder)

    with interleave_call(runtime, lambda: breeder.delete(f"/posts/{post['id']}"), before=COMMENT_INSERT):
        response = send_comment(keeper, post)

    assert get_error(response) == (404, "post_not_found")


def test_comment_on_concurrently_hidden_post_notifies_nobody(runtime, keeper, breeder, editor):
    post = create_post(breeder)

    with interleave_call(runtime, lambda: hide_item(editor, "post", post["id"]), before=COMMENT_INSERT):
        send_comment(keeper, post)

    assert list_field(breeder, "/notifications", "kind") == []
