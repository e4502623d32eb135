import { act, screen } from "@testing-library/react-native";

import { MessageListener } from "../../../screens/messages/MessageListener";
import { MessagesScreen } from "../../../screens/messages/MessagesScreen";
import { writeMessageDraft } from "../../../services/messageDraftStore";
import { buildUser } from "../../support/builders";
import { fillFields, pressButton } from "../../support/formActions";
import { buildConversation, buildMessage } from "../../support/messageBuilders";
import { mockApi } from "../../support/mockApi";
import { renderScreen } from "../../support/render";

function renderList(conversations, options?) {
  mockApi.onGet("/conversations").reply(200, conversations);
  return renderScreen(
    <>
      <MessageListener />
      <MessagesScreen />
    </>,
    options,
  );
}

test("a row has the unread count and the latest message, and opens its thread", async () => {
  const { getCurrentRoute } = await renderList([
    buildConversation({ unreadCount: 2, latestMessage: buildMessage() }),
  ]);
  await pressButton(/Dana Okafor.*How is the knee\?.*2 unread/);
  expect(getCurrentRoute()).toEqual({ name: "Thread", params: { conversationId: "link-1" } });
});

test.each([
  ["active", "Write a message", "Thread"],
  ["ended", "Link a clinician", "PatientTabs"],
])("a patient whose link is %s is offered the next action", async (status, label, routeName) => {
  const { getCurrentRoute } = await renderList([buildConversation({ status })]);
  await pressButton(label);
  expect(getCurrentRoute().name).toBe(routeName);
});

test("a deleted clinician is a former clinician", async () => {
  await renderList([
    buildConversation({ participantId: null, participantName: null, status: "ended" }),
  ]);
  expect(
    await screen.findByRole("button", { name: /Former clinician.*Link ended/ }),
  ).toBeOnTheScreen();
});

test.each([
  ["patient", "Link a clinician", "Today"],
  ["clinician", "Go to Patients", "Patients"],
])("an empty list offers a %s the next action", async (role, label, tabName) => {
  const { getCurrentRoute } = await renderList([], { user: buildUser({ role }) });
  await pressButton(label);
  expect(getCurrentRoute().params).toEqual({ screen: tabName });
});

test("search ignores accents", async () => {
  const names = ["José Müller", "A", "B", "C", "D", "E", "F"];
  await renderList(names.map((name) => buildConversation({ id: name, participantName: name })));
  await fillFields({ "Search by name": "jose" });
  expect(screen.getAllByRole("button", { name: /No messages yet/ })).toHaveLength(1);
});

test("an incoming message updates the list and notifies without its content", async () => {
  const { socket, services } = await renderList([buildConversation()]);
  await screen.findByText("No messages yet");
  const message = buildMessage();
  mockApi.onGet("/conversations").reply(200, [buildConversation({ latestMessage: message })]);
  await socket.emit({ type: "message:new", message });

  expect(await screen.findByText("How is the knee?")).toBeOnTheScreen();
  expect(services.notifications.present.mock.calls).toEqual([
    [
      {
        identifier: "message-link-1",
        title: "New message",
        body: "Open Limbwise to read it.",
        target: "Messages",
      },
    ],
  ]);
});

test("a row shows a draft as not sent", async () => {
  await writeMessageDraft("patient-1", "link-1", { text: "Can I\nswim?" });
  await renderList([buildConversation({ latestMessage: buildMessage() })]);
  expect(await screen.findByText("Not sent: Can I swim?")).toBeOnTheScreen();
});

test("a failed refresh warns above the cached list", async () => {
  const { queryClient } = await renderList([buildConversation()]);
  await screen.findByText("Dana Okafor");
  mockApi.onGet("/conversations").networkError();
  await act(() => queryClient.refetchQueries());
  expect(await screen.findByText(/Couldn’t refresh/)).toBeOnTheScreen();
  expect(screen.getByText("Dana Okafor")).toBeOnTheScreen();
});
