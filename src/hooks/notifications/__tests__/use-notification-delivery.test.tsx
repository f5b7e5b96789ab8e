import { act, screen, waitFor } from "@testing-library/react-native";

import { NotificationSettingsScreen } from "@/components/notifications/notification-settings-screen";
import { createFakePush } from "@/dev/fakes/push";
import { useOptionalAccount } from "@/hooks/accounts/use-account";
import { useChatDelivery } from "@/hooks/chat/use-chat-delivery";
import { useNotificationDelivery } from "@/hooks/notifications/use-notification-delivery";
import type { PushPermission } from "@/services/push";
import { endAuthSession } from "@/state/auth-store";
import { buildInboxEntry } from "@/test/factories/chat";
import { buildEgg, buildPairWithClutch, preloadRecords } from "@/test/factories/records";
import { createErrorResponse, type ApiRoutes } from "@/test/fake-api";
import { socketServer } from "@/test/fake-socket";
import { pressButton } from "@/test/press-button";
import { renderApp, renderWithProviders } from "@/test/render";
import { getToggleValue, setToggle } from "@/test/toggles";

const EXPECTED_HATCH = "2099-06-30";
const ALL_TOGGLES_ON = { chat: true, reviews: true, lounge: true, eggs: true, daily: true };

const serverReminder = buildInboxEntry({
  kind: "egg_reminder",
  subjectId: "clutch-1",
  eggReminder: { expectedHatch: EXPECTED_HATCH, leadDays: 3, eggCount: 1 },
});

function ConnectedSettings() {
  useChatDelivery();
  useNotificationDelivery();
  return <NotificationSettingsScreen />;
}

function SignedInSettings() {
  return useOptionalAccount() && <ConnectedSettings />;
}

async function renderSettings(permission: PushPermission, routes: ApiRoutes = {}) {
  preloadRecords({ ...buildPairWithClutch(), eggs: [buildEgg({ expectedHatch: EXPECTED_HATCH })] });
  const push = Object.assign(createFakePush(), { permission });
  const result = await renderWithProviders(<SignedInSettings />, {
    services: { push },
    routes: { "GET /me/notification-prefs": ALL_TOGGLES_ON, "PATCH /me/notification-prefs": {}, ...routes },
  });
  await screen.findByText("Egg hatch reminders");
  return { ...result, push };
}

async function turnToggleOff(name: string): Promise<void> {
  await setToggle(name, false);
}

it("does not request the permission at launch", async () => {
  const { push } = await renderSettings("undetermined");

  expect(push.permission).toBe("undetermined");
});

it("registers the push token", async () => {
  const { requests } = await renderSettings("granted");

  expect(requests.find(({ route }) => route === "PUT /me/push-token")?.body).toEqual({ pushToken: "fake-push-token" });
});

it("schedules the egg reminders once the permission is granted", async () => {
  const { push } = await renderSettings("undetermined");

  await pressButton("Allow notifications");

  expect(push.scheduledPushes.map(({ title }) => title)).toEqual(["1 egg due in 3 days", "1 egg due today"]);
});

it("opens the system's settings when the permission is denied", async () => {
  const { services } = await renderSettings("denied");

  await pressButton("Open Settings");

  expect(services.openSystemSettings).toHaveBeenCalled();
});

it("reverts a toggle whose save failed", async () => {
  await renderSettings("granted", {
    "PATCH /me/notification-prefs": () => createErrorResponse(503, "database_unavailable"),
  });

  await turnToggleOff("Chat");

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
  expect(getToggleValue("Chat")).toBe(true);
});

it("opens the subject of a tapped push", async () => {
  const { push, view } = await renderSettings("granted");

  await act(() => push.tapPush("/eggs"));

  expect(view.getPathname()).toBe("/eggs");
});

it("marks the inbox entry of a tapped push as read", async () => {
  const { push, requests } = await renderSettings("granted");

  await act(() => push.tapPush("/eggs", "entry-1"));

  expect(requests.map(({ route }) => route)).toContain("POST /notifications/entry-1/read");
});

it("opens the subject of the tap that launched the app", async () => {
  const push = createFakePush();
  push.onReceive = (listener) => {
    listener({ path: "/chats/user-2", isTapped: true });
    return () => undefined;
  };

  const { view } = await renderApp("/", { services: { push } });

  await waitFor(() => expect(view.getPathname()).toBe("/chats/user-2"));
});

describe("with scheduled reminders", () => {
  async function renderWithReminders() {
    const result = await renderSettings("granted");
    await waitFor(() => expect(result.push.scheduledPushes).toHaveLength(2));
    return result;
  }

  it("cancels them when the toggle is turned off", async () => {
    const { push } = await renderWithReminders();

    await turnToggleOff("Egg hatch reminders");

    expect(push.scheduledPushes).toEqual([]);
  });

  it("cancels them when the egg is resolved", async () => {
    const { push } = await renderWithReminders();

    await act(() => preloadRecords({ eggs: [buildEgg({ expectedHatch: EXPECTED_HATCH, status: "infertile" })] }));

    await waitFor(() => expect(push.scheduledPushes).toEqual([]));
  });

  it("cancels them at sign-out", async () => {
    const { push, services } = await renderWithReminders();

    await act(() => endAuthSession(services.tokenStore));

    expect(push.scheduledPushes).toEqual([]);
  });

  it("does not show the server's copy of one", async () => {
    const { push } = await renderWithReminders();

    await act(() => socketServer.client.emit("notification:new", serverReminder));

    expect(push.shownPushes).toEqual([]);
  });

  it("shows the server's reminder of a clutch that the device does not know", async () => {
    const { push } = await renderWithReminders();

    await act(() => socketServer.client.emit("notification:new", { ...serverReminder, subjectId: "clutch-2" }));

    expect(push.shownPushes).toHaveLength(1);
  });
});
