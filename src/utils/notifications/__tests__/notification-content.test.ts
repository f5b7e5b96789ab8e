import { buildInboxEntry } from "@/test/factories/chat";
import { describeEggReminder, describeInboxEntry } from "@/utils/notifications/notification-content";

it.each([
  ["chat", "/chats/user-2"],
  ["review", "/b/fern-hollow/reviews"],
  ["lounge_comment", "/posts/parent-1"],
  ["egg_reminder", "/eggs"],
  ["daily_story", "/stories/subject-1"],
  ["saved_search", "/l/subject-1"],
] as const)("opens an entry of the kind %s at %s", (kind, expectedPath) => {
  expect(describeInboxEntry(buildInboxEntry({ kind }), "fern-hollow").path).toBe(expectedPath);
});

it.each([
  ["2026-06-27T09:00", "2 eggs due in 3 days"],
  ["2026-06-29T23:00", "2 eggs due tomorrow"],
  ["2026-06-30T09:00", "2 eggs due today"],
  ["2026-07-01T09:00", "2 eggs due yesterday"],
  ["2026-07-02T09:00", "2 eggs due 2 days ago"],
])("words a reminder that is sent at %s as %s", (alertTime, expectedTitle) => {
  const details = { expectedHatch: "2026-06-30", leadDays: 3, eggCount: 2 };

  expect(describeEggReminder(details, "Atlas × Pearl", new Date(alertTime)).title).toBe(expectedTitle);
});
