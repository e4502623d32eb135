import { screen, waitFor } from "@testing-library/react-native";

import { HighPainNotice } from "../../../components/sync/HighPainNotice";
import { RefusedWritesBanner } from "../../../components/sync/RefusedWritesBanner";
import { SyncStateLabel } from "../../../components/sync/SyncStateLabel";
import { createQueueStorage } from "../../../services/queue/queueStorage";
import { buildUser } from "../../support/builders";
import { pressButton } from "../../support/formActions";
import { buildErrorReply, mockApi } from "../../support/mockApi";
import { renderScreen, setOnline } from "../../support/render";
import { mockPatientRoutes, mockRecordRoutes } from "../../support/sessionRoutes";
import { buildJournalWrite } from "../../support/writeBuilders";

const user = buildUser();
const WRITE = buildJournalWrite("entry-1", { pain: 8, notes: "Sharp on the stairs" });

async function renderWithWrite(element, status = "pending") {
  await createQueueStorage(user.id).saveItems([{ sequence: 0, status, write: WRITE }]);
  await renderScreen(element, { user });
}

describe("HighPainNotice", () => {
  const notice = <HighPainNotice recordId={WRITE.id} pain={8} />;

  it("names the score and opens the clinician's thread", async () => {
    mockPatientRoutes();
    const { getCurrentRoute } = await renderScreen(notice);
    expect(await screen.findByRole("heading", { name: "Pain 8 out of 10" })).toBeOnTheScreen();
    await pressButton("Message your clinician");
    expect(getCurrentRoute().name).toBe("Thread");
  });

  it("says sent only after the server confirms the alert", async () => {
    mockPatientRoutes();
    mockRecordRoutes(user);
    await renderWithWrite(notice);
    expect(await screen.findByText("Sent to your clinician")).toBeOnTheScreen();
    expect(screen.getByText(/call your local emergency number/)).toBeOnTheScreen();
  });

  it("says that it waits for a connection while offline", async () => {
    mockPatientRoutes();
    mockApi.onPut().networkError();
    await renderWithWrite(notice);
    await setOnline(false);
    expect(await screen.findByText("Waiting for a connection")).toBeOnTheScreen();
  });

  it("says that no clinician is linked when the server alerted nobody", async () => {
    mockPatientRoutes();
    mockRecordRoutes(user, { clinicianNotified: false });
    await renderWithWrite(notice);
    expect(await screen.findByText("No clinician is linked")).toBeOnTheScreen();
  });

  it("says not sent when the server refuses the record", async () => {
    mockPatientRoutes();
    mockApi.onPut().reply(...buildErrorReply(422, "validation_failed"));
    await renderWithWrite(notice);
    expect(await screen.findByText("Not sent")).toBeOnTheScreen();
  });
});

describe("RefusedWritesBanner", () => {
  const bannerWithLabel = (
    <>
      <RefusedWritesBanner />
      <SyncStateLabel recordId={WRITE.id} />
    </>
  );

  it("sends the refused write on Retry", async () => {
    mockRecordRoutes(user);
    await renderWithWrite(bannerWithLabel, "refused");
    await pressButton("Retry");
    expect(await screen.findByText("Sent")).toBeOnTheScreen();
    expect(screen.queryByText("Couldn't save, retry")).toBeNull();
  });

  it("shows the kept input before it is discarded", async () => {
    await renderWithWrite(bannerWithLabel, "refused");
    await pressButton("Review");
    expect(screen.getByText(/Sharp on the stairs/)).toBeOnTheScreen();
    await pressButton("Discard these");
    await waitFor(() => expect(screen.queryByText("Couldn't save, retry")).toBeNull());
  });
});

it("labels a write that the server has not confirmed as saved on this phone", async () => {
  mockApi.onPut().networkError();
  await renderWithWrite(<SyncStateLabel recordId={WRITE.id} />);
  await waitFor(() => expect(mockApi.history.put).toHaveLength(1));
  expect(screen.getByText("Saved on this phone")).toBeOnTheScreen();
});
