from uuid import UUID, uuid4

import pytest

from lamella.notifications.models import NotificationKind
from lamella.notifications.service import notify_users
from tests.support.credentials import sign_in_with_password


def send_notification(runtime, *users, kind=NotificationKind.DAILY_STORY):
    with runtime.open_transaction() as transaction:
        user_ids = [UUID(user.user_id) for user in users]
        notify_users(transaction, user_ids=user_ids, kind=kind, subject_id=uuid4(), text="News")


def register_push_token(user):
    user.put("/me/push-token", json={"pushToken": "device-1"}).raise_for_status()


def test_toggles_are_on_by_default(keeper):
    toggles = keeper.get("/me/notification-prefs").json()

    assert toggles == {"chat": True, "reviews": True, "lounge": True, "eggs": True, "daily": True}


def test_update_keeps_omitted_toggles(keeper):
    keeper.patch("/me/notification-prefs", json={"chat": False})

    toggles = keeper.patch("/me/notification-prefs", json={"daily": False}).json()

    assert toggles == {"chat": False, "reviews": True, "lounge": True, "eggs": True, "daily": False}


@pytest.mark.parametrize(
    ("toggle", "suppressed_kind"),
    [
        ("chat", "chat"),
        ("reviews", "review"),
        ("lounge", "lounge_comment"),
        ("eggs", "egg_reminder"),
        ("daily", "daily_story"),
    ],
)
def test_toggle_suppresses_its_kind_only(runtime, keeper, push_sender, toggle, suppressed_kind):
    keeper.patch("/me/notification-prefs", json={toggle: False})

    for kind in NotificationKind:
        send_notification(runtime, keeper, kind=kind)

    assert set(NotificationKind) - {push.payload["kind"] for push in push_sender.sent_pushes} == {suppressed_kind}


def test_toggle_of_one_user_leaves_the_others(runtime, keeper, breeder, push_sender):
    keeper.patch("/me/notification-prefs", json={"daily": False})

    send_notification(runtime, keeper, breeder)

    assert [push.user_id for push in push_sender.sent_pushes] == [breeder.user_id]


def test_push_token_belongs_to_user_who_registered_it_last(runtime, keeper, breeder, push_sender):
    register_push_token(keeper)
    register_push_token(breeder)

    send_notification(runtime, keeper, breeder)

    push_tokens = {push.user_id: push.push_token for push in push_sender.sent_pushes}
    assert push_tokens == {keeper.user_id: None, breeder.user_id: "device-1"}


def test_sign_out_clears_push_token(runtime, keeper, push_sender):
    register_push_token(keeper)

    keeper.post("/auth/sign-out")
    send_notification(runtime, keeper)

    assert push_sender.sent_pushes[0].push_token is None


def test_sign_out_on_other_device_keeps_push_token(runtime, client, keeper, push_sender):
    register_push_token(keeper)
    other_device = sign_in_with_password(client, keeper.email)

    other_device.post("/auth/sign-out")
    send_notification(runtime, keeper)

    assert push_sender.sent_pushes[0].push_token == "device-1"
