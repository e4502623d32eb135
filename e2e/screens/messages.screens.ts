import { randomUUID } from "node:crypto";

import { LONG_NAME } from "../support/api";
import { failRequests, openTab, setOffline, stallRequests } from "../support/app";
import { openThread, sendMessages } from "../support/messages";
import { expect, test } from "../support/screens";
import { failRefetch, LONG_NOTE } from "../support/screenStates";

test("Messages list", async ({ api, server, openApp, capture }) => {
  const clinician = await api.createClinician();
  const firstTextByName = {
    [LONG_NAME]:
      "The band exercise feels much easier this week. Shall I move on to the green one, or wait until we meet?",
    "Owen Price": "Thanks, see you on Thursday.",
    "Marta Silva": "My knee was sore after the squats.",
  };
  for (const displayName of ["Ravi Menon", "Lena Fischer", "Jonas Weber", "Tom Adeyemi"]) {
    await api.link(clinician, await api.createPatient({ displayName }));
  }
  for (const [displayName, text] of Object.entries(firstTextByName)) {
    const patient = await api.createPatient({ displayName });
    await sendMessages(server.url, patient, (await api.link(clinician, patient)).id, [text]);
  }

  const page = await openApp(clinician);
  await openTab(page, "Messages");
  await expect(page.getByText("Thanks, see you on Thursday.")).toBeVisible();
  await openThread(page, "Ravi Menon");
  await page.getByRole("textbox", { name: "Message" }).fill("How did the first week go?");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByText("Not sent:")).toBeVisible();
  await capture(page, "messages-full");
  await failRefetch(page, /\/conversations/);
  await capture(page, "messages-refresh-error");
  await setOffline(page, true);
  await capture(page, "messages-offline");
  await page.getByLabel("Search by name").fill("zzz");
  await capture(page, "messages-no-match");
});

test("Messages list without data", async ({ api, openApp, capture }) => {
  const patient = await api.createPatient();
  const states = [
    { name: "empty", text: "No conversations yet" },
    { name: "loading", intercept: stallRequests },
    { name: "error", intercept: failRequests, text: "Couldn’t load this" },
  ];
  for (const { name, intercept, text } of states) {
    const page = await openApp(patient, {
      before: async (page) => intercept?.(page, /\/conversations/),
    });
    await openTab(page, "Messages");
    if (text) await expect(page.getByText(text)).toBeVisible();
    await capture(page, `messages-${name}`);
  }
});

test("Thread", async ({ api, server, clock, openApp, capture }) => {
  const now = clock.now();
  await clock.set(new Date(now.getTime() - 86_400_000).toISOString());
  const { clinician, patient, link } = await api.createLinkedPair();
  const program = await api.assignProgram(clinician, patient);
  await sendMessages(server.url, clinician, link.id, [
    "Welcome, Helen. Take the first week gently.",
  ]);
  await clinician.post(`/programs/${program.id}/pdf`, { id: randomUUID(), paperSize: "a4" });
  await sendMessages(server.url, patient, link.id, ["Thank you!"]);
  await clock.set(now.toISOString());
  const conversationPath = `/conversations/${link.id}`;
  const { items } = await clinician.get(`${conversationPath}/messages`);
  await clinician.post(`${conversationPath}/read`, { messageId: items[0].id });
  await sendMessages(server.url, clinician, link.id, [
    "How did the heel slides feel this morning?",
  ]);
  await sendMessages(server.url, patient, link.id, [
    "A bit stiff for the first set, then much easier.",
  ]);

  const page = await openApp(patient);
  await openTab(page, "Messages");
  await expect(page.getByRole("button", { name: "Write a message" })).toBeVisible();
  await capture(page, "messages-patient");
  await openThread(page, "Dana Okafor");
  await expect(page.getByRole("button", { name: "Send" })).toBeVisible();
  await capture(page, "thread-full");

  await page.getByRole("textbox", { name: "Message" }).fill("One more thing about the stairs");
  await setOffline(page, true);
  await capture(page, "thread-offline");

  await setOffline(page, false);
  await clinician.delete(`/links/${link.id}`);
  await expect(page.getByText("You can read these messages")).toBeVisible();
  await capture(page, "thread-read-only");
  await page.getByRole("button", { name: "Back" }).click();
  await capture(page, "messages-patient-ended");
});

test("Thread with hard input", async ({ api, server, openApp, capture }) => {
  const clinician = await api.createClinician();
  const patient = await api.createPatient({ displayName: LONG_NAME });
  const link = await api.link(clinician, patient);
  await sendMessages(server.url, patient, link.id, [
    LONG_NOTE,
    `https://example.com/${"knee".repeat(20)}`,
    "Ça va mieux 😀\n\nGrüße, Łucja",
    "Ok",
  ]);

  const page = await openApp(clinician);
  await openThread(page, LONG_NAME);
  await expect(page.getByRole("button", { name: "Send" })).toBeVisible();
  await capture(page, "thread-long");
  await page.getByRole("textbox", { name: "Message" }).fill(`${LONG_NOTE} `.repeat(40));
  await capture(page, "thread-too-long");

  await page.getByRole("textbox", { name: "Message" }).clear();
  await failRefetch(page, /\/messages/);
  await capture(page, "thread-refresh-error");
});

test("Thread without data", async ({ api, openApp, capture }) => {
  const { clinician, patient, link } = await api.createLinkedPair();
  const states = [
    { name: "loading", intercept: stallRequests },
    { name: "error", intercept: failRequests, text: "Couldn’t load this" },
    { name: "empty", text: "Start the conversation" },
  ];
  for (const { name, intercept, text } of states) {
    const page = await openApp(clinician, {
      before: async (page) => intercept?.(page, /\/messages/),
    });
    await openThread(page, "Helen Brandt");
    if (text) await expect(page.getByText(text)).toBeVisible();
    await capture(page, `thread-${name}`);
    if (intercept) continue;

    await patient.delete(`/links/${link.id}`);
    await expect(page.getByText("This conversation has closed")).toBeVisible();
    await capture(page, "thread-closed");
  }
});
