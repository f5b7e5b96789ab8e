from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query

from lamella.accounts.dependencies import CurrentUser, require_user
from lamella.core.dependencies import CurrentTransaction
from lamella.core.pagination import Page, PageQuery
from lamella.posts import comment_service, lounge_service, story_service
from lamella.posts.schemas import (
    LikeState,
    LoungePost,
    LoungePostCreate,
    PostComment,
    PostCommentCreate,
    Story,
    StoryPageParameters,
    StorySummary,
)

PathId = Annotated[UUID, Path(alias="id")]

router = APIRouter(tags=["posts"], dependencies=[Depends(require_user)])


@router.get("/stories")
def list_stories(page: Annotated[StoryPageParameters, Query()], transaction: CurrentTransaction) -> Page[StorySummary]:
    return story_service.list_stories(transaction, page=page)


@router.get("/stories/{id}")
def get_story(story_id: PathId, transaction: CurrentTransaction) -> Story:
    return story_service.load_story(transaction, story_id=story_id)


@router.get("/posts")
def list_posts(page: PageQuery, user: CurrentUser, transaction: CurrentTransaction) -> Page[LoungePost]:
    return lounge_service.list_posts(transaction, viewer_id=user.id, page=page)


@router.post("/posts", status_code=201)
def create_post(body: LoungePostCreate, user: CurrentUser, transaction: CurrentTransaction) -> LoungePost:
    return lounge_service.create_post(transaction, author=user, values=body)


@router.get("/posts/{id}")
def get_post(post_id: PathId, user: CurrentUser, transaction: CurrentTransaction) -> LoungePost:
    return lounge_service.load_post(transaction, post_id=post_id, viewer_id=user.id)


@router.delete("/posts/{id}", status_code=204)
def delete_post(post_id: PathId, user: CurrentUser, transaction: CurrentTransaction) -> None:
    lounge_service.delete_post(transaction.session, post_id=post_id, author_id=user.id)


@router.put("/posts/{id}/like")
def like_post(post_id: PathId, user: CurrentUser, transaction: CurrentTransaction) -> LikeState:
    return lounge_service.set_like(transaction, post_id=post_id, user_id=user.id, is_liked=True)


@router.delete("/posts/{id}/like")
def unlike_post(post_id: PathId, user: CurrentUser, transaction: CurrentTransaction) -> LikeState:
    return lounge_service.set_like(transaction, post_id=post_id, user_id=user.id, is_liked=False)


@router.get("/posts/{id}/comments")
def list_comments(
    post_id: PathId, page: PageQuery, user: CurrentUser, transaction: CurrentTransaction
) -> Page[PostComment]:
    return comment_service.list_comments(transaction, post_id=post_id, viewer_id=user.id, page=page)


@router.post("/posts/{id}/comments", status_code=201)
def create_comment(
    post_id: PathId, body: PostCommentCreate, user: CurrentUser, transaction: CurrentTransaction
) -> PostComment:
    return comment_service.create_comment(transaction, post_id=post_id, author=user, values=body)


@router.delete("/comments/{id}", status_code=204)
def delete_comment(comment_id: PathId, user: CurrentUser, transaction: CurrentTransaction) -> None:
    comment_service.delete_comment(transaction.session, comment_id=comment_id, author_id=user.id)
