import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { MessageListener } from "../../../screens/messages/MessageListener";
import { ThreadScreen } from "../../../screens/messages/ThreadScreen";
import { buildUser } from "../../support/builders";
import { fillFields, pressButton } from "../../support/formActions";
import { buildConversation, buildMessage } from "../../support/messageBuilders";
import { mockApi } from "../../support/mockApi";
import { renderScreen } from "../../support/render";

const MESSAGES_PATH = "/conversations/link-1/messages";

function ListeningThread(props) {
  return (
    <>
      <MessageListener />
      <ThreadScreen {...props} />
    </>
  );
}

async function renderThread({ items = [], nextCursor = null, conversation = {}, user } = {}) {
  mockApi.onGet("/conversations").reply(200, [buildConversation(conversation)]);
  mockApi.onGet(MESSAGES_PATH).reply(200, { items, nextCursor });
  mockApi.onPost("/conversations/link-1/read").reply(204);
  const harness = await renderScreen(ListeningThread, {
    params: { conversationId: "link-1" },
    user,
  });
  await fireEvent(await screen.findByTestId("GC_WRAPPER"), "layout", {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  // The list attaches its scroll gesture in an immediate.
  await act(() => new Promise(setImmediate));
  return harness;
}

async function sendText(socket, text) {
  await fillFields({ Message: text });
  await pressButton("Send");
  return socket.send.mock.lastCall[0];
}

test("text leaves the composer only when the server confirms it", async () => {
  const { socket } = await renderThread();
  const { id, ...event } = await sendText(socket, " Much better ");
  expect(event).toEqual({ type: "message:send", conversationId: "link-1", text: "Much better" });
  expect(screen.getByLabelText("Message")).toHaveDisplayValue(" Much better ");

  await socket.emit({
    type: "message:new",
    message: buildMessage({ id, senderId: "patient-1", text: event.text }),
  });
  expect(await screen.findByLabelText("You: Much better")).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});

test("a dropped connection shows No connection, and the resend reuses the id", async () => {
  const { socket } = await renderThread();
  const firstEvent = await sendText(socket, "Hello");
  await socket.setStatus("disconnected");
  expect(screen.getByRole("button", { name: "No connection" })).toBeDisabled();

  await socket.setStatus("connected");
  await pressButton("Send");
  expect(socket.send.mock.calls).toEqual([[firstEvent], [firstEvent]]);
});

test("a refused message keeps its text", async () => {
  const { socket } = await renderThread();
  const { id } = await sendText(socket, "Hello");
  await socket.emit({
    type: "error",
    messageId: id,
    error: { code: "internal_error", message: "", fields: [] },
  });
  expect(screen.getByText("Couldn't save, retry")).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Hello");
});

test("an oversized message names the limit and cannot be sent", async () => {
  await renderThread();
  await fillFields({ Message: "x".repeat(4001) });
  expect(screen.getByText("A message can be up to 4000 characters.")).toBeOnTheScreen();
  expect(screen.getByText("4001 / 4000")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("an emoji counts as one character", async () => {
  await renderThread();
  await fillFields({ Message: "🙂".repeat(4000) });
  expect(screen.getByRole("button", { name: "Send" })).toBeEnabled();
});

test("white space alone cannot be sent", async () => {
  await renderThread();
  await fillFields({ Message: " \n\u00a0" });
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("a failed refresh warns above the cached messages", async () => {
  const { queryClient } = await renderThread({ items: [buildMessage()] });
  mockApi.onGet(MESSAGES_PATH).networkError();
  await act(() => queryClient.refetchQueries());
  expect(await screen.findByText(/Couldn’t refresh/)).toBeOnTheScreen();
  expect(screen.getByText("How is the knee?")).toBeOnTheScreen();
});

test("a draft survives leaving the thread", async () => {
  const { unmount } = await renderThread();
  await fillFields({ Message: "Half a thought" });
  await unmount();
  await renderThread();
  expect(await screen.findByDisplayValue("Half a thought")).toBeOnTheScreen();
});

test("a message that arrives in the open thread is marked read and raises no notification", async () => {
  const { socket, services } = await renderThread();
  await socket.emit({ type: "message:new", message: buildMessage() });
  await waitFor(() =>
    expect(mockApi.history.post.map(({ data }) => data)).toEqual(['{"messageId":"message-1"}']),
  );
  expect(services.notifications.present).not.toHaveBeenCalled();
});

test("a receipt turns Sent into Read", async () => {
  const message = buildMessage({ senderId: "patient-1" });
  const { socket } = await renderThread({ items: [message] });
  expect(screen.getByText("09:00 · Sent")).toBeOnTheScreen();
  const { conversationId, sentAt } = message;
  await socket.emit({
    type: "message:read",
    conversationId,
    readerId: "clinician-1",
    readUntil: sentAt,
    readAt: sentAt,
  });
  expect(await screen.findByText("09:00 · Read")).toBeOnTheScreen();
});

test("days split in the account's time zone", async () => {
  await renderThread({
    user: buildUser({ timeZone: "Asia/Tokyo" }),
    items: [
      buildMessage({ id: "late", sentAt: "2021-01-04T15:10:00Z" }),
      buildMessage({ sentAt: "2021-01-04T14:50:00Z" }),
    ],
  });
  expect(screen.getByText(/^Mon 4 Jan/)).toBeOnTheScreen();
  expect(screen.getByText(/^Tue 5 Jan/)).toBeOnTheScreen();
});

test("loads an older page by its cursor", async () => {
  await renderThread({ items: [buildMessage()], nextCursor: "older" });
  mockApi
    .onGet(MESSAGES_PATH)
    .reply(({ params }) => [
      200,
      { items: [buildMessage({ id: "old", text: params.cursor })], nextCursor: null },
    ]);
  await pressButton("Show earlier messages");
  expect(await screen.findByLabelText("Dana Okafor: older")).toBeOnTheScreen();
});

test("a PDF downloads once and opens through the share sheet", async () => {
  const { services } = await renderThread({
    items: [buildMessage({ text: null, attachmentUrl: "/pdfs/1", attachmentName: "Knee.pdf" })],
  });
  for (const shareCount of [1, 2]) {
    await waitFor(() =>
      expect(screen.getByRole("button", { name: /Knee.pdf Open PDF/ })).toBeEnabled(),
    );
    await pressButton(/Knee.pdf Open PDF/);
    await waitFor(() => expect(services.files.share).toHaveBeenCalledTimes(shareCount));
  }
  expect(services.files.download.mock.calls).toEqual([["/pdfs/1", "Knee message-.pdf"]]);
});

test("an ended conversation has no composer", async () => {
  await renderThread({ items: [buildMessage()], conversation: { status: "ended" } });
  expect(await screen.findByText(/You can read these messages, but not reply/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Message")).toBeNull();
});

test("the keyboard offset is the height above the chat, so the composer stays visible", async () => {
  await renderThread();
  const heightAboveChat = 99;
  const layout = { width: 390, height: Dimensions.get("window").height - heightAboveChat };
  const chat = screen.getByTestId("GC_WRAPPER");
  await fireEvent(chat.parent, "layout", { nativeEvent: { layout } });
  expect(chat.children[0].props.keyboardVerticalOffset).toBe(heightAboveChat);
});
