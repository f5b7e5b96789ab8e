import type { Push, PushEvent, PushPermission } from "@/services/push";
import type { RoutePath } from "@/utils/navigation";
import type { NotificationContent } from "@/utils/notifications/notification-content";

export interface FakePush extends Push {
  permission: PushPermission;
  /** The user's answer to the permission prompt. */
  promptResult: PushPermission;
  shownPushes: NotificationContent[];
  /** `date` is an ISO timestamp. */
  scheduledPushes: (NotificationContent & { eggId: string; date: string })[];
  tapPush: (path: RoutePath, entryId?: string) => void;
}

export function createFakePush(): FakePush {
  const listeners = new Set<(event: PushEvent) => void>();
  const push: FakePush = {
    permission: "undetermined",
    promptResult: "granted",
    shownPushes: [],
    scheduledPushes: [],
    getPermission: async () => push.permission,
    async requestPermission() {
      if (push.permission === "undetermined") push.permission = push.promptResult;
      return push.permission;
    },
    register: async () => "fake-push-token",
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async show(content) {
      push.shownPushes.push(content);
    },
    async schedule(eggId, date, content) {
      push.scheduledPushes.push({ ...content, eggId, date: date.toISOString() });
    },
    async cancelScheduled() {
      push.scheduledPushes = [];
    },
    async dismissShown() {
      push.shownPushes = [];
    },
    tapPush: (path, entryId) => listeners.forEach((listener) => listener({ path, entryId, isTapped: true })),
  };
  return push;
}
