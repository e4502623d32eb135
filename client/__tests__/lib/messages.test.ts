import {
  applyReadReceipt,
  getAttachmentFileName,
  getUnsentText,
  insertMessage,
  removeSentText,
} from "../../lib/messages";
import { buildConversation, buildMessage } from "../support/messageBuilders";

const first = buildMessage({ id: "first", sentAt: "2027-01-04T09:00:00Z" });
const second = buildMessage({ id: "second", sentAt: "2027-01-04T09:00:00.500Z" });

test("a repeated message appears once, in time order", () => {
  expect(insertMessage([second, first], first)).toEqual([second, first]);
});

test("a receipt covers the other side's messages up to its time", () => {
  const own = buildMessage({ senderId: "patient-1" });
  const receipt = {
    readerId: "patient-1",
    readUntil: first.sentAt,
    readAt: "2027-01-05T09:00:00Z",
  };
  expect(applyReadReceipt([second, own, first], receipt).map(({ readAt }) => readAt)).toEqual([
    null,
    null,
    receipt.readAt,
  ]);
});

test.each([
  ["Hello", ""],
  ["Hello and more", "and more"],
  ["Rewritten", "Rewritten"],
])("after sending Hello, the draft %j becomes %j", (text, expected) => {
  expect(removeSentText({ text, attempt: { id: "1", text: "Hello" } })).toEqual({ text: expected });
});

test("an attachment's name cannot leave its directory", () => {
  const message = buildMessage({ id: "0123456789", attachmentName: "../Knee 50%/hip.pdf" });
  expect(getAttachmentFileName(message)).toBe("..-Knee 50--hip 01234567.pdf");
});

const attempt = { id: "first", text: "Hello" };

test.each([
  ["a draft", { text: " Hello " }, {}, "Hello"],
  ["an unconfirmed attempt", { text: "Hello", attempt }, {}, "Hello"],
  ["a confirmed attempt", { text: "Hello", attempt }, { latestMessage: first }, ""],
  ["a draft with an unread reply", { text: "Hello" }, { unreadCount: 1 }, ""],
  ["a draft of an ended link", { text: "Hello" }, { status: "ended" }, ""],
])("the unsent text of %s", (_name, draft, overrides, expected) => {
  expect(getUnsentText(draft, buildConversation(overrides))).toBe(expected);
});
