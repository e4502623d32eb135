import { replaceReminders } from "../../services/reminderScheduler";
import { createFakeServices } from "../support/fakeServices";

const buildReminders = (...dates) =>
  dates.map((date) => ({ id: `reminder-${date}`, triggerAt: new Date(`${date}T18:00:00Z`) }));

test("cancels outdated reminders and no other notification", async () => {
  const { notifications } = createFakeServices();
  await notifications.schedule({ identifier: "other" });
  await replaceReminders(notifications, () => buildReminders("2027-03-01", "2027-03-03"));
  await replaceReminders(notifications, () => buildReminders("2027-03-03"));
  expect([...notifications.scheduled.keys()]).toEqual(["other", "reminder-2027-03-03"]);
});

test("the later of two overlapping updates wins", async () => {
  const { notifications } = createFakeServices();
  await Promise.all([
    replaceReminders(notifications, () => buildReminders("2027-03-01", "2027-03-03")),
    replaceReminders(notifications, () => []),
  ]);
  expect(notifications.scheduled.size).toBe(0);
});

test("a failed update does not block the next", async () => {
  const { notifications } = createFakeServices();
  const getReminders = () => buildReminders("2027-03-01");
  notifications.schedule.mockRejectedValueOnce(new Error("scheduling failed"));
  await expect(replaceReminders(notifications, getReminders)).rejects.toThrow("scheduling failed");
  await replaceReminders(notifications, getReminders);
  expect(notifications.scheduled.size).toBe(1);
});
