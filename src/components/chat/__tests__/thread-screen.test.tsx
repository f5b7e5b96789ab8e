import { act, fireEvent, screen } from "@testing-library/react-native";
import { addDays } from "date-fns";

import type { ChatMessage } from "@/api/schema";
import { ThreadScreen } from "@/components/chat/thread-screen";
import { useChatDelivery } from "@/hooks/chat/use-chat-delivery";
import { enqueueMessage } from "@/state/chat/chat-outbox";
import { deviceStorage } from "@/state/storage";
import { chooseSheetAction } from "@/test/choose-sheet-action";
import { buildChatMessage, peer } from "@/test/factories/chat";
import { buildListingSummary } from "@/test/factories/listings";
import { buildPhoto, createUploadHandler } from "@/test/factories/media";
import type { ApiRoutes } from "@/test/fake-api";
import { socketServer } from "@/test/fake-socket";
import { pressButton } from "@/test/press-button";
import { renderWithProviders } from "@/test/render";

const NOT_SENT_TEXT = "Not sent – tap to retry";
const BLOCKED_REFUSAL = { status: 403, error: { code: "sender_blocked", message: "" } };
const receivedMessage = buildChatMessage({ senderId: peer.id, recipientId: "user-1", text: "She is." });

function ConnectedThread() {
  useChatDelivery();
  return <ThreadScreen peerId={peer.id} listingId="listing-1" />;
}

async function renderThread(history: ChatMessage[] = [], routes: ApiRoutes = {}) {
  const result = await renderWithProviders(<ConnectedThread />, {
    routes: {
      "GET /chats/*": { peer, peerCity: null, listing: { id: "listing-1", summary: buildListingSummary() } },
      "GET /chats/*/messages": { items: history, nextCursor: null },
      ...routes,
    },
  });
  // GiftedChat renders nothing until it has a height.
  await fireEvent(await screen.findByTestId("GC_WRAPPER"), "layout", { nativeEvent: { layout: { height: 600 } } });
  return result;
}

async function submitMessage(text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText("Message"), text);
  await pressButton("Send");
}

function listSentMessages() {
  return socketServer.acknowledgeMessage.mock.calls.map(([message]) => message);
}

beforeEach(() => {
  socketServer.receiveEvent.mockReset();
  socketServer.acknowledgeMessage
    .mockReset()
    .mockImplementation(async ({ id, text }) => buildChatMessage({ id, text, sequence: listSentMessages().length }));
});

it("resends a timed-out message with the same id when it is tapped", async () => {
  socketServer.acknowledgeMessage.mockRejectedValueOnce(new Error("timeout"));
  await renderThread();
  await submitMessage("Saturday?");

  await fireEvent.press(await screen.findByText(NOT_SENT_TEXT));

  expect(await screen.findByText(/^Sent 9:30/)).toBeOnTheScreen();
  expect(listSentMessages()[1]).toEqual(listSentMessages()[0]);
});

it("uploads the photo again for a message that is resent a week later", async () => {
  socketServer.acknowledgeMessage.mockRejectedValueOnce(new Error("timeout"));
  await renderThread([], { "POST /media": createUploadHandler() });
  const photo = { localPath: "photos/1.jpg" };
  await act(() => enqueueMessage("user-1", { recipient: peer, text: "", photo, listingId: null }));
  await screen.findByText(NOT_SENT_TEXT);
  jest.setSystemTime(addDays(Date.now(), 7));

  await fireEvent.press(screen.getByText(NOT_SENT_TEXT));

  expect(await screen.findByText(/^Sent/)).toBeOnTheScreen();
  expect(listSentMessages()[1]?.photoUrl).toBe(buildPhoto("upload-2").url);
});

it("sends a message that release 1.0.0 stored with its upload", async () => {
  const photo = { url: "/1.webp", thumbnailUrl: "/1-thumbnail.webp", thumbhash: "", width: 1, height: 1 };
  const content = { recipient: peer, text: "", photo, listingId: null };
  const entries = [{ ...content, id: "message-9", createdAt: "2026-06-01T12:00:00.000Z", status: "failed" }];
  deviceStorage.setItem("user/user-1/chat-outbox", JSON.stringify({ state: { entries }, version: 1 }));

  await renderThread();

  expect(listSentMessages()).toMatchObject([{ id: "message-9", photoUrl: "/1.webp" }]);
});

it("sends a failed message before a newer one", async () => {
  socketServer.acknowledgeMessage.mockRejectedValueOnce(new Error("timeout"));
  await renderThread();
  await submitMessage("First");

  await submitMessage("Second");

  expect(listSentMessages().map((message) => message.text)).toEqual(["First", "First", "Second"]);
});

it("does not resend a refused message on reconnect", async () => {
  socketServer.acknowledgeMessage.mockResolvedValue(BLOCKED_REFUSAL);
  await renderThread();
  await submitMessage("Hello?");

  await act(() => socketServer.client.emit("connect"));

  expect(listSentMessages()).toHaveLength(1);
});

it("deletes an unsent message from its menu", async () => {
  socketServer.acknowledgeMessage.mockResolvedValue(BLOCKED_REFUSAL);
  await renderThread();
  await submitMessage("Hello?");

  await fireEvent(screen.getByText("Hello?"), "longPress");
  await chooseSheetAction("Delete unsent message");

  expect(screen.queryByText("Hello?")).not.toBeOnTheScreen();
});

it("refers to the listing in the first message only", async () => {
  socketServer.acknowledgeMessage.mockRejectedValueOnce(new Error("timeout"));
  await renderThread();

  await submitMessage("First");
  await submitMessage("Second");

  expect(listSentMessages().slice(1)).toMatchObject([{ listingId: "listing-1" }, { listingId: null }]);
});

it("marks the newest received message as read", async () => {
  await renderThread([receivedMessage]);

  expect(socketServer.receiveEvent).toHaveBeenCalledWith("message:read", { messageId: "message-1" });
});

it("loads earlier messages at the top of the list", async () => {
  await renderThread([], {
    "GET /chats/*/messages": ({ query }) =>
      query.has("cursor")
        ? { items: [buildChatMessage({ id: "message-0", text: "Earlier" })], nextCursor: null }
        : { items: [receivedMessage], nextCursor: "page-2" },
  });

  await fireEvent(screen.getByText("She is."), "endReached");

  expect(await screen.findByText("Earlier")).toBeOnTheScreen();
});

it("offers to report a received message", async () => {
  await renderThread([receivedMessage]);

  await fireEvent(screen.getByText("She is."), "longPress");

  expect(screen.getByRole("button", { name: /^Report/ })).toBeOnTheScreen();
});

it("says in the first chat with a breeder that payment happens outside the app", async () => {
  await renderThread();

  expect(screen.getByText("Payment happens outside Lamella")).toBeOnTheScreen();
});

it("requests the notification permission with the first message", async () => {
  const { services } = await renderThread();

  await submitMessage("Hello");

  expect(services.push.permission).toBe("granted");
});

it("shrinks the composer to one line after a long message", async () => {
  await renderThread();

  await submitMessage("One\nTwo\nThree");

  // One line at Jest's fontScale of 2.
  expect(screen.getByLabelText("Message")).toHaveStyle({ height: 64 });
});
