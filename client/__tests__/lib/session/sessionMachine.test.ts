import { randomUUID } from "node:crypto";

import { buildTimeline } from "../../../lib/exerciseTimeline";
import { getRemainingMs } from "../../../lib/session/exerciseRun";
import { getExitOutcome, reduceSession } from "../../../lib/session/sessionMachine";
import {
  createSessionState,
  isAbandoned,
  restoreSessionState,
} from "../../../lib/session/sessionState";

const START = Date.parse("2027-03-01T09:00:00Z");
const HOLD_30 = { sets: 3, reps: 10, holdSeconds: 30 };
const RATED = { completed: true, rpe: 4, pain: 2, note: null, skipReason: null };
/** Get ready (8 s) and the first movement (2 s). */
const SECONDS_TO_FIRST_HOLD = 10;

function createMachine(dose = HOLD_30, exerciseCount = 2) {
  const timeline = buildTimeline(dose);
  const machine = {
    now: START,
    state: createSessionState(exerciseCount, "2027-03-01", START, randomUUID),
    send(...events) {
      for (const event of events) {
        const normalized = typeof event === "string" ? { type: event } : event;
        machine.state = reduceSession(machine.state, timeline, normalized, machine.now);
      }
      return machine;
    },
    advance(seconds) {
      machine.now += seconds * 1000;
      return machine.send("tick");
    },
    save: (outcome = RATED) => machine.send({ type: "logSaved", outcome }),
    getStep: () => timeline[machine.state.stage.run.stepIndex],
    getRemainingSeconds: () => getRemainingMs(machine.state.stage.run, machine.now) / 1000,
  };
  return machine;
}

const startHold = () => createMachine().send("start").advance(SECONDS_TO_FIRST_HOLD);

describe("timer", () => {
  it("starts a 30 s hold at 30", () => {
    const machine = startHold();
    expect(machine.getStep()).toMatchObject({ phase: "hold", set: 1, rep: 1 });
    expect(machine.getRemainingSeconds()).toBe(30);
  });

  it("has 5 s left when a callback arrives 20 s late, 5 s into a 30 s hold", () => {
    expect(startHold().advance(5).advance(20).getRemainingSeconds()).toBe(5);
  });

  it("catches up across several steps after one late callback", () => {
    const machine = startHold().advance(34 * 2 + 10);
    expect(machine.getStep()).toMatchObject({ phase: "hold", rep: 3 });
    expect(machine.getRemainingSeconds()).toBe(20);
  });

  it("counts no time while paused", () => {
    const machine = startHold().advance(5).send("pause").advance(3600).send("resume");
    expect(machine.getStep()).toMatchObject({ phase: "hold", rep: 1 });
    expect(machine.getRemainingSeconds()).toBe(25);
  });

  it("restarts the step when the clock is set back", () => {
    expect(startHold().advance(-3600).advance(31).getStep().phase).toBe("release");
  });

  it("runs 3 × 10, hold 5 s, each side from one start event to the rating step", () => {
    const machine = createMachine({ sets: 3, reps: 10, holdSeconds: 5, bodySide: "each" });
    const holds = new Set();
    machine.send("start");
    while (machine.state.stage.name === "run") {
      const { phase, side, set, rep } = machine.getStep();
      if (phase === "hold") holds.add(`${side} ${set} ${rep}`);
      machine.advance(1);
    }
    expect(holds.size).toBe(60);
    expect(machine.state.stage.draft).toMatchObject({ completed: true, rpe: null, pain: null });
  });
});

describe("controls", () => {
  it("moves to the rest before the next set on completeSet", () => {
    expect(startHold().send("completeSet").getStep()).toMatchObject({ phase: "rest", set: 2 });
  });

  it("moves to the side change after the last set of the first side", () => {
    const machine = createMachine({ sets: 1, reps: 5, holdSeconds: 0, bodySide: "each" });
    machine.send("start", "completeSet");
    expect(machine.getStep()).toMatchObject({ phase: "changeSide", side: "right" });
  });

  it("opens the rating step on completeSet in the last set", () => {
    const machine = startHold().send("completeSet", "completeSet", "completeSet");
    expect(machine.state.stage.name).toBe("rating");
  });

  it("extends a rest by 15 s", () => {
    const machine = startHold().send("completeSet").advance(10).send("addRest");
    expect(machine.getRemainingSeconds()).toBe(35);
  });

  it("starts the next set on skipRest", () => {
    const machine = startHold().send("completeSet", "skipRest");
    expect(machine.getStep()).toMatchObject({ phase: "move", set: 2, rep: 1 });
  });

  it.each(["addRest", "skipRest", "start", "previous"])("ignores %s during a hold", (type) => {
    const machine = startHold();
    const { state } = machine;
    expect(machine.send(type).state).toBe(state);
  });

  it("returns to the paused hold when a skip is cancelled", () => {
    const machine = startHold().advance(5).send("skip").advance(60).send("cancelSkip");
    expect(machine.state.stage.run.pausedAt).not.toBeNull();
    expect(machine.getRemainingSeconds()).toBe(25);
  });
});

describe("logs", () => {
  it("opens the next exercise after a log, and the summary after the last", () => {
    const machine = createMachine().save();
    expect(machine.state).toMatchObject({ exerciseIndex: 1, stage: { name: "intro" } });
    expect(machine.save().state.stage.name).toBe("summary");
  });

  it.each([
    [6, "intro"],
    [7, "painNotice"],
  ])("follows pain %i with the %s stage", (pain, name) => {
    expect(createMachine().save({ ...RATED, pain }).state.stage.name).toBe(name);
  });

  it("prefills the saved scores when the previous exercise is reviewed", () => {
    const machine = createMachine().save().send("previous", "review");
    expect(machine.state.stage.draft).toEqual(RATED);
  });

  it("keeps a completed log when its repeat is skipped", () => {
    const machine = createMachine().save().send("previous", "start", "skip");
    expect(machine.state.stage.draft).toEqual(RATED);
  });

  it("does not continue past an exercise without a log", () => {
    expect(createMachine().send("continue").state.exerciseIndex).toBe(0);
  });

  it("logs nothing on exit without a pain score", () => {
    expect(getExitOutcome(startHold().state, null)).toBeNull();
  });

  it("logs the current exercise as not completed on exit with a pain score", () => {
    expect(getExitOutcome(startHold().state, 0)).toMatchObject({ completed: false, pain: 0 });
  });

  it("keeps a finished exercise and its draft on exit from the rating step", () => {
    const machine = startHold()
      .advance(3600)
      .send({ type: "editDraft", changes: { pain: 3 } });
    expect(getExitOutcome(machine.state, null)).toMatchObject({ completed: true, pain: 3 });
  });
});

describe("stored state", () => {
  it("restores a running session paused at the start of the same step", () => {
    const machine = startHold().send("completeSet", "skipRest").advance(12);
    machine.state = restoreSessionState(machine.state);
    machine.advance(7200);
    expect(machine.getStep()).toMatchObject({ phase: "hold", set: 2, rep: 1 });
    expect(machine.getRemainingSeconds()).toBe(30);
  });

  it.each([
    [11.9, false],
    [12, true],
  ])("after %d hours without an event, isAbandoned is %s", (hours, expected) => {
    expect(isAbandoned(createMachine().state, START + hours * 3_600_000)).toBe(expected);
  });
});
