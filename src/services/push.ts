import type { RoutePath } from "@/utils/navigation";
import type { NotificationContent } from "@/utils/notifications/notification-content";

export type PushPermission = "granted" | "undetermined" | "denied";

export interface PushEvent {
  path: RoutePath;
  /** The inbox entry of the notification. A reminder that the device scheduled has none. */
  entryId?: string;
  isTapped: boolean;
}

export interface Push {
  getPermission: () => Promise<PushPermission>;
  /** Shows the system's prompt, unless the user has already answered it. */
  requestPermission: () => Promise<PushPermission>;
  /** Resolves to the device's push token, or to null without one. It never prompts. */
  register: () => Promise<string | null>;
  /**
   * Calls `listener` for each notification that arrives in the foreground and for each tap, including the tap that
   * launched the app. Returns the function that unsubscribes.
   */
  onReceive: (listener: (event: PushEvent) => void) => () => void;
  /** Alerts the user now, replacing an earlier notification with the same `path`. */
  show: (content: NotificationContent, entryId: string) => Promise<void>;
  /** Alerts the user at `date`, also when the app is closed or offline. */
  schedule: (eggId: string, date: Date, content: NotificationContent) => Promise<void>;
  cancelScheduled: () => Promise<void>;
  /** Removes the delivered notifications from the system's list. */
  dismissShown: () => Promise<void>;
}
