import * as Notifications from "expo-notifications";

import { devicePush } from "@/services/device/push";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: () => ({ notification: { request: { content: { data: { path: "/eggs" } } } } }),
  clearLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

it("reports the tap that launched the app", () => {
  const listener = jest.fn();

  devicePush.onReceive(listener);

  expect(listener).toHaveBeenCalledWith({ path: "/eggs", isTapped: true });
});

it("has no token in a build without push credentials", async () => {
  jest.mocked(Notifications.getDevicePushTokenAsync).mockRejectedValue(new Error("Firebase is not configured"));

  expect(await devicePush.register()).toBeNull();
});

it("schedules a reminder for its date, on the egg channel", async () => {
  const date = new Date("2026-06-30T16:00:00Z");

  await devicePush.schedule("egg-1", date, { title: "1 egg due today", body: "Atlas × Pearl", path: "/eggs" });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ trigger: { type: "date", date, channelId: "eggs" } }),
  );
});
