import { useOpenAlertsQuery } from "../../api/alerts";
import { AlertsScreen } from "../../screens/clinician/alerts/AlertsScreen";
import { ClinicianEventListener } from "../../screens/clinician/ClinicianEventListener";
import { ExerciseHistoryScreen } from "../../screens/clinician/exerciseHistory/ExerciseHistoryScreen";
import { FormerPatientCleanup } from "../../screens/clinician/FormerPatientCleanup";
import { InvitePatientScreen } from "../../screens/clinician/invite/InvitePatientScreen";
import { PatientDetailScreen } from "../../screens/clinician/patientDetail/PatientDetailScreen";
import { PatientsScreen } from "../../screens/clinician/patients/PatientsScreen";
import { defineScreen, type Area } from "../area";

export const patientsArea: Area = {
  tabScreens: { Patients: PatientsScreen, Alerts: AlertsScreen },
  stackScreens: [
    defineScreen({ name: "InvitePatient", component: InvitePatientScreen, role: "clinician" }),
    defineScreen({ name: "PatientDetail", component: PatientDetailScreen, role: "clinician" }),
    defineScreen({ name: "ExerciseHistory", component: ExerciseHistoryScreen, role: "clinician" }),
  ],
  backgroundTasks: [
    { component: ClinicianEventListener, role: "clinician" },
    { component: FormerPatientCleanup, role: "clinician" },
  ],
};

export function useAlertsBadgeCount(): number {
  return useOpenAlertsQuery().data?.length ?? 0;
}
