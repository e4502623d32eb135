import { buildPatientSummary } from "../../lib/patientSummary";
import { formatPatientSummary } from "../../lib/patientSummaryFormat";
import { buildSchedule, buildSessionSummary } from "../support/adherenceFacts";
import { buildPatientOverview } from "../support/clinicianBuilders";
import { buildLog, buildJournalEntry, buildSession } from "../support/historyBuilders";

const TODAY = "2027-03-07";
const patient = buildPatientOverview();
const EMPTY_RECORDS = {
  patient,
  progress: { schedules: [], sessions: [] },
  sessions: [],
  journalEntries: [],
};

test("the copied text has adherence, trends, skipped exercises and notes", () => {
  const summary = buildPatientSummary(
    {
      patient,
      progress: {
        schedules: [buildSchedule()],
        sessions: [
          buildSessionSummary("2027-03-01", { pain: 5, rpe: 6.5 }),
          buildSessionSummary("2027-03-03"),
        ],
      },
      sessions: [
        buildSession("2027-03-03", {
          logs: [
            buildLog({ note: "Easier\ntoday" }),
            buildLog({ exerciseName: "Mini Squat", completed: false }),
          ],
        }),
      ],
      journalEntries: [buildJournalEntry()],
    },
    TODAY,
  );
  expect(formatPatientSummary(patient, summary).split("\n")).toEqual([
    "Home exercise summary: Helen Brandt",
    "Period: Monday 8 February 2027 to Sunday 7 March 2027",
    "Program: Knee, weeks 3–6 (version 1)",
    "Adherence, 7 days: 67% (2 of 3 scheduled days)",
    "Adherence, 28 days: 67% (2 of 3 scheduled days)",
    "Pain (0-10, highest per session): first 5, latest 2, highest 5",
    "Effort (RPE 0-10, mean per session): first 6.5, latest 4, highest 6.5",
    "Skipped exercises: Mini Squat (1)",
    "Patient notes:",
    "- 3 Mar, Heel Slide: Easier today",
    "- 5 Mar, journal: Stiff after the walk",
    "Self-reported by the patient in Limbwise.",
  ]);
});

test("an absent score is not read as 0", () => {
  const sessions = [
    buildSessionSummary("2027-03-01", { pain: 3, rpe: null }),
    buildSessionSummary("2027-03-03", { pain: null, rpe: null }),
  ];
  const summary = buildPatientSummary(
    { ...EMPTY_RECORDS, progress: { schedules: [], sessions } },
    TODAY,
  );
  expect(summary).toMatchObject({ painTrend: { first: 3, last: 3 }, effortTrend: null });
});

test("records older than 28 days are excluded", () => {
  const sessions = [
    buildSession("2027-02-07", { logs: [buildLog({ completed: false, note: "Old" })] }),
  ];
  expect(buildPatientSummary({ ...EMPTY_RECORDS, sessions }, TODAY)).toMatchObject({
    skippedExercises: [],
    notes: [],
  });
});

test("a window with no scheduled date is not reported as 0%", () => {
  expect(formatPatientSummary(patient, buildPatientSummary(EMPTY_RECORDS, TODAY))).toContain(
    "Adherence, 7 days: no scheduled days",
  );
});
