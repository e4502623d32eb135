import { listNotifications, openTab, pressButton, setOffline } from "./support/app";
import { expect, test } from "./support/fixtures";
import { completeSession } from "./support/session";

const PROGRAM = {
  weekdays: [1, 3, 5],
  prescriptions: [{ exercise: "Heel Slide", sets: 1, reps: 2 }],
};

test("acceptance check 6: adherence and streak", async ({ api, clock, openApp }) => {
  const { clinician, patient } = await api.createLinkedPair();
  await api.assignProgram(clinician, patient, PROGRAM);
  const page = await openApp(patient);

  await completeSession(page, [{ effort: 4, pain: 2 }]);
  await clock.set("2027-03-03T09:00:00Z");
  await page.reload();
  await completeSession(page, [{ effort: 4, pain: 2 }]);
  await expect(page.getByText("2-day streak")).toBeVisible();
  await clock.set("2027-03-07T09:00:00Z");
  await page.reload();
  await openTab(page, "Progress");

  await expect(page.getByRole("img", { name: "7-day adherence: 67%" })).toBeVisible();
  await expect(page.getByRole("img", { name: "0-day streak" })).toBeVisible();
  const clinicianPage = await openApp(clinician);
  await expect(clinicianPage.getByText("67%")).toBeVisible();
});

test("a session finished offline counts at once and cancels that day's reminder", async ({
  api,
  openApp,
}) => {
  const { clinician, patient } = await api.createLinkedPair();
  patient.user = await patient.patch("/me", { reminderTime: "18:00" });
  await api.assignProgram(clinician, patient, PROGRAM);
  const page = await openApp(patient);
  const getNextReminderTime = async () =>
    (await listNotifications(page, "scheduled")).map(({ date }) => date).sort()[0];
  await expect.poll(getNextReminderTime).toBe("2027-03-01T18:00:00.000Z");
  await expect(page.getByRole("button", { name: "Start session" })).toBeVisible();

  await setOffline(page, true);
  await completeSession(page, [{ effort: 4, pain: 2, note: "Easier today" }]);
  await openTab(page, "Progress");

  await expect(page.getByRole("img", { name: "1-day streak" })).toBeVisible();
  await expect.poll(getNextReminderTime).toBe("2027-03-03T18:00:00.000Z");
  await page.getByRole("button", { name: /^Today.*Saved on this phone/ }).click();
  await expect(page.getByText("Easier today")).toBeVisible();
});

test("accepting the offer on Today schedules reminders", async ({ api, openApp }) => {
  const { clinician, patient } = await api.createLinkedPair();
  await api.assignProgram(clinician, patient, PROGRAM);
  const page = await openApp(patient, { notificationPermission: "undetermined" });

  await pressButton(page, "Remind me");

  await expect
    .poll(() => listNotifications(page, "scheduled"))
    .toContainEqual(
      expect.objectContaining({ identifier: "reminder-2027-03-03", target: "Today" }),
    );
});
