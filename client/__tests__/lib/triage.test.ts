import { triagePatients } from "../../lib/triage";
import { formatTriageStatus } from "../../lib/triageFormat";
import { buildFacts, buildSchedule, EVERY_DAY } from "../support/adherenceFacts";
import { buildPatientOverview, SUNDAY_NOON } from "../support/clinicianBuilders";

const NOW = Date.parse(SUNDAY_NOON);
const PROGRAM = buildPatientOverview().program!;

function buildOpenAlert(pain: number, exerciseName: string | null = "Mini Squat") {
  return { pain, exerciseName, loggedAt: "2027-03-07T11:48:00Z" };
}

test("open alerts sort first, then patients who stopped, then the rest", () => {
  const patients = [
    buildPatientOverview({ displayName: "Zoe on track" }),
    buildPatientOverview({ displayName: "Émile on track" }),
    buildPatientOverview({ displayName: "No program", program: null }),
    buildPatientOverview({ displayName: "Stopped" }, ["2027-03-01"]),
    buildPatientOverview({ displayName: "Pain 7", openAlert: buildOpenAlert(7) }),
    buildPatientOverview({ displayName: "Pain 9", openAlert: buildOpenAlert(9) }),
  ];
  expect(triagePatients(patients, NOW).map(({ patient }) => patient.displayName)).toEqual([
    "Pain 9",
    "Pain 7",
    "Stopped",
    "No program",
    "Émile on track",
    "Zoe on track",
  ]);
});

test.each([
  [
    "Pain 8 on Mini Squat · 12 min ago",
    "needsAttention",
    buildPatientOverview({ openAlert: buildOpenAlert(8) }),
  ],
  [
    "Pain 7 in journal · 12 min ago",
    "needsAttention",
    buildPatientOverview({ openAlert: buildOpenAlert(7, null), program: null }),
  ],
  ["No session for 6 days", "needsAttention", buildPatientOverview({}, ["2027-03-01"])],
  ["Not started after 6 days", "needsAttention", buildPatientOverview({}, [])],
  ["Did 1 of 3 scheduled days", "needsAttention", buildPatientOverview({}, ["2027-03-05"])],
  ["Waiting for a program", "noProgram", buildPatientOverview({ program: null })],
  [
    "Starts tomorrow",
    "onTrack",
    buildPatientOverview({ program: { ...PROGRAM, startDate: "2027-03-08" } }, []),
  ],
  ["Last session Wed", "onTrack", buildPatientOverview({}, ["2027-03-01", "2027-03-03"])],
  [
    "Last session Fri · 2 suggestions",
    "onTrack",
    buildPatientOverview({ pendingRecommendationCount: 2 }),
  ],
])('"%s" is in the group %s', (expectedStatus, expectedGroup, patient) => {
  const [triagedPatient] = triagePatients([patient], NOW);
  expect(formatTriageStatus(triagedPatient!, NOW)).toBe(expectedStatus);
  expect(triagedPatient!.group).toBe(expectedGroup);
});

test("one missed date marks a once-a-week patient as stopped after an idle week", () => {
  const patient = buildPatientOverview({
    lastSessionDate: "2027-02-24",
    recentProgress: buildFacts([], [buildSchedule({ weekdays: [3] })]),
  });
  expect(triagePatients([patient], NOW)[0]!.reason).toEqual({ kind: "stopped", idleDays: 11 });
});

test.each([
  ["Pacific/Honolulu", 100],
  ["Pacific/Auckland", 86],
])("adherence uses the patient's date in %s", (timeZone, expectedPercent) => {
  const sessionDates = [1, 2, 3, 4, 5, 6].map((day) => `2027-03-0${day}`);
  const recentProgress = buildFacts(sessionDates, [buildSchedule({ weekdays: EVERY_DAY })]);
  const [triagedPatient] = triagePatients(
    [buildPatientOverview({ timeZone, recentProgress })],
    NOW,
  );
  expect(triagedPatient!.adherencePercent).toBe(expectedPercent);
});
