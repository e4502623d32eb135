import type { Invite } from "../../../api/generated";
import { matchesSearch } from "../../../lib/search";
import { TRIAGE_GROUPS, type TriagedPatient, type TriageGroup } from "../../../lib/triage";

export const PATIENT_FILTERS = [
  "all",
  "needsAttention",
  "suggestions",
  "noProgram",
  "invites",
] as const;

export type PatientFilter = (typeof PATIENT_FILTERS)[number];

export interface PatientSection {
  key: TriageGroup | "invites";
  data: readonly (TriagedPatient | Invite)[];
}

function filterPatients(
  patients: readonly TriagedPatient[],
  filter: PatientFilter,
): readonly TriagedPatient[] {
  switch (filter) {
    case "all":
      return patients;
    case "needsAttention":
      return patients.filter(({ group }) => group === "needsAttention");
    case "suggestions":
      return patients.filter(({ patient }) => patient.pendingRecommendationCount > 0);
    case "noProgram":
      return patients.filter(({ patient }) => patient.program === null);
    case "invites":
      return [];
  }
}

export function countFilterMatches(
  patients: readonly TriagedPatient[],
  invites: readonly Invite[],
): Record<PatientFilter, number> {
  return {
    all: patients.length,
    needsAttention: filterPatients(patients, "needsAttention").length,
    suggestions: filterPatients(patients, "suggestions").length,
    noProgram: filterPatients(patients, "noProgram").length,
    invites: invites.length,
  };
}

/** The non-empty sections that match `filter` and `searchText`, in display order. */
export function listPatientSections(
  patients: readonly TriagedPatient[],
  invites: readonly Invite[],
  filter: PatientFilter,
  searchText: string,
): PatientSection[] {
  const matchingPatients = filterPatients(patients, filter).filter(({ patient }) =>
    matchesSearch(searchText, [patient.displayName, patient.program?.name ?? ""]),
  );
  const matchingInvites =
    filter === "all" || filter === "invites"
      ? invites.filter(({ code }) => matchesSearch(searchText, [code]))
      : [];
  const sections: PatientSection[] = [
    ...TRIAGE_GROUPS.map((key) => ({
      key,
      data: matchingPatients.filter(({ group }) => group === key),
    })),
    { key: "invites", data: matchingInvites },
  ];
  return sections.filter(({ data }) => data.length > 0);
}
