import { buildChatMessage, buildOutboxEntry } from "@/test/factories/chat";
import { buildThreadMessages } from "@/utils/chat/thread-messages";

it("puts unsent messages before the history, newest first", () => {
  const outboxEntries = [buildOutboxEntry({ id: "first" }), buildOutboxEntry({ id: "second" })];

  const messages = buildThreadMessages("user-1", [buildChatMessage({ id: "stored" })], outboxEntries);

  expect(messages.map((message) => message._id)).toEqual(["second", "first", "stored"]);
});

it("keeps a refused message behind later stored ones", () => {
  const refusedEntry = buildOutboxEntry({ id: "refused", status: "refused", createdAt: "2026-06-14T10:00:00Z" });

  const messages = buildThreadMessages("user-1", [buildChatMessage({ id: "stored" })], [refusedEntry]);

  expect(messages.map((message) => message._id)).toEqual(["stored", "refused"]);
});

it("lists a stored message once while it is still in the outbox", () => {
  const messages = buildThreadMessages(
    "user-1",
    [buildChatMessage({ id: "same" })],
    [buildOutboxEntry({ id: "same" })],
  );

  expect(messages.map((message) => message.status)).toEqual(["delivered"]);
});

it("gives a receipt to the newest sent and the newest read message only", () => {
  const readAt = "2026-06-15T16:32:00Z";
  const history = [null, null, readAt, readAt].map((time) => buildChatMessage({ readAt: time }));

  const messages = buildThreadMessages("user-1", history, []);

  expect(messages.map((message) => message.receipt?.kind)).toEqual(["sent", undefined, "read", undefined]);
});
