import { act, waitFor } from "@testing-library/react-native";

import { profileKey } from "../../../api/account";
import { ReminderSync } from "../../../components/reminders/ReminderSync";
import { useQueue } from "../../../hooks/useQueue";
import { MAX_PENDING_REMINDERS } from "../../../lib/reminders";
import { progressArea } from "../../../navigation/areas/progress";
import { buildFacts, buildFinishedSessionWrite } from "../../support/adherenceFacts";
import { buildUser } from "../../support/builders";
import { createFakeServices } from "../../support/fakeServices";
import { mockApi } from "../../support/mockApi";
import { renderScreen, setOnline } from "../../support/render";
import { resumeAppAt, startTestsAt } from "../../support/systemTime";

const USER = buildUser({ reminderTime: "18:00" });

// A Monday.
startTestsAt("2027-03-01T09:00:00Z");

async function launchApp(services = createFakeServices()) {
  let queue;
  const { notifications } = services;
  notifications.getPermission.mockResolvedValue("granted");
  notifications.schedule.mockClear();
  mockApi.onGet("/patients/patient-1/progress").reply(200, buildFacts([]));
  const app = await renderScreen(
    function SyncWithQueue() {
      queue = useQueue();
      return <ReminderSync />;
    },
    { user: USER, services },
  );
  await waitFor(() => expect(notifications.schedule).toHaveBeenCalledTimes(MAX_PENDING_REMINDERS));
  const listIdentifiers = async () => [...(await notifications.listScheduledIdentifiers())].sort();
  return { ...app, queue, notifications, listIdentifiers };
}

test("schedules a reminder that opens Today at the reminder time", async () => {
  const { notifications } = await launchApp();

  expect(notifications.schedule.mock.calls[0][0]).toMatchObject({
    identifier: "reminder-2027-03-01",
    target: "Today",
    date: new Date("2027-03-01T18:00:00Z"),
  });
});

test("leaves one pending notification per date after six launches", async () => {
  const services = createFakeServices();
  for (let launchIndex = 0; launchIndex < 6; launchIndex += 1) {
    await (await launchApp(services)).unmount();
  }

  expect(await services.notifications.listScheduledIdentifiers()).toHaveLength(
    MAX_PENDING_REMINDERS,
  );
});

test("cancels Monday's reminder when its session is finished offline", async () => {
  const { queue, listIdentifiers } = await launchApp();

  mockApi.onPut().networkError();
  await setOnline(false);
  await act(() => queue.enqueue(buildFinishedSessionWrite("2027-03-01")));

  await waitFor(async () => expect((await listIdentifiers())[0]).toBe("reminder-2027-03-03"));
});

test("moves the reminders when the time and zone change", async () => {
  const { queryClient, notifications } = await launchApp();

  await act(async () =>
    queryClient.setQueryData(profileKey, {
      ...USER,
      reminderTime: "20:30",
      timeZone: "Europe/Berlin",
    }),
  );

  await waitFor(() =>
    expect(notifications.schedule).toHaveBeenCalledWith(
      expect.objectContaining({
        identifier: "reminder-2027-03-01",
        date: new Date("2027-03-01T19:30:00Z"),
      }),
    ),
  );
});

test("rebuilds the reminders on foreground", async () => {
  const { listIdentifiers } = await launchApp();

  await resumeAppAt("2027-03-09T09:00:00Z");

  await waitFor(async () => expect((await listIdentifiers())[0]).toBe("reminder-2027-03-10"));
});

test("reports a scheduling failure", async () => {
  const { notifications, services } = await launchApp();
  const error = new Error("scheduling failed");
  notifications.schedule.mockRejectedValueOnce(error);

  await resumeAppAt("2027-03-01T10:00:00Z");

  await waitFor(() =>
    expect(services.crashReporter.recordError).toHaveBeenCalledWith(error, "rebuildReminders"),
  );
});

test("leaves no reminder after sign-out", async () => {
  const { unmount, services, listIdentifiers } = await launchApp();

  await unmount();
  await progressArea.cleanUp({ userId: USER.id, reason: "signOut", services });

  expect(await listIdentifiers()).toEqual([]);
});
