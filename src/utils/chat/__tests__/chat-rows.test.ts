import type { ChatSummary } from "@/api/schema";
import { buildChatMessage, buildOutboxEntry, peer } from "@/test/factories/chat";
import { buildChatRow, buildUnsentChatRows } from "@/utils/chat/chat-rows";

const chat: ChatSummary = {
  id: "conversation-1",
  peerId: peer.id,
  peer,
  listingPhoto: null,
  lastMessage: buildChatMessage(),
  lastMessageAt: "2026-06-15T16:30:00Z",
  unreadCount: 0,
};

it("marks the user's own last message", () => {
  expect(buildChatRow(chat, []).preview).toBe("You: Hello");
});

it("previews a failed message that is newer than the last stored one", () => {
  expect(buildChatRow(chat, [buildOutboxEntry()]).preview).toBe("Not sent: Saturday?");
});

it("adds a row for a chat whose first message is unsent", () => {
  expect(buildUnsentChatRows([], [buildOutboxEntry()]).map((row) => row.peerId)).toEqual(["user-2"]);
});

it("adds no second row for a stored chat", () => {
  expect(buildUnsentChatRows([chat], [buildOutboxEntry()])).toEqual([]);
});
