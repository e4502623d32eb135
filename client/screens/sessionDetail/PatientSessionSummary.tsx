import type { ReactElement } from "react";

import type { Session } from "../../api/generated";
import { usePatientQuery } from "../../api/patients";
import { SessionSummaryCard } from "./SessionSummaryCard";

/** The summary that a clinician reads: it names the patient and uses the patient's time zone. */
export function PatientSessionSummary({ session }: { session: Session }): ReactElement {
  const { data: patient } = usePatientQuery(session.patientId);
  return (
    <SessionSummaryCard
      session={session}
      patientName={patient?.displayName}
      timeZone={patient?.timeZone}
    />
  );
}
