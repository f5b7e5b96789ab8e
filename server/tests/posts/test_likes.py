from uuid import uuid4

import pytest

from tests.support.concurrency import map_concurrently
from tests.support.posts import create_post, get_post, hide_item
from tests.support.responses import get_error
from tests.support.users import create_keeper


@pytest.fixture
def post(breeder):
    return create_post(breeder)


def like_post(user, post):
    return user.put(f"/posts/{post['id']}/like").raise_for_status().json()


def test_like_returns_new_state(keeper, post):
    assert like_post(keeper, post) == {"isLiked": True, "likeCount": 1}


def test_unlike_keeps_likes_of_other_users(keeper, breeder, post):
    like_post(keeper, post)
    like_post(breeder, post)

    assert keeper.delete(f"/posts/{post['id']}/like").json() == {"isLiked": False, "likeCount": 1}


def test_concurrent_likes_count_once_for_each_user(client, breeder, post):
    users = [create_keeper(client) for _ in range(3)]

    map_concurrently(lambda user: like_post(user, post), users * 6)

    assert get_post(breeder, post)["likeCount"] == 3


def test_like_does_not_count_for_another_post(keeper, breeder, post):
    like_post(keeper, post)

    assert create_post(breeder)["likeCount"] == 0


def test_like_rejects_unknown_post(keeper):
    assert get_error(keeper.put(f"/posts/{uuid4()}/like")) == (404, "post_not_found")


def test_like_count_omits_deleted_account(keeper, breeder, post):
    like_post(keeper, post)

    keeper.delete("/me").raise_for_status()

    assert get_post(breeder, post)["likeCount"] == 0


def test_like_count_omits_hidden_user(keeper, breeder, editor, post):
    like_post(keeper, post)

    hide_item(editor, "user", keeper.user_id)

    assert get_post(breeder, post)["likeCount"] == 0
