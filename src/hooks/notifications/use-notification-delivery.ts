import { useQuery, type QueryKey } from "@tanstack/react-query";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { queryKeyRoots } from "@/api/query-keys";
import type { InboxEntry, NotificationKind } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useAccount } from "@/hooks/accounts/use-account";
import { useEggReminderSchedule } from "@/hooks/notifications/use-egg-reminder-schedule";
import { INBOX_QUERY_KEY, useInboxActions } from "@/hooks/notifications/use-inbox";
import { useApi } from "@/hooks/use-api";
import { useIsAppActive } from "@/hooks/use-is-app-active";
import { useServices } from "@/hooks/use-services";
import { useAuthStore } from "@/state/auth-store";
import { isScheduledOnDevice, replaceEggReminders } from "@/state/notifications/egg-reminder-schedule";
import { restartQueries } from "@/state/restart-queries";
import { useSocketStore } from "@/state/socket-store";
import { describeInboxEntry } from "@/utils/notifications/notification-content";

/** The cached reads that lack the subject of a new notification. */
const subjectQueryKeys: Partial<Record<NotificationKind, QueryKey[]>> = {
  review: [queryKeyRoots.reviews, queryKeyRoots.breeders],
  lounge_comment: [queryKeyRoots.posts],
  daily_story: [queryKeyRoots.posts],
  saved_search: [queryKeyRoots.listings],
};

function refreshInbox(): void {
  void restartQueries(INBOX_QUERY_KEY);
}

/** A query, so that a registration that failed offline is repeated on reconnect. */
function usePushRegistration(): void {
  const api = useApi();
  const { push } = useServices();
  useQuery({
    queryKey: [...queryKeyRoots.notifications, "registration"],
    async queryFn() {
      const pushToken = await push.register();
      if (pushToken) await unwrapResponse(api.PUT("/me/push-token", { body: { pushToken } }));
      return pushToken;
    },
    staleTime: Infinity,
  });
}

function useSocketPushes(): void {
  const { push } = useServices();
  const account = useAccount();
  const pathname = usePathname();
  const isAppActive = useIsAppActive();
  const socket = useSocketStore((state) => state.connectedSocket);

  const showEntry = useEffectEvent((entry: InboxEntry) => {
    const content = describeInboxEntry(entry, account.slug);
    const isThreadOpen = entry.kind === "chat" && isAppActive && pathname === content.path;
    if (!isThreadOpen && !isScheduledOnDevice(account.id, entry)) void push.show(content, entry.id);
  });

  useEffect(() => {
    if (!socket) return;
    function receiveEntry(entry: InboxEntry): void {
      showEntry(entry);
      refreshInbox();
      for (const queryKey of subjectQueryKeys[entry.kind] ?? []) void restartQueries(queryKey);
    }
    // Entries may have been added while the socket was disconnected, and reading a thread also reads its entry.
    refreshInbox();
    socket.on("notification:new", receiveEntry).on("message:read", refreshInbox);
    return () => void socket.off("notification:new", receiveEntry).off("message:read", refreshInbox);
  }, [socket]);
}

function usePushTaps(): void {
  const { push } = useServices();
  const { markEntryRead } = useInboxActions();
  useEffect(
    () =>
      push.onReceive(({ path, entryId, isTapped }) => {
        if (!isTapped) return refreshInbox();
        if (entryId) markEntryRead(entryId);
        router.navigate(path);
      }),
    [push, markEntryRead],
  );
}

function useSignOutCleanup(): void {
  const { push } = useServices();
  const userId = useAccount().id;
  // Not on unmount: Android also unmounts the app when it destroys the activity, and reminders must outlive that.
  useEffect(
    () =>
      useAuthStore.subscribe(({ account }) => {
        if (account?.id === userId) return;
        void replaceEggReminders(push, userId, []);
        void push.dismissShown();
      }),
    [push, userId],
  );
}

/** Connects the signed-in user's notifications to the device's Push service. */
export function useNotificationDelivery(): void {
  usePushRegistration();
  useSocketPushes();
  usePushTaps();
  useEggReminderSchedule();
  useSignOutCleanup();
}
