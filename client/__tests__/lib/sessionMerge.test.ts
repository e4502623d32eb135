import { buildLogWrite, buildSessionWrite } from "../../lib/session/sessionWrites";
import { mergeSessions, mergeSessionSummaries } from "../../lib/sessionMerge";
import { buildActiveSession, buildLogEvent } from "../support/sessionBuilders";
import { buildJournalWrite } from "../support/writeBuilders";

const session = buildActiveSession(undefined, [
  buildLogEvent({ rpe: 4, pain: null }),
  buildLogEvent({ rpe: 5, pain: 3 }),
]);
const START = buildSessionWrite(session);
const [FIRST_LOG, SECOND_LOG] = [buildLogWrite(session, 0), buildLogWrite(session, 1)];
const FINISH = buildSessionWrite({ ...session, state: { ...session.state, status: "completed" } });
const WRITES = [START, SECOND_LOG, FIRST_LOG, FINISH, buildJournalWrite("entry-1")];

describe("mergeSessionSummaries", () => {
  it("adds one summary for a queued session, without counting an absent score", () => {
    expect(mergeSessionSummaries([], WRITES)).toMatchObject([
      { status: "completed", completedCount: 2, exerciseCount: 2, pain: 3, rpe: 4.5 },
    ]);
  });

  it("does not count a session twice when the server already has it", () => {
    expect(mergeSessionSummaries([START.summary], WRITES)).toHaveLength(1);
  });

  it("counts a refused log without moving its completed session back", () => {
    const stored = { ...FINISH.summary, completedCount: 1 };
    expect(mergeSessionSummaries([stored], [SECOND_LOG])).toEqual([FINISH.summary]);
  });
});

describe("mergeSessions", () => {
  it("builds a queued session with its logs in program order", () => {
    expect(mergeSessions([], WRITES, "patient-1")).toMatchObject([
      {
        status: "completed",
        programName: "Knee, weeks 3–6",
        logs: [{ exerciseName: "Heel Slide" }, { exerciseName: "Glute Bridge" }],
      },
    ]);
  });

  it("gives the same history when the writes are applied again", () => {
    const merged = mergeSessions([], WRITES, "patient-1");
    expect(mergeSessions(merged, WRITES, "patient-1")).toEqual(merged);
  });

  it("keeps the newer revision of a log", () => {
    const edit = { ...FIRST_LOG, body: { ...FIRST_LOG.body, revision: 2, pain: 6 } };
    const [merged] = mergeSessions([], [START, edit, FIRST_LOG], "patient-1");
    expect(merged.logs).toMatchObject([{ pain: 6 }]);
  });

  it("lists the newest session first", () => {
    const older = { id: "older", startedAt: "2020-01-01T09:00:00Z", logs: [] };
    expect(mergeSessions([older], WRITES, "patient-1").at(-1)).toBe(older);
  });
});
