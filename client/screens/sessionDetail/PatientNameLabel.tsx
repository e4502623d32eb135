import type { ReactElement } from "react";

import { usePatientQuery } from "../../api/patients";
import { Text } from "../../components/Text";

/** For clinicians only, since `usePatientQuery` requires that role. */
export function PatientNameLabel({ patientId }: { patientId: string }): ReactElement | null {
  const { data: patient } = usePatientQuery(patientId);
  return patient ? <Text variant="label">{patient.displayName}</Text> : null;
}
