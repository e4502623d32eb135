import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";

import * as exerciseHeading from "../../../../screens/patient/session/ExerciseHeading";
import { GuidedSessionScreen } from "../../../../screens/patient/session/GuidedSessionScreen";
import { useRunProgress } from "../../../../screens/patient/session/useRunProgress";
import { playHaptic } from "../../../../services/haptics";
import { speakCue } from "../../../../services/speech";
import { listAnnouncements } from "../../../support/announcements";
import { emitAppState } from "../../../support/appState";
import { buildUser } from "../../../support/builders";
import { ANIMATION, buildExercise } from "../../../support/exerciseBuilders";
import { setFontScale } from "../../../support/fontScale";
import { mockApi } from "../../../support/mockApi";
import { mockFigures } from "../../../support/mockFigures";
import { renderScreen } from "../../../support/render";
import {
  buildLogEvent,
  buildSessionProgram,
  storeActiveSession,
} from "../../../support/sessionBuilders";
import {
  listSavedBodies,
  mockPatientRoutes,
  mockRecordRoutes,
} from "../../../support/sessionRoutes";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("../../../../services/haptics");
jest.mock("../../../../services/speech", () => ({
  speakCue: jest.fn(async () => undefined),
  stopSpeaking: jest.fn(async () => undefined),
}));
// Jest runs every animation frame in JavaScript, which is too slow for a whole exercise.
jest.mock("../../../../screens/patient/session/useRunProgress", () => ({
  useRunProgress: jest.fn(() => require("react-native-reanimated").useSharedValue(0)),
}));

const user = buildUser({ timeZone: "UTC" });
const HOLD_30 = [{ holdSeconds: 30 }, {}];
const GET_READY_CUE = "Get ready. Slide your heel towards you.";
const FINISH_SETS = ["start", "completeSet", "completeSet", "completeSet"].map((type) => ({
  type,
}));

async function renderSession(doses, events = []) {
  const program = buildSessionProgram(doses);
  mockPatientRoutes({ program });
  await storeActiveSession(user.id, program, events);
  const view = await renderScreen(GuidedSessionScreen, { user });
  await screen.findByRole("button", { name: "Exit session" });
  await advanceSeconds(0);
  return view;
}

async function pressButton(name, count = 1) {
  for (let index = 0; index < count; index += 1) {
    await fireEvent.press(screen.getByRole("button", { name }));
  }
  await advanceSeconds(0);
}

/** Each interval has its own act, so that every step at least that long renders. */
async function advanceSeconds(seconds, intervalSeconds = 1) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  for (let elapsed = 0; elapsed < seconds; elapsed += intervalSeconds) {
    await act(() => jest.advanceTimersByTimeAsync(intervalSeconds * 1000));
  }
}

async function startHold() {
  await renderSession(HOLD_30);
  await pressButton("Start exercise");
  await advanceSeconds(10);
}

async function startMuted(doses) {
  await renderSession(doses);
  await pressButton("Turn voice off");
  jest.clearAllMocks();
  await pressButton("Start exercise");
}

const getTimer = () => screen.getByRole("timer");
const listSpoken = () => speakCue.mock.calls.map(([text]) => text);
const countHeavyHaptics = () => playHaptic.mock.calls.filter(([kind]) => kind === "heavy").length;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2027-03-01T09:00:00Z") });
  jest.clearAllMocks();
  mockFigures();
  mockRecordRoutes(user);
});

it("introduces an exercise without a picture with its performance cues", async () => {
  await renderSession([{ exercise: buildExercise({ figureId: null }) }]);
  expect(screen.getByText("Slide it back slowly.")).toBeOnTheScreen();
});

describe("run", () => {
  it("completes 3 × 10, hold 5 s, each side with one tap before the rating step", async () => {
    await renderSession([{ holdSeconds: 5, bodySide: "each" }]);
    await pressButton("Start exercise");
    // Get ready, 60 repetitions of 9 s, 4 rests of 30 s and the side change.
    await advanceSeconds(8 + 60 * 9 + 4 * 30 + 15, 4);
    expect(screen.getByRole("heading", { name: "How was that?" })).toBeOnTheScreen();
    expect(countHeavyHaptics()).toBe(60);
    expect(listSpoken()).toContainEqual(expect.stringContaining("Change sides. Right side next."));
  });

  it.each([
    ["its figure's tempo", [200, { ...ANIMATION, isCyclic: true, durationMs: 900 }], "Rep 6 of 10"],
    ["the default tempo when its figure is missing", [500], "Rep 2 of 10"],
  ])("paces an exercise at %s", async (_, reply, expectedLabel) => {
    mockApi.onGet(/^\/figures\/.+\/animation/).reply(...reply);
    await renderSession();
    await pressButton("Start exercise");
    await advanceSeconds(8 + 5);
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it("counts a hold down from 30, keeps the screen awake and vibrates at zero", async () => {
    await startHold();
    expect(getTimer()).toHaveTextContent("Hold30");
    expect(useKeepAwake).toHaveBeenCalled();
    await advanceSeconds(29);
    expect(countHeavyHaptics()).toBe(0);
    await advanceSeconds(1);
    expect(countHeavyHaptics()).toBe(1);
  });

  it("keeps the figure in its end pose during a hold", async () => {
    await startHold();
    expect(useRunProgress).toHaveBeenCalledWith(
      expect.objectContaining({ durationMs: 30_000 }),
      1,
      1,
    );
  });

  it("pauses in the background, so time away completes nothing", async () => {
    await startHold();
    await advanceSeconds(5);
    await emitAppState("background");
    await act(() => jest.advanceTimersByTimeAsync(600_000));
    await emitAppState("active");
    await pressButton("Resume");
    expect(getTimer()).toHaveTextContent("Hold25");
  });

  it("does not render the rest of the screen while the timer runs", async () => {
    const renderHeading = jest.spyOn(exerciseHeading, "ExerciseHeading");
    await startHold();
    expect(renderHeading).toHaveBeenCalled();
    renderHeading.mockClear();
    await advanceSeconds(40);
    expect(renderHeading).not.toHaveBeenCalled();
    renderHeading.mockRestore();
  });

  it("offers Start now, and not Set done, before the first repetition", async () => {
    await renderSession();
    await pressButton("Start exercise");
    expect(screen.queryByRole("button", { name: "Set done" })).toBeNull();
    await pressButton("Start now");
    expect(getTimer()).toHaveTextContent(/^Move/);
  });

  it.each([
    [true, "Do it again"],
    [false, "Start exercise"],
  ])("for a log with completed %s, offers %s", async (completed, name) => {
    await renderSession(undefined, [buildLogEvent({ completed }), { type: "previous" }]);
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  it.each([
    [1, /^Demonstration/],
    [2, /^Get ready/],
  ])("at font scale %d, shows %s first", async (fontScale, expectedName) => {
    setFontScale(fontScale);
    await renderSession();
    await pressButton("Start exercise");
    const [first] = screen.getAllByLabelText(/^(Demonstration|Get ready)/);
    expect(first).toHaveAccessibleName(expectedName);
  });

  it.each([
    [1, 196],
    [2, 176],
  ])(
    "at font scale %d and width 360, sizes the timer's digits for a ring of %d",
    async (fontScale, ringSize) => {
      setFontScale(fontScale, { width: 360 });
      await renderSession();
      await pressButton("Start exercise");
      expect(screen.getByText("8", { hidden: true })).toHaveStyle({ fontSize: ringSize * 0.44 });
    },
  );

  it.each([
    [844, /^3 sets of 10/],
    [568, /^Get ready/],
  ])("at font scale 2 and height %d, shows %s first", async (height, expectedName) => {
    setFontScale(2, { height });
    await renderSession();
    await pressButton("Start exercise");
    const [first] = screen.getAllByLabelText(/^(3 sets of 10|Get ready)/);
    expect(first).toHaveAccessibleName(expectedName);
  });

  it("offers more rest and skip rest after Set done", async () => {
    await startHold();
    await pressButton("Set done");
    await pressButton(/More rest/);
    expect(getTimer()).toHaveAccessibleName("Rest, 45 seconds");
    await pressButton("Skip rest");
    expect(screen.getByLabelText("Set 2 of 3")).toBeOnTheScreen();
  });

  it("does not offer to complete the next set while a rest is paused", async () => {
    await startHold();
    await pressButton("Set done");
    await pressButton("Pause");
    expect(screen.queryByRole("button", { name: "Set done" })).toBeNull();
    await pressButton("End rest");
    expect(screen.getByLabelText("Set 2 of 3")).toBeOnTheScreen();
  });

  it("speaks the counts and cues of a repetition", async () => {
    await startHold();
    await advanceSeconds(32);
    expect(listSpoken().slice(1)).toEqual([
      GET_READY_CUE,
      "1",
      "Hold",
      "10 more seconds",
      "Relax",
      "2",
    ]);
  });

  it("does not speak when muted", async () => {
    await startMuted(HOLD_30);
    await advanceSeconds(45);
    expect(speakCue).not.toHaveBeenCalled();
  });
});

describe("screen reader", () => {
  it("keeps the timer's label constant through the phases of a set", async () => {
    await renderSession([{ holdSeconds: 3 }]);
    await pressButton("Start exercise");
    await pressButton("Start now");
    for (let second = 0; second < 8; second += 1) {
      expect(getTimer()).toHaveAccessibleName("Timer, 3-second holds");
      await advanceSeconds(1);
    }
  });

  it("keeps the timer's label constant during a rest", async () => {
    await startHold();
    await pressButton("Set done");
    await advanceSeconds(5);
    expect(getTimer()).toHaveAccessibleName("Rest, 30 seconds");
  });

  it("hides the changing digits", async () => {
    await startHold();
    expect(screen.getByText("30", { hidden: true })).toBeOnTheScreen();
    expect(screen.queryByText("30")).toBeNull();
  });

  it.each(["accessibilityTap", "accessibilityAction"])(
    "announces the remaining time on %s",
    async (eventName) => {
      await startHold();
      await advanceSeconds(5);
      await fireEvent(getTimer(), eventName, { nativeEvent: { actionName: "activate" } });
      expect(listAnnouncements()).toEqual(["Hold, 25 seconds left"]);
    },
  );

  it("announces nothing over the voice", async () => {
    await startHold();
    await advanceSeconds(35);
    expect(listAnnouncements()).toEqual([]);
  });

  it("when muted, announces the start, warning and end of a long hold", async () => {
    await startMuted(HOLD_30);
    await advanceSeconds(43);
    expect(listAnnouncements()).toEqual([
      GET_READY_CUE,
      "Start set 1.",
      "Hold",
      "10 more seconds",
      "Relax",
    ]);
  });

  it("when muted, announces no repetition count or short hold", async () => {
    await startMuted([{ holdSeconds: 5 }]);
    await advanceSeconds(30);
    expect(listAnnouncements()).toEqual([GET_READY_CUE, "Start set 1."]);
  });

  it("when muted, announces the start, warning and end of a rest", async () => {
    await startMuted(HOLD_30);
    await pressButton("Start now");
    jest.clearAllMocks();
    await pressButton("Set done");
    await advanceSeconds(30);
    expect(listAnnouncements()).toEqual([
      expect.stringContaining("Rest for 30 seconds."),
      "Get ready for set 2.",
      "Start set 2.",
    ]);
  });
});

describe("rating", () => {
  it.each([
    [1, 1],
    [2, undefined],
  ])(
    "at font scale %d, limits the next exercise's name to %s lines",
    async (fontScale, expected) => {
      setFontScale(fontScale);
      await renderSession(undefined, FINISH_SETS);
      expect(screen.getByText(/^Next: /).props.numberOfLines).toBe(expected);
    },
  );

  it("sends unset scores as null", async () => {
    await renderSession(undefined, FINISH_SETS);
    await pressButton("Save and continue");
    await waitFor(() =>
      expect(listSavedBodies(/logs/)).toMatchObject([{ completed: true, rpe: null, pain: null }]),
    );
  });

  it("records a skip with its reason, pain and note", async () => {
    await renderSession();
    await pressButton("Skip");
    await fireEvent.press(screen.getByRole("radio", { name: "It hurts" }));
    await pressButton("Increase pain", 3);
    await fireEvent.changeText(screen.getByLabelText("Note"), " Swollen ");
    await pressButton("Skip exercise");
    await waitFor(() =>
      expect(listSavedBodies(/logs/)).toMatchObject([
        { completed: false, skipReason: "pain", pain: 3, note: "Swollen" },
      ]),
    );
  });

  it("can end the session from the notice that follows pain 8", async () => {
    await renderSession(undefined, FINISH_SETS);
    await pressButton("Increase pain", 8);
    await pressButton("Save and continue");
    expect(await screen.findByText("Sent to your clinician")).toBeOnTheScreen();
    await pressButton("End session");
    await waitFor(() => expect(listSavedBodies(/sessions/).at(-1).status).toBe("partial"));
  });
});

describe("ending", () => {
  it("pauses on exit and saves a partial session with the pain score", async () => {
    await startHold();
    await pressButton("Exit session");
    await advanceSeconds(3);
    expect(screen.getByLabelText("Paused, 30 seconds left", { hidden: true })).toBeOnTheScreen();
    await pressButton("Increase pain", 2);
    await pressButton("End session");
    await waitFor(() => expect(listSavedBodies(/sessions/).at(-1)?.status).toBe("partial"));
    expect(listSavedBodies(/logs/)).toMatchObject([{ completed: false, pain: 2 }]);
  });

  it("shows the saved pain on exit from an exercise that the patient went back to", async () => {
    await renderSession(undefined, [buildLogEvent({ pain: 5 }), { type: "previous" }]);
    await pressButton("Exit session");
    expect(screen.getByRole("adjustable", { name: "Pain" })).toHaveAccessibilityValue({ now: 5 });
  });

  it("asks before a back action leaves the session", async () => {
    const { goBack } = await renderSession();
    await goBack();
    expect(screen.getByRole("heading", { name: "End this session?" })).toBeOnTheScreen();
  });

  it("shows the summary with the new streak, and completes on Finish", async () => {
    await renderSession(undefined, [buildLogEvent(), buildLogEvent()]);
    expect(screen.getByText("2 of 2 exercises done")).toBeOnTheScreen();
    expect(await screen.findByText("1-day streak")).toBeOnTheScreen();
    await pressButton("Finish");
    await waitFor(() =>
      expect(listSavedBodies(/sessions/)).toMatchObject([{ status: "completed" }]),
    );
  });

  it("does not praise a session with high pain", async () => {
    await renderSession([{}], [buildLogEvent({ pain: 8 }), { type: "continue" }]);
    expect(screen.getByRole("heading", { name: "Session finished" })).toBeOnTheScreen();
  });

  it("says that a session with everything skipped does not count", async () => {
    const skip = buildLogEvent({ completed: false });
    await renderSession(undefined, [skip, skip]);
    expect(screen.getByText(/at least half of the exercises/)).toBeOnTheScreen();
  });
});
