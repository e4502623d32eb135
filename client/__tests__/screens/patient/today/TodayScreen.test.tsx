import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { TodayScreen } from "../../../../screens/patient/today/TodayScreen";
import { createQueueStorage } from "../../../../services/queue/queueStorage";
import { buildFinishedSessionWrite } from "../../../support/adherenceFacts";
import { emitAppState } from "../../../support/appState";
import { buildUser } from "../../../support/builders";
import { setFontScale } from "../../../support/fontScale";
import { mockFigures } from "../../../support/mockFigures";
import { buildErrorReply, mockApi } from "../../../support/mockApi";
import { renderScreen } from "../../../support/render";
import {
  buildLogEvent,
  buildSessionProgram,
  MONDAY,
  storeActiveSession,
} from "../../../support/sessionBuilders";
import {
  LINK,
  listSavedBodies,
  mockPatientRoutes,
  mockRecordRoutes,
} from "../../../support/sessionRoutes";

const user = buildUser({ timeZone: "UTC" });
const program = buildSessionProgram([{ holdSeconds: 30 }, { bodySide: "right" }]);
const DONE_SESSION = {
  id: "session-1",
  programId: program.id,
  scheduledDate: MONDAY,
  status: "completed",
  completedCount: 2,
  exerciseCount: 2,
};

function renderToday(routes) {
  mockPatientRoutes(routes);
  return renderScreen(TodayScreen, { user });
}

const findHeading = (name) => screen.findByRole("heading", { name });
const findButton = (name) => screen.findByRole("button", { name });

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2027-03-01T09:00:00Z") });
  mockFigures();
});

describe("with a program", () => {
  it("lists each dose and the precautions", async () => {
    await renderToday({ program: { ...program, precautions: "No kneeling" } });
    expect(await screen.findByText("3 × 10, hold 30 s")).toBeOnTheScreen();
    expect(screen.getByText("3 × 10 · right")).toBeOnTheScreen();
    expect(screen.getByText("No kneeling")).toBeOnTheScreen();
  });

  it("does not truncate a prescription's note at 200%", async () => {
    setFontScale(2);
    await renderToday({ program: buildSessionProgram([{ note: "Keep it small" }]) });
    expect((await screen.findByText(/Keep it small/)).props.numberOfLines).toBeUndefined();
  });

  it("opens the guided session on Start session", async () => {
    const { getCurrentRoute } = await renderToday({ program });
    await fireEvent.press(await findButton("Start session"));
    await waitFor(() => expect(getCurrentRoute().name).toBe("GuidedSession"));
  });

  it("shows the start date, and no start button, before the program begins", async () => {
    const later = { ...program, startDate: "2027-03-08", effectiveFrom: "2027-03-08" };
    await renderToday({ program: later });
    expect(await screen.findByText("Starts Mon 8 Mar")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Start/ })).toBeNull();
  });

  it("is done after one counting session", async () => {
    await renderToday({ program, sessions: [DONE_SESSION] });
    expect(await findHeading("Done for today")).toBeOnTheScreen();
  });

  it("shows 1 of 2 done in a twice-daily program", async () => {
    await renderToday({ program: { ...program, sessionsPerDay: 2 }, sessions: [DONE_SESSION] });
    expect(await screen.findByText("1 of 2 sessions done")).toBeOnTheScreen();
  });

  it("turns into Rest day when resumed on Tuesday after Monday 23:50", async () => {
    jest.setSystemTime(Date.parse("2027-03-01T23:50:00Z"));
    await renderToday({ program });
    await findButton("Start session");
    await emitAppState("background");
    jest.setSystemTime(Date.parse("2027-03-02T07:00:00Z"));
    await emitAppState("active");
    expect(await findHeading("Rest day")).toBeOnTheScreen();
    expect(await findButton("Start session anyway")).toBeEnabled();
  });

  it("marks what changed since the last session", async () => {
    mockApi.onGet(/\/programs\/program-1$/).reply(200, buildSessionProgram([{}]));
    const revised = buildSessionProgram([{ reps: 12 }, {}], { id: "program-2", version: 2 });
    await renderToday({ program: revised, sessions: [DONE_SESSION] });
    expect(await screen.findByText("10 → 12")).toBeOnTheScreen();
    expect(screen.getByText("New")).toBeOnTheScreen();
  });

  it("counts an unsent session when progress fails to load", async () => {
    mockPatientRoutes({ program });
    mockApi.onGet(/\/progress$/).reply(...buildErrorReply(400, "malformed_request"));
    mockApi.onPut().networkError();
    await createQueueStorage(user.id).saveItems([
      { sequence: 0, status: "pending", write: buildFinishedSessionWrite(MONDAY) },
    ]);
    await renderScreen(TodayScreen, { user });
    expect(await screen.findByText("Saved on this phone")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Start session" })).toBeNull();
  });

  it("can start a session when progress fails to load", async () => {
    mockPatientRoutes({ program });
    mockApi.onGet(/\/progress$/).reply(...buildErrorReply(400, "malformed_request"));
    await renderScreen(TodayScreen, { user });
    expect(await findButton("Start session")).toBeEnabled();
  });
});

describe("with an unfinished session", () => {
  const events = [buildLogEvent(), { type: "start" }, { type: "completeSet" }];

  it("offers Resume at the same set in place of Start", async () => {
    await storeActiveSession(user.id, program, events);
    await renderToday({ program });
    await findHeading("Your exercises");
    expect(screen.getByText("Exercise 2 of 2 · Glute Bridge Set 2 of 3")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Start session" })).toBeNull();
  });

  it("saves it as partial after 12 hours and offers the new day's session", async () => {
    await storeActiveSession(user.id, program, events);
    jest.setSystemTime(Date.parse("2027-03-03T09:00:00Z"));
    mockRecordRoutes(user);
    await renderToday({ program });
    expect(await findButton("Start session")).toBeOnTheScreen();
    await waitFor(() => expect(listSavedBodies(/sessions/)).toMatchObject([{ status: "partial" }]));
  });
});

describe("without a program", () => {
  async function submitCode(code) {
    await fireEvent.changeText(await screen.findByLabelText("Invite code"), code);
    await fireEvent.press(await findButton("Link clinician"));
  }

  it("says that no program is assigned", async () => {
    await renderToday();
    expect(await findHeading("No program assigned yet")).toBeOnTheScreen();
  });

  it("says what the clinician will see before linking", async () => {
    await renderToday({ link: null });
    expect(await screen.findByText(/your journal, including earlier ones/)).toBeOnTheScreen();
  });

  it("links with a code typed in lower case with a space", async () => {
    mockApi.onPost(/\/me\/link$/).reply(() => {
      mockPatientRoutes();
      return [200, LINK];
    });
    await renderToday({ link: null });
    await submitCode("k7m 4px");
    expect(await findHeading("No program assigned yet")).toBeOnTheScreen();
    expect(JSON.parse(mockApi.history.post[0].data)).toEqual({ code: "K7M4PX" });
  });

  it("keeps a code that the server does not know", async () => {
    mockApi.onPost(/\/me\/link$/).reply(...buildErrorReply(422, "invite_invalid"));
    await renderToday({ link: null });
    await submitCode("K7M4PX");
    expect(await screen.findByText("Code not found or expired")).toBeOnTheScreen();
    expect(screen.getByLabelText("Invite code")).toHaveDisplayValue("K7M4PX");
  });

  it("sends no request for a short code", async () => {
    await renderToday({ link: null });
    await submitCode("K7M");
    expect(await screen.findByText("The code has 6 letters and numbers")).toBeOnTheScreen();
    expect(mockApi.history.post).toEqual([]);
  });
});
