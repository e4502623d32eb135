import type { Alert, PatientOverview, Recommendation } from "../../api/generated";
import { buildFacts } from "./adherenceFacts";

/** Sunday of the first week of the default Monday, Wednesday and Friday schedule. */
export const SUNDAY_NOON = "2027-03-07T12:00:00Z";
const FIRST_WEEK_DATES = ["2027-03-01", "2027-03-03", "2027-03-05"];

export function buildPatientOverview(
  overrides: Partial<PatientOverview> = {},
  sessionDates = FIRST_WEEK_DATES,
): PatientOverview {
  return {
    id: "patient-1",
    displayName: "Helen Brandt",
    timeZone: "UTC",
    linkId: "link-1",
    linkedAt: "2027-02-28T09:00:00Z",
    program: { id: "program-1", name: "Knee, weeks 3–6", version: 1, startDate: "2027-03-01" },
    latestPain: { pain: 2, loggedAt: "2027-03-05T09:00:00Z" },
    openAlert: null,
    pendingRecommendationCount: 0,
    lastSessionDate: sessionDates.at(-1) ?? null,
    recentProgress: buildFacts(sessionDates),
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  const loggedAt = "2027-03-07T11:48:00Z";
  return {
    id: "alert-1",
    patientId: "patient-1",
    patientName: "Helen Brandt",
    patientTimeZone: "UTC",
    linkId: "link-1",
    sessionId: "session-1",
    exerciseLogId: "log-1",
    journalEntryId: null,
    pain: 8,
    loggedAt,
    scores: [
      {
        recordId: "log-1",
        pain: 8,
        loggedAt,
        exerciseId: "mini-squat",
        exerciseName: "Mini Squat",
        isSkipped: false,
        note: "Sharp on the way down",
      },
    ],
    status: "open",
    revision: 1,
    createdAt: loggedAt,
    acknowledgedAt: null,
    ...overrides,
  };
}

export function buildRecommendation(overrides: Partial<Recommendation> = {}): Recommendation {
  return {
    id: "recommendation-1",
    patientId: "patient-1",
    prescriptionId: "prescription-heel-slide",
    prescriptionKey: "key-heel-slide",
    exerciseId: "heel-slide",
    exerciseName: "Heel Slide",
    bodySide: null,
    kind: "progress",
    status: "pending",
    text: "Consider increasing reps to 12",
    ruleText: "Pain 3 or less and effort 5 or less in each of the last 3 logs.",
    currentDose: { sets: 3, reps: 10, holdSeconds: 0 },
    suggestedDose: { sets: 3, reps: 12, holdSeconds: 0 },
    scores: FIRST_WEEK_DATES.map((date, index) => ({
      completed: true,
      pain: 3 - index,
      rpe: 4,
      loggedAt: `${date}T09:00:00Z`,
    })),
    createdAt: "2027-03-05T09:21:00Z",
    ...overrides,
  };
}
